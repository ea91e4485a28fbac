from sqlmodel import col, select

from ourela.core.database import open_transaction
from ourela.members.models import Member
from ourela.notifications.models import Category, Kind
from ourela.notifications.service import notify_members
from ourela.orders.models import IN_PROGRESS_STATUSES, Order
from ourela.plans.models import Module
from ourela.sales.reminders import list_reminder_days


async def remind_of_due_orders() -> None:
    async with open_transaction() as session:
        for day in await list_reminder_days(session):
            orders = await session.exec(
                select(Order)
                .join(Member)
                .where(day.build_condition(Order.due_date, Order.created_at))
                .where(col(Order.status).in_(IN_PROGRESS_STATUSES))
            )
            for order in orders:
                is_late = order.due_date == day.today
                await notify_members(
                    session,
                    [order.member_id],
                    category=Category.ORDERS,
                    module=Module.ORDERS,
                    kind=Kind.ORDER_DUE_TODAY if is_late else Kind.ORDER_DUE_TOMORROW,
                    body=f"{order.client_name} · {order.first_item_description}",
                    path=f"/orders/{order.id}",
                    subject_id=order.id,
                    deduplication_key=f"order_due:{order.id}:{order.due_date}",
                )
