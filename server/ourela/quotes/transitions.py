"""The quote's state machine. Callers lock the quote first, so a race has one outcome."""

from datetime import date, timedelta

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.errors import RuleError
from ourela.orders.models import Order, OrderItem
from ourela.quotes.counters import increment_counter
from ourela.quotes.links import create_link
from ourela.quotes.models import Quote, QuoteItem, QuoteStatus
from ourela.quotes.status import check_status
from ourela.sales.columns import Line, Sale
from ourela.sales.service import load_lines, store_sale

DEFAULT_LEAD_TIME = timedelta(days=14)
ORDER_FIELDS = Sale.model_fields.keys() - {"id", "request_digest", "created_at"}
ORDER_LINE_FIELDS = Line.model_fields.keys() - {"id"}


def _check_validity_date(valid_until: date, today: date) -> None:
    if valid_until < today:
        raise RuleError(
            "validity_passed",
            "The “Valid until” date has passed. Choose today or later.",
            field="validUntil",
            valid_until=valid_until,
            today=today,
        )


async def send_quote(session: AsyncSession, quote: Quote, today: date) -> None:
    check_status(quote, today, QuoteStatus.DRAFT)
    if not quote.client_name:
        raise RuleError("client_missing", "Add the client’s name first.", field="clientName")
    if not quote.item_count:
        raise RuleError("items_missing", "Add at least one item first.", field="items")
    _check_validity_date(quote.valid_until, today)
    quote.status = QuoteStatus.SENT
    quote.sent_at = get_now()
    create_link(quote, today)
    await increment_counter(session, quote.member_id, "sent_count")


def extend_quote(quote: Quote, today: date, valid_until: date) -> None:
    check_status(quote, today, QuoteStatus.SENT, QuoteStatus.EXPIRED)
    _check_validity_date(valid_until, today)
    if valid_until < quote.valid_until:
        message = "The quote is already valid past that date."
        raise RuleError("invalid", message, field="validUntil", valid_until=valid_until)
    quote.valid_until = valid_until


async def _create_order(session: AsyncSession, quote: Quote, due_date: date) -> Order:
    order = Order(
        **quote.model_dump(include=ORDER_FIELDS),
        quote_id=quote.id,
        quote_number=quote.number,
        deposit=quote.deposit,
        due_date=due_date,
    )
    lines = [
        OrderItem(**line.model_dump(include=ORDER_LINE_FIELDS), order_id=order.id)
        for line in await load_lines(session, QuoteItem, quote_id=quote.id)
    ]
    await store_sale(session, order, lines)
    return order


async def accept_quote(
    session: AsyncSession, quote: Quote, today: date, due_date: date | None = None
) -> Order:
    """Return the quote's one order, which the first call creates."""
    if quote.status == QuoteStatus.ACCEPTED:
        return (await session.exec(select(Order).filter_by(quote_id=quote.id))).one()
    check_status(quote, today, QuoteStatus.SENT)
    quote.status = QuoteStatus.ACCEPTED
    quote.answered_at = get_now()
    await increment_counter(session, quote.member_id, "accepted_count")
    due_date = due_date or quote.delivery_date or today + DEFAULT_LEAD_TIME
    return await _create_order(session, quote, due_date)


async def reject_quote(session: AsyncSession, quote: Quote, today: date) -> None:
    check_status(quote, today, QuoteStatus.SENT)
    quote.status = QuoteStatus.REJECTED
    quote.answered_at = get_now()
    await increment_counter(session, quote.member_id, "rejected_count")
