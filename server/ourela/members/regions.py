"""The currencies, time zones and locales that a member can have."""

from contextlib import suppress
from functools import cache
from zoneinfo import available_timezones

from babel import Locale, UnknownLocaleError
from babel.numbers import get_territory_currencies

DISPLAY_LOCALE = Locale("en")


@cache
def get_currency_names() -> dict[str, str]:
    """Map the code of each current currency to its English name."""
    codes = {
        code
        for territory in DISPLAY_LOCALE.territories
        for code in get_territory_currencies(str(territory))
    }
    return {code: DISPLAY_LOCALE.currencies.get(code, code) for code in sorted(codes)}


@cache
def get_time_zones() -> frozenset[str]:
    return frozenset(available_timezones() - {"localtime", "Factory"})


def find_locale(language_tag: str) -> Locale | None:
    """A phone may pair any language with any region, as in `en-BR`. Then the language decides."""
    # Regional preferences follow `-u-`, as in `es-MX-u-fw-mon`.
    for identifier in (language_tag.split("-u-")[0], language_tag.split("-")[0]):
        with suppress(ValueError, UnknownLocaleError):
            return Locale.parse(identifier.replace("-", "_"))
    return None
