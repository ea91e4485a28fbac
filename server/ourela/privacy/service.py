"""Deletion requests."""

from uuid import UUID

from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.service import record_action
from ourela.auth.models import OneTimeCode
from ourela.auth.service import end_member_sessions
from ourela.core.clock import get_now
from ourela.core.errors import NotFoundError, RuleError
from ourela.core.i18n import _
from ourela.mail.models import MailKind
from ourela.mail.service import cancel_member_mail, queue_mail
from ourela.members.administrators import check_not_last_administrator
from ourela.members.models import AccountStatus, Member
from ourela.notifications.preferences import clear_push_token
from ourela.privacy.models import ERASURE_DELAY, DeletionRequest
from ourela.privacy.queries import find_deletion_request


async def request_deletion(session: AsyncSession, member_id: UUID) -> DeletionRequest:
    """Close the account now. An inactive account cannot sign in and has no public page."""
    await check_not_last_administrator(
        session,
        member_id,
        message=_("You are the only administrator. Make someone else an administrator first."),
    )
    if existing := await find_deletion_request(session, member_id):
        return existing
    member = await session.get_one(Member, member_id)
    request = DeletionRequest(
        member_id=member_id,
        previous_account_status=member.account_status,
        erases_at=get_now() + ERASURE_DELAY,
    )
    session.add(request)
    member.account_status = AccountStatus.INACTIVE
    await end_member_sessions(session, member_id)
    await session.exec(delete(OneTimeCode).filter_by(member_id=member_id))
    await cancel_member_mail(session, member_id, *MailKind)
    await clear_push_token(session, member_id)
    queue_mail(session, member, MailKind.DELETION_NOTICE)
    return request


async def cancel_deletion(session: AsyncSession, *, request_id: UUID, actor_id: UUID) -> None:
    """Does nothing for a request that is already cancelled."""
    request = await session.get(DeletionRequest, request_id, with_for_update=True)
    if request is None:
        return
    if request.erases_at <= get_now():
        message = _("It is too late to cancel: this member’s data is being erased, or is gone.")
        raise RuleError("already_erased", message, request_id=request_id)
    member = await session.get_one(Member, request.member_id)
    member.account_status = request.previous_account_status
    await session.delete(request)
    record_action(session, actor_id, "deletion.cancelled", member.id)


async def expedite_deletion(session: AsyncSession, *, request_id: UUID, actor_id: UUID) -> None:
    """Make the request due now."""
    request = await session.get(DeletionRequest, request_id, with_for_update=True)
    if request is None:
        raise NotFoundError(request_id=request_id)
    if request.erases_at > get_now():
        request.erases_at = get_now()
        record_action(session, actor_id, "deletion.expedited", request.member_id)
