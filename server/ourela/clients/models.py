from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    build_id_field,
    build_owner_field,
    build_search_text_field,
    build_timestamp_field,
)
from ourela.core.versions import VersionedRecord
from ourela.uploads.photo_lists import ListedPhoto


class Client(VersionedRecord, table=True):
    __tablename__ = "clients"
    __table_args__ = (
        Index(None, "member_id", "last_sale_at", "id"),
        Index(None, "member_id", "search_text", "id"),
        Index(
            "ix_clients_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field()
    client_name: str
    client_contact: str | None = None
    notes: str | None = None
    # The quote or order whose typed name created the row. The row follows that sale's name and
    # contact, until any other use of the client clears this.
    source_sale_id: UUID | None = None
    search_text: str = build_search_text_field()
    request_digest: str = ""
    created_at: datetime = build_timestamp_field()
    # Equals `created_at` for a client without a sale.
    last_sale_at: datetime = build_timestamp_field()


class ClientPhoto(ListedPhoto, table=True):
    __tablename__ = "client_photos"

    client_id: UUID = Field(foreign_key="clients.id", ondelete="CASCADE", index=True)


class MeasurementSet(SQLModel, table=True):
    __tablename__ = "measurement_sets"
    __table_args__ = (Index(None, "member_id", "created_at"),)

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field()
    client_id: UUID = Field(foreign_key="clients.id", ondelete="CASCADE", index=True)
    measured_on: date
    unit: str
    # `{"label": …, "value": …}` in the member's order, with the value as a decimal string.
    measurements: list[dict[str, str]] = Field(sa_type=JSONB)
    created_at: datetime = build_timestamp_field()
