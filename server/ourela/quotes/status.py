"""The status that every read and action sees."""

from datetime import date

from sqlalchemy import ColumnElement, case
from sqlmodel import col

from ourela.core.errors import RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.reads import TODAY
from ourela.quotes.models import Quote, QuoteStatus
from ourela.sales.service import format_sale_number

REFUSAL_MESSAGES = {
    QuoteStatus.DRAFT: lazy_gettext("This quote is still a draft. Mark it sent first."),
    QuoteStatus.SENT: lazy_gettext("This quote was already sent. Revise it to make changes."),
    QuoteStatus.ACCEPTED: lazy_gettext("This quote was already accepted."),
    QuoteStatus.REJECTED: lazy_gettext("This quote was already rejected."),
    QuoteStatus.EXPIRED: lazy_gettext("This quote has expired. Extend or revise it first."),
}


def get_status(quote: Quote, today: date) -> QuoteStatus:
    is_expired = quote.status == QuoteStatus.SENT and quote.valid_until < today
    return QuoteStatus.EXPIRED if is_expired else quote.status


def _build_status_condition(status: QuoteStatus) -> ColumnElement[bool]:
    is_stored = col(Quote.status) == status
    is_past = col(Quote.valid_until) < TODAY
    if status == QuoteStatus.SENT:
        return is_stored & ~is_past
    if status == QuoteStatus.EXPIRED:
        return is_stored | ((col(Quote.status) == QuoteStatus.SENT) & is_past)
    return is_stored


# `get_status` in SQL. These take the parameter `today`.
HAS_STATUS = {status: _build_status_condition(status) for status in QuoteStatus}
STATUS = case((HAS_STATUS[QuoteStatus.EXPIRED], QuoteStatus.EXPIRED.value), else_=Quote.status)


def check_status(quote: Quote, today: date, *allowed_statuses: QuoteStatus) -> None:
    """A replaced quote is refused whatever `allowed_statuses` holds."""
    if quote.replaced_by_number:
        message = _(
            "This quote was replaced by {number}.",
            number=format_sale_number(quote.replaced_by_number),
        )
        raise RuleError("quote_replaced", message, quote_id=quote.id)
    status = get_status(quote, today)
    if status not in allowed_statuses:
        code = "quote_expired" if status == QuoteStatus.EXPIRED else "invalid_status"
        raise RuleError(code, REFUSAL_MESSAGES[status], quote_id=quote.id, status=status)
