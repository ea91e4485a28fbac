"""What Home shows of orders."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.money import CurrencyModel
from ourela.core.reads import (
    CURRENCY,
    END,
    MEMBER_ID,
    START,
    TODAY,
    build_row_limit,
    fetch_all,
    select_columns,
)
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
from ourela.orders.queries import OWN_ORDERS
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


_IS_IN_PROGRESS = (IS_ACTIVE, col(Order.status) != OrderStatus.DELIVERED)
# START is the first day of the month, and END the last day of the week.
_FIGURES = select_columns(
    func.count().filter(col(Order.due_date) < TODAY),
    func.count().filter(col(Order.due_date) >= TODAY),
    select(func.coalesce(func.sum(Payment.amount), 0))
    .where(Payment.member_id == MEMBER_ID, Payment.currency == CURRENCY)
    .where(Payment.paid_on >= START, col(Payment.voided_at).is_(None))
    .scalar_subquery(),
).where(col(Order.member_id) == MEMBER_ID, col(Order.due_date) <= END, *_IS_IN_PROGRESS)
_UP_NEXT = (
    OWN_ORDERS.where(*_IS_IN_PROGRESS)
    .order_by(col(Order.due_date), col(Order.id))
    .limit(build_row_limit(UP_NEXT_COUNT))
)
_APPOINTMENTS = (
    select_columns(
        *(getattr(Appointment, name) for name in AppointmentResponse.model_fields),
        Appointment.order_id,
        Order.client_name,
    )
    .join_from(Appointment, Order)
    .where(col(Appointment.member_id) == MEMBER_ID, col(Order.status) != OrderStatus.CANCELLED)
    .where(col(Appointment.starts_on).between(TODAY, END))
    .order_by(*EARLIEST_FIRST)
    .limit(build_row_limit(UP_NEXT_COUNT))
)
_INSTALMENTS = (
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
    .where(col(Instalment.member_id) == MEMBER_ID, IS_UNPAID_INSTALMENT)
    .where(col(Instalment.due_on) <= END)
    .order_by(col(Instalment.due_on), col(Instalment.position))
    .limit(build_row_limit(UP_NEXT_COUNT))
)


async def get_summary(session: AsyncSession, caller: Caller) -> OrdersSummary:
    today, parameters = caller.today, caller.query_parameters
    period = {"start": today.replace(day=1), "end": today + timedelta(days=6 - today.weekday())}
    figures: Any = await session.exec(_FIGURES, params=parameters | period)
    overdue_count, due_this_week_count, received_this_month = figures.one()
    return OrdersSummary(
        due_this_week_count=due_this_week_count,
        overdue_count=overdue_count,
        received_this_month=received_this_month,
        up_next=await fetch_all(session, OrderListItem, _UP_NEXT, **parameters),
        appointments=await fetch_all(
            session,
            UpcomingAppointment,
            _APPOINTMENTS,
            **parameters,
            end=today + APPOINTMENT_HORIZON,
        ),
        instalments=await fetch_all(
            session, DueInstalment, _INSTALMENTS, **parameters, end=today + INSTALMENT_HORIZON
        ),
    )
