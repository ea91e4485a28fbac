"""The username format."""

import re
import unicodedata
from collections.abc import Container
from itertools import count

from ourela.core.i18n import lazy_gettext
from ourela.core.search import normalize_search_text

USERNAME_PATTERN = re.compile(r"[\w.]{3,30}")
USERNAME_MESSAGE = lazy_gettext("Use 3 to 30 letters, digits, dots or underscores.")


def normalize_username(text: str) -> str:
    """Return the stored form: trimmed, lower case and NFC."""
    return unicodedata.normalize("NFC", text.strip().lower())


def is_valid_username(username: str) -> bool:
    return USERNAME_PATTERN.fullmatch(username) is not None


def generate_username(name: str, taken_usernames: Container[str]) -> str:
    """Return the first and last word of `name`, as in `rita.moura`, numbered if it is taken."""
    words = re.findall("[a-z0-9]+", normalize_search_text(name))
    stem = ".".join(words[:1] + words[1:][-1:])[:24]
    stem = stem if is_valid_username(stem) else f"maker{stem}"
    candidates = (f"{stem}{number}" if number > 1 else stem for number in count(1))
    return next(username for username in candidates if username not in taken_usernames)
