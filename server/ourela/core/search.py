"""Substring search that ignores case, accents and word order."""

import re
from functools import lru_cache
from typing import Annotated, Any

from anyascii import anyascii
from fastapi import Query
from sqlalchemy import ColumnElement, and_, bindparam, func, true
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


def _build_word_patterns(query: str) -> list[str]:
    return list(map(_build_like_pattern, normalize_search_text(query.replace("\x00", "")).split()))


def build_search_condition(search_text: Any, query: str) -> ColumnElement[bool]:
    """Match the rows whose `search_text` column holds every word of `query`."""
    return and_(true(), *map(search_text.like, _build_word_patterns(query)))


@lru_cache(maxsize=256)
def _filter_by_patterns(
    statement: Select[Any], search_text: Any, parameter_names: tuple[str, ...]
) -> Select[Any]:
    return statement.where(*(search_text.like(bindparam(name)) for name in parameter_names))


def apply_search(
    statement: Select[Any], search_text: Any, query: str
) -> tuple[Select[Any], dict[str, str]]:
    """`build_search_condition` for a reused `statement`: the select and its parameters.

    Queries with the same number of words share one select, which is built and compiled once.
    """
    patterns = {f"word_{index}": text for index, text in enumerate(_build_word_patterns(query))}
    return _filter_by_patterns(statement, search_text, tuple(patterns)), patterns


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
