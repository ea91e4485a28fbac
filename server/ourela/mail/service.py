"""The mail outbox. A mail is queued with the change that causes it, and a job delivers it."""

from uuid import UUID

from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.mail.models import MailKind, OutgoingMail
from ourela.mail.transport import has_sender
from ourela.members.models import Member


def queue_mail(session: AsyncSession, member: Member, kind: MailKind) -> None:
    """Does nothing without a sender or an address for `member`."""
    if not has_sender() or member.email is None:
        return
    priority = list(MailKind).index(kind)
    session.add(
        OutgoingMail(member_id=member.id, kind=kind, priority=priority, next_attempt_at=get_now())
    )


async def cancel_member_mail(session: AsyncSession, member_id: UUID, *kinds: MailKind) -> None:
    statement = delete(OutgoingMail).filter_by(member_id=member_id)
    await session.exec(statement.where(col(OutgoingMail.kind).in_(kinds)))


async def retry_failed_mail(session: AsyncSession) -> None:
    await session.exec(
        update(OutgoingMail)
        .where(col(OutgoingMail.last_error).is_not(None))
        .values(attempt_count=0, next_attempt_at=get_now(), last_error=None)
    )
