from decimal import Decimal
from enum import StrEnum
from fractions import Fraction
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, PlainSerializer, WithJsonSchema, computed_field

from ourela.core.schemas import (
    ApiModel,
    BlankAsNone,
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
from ourela.uploads.photo_lists import PhotoResponse
from ourela.uploads.urls import build_upload_url

MAX_SUPPLY_COUNT = 200
MAX_COMPONENT_COUNT = 50
MAX_PHOTO_COUNT = 6
MAX_DENOMINATOR = 10**40


def _convert_to_number(value: Decimal) -> int | float:
    return int(value) if value == int(value) else float(value)


def _format_fraction(value: Fraction) -> str:
    return str(value.limit_denominator(MAX_DENOMINATOR))


_NUMBER = WithJsonSchema({"type": "number"})
BatchSizeNumber = Annotated[Decimal, PlainSerializer(_convert_to_number, when_used="json"), _NUMBER]
FractionText = Annotated[
    Fraction,
    PlainSerializer(_format_fraction, when_used="json"),
    WithJsonSchema({"type": "string", "examples": ["45/7"]}),
]
Description = Annotated[str | None, Field(max_length=1000), BlankAsNone]
FirstPhotoId = Annotated[
    UUID | None, Field(description="Replaces or removes the first photo. Ignored with `photoIds`.")
]
PhotoIds = Annotated[list[UUID], Field(max_length=MAX_PHOTO_COUNT)]
LabourMinutes = Annotated[int, Field(ge=0, le=1_000_000)]
BatchSize = Annotated[BatchSizeNumber, Field(gt=0, le=1_000_000, decimal_places=4)]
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
    unit: Unit | None = Field(
        default=None, description="Defaults to the supply's unit, unless that is kg or l."
    )


class ComponentInput(RequestModel):
    product_id: UUID
    qty: Quantity
    unit: Unit | None = Field(default=None, description="Defaults to the product's `batchUnit`.")


ProductLines = Annotated[list[ProductLineInput], Field(max_length=MAX_SUPPLY_COUNT)]
Components = Annotated[list[ComponentInput], Field(max_length=MAX_COMPONENT_COUNT)]


class ProductCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    name: SingleLineName
    description: Description = None
    photo_id: FirstPhotoId = None
    photo_ids: PhotoIds = Field(default_factory=list)
    supplies: ProductLines = Field(default_factory=list)
    components: Components = Field(default_factory=list)
    labour_minutes: LabourMinutes = 0
    hourly_rate: Money = Decimal(0)
    overhead_pct: OverheadPct = Decimal(0)
    margin_pct: MarginPct = Decimal(0)
    batch_size: BatchSize = Decimal(1)
    batch_unit: Unit = Unit.PIECE
    waste_pct: WastePct = Decimal(0)
    fee_pct: FeePct = Decimal(0)
    custom_price: Money | None = None
    wholesale_price: Money | None = None


class ProductUpdate(VersionedUpdate):
    name: SingleLineName = build_patch_field()
    description: Description = None
    photo_id: FirstPhotoId = None
    photo_ids: PhotoIds = Field(default_factory=list)
    supplies: ProductLines = build_patch_field()
    components: Components = build_patch_field()
    labour_minutes: LabourMinutes = build_patch_field()
    hourly_rate: Money = build_patch_field()
    overhead_pct: OverheadPct = build_patch_field()
    margin_pct: MarginPct = build_patch_field()
    batch_size: BatchSize = build_patch_field()
    batch_unit: Unit = build_patch_field()
    waste_pct: WastePct = build_patch_field()
    fee_pct: FeePct = build_patch_field()
    custom_price: Money | None = None
    wholesale_price: Money | None = None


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


PreviousPrice = Annotated[
    MoneyText | None,
    Field(description="The suggested price before a supply changed it, in the last 30 days."),
]


class ProductListItem(ProductReference):
    description: str | None
    batch_size: BatchSizeNumber
    batch_unit: Unit
    batch_cost: MoneyText | None = Field(
        description="The material and labour of a batch that is not measured in pieces."
    )
    wholesale_price: MoneyText | None
    on_hand: DecimalText | None = Field(description="In `batchUnit`. Null until it is counted.")
    previous_price: PreviousPrice
    fee_pct: DecimalText
    custom_price: MoneyText | None
    pricing: PricingResponse


class ProductLineResponse(ApiModel):
    supply_id: UUID
    qty: DecimalText
    unit: Unit
    supply: SupplyResponse


class ComponentProduct(ApiModel):
    """What one `batchUnit` of a product adds to another, as exact fractions."""

    id: UUID
    name: str
    batch_unit: Unit
    material: FractionText
    labour: FractionText
    minutes: FractionText


class ComponentResponse(ApiModel):
    product_id: UUID
    qty: DecimalText
    unit: Unit
    product: ComponentProduct


class ProductResponse(ProductListItem):
    version: int
    photos: list[PhotoResponse] = Field(default_factory=list)
    supplies: list[ProductLineResponse] = Field(default_factory=list)
    components: list[ComponentResponse] = Field(default_factory=list)
    labour_minutes: int
    hourly_rate: MoneyText
    overhead_pct: DecimalText
    margin_pct: DecimalText
    waste_pct: DecimalText


class SupplyUsage(ProductReference):
    """A product that uses a supply. `new_price` is its suggested price at a previewed purchase."""

    qty: DecimalText | None = Field(description="Null if only a component uses the supply.")
    unit: Unit | None
    batch_unit: Unit
    previous_price: PreviousPrice
    custom_price: MoneyText | None
    price: MoneyText
    new_price: MoneyText | None = None


class MarginAlert(ApiModel):
    """The products that sell below their suggested price, and the latest rise that affects one."""

    product_count: int = Field(description="With a `supplyName`, only those that use the supply.")
    below_margin_count: int
    supply_name: str | None
    price_change_pct: DecimalText | None
