"""The Pricing tile of Home."""

from sqlalchemy import bindparam
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.columns import select_columns
from ourela.core.database import fetch_row
from ourela.core.schemas import ApiModel
from ourela.products.models import Product
from ourela.supplies.models import Supply


class PricingSummary(ApiModel):
    supply_count: int
    product_count: int


_COUNTS = select_columns(
    select(func.count()).where(Supply.member_id == bindparam("member_id")).label("supply_count"),
    select(func.count()).where(Product.member_id == bindparam("member_id")).label("product_count"),
)


async def get_summary(session: AsyncSession, caller: Caller) -> PricingSummary:
    return PricingSummary.model_validate(await fetch_row(session, _COUNTS, member_id=caller.id))
