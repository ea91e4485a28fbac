from decimal import Decimal

from pydantic import Field

from ourela.accounts.schemas import CurrencyCode, ShortText
from ourela.core.schemas import ApiModel, ExchangeRate, MoneyText, RequestModel


class CurrencyChange(RequestModel):
    from_currency: ShortText = Field(description="Any other than the member's gives 409 `stale`.")
    to_currency: CurrencyCode
    rate: ExchangeRate = Field(
        default=Decimal(1), description="What one `fromCurrency` is worth in `toCurrency`."
    )


class ConversionSample(ApiModel):
    name: str
    amount: MoneyText
