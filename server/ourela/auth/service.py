"""Sign-in and stored sessions."""

from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.auth.codes import create_code
from ourela.auth.models import CodePurpose, LoginSession
from ourela.auth.passwords import verify_password
from ourela.auth.schemas import DeviceRegion, WebSessionResponse
from ourela.core.clock import get_now
from ourela.core.errors import InactiveError, UnauthenticatedError
from ourela.core.events import queue_reauthentication
from ourela.core.rate_limits import RateLimit
from ourela.core.settings import get_settings
from ourela.members.models import AccountStatus, Member
from ourela.members.regions import find_locale, get_currency_names, get_time_zones
from ourela.members.service import find_member_by_username
from ourela.members.usernames import normalize_username

SESSION_LIFETIME = timedelta(days=180)
WEB_SESSION_CODE_LIFETIME = timedelta(seconds=60)

SIGN_IN_LIMIT = RateLimit(
    "sign_in", 10, timedelta(minutes=15), "That was 10 wrong passwords in 15 minutes."
)


async def verify_credentials(
    autocommit_session: AsyncSession, *, username: str, password: str, client_address: str
) -> Member:
    """Return the member, whatever the account's status.

    The session must autocommit, so that a failed attempt stays counted.
    """
    subject = (normalize_username(username), client_address)
    await SIGN_IN_LIMIT.consume(autocommit_session, subject)
    member = await find_member_by_username(autocommit_session, username)
    # Hashing is slow, so the connection goes back to the pool first.
    await autocommit_session.close()
    is_correct = await verify_password(password, member.password_hash if member else None)
    if member is None or not is_correct:
        raise UnauthenticatedError("invalid_credentials", "That username or password isn’t right.")
    await SIGN_IN_LIMIT.reset(autocommit_session, subject)
    return member


async def start_session(
    session: AsyncSession, member: Member, *, lifetime: timedelta = SESSION_LIFETIME
) -> LoginSession:
    if member.account_status != AccountStatus.ACTIVE:
        raise InactiveError(member_id=member.id, account_status=member.account_status)
    login_session = LoginSession(member_id=member.id, expires_at=get_now() + lifetime)
    session.add(login_session)
    return login_session


async def adopt_device_region(session: AsyncSession, member_id: UUID, region: DeviceRegion) -> None:
    """Take the locale at every sign-in, and the currency and time zone at the first."""
    member = await session.get_one(Member, member_id)
    if locale := find_locale(region.locale or ""):
        member.locale = str(locale).replace("_", "-")
    if member.first_signed_in_at:
        return
    member.first_signed_in_at = get_now()
    if region.currency and region.currency in get_currency_names():
        member.currency = region.currency
    if region.time_zone and region.time_zone in get_time_zones():
        member.time_zone = region.time_zone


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


def create_web_session_code(session: AsyncSession, caller: Caller, path: str) -> WebSessionResponse:
    code = create_code(
        session,
        CodePurpose.WEB_SESSION,
        member_id=caller.id,
        login_session_id=caller.login_session_id,
        lifetime=WEB_SESSION_CODE_LIFETIME,
    )
    query = urlencode({"code": code, "next": path})
    return WebSessionResponse(code=code, url=f"{get_settings().public_url}/web/session?{query}")


async def delete_expired_sessions(session: AsyncSession) -> None:
    await session.exec(delete(LoginSession).where(col(LoginSession.expires_at) < get_now()))
