from enum import StrEnum
from typing import Annotated

from pydantic import Field

from ourela.core.schemas import ApiModel, RequestModel, StockQuantity
from ourela.pricing.supplies.schemas import SupplyUpdate, SupplyValues
from ourela.pricing.supplies.units import Unit
from ourela.spreadsheets.schemas import TextEncoding
from ourela.spreadsheets.workbook_process import MAX_COLUMN_COUNT


class Meaning(StrEnum):
    NAME = "name"
    UNIT = "unit"
    QUANTITY = "quantity"
    PRICE_PAID = "pricePaid"
    UNIT_PRICE = "unitPrice"
    CATEGORY = "category"
    # Never guessed, so that an old file does not reset stock.
    ON_HAND = "onHand"


class ImportedSupply(SupplyUpdate):
    on_hand: StockQuantity | None = None


class SheetMapping(RequestModel):
    index: int = Field(ge=0)
    columns: Annotated[list[Meaning | None], Field(max_length=MAX_COLUMN_COUNT)]


class ImportMapping(RequestModel):
    sheets: list[SheetMapping] | None = Field(default=None, description="Null takes the guess.")
    unit: Unit | None = Field(default=None, description="For the rows that name no unit.")
    encoding: TextEncoding | None = None


class RowStatus(StrEnum):
    NEW = "new"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    REFUSED = "refused"


class ImportRow(ApiModel):
    sheet_name: str | None = Field(description="Null unless several sheets are read.")
    row_number: int
    name: str
    status: RowStatus
    current: SupplyValues | None = None
    previous: SupplyValues | None = None
    reason: str | None = Field(default=None, description="Names the row, column and cause.")


class ImportReport(ApiModel):
    new_count: int
    updated_count: int
    unchanged_count: int
    refused_count: int
    missing_columns: list[str] = Field(description="Existing supplies keep their values of these.")
    ignored_columns: list[str]
    ignored_rows: list[str] = Field(description="The first text of each section title and total.")
    ignored_sheets: list[str]
    rows: list[ImportRow]


class ColumnLayout(ApiModel):
    heading: str
    samples: list[str]
    meaning: Meaning | None


class SheetLayout(ApiModel):
    index: int
    name: str
    row_count: int
    is_included: bool
    columns: list[ColumnLayout]


class ImportLayout(ApiModel):
    is_text: bool = Field(description="True for a CSV file, to which `encoding` applies.")
    sheets: list[SheetLayout]
    first_row: ImportRow | None
    problem: str | None = Field(description="Why these columns cannot be imported.")
    warning: str | None = Field(description="Why the guess must be confirmed with a `mapping`.")
