"""Who may see a channel or a message. Conditions take the reader as the `member_id` parameter."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, bindparam, literal
from sqlmodel import and_, col, exists, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.models import Channel, Message
from ourela.community.moderation.models import Block
from ourela.core.errors import NotFoundError
from ourela.core.untyped_rows import fetch_row
from ourela.members.models import AccountStatus, Member
from ourela.plans.models import Module, Plan

READER_ID = bindparam("member_id", type_=Uuid)

IS_COMMUNITY_MEMBER = and_(
    col(Member.account_status) == AccountStatus.ACTIVE,
    col(Member.plan_id).in_(
        select(Plan.id).where(literal(Module.COMMUNITY.value) == any_(col(Plan.modules)))
    ),
)


def build_membership_condition(member_id: Any) -> ColumnElement[bool]:
    """True for a Channel that the Community member `member_id` belongs to."""
    return or_(
        col(Channel.first_member_id).is_(None),
        col(Channel.first_member_id) == member_id,
        col(Channel.second_member_id) == member_id,
    )


def build_unblocked_condition(member_id: Any) -> ColumnElement[bool]:
    """True for a Message whose sender `member_id` has not blocked."""
    return ~(
        exists()
        .where(col(Block.member_id) == member_id, col(Block.blocked_member_id) == Message.sender_id)
        .correlate_except(Block)
    )


IS_OWN_CHANNEL = build_membership_condition(READER_ID)
IS_UNBLOCKED = build_unblocked_condition(READER_ID)

_OWN_CHANNEL = select(Channel).where(Channel.id == bindparam("channel_id"), IS_OWN_CHANNEL)
_LOCKED_OWN_CHANNEL = _OWN_CHANNEL.with_for_update(key_share=True)


async def get_channel(
    session: AsyncSession, *, member_id: UUID, channel_id: UUID, for_update: bool = False
) -> Channel:
    """Return a read-only copy of a channel of `member_id`, or raise NotFoundError."""
    statement = _LOCKED_OWN_CHANNEL if for_update else _OWN_CHANNEL
    row = await fetch_row(session, statement, member_id=member_id, channel_id=channel_id)
    if row is None:
        raise NotFoundError(member_id=member_id, channel_id=channel_id)
    return Channel(**row)


async def get_message(session: AsyncSession, *, member_id: UUID, message_id: UUID) -> Message:
    """Return a message in a channel of `member_id`, or raise NotFoundError."""
    statement = select(Message).join(Channel).where(Message.id == message_id, IS_OWN_CHANNEL)
    message = (await session.exec(statement, params={"member_id": member_id})).first()
    if message is None:
        raise NotFoundError(member_id=member_id, message_id=message_id)
    return message


async def lock_message(session: AsyncSession, message: Message) -> Channel:
    """Lock the channel of `message`, which serializes every change to it, and reload both."""
    channel = await session.get_one(
        Channel, message.channel_id, with_for_update={"key_share": True}, populate_existing=True
    )
    await session.refresh(message)
    return channel
