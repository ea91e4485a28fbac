"""The currency that a cell or a heading names."""

import re
from contextlib import suppress
from functools import cache, lru_cache

from babel import Locale, UnknownLocaleError
from babel.numbers import get_currency_symbol

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.members.regions import get_currency_codes
from ourela.pricing.spreadsheets.numbers import CURRENCY_SIGN

_CURRENCY_PATTERN = re.compile(
    rf"{CURRENCY_SIGN}|(?<![^\W\d])(?i:{'|'.join(get_currency_codes())})(?![^\W\d])"
)


@lru_cache(maxsize=1024)
def _find_sign(text: str) -> str | None:
    match = _CURRENCY_PATTERN.search(text)
    return match[0] if match else None


def remove_currency(text: str) -> str:
    return (_CURRENCY_PATTERN.sub("", text) if _find_sign(text) else text).strip()


@cache
def _list_signs(currency: str) -> set[str]:
    """The code, the international sign, and the sign at home: `MXN`, `MX$` and `$`."""
    signs = {currency, get_currency_symbol(currency, "en"), get_currency_symbol(currency, "en_001")}
    # Some codes, such as XOF, start with no country.
    with suppress(UnknownLocaleError, ValueError):
        signs.add(get_currency_symbol(currency, Locale.parse(f"und_{currency[:2]}")))
    return {sign.upper().rstrip(".") for sign in signs}


def check_currency(text: str, currency: str) -> None:
    """Refuse a `text` that names another currency than `currency`."""
    sign = _find_sign(text)
    if sign and sign.upper().rstrip(".") not in _list_signs(currency):
        message = _(
            "This is in {sign}, and your currency is {currency}. Convert the prices, or change "
            "your currency in Settings.",
            sign=sign,
            currency=currency,
        )
        raise RuleError("other_currency", message, sign=sign, currency=currency)
