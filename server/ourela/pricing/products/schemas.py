from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, computed_field

from ourela.core.schemas import (
    ApiModel,
    DecimalText,
    Money,
    MoneyText,
    Percentage,
    Quantity,
    RequestModel,
    build_patch_field,
)
from ourela.core.versions import VersionedUpdate
from ourela.pricing.supplies.names import SingleLineName
from ourela.pricing.supplies.schemas import SupplyResponse
from ourela.pricing.supplies.units import Unit
from ourela.uploads.urls import build_upload_url

MAX_SUPPLY_COUNT = 200

LabourMinutes = Annotated[int, Field(ge=0, le=1_000_000)]
BatchSize = Annotated[int, Field(ge=1, le=1_000_000)]
OverheadPct = Annotated[Percentage, Field(le=100)]
MarginPct = Annotated[Percentage, Field(le=500)]
WastePct = Annotated[Percentage, Field(le=100)]
FeePct = Annotated[Percentage, Field(le=50)]


class ProductSort(StrEnum):
    NAME = "name"
    PRICE = "price"
    PROFIT = "profit"


class ProductLineInput(RequestModel):
    supply_id: UUID
    qty: Quantity
    unit: Unit | None = Field(default=None, description="Defaults to the supply's unit.")


ProductLines = Annotated[list[ProductLineInput], Field(max_length=MAX_SUPPLY_COUNT)]


class ProductCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    name: SingleLineName
    photo_id: UUID | None = None
    supplies: ProductLines = Field(default_factory=list)
    labour_minutes: LabourMinutes = 0
    hourly_rate: Money = Decimal(0)
    overhead_pct: OverheadPct = Decimal(0)
    margin_pct: MarginPct = Decimal(0)
    batch_size: BatchSize = 1
    waste_pct: WastePct = Decimal(0)
    fee_pct: FeePct = Decimal(0)
    custom_price: Money | None = None


class ProductUpdate(VersionedUpdate):
    name: SingleLineName = build_patch_field()
    photo_id: UUID | None = None
    supplies: ProductLines = build_patch_field()
    labour_minutes: LabourMinutes = build_patch_field()
    hourly_rate: Money = build_patch_field()
    overhead_pct: OverheadPct = build_patch_field()
    margin_pct: MarginPct = build_patch_field()
    batch_size: BatchSize = build_patch_field()
    waste_pct: WastePct = build_patch_field()
    fee_pct: FeePct = build_patch_field()
    custom_price: Money | None = None


class ProductDuplicate(RequestModel):
    id: UUID = Field(default_factory=uuid4, description="The id of the copy.")


class PricingResponse(ApiModel):
    material: MoneyText
    labour: MoneyText
    overhead: MoneyText
    cost: MoneyText
    price: MoneyText
    profit: MoneyText


class ProductReference(ApiModel):
    id: UUID
    name: str
    photo_id: UUID | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def photo_url(self) -> str | None:
        return build_upload_url(self.photo_id)


class ProductListItem(ProductReference):
    fee_pct: DecimalText
    custom_price: MoneyText | None
    pricing: PricingResponse


class ProductLineResponse(ApiModel):
    supply_id: UUID
    qty: DecimalText
    unit: Unit
    supply: SupplyResponse


class ProductResponse(ProductListItem):
    version: int
    supplies: list[ProductLineResponse]
    labour_minutes: int
    hourly_rate: MoneyText
    overhead_pct: DecimalText
    margin_pct: DecimalText
    batch_size: int
    waste_pct: DecimalText


class SupplyUsage(ProductReference):
    """A product that uses a supply. `new_price` is its suggested price at a previewed purchase."""

    qty: DecimalText
    unit: Unit
    custom_price: MoneyText | None
    price: MoneyText
    new_price: MoneyText | None = None


class MarginAlert(ApiModel):
    """How many products sell below their suggested price, and the latest rise that affects one."""

    product_count: int
    supply_name: str | None
    price_change_pct: DecimalText | None


class DefaultsResponse(ApiModel):
    hourly_rate: MoneyText
    overhead_pct: DecimalText
    margin_pct: DecimalText
    fee_pct: DecimalText


class DefaultsUpdate(RequestModel):
    hourly_rate: Money = build_patch_field()
    overhead_pct: OverheadPct = build_patch_field()
    margin_pct: MarginPct = build_patch_field()
    fee_pct: FeePct = build_patch_field()
