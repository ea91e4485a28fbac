"""What Home shows of orders."""

from datetime import timedelta

from sqlalchemy import bindparam, func, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import select_columns
from ourela.core.schemas import ApiModel, MoneyText
from ourela.core.untyped_rows import fetch_rows
from ourela.orders.listing import IS_OWN, OWN_ORDERS
from ourela.orders.models import IS_ACTIVE, Order, OrderStatus, Payment
from ourela.orders.schemas import OrderListItem

UP_NEXT_COUNT = 3


class OrdersSummary(ApiModel):
    due_this_week_count: int
    overdue_count: int
    received_this_month: MoneyText
    up_next: list[OrderListItem]


_IN_PROGRESS = (IS_ACTIVE, col(Order.status) != OrderStatus.DELIVERED)
_IS_OVERDUE = col(Order.due_date) < bindparam("today")

_RECEIVED_THIS_MONTH = select_columns(func.coalesce(func.sum(Payment.amount), 0)).where(
    col(Payment.member_id) == bindparam("member_id"),
    col(Payment.paid_on) >= bindparam("month_start"),
    col(Payment.currency) == bindparam("currency"),
    col(Payment.voided_at).is_(None),
)
_FIGURES = (
    select_columns(
        func.count().filter(~_IS_OVERDUE).label("due_this_week_count"),
        func.count().filter(_IS_OVERDUE).label("overdue_count"),
        _RECEIVED_THIS_MONTH.scalar_subquery().label("received_this_month"),
    )
    .where(IS_OWN, *_IN_PROGRESS, col(Order.due_date) <= bindparam("sunday"))
    .subquery()
)
_UP_NEXT = (
    OWN_ORDERS.where(*_IN_PROGRESS)
    .order_by(col(Order.due_date), col(Order.id))
    .limit(UP_NEXT_COUNT)
    .subquery()
)
# Each row holds the figures and one order. Without orders, one row has null in their columns.
_SUMMARY = (
    select_columns(_FIGURES, _UP_NEXT)
    .outerjoin_from(_FIGURES, _UP_NEXT, true())
    .order_by(_UP_NEXT.c.due_date, _UP_NEXT.c.id)
)


async def get_summary(session: AsyncSession, caller: Caller) -> OrdersSummary:
    today = caller.today
    rows = await fetch_rows(
        session,
        _SUMMARY,
        member_id=caller.id,
        currency=caller.currency,
        today=today,
        sunday=today + timedelta(days=6 - today.weekday()),
        month_start=today.replace(day=1),
    )
    return OrdersSummary.model_validate(rows[0] | {"up_next": [row for row in rows if row["id"]]})
