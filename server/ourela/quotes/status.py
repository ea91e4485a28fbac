"""The status that every read and action sees."""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, and_, bindparam
from sqlmodel import col

from ourela.core.errors import RuleError
from ourela.quotes.models import Quote, QuoteStatus

REFUSAL_MESSAGES = {
    QuoteStatus.DRAFT: "This quote is still a draft. Mark it sent first.",
    QuoteStatus.SENT: "This quote was already sent. Revise it to make changes.",
    QuoteStatus.ACCEPTED: "This quote was already accepted.",
    QuoteStatus.REJECTED: "This quote was already rejected.",
    QuoteStatus.EXPIRED: "This quote has expired. Extend or revise it first.",
}


def _is_past_validity(quote: Quote | type[Quote], today: Any) -> Any:
    """The expiry rule: a bool for a row and a date, SQL for the class and a `bindparam`."""
    return quote.valid_until < today


def get_status(quote: Quote, today: date) -> QuoteStatus:
    is_expired = quote.status == QuoteStatus.SENT and _is_past_validity(quote, today)
    return QuoteStatus.EXPIRED if is_expired else quote.status


def build_status_condition(status: QuoteStatus) -> ColumnElement[bool]:
    """Match the quotes for which `get_status` gives `status`. It binds the parameter `today`."""
    if status not in (QuoteStatus.SENT, QuoteStatus.EXPIRED):
        return col(Quote.status) == status
    is_past = _is_past_validity(Quote, bindparam("today"))
    return and_(
        col(Quote.status) == QuoteStatus.SENT,
        is_past if status == QuoteStatus.EXPIRED else ~is_past,
    )


def check_status(quote: Quote, today: date, *allowed_statuses: QuoteStatus) -> None:
    status = get_status(quote, today)
    if status not in allowed_statuses:
        code = "quote_expired" if status == QuoteStatus.EXPIRED else "invalid_status"
        raise RuleError(code, REFUSAL_MESSAGES[status], quote_id=quote.id, status=status)
