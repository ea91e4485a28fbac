"""The record of moderators' actions, kept in the audit log."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, exists
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.models import AuditEntry
from ourela.auth.caller import Caller
from ourela.community.chat.json_columns import build_member_json
from ourela.community.moderation.models import Mute
from ourela.community.moderation.schemas import ModerationAction
from ourela.core.clock import get_now
from ourela.core.reads import select_columns
from ourela.core.untyped_rows import Row, RowPageQuery

_IS_MUTE_ACTIVE = exists().where(
    col(AuditEntry.action) == ModerationAction.MEMBER_MUTED.value,
    col(Mute.member_id) == AuditEntry.subject_member_id,
    col(Mute.muted_until) > bindparam("now"),
)
_ENTRIES_PAGE = RowPageQuery(
    select_columns(
        AuditEntry.id,
        AuditEntry.action,
        AuditEntry.detail,
        AuditEntry.created_at,
        _IS_MUTE_ACTIVE.label("is_mute_active"),
        build_member_json(AuditEntry.actor_id).label("moderator"),
        build_member_json(AuditEntry.subject_member_id).label("subject"),
    ).where(col(AuditEntry.action).in_([action.value for action in ModerationAction])),
    [AuditEntry.created_at, AuditEntry.id],
    descending=True,
)


def record_action(
    session: AsyncSession,
    moderator: Caller,
    action: ModerationAction,
    subject_member_id: UUID,
    detail: str = "",
) -> None:
    session.add(
        AuditEntry(
            actor_id=moderator.id, subject_member_id=subject_member_id, action=action, detail=detail
        )
    )


async def list_actions(session: AsyncSession, *, cursor: str | None, limit: int) -> Row:
    return await _ENTRIES_PAGE.fetch_page(session, cursor=cursor, limit=limit, now=get_now())
