"""The Orders list and the figures above it."""

from datetime import date
from functools import cache
from typing import Literal

from sqlalchemy import bindparam, func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import select_columns
from ourela.core.schemas import ApiModel, MoneyText
from ourela.core.search import build_search_pattern
from ourela.core.untyped_rows import Row, RowPageQuery, fetch_rows
from ourela.orders.models import IN_PROGRESS_STATUSES, IS_ACTIVE, Order, OrderStatus
from ourela.orders.schemas import OrderListItem

StatusFilter = OrderStatus | Literal["active"] | None


class OrderCounts(ApiModel):
    active: int
    received: int
    in_production: int
    ready: int
    amount_to_receive: MoneyText


IS_OWN = col(Order.member_id) == bindparam("member_id")
OWN_ORDERS = select_columns(*(getattr(Order, name) for name in OrderListItem.model_fields)).where(
    IS_OWN
)

_COUNTS = select_columns(
    func.count().label("active"),
    *(
        func.count().filter(col(Order.status) == status).label(status)
        for status in IN_PROGRESS_STATUSES
    ),
    func.coalesce(
        func.sum(Order.total - Order.paid).filter(col(Order.currency) == bindparam("currency")), 0
    ).label("amount_to_receive"),
).where(IS_OWN, IS_ACTIVE)


@cache
def _build_page_query(status: StatusFilter, *, is_search: bool) -> RowPageQuery:
    statement = OWN_ORDERS.where(
        col(Order.due_date).between(bindparam("due_from"), bindparam("due_to"))
    )
    if status == "active":
        statement = statement.where(IS_ACTIVE)
    elif status:
        statement = statement.where(col(Order.status) == status)
    if is_search:
        statement = statement.where(col(Order.search_text).like(bindparam("pattern")))
    # Work to do starts with the most urgent order, and history with the most recent.
    is_history = status not in ("active", *IN_PROGRESS_STATUSES)
    return RowPageQuery(statement, [Order.due_date, Order.id], descending=is_history)


async def list_orders(
    session: AsyncSession,
    caller: Caller,
    *,
    status: StatusFilter,
    due_from: date | None,
    due_to: date | None,
    query: str,
    cursor: str | None,
    limit: int,
) -> Row:
    return await _build_page_query(status, is_search=bool(query)).fetch_page(
        session,
        cursor=cursor,
        limit=limit,
        member_id=caller.id,
        due_from=due_from or date.min,
        due_to=due_to or date.max,
        pattern=build_search_pattern(query),
    )


async def count_orders(session: AsyncSession, caller: Caller) -> OrderCounts:
    [row] = await fetch_rows(session, _COUNTS, member_id=caller.id, currency=caller.currency)
    return OrderCounts(**row)
