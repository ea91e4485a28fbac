"""Reminders of due orders, appointments and instalments."""

from datetime import date

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.database import open_transaction
from ourela.core.dates import format_time
from ourela.core.i18n import use_reader
from ourela.core.money import format_money
from ourela.members.models import Member
from ourela.notifications.models import Category, Kind
from ourela.notifications.service import notify_members
from ourela.orders.models import (
    IN_PROGRESS_STATUSES,
    IS_UNPAID_INSTALMENT,
    Appointment,
    Instalment,
    Order,
    OrderStatus,
)
from ourela.plans.models import Module
from ourela.sales.reminders import ReminderDay, list_reminder_days


async def _notify_order_owner(
    session: AsyncSession, order: Order, *, kind: Kind, detail: str | None, key: str, day: date
) -> None:
    """Notify at most once for each `key` and `day`."""
    await notify_members(
        session,
        [order.member_id],
        category=Category.ORDERS,
        module=Module.ORDERS,
        kind=kind,
        body=f"{order.client_name} · {detail}",
        path=f"/orders/{order.id}",
        subject_id=order.id,
        deduplication_key=f"{key}:{day}",
    )


async def _remind_of_orders(session: AsyncSession, day: ReminderDay) -> None:
    orders = await session.exec(
        select(Order)
        .join(Member)
        .where(day.build_condition(Order.due_date, Order.created_at))
        .where(col(Order.status).in_(IN_PROGRESS_STATUSES))
    )
    for order in orders:
        await _notify_order_owner(
            session,
            order,
            kind=Kind.ORDER_DUE_TODAY if order.due_date == day.today else Kind.ORDER_DUE_TOMORROW,
            detail=order.first_item_description,
            key=f"order_due:{order.id}",
            day=order.due_date,
        )


async def _remind_of_appointments(session: AsyncSession, day: ReminderDay) -> None:
    rows = await session.exec(
        select(Appointment, Order, Member)
        .join_from(Appointment, Order)
        .join_from(Order, Member)
        .where(day.build_condition(Appointment.starts_on, Appointment.created_at))
        .where(Order.status != OrderStatus.CANCELLED)
    )
    for appointment, order, member in rows:
        detail = appointment.title
        if appointment.start_time is not None:
            with use_reader(member):
                detail += f" · {format_time(appointment.start_time)}"
        is_today = appointment.starts_on == day.today
        await _notify_order_owner(
            session,
            order,
            kind=Kind.APPOINTMENT_TODAY if is_today else Kind.APPOINTMENT_TOMORROW,
            detail=detail,
            key=f"appointment:{appointment.id}",
            day=appointment.starts_on,
        )


async def _remind_of_instalments(session: AsyncSession, day: ReminderDay) -> None:
    rows = await session.exec(
        select(Instalment, Order, Member)
        .join_from(Instalment, Order)
        .join_from(Order, Member)
        .where(day.build_condition(Instalment.due_on, Instalment.created_at), IS_UNPAID_INSTALMENT)
    )
    for instalment, order, member in rows:
        is_today = instalment.due_on == day.today
        await _notify_order_owner(
            session,
            order,
            kind=Kind.INSTALMENT_DUE_TODAY if is_today else Kind.INSTALMENT_DUE_TOMORROW,
            detail=format_money(instalment.unpaid, order.currency, member.locale),
            key=f"instalment:{instalment.id}",
            day=instalment.due_on,
        )


async def remind_of_due_orders() -> None:
    async with open_transaction() as session:
        for day in await list_reminder_days(session):
            await _remind_of_orders(session, day)
            await _remind_of_appointments(session, day)
            await _remind_of_instalments(session, day)
