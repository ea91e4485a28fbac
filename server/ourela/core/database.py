"""Engines and sessions: autocommit for reads, one transaction for each write."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache
from typing import Annotated, Any

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core import driver
from ourela.core.events import publish_queued_events
from ourela.core.idle_ping import add_idle_ping
from ourela.core.settings import get_settings

Row = driver.Row


def _create_engine(**options: Any) -> AsyncEngine:
    settings = get_settings()
    engine = create_async_engine(
        settings.sqlalchemy_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_use_lifo=True,
        pool_timeout=driver.POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args=driver.CONNECTION_ARGUMENTS,
        **options,
    )
    add_idle_ping(engine.sync_engine)
    return engine


@cache
def get_read_engine() -> AsyncEngine:
    return _create_engine(isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True)


@cache
def get_write_engine() -> AsyncEngine:
    return _create_engine()


async def dispose_engines() -> None:
    await get_read_engine().dispose()
    await get_write_engine().dispose()
    await driver.close_pool()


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
    session = open_read_session()
    try:
        yield session
    finally:
        # A session that only `fetch_rows` used has no connection to release.
        if session.in_transaction():
            await session.close()


async def _provide_transaction() -> AsyncIterator[AsyncSession]:
    async with open_transaction() as session:
        yield session


# scope="function" commits and releases the connection before the response is sent.
ReadSession = Annotated[AsyncSession, Depends(_provide_read_session, scope="function")]
WriteSession = Annotated[AsyncSession, Depends(_provide_transaction, scope="function")]


async def fetch_rows(
    session: AsyncSession, statement: driver.Statement, **parameters: Any
) -> list[Row]:
    """Run `statement` without the ORM and return its rows keyed by column label.

    `parameters` fill the statement's `bindparam`s, and enum columns come back as strings.
    Build a statement once and reuse it: each statement object is compiled at its first use.
    """
    if session.bind is get_read_engine():
        return await driver.run_pooled_statement(statement, parameters)
    await session.flush()
    connection = await (await session.connection()).get_raw_connection()
    driver_connection: Any = connection.driver_connection
    return await driver.run_statement(driver_connection, statement, parameters)


async def fetch_row(
    session: AsyncSession, statement: driver.Statement, **parameters: Any
) -> Row | None:
    rows = await fetch_rows(session, statement, **parameters)
    return rows[0] if rows else None
