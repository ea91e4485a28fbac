"""Who is notified of a message. A member gets at most one notification for it."""

from functools import partial

from sqlmodel import update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.models import Channel
from ourela.community.chat.posting_context import PostingContext
from ourela.community.chat.schemas import MessageResponse
from ourela.core.events import queue_frame
from ourela.notifications.models import Category, Notification
from ourela.notifications.schemas import LiveNotification, NotificationNewFrame
from ourela.notifications.service import notify_members, truncate_body
from ourela.plans.models import Module


def _describe_content(message: MessageResponse) -> str:
    if message.text or not message.attachment:
        return truncate_body(message.text or "")
    return "Photo" if message.attachment.width else message.attachment.name


async def notify_of_message(
    session: AsyncSession, channel: Channel, message: MessageResponse, context: PostingContext
) -> None:
    """Notify of a new or edited `message`. An edit notifies only those whom it newly mentions."""
    excluded_ids = {message.sender_id, *context.blocker_ids, *context.viewer_ids}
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

    mentioned_ids = set(message.mentions) - excluded_ids
    if mentioned_ids:
        title = f"{sender_name} mentioned you{location}"
        await notify(mentioned_ids, category=Category.MENTIONS, title=title)
    if message.edited_at:
        await session.exec(update(Notification).filter_by(subject_id=message.id).values(body=body))
        return
    quoted_ids = {message.reply_to.sender_id} - excluded_ids if message.reply_to else set()
    if quoted_ids:
        title = f"{sender_name} replied to you{location}"
        await notify(quoted_ids, category=Category.MENTIONS, title=title)

    excluded_ids.update(context.silenced_ids)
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
