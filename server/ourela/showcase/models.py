from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    build_id_field,
    build_owner_field,
    build_timestamp_field,
    build_upload_field,
)

DEFAULT_PRODUCT_LIMIT = 12
MAX_PRODUCT_LIMIT = 100


class Metric(StrEnum):
    """The counter columns of ShowcaseStat."""

    VIEWS = "views"
    CONTACT_CLICKS = "contact_clicks"
    QUOTE_REQUESTS = "quote_requests"


class Showcase(SQLModel, table=True):
    """Created by the editor's first save. The name, logo and contact are the atelier's."""

    __tablename__ = "showcases"
    __table_args__ = (CheckConstraint("NOT (is_published AND is_blocked)", name="blocked"),)

    member_id: UUID = build_owner_field(primary_key=True)
    slug: str = Field(unique=True)
    headline: str = ""
    introduction: str = ""
    city: str = ""
    # Free text, such as "3 weeks".
    lead_time: str = ""
    cover_id: UUID | None = build_upload_field()
    is_published: bool = False
    # Set by an administrator. The member cannot publish until it is cleared.
    is_blocked: bool = False


class ShowcaseProduct(SQLModel, table=True):
    __tablename__ = "showcase_products"
    __table_args__ = (Index(None, "member_id", "sort_index"),)

    product_id: UUID = Field(foreign_key="products.id", ondelete="CASCADE", primary_key=True)
    member_id: UUID = build_owner_field()
    sort_index: int
    shows_price: bool


class ShowcaseStat(SQLModel, table=True):
    """One day's counters, in the member's time zone. A day without events has no row."""

    __tablename__ = "showcase_stats"

    member_id: UUID = build_owner_field(primary_key=True)
    day: date = Field(primary_key=True)
    views: int = 0
    contact_clicks: int = 0
    quote_requests: int = 0


class QuoteRequest(SQLModel, table=True):
    __tablename__ = "quote_requests"
    __table_args__ = (
        Index(None, "member_id", "created_at", "id"),
        Index("ix_quote_requests_new", "member_id", postgresql_where=text("is_new")),
    )

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field()
    client_name: str
    client_contact: str
    message: str
    product_id: UUID | None = Field(
        default=None, foreign_key="products.id", ondelete="SET NULL", index=True
    )
    # A snapshot, which remains after the product is deleted.
    product_name: str | None = None
    quote_id: UUID | None = Field(
        default=None, foreign_key="quotes.id", ondelete="SET NULL", index=True
    )
    is_new: bool = True
    created_at: datetime = build_timestamp_field()
    request_digest: str = ""


class ShowcaseSettings(SQLModel, table=True):
    """The operator's settings for every showcase. The table has at most one row."""

    __tablename__ = "showcase_settings"
    __table_args__ = (
        CheckConstraint("id = 1", name="single_row"),
        CheckConstraint(f"product_limit BETWEEN 1 AND {MAX_PRODUCT_LIMIT}", name="product_limit"),
    )

    id: int = Field(default=1, primary_key=True)
    product_limit: int = DEFAULT_PRODUCT_LIMIT
    footer_text: str = ""
