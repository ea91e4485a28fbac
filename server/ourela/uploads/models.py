from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, SmallInteger, false
from sqlmodel import Field, SQLModel

from ourela.core.columns import build_id_field, build_timestamp_field


class Upload(SQLModel, table=True):
    __tablename__ = "uploads"

    id: UUID = build_id_field()
    # The uploader. None for the operator's content, and for a file that its uploader has lost
    # access to; such a file is reachable only through a record that refers to it.
    member_id: UUID | None = Field(foreign_key="members.id", ondelete="CASCADE", index=True)
    name: str
    mime: str
    size: int = Field(sa_type=BigInteger)
    # Set for photos only.
    width: int | None = None
    height: int | None = None
    duration_seconds: float | None = None
    # Set for voice messages: the loudness of equal parts, from 0 to 100.
    waveform: list[int] | None = Field(default=None, sa_type=ARRAY(SmallInteger))
    # False for a file of an earlier release, until its first download removes any position.
    is_sanitized: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    # When a lesson last dropped its link to the file, which another lesson may then take.
    released_at: datetime | None = None
    created_at: datetime = build_timestamp_field()
