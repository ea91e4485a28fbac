"""The current language, and its gettext catalog in `locales/<language tag>.po`.

A message is a whole sentence whose `{placeholders}` are filled from keyword arguments. An int
is formatted in the reader's locale.
"""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from contextvars import ContextVar
from decimal import Decimal
from functools import cache, lru_cache
from gettext import NullTranslations
from io import BytesIO
from pathlib import Path
from typing import NamedTuple, Protocol, cast

from babel import Locale
from babel.messages.catalog import Catalog
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.numbers import format_decimal
from babel.support import LazyProxy, Translations

CATALOG_DIRECTORY = Path(__file__).parents[1] / "locales"
SOURCE_LANGUAGE = "en"
LANGUAGES = (SOURCE_LANGUAGE, *sorted(path.stem for path in CATALOG_DIRECTORY.glob("*.po")))


class Reader(Protocol):
    """Whoever a text is for, such as a Member or a Caller. Both values are BCP 47 tags."""

    @property
    def language(self) -> str: ...

    @property
    def locale(self) -> str: ...


class LanguageChoice(NamedTuple):
    language: str = SOURCE_LANGUAGE
    locale: str = SOURCE_LANGUAGE


_reader: ContextVar[Reader] = ContextVar("reader", default=LanguageChoice())  # noqa: B039


def set_reader(reader: Reader) -> None:
    """Use the language of `reader` for the rest of the current request or task."""
    # A copy, because a Member's attributes expire in a rollback.
    _reader.set(LanguageChoice(reader.language, reader.locale))


@contextmanager
def use_reader(reader: Reader) -> Iterator[None]:
    previous_reader = _reader.get()
    set_reader(reader)
    try:
        yield
    finally:
        _reader.set(previous_reader)


def get_language() -> str:
    return _reader.get().language


@lru_cache(maxsize=256)
def _parse_locale(tag: str) -> Locale:
    return Locale.parse(tag, sep="-")


def get_locale() -> Locale:
    """The reader's own locale, unless it would spell months and lists in another language."""
    reader = _reader.get()
    is_same_language = reader.locale.split("-")[0] == reader.language.split("-")[0]
    return _parse_locale(reader.locale if is_same_language else reader.language)


def find_language(language_tags: str) -> str | None:
    """Return the best of LANGUAGES for one tag, or for an Accept-Language list in its order."""
    for entry in language_tags.lower().split(","):
        tag = entry.partition(";")[0].strip()
        exact = [language for language in LANGUAGES if language.lower() == tag]
        related = [name for name in LANGUAGES if name.split("-")[0] == tag.split("-")[0]]
        if exact or related:
            return (exact or related)[0]
    return None


def get_language_name(language: str) -> str:
    """The name of `language` in that language."""
    name = Locale.parse(language, sep="-").display_name or language
    return name[0].upper() + name[1:]


def read_catalog(language: str) -> Catalog:
    with (CATALOG_DIRECTORY / f"{language}.po").open("rb") as file:
        return read_po(file, locale=Locale.parse(language, sep="-"))


@cache
def _load_translations(language: str) -> NullTranslations:
    if language == SOURCE_LANGUAGE or language not in LANGUAGES:
        return NullTranslations()
    compiled_catalog = BytesIO()
    write_mo(compiled_catalog, read_catalog(language))
    compiled_catalog.seek(0)
    return Translations(compiled_catalog)


def _fill_placeholders(message: str, values: Mapping[str, object]) -> str:
    numbers = {name: format_number(value) for name, value in values.items() if type(value) is int}
    return message.format_map({**values, **numbers})


def _(message: str, /, **values: object) -> str:
    return _fill_placeholders(_load_translations(get_language()).gettext(message), values)


def pgettext(context: str, message: str, /, **values: object) -> str:
    """For a short `message` whose translation depends on its `context`."""
    translation = _load_translations(get_language()).pgettext(context, message)
    return _fill_placeholders(translation, values)


def ngettext(singular: str, plural: str, count: int, /, **values: object) -> str:
    """`count` selects the form and fills `{count}`."""
    message = _load_translations(get_language()).ngettext(singular, plural, count)
    return _fill_placeholders(message, {"count": count, **values})


def lazy_gettext(message: str, /, **values: object) -> str:
    """For a text that is defined at import: it is translated each time it is converted to str."""
    return cast(str, LazyProxy(_, message, enable_cache=False, **values))


def mark_message(message: str) -> str:
    """Put `message` in the catalogs, for a later `_(message, ...)` that has its values."""
    return message


def format_number(number: int | Decimal) -> str:
    return format_decimal(number, format="#,##0.####", locale=get_locale())
