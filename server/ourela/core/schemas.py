"""Base classes and field types of the API's request and response schemas."""

from datetime import date
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

from ourela.core.i18n import _

MONEY_LIMIT = 100_000_000


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """Input from a client. Text is trimmed, and text that PostgreSQL cannot store is refused."""

    model_config = ConfigDict(str_strip_whitespace=True)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: Any) -> Any:
        if isinstance(value, str) and "\x00" in value:
            raise ValueError(_("This contains a character that can’t be saved."))
        return value

    def get_changes(self) -> dict[str, Any]:
        """Return the fields that a PATCH body sent, by Python name."""
        return {name: getattr(self, name) for name in self.model_fields_set}


def build_patch_field() -> Any:
    """Default of a PATCH field that may be omitted but may not be null."""
    return Field(default_factory=lambda: None)


class SocketFrame(ApiModel):
    """A frame of the `/ws` protocol. Every subclass is published in the OpenAPI file."""


class ErrorResponse(ApiModel):
    code: str
    message: str
    reason: str | None = None
    fields: dict[str, str] | None = None


def format_decimal(value: Decimal) -> str:
    """Format without exponent or trailing zeros: `2.5000` gives `2.5`, `2.0E+2` gives `200`."""
    return f"{value.normalize():f}"


def _format_cents(value: Decimal) -> str:
    return f"{value:.2f}"


def _reject_distant_date(value: date) -> date:
    if not 2000 <= value.year <= 2100:
        raise ValueError(_("Choose a date between 2000 and 2100."))
    return value


def _convert_blank_to_none(value: str | None) -> str | None:
    return value or None


_DECIMAL_STRING = WithJsonSchema({"type": "string", "format": "decimal", "examples": ["12.5"]})

# Response types: decimal strings.
MoneyText = Annotated[Decimal, PlainSerializer(_format_cents, when_used="json"), _DECIMAL_STRING]
DecimalText = Annotated[Decimal, PlainSerializer(format_decimal, when_used="json"), _DECIMAL_STRING]

# Request types. Narrow one with a further constraint: `Annotated[Percentage, Field(le=100)]`.
Money = Annotated[Decimal, Field(ge=0, lt=MONEY_LIMIT, decimal_places=2), _DECIMAL_STRING]
PositiveMoney = Annotated[Money, Field(gt=0)]
Quantity = Annotated[Decimal, Field(gt=0, lt=MONEY_LIMIT, decimal_places=4), _DECIMAL_STRING]
StockQuantity = Annotated[Decimal, Field(ge=0, lt=MONEY_LIMIT, decimal_places=4), _DECIMAL_STRING]
ExchangeRate = Annotated[Decimal, Field(gt=0, lt=MONEY_LIMIT, decimal_places=8), _DECIMAL_STRING]
Percentage = Annotated[Decimal, Field(ge=0, lt=1000, decimal_places=2), _DECIMAL_STRING]
TaxRate = Annotated[Decimal, Field(ge=0, le=100, decimal_places=3), _DECIMAL_STRING]
CalendarDate = Annotated[date, AfterValidator(_reject_distant_date)]
Name = Annotated[str, Field(min_length=1, max_length=80)]
BlankAsNone = AfterValidator(_convert_blank_to_none)
