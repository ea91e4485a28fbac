from enum import StrEnum

from pydantic import Field

from ourela.core.schemas import ApiModel
from ourela.pricing.supplies.schemas import SupplyValues


class RowStatus(StrEnum):
    NEW = "new"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    REFUSED = "refused"


class ImportRow(ApiModel):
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
    rows: list[ImportRow]
