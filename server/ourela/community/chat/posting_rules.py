"""What a member must satisfy to send or edit a message."""

from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.community.chat.access import IS_COMMUNITY_MEMBER
from ourela.community.chat.models import Channel, Message
from ourela.community.chat.posting_context import MESSAGE_LIMIT, PostingContext
from ourela.community.moderation.models import Block
from ourela.core.errors import RuleError
from ourela.core.untyped_rows import fetch_rows
from ourela.members.models import Member

_COMMUNITY_MEMBER = select(Member.id).where(Member.id == bindparam("peer_id"), IS_COMMUNITY_MEMBER)


async def check_direct_chat_open(session: AsyncSession, channel: Channel, member_id: UUID) -> None:
    if not channel.participant_ids:
        return
    [peer_id] = channel.participant_ids - {member_id}
    if await session.get(Block, (member_id, peer_id)):
        raise RuleError("blocked", "Unblock this member to message them.", peer_id=peer_id)
    is_available = await fetch_rows(session, _COMMUNITY_MEMBER, peer_id=peer_id)
    # One message for both causes, so that a block is not disclosed.
    is_blocked = await session.get(Block, (peer_id, member_id)) is not None
    if is_blocked or not is_available:
        raise RuleError("unreachable", "This member can’t receive your messages.", peer_id=peer_id)


async def check_can_post(
    session: AsyncSession, caller: Caller, channel: Channel, context: PostingContext
) -> None:
    if context.rules_accepted_at is None:
        message = "Accept the community rules before you post."
        raise RuleError("rules_not_accepted", message, member_id=caller.id)
    if muted_until := context.muted_until:
        time_zone = ZoneInfo(caller.time_zone)
        end = format_datetime(muted_until, "d MMMM, HH:mm", tzinfo=time_zone, locale="en")
        raise RuleError("muted", f"You are muted until {end}.", muted_until=muted_until)
    await check_direct_chat_open(session, channel, caller.id)
    MESSAGE_LIMIT.check_counter(context.message_count, context.rate_window_end)


def check_has_content(text: str | None, attachment_id: UUID | None) -> None:
    if text is None and attachment_id is None:
        raise RuleError("empty_message", "Write a message or attach a file.", field="text")


def check_not_removed(message: Message) -> None:
    if message.removed:
        raise RuleError("message_removed", "That message was removed.", message_id=message.id)
