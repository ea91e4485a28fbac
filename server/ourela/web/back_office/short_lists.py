"""Search and paging in memory, for short lists that have no `search_text` column."""

from collections.abc import Sequence
from typing import Annotated, TypeVar

from fastapi import Query

from ourela.community.chat.models import Channel
from ourela.core.pagination import Page
from ourela.core.search import normalize_search_text
from ourela.plans.models import Plan
from ourela.web.back_office.page import PAGE_SIZE

OffsetCursor = Annotated[int, Query(ge=0)]
RecordT = TypeVar("RecordT", Plan, Channel)


def build_search_page(records: Sequence[RecordT], *, query: str, offset: int) -> Page[RecordT]:
    """Return the page at `offset` of the `records` whose name and description hold every word."""
    words = normalize_search_text(query).split()
    matches = [
        record
        for record in records
        if all(word in normalize_search_text(record.name, record.description) for word in words)
    ]
    end = offset + PAGE_SIZE
    return Page(items=matches[offset:end], next_cursor=str(end) if end < len(matches) else None)
