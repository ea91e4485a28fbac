from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from ourela.ateliers.pix import MAX_KEY_LENGTH, normalize_pix_key
from ourela.core.i18n import _
from ourela.core.schemas import (
    ApiModel,
    BlankAsNone,
    DecimalText,
    RequestModel,
    TaxRate,
    build_patch_field,
)
from ourela.core.urls import normalize_url

Contact = Annotated[str | None, Field(max_length=200), BlankAsNone]
Notes = Annotated[str | None, Field(max_length=4000), BlankAsNone]
# A quote's or an order's notes hold the default notes and a visitor's request together.
SaleNotes = Annotated[str | None, Field(max_length=8000), BlankAsNone]
TaxLabel = Annotated[str | None, Field(max_length=30), BlankAsNone]


def _normalize_url(text: str | None) -> str | None:
    message = _("Enter a web address, such as paypal.me/yourname.")
    return normalize_url(text, message) if text else None


PaymentUrl = Annotated[str | None, Field(max_length=500), AfterValidator(_normalize_url)]
PixKey = Annotated[str | None, Field(max_length=MAX_KEY_LENGTH), AfterValidator(normalize_pix_key)]


class AtelierResponse(ApiModel):
    name: str
    logo_id: UUID | None
    logo_url: str | None
    contact: str | None
    payment_instructions: str | None
    payment_url: str | None
    pix_key: str | None
    pix_city: str | None
    default_notes: str | None
    default_validity_days: int
    default_tax_pct: DecimalText
    default_tax_label: str | None
    default_is_tax_included: bool
    default_is_shipping_taxed: bool


class AtelierUpdate(RequestModel):
    name: Annotated[str | None, Field(max_length=80), BlankAsNone] = None
    logo_id: UUID | None = None
    contact: Contact = None
    payment_instructions: Notes = None
    payment_url: PaymentUrl = None
    pix_key: PixKey = None
    pix_city: Annotated[str | None, Field(max_length=80), BlankAsNone] = None
    default_notes: Notes = None
    default_validity_days: Annotated[int, Field(ge=1, le=365)] = build_patch_field()
    default_tax_pct: TaxRate = build_patch_field()
    default_tax_label: TaxLabel = None
    default_is_tax_included: bool = build_patch_field()
    default_is_shipping_taxed: bool = build_patch_field()
