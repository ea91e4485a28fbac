from dataclasses import dataclass
from datetime import date
from functools import cache
from typing import Any, Literal

from sqlalchemy import func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.auth.caller import Caller
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import CURRENCY, END, MEMBER_ID, START, fetch_one, select_columns
from ourela.orders.appointments import load_appointments
from ourela.orders.instalments import load_instalments
from ourela.orders.models import (
    BALANCE,
    IN_PROGRESS_STATUSES,
    IS_ACTIVE,
    Order,
    OrderItem,
    OrderStatus,
)
from ourela.orders.payments import load_payments
from ourela.orders.schemas import OrderCounts, OrderListItem, OrderResponse
from ourela.sales.links import build_client_url
from ourela.sales.queries import build_sale_search_condition
from ourela.sales.schemas import OwnerLineResponse
from ourela.sales.service import build_line_responses, load_lines
from ourela.stock.usages import has_returnable_stock

StatusFilter = OrderStatus | Literal["active"] | None

_EARLIEST_DUE_FIRST = PageQuery(OrderListItem, [Order.due_date, Order.id])
_LATEST_DUE_FIRST = PageQuery(OrderListItem, [Order.due_date, Order.id], descending=True)


@dataclass(frozen=True)
class DueRange:
    start: date | None
    end: date | None

    @property
    def query_parameters(self) -> dict[str, date]:
        return {"start": self.start or date.min, "end": self.end or date.max}


OWN_ORDERS = select_columns(
    *(getattr(Order, name) for name in OrderListItem.model_fields if name != "balance"),
    BALANCE.label("balance"),
).where(col(Order.member_id) == MEMBER_ID)
_IS_IN_RANGE = col(Order.due_date).between(START, END)
_COUNTS = select_columns(
    func.count().label("active"),
    *(
        func.count().filter(col(Order.status) == status).label(status)
        for status in IN_PROGRESS_STATUSES
    ),
    func.coalesce(func.sum(BALANCE).filter(col(Order.currency) == CURRENCY), 0).label(
        "amount_to_receive"
    ),
).where(col(Order.member_id) == MEMBER_ID, IS_ACTIVE, _IS_IN_RANGE)


@cache
def _select_orders(status: StatusFilter) -> Select[Any]:
    statement = OWN_ORDERS.where(_IS_IN_RANGE)
    if status is None:
        return statement
    return statement.where(IS_ACTIVE if status == "active" else col(Order.status) == status)


async def list_orders(
    session: AsyncSession,
    caller: Caller,
    *,
    status: StatusFilter,
    due_range: DueRange,
    query: str,
    cursor: str | None,
    limit: int,
) -> Page[OrderListItem]:
    statement = _select_orders(status)
    if query:
        statement = statement.where(build_sale_search_condition(Order, query))
    is_open = status in ("active", *IN_PROGRESS_STATUSES)
    page_query = _EARLIEST_DUE_FIRST if is_open else _LATEST_DUE_FIRST
    return await page_query.fetch_page(
        session,
        statement,
        cursor=cursor,
        limit=limit,
        member_id=caller.id,
        **due_range.query_parameters,
    )


async def count_orders(session: AsyncSession, caller: Caller, due_range: DueRange) -> OrderCounts:
    parameters = caller.query_parameters | due_range.query_parameters
    return await fetch_one(session, OrderCounts, _COUNTS, **parameters)


async def build_order_response(session: AsyncSession, order: Order) -> OrderResponse:
    payments = await load_payments(session, order)
    lines = await load_lines(session, OrderItem, order_id=order.id)
    return OrderResponse(
        **order.model_dump(),
        balance=order.balance,
        unpaid_deposit=order.unpaid_deposit,
        client_url=build_client_url(order.link_token),
        has_returnable_stock=order.is_stock_taken
        and order.status != OrderStatus.DELIVERED
        and await has_returnable_stock(session, order.id),
        is_deletable=order.is_deletable(payments),
        items=build_line_responses(OwnerLineResponse, lines, order.currency),
        payments=payments,
        instalments=await load_instalments(session, order),
        appointments=await load_appointments(session, order),
    )
