from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.announcements.models import Post, PostReceipt
from ourela.announcements.notices import announce_post, is_upcoming, notify_attendees
from ourela.announcements.queries import get_visible_post
from ourela.announcements.schemas import PostValues, ReceiptUpdate
from ourela.auth.caller import Caller
from ourela.core.clock import get_now
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.notifications.models import Kind, Notification
from ourela.notifications.service import delete_subject_notifications, mark_notifications_read


def _check_start(post: Post, values: PostValues) -> None:
    if values.starts_at == post.starts_at:
        return
    if values.starts_at is None and is_upcoming(post) and post.is_announced:
        message = _("Members know about this event. Cancel it instead, so that they are told.")
        raise RuleError("event_announced", message, field="starts_at", post_id=post.id)
    if values.starts_at and values.starts_at < get_now():
        message = _("This time has passed.")
        raise RuleError("invalid", message, field="starts_at", starts_at=values.starts_at)


async def save_post(session: AsyncSession, post: Post, values: PostValues) -> None:
    """Store a new or locked `post`. Without `values.publishes_at`, it is published now."""
    _check_start(post, values)
    now = get_now()
    values.publishes_at = (
        post.publishes_at if post.is_announced else max(values.publishes_at or now, now)
    )
    if values.starts_at and not post.is_announced and values.publishes_at > values.starts_at:
        message = _("Publish an event before it starts.")
        raise RuleError("invalid", message, field="publishes_at", starts_at=values.starts_at)
    is_moved = values.starts_at != post.starts_at
    session.add(post.sqlmodel_update(values.model_dump()))
    if is_moved:
        post.is_cancelled = False
        post.revision += 1
        if is_upcoming(post):
            await notify_attendees(session, post, Kind.EVENT_MOVED)
    await announce_post(session, post)


async def cancel_event(session: AsyncSession, post: Post, *, path: str | None = None) -> None:
    """Does nothing unless the locked `post` is an upcoming event."""
    if is_upcoming(post):
        post.is_cancelled = True
        post.revision += 1
        await notify_attendees(session, post, Kind.EVENT_CANCELLED, path=path)


async def delete_post(session: AsyncSession, post_id: UUID) -> None:
    if post := await session.get(Post, post_id, with_for_update=True):
        await delete_subject_notifications(session, post_id)
        await cancel_event(session, post, path="/news")
        await session.delete(post)


async def update_receipt(
    session: AsyncSession, caller: Caller, post_id: UUID, body: ReceiptUpdate
) -> None:
    post = await get_visible_post(session, caller, post_id)
    if body.is_going and not is_upcoming(post):
        raise RuleError("event_over", _("This event is over or cancelled."), post_id=post_id)
    receipt = PostReceipt(member_id=caller.id, post_id=post_id, is_going=bool(body.is_going))
    is_going = PostReceipt.is_going if body.is_going is None else body.is_going
    await session.exec(
        insert(PostReceipt)
        .values(receipt.model_dump())
        .on_conflict_do_update(index_elements=["member_id", "post_id"], set_={"is_going": is_going})
    )
    await mark_notifications_read(session, caller.id, col(Notification.subject_id) == post_id)
