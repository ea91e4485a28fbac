"""Substring search that ignores case, accents and word order."""

from typing import Annotated, Any

from anyascii import anyascii
from fastapi import Query
from sqlalchemy import ColumnElement, and_, func, true

SearchQuery = Annotated[str, Query(max_length=200, description="Ignores case and accents.")]


def normalize_search_text(*parts: str | None) -> str:
    """Fold `parts` into the form that a `search_text` column stores."""
    return " ".join(anyascii(" ".join(filter(None, parts))).lower().split())


def _build_like_pattern(text: str) -> str:
    escaped = text.replace("\\", "\\\\").replace("%", r"\%").replace("_", r"\_")
    return f"%{escaped}%"


def build_search_pattern(query: str) -> str:
    """Return the LIKE pattern that finds `query` literally inside a `search_text` column."""
    text = normalize_search_text(query.replace("\x00", ""))
    return _build_like_pattern(text)


def build_search_condition(search_text: Any, query: str) -> ColumnElement[bool]:
    """Match the rows whose `search_text` column holds every word of `query`."""
    words = normalize_search_text(query.replace("\x00", "")).split()
    return and_(true(), *(search_text.like(build_search_pattern(word)) for word in words))


def build_scan_condition(columns: list[Any], query: str) -> ColumnElement[bool]:
    """Like `build_search_condition`, for plain `columns` of a table small enough to scan."""
    text = func.unaccent(func.concat_ws(" ", *columns))
    words = query.replace("\x00", "").split()
    return and_(true(), *(text.ilike(func.unaccent(_build_like_pattern(word))) for word in words))
