"""Choosing among a quote's optional items."""

from collections.abc import Collection, Sequence
from uuid import UUID

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.quotes.models import QuoteItem


def select_lines(lines: Sequence[QuoteItem], selected_ids: Collection[UUID]) -> list[QuoteItem]:
    """Return the `lines` that count with `selected_ids`, which must all be among `lines`."""
    if unknown_ids := set(selected_ids) - {line.id for line in lines}:
        message = _("That item is not part of this quote.")
        raise RuleError("item_not_found", message, field="selectedItemIds", item_ids=unknown_ids)
    return [line for line in lines if line.is_included or line.id in selected_ids]
