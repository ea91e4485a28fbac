"""What Home shows of orders."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.money import CurrencyModel
from ourela.core.reads import fetch_all, select_columns
from ourela.core.schemas import ApiModel, MoneyText
from ourela.orders.appointments import EARLIEST_FIRST
from ourela.orders.models import (
    IS_ACTIVE,
    IS_UNPAID_INSTALMENT,
    Appointment,
    Instalment,
    Order,
    OrderStatus,
    Payment,
)
from ourela.orders.queries import EARLIEST_DUE_FIRST, select_own_orders
from ourela.orders.schemas import AppointmentResponse, OrderListItem

UP_NEXT_COUNT = 3
APPOINTMENT_HORIZON = timedelta(days=30)
INSTALMENT_HORIZON = timedelta(days=7)


class UpcomingAppointment(AppointmentResponse):
    order_id: UUID
    client_name: str


class DueInstalment(CurrencyModel):
    id: UUID
    order_id: UUID
    client_name: str
    due_on: date
    unpaid: MoneyText
    is_deposit: bool


class OrdersSummary(ApiModel):
    due_this_week_count: int
    overdue_count: int
    received_this_month: MoneyText
    up_next: list[OrderListItem]
    appointments: list[UpcomingAppointment]
    instalments: list[DueInstalment]


async def _list_appointments(session: AsyncSession, caller: Caller) -> list[UpcomingAppointment]:
    columns = (getattr(Appointment, name) for name in AppointmentResponse.model_fields)
    statement = (
        select_columns(*columns, Appointment.order_id, Order.client_name)
        .join_from(Appointment, Order)
        .where(col(Appointment.member_id) == caller.id, col(Order.status) != OrderStatus.CANCELLED)
        .where(col(Appointment.starts_on).between(caller.today, caller.today + APPOINTMENT_HORIZON))
        .order_by(*EARLIEST_FIRST)
        .limit(UP_NEXT_COUNT)
    )
    return await fetch_all(session, UpcomingAppointment, statement)


async def _list_instalments(session: AsyncSession, caller: Caller) -> list[DueInstalment]:
    statement = (
        select_columns(
            Instalment.id,
            Instalment.order_id,
            Instalment.due_on,
            Instalment.is_deposit,
            (col(Instalment.amount) - col(Instalment.paid)).label("unpaid"),
            Order.client_name,
            Order.currency,
        )
        .join_from(Instalment, Order)
        .where(col(Instalment.member_id) == caller.id, IS_UNPAID_INSTALMENT)
        .where(col(Instalment.due_on) <= caller.today + INSTALMENT_HORIZON)
        .order_by(col(Instalment.due_on), col(Instalment.position))
        .limit(UP_NEXT_COUNT)
    )
    return await fetch_all(session, DueInstalment, statement)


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
        appointments=await _list_appointments(session, caller),
        instalments=await _list_instalments(session, caller),
    )
