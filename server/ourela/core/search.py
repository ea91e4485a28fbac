"""Substring search that ignores case and accents."""

from typing import Annotated

from anyascii import anyascii
from fastapi import Query

SearchQuery = Annotated[str, Query(max_length=200, description="Ignores case and accents.")]


def normalize_search_text(*parts: str | None) -> str:
    """Fold `parts` into the form that a `search_text` column stores."""
    return " ".join(anyascii(" ".join(filter(None, parts))).lower().split())


def build_search_pattern(query: str) -> str:
    """Return the LIKE pattern that finds `query` literally inside a `search_text` column."""
    text = normalize_search_text(query.replace("\x00", ""))
    escaped = text.replace("\\", "\\\\").replace("%", r"\%").replace("_", r"\_")
    return f"%{escaped}%"
