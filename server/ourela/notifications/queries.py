from uuid import UUID

from sqlmodel import col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.pagination import PageQuery
from ourela.core.reads import MEMBER_ID, select_columns
from ourela.notifications.models import Notification
from ourela.notifications.schemas import NotificationPage, StoredNotification
from ourela.notifications.wording import format_notification

_NOTIFICATION_PAGES = PageQuery(
    StoredNotification, [Notification.created_at, Notification.id], descending=True
)
_IS_OWN = col(Notification.member_id) == MEMBER_ID
_IS_UNREAD = col(Notification.read_at).is_(None)
_OWN_NOTIFICATIONS = select_columns(
    *(getattr(Notification, name) for name in StoredNotification.model_fields)
).where(_IS_OWN)
_UNREAD_COUNT = select(func.count()).where(_IS_OWN, _IS_UNREAD)
HAS_UNREAD = exists().where(_IS_OWN, _IS_UNREAD)


async def list_notifications(
    session: AsyncSession, *, member_id: UUID, cursor: str | None, limit: int
) -> NotificationPage:
    page = await _NOTIFICATION_PAGES.fetch_page(
        session, _OWN_NOTIFICATIONS, cursor=cursor, limit=limit, member_id=member_id
    )
    return NotificationPage(
        items=[format_notification(item) for item in page.items],
        next_cursor=page.next_cursor,
        unread_count=(await session.exec(_UNREAD_COUNT, params={"member_id": member_id})).one(),
    )
