"""Who is notified of a message. A member gets at most one notification for it."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.member_queries import list_blocker_ids
from ourela.community.chat.models import (
    Channel,
    ChannelState,
)
from ourela.community.chat.schemas import MessageResponse
from ourela.core.events import queue_frame
from ourela.notifications.models import (
    Category,
    Kind,
    Notification,
    NotificationPreferences,
    Parameters,
)
from ourela.notifications.schemas import LiveNotification, NotificationNewFrame
from ourela.notifications.service import notify_members, truncate_body
from ourela.notifications.wording import format_in_every_language
from ourela.plans.models import Module


def _describe_content(message: MessageResponse) -> str:
    if message.text or not message.attachment:
        return truncate_body(message.text or "")
    return "" if message.attachment.width else message.attachment.name


async def _list_silenced_ids(session: AsyncSession, channel_id: UUID) -> set[UUID]:
    """Return the members who turned off chat notifications, for this channel or for all."""
    for_channel = (
        select(ChannelState.member_id)
        .filter_by(channel_id=channel_id)
        .where(col(ChannelState.silenced))
    )
    for_all = select(NotificationPreferences.member_id).where(~col(NotificationPreferences.chat))
    return set(await session.exec(select(for_channel.union_all(for_all).subquery().c.member_id)))


async def notify_of_message(
    session: AsyncSession, channel: Channel, message: MessageResponse
) -> None:
    """Notify of a new or edited `message`. An edit notifies only those whom it newly mentions."""
    excluded_ids = {message.sender_id, *await list_blocker_ids(session, message.sender_id)}
    parameters: Parameters = {"sender": message.sender.display_name, "channel": channel.name}
    if message.attachment and message.attachment.width:
        parameters["subject"] = "photo"
    body = _describe_content(message)
    path = f"/chat/{channel.id}?message={message.id}"

    async def notify(member_ids: Iterable[UUID], category: Category, kind: Kind) -> None:
        if recipient_ids := set(member_ids) - excluded_ids:
            notified_ids = await notify_members(
                session,
                recipient_ids,
                category=category,
                module=Module.COMMUNITY,
                kind=kind,
                parameters=parameters,
                body=body,
                path=path,
                subject_id=message.id,
                actor_id=message.sender_id,
                deduplication_key=f"message:{message.id}",
                channel_id=channel.id,
            )
            excluded_ids.update(notified_ids)

    await notify(message.mentions, Category.MENTIONS, Kind.MENTION)
    if message.edited_at:
        await session.exec(update(Notification).filter_by(subject_id=message.id).values(body=body))
        return
    if message.reply_to:
        await notify([message.reply_to.sender_id], Category.MENTIONS, Kind.REPLY)

    excluded_ids.update(await _list_silenced_ids(session, channel.id))
    if channel.participant_ids:
        await notify(channel.participant_ids, Category.CHAT, Kind.MESSAGE)
        return
    unstored_notification = Notification(
        id=message.id,
        category=Category.CHAT,
        kind=Kind.MESSAGE,
        parameters=parameters,
        body=body,
        path=path,
        created_at=message.created_at,
    )
    for language, response in format_in_every_language(unstored_notification).items():
        live_notification = LiveNotification(**dict(response), is_live_only=True)
        queue_frame(
            session,
            NotificationNewFrame(notification=live_notification),
            member_ids=None,
            excluded_member_ids=excluded_ids,
            excluded_channel_id=channel.id,
            module=Module.COMMUNITY,
            language=language,
        )
