from datetime import timedelta
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.community.chat.access import get_message, lock_message
from ourela.community.chat.frames import MessageUpdatedFrame
from ourela.community.chat.models import Message
from ourela.community.chat.posting_rules import check_direct_chat_open, check_not_removed
from ourela.community.chat.publishing import publish_message
from ourela.core.errors import ForbiddenError, RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.rate_limits import RateLimit

MAX_PIN_COUNT = 10
PIN_LIMIT = RateLimit(
    "pin", 30, timedelta(seconds=10), lazy_gettext("That was 30 pins in 10 seconds.")
)


async def _check_pin_count(session: AsyncSession, channel_id: UUID) -> None:
    statement = select(func.count()).where(Message.channel_id == channel_id, col(Message.is_pinned))
    if (await session.exec(statement)).one() >= MAX_PIN_COUNT:
        message = _("A chat can have {limit} pins. Unpin one first.", limit=MAX_PIN_COUNT)
        raise RuleError("too_many_pins", message, channel_id=channel_id)


async def set_pinned(
    session: AsyncSession, caller: Caller, *, message_id: UUID, is_pinned: bool
) -> None:
    """Staff pin in a group channel, and either member in a direct chat."""
    message = await get_message(session, member_id=caller.id, message_id=message_id)
    await PIN_LIMIT.consume(session, caller.id)
    channel = await lock_message(session, message)
    if not (channel.participant_ids or caller.is_moderator):
        raise ForbiddenError(member_id=caller.id, message_id=message_id)
    if message.is_pinned == is_pinned:
        return
    if is_pinned:
        check_not_removed(message)
        await check_direct_chat_open(session, channel, caller.id)
        await _check_pin_count(session, channel.id)
    message.is_pinned = is_pinned
    message.revision = channel.increment_revision()
    await publish_message(session, channel, message, MessageUpdatedFrame)
