"""Column definitions shared by the table models."""

from enum import StrEnum
from typing import Any
from uuid import uuid4

from sqlalchemy import Enum, Numeric, String
from sqlmodel import Field, SQLModel

from ourela.core.clock import get_now

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}

MONEY = Numeric(10, 2)
QUANTITY = Numeric(12, 4)
PERCENTAGE = Numeric(5, 2)
TAX_RATE = Numeric(6, 3)


def build_id_field() -> Any:
    return Field(default_factory=uuid4, primary_key=True)


def build_owner_field(**options: Any) -> Any:
    """The member who owns the row. Erasing the member deletes every row declared this way."""
    return Field(foreign_key="members.id", ondelete="CASCADE", **options)


def build_upload_field() -> Any:
    """An optional reference to an upload. The clean-up job keeps every referenced upload."""
    return Field(default=None, foreign_key="uploads.id", ondelete="SET NULL", index=True)


def build_timestamp_field() -> Any:
    return Field(default_factory=get_now)


def build_enum_field(enum_type: type[StrEnum], **options: Any) -> Any:
    """Store the enum's values as text, because native enums cannot be downgraded."""
    column_type = Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Field(sa_type=column_type, **options)


def build_search_text_field() -> Any:
    """Output of `normalize_search_text`. The C collation makes it a portable sort key too."""
    return Field(default="", sa_type=String(collation="C"))
