from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.models import AuditEntry


def record_action(
    session: AsyncSession, actor_id: UUID, action: str, member_id: UUID | None, detail: str = ""
) -> None:
    """`member_id` is the member whom `action` affects, if any."""
    session.add(
        AuditEntry(actor_id=actor_id, subject_member_id=member_id, action=action, detail=detail)
    )
