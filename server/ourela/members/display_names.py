"""The display name format."""

import re
import unicodedata

from ourela.core.i18n import _

# Control characters and the marks that reverse the direction of the text around a name.
_UNSAFE_CHARACTERS = re.compile(r"[\x01-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
# Letters and symbols whose glyph is empty.
_BLANK_CHARACTERS = "\u115f\u1160\u2800\u3164\uffa0"


def _is_visible(character: str) -> bool:
    return unicodedata.category(character)[0] in "LNPS" and character not in _BLANK_CHARACTERS


def normalize_display_name(text: str) -> str:
    """Return `text` on one line. Raises ValueError if it has no visible character."""
    name = " ".join(_UNSAFE_CHARACTERS.sub(" ", text).split())
    if not any(map(_is_visible, name)):
        raise ValueError(_("Enter a name that others can read."))
    return name
