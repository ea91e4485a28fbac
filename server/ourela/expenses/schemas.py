from datetime import date
from uuid import UUID, uuid4

from pydantic import Field

from ourela.core.money import CurrencyModel
from ourela.core.schemas import (
    CalendarDate,
    MoneyText,
    Name,
    PositiveMoney,
    RequestModel,
    build_patch_field,
)
from ourela.core.versions import VersionedUpdate
from ourela.expenses.models import ExpenseCategory


class ExpenseCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    spent_on: CalendarDate
    amount: PositiveMoney
    description: Name
    category: ExpenseCategory = ExpenseCategory.OTHER
    receipt_id: UUID | None = None
    is_monthly: bool = False


class ExpenseUpdate(VersionedUpdate):
    spent_on: CalendarDate = build_patch_field()
    amount: PositiveMoney = build_patch_field()
    description: Name = build_patch_field()
    category: ExpenseCategory = build_patch_field()
    receipt_id: UUID | None = None
    is_monthly: bool = build_patch_field()


class ExpenseResponse(CurrencyModel):
    id: UUID
    version: int
    spent_on: date
    amount: MoneyText
    description: str
    category: ExpenseCategory
    receipt_id: UUID | None
    receipt_url: str | None
    is_monthly: bool = Field(description="The following months will copy this expense.")
    has_later_month: bool = Field(description="An earlier month of a series, which stands alone.")
