"""A supply with the products that use it, and what another purchase would do to their prices."""

from typing import Any
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.pagination import MAX_PAGE_SIZE, Page, PageQuery
from ourela.core.reads import fetch_one, select_columns
from ourela.core.records import get_own_record
from ourela.pricing.products.models import Product, ProductSupply
from ourela.pricing.products.queries import RECENT_PREVIOUS_PRICE
from ourela.pricing.products.recipes import build_dependents_cte, load_recipes
from ourela.pricing.products.repricing import build_supply_use_condition, price_recipes
from ourela.pricing.products.schemas import SupplyUsage
from ourela.pricing.supplies.changes import resolve_values
from ourela.pricing.supplies.history import calculate_unit_cost
from ourela.pricing.supplies.models import Supply, SupplyPrice
from ourela.pricing.supplies.queries import SUPPLY_COLUMNS
from ourela.pricing.supplies.schemas import SupplyDetail, SupplyResponse, SupplyUpdate, SupplyValues

_USAGE_PAGE = PageQuery(SupplyUsage, [Product.search_text, Product.id])


def _select_user_ids(supply_id: UUID) -> Any:
    """The products that use the supply, directly or through a component."""
    return select(build_dependents_cte(build_supply_use_condition([supply_id])).c.id)


async def get_supply(session: AsyncSession, *, member_id: UUID, supply_id: UUID) -> SupplyDetail:
    statement = select_columns(*SUPPLY_COLUMNS).filter_by(member_id=member_id, id=supply_id)
    supply = await fetch_one(session, SupplyResponse, statement)
    product_count = select(func.count()).select_from(_select_user_ids(supply_id).subquery())
    history = (
        select(SupplyPrice).filter_by(supply_id=supply_id).order_by(col(SupplyPrice.id).desc())
    )
    return SupplyDetail(
        **dict(supply),
        product_count=(await session.exec(product_count)).one(),
        history=(await session.exec(history.limit(MAX_PAGE_SIZE))).all(),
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
    is_line = (col(ProductSupply.product_id) == Product.id) & (
        col(ProductSupply.supply_id) == supply_id
    )
    statement = (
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
        .outerjoin_from(Product, ProductSupply, is_line)
        .where(
            col(Product.member_id) == caller.id, col(Product.id).in_(_select_user_ids(supply_id))
        )
    )
    page = await _USAGE_PAGE.fetch_page(session, statement, cursor=cursor, limit=limit)
    if page.items and purchase.get_changes():
        values = resolve_values(SupplyValues.model_validate(supply), purchase, is_in_use=True)
        recipe_set = await load_recipes(session, (usage.id for usage in page.items))
        recipe_set.supply_costs[supply_id] = calculate_unit_cost(values, supply.unit)
        pricings = await price_recipes(recipe_set, caller.currency)
        for usage in page.items:
            usage.new_price = pricings[usage.id].price
    return page
