from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Index, Uuid
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    build_id_field,
    build_owner_field,
    build_timestamp_field,
    build_upload_field,
)

DEFAULT_DURATION_MINUTES = 60


class Post(SQLModel, table=True):
    """An announcement by the operator. With `starts_at`, it is an event."""

    __tablename__ = "posts"
    __table_args__ = (Index(None, "publishes_at", "id"),)

    id: UUID = build_id_field()
    title: str = ""
    text: str = ""
    image_id: UUID | None = build_upload_field()
    # Empty for every plan.
    plan_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    publishes_at: datetime = build_timestamp_field()
    is_announced: bool = False
    starts_at: datetime | None = None
    duration_minutes: int = DEFAULT_DURATION_MINUTES
    join_url: str = ""
    is_cancelled: bool = False
    # Grows with each change of time and each cancellation, as a calendar's SEQUENCE does.
    revision: int = 0

    def calculate_end(self) -> datetime | None:
        return self.starts_at and self.starts_at + timedelta(minutes=self.duration_minutes)


class PostReceipt(SQLModel, table=True):
    """Exists once the member has read the post."""

    __tablename__ = "post_receipts"

    member_id: UUID = build_owner_field(primary_key=True)
    post_id: UUID = Field(foreign_key="posts.id", ondelete="CASCADE", primary_key=True, index=True)
    read_at: datetime = build_timestamp_field()
    is_going: bool = False
