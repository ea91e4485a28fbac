from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from ourela.core.columns import (
    MONEY,
    build_enum_field,
    build_id_field,
    build_owner_field,
    build_timestamp_field,
    build_upload_field,
)
from ourela.core.i18n import lazy_gettext
from ourela.core.versions import VersionedRecord


class ExpenseCategory(StrEnum):
    SUPPLIES = "supplies"
    BILLS = "bills"
    TOOLS = "tools"
    FEES = "fees"
    SHIPPING = "shipping"
    MARKETING = "marketing"
    OTHER = "other"


CATEGORY_NAMES = {
    ExpenseCategory.SUPPLIES: lazy_gettext("Supplies"),
    ExpenseCategory.BILLS: lazy_gettext("Rent and bills"),
    ExpenseCategory.TOOLS: lazy_gettext("Tools"),
    ExpenseCategory.FEES: lazy_gettext("Selling fees"),
    ExpenseCategory.SHIPPING: lazy_gettext("Shipping"),
    ExpenseCategory.MARKETING: lazy_gettext("Markets and advertising"),
    ExpenseCategory.OTHER: lazy_gettext("Other"),
}


class Expense(VersionedRecord, table=True):
    """A monthly expense is a series with a row for each month, of which the latest is copied."""

    __tablename__ = "expenses"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount"),
        Index(None, "member_id", "spent_on"),
        Index("ix_expenses_next_on", "next_on", postgresql_where=text("next_on IS NOT NULL")),
    )

    id: UUID = build_id_field()
    member_id: UUID = build_owner_field()
    spent_on: date
    amount: Decimal = Field(sa_type=MONEY)
    currency: str
    description: str
    category: ExpenseCategory = build_enum_field(ExpenseCategory)
    receipt_id: UUID | None = build_upload_field()
    series_id: UUID | None = Field(default=None, index=True)
    # The series' day of the month, which a shorter month does not change.
    repeat_day: int | None = None
    # Set on the latest row of a series that has not ended.
    next_on: date | None = None
    request_digest: str = ""
    created_at: datetime = build_timestamp_field()
