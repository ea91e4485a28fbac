from typing import Annotated

from fastapi import APIRouter, Query

from ourela.auth.dependencies import PricingCaller
from ourela.core.database import ReadSession, SnapshotSession
from ourela.core.schemas import Money
from ourela.pricing.locking import PricingSession
from ourela.pricing.products.defaults import update_defaults
from ourela.pricing.products.defaults_queries import get_defaults, preview_rate
from ourela.pricing.products.defaults_schemas import DefaultsResponse, DefaultsUpdate, RatePreview
from ourela.pricing.products.schemas import OverheadPct

router = APIRouter(tags=["products"])


@router.get("/me/pricing-defaults")
async def get_pricing_defaults(session: ReadSession, caller: PricingCaller) -> DefaultsResponse:
    return DefaultsResponse.model_validate(await get_defaults(session, caller.id))


@router.patch("/me/pricing-defaults")
async def update_pricing_defaults(
    session: PricingSession, caller: PricingCaller, body: DefaultsUpdate
) -> DefaultsResponse:
    await update_defaults(session, caller.id, body)
    return DefaultsResponse.model_validate(await get_defaults(session, caller.id))


@router.get("/me/pricing-defaults/preview")
async def preview_pricing_defaults(
    session: SnapshotSession,
    caller: PricingCaller,
    hourly_rate: Annotated[Money, Query(alias="hourlyRate")],
    overhead_pct: Annotated[OverheadPct, Query(alias="overheadPct")],
) -> RatePreview:
    return await preview_rate(session, caller, hourly_rate=hourly_rate, overhead_pct=overhead_pct)
