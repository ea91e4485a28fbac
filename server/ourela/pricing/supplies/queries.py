"""Supply reads."""

from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import Text, bindparam, case
from sqlmodel import cast, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.errors import NotFoundError
from ourela.core.pagination import MAX_PAGE_SIZE
from ourela.core.reads import select_columns
from ourela.core.search import build_search_pattern
from ourela.core.sql_json import build_item_column, format_timestamp, serialize_page
from ourela.core.untyped_rows import Row, RowPageQuery, fetch_row, fetch_rows
from ourela.pricing.products.models import ProductSupply
from ourela.pricing.supplies.models import Supply, SupplyPrice
from ourela.pricing.supplies.schemas import SupplySort

RECENT_CHANGE_PERIOD = timedelta(days=30)
RECENT_CHANGE_PCT = case(
    (col(Supply.price_changed_at) > bindparam("recent_cutoff"), Supply.price_change_pct)
)
SUPPLY_COLUMNS = (
    Supply.id,
    Supply.name,
    Supply.category,
    Supply.unit,
    Supply.purchase_qty,
    Supply.purchase_price,
    RECENT_CHANGE_PCT.label("price_change_pct"),
    Supply.updated_at,
)

# SupplyResponse.
_SUPPLY_JSON = build_item_column(
    id=Supply.id,
    name=Supply.name,
    category=Supply.category,
    unit=Supply.unit,
    purchase_qty=cast(func.trim_scale(Supply.purchase_qty), Text),
    purchase_price=cast(Supply.purchase_price, Text),
    price_change_pct=cast(func.trim_scale(RECENT_CHANGE_PCT), Text),
    updated_at=format_timestamp(Supply.updated_at),
)

_IS_OWN = col(Supply.member_id) == bindparam("member_id")
_SUPPLY = select_columns(
    *SUPPLY_COLUMNS,
    select(func.count()).where(ProductSupply.supply_id == Supply.id).label("product_count"),
).where(_IS_OWN, col(Supply.id) == bindparam("supply_id"))
_HISTORY = (
    select_columns(SupplyPrice)
    .where(col(SupplyPrice.supply_id) == bindparam("supply_id"))
    .order_by(col(SupplyPrice.id).desc())
    .limit(MAX_PAGE_SIZE)
)
_CATEGORIES = (
    select_columns(col(Supply.category).label("name"), func.count().label("supply_count"))
    .where(_IS_OWN)
    .group_by(col(Supply.category))
    .order_by(func.count().desc(), col(Supply.category))
)


def get_recent_change_cutoff() -> datetime:
    """Return the `recent_cutoff` parameter of a statement that uses RECENT_CHANGE_PCT."""
    return get_now() - RECENT_CHANGE_PERIOD


@cache
def _build_page_query(sort: SupplySort, has_search: bool, has_category: bool) -> RowPageQuery:
    is_newest_first = sort == SupplySort.UPDATED
    sort_columns = [Supply.updated_at if is_newest_first else Supply.search_text, Supply.id]
    statement = select_columns(_SUPPLY_JSON, *sort_columns).where(_IS_OWN)
    if has_search:
        statement = statement.where(col(Supply.search_text).like(bindparam("pattern")))
    if has_category:
        statement = statement.where(col(Supply.category) == bindparam("category"))
    return RowPageQuery(statement, sort_columns, descending=is_newest_first)


async def list_supplies(
    session: AsyncSession,
    *,
    member_id: UUID,
    query: str,
    category: str,
    sort: SupplySort,
    cursor: str | None,
    limit: int,
) -> str:
    """Return a serialized `Page[SupplyResponse]`."""
    page = await _build_page_query(sort, bool(query), bool(category)).fetch_page(
        session,
        cursor=cursor,
        limit=limit,
        member_id=member_id,
        pattern=build_search_pattern(query),
        category=category,
        recent_cutoff=get_recent_change_cutoff(),
    )
    return serialize_page(page)


async def get_supply(session: AsyncSession, *, member_id: UUID, supply_id: UUID) -> Row:
    supply = await fetch_row(
        session,
        _SUPPLY,
        member_id=member_id,
        supply_id=supply_id,
        recent_cutoff=get_recent_change_cutoff(),
    )
    if supply is None:
        raise NotFoundError(supply_id=supply_id, member_id=member_id)
    return supply | {"history": await fetch_rows(session, _HISTORY, supply_id=supply_id)}


async def list_categories(session: AsyncSession, member_id: UUID) -> Row:
    groups = await fetch_rows(session, _CATEGORIES, member_id=member_id)
    return {
        "items": [group for group in groups if group["name"] is not None],
        "supply_count": sum(group["supply_count"] for group in groups),
    }
