"""Search and paging in memory, for short lists that have no `search_text` column."""

from collections.abc import Sequence
from typing import Annotated, Any
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.models import Channel
from ourela.core.search import normalize_search_text
from ourela.core.untyped_rows import Row, fetch_rows
from ourela.plans.models import Plan
from ourela.web.back_office.page import PAGE_SIZE

OffsetCursor = Annotated[int, Query(ge=0)]


def _contains_query(query: str, *texts: str | None) -> bool:
    return normalize_search_text(query) in normalize_search_text(*texts)


async def find_matching_ids(
    session: AsyncSession, statement: Select[Any], query: str
) -> list[UUID]:
    """`statement` selects an id, then texts. Return the ids whose texts contain `query`."""
    rows = [row.values() for row in await fetch_rows(session, statement)]
    return [record_id for record_id, *texts in rows if _contains_query(query, *texts)]


def build_search_page(records: Sequence[Plan | Channel], *, query: str, offset: int) -> Row:
    """Return the page at `offset` of the `records` whose name or description contains `query`."""
    matches = [
        record for record in records if _contains_query(query, record.name, record.description)
    ]
    end = offset + PAGE_SIZE
    return {"items": matches[offset:end], "next_cursor": end if end < len(matches) else None}
