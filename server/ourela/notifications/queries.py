from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.pagination import PageQuery
from ourela.core.reads import select_columns
from ourela.notifications.models import Notification
from ourela.notifications.schemas import NotificationPage, StoredNotification
from ourela.notifications.wording import format_notification

_NOTIFICATION_PAGES = PageQuery(
    StoredNotification, [Notification.created_at, Notification.id], descending=True
)


async def list_notifications(
    session: AsyncSession, *, member_id: UUID, cursor: str | None, limit: int
) -> NotificationPage:
    columns = (getattr(Notification, name) for name in StoredNotification.model_fields)
    statement = select_columns(*columns).filter_by(member_id=member_id)
    page = await _NOTIFICATION_PAGES.fetch_page(session, statement, cursor=cursor, limit=limit)
    count_statement = select(func.count(col(Notification.id))).filter_by(
        member_id=member_id, read_at=None
    )
    unread_count = (await session.exec(count_statement)).one()
    return NotificationPage(
        items=[format_notification(item) for item in page.items],
        next_cursor=page.next_cursor,
        unread_count=unread_count,
    )


async def has_unread_notifications(session: AsyncSession, member_id: UUID) -> bool:
    statement = select(Notification.id).filter_by(member_id=member_id, read_at=None).limit(1)
    return (await session.exec(statement)).first() is not None
