from typing import Annotated

from pydantic import Field

from ourela.core.schemas import (
    ApiModel,
    DecimalText,
    Money,
    MoneyText,
    Quantity,
    RequestModel,
    build_patch_field,
)
from ourela.pricing.products.schemas import FeePct, MarginPct, OverheadPct, ProductReference


class DefaultsResponse(ApiModel):
    hourly_rate: MoneyText
    overhead_pct: DecimalText
    margin_pct: DecimalText
    fee_pct: DecimalText
    monthly_pay: MoneyText | None
    monthly_hours: DecimalText | None
    monthly_bills: MoneyText | None
    monthly_supply_spending: MoneyText | None


class DefaultsUpdate(RequestModel):
    hourly_rate: Money = build_patch_field()
    overhead_pct: OverheadPct = build_patch_field()
    margin_pct: MarginPct = build_patch_field()
    fee_pct: FeePct = build_patch_field()
    monthly_pay: Money | None = None
    monthly_hours: Annotated[Quantity, Field(le=31 * 24)] | None = None
    monthly_bills: Money | None = None
    monthly_supply_spending: Money | None = None
    applies_to_products: bool = Field(
        default=False, description="Also give every product the default rate and overhead."
    )


class PriceChange(ProductReference):
    custom_price: MoneyText | None
    price: MoneyText
    new_price: MoneyText


class RatePreview(ApiModel):
    """What another hourly rate and overhead would do to the suggested prices."""

    product_count: int
    rise_count: int
    fall_count: int
    average_change_pct: DecimalText | None
    items: list[PriceChange] = Field(description="The 100 largest changes.")
