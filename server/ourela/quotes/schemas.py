from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from ourela.core.schemas import (
    ApiModel,
    CalendarDate,
    DecimalText,
    MoneyText,
    Percentage,
    RequestModel,
    build_patch_field,
)
from ourela.core.versions import VersionedUpdate
from ourela.quotes.models import QuoteStatus
from ourela.sales.schemas import (
    MAX_LINE_COUNT,
    LineInput,
    OwnerLineResponse,
    SaleDetails,
    SaleInput,
    SaleListItem,
)
from ourela.uploads.photo_lists import PhotoResponse

MAX_PHOTO_COUNT = 6


class QuoteLineInput(LineInput):
    is_optional: bool = Field(default=False, description="Left out of the total until chosen.")


class QuoteInput(SaleInput):
    client_name: Annotated[str, Field(max_length=80)] = ""
    items: list[QuoteLineInput] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
    photo_ids: list[UUID] = Field(
        default_factory=list, max_length=MAX_PHOTO_COUNT, description="Reference photos."
    )
    deposit_pct: Annotated[Percentage, Field(le=100)] | None = None
    delivery_date: CalendarDate | None = None
    valid_until: CalendarDate = build_patch_field()


class QuoteUpdate(QuoteInput, VersionedUpdate):
    pass


class QuoteCreate(QuoteInput):
    """`validUntil` and `notes`, when omitted, take the atelier's defaults."""

    id: UUID = Field(default_factory=uuid4)


class QuoteCopy(RequestModel):
    id: UUID = Field(default_factory=uuid4, description="The id of the new draft.")


class QuoteExtension(RequestModel):
    valid_until: CalendarDate


class QuoteAcceptance(RequestModel):
    due_date: CalendarDate | None = None
    selected_item_ids: list[UUID] = Field(
        default_factory=list, max_length=MAX_LINE_COUNT, description="The chosen optional items."
    )


class QuoteLineResponse(OwnerLineResponse):
    is_optional: bool
    is_selected: bool


class QuoteListItem(SaleListItem):
    number: int
    status: QuoteStatus
    valid_until: date
    opened_at: datetime | None
    replaced_by_id: UUID | None
    replaced_by_number: int | None


class QuoteResponse(QuoteListItem, SaleDetails):
    deposit_pct: DecimalText | None
    deposit: MoneyText | None
    delivery_date: date | None
    sent_at: datetime | None
    answered_at: datetime | None
    is_answered_by_client: bool
    client_url: str | None
    order_id: UUID | None
    items: list[QuoteLineResponse]
    photos: list[PhotoResponse]


class QuoteCounts(ApiModel):
    """Totals count only the quotes in the member's currency."""

    draft: int
    sent: int
    accepted: int
    rejected: int
    expired: int
    open_total: MoneyText
    sent_total: MoneyText
