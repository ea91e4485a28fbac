"""Read markers, written in batches.

Every member with a room open reports each new message as read. Reports that arrive within
BATCH_WINDOW_SECONDS share one transaction.
"""

import asyncio
from collections import defaultdict
from dataclasses import dataclass
from itertools import groupby
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    TableValuedAlias,
    Uuid,
    literal,
)
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import filter_participant_ids
from ourela.community.chat.models import (
    Channel,
    ChannelState,
    Message,
)
from ourela.community.chat.unread_queries import (
    list_unread_frames,
)
from ourela.core.clock import get_now
from ourela.core.database import open_transaction
from ourela.core.errors import NotFoundError
from ourela.core.events import queue_frame
from ourela.notifications.models import Category, Notification

BATCH_WINDOW_SECONDS = 0.05


@dataclass(frozen=True)
class ReadReport:
    """The fields of a ChannelReadFrame, and its sender."""

    member_id: UUID
    sequence: int | None = None
    from_sequence: int = 0


def _build_seen_table(channel: Channel, reports: list[ReadReport]) -> TableValuedAlias:
    """One row for each report: the `first` and `last` sequence that `member_id` has seen."""
    last_sequences = [
        channel.revision if report.sequence is None else min(report.sequence, channel.revision)
        for report in reports
    ]
    rows = func.unnest(
        literal([report.member_id for report in reports], ARRAY(Uuid)),
        literal([report.from_sequence for report in reports], ARRAY(BigInteger)),
        literal(last_sequences, ARRAY(BigInteger)),
    )
    return rows.table_valued("member_id", "first", "last").render_derived("seen")


async def _advance_markers(session: AsyncSession, channel_id: UUID, seen: TableValuedAlias) -> None:
    # Sorted, so that concurrent batches lock their rows in the same order.
    rows = (
        select(seen.c.member_id, literal(channel_id), func.max(seen.c.last))
        .group_by(seen.c.member_id)
        .order_by(seen.c.member_id)
    )
    statement = insert(ChannelState).from_select(["member_id", "channel_id", "read_sequence"], rows)
    read_sequence = func.greatest(ChannelState.read_sequence, statement.excluded.read_sequence)
    await session.exec(
        statement.on_conflict_do_update(
            index_elements=["member_id", "channel_id"], set_={"read_sequence": read_sequence}
        )
    )


async def _mark_notifications_read(
    session: AsyncSession, channel_id: UUID, seen: TableValuedAlias
) -> None:
    await session.exec(
        update(Notification)
        .where(col(Notification.member_id) == seen.c.member_id, col(Notification.read_at).is_(None))
        .where(col(Message.id) == Notification.subject_id, col(Message.channel_id) == channel_id)
        .where(col(Message.sequence) <= seen.c.last)
        .where(or_(Notification.category != Category.MENTIONS, Message.sequence >= seen.c.first))
        .values(read_at=get_now())
        .execution_options(synchronize_session=False)
    )


async def mark_channel_read(
    session: AsyncSession, channel_id: UUID, reports: list[ReadReport]
) -> set[UUID]:
    """Apply the reports of the channel's members, and return the ids of those members."""
    # The share lock keeps the channel from being deleted, and does not delay a send.
    channel = await session.get(
        Channel, channel_id, with_for_update={"key_share": True, "read": True}
    )
    if channel is None:
        return set()
    reader_ids = {report.member_id for report in reports}
    member_ids = await filter_participant_ids(session, channel, reader_ids)
    reports = [report for report in reports if report.member_id in member_ids]
    seen = _build_seen_table(channel, reports)
    await _advance_markers(session, channel_id, seen)
    await _mark_notifications_read(session, channel_id, seen)
    frames = await list_unread_frames(session, channel_id, member_ids)
    # Members who have read everything get equal frames, which one event can carry.
    for frame, recipient_ids in groupby(frames, key=lambda member_id: frames[member_id]):
        queue_frame(session, frame, member_ids=recipient_ids)
    return member_ids


class ReadBatcher:
    def __init__(self) -> None:
        self._reports: defaultdict[UUID, list[ReadReport]] = defaultdict(list)
        self._tasks: dict[UUID, asyncio.Task[set[UUID]]] = {}

    async def submit_report(self, channel_id: UUID, report: ReadReport) -> None:
        """Return after the commit. Raise NotFoundError for another member's channel."""
        self._reports[channel_id].append(report)
        if channel_id not in self._tasks:
            self._tasks[channel_id] = asyncio.create_task(self._write_batch(channel_id))
        if report.member_id not in await asyncio.shield(self._tasks[channel_id]):
            raise NotFoundError(member_id=report.member_id, channel_id=channel_id)

    async def _write_batch(self, channel_id: UUID) -> set[UUID]:
        await asyncio.sleep(BATCH_WINDOW_SECONDS)
        del self._tasks[channel_id]
        reports = self._reports.pop(channel_id)
        async with open_transaction() as session:
            return await mark_channel_read(session, channel_id, reports)


read_batcher = ReadBatcher()
