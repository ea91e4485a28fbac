"""Payments and refunds. Callers lock the order first, which serializes every change to `paid`."""

from datetime import date, datetime
from decimal import Decimal
from fractions import Fraction
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.clock import get_now
from ourela.core.errors import NotFoundError, RuleError
from ourela.core.i18n import _
from ourela.core.money import check_decimal_places, format_money, round_money
from ourela.core.records import calculate_request_digest, find_repeated_create, load_records
from ourela.orders.instalments import sync_with_payments
from ourela.orders.models import Order, OrderStatus, Payment
from ourela.orders.schemas import PaymentCreate


async def load_payments(session: AsyncSession, order: Order) -> list[Payment]:
    return await load_records(session, Payment, order_by=("paid_at",), order_id=order.id)


async def get_payment(session: AsyncSession, order: Order, payment_id: UUID) -> Payment:
    payment = await session.get(Payment, payment_id)
    if payment is None or payment.order_id != order.id:
        raise NotFoundError(payment_id=payment_id, order_id=order.id)
    return payment


def build_paid_at(caller: Caller, paid_on: date) -> datetime:
    return datetime.combine(paid_on, get_now().astimezone(ZoneInfo(caller.time_zone)).timetz())


async def _calculate_tax_share(session: AsyncSession, order: Order, amount: Decimal) -> Decimal:
    """Make the shares add up to the tax in what is paid, also after a void or an edit."""
    payments = await load_payments(session, order)
    recorded_tax = sum(payment.tax_amount for payment in payments if not payment.voided_at)
    rate = Fraction(order.tax) / Fraction(order.total)
    return round_money(rate * Fraction(order.paid + amount), order.currency) - recorded_tax


async def _build_payment(
    session: AsyncSession,
    caller: Caller,
    order: Order,
    body: PaymentCreate,
    *,
    amount: Decimal,
    digest: str,
) -> Payment:
    check_decimal_places(amount, order.currency, field="amount")
    paid_on = body.paid_on or caller.today
    caller.check_not_future(paid_on, field="paidOn")
    return Payment(
        id=body.id,
        member_id=caller.id,
        order_id=order.id,
        amount=amount,
        tax_amount=await _calculate_tax_share(session, order, amount),
        currency=order.currency,
        method=body.method,
        paid_on=paid_on,
        paid_at=build_paid_at(caller, paid_on),
        note=body.note,
        request_digest=digest,
    )


async def _change_paid(
    session: AsyncSession, order: Order, payment: Payment, difference: Decimal
) -> None:
    order.paid += difference
    if payment.is_waived:
        order.waived -= difference
    await sync_with_payments(session, order)


def _check_payment(caller: Caller, order: Order, amount: Decimal) -> None:
    if order.status == OrderStatus.CANCELLED:
        raise RuleError(
            "invalid_status", _("A cancelled order takes no payments."), order_id=order.id
        )
    if amount > order.balance:
        excess = format_money(amount - order.balance, order.currency, caller.locale)
        raise RuleError(
            "overpayment",
            _("That is {excess} more than {client} owes.", excess=excess, client=order.client_name),
            field="amount",
            amount=amount,
            balance=order.balance,
            order_id=order.id,
        )


async def record_payment(
    session: AsyncSession, caller: Caller, order: Order, body: PaymentCreate
) -> None:
    digest = f"{order.id}:{calculate_request_digest(body)}"
    if await find_repeated_create(
        session, Payment, member_id=caller.id, record_id=body.id, request_digest=digest
    ):
        return
    _check_payment(caller, order, body.amount)
    payment = await _build_payment(session, caller, order, body, amount=body.amount, digest=digest)
    session.add(payment)
    await _change_paid(session, order, payment, payment.amount)


async def record_refund(
    session: AsyncSession, caller: Caller, order: Order, body: PaymentCreate
) -> None:
    digest = f"{order.id}:refund:{calculate_request_digest(body)}"
    if await find_repeated_create(
        session, Payment, member_id=caller.id, record_id=body.id, request_digest=digest
    ):
        return
    if body.amount > order.paid:
        paid = format_money(order.paid, order.currency, caller.locale)
        raise RuleError(
            "refund_too_large",
            _("A refund can’t be more than the {paid} that was paid.", paid=paid),
            field="amount",
            amount=body.amount,
            paid=order.paid,
        )
    refund = await _build_payment(session, caller, order, body, amount=-body.amount, digest=digest)
    refund.is_waived = order.status == OrderStatus.DELIVERED
    session.add(refund)
    await _change_paid(session, order, refund, refund.amount)


async def void_payment(session: AsyncSession, order: Order, payment_id: UUID) -> None:
    payment = await get_payment(session, order, payment_id)
    if payment.voided_at:
        return
    paid = order.paid - payment.amount
    if not 0 <= paid <= order.total:
        message = (
            _("Without this refund, more than the total would be paid. Void a payment first.")
            if payment.is_refund
            else _("Without this payment, more would be refunded than paid. Void a refund first.")
        )
        raise RuleError("void_out_of_range", message, paid=paid, total=order.total)
    payment.voided_at = get_now()
    await _change_paid(session, order, payment, -payment.amount)
