"""The publishing side of the event bus: Redis carries socket events between processes."""

from collections.abc import Iterable
from functools import cache
from uuid import UUID

import structlog
from pydantic import BaseModel
from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.schemas import SocketFrame
from ourela.core.settings import get_settings

logger = structlog.get_logger()

QUEUED_EVENTS_KEY = "queued_events"


class Event(BaseModel):
    """An audience, with a serialized `frame` or a `signal`. With neither, it is reauthenticated."""

    frame: str | None = None
    signal: tuple[str, UUID] | None = None
    member_ids: set[UUID] | None
    excluded_member_ids: set[UUID] = set()
    excluded_channel_id: UUID | None = None
    viewed_channel_id: UUID | None = None
    plan_ids: set[UUID] = set()
    module: str | None = None
    language: str | None = None


@cache
def get_redis() -> Redis:
    pool = BlockingConnectionPool.from_url(
        get_settings().redis_url,
        timeout=1,
        socket_connect_timeout=1,
        socket_timeout=2,
        retry=Retry(NoBackoff(), retries=1),
    )
    return Redis.from_pool(pool)


async def close_redis() -> None:
    await get_redis().aclose()
    get_redis.cache_clear()


def get_event_channel() -> str:
    return f"{get_settings().redis_prefix}events"


def queue_frame(
    session: AsyncSession,
    frame: SocketFrame,
    *,
    member_ids: Iterable[UUID] | None,
    excluded_member_ids: Iterable[UUID] = (),
    excluded_channel_id: UUID | None = None,
    viewed_channel_id: UUID | None = None,
    plan_ids: Iterable[UUID] = (),
    module: str | None = None,
    language: str | None = None,
) -> None:
    """Send `frame` after `session` commits.

    The audience is `member_ids`, or every connected member for None, less `excluded_member_ids`,
    the sockets that are viewing `excluded_channel_id` and the members whose plan lacks `module`.
    `viewed_channel_id` narrows it to the sockets that are viewing that channel, `plan_ids` to the
    members whom those plans admit, and `language` to the members who use it.
    """
    event = Event(
        frame=frame.model_dump_json(),
        member_ids=None if member_ids is None else set(member_ids),
        excluded_member_ids=set(excluded_member_ids),
        excluded_channel_id=excluded_channel_id,
        viewed_channel_id=viewed_channel_id,
        plan_ids=set(plan_ids),
        module=module,
        language=language,
    )
    session.info.setdefault(QUEUED_EVENTS_KEY, []).append(event)


def queue_signal(
    session: AsyncSession, name: str, subject_id: UUID, *, member_ids: set[UUID] | None, module: str
) -> None:
    """After `session` commits, run the signal's handler in each process, for its own sockets."""
    event = Event(signal=(name, subject_id), member_ids=member_ids, module=module)
    session.info.setdefault(QUEUED_EVENTS_KEY, []).append(event)


def queue_reauthentication(session: AsyncSession, member_ids: Iterable[UUID] | None) -> None:
    """After `session` commits, reload the session, status and plan of these members' sockets."""
    event = Event(member_ids=None if member_ids is None else set(member_ids))
    session.info.setdefault(QUEUED_EVENTS_KEY, []).append(event)


async def publish_queued_events(session: AsyncSession) -> None:
    """Publish in order. A failure is only logged: the data is committed and clients catch up."""
    events: list[Event] = session.info.pop(QUEUED_EVENTS_KEY, [])
    if not events:
        return
    pipeline = get_redis().pipeline(transaction=False)
    channel = get_event_channel()
    for event in events:
        pipeline.publish(channel, event.model_dump_json())
    try:
        await pipeline.execute()
    except RedisError as error:
        logger.error("event_publish_failed", event_count=len(events), error=str(error))
