"""The record of moderators' actions, kept in the audit log."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.models import AuditEntry
from ourela.auth.caller import Caller
from ourela.community.moderation.schemas import ModerationAction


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
