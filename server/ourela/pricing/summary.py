"""The Pricing tile of Home."""

from sqlmodel import col, exists, func, select

from ourela.core.reads import MEMBER_ID, select_columns
from ourela.core.schemas import ApiModel
from ourela.pricing.products.models import PricingDefaults, Product
from ourela.pricing.supplies.models import Supply


class PricingSummary(ApiModel):
    supply_count: int
    product_count: int
    has_hourly_rate: bool
    has_counted_supplies: bool


SUMMARY = select_columns(
    select(func.count()).where(Supply.member_id == MEMBER_ID).label("supply_count"),
    select(func.count()).where(Product.member_id == MEMBER_ID).label("product_count"),
    exists()
    .where(col(PricingDefaults.member_id) == MEMBER_ID, col(PricingDefaults.hourly_rate) > 0)
    .label("has_hourly_rate"),
    exists()
    .where(col(Supply.member_id) == MEMBER_ID, col(Supply.on_hand).is_not(None))
    .label("has_counted_supplies"),
)
