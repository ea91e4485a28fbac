from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field, NaiveDatetime

from ourela.core.clock import get_now
from ourela.core.schemas import ApiModel, RequestModel


class PostListItem(ApiModel):
    id: UUID
    title: str
    publishes_at: datetime
    starts_at: datetime | None = Field(description="Null unless the post is an event.")
    local_start: NaiveDatetime | None = Field(None, description="In the member's time zone.")
    is_upcoming: bool = Field(description="An event that has not ended and is not cancelled.")
    is_cancelled: bool
    is_read: bool
    is_going: bool


class Attendee(ApiModel):
    id: UUID
    display_name: str
    avatar_url: str | None


class PostDetail(PostListItem):
    text: str
    image_url: str | None
    duration_minutes: int
    join_url: str
    going_count: int
    attendees: list[Attendee] = Field(description="The first few. Empty without Community.")


class NewsSummary(ApiModel):
    unread: list[PostListItem]
    events: list[PostListItem]


class ReceiptUpdate(RequestModel):
    is_going: bool | None = Field(None, description="Null only marks the post as read.")


class PostReportItem(BaseModel):
    id: UUID
    title: str
    image_id: UUID | None
    publishes_at: datetime
    starts_at: datetime | None
    is_cancelled: bool
    read_count: int
    going_count: int

    @property
    def is_published(self) -> bool:
        return self.publishes_at <= get_now()


class Reader(BaseModel):
    id: UUID
    display_name: str
    read_at: datetime
    is_going: bool


class PostValues(BaseModel):
    title: str
    text: str
    plan_ids: list[UUID]
    publishes_at: datetime | None
    starts_at: datetime | None
    duration_minutes: int
    join_url: str
