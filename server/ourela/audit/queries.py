from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.orm import aliased
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.models import AuditEntry
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import select_columns
from ourela.core.search import build_search_condition
from ourela.members.models import Member


class ActivityItem(BaseModel):
    action: str
    detail: str
    created_at: datetime
    actor_name: str
    subject_name: str | None


_NEWEST_FIRST = PageQuery(ActivityItem, [AuditEntry.created_at, AuditEntry.id], descending=True)


async def list_activity(
    session: AsyncSession,
    *,
    limit: int,
    member_id: UUID | None = None,
    query: str = "",
    cursor: str | None = None,
) -> Page[ActivityItem]:
    """The whole audit log, or the entries whose subject is `member_id`."""
    actor, subject = aliased(Member), aliased(Member)
    names = func.concat_ws(" ", actor.search_text, subject.search_text)
    statement = (
        select_columns(
            AuditEntry.action,
            AuditEntry.detail,
            AuditEntry.created_at,
            col(actor.display_name).label("actor_name"),
            col(subject.display_name).label("subject_name"),
        )
        .join_from(AuditEntry, actor, col(actor.id) == AuditEntry.actor_id)
        .outerjoin(subject, col(subject.id) == AuditEntry.subject_member_id)
        .where(build_search_condition(names, query))
    )
    if member_id:
        statement = statement.where(col(AuditEntry.subject_member_id) == member_id)
    return await _NEWEST_FIRST.fetch_page(session, statement, cursor=cursor, limit=limit)
