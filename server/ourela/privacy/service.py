"""Deletion requests."""

from uuid import UUID

from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.models import AuditEntry
from ourela.auth.models import OneTimeCode
from ourela.auth.service import end_member_sessions
from ourela.core.errors import NotFoundError
from ourela.members.administrators import check_not_last_administrator
from ourela.members.models import AccountStatus, Member
from ourela.notifications.preferences import clear_push_token
from ourela.privacy.models import DeletionRequest, DeletionStatus


async def find_deletion_request(session: AsyncSession, member_id: UUID) -> DeletionRequest | None:
    return (await session.exec(select(DeletionRequest).filter_by(member_id=member_id))).first()


async def request_deletion(session: AsyncSession, member_id: UUID) -> DeletionRequest:
    """Close the account now. An inactive account cannot sign in and has no public page."""
    await check_not_last_administrator(
        session,
        member_id,
        message="You are the only administrator. Make someone else an administrator first.",
    )
    if existing := await find_deletion_request(session, member_id):
        return existing
    member = await session.get_one(Member, member_id)
    request = DeletionRequest(member_id=member_id, previous_account_status=member.account_status)
    session.add(request)
    member.account_status = AccountStatus.INACTIVE
    await end_member_sessions(session, member_id)
    await session.exec(delete(OneTimeCode).filter_by(member_id=member_id))
    await clear_push_token(session, member_id)
    return request


async def cancel_deletion(session: AsyncSession, *, request_id: UUID, actor_id: UUID) -> None:
    request = await session.get(DeletionRequest, request_id, with_for_update=True)
    if request is None or request.status != DeletionStatus.PENDING:
        raise NotFoundError(request_id=request_id)
    member = await session.get_one(Member, request.member_id)
    member.account_status = request.previous_account_status
    await session.delete(request)
    session.add(
        AuditEntry(actor_id=actor_id, subject_member_id=member.id, action="deletion.cancelled")
    )
