"""The Pricing tile of Home."""

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import fetch_one, select_columns
from ourela.core.schemas import ApiModel
from ourela.pricing.products.models import Product
from ourela.pricing.supplies.models import Supply


class PricingSummary(ApiModel):
    supply_count: int
    product_count: int


async def get_summary(session: AsyncSession, caller: Caller) -> PricingSummary:
    statement = select_columns(
        select(func.count()).where(Supply.member_id == caller.id).label("supply_count"),
        select(func.count()).where(Product.member_id == caller.id).label("product_count"),
    )
    return await fetch_one(session, PricingSummary, statement)
