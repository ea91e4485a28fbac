"""Keyset pagination: the time to read a page does not depend on its depth."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Annotated, Any, Generic, TypeVar
from weakref import WeakKeyDictionary

from fastapi import Query
from pydantic import BaseModel, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import TypeDecorator, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.reads import convert_rows
from ourela.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100

Cursor = Annotated[str | None, Query(description="The `nextCursor` of the previous page.")]
PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]

ItemT = TypeVar("ItemT", bound=BaseModel)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def _get_python_type(column: Any) -> Any:
    column_type = column.type
    if isinstance(column_type, TypeDecorator):
        column_type = column_type.impl_instance
    return column_type.python_type


class PageQuery(Generic[ItemT]):
    """The item model and the order of a list.

    `sort_columns` must be not null and unique as a tuple, so the last is usually the primary key.
    """

    def __init__(
        self, item_model: type[ItemT], sort_columns: Sequence[Any], *, descending: bool = False
    ) -> None:
        self._item_model = item_model
        self._page_model: type[Page[ItemT]] = Page[item_model]  # type: ignore[valid-type]
        self._descending = descending
        self._sort_key = tuple_(*sort_columns)
        self._ordering = [column.desc() if descending else column for column in sort_columns]
        self._cursor_columns = [
            column.label(f"cursor_{index}") for index, column in enumerate(sort_columns)
        ]
        # By statement and limit. An entry lasts as long as its statement.
        self._page_statements: WeakKeyDictionary[Select[Any], dict[int, Any]] = WeakKeyDictionary()
        cursor_types = tuple(_get_python_type(column) for column in sort_columns)
        self._cursor_adapter: TypeAdapter[Any] = TypeAdapter(tuple[cursor_types])  # type: ignore[valid-type]

    async def fetch_page(
        self,
        session: AsyncSession,
        statement: Select[Any],
        *,
        cursor: str | None,
        limit: int,
        **parameters: Any,
    ) -> Page[ItemT]:
        """Return the `limit` rows of the column select `statement` that follow `cursor`."""
        if cursor:
            last_key = self._decode_cursor(cursor)
            statement = statement.where(
                self._sort_key < last_key if self._descending else self._sort_key > last_key
            )
        page_statement = self._build_page_statement(statement, limit)
        rows = (await session.exec(page_statement, params=parameters)).all()
        return self._page_model(
            items=convert_rows(self._item_model, rows[:limit]),
            next_cursor=self._encode_cursor(rows[limit - 1]) if len(rows) > limit else None,
        )

    def _build_page_statement(self, statement: Select[Any], limit: int) -> Any:
        """Reused for a reused `statement`, so that SQLAlchemy hashes it only once."""
        by_limit = self._page_statements.setdefault(statement, {})
        if limit not in by_limit:
            with_cursor = statement.add_columns(*self._cursor_columns)
            by_limit[limit] = with_cursor.order_by(*self._ordering).limit(limit + 1)
        return by_limit[limit]

    def _encode_cursor(self, row: Sequence[Any]) -> str:
        return urlsafe_b64encode(to_json(row[-len(self._cursor_columns) :])).decode()

    def _decode_cursor(self, cursor: str) -> Any:
        try:
            return self._cursor_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise RuleError(
                "invalid", _("This list has changed. Please refresh it."), field="cursor"
            ) from error
