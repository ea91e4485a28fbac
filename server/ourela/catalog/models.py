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

MAX_IMAGE_COUNT = 10
MAX_DOWNLOAD_COUNT = 10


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
    link_url: str | None = None
    # A copy of the first image's id, so that lists need no join.
    image_id: UUID | None = build_upload_field()
    search_text: str = build_search_text_field()
    created_at: datetime = build_timestamp_field()


class CatalogFile(SQLModel, table=True):
    """An image of an item, or a file to download."""

    __tablename__ = "catalog_files"

    item_id: UUID = Field(foreign_key="catalog_items.id", ondelete="CASCADE", primary_key=True)
    upload_id: UUID = Field(
        foreign_key="uploads.id", ondelete="CASCADE", primary_key=True, index=True
    )
    is_image: bool
    position: int


class CatalogFavourite(SQLModel, table=True):
    __tablename__ = "catalog_favourites"

    member_id: UUID = build_owner_field(primary_key=True)
    item_id: UUID = Field(
        foreign_key="catalog_items.id", ondelete="CASCADE", primary_key=True, index=True
    )
