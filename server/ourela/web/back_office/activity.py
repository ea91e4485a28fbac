from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.models import AuditEntry
from ourela.core.pagination import Cursor
from ourela.core.reads import select_columns
from ourela.core.search import SearchQuery, build_search_pattern
from ourela.core.untyped_rows import Row, RowPageQuery
from ourela.members.models import Member
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage

router = APIRouter(prefix="/activity")

_ACTOR, _SUBJECT = aliased(Member), aliased(Member)
_ENTRIES = (
    select_columns(
        AuditEntry,
        col(_ACTOR.display_name).label("actor_name"),
        col(_SUBJECT.display_name).label("subject_name"),
    )
    .join(_ACTOR, col(_ACTOR.id) == AuditEntry.actor_id)
    .outerjoin(_SUBJECT, col(_SUBJECT.id) == AuditEntry.subject_member_id)
)


async def fetch_activity(
    session: AsyncSession,
    *,
    member_id: UUID | None = None,
    query: str = "",
    cursor: str | None = None,
) -> Row:
    """A page of the audit log, newest first: all of it, or what was done to `member_id`."""
    pattern = build_search_pattern(query)
    statement = _ENTRIES.where(
        col(_ACTOR.search_text).like(pattern) | col(_SUBJECT.search_text).like(pattern)
    )
    if member_id:
        statement = statement.where(col(AuditEntry.subject_member_id) == member_id)
    page_query = RowPageQuery(statement, [AuditEntry.created_at, AuditEntry.id], descending=True)
    return await page_query.fetch_page(session, cursor=cursor, limit=PAGE_SIZE)


@router.get("")
async def show_activity(
    page: BackOfficePage, q: SearchQuery = "", cursor: Cursor = None
) -> Response:
    activity = await fetch_activity(page.session, query=q, cursor=cursor)
    return await page.render("activity.html", activity=activity)
