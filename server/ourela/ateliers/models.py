from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel

from ourela.core.columns import TAX_RATE, build_owner_field, build_upload_field

DEFAULT_VALIDITY_DAYS = 14


class Atelier(SQLModel, table=True):
    """What a client sees of a member. A member without a row has the defaults."""

    __tablename__ = "ateliers"
    __table_args__ = (CheckConstraint("default_validity_days BETWEEN 1 AND 365", name="validity"),)

    member_id: UUID = build_owner_field(primary_key=True)
    # None stands for the member's display name.
    name: str | None = None
    logo_id: UUID | None = build_upload_field()
    contact: str | None = None
    payment_instructions: str | None = None
    payment_url: str | None = None
    pix_key: str | None = None
    pix_city: str | None = None
    default_notes: str | None = None
    default_validity_days: int = DEFAULT_VALIDITY_DAYS
    # The app prefills a new quote or order with these. The API does not apply them.
    default_tax_pct: Decimal = Field(default=Decimal(0), sa_type=TAX_RATE)
    default_tax_label: str | None = None
    default_is_tax_included: bool = False
    default_is_shipping_taxed: bool = True
