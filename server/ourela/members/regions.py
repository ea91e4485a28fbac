"""The currencies, time zones and locales that a member can have."""

from contextlib import suppress
from functools import cache
from zoneinfo import available_timezones

from babel import Locale, UnknownLocaleError
from babel.numbers import get_territory_currencies


@cache
def get_currency_codes() -> frozenset[str]:
    """The currencies that some territory uses today."""
    return frozenset(
        code
        for territory in Locale("en").territories
        for code in get_territory_currencies(str(territory))
    )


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
