"""The paid-until date: its reminder, the lapse after the grace period, and the renewal."""

from datetime import date, timedelta

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.service import set_account_status
from ourela.core.clock import get_now, get_today
from ourela.core.database import open_transaction
from ourela.core.dates import format_date
from ourela.core.i18n import _
from ourela.mail.content import MailContent, render_body
from ourela.mail.models import MailKind, OutgoingMail
from ourela.mail.service import queue_mail
from ourela.members.conditions import IS_ACTIVE
from ourela.members.models import AccountStatus, Member, Role
from ourela.notifications.models import Category, Kind
from ourela.notifications.service import notify_members
from ourela.operator.queries import get_operator_profile
from ourela.privacy.queries import find_deletion_request

REMINDER_LEAD = timedelta(days=7)
BATCH_SIZE = 200
CAN_LAPSE = IS_ACTIVE & (col(Member.role) != Role.ADMIN)


def is_past_grace(paid_until: date | None, today: date, grace_days: int) -> bool:
    return paid_until is not None and (today - paid_until).days > grace_days


async def set_paid_until(session: AsyncSession, member: Member, paid_until: date | None) -> None:
    """A date that covers today, or none, reactivates a member who lapsed, and no other."""
    if paid_until == member.paid_until:
        return
    member.paid_until = paid_until
    is_paid = paid_until is None or paid_until >= get_today(member.time_zone)
    if is_paid and member.lapsed_at and not await find_deletion_request(session, member.id):
        await set_account_status(session, member, AccountStatus.ACTIVE)


async def _remind_member(session: AsyncSession, member: Member) -> None:
    member.reminded_paid_until = member.paid_until
    queue_mail(session, member, MailKind.RENEWAL_REMINDER)
    await notify_members(
        session,
        [member.id],
        category=Category.MEMBERSHIP,
        module=None,
        kind=Kind.MEMBERSHIP_ENDS,
        parameters={"paid_until": str(member.paid_until)},
        path="/settings",
    )


async def _lapse_member(session: AsyncSession, member: Member) -> None:
    await set_account_status(session, member, AccountStatus.INACTIVE)
    member.lapsed_at = get_now()
    queue_mail(session, member, MailKind.LAPSE_NOTICE)


async def _process_batch(session: AsyncSession, time_zone: str) -> int:
    """Return the number of members that were reminded or lapsed."""
    today, paid_until = get_today(time_zone), col(Member.paid_until)
    grace_days = (await get_operator_profile(session)).grace_days
    is_reminder_due = paid_until.between(today, today + REMINDER_LEAD) & (
        paid_until.is_distinct_from(Member.reminded_paid_until)
    )
    statement = (
        select(Member)
        .filter_by(time_zone=time_zone)
        .where(CAN_LAPSE, or_(is_reminder_due, paid_until < today - timedelta(days=grace_days)))
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    members = (await session.exec(statement)).all()
    for member in members:
        if is_past_grace(member.paid_until, today, grace_days):
            await _lapse_member(session, member)
        else:
            await _remind_member(session, member)
    return len(members)


async def process_paid_until_dates() -> None:
    async with open_transaction() as session:
        statement = select(Member.time_zone).where(CAN_LAPSE, col(Member.paid_until).is_not(None))
        time_zones = (await session.exec(statement.distinct())).all()
    for time_zone in time_zones:
        member_count = BATCH_SIZE
        while member_count == BATCH_SIZE:
            async with open_transaction() as session:
                member_count = await _process_batch(session, time_zone)


async def _render_mail(
    session: AsyncSession, member: Member, mail: OutgoingMail, paid_until: date
) -> str:
    contact = (await get_operator_profile(session)).format_contact()
    return render_body(mail, member, paid_until=format_date(paid_until, "long"), contact=contact)


async def build_reminder_mail(
    session: AsyncSession, member: Member, mail: OutgoingMail
) -> MailContent | None:
    is_current = member.paid_until == member.reminded_paid_until
    if not member.paid_until or not is_current or member.account_status != AccountStatus.ACTIVE:
        return None
    body = await _render_mail(session, member, mail, member.paid_until)
    return MailContent(_("Your Ourela membership ends soon"), body)


async def build_lapse_mail(
    session: AsyncSession, member: Member, mail: OutgoingMail
) -> MailContent | None:
    if not member.paid_until or not member.lapsed_at:
        return None
    body = await _render_mail(session, member, mail, member.paid_until)
    return MailContent(_("Your Ourela membership has ended"), body)
