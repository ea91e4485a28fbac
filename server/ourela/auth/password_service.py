"""Changing a password, and the links that set one."""

from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.auth.codes import create_code, redeem_code, revoke_codes
from ourela.auth.models import CodePurpose
from ourela.auth.passwords import hash_password, verify_password
from ourela.auth.service import end_member_sessions
from ourela.core.errors import RuleError
from ourela.core.rate_limits import RateLimit
from ourela.core.settings import get_settings
from ourela.mail.service import queue_mail
from ourela.members.models import Member
from ourela.members.service import find_member_by_username
from ourela.members.usernames import normalize_username

INVITATION_LIFETIME = timedelta(days=7)
RESET_LIFETIME = timedelta(hours=1)

RESET_LIMIT = RateLimit(
    "password_reset", 5, timedelta(hours=1), "That was 5 requests for a link in an hour."
)
PASSWORD_CHANGE_LIMIT = RateLimit(
    "password_change", 10, timedelta(minutes=15), "That was 10 attempts in 15 minutes."
)


async def _store_password(
    session: AsyncSession, member: Member, password: str, *, kept_session_id: UUID | None = None
) -> None:
    member.password_hash = await hash_password(password)
    await revoke_codes(session, CodePurpose.SET_PASSWORD, member.id)
    await end_member_sessions(session, member.id, kept_session_id=kept_session_id)


async def change_password(
    session: AsyncSession, caller: Caller, *, current_password: str, new_password: str
) -> None:
    """Set the password and end every session but the caller's."""
    member = await session.get_one(Member, caller.id)
    if not await verify_password(current_password, member.password_hash):
        raise RuleError(
            "wrong_password",
            "That isn’t your current password.",
            field="currentPassword",
            member_id=caller.id,
        )
    await _store_password(session, member, new_password, kept_session_id=caller.login_session_id)


async def set_password_with_code(
    session: AsyncSession, *, code: str, password: str
) -> Member | None:
    """Return the member, or None if `code` is unknown, used or expired."""
    redeemed = await redeem_code(session, CodePurpose.SET_PASSWORD, code)
    if redeemed is None:
        return None
    member = await session.get_one(Member, redeemed.member_id)
    await _store_password(session, member, password)
    return member


def _create_password_link(session: AsyncSession, member: Member, lifetime: timedelta) -> str:
    code = create_code(session, CodePurpose.SET_PASSWORD, member_id=member.id, lifetime=lifetime)
    return f"{get_settings().public_url}/set-password?code={code}"


async def invite_member(session: AsyncSession, member: Member) -> str:
    """Return a new sign-in link, which replaces earlier ones. It is also mailed, if possible."""
    await revoke_codes(session, CodePurpose.SET_PASSWORD, member.id)
    link = _create_password_link(session, member, INVITATION_LIFETIME)
    queue_mail(session, member, subject="Welcome to Ourela", template="invitation.txt", link=link)
    return link


async def request_password_reset(session: AsyncSession, username: str) -> None:
    """Mail a link if `username` has an address. The outcome never reveals whether it exists."""
    await RESET_LIMIT.consume(session, normalize_username(username))
    member = await find_member_by_username(session, username)
    if member is None or member.email is None:
        return
    link = _create_password_link(session, member, RESET_LIFETIME)
    queue_mail(
        session, member, subject="Choose a new password", template="password_reset.txt", link=link
    )
