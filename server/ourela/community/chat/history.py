"""Reads of one channel's messages."""

from enum import Enum, auto
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Select, Text, bindparam, literal_column
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import case, cast, col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import IS_OWN_CHANNEL, IS_UNBLOCKED
from ourela.community.chat.json_columns import MESSAGE_JSON
from ourela.community.chat.models import Channel, Message
from ourela.community.chat.schemas import MessageResponse
from ourela.core.errors import NotFoundError
from ourela.core.reads import select_columns
from ourela.core.sql_json import build_json
from ourela.core.untyped_rows import fetch_row, fetch_rows

MAX_SEQUENCE = 2**53


class Direction(Enum):
    OLDER = auto()
    NEWER = auto()
    CHANGED = auto()


_MESSAGE = select_columns(MESSAGE_JSON.label("message")).where(
    col(Message.id) == bindparam("message_id")
)


@cache
def _build_page_statement(direction: Direction, limit: int) -> Select[Any]:
    # With a literal limit, PostgreSQL reuses the prepared plan instead of planning each request.
    row_limit = literal_column(str(limit), BigInteger)
    key = col(Message.revision if direction is Direction.CHANGED else Message.sequence)
    start = bindparam("position", type_=BigInteger)
    is_descending = direction is Direction.OLDER
    rows = (
        select_columns(MESSAGE_JSON.label("message"), key.label("key"))
        .where(col(Message.channel_id) == bindparam("channel_id"), IS_UNBLOCKED)
        .where(key < start if is_descending else key > start)
        .order_by(key.desc() if is_descending else key)
        .limit(row_limit)
        .subquery()
    )
    ordering = rows.c.key.desc() if is_descending else rows.c.key
    last_key = func.min(rows.c.key) if is_descending else func.max(rows.c.key)
    page = build_json(
        items=func.coalesce(
            func.json_agg(aggregate_order_by(rows.c.message, ordering)), func.json_build_array()
        ),
        next_cursor=case((func.count() == row_limit, cast(last_key, Text))),
        revision=Channel.revision,
    )
    page_text = select_columns(cast(page, Text)).select_from(rows).correlate(Channel)
    return select_columns(page_text.scalar_subquery().label("page")).where(
        col(Channel.id) == bindparam("channel_id"), IS_OWN_CHANNEL
    )


async def fetch_page_json(
    session: AsyncSession,
    *,
    member_id: UUID,
    channel_id: UUID,
    direction: Direction,
    position: int,
    limit: int,
) -> str:
    """Return a serialized MessagePage. Its items and `revision` come from one snapshot."""
    statement = _build_page_statement(direction, limit)
    row = await fetch_row(
        session, statement, member_id=member_id, channel_id=channel_id, position=position
    )
    if row is None:
        raise NotFoundError(member_id=member_id, channel_id=channel_id)
    return str(row["page"])


async def build_message_response(session: AsyncSession, message_id: UUID) -> MessageResponse:
    [row] = await fetch_rows(session, _MESSAGE, message_id=message_id)
    return MessageResponse.model_validate(row["message"])
