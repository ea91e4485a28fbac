"""Engines and sessions: autocommit for reads, one transaction for each write."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache
from typing import Annotated, Any

from fastapi import Depends
from sqlalchemy import Executable
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.events import publish_queued_events
from ourela.core.settings import get_settings

Row = dict[str, Any]

# The default random_page_cost assumes a spinning disk, and prefers table scans to key lookups.
CONNECTION_OPTIONS = "-c timezone=UTC -c jit=off -c random_page_cost=1.1"


def _create_engine(**options: Any) -> AsyncEngine:
    settings = get_settings()
    return create_async_engine(
        settings.sqlalchemy_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=8,
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": CONNECTION_OPTIONS},
        **options,
    )


@cache
def get_read_engine() -> AsyncEngine:
    return _create_engine(isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True)


@cache
def get_write_engine() -> AsyncEngine:
    return _create_engine(pool_pre_ping=True)


async def dispose_engines() -> None:
    await get_read_engine().dispose()
    await get_write_engine().dispose()


def open_read_session() -> AsyncSession:
    return AsyncSession(get_read_engine())


@asynccontextmanager
async def open_transaction() -> AsyncIterator[AsyncSession]:
    """Commit on exit, then publish the events that were queued on the session."""
    async with AsyncSession(get_write_engine(), expire_on_commit=False) as session:
        yield session
        await session.commit()
    await publish_queued_events(session)


async def _provide_read_session() -> AsyncIterator[AsyncSession]:
    async with open_read_session() as session:
        yield session


async def _provide_transaction() -> AsyncIterator[AsyncSession]:
    async with open_transaction() as session:
        yield session


# scope="function" commits and releases the connection before the response is sent.
ReadSession = Annotated[AsyncSession, Depends(_provide_read_session, scope="function")]
WriteSession = Annotated[AsyncSession, Depends(_provide_transaction, scope="function")]


async def fetch_rows(session: AsyncSession, statement: Executable, **parameters: Any) -> list[Row]:
    """Run `statement` without the ORM and return its rows keyed by column label.

    `parameters` fill the statement's `bindparam`s. A statement that is built once and reused
    is faster than one built for each call.
    """
    if session.new or session.dirty or session.deleted:
        await session.flush()
    connection = await session.connection()
    result = await connection.execute(statement, parameters)
    labels = tuple(result.keys())
    return [dict(zip(labels, row, strict=True)) for row in result.all()]


async def fetch_row(session: AsyncSession, statement: Executable, **parameters: Any) -> Row | None:
    rows = await fetch_rows(session, statement, **parameters)
    return rows[0] if rows else None
