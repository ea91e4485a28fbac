"""The links that set a password. A mailed link is created at delivery, so none is stored."""

from datetime import timedelta

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.codes import create_code, find_code
from ourela.auth.models import CodePurpose
from ourela.core.clock import get_now
from ourela.core.i18n import _, lazy_gettext
from ourela.core.rate_limits import RateLimit
from ourela.core.settings import get_settings
from ourela.mail.content import MailContent, render_body
from ourela.mail.models import MailKind, OutgoingMail
from ourela.mail.service import queue_mail
from ourela.members.models import Member
from ourela.members.usernames import normalize_username
from ourela.operator.queries import get_operator_profile

INVITATION_LIFETIME = timedelta(days=7)
RESET_LIFETIME = timedelta(hours=1)
MAX_RESET_MAIL_DELAY = timedelta(days=1)

RESET_LIMIT = RateLimit(
    "password_reset",
    5,
    timedelta(hours=1),
    lazy_gettext("That was 5 requests for a link in an hour."),
)


def build_password_link(code: str) -> str:
    return f"{get_settings().public_url}/set-password?code={code}"


async def find_link_member(session: AsyncSession, code: str) -> Member | None:
    stored_code = await find_code(session, CodePurpose.SET_PASSWORD, code)
    return await session.get_one(Member, stored_code.member_id) if stored_code else None


async def request_password_reset(session: AsyncSession, username_or_email: str) -> None:
    """Mail a link to each matching member. The outcome never reveals whether there is one."""
    identifier = normalize_username(username_or_email).removeprefix("@")
    await RESET_LIMIT.consume(session, identifier)
    column = func.lower(Member.email) if "@" in identifier else Member.username
    for member in await session.exec(select(Member).where(column == identifier)):
        queue_mail(session, member, MailKind.PASSWORD_RESET)


async def build_reset_mail(
    session: AsyncSession, member: Member, mail: OutgoingMail
) -> MailContent | None:
    if get_now() - mail.created_at > MAX_RESET_MAIL_DELAY:
        return None
    code = create_code(
        session, CodePurpose.SET_PASSWORD, member_id=member.id, lifetime=RESET_LIFETIME
    )
    body = render_body(mail, member, link=build_password_link(code))
    return MailContent(_("Choose a new password"), body)


async def build_invitation_mail(
    session: AsyncSession, member: Member, mail: OutgoingMail
) -> MailContent:
    code = create_code(
        session, CodePurpose.SET_PASSWORD, member_id=member.id, lifetime=INVITATION_LIFETIME
    )
    store_links = (await get_operator_profile(session)).list_store_links()
    body = render_body(mail, member, link=build_password_link(code), store_links=store_links)
    return MailContent(_("Welcome to Ourela"), body)
