from uuid import UUID

from fastapi import APIRouter

from ourela.auth.dependencies import CurrentCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from ourela.core.records import get_own_record
from ourela.notifications import preferences, queries, service
from ourela.notifications.models import Notification, NotificationPreferences
from ourela.notifications.schemas import (
    NotificationPage,
    PreferencesResponse,
    PreferencesUpdate,
)

router = APIRouter(tags=["notifications"])


@router.get("/me/prefs", response_model=PreferencesResponse)
async def get_preferences(session: ReadSession, caller: CurrentCaller) -> NotificationPreferences:
    return await preferences.get_preferences(session, caller.id)


@router.patch("/me/prefs", response_model=PreferencesResponse)
async def update_preferences(
    session: WriteSession, caller: CurrentCaller, body: PreferencesUpdate
) -> NotificationPreferences:
    return await preferences.update_preferences(session, caller.id, body)


@router.get("/notifications")
async def list_notifications(
    session: ReadSession,
    caller: CurrentCaller,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> NotificationPage:
    return await queries.list_notifications(
        session, member_id=caller.id, cursor=cursor, limit=limit
    )


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(session: WriteSession, caller: CurrentCaller) -> None:
    await service.mark_notifications_read(session, caller.id)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(
    session: WriteSession, caller: CurrentCaller, notification_id: UUID
) -> None:
    await get_own_record(session, Notification, member_id=caller.id, record_id=notification_id)
    await service.mark_notifications_read(session, caller.id, Notification.id == notification_id)
