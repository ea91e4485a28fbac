"""Substring search that ignores case, accents and word order."""

import re
from typing import Annotated, Any

from anyascii import anyascii
from fastapi import Query
from sqlalchemy import ColumnElement, and_, func, true
from sqlmodel.sql.expression import Select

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


def apply_search(statement: Select[Any], search_text: Any, query: str) -> Select[Any]:
    """Without a `query`, return `statement` itself, whose compiled form is then reused."""
    return statement.where(build_search_condition(search_text, query)) if query else statement


def build_scan_condition(columns: list[Any], query: str) -> ColumnElement[bool]:
    """Like `build_search_condition`, for plain `columns` of a table small enough to scan."""
    text = func.unaccent(func.concat_ws(" ", *columns))
    words = query.replace("\x00", "").split()
    return and_(true(), *(text.ilike(func.unaccent(_build_like_pattern(word))) for word in words))


def build_word_list(*parts: str | None) -> str:
    """Fold `parts` into letters and digits, with a space before each word.

    `LIKE '% prefix%'` then finds the words that start with a prefix.
    """
    return "".join(f" {word}" for word in re.findall("[a-z0-9]+", normalize_search_text(*parts)))


def build_word_list_column(*columns: Any) -> ColumnElement[str]:
    """`build_word_list` as a SQL expression, for a table small enough to scan."""
    text = func.lower(func.unaccent(func.concat_ws(" ", "", *columns)))
    return func.regexp_replace(text, "[^a-z0-9]+", " ", "g")
