from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from ourela.core.pagination import Page
from ourela.core.schemas import ApiModel, RequestModel, SocketFrame, build_patch_field
from ourela.notifications.models import Category, Kind, Parameters


class PreferencesResponse(ApiModel):
    chat: bool
    mentions: bool
    orders: bool
    academy: bool
    announcements: bool
    mail: bool
    push_token: str | None


class PreferencesUpdate(RequestModel):
    chat: bool = build_patch_field()
    mentions: bool = build_patch_field()
    orders: bool = build_patch_field()
    academy: bool = build_patch_field()
    announcements: bool = build_patch_field()
    mail: bool = build_patch_field()
    push_token: Annotated[str | None, Field(max_length=200)] = None


class StoredNotification(BaseModel):
    """The columns that a list words. The table model is many times slower to build."""

    id: UUID
    category: Category
    kind: Kind
    parameters: Parameters
    body: str
    path: str
    created_at: datetime
    read_at: datetime | None


class NotificationResponse(ApiModel):
    id: UUID
    category: Category
    title: str
    body: str
    path: str = Field(description="The app route of the subject.")
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationResponse]):
    unread_count: int = Field(description="Of all pages.")


class LiveNotification(NotificationResponse):
    """Shown on the device, and never stored."""

    is_live_only: Literal[True]


class NotificationNewFrame(SocketFrame):
    type: Literal["notification.new"] = "notification.new"
    notification: LiveNotification | NotificationResponse
