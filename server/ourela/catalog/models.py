from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    build_id_field,
    build_owner_field,
    build_search_text_field,
    build_timestamp_field,
    build_upload_field,
)


class CatalogItem(SQLModel, table=True):
    __tablename__ = "catalog_items"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "category", "created_at", "id"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: UUID = build_id_field()
    title: str
    description: str
    category: str
    image_id: UUID | None = build_upload_field()
    search_text: str = build_search_text_field()
    created_at: datetime = build_timestamp_field()


class CatalogFavourite(SQLModel, table=True):
    __tablename__ = "catalog_favourites"

    member_id: UUID = build_owner_field(primary_key=True)
    item_id: UUID = Field(
        foreign_key="catalog_items.id", ondelete="CASCADE", primary_key=True, index=True
    )
