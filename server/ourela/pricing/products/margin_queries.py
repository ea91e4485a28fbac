"""The products that sell below their margin, and the price rise that last affected them."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.reads import MEMBER_ID, select_columns
from ourela.pricing.products.models import Product, ProductComponent, ProductSupply
from ourela.pricing.products.queries import IS_BELOW_MARGIN
from ourela.pricing.products.schemas import MarginAlert
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.queries import RECENT_CHANGE_PCT

_IS_OWN_BELOW_MARGIN = (col(Product.member_id) == MEMBER_ID) & IS_BELOW_MARGIN
_BELOW_MARGIN_COUNT = select(func.count()).where(_IS_OWN_BELOW_MARGIN)

# Each product below its margin, paired with itself and with every product inside it.
_OWN_PARTS = (
    select_columns(col(Product.id).label("product_id"), col(Product.id).label("part_id"))
    .where(_IS_OWN_BELOW_MARGIN)
    .cte("parts", recursive=True)
)
_PARTS = _OWN_PARTS.union(
    select_columns(_OWN_PARTS.c.product_id, ProductComponent.component_id).where(
        col(ProductComponent.product_id) == _OWN_PARTS.c.part_id
    )
)
_LATEST_RISE = (
    select(Supply.name, col(Supply.price_change_pct), func.count(_PARTS.c.product_id.distinct()))
    .join_from(Supply, ProductSupply)
    .join(_PARTS, _PARTS.c.part_id == ProductSupply.product_id)
    .where(col(Supply.member_id) == MEMBER_ID, RECENT_CHANGE_PCT > 0)
    .group_by(col(Supply.id))
    .order_by(col(Supply.price_changed_at).desc(), col(Supply.price_change_pct).desc())
    .limit(1)
)


async def get_margin_alert(session: AsyncSession, member_id: UUID) -> MarginAlert:
    parameters = {"member_id": member_id}
    below_margin_count = (await session.exec(_BELOW_MARGIN_COUNT, params=parameters)).one()
    rise = (await session.exec(_LATEST_RISE, params=parameters)).first()
    name, change_pct, product_count = rise or (None, None, below_margin_count)
    return MarginAlert(
        product_count=product_count,
        below_margin_count=below_margin_count,
        supply_name=name,
        price_change_pct=change_pct,
    )
