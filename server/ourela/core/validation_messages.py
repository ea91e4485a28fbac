"""Wording of Pydantic's validation errors for members."""

from collections.abc import Mapping, Sequence
from typing import Any

REQUIRED_MESSAGE = "Please fill this in."
DEFAULT_MESSAGE = "This doesn’t look right. Please check it."

MESSAGE_TEMPLATES = {
    "missing": REQUIRED_MESSAGE,
    "string_too_short": "Use at least {min_length:,} characters.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "too_short": "Add at least {min_length:,}.",
    "too_long": "There is room for at most {max_length:,}.",
    "greater_than": "Enter more than {gt:,}.",
    "greater_than_equal": "Enter {ge:,} or more.",
    "less_than": "Enter less than {lt:,}.",
    "less_than_equal": "Enter {le:,} or less.",
    "decimal_max_places": "Use at most {decimal_places} decimals.",
    "decimal_parsing": "Enter a number.",
    "int_parsing": "Enter a whole number.",
    "int_from_float": "Enter a whole number.",
    "value_error": "{error}",
}


def describe_error(error: Mapping[str, Any]) -> str:
    context = error.get("ctx", {})
    if error["type"] == "string_too_short" and context["min_length"] == 1:
        return REQUIRED_MESSAGE
    try:
        return MESSAGE_TEMPLATES.get(error["type"], DEFAULT_MESSAGE).format(**context)
    except (KeyError, ValueError):
        # The template does not fit this constraint, such as a date as the bound.
        return DEFAULT_MESSAGE


def describe_fields(errors: Sequence[Mapping[str, Any]]) -> dict[str, str]:
    """Map each dotted path, such as `items.0.qty`, to its message. `loc[0]` is the source."""
    return {".".join(map(str, error["loc"][1:])): describe_error(error) for error in errors}
