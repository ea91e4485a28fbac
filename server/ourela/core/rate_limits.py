"""Rate limits, counted in PostgreSQL so that they hold across processes and without Redis."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

from babel.dates import format_timedelta
from sqlalchemy import text
from sqlmodel import Field, SQLModel, col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.database import open_transaction
from ourela.core.errors import RateLimitError
from ourela.core.i18n import _, get_locale
from ourela.core.signing import calculate_keyed_hash


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    key: str = Field(primary_key=True)
    event_count: int
    expires_at: datetime


# As text, because SQLAlchemy compiles an ON CONFLICT construct again for every execution.
_COUNT_EVENT = text("""
    INSERT INTO rate_limit_counters AS counter (key, event_count, expires_at)
    VALUES (:key, 1, :window_end)
    ON CONFLICT (key) DO UPDATE SET
        event_count = CASE WHEN counter.expires_at > :now THEN counter.event_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > :now THEN counter.expires_at
            ELSE :window_end END
    RETURNING event_count, expires_at
""")


@dataclass(frozen=True)
class RateLimit:
    """At most `max_events` for one subject in a `window` that opens at the first event."""

    name: str
    max_events: int
    window: timedelta
    message: str

    async def consume(self, session: AsyncSession, subject: object) -> None:
        """Count one event for `subject`, or raise RateLimitError. A rollback uncounts it."""
        now = get_now()
        parameters = {"key": self._build_key(subject), "now": now, "window_end": now + self.window}
        connection = await session.connection()
        event_count, expires_at = (await connection.execute(_COUNT_EVENT, parameters)).one()
        if event_count > self.max_events:
            raise self._build_error(expires_at)

    async def consume_attempt(self, subject: object) -> None:
        """Count in a separate transaction, so that an attempt that then fails stays counted.

        Call this before the request's first query, which would hold a second connection.
        """
        async with open_transaction() as session:
            await self.consume(session, subject)

    def _build_error(self, expires_at: datetime) -> RateLimitError:
        seconds = max(ceil((expires_at - get_now()).total_seconds()), 1)
        rounded_up = timedelta(seconds=seconds if seconds < 60 else ceil(seconds / 60) * 60)
        delay = format_timedelta(rounded_up, threshold=1, locale=get_locale())
        return RateLimitError(
            " ".join([str(self.message), _("Try again in {delay}.", delay=delay)]),
            retry_after_seconds=seconds,
        )

    async def reset(self, session: AsyncSession, subject: object) -> None:
        await session.exec(delete(RateLimitCounter).filter_by(key=self._build_key(subject)))

    def _build_key(self, subject: object) -> str:
        # Hashed, because a subject can be a client's IP address.
        return calculate_keyed_hash(f"{self.name}:{subject}")


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) < get_now()))
