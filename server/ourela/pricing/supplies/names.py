"""Names of supplies, categories and products."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from typing import Annotated

from babel.lists import format_list
from pydantic import AfterValidator, Field

from ourela.core.errors import RuleError
from ourela.core.i18n import _, get_locale, ngettext
from ourela.core.validation_messages import REQUIRED_MESSAGE

MAX_NAME_LENGTH = 80
MAX_LISTED_NAMES = 5

# XML, and so an exported spreadsheet, cannot hold these.
_ILLEGAL_CHARACTERS = re.compile("[\x00-\x1f\ufffe\uffff]")


def normalize_name(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", text).split())


def build_name_key(name: str) -> str:
    """Return the form in which two supply names are compared."""
    return normalize_name(name).casefold().replace("’", "'").replace("‘", "'")


def index_spellings(names: Iterable[str | None]) -> dict[str, str]:
    """Map the key of each of `names` to its spelling."""
    return {build_name_key(name): name for name in names if name}


def resolve_spelling(name: str | None, spellings: dict[str, str]) -> str | None:
    """Return the spelling of `name` in `spellings`, to which a new name is added."""
    return name and spellings.setdefault(build_name_key(name), name)


def format_names(names: Sequence[str]) -> str:
    labels = list(names[:MAX_LISTED_NAMES])
    if len(names) > len(labels):
        labels.append(_("{count} more", count=len(names) - len(labels)))
    return format_list(labels, locale=get_locale())


def reject_deletion_in_use(code: str, name: str, product_names: Sequence[str]) -> None:
    """Refuse to delete the supply or component `name`, unless `product_names` is empty."""
    if product_names:
        message = ngettext(
            "{name} is used in {products}. Remove it from that product first.",
            "{name} is used in {products}. Remove it from those products first.",
            len(product_names),
            name=name,
            products=format_names(product_names),
        )
        raise RuleError(code, message, product_count=len(product_names))


def _validate_optional_name(text: str | None) -> str | None:
    name = normalize_name(text or "")
    if _ILLEGAL_CHARACTERS.search(name):
        raise ValueError(_("This contains a character that can’t be saved."))
    return name or None


def _validate_required_name(text: str) -> str:
    name = _validate_optional_name(text)
    if name is None:
        raise ValueError(REQUIRED_MESSAGE)
    return name


SingleLineName = Annotated[
    str, Field(min_length=1, max_length=MAX_NAME_LENGTH), AfterValidator(_validate_required_name)
]
CategoryName = Annotated[
    str | None, Field(max_length=MAX_NAME_LENGTH), AfterValidator(_validate_optional_name)
]
