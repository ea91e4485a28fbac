"""Wording of Pydantic's validation errors for members."""

from collections.abc import Callable, Mapping, Sequence
from decimal import Decimal
from typing import Any

from ourela.core.i18n import _, format_number, lazy_gettext

REQUIRED_MESSAGE = lazy_gettext("Please fill this in.")

# By Pydantic's error type. `limit` is the constraint's one value.
_DESCRIBERS: dict[str, Callable[[str], str]] = {
    "string_too_short": lambda limit: _("Use at least {limit} characters.", limit=limit),
    "string_too_long": lambda limit: _("Use at most {limit} characters.", limit=limit),
    "too_short": lambda limit: _("Add at least {limit}.", limit=limit),
    "too_long": lambda limit: _("There is room for at most {limit}.", limit=limit),
    "greater_than": lambda limit: _("Enter more than {limit}.", limit=limit),
    "greater_than_equal": lambda limit: _("Enter {limit} or more.", limit=limit),
    "less_than": lambda limit: _("Enter less than {limit}.", limit=limit),
    "less_than_equal": lambda limit: _("Enter {limit} or less.", limit=limit),
    "decimal_max_places": lambda limit: _("Use at most {limit} decimals.", limit=limit),
}
_LIMIT_KEYS = ("min_length", "max_length", "gt", "ge", "lt", "le", "decimal_places")


def describe_error(error: Mapping[str, Any]) -> str:
    context = error.get("ctx", {})
    limit = next((context[key] for key in _LIMIT_KEYS if key in context), None)
    match error["type"], limit:
        case ("missing", None) | ("string_too_short", 1):
            return str(REQUIRED_MESSAGE)
        case "value_error", None:
            return str(context["error"])
        case "decimal_parsing", None:
            return _("Enter a number.")
        case "int_parsing" | "int_from_float", None:
            return _("Enter a whole number.")
        case error_type, int() | Decimal() if error_type in _DESCRIBERS:
            return _DESCRIBERS[error_type](format_number(limit))
    return _("This doesn’t look right. Please check it.")


def describe_fields(errors: Sequence[Mapping[str, Any]]) -> dict[str, str]:
    """Map each dotted path, such as `items.0.qty`, to its message. `loc[0]` is the source."""
    return {".".join(map(str, error["loc"][1:])): describe_error(error) for error in errors}
