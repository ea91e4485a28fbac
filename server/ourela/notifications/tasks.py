from datetime import timedelta
from itertools import groupby

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.database import open_transaction
from ourela.mail.service import queue_mail
from ourela.members.models import AccountStatus, Member
from ourela.notifications.models import Notification

MAIL_DELAY = timedelta(minutes=15)
RETENTION = timedelta(days=90)


async def mail_unread_notifications() -> None:
    """Queue one mail for each member, listing the notifications unread after MAIL_DELAY."""
    statement = (
        select(Notification, Member)
        .join(Member, col(Member.id) == Notification.member_id)
        .where(col(Notification.read_at).is_(None), ~col(Notification.is_mailed))
        .where(col(Notification.created_at) <= get_now() - MAIL_DELAY)
        .order_by(col(Notification.member_id), col(Notification.created_at))
        .with_for_update(of=Notification, skip_locked=True)
    )
    async with open_transaction() as session:
        for member, rows in groupby(await session.exec(statement), key=lambda row: row[1]):
            notifications = [notification for notification, _ in rows]
            for notification in notifications:
                notification.is_mailed = True
            if member.account_status == AccountStatus.ACTIVE:
                queue_mail(
                    session,
                    member,
                    subject="What you missed on Ourela",
                    template="unread_notifications.txt",
                    notifications=notifications,
                )


async def delete_old_notifications(session: AsyncSession) -> None:
    cutoff = get_now() - RETENTION
    await session.exec(delete(Notification).where(col(Notification.created_at) < cutoff))
