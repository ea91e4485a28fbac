"""Reads that return dictionaries. Superseded by `reads` and `pagination`."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Any

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Integer, Select, bindparam, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.pagination import _get_python_type

Row = dict[str, Any]


async def fetch_rows(session: AsyncSession, statement: Any, **parameters: Any) -> list[Row]:
    await session.flush()
    connection = await session.connection()
    return [dict(row) for row in (await connection.execute(statement, parameters)).mappings()]


async def fetch_row(session: AsyncSession, statement: Any, **parameters: Any) -> Row | None:
    rows = await fetch_rows(session, statement, **parameters)
    return rows[0] if rows else None


class RowPageQuery:
    """A column select, prepared for paging. Build it once and reuse it.

    `sort_columns` must be selected by `statement`, not null, and unique as a tuple, so the
    last is usually the primary key.
    """

    def __init__(
        self, statement: Select[Any], sort_columns: Sequence[Any], *, descending: bool = False
    ) -> None:
        self._sort_labels = [column.key for column in sort_columns]
        self._position_names = [f"position_{label}" for label in self._sort_labels]
        position_types = tuple(_get_python_type(column) for column in sort_columns)
        self._position_adapter: TypeAdapter[Any] = TypeAdapter(tuple[position_types])  # type: ignore[valid-type]

        ordering = [column.desc() if descending else column for column in sort_columns]
        self._first_page = statement.order_by(*ordering).limit(
            bindparam("row_limit", type_=Integer)
        )
        sort_key = tuple_(*sort_columns)
        position = tuple_(
            *(
                bindparam(name, type_=column.type)
                for name, column in zip(self._position_names, sort_columns, strict=True)
            )
        )
        self._next_page = self._first_page.where(
            sort_key < position if descending else sort_key > position
        )

    async def fetch_page(
        self, session: AsyncSession, *, cursor: str | None, limit: int, **parameters: Any
    ) -> Row:
        """Return `{"items", "next_cursor"}`, which a route's `response_model` serializes."""
        statement = self._first_page
        if cursor:
            statement = self._next_page
            parameters.update(zip(self._position_names, self._decode_cursor(cursor), strict=True))
        rows = await fetch_rows(session, statement, row_limit=limit + 1, **parameters)
        next_cursor = self._encode_cursor(rows[limit - 1]) if len(rows) > limit else None
        return {"items": rows[:limit], "next_cursor": next_cursor}

    def _encode_cursor(self, row: Row) -> str:
        return urlsafe_b64encode(to_json([row[label] for label in self._sort_labels])).decode()

    def _decode_cursor(self, cursor: str) -> Any:
        try:
            return self._position_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise RuleError(
                "invalid", "This list has changed. Please refresh it.", field="cursor"
            ) from error
