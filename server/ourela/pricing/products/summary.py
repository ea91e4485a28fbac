"""The Pricing tile of Home."""

from sqlalchemy import bindparam
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import select_columns
from ourela.core.schemas import ApiModel
from ourela.core.untyped_rows import fetch_row
from ourela.pricing.products.models import Product
from ourela.pricing.supplies.models import Supply


class PricingSummary(ApiModel):
    supply_count: int
    product_count: int


_COUNTS = select_columns(
    select(func.count()).where(Supply.member_id == bindparam("member_id")).label("supply_count"),
    select(func.count()).where(Product.member_id == bindparam("member_id")).label("product_count"),
)


async def get_summary(session: AsyncSession, caller: Caller) -> PricingSummary:
    return PricingSummary.model_validate(await fetch_row(session, _COUNTS, member_id=caller.id))
