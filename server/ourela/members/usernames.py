"""The username format."""

import re
import unicodedata

from ourela.core.i18n import lazy_gettext

USERNAME_PATTERN = re.compile(r"[\w.]{3,30}")
USERNAME_MESSAGE = lazy_gettext("Use 3 to 30 letters, digits, dots or underscores.")


def normalize_username(text: str) -> str:
    """Return the stored form: trimmed, lower case and NFC."""
    return unicodedata.normalize("NFC", text.strip().lower())


def is_valid_username(username: str) -> bool:
    return USERNAME_PATTERN.fullmatch(username) is not None
