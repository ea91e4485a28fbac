"""What Home shows of orders."""

from datetime import timedelta

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.schemas import ApiModel, MoneyText
from ourela.orders.models import IS_ACTIVE, Order, OrderStatus, Payment
from ourela.orders.queries import EARLIEST_DUE_FIRST, select_own_orders
from ourela.orders.schemas import OrderListItem

UP_NEXT_COUNT = 3


class OrdersSummary(ApiModel):
    due_this_week_count: int
    overdue_count: int
    received_this_month: MoneyText
    up_next: list[OrderListItem]


async def get_summary(session: AsyncSession, caller: Caller) -> OrdersSummary:
    today = caller.today
    sunday = today + timedelta(days=6 - today.weekday())
    is_in_progress = (IS_ACTIVE, col(Order.status) != OrderStatus.DELIVERED)
    due_counts = select(
        func.count().filter(col(Order.due_date) < today),
        func.count().filter(col(Order.due_date).between(today, sunday)),
    ).where(Order.member_id == caller.id, *is_in_progress)
    overdue_count, due_this_week_count = (await session.exec(due_counts)).one()
    received = select(func.coalesce(func.sum(Payment.amount), 0)).where(
        Payment.member_id == caller.id,
        Payment.paid_on >= today.replace(day=1),
        Payment.currency == caller.currency,
        col(Payment.voided_at).is_(None),
    )
    up_next = await EARLIEST_DUE_FIRST.fetch_page(
        session, select_own_orders(caller).where(*is_in_progress), cursor=None, limit=UP_NEXT_COUNT
    )
    return OrdersSummary(
        due_this_week_count=due_this_week_count,
        overdue_count=overdue_count,
        received_this_month=(await session.exec(received)).one(),
        up_next=up_next.items,
    )
