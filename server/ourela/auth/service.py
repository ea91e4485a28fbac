"""Stored sessions."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.auth.codes import create_code, redeem_code
from ourela.auth.models import CodePurpose, LoginSession
from ourela.core.clock import get_now
from ourela.core.errors import InactiveError, UnauthenticatedError
from ourela.core.events import queue_reauthentication
from ourela.core.i18n import _
from ourela.members.models import AccountStatus, Member

SESSION_LIFETIME = timedelta(days=180)
WEB_SESSION_CODE_LIFETIME = timedelta(seconds=60)
WEB_SESSION_LIFETIME = timedelta(hours=12)


async def start_session(
    session: AsyncSession, member: Member, *, lifetime: timedelta = SESSION_LIFETIME
) -> LoginSession:
    if member.account_status != AccountStatus.ACTIVE:
        raise InactiveError(member_id=member.id, account_status=member.account_status)
    login_session = LoginSession(member_id=member.id, expires_at=get_now() + lifetime)
    session.add(login_session)
    return login_session


async def end_session(session: AsyncSession, caller: Caller) -> None:
    await session.exec(delete(LoginSession).filter_by(id=caller.login_session_id))
    queue_reauthentication(session, [caller.id])


async def end_member_sessions(
    session: AsyncSession, member_id: UUID, *, kept_session_id: UUID | None = None
) -> None:
    await session.exec(
        delete(LoginSession)
        .filter_by(member_id=member_id)
        .where(col(LoginSession.id) != kept_session_id)
    )
    queue_reauthentication(session, [member_id])


def create_web_session_code(session: AsyncSession, caller: Caller) -> str:
    return create_code(
        session,
        CodePurpose.WEB_SESSION,
        member_id=caller.id,
        login_session_id=caller.login_session_id,
        lifetime=WEB_SESSION_CODE_LIFETIME,
    )


async def start_web_session(session: AsyncSession, code: str) -> LoginSession:
    """Exchange the app's `code` for a session that can end without ending the app's."""
    stored_code = await redeem_code(session, CodePurpose.WEB_SESSION, code)
    if stored_code is None:
        raise UnauthenticatedError(
            message=_("This link has expired. Open the page again in the app.")
        )
    login_session = LoginSession(
        member_id=stored_code.member_id,
        parent_id=stored_code.login_session_id,
        expires_at=get_now() + WEB_SESSION_LIFETIME,
    )
    session.add(login_session)
    return login_session


async def delete_expired_sessions(session: AsyncSession) -> None:
    await session.exec(delete(LoginSession).where(col(LoginSession.expires_at) < get_now()))


async def set_account_status(session: AsyncSession, member: Member, status: AccountStatus) -> None:
    """Sessions outlast a deactivation so that they can report `inactive`, but never resume."""
    if status == AccountStatus.ACTIVE and member.account_status != AccountStatus.ACTIVE:
        await end_member_sessions(session, member.id)
    member.account_status, member.lapsed_at = status, None
    queue_reauthentication(session, [member.id])
