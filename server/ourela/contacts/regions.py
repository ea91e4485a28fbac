from babel import Locale
from babel.core import get_global


def find_region(*, time_zone: str, locale: str) -> str | None:
    """The country whose numbers a member writes without a country code.

    The time zone decides, because many phones outside the US use the locale `en-US`.
    """
    canonical_zone = get_global("zone_aliases").get(time_zone, time_zone)
    territory: str = get_global("zone_territories").get(canonical_zone, "")
    return (
        territory
        if territory.isalpha() and territory != "ZZ"
        else Locale.parse(locale, sep="-").territory
    )
