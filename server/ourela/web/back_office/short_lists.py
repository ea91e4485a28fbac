"""Search and paging in memory, for the few plans and channels that administrators create."""

from collections.abc import Sequence
from typing import Annotated

from fastapi import Query

from ourela.chat.models import Channel
from ourela.core.database import Row
from ourela.core.search import normalize_search_text
from ourela.plans.models import Plan
from ourela.web.back_office.page import PAGE_SIZE

OffsetCursor = Annotated[int, Query(ge=0)]


def build_search_page(records: Sequence[Plan | Channel], *, query: str, offset: int) -> Row:
    """Return the page at `offset` of the `records` whose name or description contains `query`."""
    search_text = normalize_search_text(query)
    matches = [
        record
        for record in records
        if search_text in normalize_search_text(record.name, record.description)
    ]
    end = offset + PAGE_SIZE
    return {"items": matches[offset:end], "next_cursor": end if end < len(matches) else None}
