"""Who may see a channel or a message. A `member_id` of type Any is a UUID or a column."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Uuid, bindparam
from sqlmodel import and_, col, exists, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.models import Block, Channel, Message, Mute
from ourela.core.clock import get_now
from ourela.core.errors import NotFoundError
from ourela.core.reads import MEMBER_ID, is_any_of
from ourela.members.conditions import build_module_access_condition
from ourela.members.models import Member
from ourela.members.plan_limits import build_admission_condition
from ourela.plans.models import Module

IS_COMMUNITY_MEMBER = build_module_access_condition(Module.COMMUNITY)

CHANNEL_ID = bindparam("channel_id", type_=Uuid)


def build_membership_condition(member_id: Any) -> ColumnElement[bool]:
    """True for a Channel that the Community member `member_id` belongs to."""
    return or_(
        and_(
            col(Channel.first_member_id).is_(None),
            build_admission_condition(Channel.plan_ids, member_id),
        ),
        col(Channel.first_member_id) == member_id,
        col(Channel.second_member_id) == member_id,
    )


def build_participant_condition(channel_id: Any) -> ColumnElement[bool]:
    """True for a Member who belongs to the channel `channel_id`."""
    belongs = exists().where(col(Channel.id) == channel_id, build_membership_condition(Member.id))
    return and_(IS_COMMUNITY_MEMBER, belongs.correlate_except(Channel))


def build_unblocked_condition(member_id: Any) -> ColumnElement[bool]:
    """True for a Message whose sender `member_id` has not blocked."""
    return ~(
        exists()
        .where(col(Block.member_id) == member_id, col(Block.blocked_member_id) == Message.sender_id)
        .correlate_except(Block)
    )


def build_mute_end_column(member_id: Any) -> ScalarSelect[datetime]:
    """The end of the member's current mute, or NULL."""
    return (
        select(Mute.muted_until)
        .where(Mute.member_id == member_id, Mute.muted_until > bindparam(None, callable_=get_now))
        .correlate_except(Mute)
        .scalar_subquery()
    )


_CHANNEL = select(Channel).where(
    col(Channel.id) == CHANNEL_ID, build_membership_condition(MEMBER_ID)
)
_LOCKED_CHANNEL = _CHANNEL.with_for_update(key_share=True).execution_options(populate_existing=True)


async def get_channel(
    session: AsyncSession, *, member_id: UUID, channel_id: UUID, for_update: bool = False
) -> Channel:
    """Return a channel of `member_id`, or raise NotFoundError."""
    statement = _LOCKED_CHANNEL if for_update else _CHANNEL
    parameters = {"member_id": member_id, "channel_id": channel_id}
    channel = (await session.exec(statement, params=parameters)).first()
    if channel is None:
        raise NotFoundError(member_id=member_id, channel_id=channel_id)
    return channel


async def filter_participant_ids(
    session: AsyncSession, channel: Channel, member_ids: set[UUID]
) -> set[UUID]:
    """Return those of the Community members `member_ids` who belong to `channel`."""
    if not channel.plan_ids:
        return member_ids & (channel.participant_ids or member_ids)
    statement = select(Member.id).where(
        is_any_of(Member.id, member_ids), build_participant_condition(channel.id)
    )
    return set(await session.exec(statement))


async def get_message(session: AsyncSession, *, member_id: UUID, message_id: UUID) -> Message:
    """Return a message in a channel of `member_id`, or raise NotFoundError."""
    statement = select(Message).filter_by(id=message_id).join(Channel)
    message = (await session.exec(statement.where(build_membership_condition(member_id)))).first()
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
