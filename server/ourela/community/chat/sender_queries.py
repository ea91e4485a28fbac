"""What a send, an edit and a typing report need to know of their member, in one query."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import build_mute_end_column
from ourela.community.chat.models import Block, Message
from ourela.core.reads import MEMBER_ID, fetch_one, select_columns
from ourela.members.models import Member


class SenderState(BaseModel):
    rules_accepted_at: datetime | None
    muted_until: datetime | None
    # The members who block her, and those whom she blocks.
    blocker_ids: set[UUID]
    blocked_ids: set[UUID]
    # Whether she has already sent the `client_message_id` of the query.
    is_repeat: bool


def _build_block_array(other_member_id: Any, own_member_id: Any) -> ColumnElement[Any]:
    return func.array(select(other_member_id).where(own_member_id == MEMBER_ID).scalar_subquery())


_IS_REPEAT = exists().where(
    col(Message.sender_id) == MEMBER_ID,
    col(Message.client_message_id) == bindparam("client_message_id"),
)
_SENDER_STATE = select_columns(
    Member.rules_accepted_at,
    build_mute_end_column(MEMBER_ID).label("muted_until"),
    _build_block_array(Block.member_id, Block.blocked_member_id).label("blocker_ids"),
    _build_block_array(Block.blocked_member_id, Block.member_id).label("blocked_ids"),
    _IS_REPEAT.label("is_repeat"),
).where(col(Member.id) == MEMBER_ID)


async def get_sender_state(
    session: AsyncSession, member_id: UUID, client_message_id: str = ""
) -> SenderState:
    return await fetch_one(
        session,
        SenderState,
        _SENDER_STATE,
        member_id=member_id,
        client_message_id=client_message_id,
    )
