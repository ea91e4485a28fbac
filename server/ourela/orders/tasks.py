from sqlmodel import col, select

from ourela.core.database import open_transaction
from ourela.members.models import Member
from ourela.notifications.models import Category
from ourela.notifications.service import notify_members
from ourela.orders.models import IN_PROGRESS_STATUSES, Order
from ourela.plans.models import Module
from ourela.sales.reminders import get_reminder_dates


async def remind_of_due_orders() -> None:
    async with open_transaction() as session:
        for time_zone, tomorrow in (await get_reminder_dates(session)).items():
            orders = await session.exec(
                select(Order)
                .join(Member)
                .where(Member.time_zone == time_zone, Order.due_date == tomorrow)
                .where(col(Order.status).in_(IN_PROGRESS_STATUSES))
            )
            for order in orders:
                await notify_members(
                    session,
                    [order.member_id],
                    category=Category.ORDERS,
                    module=Module.ORDERS,
                    title="An order is due tomorrow",
                    body=f"{order.client_name} · {order.first_item_description}",
                    path=f"/orders/{order.id}",
                    subject_id=order.id,
                    deduplication_key=f"order_due:{order.id}:{tomorrow}",
                )
