"""The notifications about posts, and the job that sends the scheduled ones."""

from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.announcements.models import Post, PostReceipt
from ourela.announcements.queries import build_visibility_condition
from ourela.core.clock import get_now
from ourela.core.database import open_transaction
from ourela.members.models import Member
from ourela.notifications.models import Category, Kind
from ourela.notifications.service import notify_members

REMINDER_LEAD = timedelta(hours=1)


def is_upcoming(post: Post) -> bool:
    ends_at = post.calculate_end()
    return ends_at is not None and ends_at > get_now() and not post.is_cancelled


async def announce_post(session: AsyncSession, post: Post) -> None:
    """Notify the audience of a published `post`, once. The caller holds its row's lock."""
    if post.is_announced or post.publishes_at > get_now():
        return
    post.is_announced = True
    if post.starts_at and not is_upcoming(post):
        return
    audience = select(Member.id).where(col(Member.plan_id).in_(post.plan_ids))
    await notify_members(
        session,
        (await session.exec(audience)).all() if post.plan_ids else None,
        category=Category.ANNOUNCEMENTS,
        module=None,
        kind=Kind.LITERAL,
        parameters={"title": post.title},
        body=" ".join(post.text.split()),
        path=f"/news/{post.id}",
        subject_id=post.id,
    )


async def notify_attendees(
    session: AsyncSession, post: Post, kind: Kind, *, path: str | None = None
) -> None:
    """Each member who is going gets one notification of a `kind` for each revision of `post`."""
    attendees = (
        select(PostReceipt.member_id)
        .filter_by(post_id=post.id, is_going=True)
        .join_from(PostReceipt, Member)
        .join_from(PostReceipt, Post)
        .where(build_visibility_condition(col(Member.plan_id), get_now()))
    )
    await notify_members(
        session,
        (await session.exec(attendees)).all(),
        category=Category.ANNOUNCEMENTS,
        module=None,
        kind=kind,
        body=post.title,
        path=path or f"/news/{post.id}",
        subject_id=post.id,
        deduplication_key=f"{kind}:{post.id}:{post.revision}",
    )


async def send_post_notices() -> None:
    now = get_now()
    due_posts = select(Post).filter_by(is_announced=False).where(Post.publishes_at <= now)
    starting_events = (
        select(Post)
        .filter_by(is_cancelled=False)
        .where(col(Post.starts_at).between(now, now + REMINDER_LEAD))
    )
    async with open_transaction() as session:
        for post in await session.exec(due_posts.with_for_update(key_share=True, skip_locked=True)):
            await announce_post(session, post)
        for post in await session.exec(starting_events):
            await notify_attendees(session, post, Kind.EVENT_STARTS)
