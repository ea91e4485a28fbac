from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from ourela.core.columns import build_id_field, build_owner_field, build_timestamp_field


class OutgoingMail(SQLModel, table=True):
    """A mail that is not delivered yet. The row is deleted on delivery."""

    __tablename__ = "outgoing_mail"

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field(index=True)
    recipient: str
    subject: str
    body: str
    created_at: datetime = build_timestamp_field()
    attempt_count: int = 0
    # None once the attempts are used up.
    next_attempt_at: datetime | None = Field(default=None, index=True)
    last_error: str | None = None
