from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    id_field,
    owner_field,
    search_text_field,
    timestamp_field,
    upload_field,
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

    id: UUID = id_field()
    title: str
    description: str
    category: str
    image_id: UUID | None = upload_field()
    search_text: str = search_text_field()
    created_at: datetime = timestamp_field()


class CatalogFavourite(SQLModel, table=True):
    __tablename__ = "catalog_favourites"

    member_id: UUID = owner_field(primary_key=True)
    item_id: UUID = Field(
        foreign_key="catalog_items.id", ondelete="CASCADE", primary_key=True, index=True
    )
