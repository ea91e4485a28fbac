from datetime import timedelta
from uuid import UUID

from sqlalchemy import DateTime, bindparam, case
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import MEMBER_ID, select_columns
from ourela.core.search import apply_search
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.schemas import CategoryCount, CategoryList, SupplyResponse, SupplySort

RECENT_CHANGE_PERIOD = timedelta(days=30)

_PAGE_QUERIES = {
    SupplySort.NAME: PageQuery(SupplyResponse, [Supply.search_text, Supply.id]),
    SupplySort.UPDATED: PageQuery(SupplyResponse, [Supply.updated_at, Supply.id], descending=True),
}
# A price change is shown until it is older than this.
RECENT_SINCE = bindparam(
    "recent_since",
    callable_=lambda: get_now() - RECENT_CHANGE_PERIOD,
    type_=DateTime(timezone=True),
)
RECENT_CHANGE_PCT = case((col(Supply.price_changed_at) > RECENT_SINCE, Supply.price_change_pct))
SUPPLY_COLUMNS = [
    *(getattr(Supply, name) for name in SupplyResponse.model_fields if name != "price_change_pct"),
    RECENT_CHANGE_PCT.label("price_change_pct"),
]
_OWN_SUPPLIES = select_columns(*SUPPLY_COLUMNS).where(col(Supply.member_id) == MEMBER_ID)
_OWN_SUPPLIES_IN_CATEGORY = _OWN_SUPPLIES.where(col(Supply.category) == bindparam("category"))
_SEARCH_TEXT = func.concat_ws(" ", Supply.search_text, Supply.category_search_text)


async def list_supplies(
    session: AsyncSession,
    *,
    member_id: UUID,
    query: str,
    category: str,
    sort: SupplySort,
    cursor: str | None,
    limit: int,
) -> Page[SupplyResponse]:
    supplies = _OWN_SUPPLIES_IN_CATEGORY if category else _OWN_SUPPLIES
    statement, patterns = apply_search(supplies, _SEARCH_TEXT, query)
    parameters = {"member_id": member_id, "category": category, **patterns}
    return await _PAGE_QUERIES[sort].fetch_page(
        session, statement, cursor=cursor, limit=limit, **parameters
    )


async def list_categories(session: AsyncSession, member_id: UUID) -> CategoryList:
    statement = (
        select(Supply.category, func.count())
        .where(Supply.member_id == member_id)
        .group_by(col(Supply.category))
        .order_by(func.count().desc(), col(Supply.category))
    )
    groups = (await session.exec(statement)).all()
    return CategoryList(
        items=[CategoryCount(name=name, supply_count=count) for name, count in groups if name],
        supply_count=sum(count for _, count in groups),
    )
