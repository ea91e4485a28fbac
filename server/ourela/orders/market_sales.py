"""Orders entered as already delivered and paid. Their one payment follows their corrections."""

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.orders.models import Order, OrderStatus, PaymentMethod
from ourela.orders.payments import build_paid_at, load_payments, record_payment
from ourela.orders.schemas import PaymentCreate


async def convert_to_market_sale(
    session: AsyncSession, order: Order, *, is_market_sale: bool
) -> None:
    """Apply a changed `isDeliveredAndPaid`, as a create that is retried with edits sends it."""
    if not is_market_sale:
        message = _("This was already saved as delivered and paid. Delete it to start again.")
        raise RuleError("already_sold", message, order_id=order.id)
    is_started = order.status != OrderStatus.RECEIVED or await load_payments(session, order)
    if order.quote_id or is_started:
        message = _("This order is already under way. Record its payment and deliver it instead.")
        raise RuleError("invalid_status", message, order_id=order.id, status=order.status)
    order.is_market_sale = True
    order.status = OrderStatus.DELIVERED


async def is_paid_at_once(session: AsyncSession, order: Order) -> bool:
    """False once a market sale has a void or a refund: the member then records them by hand."""
    if not order.is_market_sale:
        return False
    payments = await load_payments(session, order)
    return len(payments) <= 1 and not any(payment.voided_at for payment in payments)


async def sync_payment(
    session: AsyncSession, caller: Caller, order: Order, method: PaymentMethod | None
) -> None:
    """Give the payment the total and the date of `order`. A total of zero has no payment."""
    paid_on = min(order.due_date, caller.today)
    payment = next(iter(await load_payments(session, order)), None)
    if payment and order.total:
        payment.amount = order.paid = order.total
        payment.tax_amount = order.tax
        payment.method = method or payment.method
        if payment.paid_on != paid_on:
            payment.paid_on, payment.paid_at = paid_on, build_paid_at(caller, paid_on)
    elif payment:
        await session.delete(payment)
    elif order.total:
        body = PaymentCreate(amount=order.total, paid_on=paid_on, method=method)
        await record_payment(session, caller, order, body)
