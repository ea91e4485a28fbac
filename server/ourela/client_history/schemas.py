from datetime import datetime
from typing import Literal

from pydantic import Field

from ourela.clients.schemas import ClientFields, MeasurementSetResponse
from ourela.core.schemas import DecimalText, MoneyText
from ourela.orders.models import OrderStatus
from ourela.quotes.models import QuoteStatus
from ourela.sales.schemas import SaleListItem
from ourela.uploads.photo_lists import PhotoResponse


class ClientListItem(ClientFields):
    """Amounts count the orders in the member's currency, and are null without Orders."""

    ordered_amount: MoneyText | None
    owed_amount: MoneyText | None


class HistoryEntry(SaleListItem):
    kind: Literal["quote", "order"]
    number: int | None
    status: QuoteStatus | OrderStatus
    first_item_qty: DecimalText | None
    photo_url: str | None = Field(description="The photo of the first line that has one.")
    created_at: datetime


class ClientResponse(ClientListItem):
    version: int
    notes: str | None
    photos: list[PhotoResponse]
    measurement_sets: list[MeasurementSetResponse]
