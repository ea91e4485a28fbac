"""A member's changes to her own profile."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.accounts.schemas import DeviceRegion, ProfileUpdate
from ourela.auth.codes import revoke_codes
from ourela.auth.models import CodePurpose
from ourela.core.clock import get_now
from ourela.core.events import queue_reauthentication
from ourela.core.i18n import find_language, get_language
from ourela.core.records import get_record
from ourela.mail.models import MailKind
from ourela.mail.service import cancel_member_mail
from ourela.members.models import Member
from ourela.members.regions import find_locale, get_currency_codes, get_time_zones
from ourela.members.service import index_card, rename_member
from ourela.uploads.service import get_own_upload


async def change_email(session: AsyncSession, member: Member, email: str | None) -> None:
    """The links and queued mail of the previous address end with it."""
    if member.email not in (None, email):
        await revoke_codes(session, CodePurpose.SET_PASSWORD, member.id)
        await cancel_member_mail(session, member.id, *MailKind)
    member.email = email


async def adopt_device_region(session: AsyncSession, member_id: UUID, region: DeviceRegion) -> None:
    """Take the locale at every sign-in, and the language, currency and time zone at the first."""
    member = await session.get_one(Member, member_id)
    if locale := find_locale(region.locale or ""):
        member.locale = str(locale).replace("_", "-")
    if member.first_signed_in_at:
        return
    member.first_signed_in_at = get_now()
    member.language = find_language(region.language or "") or member.language
    if region.currency and region.currency in get_currency_codes():
        member.currency = region.currency
    if region.time_zone and region.time_zone in get_time_zones():
        member.time_zone = region.time_zone


async def adopt_browser_language(session: AsyncSession, member_id: UUID) -> None:
    """Give the request's language to an administrator who has never signed in."""
    member = await session.get_one(Member, member_id)
    if member.first_signed_in_at is None and member.last_seen_on is None:
        member.language = get_language()


async def update_profile(session: AsyncSession, *, member_id: UUID, body: ProfileUpdate) -> None:
    member = await get_record(session, Member, member_id, for_update=True)
    if body.avatar_id and body.avatar_id != member.avatar_id:
        await get_own_upload(
            session, member_id=member_id, upload_id=body.avatar_id, require_image=True
        )
    if "email" in body.model_fields_set:
        await change_email(session, member, body.email)
    member.sqlmodel_update(body.get_changes())
    rename_member(member, member.display_name)
    index_card(member)
    queue_reauthentication(session, [member_id])


async def accept_rules(session: AsyncSession, member_id: UUID) -> None:
    member = await session.get_one(Member, member_id)
    member.rules_accepted_at = member.rules_accepted_at or get_now()
