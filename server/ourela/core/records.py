"""Access to a member's own records, and idempotent creation."""

from collections.abc import Mapping, Sequence
from functools import cache
from hashlib import sha256
from typing import Any, TypeVar
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, bindparam, cast, column, literal
from sqlmodel import SQLModel, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from ourela.core.errors import ConflictError, NotFoundError
from ourela.core.schemas import RequestModel

RecordT = TypeVar("RecordT", bound=SQLModel)


@cache
def _select_records(
    model: type[RecordT], filter_names: tuple[str, ...], order_names: tuple[str, ...] = ()
) -> SelectOfScalar[RecordT]:
    """Each of `filter_names` is a column and a bind parameter."""
    statement = select(model).filter_by(**{name: bindparam(name) for name in filter_names})
    return statement.order_by(*(getattr(model, name) for name in order_names))


async def load_records(
    session: AsyncSession, model: type[RecordT], *, order_by: tuple[str, ...], **filters: UUID
) -> list[RecordT]:
    """Return the rows whose columns equal `filters`, such as `order_id=…`."""
    statement = _select_records(model, tuple(filters), order_by)
    return list(await session.exec(statement, params=filters))


async def get_record(
    session: AsyncSession, model: type[RecordT], record_id: UUID, *, for_update: bool = False
) -> RecordT:
    """Return a row that no member owns, or raise NotFoundError."""
    lock_mode = {"key_share": True} if for_update else None
    record = await session.get(
        model, record_id, with_for_update=lock_mode, populate_existing=for_update
    )
    if record is None:
        raise NotFoundError(model=model.__name__, record_id=record_id)
    return record


async def get_own_record(
    session: AsyncSession,
    model: type[RecordT],
    *,
    member_id: UUID,
    record_id: UUID,
    for_update: bool = False,
) -> RecordT:
    """Return the row, or raise NotFoundError if it is absent or another member owns it."""
    statement = _select_records(model, ("id", "member_id"))
    if for_update:
        statement = statement.with_for_update().execution_options(populate_existing=True)
    parameters = {"id": record_id, "member_id": member_id}
    record: RecordT | None = (await session.exec(statement, params=parameters)).first()
    if record is None:
        raise NotFoundError(model=model.__name__, record_id=record_id, member_id=member_id)
    return record


async def acquire_lock(session: AsyncSession, key: str) -> None:
    """Serialize transactions on `key` where there is no row to lock yet."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def calculate_request_digest(body: RequestModel) -> str:
    return sha256(body.model_dump_json().encode()).hexdigest()


async def find_repeated_create(
    session: AsyncSession,
    model: type[RecordT],
    *,
    member_id: UUID,
    record_id: UUID,
    request_digest: str,
) -> RecordT | None:
    """Return the row that an identical create already stored, or None for a new `record_id`.

    `model` needs `member_id` and `request_digest` columns. Raises ConflictError when
    `record_id` exists with other content or another owner.
    """
    await acquire_lock(session, str(record_id))
    record: Any = await session.get(model, record_id)
    if record is None:
        return None
    if record.member_id != member_id or record.request_digest != request_digest:
        raise ConflictError(model=model.__name__, record_id=record_id)
    existing: RecordT = record
    return existing


async def delete_record(session: AsyncSession, model: type[RecordT], record_id: UUID) -> None:
    """Delete a row that no member owns. Does nothing if it is already deleted."""
    await session.exec(delete(model).filter_by(id=record_id))


async def update_rows(
    session: AsyncSession, model: type[RecordT], rows: Sequence[Mapping[str, object]]
) -> None:
    """Update `rows` by their `id` in one statement. Objects that `session` holds stay as loaded."""
    table = SQLModel.metadata.tables[str(model.__tablename__)]
    source = (
        func.json_to_recordset(cast(literal(to_json(rows).decode()), JSON))
        .table_valued(*(column(name, table.c[name].type) for name in rows[0]))
        .render_derived(with_types=True)
    )
    values = {name: source.c[name] for name in rows[0] if name != "id"}
    await session.exec(update(table).where(table.c.id == source.c.id).values(values))
