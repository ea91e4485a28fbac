from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import case
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import select_columns
from ourela.core.search import build_search_condition
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.schemas import CategoryCount, CategoryList, SupplyResponse, SupplySort

RECENT_CHANGE_PERIOD = timedelta(days=30)

_PAGE_QUERIES = {
    SupplySort.NAME: PageQuery(SupplyResponse, [Supply.search_text, Supply.id]),
    SupplySort.UPDATED: PageQuery(SupplyResponse, [Supply.updated_at, Supply.id], descending=True),
}


def build_recent_change_column() -> Any:
    """`price_change_pct`, or null if the change is older than RECENT_CHANGE_PERIOD."""
    is_recent = col(Supply.price_changed_at) > get_now() - RECENT_CHANGE_PERIOD
    return case((is_recent, Supply.price_change_pct)).label("price_change_pct")


def list_supply_columns() -> list[Any]:
    """The fields of SupplyResponse."""
    names = (name for name in SupplyResponse.model_fields if name != "price_change_pct")
    return [*(getattr(Supply, name) for name in names), build_recent_change_column()]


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
    search_text = func.concat_ws(" ", Supply.search_text, Supply.category_search_text)
    statement = select_columns(*list_supply_columns()).where(
        col(Supply.member_id) == member_id, build_search_condition(search_text, query)
    )
    if category:
        statement = statement.where(col(Supply.category) == category)
    return await _PAGE_QUERIES[sort].fetch_page(session, statement, cursor=cursor, limit=limit)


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
