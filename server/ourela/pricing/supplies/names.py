"""Names of supplies, categories and products."""

import re
import unicodedata
from collections.abc import Iterable
from typing import Annotated

from pydantic import AfterValidator, Field

from ourela.core.i18n import _
from ourela.core.validation_messages import REQUIRED_MESSAGE

MAX_NAME_LENGTH = 80

# XML, and so an exported spreadsheet, cannot hold these.
_ILLEGAL_CHARACTERS = re.compile("[\x00-\x1f\ufffe\uffff]")


def normalize_name(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", text).split())


def build_name_key(name: str) -> str:
    """Return the form in which two supply names are compared."""
    return normalize_name(name).casefold()


def index_spellings(names: Iterable[str | None]) -> dict[str, str]:
    """Map the key of each of `names` to its spelling."""
    return {build_name_key(name): name for name in names if name}


def resolve_spelling(name: str | None, spellings: dict[str, str]) -> str | None:
    """Return the spelling of `name` in `spellings`, to which a new name is added."""
    return name and spellings.setdefault(build_name_key(name), name)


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
