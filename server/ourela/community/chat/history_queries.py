"""Pages of one channel's messages."""

from enum import Enum, auto
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Text, bindparam
from sqlmodel import case, cast, col, func
from sqlmodel.sql.expression import Select

from ourela.community.chat.access import (
    CHANNEL_ID,
    build_membership_condition,
    build_unblocked_condition,
)
from ourela.community.chat.models import Channel, Message
from ourela.community.chat.sql_json import MESSAGE_JSON, build_page_json
from ourela.core.database import read_scalar
from ourela.core.errors import NotFoundError
from ourela.core.reads import MEMBER_ID, build_row_limit, select_columns

MAX_SEQUENCE = 2**53


class Direction(Enum):
    OLDER = auto()
    NEWER = auto()
    CHANGED = auto()


@cache
def _build_page_statement(direction: Direction, limit: int) -> Select[Any]:
    """Cached, because building the statement takes longer than running it."""
    row_limit = build_row_limit(limit)
    key = col(Message.revision if direction is Direction.CHANGED else Message.sequence)
    start = bindparam("start", type_=BigInteger)
    is_descending = direction is Direction.OLDER
    rows = (
        select_columns(MESSAGE_JSON.label("message"), key.label("key"))
        .where(col(Message.channel_id) == CHANNEL_ID, build_unblocked_condition(MEMBER_ID))
        .where(key < start if is_descending else key > start)
        .order_by(key.desc() if is_descending else key)
        .limit(row_limit)
        .subquery()
    )
    ordering = rows.c.key.desc() if is_descending else rows.c.key
    last_key = func.min(rows.c.key) if is_descending else func.max(rows.c.key)
    page = build_page_json(
        rows.c.message,
        ordering,
        next_cursor=case((func.count() == row_limit, cast(last_key, Text))),
        revision=Channel.revision,
    )
    page_text = select_columns(page).select_from(rows).correlate(Channel)
    return select_columns(page_text.scalar_subquery().label("page")).where(
        col(Channel.id) == CHANNEL_ID, build_membership_condition(MEMBER_ID)
    )


async def fetch_page_json(
    *,
    member_id: UUID,
    channel_id: UUID,
    direction: Direction,
    start: int,
    limit: int,
) -> str:
    """Return a serialized MessagePage, from one snapshot. The counter `start` is exclusive."""
    statement = _build_page_statement(direction, limit)
    page: str | None = await read_scalar(
        statement, member_id=member_id, channel_id=channel_id, start=start
    )
    if page is None:
        raise NotFoundError(member_id=member_id, channel_id=channel_id)
    return page
