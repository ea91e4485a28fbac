from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field, computed_field

from ourela.core.money import CurrencyModel
from ourela.core.schemas import (
    ApiModel,
    DecimalText,
    MoneyText,
)
from ourela.expenses.models import ExpenseCategory
from ourela.uploads.urls import build_upload_url


class MonthTotals(ApiModel):
    month: date = Field(description="Its first day.")
    received_amount: MoneyText = Decimal(0)
    tax_amount: MoneyText = Decimal(0)
    expense_amount: MoneyText = Decimal(0)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def net_amount(self) -> MoneyText:
        return self.received_amount - self.tax_amount - self.expense_amount


class CurrencyMonthTotals(MonthTotals):
    currency: str


class MoneyReport(MonthTotals, CurrencyModel):
    months: list[MonthTotals] = Field(description="Twelve, oldest first, with `month` among them.")
    owed_amount: MoneyText = Field(description="Today, whatever the month.")
    goal_amount: MoneyText | None
    currencies: list[str] = Field(description="Hers, and any other that is owed or is in `months`.")


class Entry(ApiModel):
    """A payment, a refund or an expense."""

    id: UUID
    kind: Literal["payment", "expense"]
    day: date
    amount: MoneyText = Field(description="Negative for a refund or an expense.")
    title: str
    note: str | None
    order_id: UUID | None
    category: ExpenseCategory | None
    is_monthly: bool


class ProductEarnings(ApiModel):
    id: str
    name: str
    photo_id: UUID | None = Field(exclude=True)
    sold_qty: DecimalText
    profit: MoneyText
    hourly_profit: MoneyText | None = Field(description="Null without any making time.")

    @computed_field  # type: ignore[prop-decorator]
    @property
    def photo_url(self) -> str | None:
        return build_upload_url(self.photo_id)


class ProductReport(CurrencyModel):
    items: list[ProductEarnings]


class MoneySummary(ApiModel):
    has_sales: bool
    net_amount: MoneyText
    owed_amount: MoneyText
