"""The mail that lists the notifications that a member has left unread."""

from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, exists, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.database import open_transaction
from ourela.core.i18n import _
from ourela.mail.content import MailContent, render_body
from ourela.mail.models import MailKind, OutgoingMail
from ourela.mail.service import queue_mail
from ourela.members.models import AccountStatus, Member
from ourela.notifications.models import Category, Notification
from ourela.notifications.preferences import get_preferences
from ourela.notifications.unsubscribing import build_unsubscribe_url
from ourela.notifications.wording import format_notification

MAIL_DELAY = timedelta(minutes=15)
MAX_MAILED_AGE = timedelta(days=7)


def _build_due_condition() -> ColumnElement[bool]:
    now = get_now()
    return and_(
        col(Notification.read_at).is_(None),
        ~col(Notification.is_mailed),
        # It has a mail of its own.
        col(Notification.category) != Category.MEMBERSHIP,
        col(Notification.created_at).between(now - MAX_MAILED_AGE, now - MAIL_DELAY),
    )


async def queue_unread_mail() -> None:
    is_queued = exists().where(
        col(OutgoingMail.member_id) == Member.id,
        col(OutgoingMail.kind) == MailKind.UNREAD_NOTIFICATIONS,
        col(OutgoingMail.next_attempt_at).is_not(None),
    )
    statement = select(Member).where(
        Member.account_status == AccountStatus.ACTIVE,
        col(Member.email).is_not(None),
        col(Member.id).in_(select(Notification.member_id).where(_build_due_condition())),
        ~is_queued,
    )
    async with open_transaction() as session:
        for member in await session.exec(statement):
            queue_mail(session, member, MailKind.UNREAD_NOTIFICATIONS)


async def build_unread_mail(
    session: AsyncSession, member: Member, mail: OutgoingMail
) -> MailContent | None:
    statement = select(Notification).filter_by(member_id=member.id).where(_build_due_condition())
    notifications = (await session.exec(statement.order_by(col(Notification.created_at)))).all()
    preferences = await get_preferences(session, member.id)
    listed_notifications = [
        format_notification(notification)
        for notification in notifications
        if preferences.mail and getattr(preferences, notification.category, True)
    ]

    async def mark_mailed(session: AsyncSession) -> None:
        is_covered = col(Notification.id).in_([notification.id for notification in notifications])
        await session.exec(
            update(Notification)
            .filter_by(member_id=member.id)
            .where(is_covered)
            .values(is_mailed=True)
        )

    if not listed_notifications or member.account_status != AccountStatus.ACTIVE:
        await mark_mailed(session)
        return None
    url = build_unsubscribe_url(member.id)
    body = render_body(mail, member, notifications=listed_notifications, unsubscribe_url=url)
    return MailContent(
        _("What you missed on Ourela"), body, unsubscribe_url=url, record_delivery=mark_mailed
    )
