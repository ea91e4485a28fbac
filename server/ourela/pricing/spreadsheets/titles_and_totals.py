"""Finds the rows of a table that are not supplies: section titles, notes and totals."""

import re
from collections.abc import Mapping

from ourela.core.search import normalize_search_text
from ourela.pricing.spreadsheets.schemas import Meaning
from ourela.spreadsheets.files import format_cell
from ourela.spreadsheets.tables import MAX_HEADING_LENGTH, Table

_SIZE_MEANINGS = {Meaning.UNIT, Meaning.QUANTITY}
_PRICE_MEANINGS = {Meaning.PRICE_PAID, Meaning.UNIT_PRICE}
_TOTAL_WORD = (
    r"(?:(?:sub|sous|grand)\W?)?(?:total|totals|totais|totales|totaux|sum|soma|suma|somme)"
    r"(?: geral| general)?|(?:gesamt|zwischen)?summe|gesamt"
)
_TOTAL_PATTERN = re.compile(rf"\W*(?:{_TOTAL_WORD})\W*")
# As in "Total fabrics" and "Fabric subtotal".
_SECTION_TOTAL_PATTERN = re.compile(rf"\W*(?:{_TOTAL_WORD})\b.+|.+\b(?:{_TOTAL_WORD})\W*")


def _is_title_or_total(
    texts: list[str], filled_meanings: set[Meaning], mapped_meanings: set[Meaning]
) -> bool:
    """`texts` are the row's non-empty cells, and `filled_meanings` those of their columns."""
    label = normalize_search_text(texts[0])
    if _TOTAL_PATTERN.fullmatch(label):
        return True
    # As a row of units under the headings.
    if Meaning.NAME not in filled_meanings and not re.search(r"\d", "".join(texts)):
        return True
    # Without these columns, a name alone is a supply that lacks only its price.
    if not mapped_meanings & _SIZE_MEANINGS or not mapped_meanings & _PRICE_MEANINGS:
        return False
    if len(texts) == 1 or filled_meanings <= _PRICE_MEANINGS:
        return True
    has_size = mapped_meanings & _SIZE_MEANINGS <= filled_meanings
    return not has_size and bool(_SECTION_TOTAL_PATTERN.fullmatch(label))


def find_titles_and_totals(table: Table, indexes: Mapping[Meaning, int]) -> dict[int, str]:
    """Map the number of each such row to its first text."""
    labels = {}
    mapped_meanings = set(indexes)
    for number, cells in table.rows.items():
        texts = [format_cell(cell) for cell in cells if cell != ""]
        filled_meanings = {
            meaning for meaning, index in indexes.items() if table.get_cell(number, index) != ""
        }
        if filled_meanings and _is_title_or_total(texts, filled_meanings, mapped_meanings):
            labels[number] = texts[0][:MAX_HEADING_LENGTH]
    return labels
