"""The Pricing tile of Home."""

from sqlmodel import col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import fetch_one, select_columns
from ourela.core.schemas import ApiModel
from ourela.pricing.products.models import PricingDefaults, Product
from ourela.pricing.supplies.models import Supply


class PricingSummary(ApiModel):
    supply_count: int
    product_count: int
    has_hourly_rate: bool


async def get_summary(session: AsyncSession, caller: Caller) -> PricingSummary:
    statement = select_columns(
        select(func.count()).where(Supply.member_id == caller.id).label("supply_count"),
        select(func.count()).where(Product.member_id == caller.id).label("product_count"),
        exists()
        .where(col(PricingDefaults.member_id) == caller.id, col(PricingDefaults.hourly_rate) > 0)
        .label("has_hourly_rate"),
    )
    return await fetch_one(session, PricingSummary, statement)
