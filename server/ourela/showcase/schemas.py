from datetime import date, datetime
from decimal import Decimal
from enum import IntEnum
from uuid import UUID

from pydantic import Field

from ourela.core.schemas import ApiModel, RequestModel


class ReportPeriod(IntEnum):
    WEEK = 7
    MONTH = 30
    QUARTER = 90


class ShowcaseResponse(ApiModel):
    name: str
    headline: str
    is_published: bool
    is_blocked: bool
    url: str | None = Field(description="The public address. Null while unpublished.")
    owner_url: str | None = Field(
        description="Redirects to `url`, and excludes that browser from the statistics."
    )
    photo_urls: list[str]
    new_request_count: int


class MetricValues(ApiModel):
    views: int
    contact_clicks: int
    quote_requests: int


class ShowcaseStatResponse(MetricValues):
    day: date


class ShowcaseReport(ApiModel):
    member_id: UUID
    items: list[ShowcaseStatResponse] = Field(description="One for each day, ending today.")
    totals: MetricValues
    previous_totals: MetricValues


class QuoteRequestResponse(ApiModel):
    id: UUID
    client_name: str
    client_contact: str
    message: str
    product_name: str | None
    quote_id: UUID | None
    is_new: bool
    created_at: datetime


class QuoteRequestCreate(RequestModel):
    """The visitor's form, after validation."""

    client_name: str
    client_contact: str
    message: str
    product_id: UUID | None = None
    # As the form showed it. Used only if the product has been deleted since.
    product_name: str | None = None


class ShowcaseUpdate(RequestModel):
    """The editor's form, after validation."""

    name: str
    contact: str
    headline: str
    introduction: str
    city: str
    lead_time: str
    # Unset keeps the stored cover.
    cover_id: UUID | None = None
    product_ids: list[UUID]
    priced_product_ids: list[UUID]
    is_published: bool


class ShowcaseView(ApiModel):
    """A showcase with what its pages need of the owner and of the operator's settings."""

    member_id: UUID
    slug: str
    name: str
    logo_id: UUID | None
    contact: str | None
    headline: str
    introduction: str
    city: str
    lead_time: str
    cover_id: UUID | None
    is_published: bool
    is_blocked: bool
    modules: list[str]
    currency: str
    locale: str
    language: str
    time_zone: str
    product_limit: int
    footer_text: str | None


class DisplayedProduct(ApiModel):
    id: UUID
    name: str
    photo_id: UUID | None
    # None when the member hides it, or when it is zero.
    price: Decimal | None


class DisplayedProductDetails(DisplayedProduct):
    description: str | None
    photo_ids: list[UUID]
    # Of the first photo, which sets the shape of the gallery.
    width: int | None
    height: int | None


class ProductChoice(ApiModel):
    id: UUID
    name: str
    photo_id: UUID | None
    selling_price: Decimal
    is_chosen: bool
    shows_price: bool | None


class ShowcaseListItem(ApiModel):
    member_id: UUID
    display_name: str
    slug: str
    is_published: bool
    is_blocked: bool
    is_public: bool
