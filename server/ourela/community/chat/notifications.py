"""Who is notified of a message. A member gets at most one notification for it."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlmodel import col, delete, exists, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import (
    CHANNEL_ID,
    build_membership_condition,
    filter_participant_ids,
)
from ourela.community.chat.models import (
    Channel,
    ChannelState,
    Message,
)
from ourela.community.chat.publishing import queue_channel_frame
from ourela.community.chat.schemas import MessageResponse
from ourela.core.reads import is_any_of
from ourela.notifications.models import (
    Category,
    Kind,
    Notification,
    NotificationPreferences,
    Parameters,
)
from ourela.notifications.schemas import LiveNotification, NotificationNewFrame, StoredNotification
from ourela.notifications.service import notify_members, truncate_body
from ourela.notifications.wording import format_in_every_language
from ourela.plans.models import Module
from ourela.uploads.file_types import VIDEO_MIME_TYPES

# The members who turned off chat notifications, for one channel or for all.
_SILENCED_IDS = select(
    select(ChannelState.member_id)
    .where(col(ChannelState.channel_id) == CHANNEL_ID, col(ChannelState.silenced))
    .union_all(select(NotificationPreferences.member_id).where(~col(NotificationPreferences.chat)))
    .subquery()
    .c.member_id
)


def _get_subject(message: MessageResponse) -> str | None:
    """An attachment that is named by its kind, and not by its file name."""
    attachment = message.attachment
    if attachment is None:
        return None
    if attachment.width:
        return "photo"
    if attachment.mime in VIDEO_MIME_TYPES:
        return "video"
    return "voice" if attachment.waveform else None


def _describe_content(message: MessageResponse) -> str:
    if message.text or not message.attachment:
        return truncate_body(message.text or "")
    return "" if _get_subject(message) else message.attachment.name


async def notify_of_message(
    session: AsyncSession, channel: Channel, message: MessageResponse, blocker_ids: set[UUID]
) -> None:
    """Notify of a new or edited `message`. An edit notifies only those whom it newly mentions."""
    excluded_ids = {message.sender_id, *blocker_ids}
    parameters: Parameters = {"sender": message.sender.display_name, "channel": channel.name}
    if subject := _get_subject(message):
        parameters["subject"] = subject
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
        author_ids = await filter_participant_ids(session, channel, {message.reply_to.sender_id})
        await notify(author_ids, Category.MENTIONS, Kind.REPLY)

    excluded_ids.update(await session.exec(_SILENCED_IDS, params={"channel_id": channel.id}))
    if channel.participant_ids:
        await notify(channel.participant_ids, Category.CHAT, Kind.MESSAGE)
        return
    unstored_notification = StoredNotification(
        id=message.id,
        category=Category.CHAT,
        kind=Kind.MESSAGE,
        parameters=parameters,
        body=body,
        path=path,
        created_at=message.created_at,
        read_at=None,
    )
    for language, response in format_in_every_language(unstored_notification).items():
        live_notification = LiveNotification(**dict(response), is_live_only=True)
        frame = NotificationNewFrame(notification=live_notification)
        queue_channel_frame(
            session, channel, frame, excluded_ids, excluded_channel_id=channel.id, language=language
        )


async def delete_inaccessible_notifications(
    session: AsyncSession, member_ids: Collection[UUID] | None
) -> None:
    """Delete those that quote a channel which their member has lost. None is every member."""
    quotes_lost_channel = exists().where(
        col(Message.id) == Notification.subject_id,
        col(Channel.id) == Message.channel_id,
        build_membership_condition(Notification.member_id).is_not(True),
    )
    statement = delete(Notification).where(quotes_lost_channel)
    if member_ids is not None:
        statement = statement.where(is_any_of(Notification.member_id, member_ids))
    await session.exec(statement.execution_options(synchronize_session=False))
