from typing import Annotated
from uuid import UUID

from pydantic import Field

from ourela.core.schemas import ApiModel, BlankAsNone, RequestModel, build_patch_field

Contact = Annotated[str | None, Field(max_length=200), BlankAsNone]
Notes = Annotated[str | None, Field(max_length=4000), BlankAsNone]
# A quote's or an order's notes hold the default notes and a visitor's request together.
SaleNotes = Annotated[str | None, Field(max_length=8000), BlankAsNone]


class AtelierResponse(ApiModel):
    name: str
    logo_id: UUID | None
    logo_url: str | None
    contact: str | None
    payment_instructions: str | None
    default_notes: str | None
    default_validity_days: int


class AtelierUpdate(RequestModel):
    name: Annotated[str | None, Field(max_length=80), BlankAsNone] = None
    logo_id: UUID | None = None
    contact: Contact = None
    payment_instructions: Notes = None
    default_notes: Notes = None
    default_validity_days: Annotated[int, Field(ge=1, le=365)] = build_patch_field()
