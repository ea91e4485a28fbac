"""Who is notified of a message. A member gets at most one notification for it."""

from collections import defaultdict
from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, literal, union_all
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.chat.models import Channel, ChannelState, ChannelViewer
from ourela.chat.schemas import MessageResponse
from ourela.core.clock import get_now
from ourela.core.database import fetch_rows
from ourela.core.events import queue_frame
from ourela.moderation.models import Block
from ourela.notifications.models import Category, Notification, NotificationPreferences
from ourela.notifications.schemas import LiveNotification, NotificationNewFrame
from ourela.notifications.service import notify_members, truncate_body
from ourela.plans.models import Module

# The members to leave out of every notification ("all"), or of all but mentions ("chat").
_EXCLUSIONS = union_all(
    select(Block.member_id, literal("all").label("scope")).where(
        Block.blocked_member_id == bindparam("sender_id")
    ),
    select(ChannelViewer.member_id, literal("all")).where(
        ChannelViewer.channel_id == bindparam("channel_id"),
        ChannelViewer.expires_at > bindparam("now"),
    ),
    select(ChannelState.member_id, literal("chat")).where(
        ChannelState.channel_id == bindparam("channel_id"), col(ChannelState.silenced)
    ),
    select(NotificationPreferences.member_id, literal("chat")).where(
        ~col(NotificationPreferences.chat)
    ),
)


def _describe_content(message: MessageResponse) -> str:
    if message.text or not message.attachment:
        return truncate_body(message.text or "")
    return "Photo" if message.attachment.width else message.attachment.name


async def _load_exclusions(session: AsyncSession, message: MessageResponse) -> dict[str, set[UUID]]:
    exclusions = defaultdict(set, all={message.sender_id})
    parameters = {"sender_id": message.sender_id, "channel_id": message.channel_id}
    for row in await fetch_rows(session, _EXCLUSIONS, now=get_now(), **parameters):
        exclusions[row["scope"]].add(row["member_id"])
    return exclusions


async def notify_of_message(
    session: AsyncSession, channel: Channel, message: MessageResponse
) -> None:
    """Notify of a new or edited `message`. An edit notifies only those whom it newly mentions."""
    exclusions = await _load_exclusions(session, message)
    sender_name = message.sender.display_name
    location = f" in {channel.name}" if channel.name else ""
    body = _describe_content(message)
    path = f"/chat/{channel.id}?message={message.id}"
    notify = partial(
        notify_members,
        session,
        module=Module.COMMUNITY,
        body=body,
        path=path,
        subject_id=message.id,
        actor_id=message.sender_id,
        deduplication_key=f"message:{message.id}",
    )

    mentioned_ids = set(message.mentions) - exclusions["all"]
    if mentioned_ids:
        title = f"{sender_name} mentioned you{location}"
        await notify(mentioned_ids, category=Category.MENTIONS, title=title)
    if message.edited_at:
        await session.exec(update(Notification).filter_by(subject_id=message.id).values(body=body))
        return
    quoted_ids = {message.reply_to.sender_id} - exclusions["all"] if message.reply_to else set()
    if quoted_ids:
        title = f"{sender_name} replied to you{location}"
        await notify(quoted_ids, category=Category.MENTIONS, title=title)

    excluded_ids = exclusions["all"] | exclusions["chat"]
    if channel.participant_ids:
        recipient_ids = channel.participant_ids - excluded_ids
        await notify(recipient_ids, category=Category.CHAT, title=sender_name)
        return
    live_notification = LiveNotification(
        id=message.id,
        category=Category.CHAT,
        title=f"{sender_name}{location}",
        body=body,
        path=path,
        created_at=message.created_at,
        read_at=None,
        is_live_only=True,
    )
    queue_frame(
        session,
        NotificationNewFrame(notification=live_notification),
        member_ids=None,
        excluded_member_ids=excluded_ids | mentioned_ids | quoted_ids,
        module=Module.COMMUNITY,
    )
