"""Numbers as people type them. `cases/number-input.json` ties this parser to the app's."""

import re
from decimal import Decimal

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.schemas import format_decimal

MAX_NUMBER_LENGTH = 40
CURRENCY_SIGN = r"(?:[A-Z]{1,2}\$|[$£¥\u20a0-\u20bf]|zł|kr\.?)"

_OUTER_CURRENCY_SIGN = re.compile(rf"^{CURRENCY_SIGN}|{CURRENCY_SIGN}$")
_PATTERNS_BY_DECIMAL_MARK = {
    decimal_mark: re.compile(
        rf"(?P<integer>[0-9]*|[1-9][0-9]{{0,2}}(?:[{group_mark}\s'’][0-9]{{3}})+)"
        rf"(?:[{decimal_mark}](?P<fraction>[0-9]*))?"
    )
    for decimal_mark, group_mark in (".,", ",.")
}


def _strip_currency_sign(text: str) -> str:
    return _OUTER_CURRENCY_SIGN.sub("", text.strip()).strip()


def list_readings(text: str) -> dict[str, Decimal]:
    """Map each decimal mark under which `text` is a number to its value."""
    readings = {}
    for decimal_mark, pattern in _PATTERNS_BY_DECIMAL_MARK.items():
        match = len(text) <= MAX_NUMBER_LENGTH and pattern.fullmatch(_strip_currency_sign(text))
        if match and (match["integer"] or match["fraction"]):
            integer = re.sub("[^0-9]", "", match["integer"])
            readings[decimal_mark] = Decimal(f"{integer}.{match['fraction'] or ''}")
    return readings


def detect_decimal_mark(text: str) -> str | None:
    """Return the decimal mark that `text` proves: `,` for `30,00`, None for `1,500` or `30`."""
    readings = list_readings(text)
    return next(iter(readings)) if len(readings) == 1 else None


def parse_decimal_input(text: str, decimal_mark: str | None) -> Decimal:
    """Parse `text`, which may use either mark.

    A text with two readings, such as `1,500`, is a decimal if its separator is `decimal_mark`
    and is refused otherwise. Raises RuleError: `required`, `negative`, `invalid` or `ambiguous`.
    """
    text = text.strip()
    if not text:
        raise RuleError("required", _("This is empty."))
    readings = list_readings(text)
    if not readings:
        if list_readings(re.sub(r"[-−]|^\((.*)\)$", r"\1", text, count=1)):
            raise RuleError("negative", _("“{text}” is below zero.", text=text), text=text)
        raise RuleError("invalid", _("“{text}” isn’t a number.", text=text[:MAX_NUMBER_LENGTH]))
    decimal_reading, grouped_reading = min(readings.values()), max(readings.values())
    if decimal_reading == grouped_reading or (decimal_mark and decimal_mark in text):
        return decimal_reading
    shortest = format_decimal(decimal_reading)
    # Three decimals are what makes a text ambiguous, so a fourth settles it.
    unambiguous = f"{shortest}0" if shortest == str(decimal_reading) else shortest
    message = _(
        "“{text}” could mean {grouped_reading} or {shortest}. Write it as "
        "{grouped_reading} or {unambiguous}.",
        text=text,
        grouped_reading=grouped_reading,
        shortest=shortest,
        unambiguous=unambiguous,
    )
    raise RuleError("ambiguous", message, text=text, decimal_mark=decimal_mark)
