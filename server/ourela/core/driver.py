"""Runs statements that return rows on psycopg directly.

SQLAlchemy still builds and compiles them, once each. Skipping its session and result layers
saves about a third of the CPU time of a list request.
"""

from functools import cache, lru_cache
from typing import Any

import psycopg
from psycopg.rows import dict_row
from psycopg_pool import AsyncConnectionPool
from sqlalchemy import CompoundSelect, Insert, Select
from sqlalchemy.dialects.postgresql import psycopg as psycopg_dialect
from sqlalchemy.sql.compiler import SQLCompiler

from ourela.core.settings import get_settings

Row = dict[str, Any]
Statement = Select[Any] | CompoundSelect[Any] | Insert

POOL_TIMEOUT_SECONDS = 5
CONNECTION_ARGUMENTS = {
    "connect_timeout": 5,
    # The default random_page_cost assumes a spinning disk, and prefers table scans to key lookups.
    "options": "-c timezone=UTC -c jit=off -c random_page_cost=1.1",
}

_dialect = psycopg_dialect.dialect()  # type: ignore[no-untyped-call]


@cache
def _get_pool() -> AsyncConnectionPool:
    settings = get_settings()
    return AsyncConnectionPool(
        settings.database_url,
        kwargs={"autocommit": True, **CONNECTION_ARGUMENTS},
        min_size=1,
        max_size=settings.database_pool_size,
        timeout=POOL_TIMEOUT_SECONDS,
        # The pool's backoff would grow with an outage. After this, the next request reconnects.
        reconnect_timeout=2,
        open=False,
    )


async def close_pool() -> None:
    await _get_pool().close()
    _get_pool.cache_clear()


@lru_cache(maxsize=512)
def _compile_statement(statement: Statement) -> SQLCompiler:
    return statement.compile(dialect=_dialect)


async def run_statement(
    connection: psycopg.AsyncConnection[Any], statement: Statement, parameters: Row
) -> list[Row]:
    expanded = _compile_statement(statement).construct_expanded_state(parameters)
    cursor = connection.cursor(row_factory=dict_row)
    # A statement opts out of psycopg's automatic preparation with the `prepare=False` option.
    prepare = statement.get_execution_options().get("prepare")
    await cursor.execute(expanded.statement, expanded.parameters, prepare=prepare)
    return await cursor.fetchall()


async def run_pooled_statement(statement: Statement, parameters: Row) -> list[Row]:
    """Run `statement` on an autocommit connection, which is held for this query only."""
    pool = _get_pool()
    if pool.closed:
        await pool.open()
    connection = await pool.getconn()
    try:
        return await run_statement(connection, statement, parameters)
    except psycopg.OperationalError:
        if not connection.broken:
            raise
    finally:
        await pool.putconn(connection)
    # After a restart of PostgreSQL every idle connection is broken. Replace them and try again.
    await pool.check()
    async with pool.connection() as connection:
        return await run_statement(connection, statement, parameters)
