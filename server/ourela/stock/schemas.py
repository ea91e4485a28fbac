from uuid import UUID, uuid4

from pydantic import Field

from ourela.core.schemas import Quantity, RequestModel, StockQuantity


class CountCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    qty: StockQuantity


class BatchCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    qty: Quantity = Field(description="How much was made, in the product's `batchUnit`.")
