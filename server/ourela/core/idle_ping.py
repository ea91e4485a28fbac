"""`pool_pre_ping` for idle connections only, which saves a busy server a round trip per write."""

from time import monotonic
from typing import Any

import psycopg
from sqlalchemy import Engine, event
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry

MAX_IDLE_SECONDS = 0.5


def add_idle_ping(engine: Engine) -> None:
    @event.listens_for(engine, "checkin")
    def record_idle_start(connection: Any, entry: ConnectionPoolEntry) -> None:
        entry.info["idle_since"] = monotonic()

    @event.listens_for(engine, "checkout")
    def ping_if_idle(connection: Any, entry: ConnectionPoolEntry, proxy: Any) -> None:
        now = monotonic()
        if now - entry.info.pop("idle_since", now) < MAX_IDLE_SECONDS:
            return
        try:
            engine.dialect.do_ping(connection)
        except psycopg.Error as error:
            # The pool replaces its connections and repeats the checkout.
            raise InvalidatePoolError from error
