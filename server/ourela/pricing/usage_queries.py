"""A supply with the products that use it, and what another purchase would do to their prices."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.pagination import MAX_PAGE_SIZE, Page, PageQuery
from ourela.core.reads import MEMBER_ID, fetch_one, select_columns
from ourela.core.records import get_own_record
from ourela.pricing.products.models import Product, ProductSupply
from ourela.pricing.products.queries import RECENT_PREVIOUS_PRICE
from ourela.pricing.products.recipes import build_dependents_cte, load_recipes
from ourela.pricing.products.repricing import price_recipes
from ourela.pricing.products.schemas import SupplyUsage
from ourela.pricing.supplies.changes import resolve_values
from ourela.pricing.supplies.history import calculate_unit_cost
from ourela.pricing.supplies.models import Supply, SupplyPrice
from ourela.pricing.supplies.queries import SUPPLY_COLUMNS
from ourela.pricing.supplies.schemas import SupplyDetail, SupplyResponse, SupplyUpdate, SupplyValues

_USAGE_PAGE = PageQuery(SupplyUsage, [Product.search_text, Product.id])

_SUPPLY_ID = bindparam("supply_id", type_=Uuid)
_HAS_LINE = col(Product.id).in_(select(ProductSupply.product_id).filter_by(supply_id=_SUPPLY_ID))
# The products that use the supply, directly or through a component.
_USER_IDS = select(build_dependents_cte(_HAS_LINE).c.id)
_USER_COUNT = select(func.count()).select_from(_USER_IDS.subquery())
_IS_LINE = and_(ProductSupply.product_id == Product.id, ProductSupply.supply_id == _SUPPLY_ID)
_USAGE = (
    select_columns(
        Product.id,
        Product.name,
        Product.photo_id,
        Product.batch_unit,
        Product.price,
        Product.custom_price,
        RECENT_PREVIOUS_PRICE,
        ProductSupply.qty,
        ProductSupply.unit,
    )
    .outerjoin_from(Product, ProductSupply, _IS_LINE)
    .where(col(Product.member_id) == MEMBER_ID, col(Product.id).in_(_USER_IDS))
)
_OWN_SUPPLY = select_columns(*SUPPLY_COLUMNS).filter_by(member_id=MEMBER_ID, id=_SUPPLY_ID)
_HISTORY = (
    select(SupplyPrice)
    .filter_by(supply_id=_SUPPLY_ID)
    .order_by(col(SupplyPrice.id).desc())
    .limit(MAX_PAGE_SIZE)
)


async def get_supply(session: AsyncSession, *, member_id: UUID, supply_id: UUID) -> SupplyDetail:
    parameters = {"member_id": member_id, "supply_id": supply_id}
    supply = await fetch_one(session, SupplyResponse, _OWN_SUPPLY, **parameters)
    return SupplyDetail(
        **dict(supply),
        product_count=(await session.exec(_USER_COUNT, params=parameters)).one(),
        history=(await session.exec(_HISTORY, params=parameters)).all(),
    )


async def list_usage(
    session: AsyncSession,
    caller: Caller,
    *,
    supply_id: UUID,
    purchase: SupplyUpdate,
    cursor: str | None,
    limit: int,
) -> Page[SupplyUsage]:
    """`purchase` holds the fields to preview, and none for no preview."""
    supply = await get_own_record(session, Supply, member_id=caller.id, record_id=supply_id)
    page = await _USAGE_PAGE.fetch_page(
        session, _USAGE, cursor=cursor, limit=limit, member_id=caller.id, supply_id=supply_id
    )
    if page.items and purchase.get_changes():
        values = resolve_values(SupplyValues.model_validate(supply), purchase, is_in_use=True)
        recipe_set = await load_recipes(session, (usage.id for usage in page.items))
        recipe_set.supply_costs[supply_id] = calculate_unit_cost(values, supply.unit)
        pricings = await price_recipes(recipe_set, caller.currency)
        for usage in page.items:
            usage.new_price = pricings[usage.id].price
    return page
