"""Payments. Callers lock the order first, which serializes every change to `paid`."""

from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.clock import get_now
from ourela.core.errors import NotFoundError, RuleError
from ourela.core.i18n import _
from ourela.core.money import check_decimal_places, format_money
from ourela.core.records import calculate_request_digest, find_repeated_create
from ourela.orders.models import Order, OrderStatus, Payment
from ourela.orders.schemas import PaymentCreate


async def load_payments(session: AsyncSession, order: Order) -> list[Payment]:
    statement = select(Payment).filter_by(order_id=order.id).order_by(col(Payment.paid_at))
    return list(await session.exec(statement))


def build_paid_at(caller: Caller, paid_on: date) -> datetime:
    return datetime.combine(paid_on, get_now().astimezone(ZoneInfo(caller.time_zone)).timetz())


def _check_payment(caller: Caller, order: Order, body: PaymentCreate) -> None:
    if order.status == OrderStatus.CANCELLED:
        raise RuleError(
            "invalid_status", _("A cancelled order takes no payments."), order_id=order.id
        )
    check_decimal_places(body.amount, order.currency, field="amount")
    if body.amount > order.balance:
        excess = format_money(body.amount - order.balance, order.currency, caller.locale)
        raise RuleError(
            "overpayment",
            _("That is {excess} more than {client} owes.", excess=excess, client=order.client_name),
            field="amount",
            amount=body.amount,
            balance=order.balance,
            order_id=order.id,
        )
    if body.paid_on and body.paid_on > caller.today:
        raise RuleError(
            "invalid", _("Choose today or an earlier date."), field="paidOn", paid_on=body.paid_on
        )


async def record_payment(
    session: AsyncSession, caller: Caller, order: Order, body: PaymentCreate
) -> None:
    digest = f"{order.id}:{calculate_request_digest(body)}"
    if await find_repeated_create(
        session, Payment, member_id=caller.id, record_id=body.id, request_digest=digest
    ):
        return
    _check_payment(caller, order, body)
    paid_on = body.paid_on or caller.today
    session.add(
        Payment(
            id=body.id,
            member_id=caller.id,
            order_id=order.id,
            amount=body.amount,
            currency=order.currency,
            paid_on=paid_on,
            paid_at=build_paid_at(caller, paid_on),
            note=body.note,
            request_digest=digest,
        )
    )
    order.paid += body.amount


async def void_payment(session: AsyncSession, order: Order, payment_id: UUID) -> None:
    payment = await session.get(Payment, payment_id)
    if payment is None or payment.order_id != order.id:
        raise NotFoundError(payment_id=payment_id, order_id=order.id)
    if payment.voided_at is None:
        payment.voided_at = get_now()
        order.paid -= payment.amount
