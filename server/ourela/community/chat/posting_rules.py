"""What a member must satisfy to send, edit or react to a message."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.community.chat.access import IS_COMMUNITY_MEMBER
from ourela.community.chat.models import Block, Channel, Message
from ourela.community.chat.sender_queries import SenderState
from ourela.core.dates import format_date_time
from ourela.core.errors import RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.rate_limits import RateLimit
from ourela.members.models import Member

MESSAGE_LIMIT = RateLimit(
    "message", 20, timedelta(seconds=10), lazy_gettext("That was 20 messages in 10 seconds.")
)
REACTION_LIMIT = RateLimit(
    "reaction", 30, timedelta(seconds=10), lazy_gettext("That was 30 reactions in 10 seconds.")
)


async def check_direct_chat_open(session: AsyncSession, channel: Channel, member_id: UUID) -> None:
    if not channel.participant_ids:
        return
    [peer_id] = channel.participant_ids - {member_id}
    if await session.get(Block, (member_id, peer_id)):
        raise RuleError("blocked", _("Unblock this member to message them."), peer_id=peer_id)
    # One error for a block and for an unavailable peer, so that a block is not disclosed.
    is_blocking = exists().where(
        col(Block.member_id) == peer_id, col(Block.blocked_member_id) == member_id
    )
    reachable_peer = select(Member.id).where(
        Member.id == peer_id, IS_COMMUNITY_MEMBER, ~is_blocking
    )
    if (await session.exec(reachable_peer)).first() is None:
        raise RuleError(
            "unreachable", _("This member can’t receive your messages."), peer_id=peer_id
        )


async def check_can_post(
    session: AsyncSession, caller: Caller, sender: SenderState, channel: Channel
) -> None:
    if channel.is_read_only and not caller.is_moderator:
        message = _("Only the team can post in this channel.")
        raise RuleError("read_only", message, member_id=caller.id, channel_id=channel.id)
    if sender.rules_accepted_at is None:
        message = _("Accept the community rules before you post.")
        raise RuleError("rules_not_accepted", message, member_id=caller.id)
    if muted_until := sender.muted_until:
        end = format_date_time(muted_until, caller.time_zone)
        raise RuleError("muted", _("You are muted until {end}.", end=end), muted_until=muted_until)
    await check_direct_chat_open(session, channel, caller.id)


def check_has_content(text: str | None, attachment_id: UUID | None) -> None:
    if text is None and attachment_id is None:
        raise RuleError("empty_message", _("Write a message or attach a file."), field="text")


def check_not_removed(message: Message) -> None:
    if message.removed:
        raise RuleError("message_removed", _("That message was removed."), message_id=message.id)
