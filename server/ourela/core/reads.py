"""Column selects whose rows become models. Each column is labelled with its field's name."""

from collections.abc import Iterable, Sequence
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Date,
    String,
    Uuid,
    any_,
    bindparam,
    literal,
    literal_column,
)
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.core.errors import NotFoundError

ModelT = TypeVar("ModelT", bound=BaseModel)

# Parameters of statements that are built at import: building one costs more than running it.
MEMBER_ID = bindparam("member_id", type_=Uuid)
CURRENCY = bindparam("currency", type_=String)
TODAY = bindparam("today", type_=Date)
START = bindparam("start", type_=Date)
END = bindparam("end", type_=Date)


def select_columns(*columns: Any) -> Select[Any]:
    """`select` for any number of columns; SQLModel's overloads type at most four."""
    return Select(*columns)


def build_row_limit(row_count: int) -> ColumnElement[int]:
    """A constant LIMIT. With a parameter, PostgreSQL plans a prepared statement at every use."""
    return literal_column(str(row_count), BigInteger)


def is_any_of(column: Any, ids: Iterable[UUID]) -> ColumnElement[bool]:
    """As `column.in_(ids)`, with one parameter: a statement takes at most 65,535."""
    condition: ColumnElement[bool] = column == any_(literal(list(ids), ARRAY(Uuid)))
    return condition


@cache
def _get_list_adapter(model: type[ModelT]) -> TypeAdapter[list[ModelT]]:
    return TypeAdapter(list[model])  # type: ignore[valid-type]


def convert_rows(model: type[ModelT], rows: Sequence[Any]) -> list[ModelT]:
    labels = rows[0]._fields if rows else ()
    records = [dict(zip(labels, row, strict=True)) for row in rows]
    return _get_list_adapter(model).validate_python(records)


async def fetch_all(
    session: AsyncSession, model: type[ModelT], statement: Select[Any], **parameters: Any
) -> list[ModelT]:
    return convert_rows(model, (await session.exec(statement, params=parameters)).all())


async def fetch_first(
    session: AsyncSession, model: type[ModelT], statement: Select[Any], **parameters: Any
) -> ModelT | None:
    return next(iter(await fetch_all(session, model, statement, **parameters)), None)


async def fetch_one(
    session: AsyncSession, model: type[ModelT], statement: Select[Any], **parameters: Any
) -> ModelT:
    """Raise NotFoundError if `statement` returns no row."""
    item = await fetch_first(session, model, statement, **parameters)
    if item is None:
        raise NotFoundError(model=model.__name__)
    return item
