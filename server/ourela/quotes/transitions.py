"""The quote's state machine. Callers lock the quote first, so a race has one outcome."""

from collections.abc import Collection, Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.orders.models import IN_PROGRESS_STATUSES, Order, OrderCounter, OrderItem
from ourela.orders.service import extend_search_text
from ourela.quotes.links import create_link
from ourela.quotes.models import Quote, QuoteItem, QuoteStatus
from ourela.quotes.options import select_lines
from ourela.quotes.status import check_status
from ourela.sales.clients import transfer_client
from ourela.sales.models import Line, Sale
from ourela.sales.numbers import allocate_number
from ourela.sales.service import load_lines, store_sale, write_search_text, write_totals

DEFAULT_LEAD_TIME = timedelta(days=14)
ORDER_FIELDS = Sale.model_fields.keys() - {"id", "version", "request_digest", "created_at"}
ORDER_LINE_FIELDS = Line.model_fields.keys() - {"id"}


def _check_validity_date(valid_until: date, today: date) -> None:
    if valid_until < today:
        raise RuleError(
            "validity_passed",
            _("The “Valid until” date has passed. Choose today or later."),
            field="validUntil",
            valid_until=valid_until,
            today=today,
        )


def check_draft_dates(quote: Quote, today: date) -> None:
    """Refuse to show a client a draft whose dates have passed."""
    _check_validity_date(quote.valid_until, today)
    if quote.delivery_date and quote.delivery_date < today:
        message = _("The delivery date has passed. Choose today or later.")
        raise RuleError("delivery_passed", message, field="deliveryDate", today=today)


def send_quote(quote: Quote, today: date) -> None:
    check_status(quote, today, QuoteStatus.DRAFT)
    if not quote.client_name:
        raise RuleError("client_missing", _("Add the client’s name first."), field="clientName")
    if not quote.item_count:
        raise RuleError(
            "items_missing", _("Add at least one item that isn’t optional."), field="items"
        )
    check_draft_dates(quote, today)
    quote.status = QuoteStatus.SENT
    quote.sent_at = get_now()
    create_link(quote, today)


def extend_quote(quote: Quote, today: date, valid_until: date) -> None:
    check_status(quote, today, QuoteStatus.SENT, QuoteStatus.EXPIRED)
    _check_validity_date(valid_until, today)
    if valid_until < quote.valid_until:
        message = _("The quote is already valid past that date.")
        raise RuleError("invalid", message, field="validUntil", valid_until=valid_until)
    quote.valid_until = valid_until


async def _create_order(
    session: AsyncSession, quote: Quote, quote_lines: Sequence[QuoteItem], due_date: date
) -> Order:
    order = Order(
        **quote.model_dump(include=ORDER_FIELDS),
        number=await allocate_number(session, OrderCounter, quote.member_id),
        link_token=quote.link_token,
        quote_id=quote.id,
        quote_number=quote.number,
        deposit=quote.deposit,
        due_date=due_date,
    )
    lines = [
        OrderItem(**line.model_dump(include=ORDER_LINE_FIELDS), order_id=order.id)
        for line in quote_lines
    ]
    write_search_text(order, lines, number=quote.number)
    extend_search_text(order)
    await transfer_client(session, quote, order)
    await store_sale(session, order, lines)
    return order


def _get_default_due_date(quote: Quote, today: date) -> date:
    if quote.delivery_date and quote.delivery_date >= today:
        return quote.delivery_date
    return today + DEFAULT_LEAD_TIME


async def accept_quote(
    session: AsyncSession,
    quote: Quote,
    today: date,
    due_date: date | None = None,
    *,
    selected_ids: Collection[UUID] = (),
) -> Order:
    """Return the quote's one order, which the first call creates.

    The first call's `selected_ids` stand. If the client accepted first, the member's `due_date`
    still applies.
    """
    if due_date and due_date < today:
        message = _("Choose today or a later date.")
        raise RuleError("invalid", message, field="dueDate", due_date=due_date, today=today)
    if quote.status == QuoteStatus.ACCEPTED:
        statement = select(Order).filter_by(quote_id=quote.id).with_for_update()
        order = (await session.exec(statement)).one()
        if due_date and quote.is_answered_by_client and order.status in IN_PROGRESS_STATUSES:
            order.due_date = due_date
            order.version += 1
        return order
    check_status(quote, today, QuoteStatus.SENT)
    lines = select_lines(await load_lines(session, QuoteItem, quote_id=quote.id), selected_ids)
    for line in lines:
        line.is_selected = line.is_optional
    write_totals(quote, lines)
    quote.status = QuoteStatus.ACCEPTED
    quote.answered_at = get_now()
    return await _create_order(
        session, quote, lines, due_date or _get_default_due_date(quote, today)
    )


def reject_quote(quote: Quote, today: date) -> None:
    check_status(quote, today, QuoteStatus.SENT)
    quote.status = QuoteStatus.REJECTED
    quote.answered_at = get_now()
