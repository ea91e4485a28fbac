"""What a member reads."""

from datetime import timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, DateTime, any_, bindparam, literal
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.announcements.models import Post, PostReceipt
from ourela.announcements.schemas import Attendee, NewsSummary, PostDetail, PostListItem
from ourela.auth.caller import Caller
from ourela.core.clock import get_now
from ourela.core.errors import NotFoundError
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import MEMBER_ID, fetch_all, fetch_one, select_columns
from ourela.members.conditions import IS_ACTIVE
from ourela.members.models import Member
from ourela.plans.models import Module
from ourela.uploads.urls import build_upload_url

SUMMARY_COUNT = 3
ATTENDEE_COUNT = 3

_NEWEST_FIRST = PageQuery(PostListItem, [Post.publishes_at, Post.id], descending=True)


def build_visibility_condition(plan_id: Any, now: Any) -> ColumnElement[bool]:
    """`plan_id` is an SQL expression."""
    is_addressed = or_(func.cardinality(Post.plan_ids) == 0, plan_id == any_(col(Post.plan_ids)))
    return and_(col(Post.publishes_at) <= now, is_addressed)


_NOW = bindparam("now", type_=DateTime(timezone=True))
_ENDS_AT = col(Post.starts_at) + col(Post.duration_minutes) * literal(timedelta(minutes=1))
_IS_UPCOMING = func.coalesce(_ENDS_AT > _NOW, False) & ~col(Post.is_cancelled)
_IS_READ = col(PostReceipt.member_id).is_not(None)
_POSTS = (
    select_columns(
        Post.id,
        Post.title,
        Post.publishes_at,
        Post.starts_at,
        Post.is_cancelled,
        _IS_UPCOMING.label("is_upcoming"),
        _IS_READ.label("is_read"),
        func.coalesce(PostReceipt.is_going, False).label("is_going"),
    )
    .join_from(Post, Member, col(Member.id) == MEMBER_ID)
    .outerjoin(
        PostReceipt, and_(PostReceipt.post_id == Post.id, PostReceipt.member_id == Member.id)
    )
    .where(build_visibility_condition(col(Member.plan_id), _NOW))
)
# News from before she joined, and an event that is over, do not wait for her.
_IS_WAITING = ~_IS_READ & col(Post.starts_at).is_(None) & (Post.publishes_at >= Member.created_at)
_HOME_POSTS = _POSTS.where(_IS_WAITING | _IS_UPCOMING).order_by(col(Post.publishes_at).desc())


def _add_local_starts(items: list[PostListItem], time_zone: str) -> None:
    for item in items:
        if item.starts_at:
            item.local_start = item.starts_at.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)


async def list_posts(
    session: AsyncSession, caller: Caller, *, cursor: str | None, limit: int
) -> Page[PostListItem]:
    page = await _NEWEST_FIRST.fetch_page(
        session, _POSTS, cursor=cursor, limit=limit, member_id=caller.id, now=get_now()
    )
    _add_local_starts(page.items, caller.time_zone)
    return page


async def get_summary(session: AsyncSession, caller: Caller) -> NewsSummary:
    items = await fetch_all(session, PostListItem, _HOME_POSTS, member_id=caller.id, now=get_now())
    _add_local_starts(items, caller.time_zone)
    events = [item for item in items if item.is_upcoming]
    return NewsSummary(
        unread=[item for item in items if not item.is_read][:SUMMARY_COUNT],
        events=sorted(events, key=lambda event: str(event.local_start))[:SUMMARY_COUNT],
    )


async def get_visible_post(session: AsyncSession, caller: Caller, post_id: UUID) -> Post:
    is_visible = build_visibility_condition(literal(caller.plan_id), get_now())
    post = (await session.exec(select(Post).filter_by(id=post_id).where(is_visible))).first()
    if post is None:
        raise NotFoundError(post_id=post_id, member_id=caller.id)
    return post


async def get_post_detail(session: AsyncSession, caller: Caller, post_id: UUID) -> PostDetail:
    post = await get_visible_post(session, caller, post_id)
    statement = _POSTS.where(col(Post.id) == post_id)
    item = await fetch_one(session, PostListItem, statement, member_id=caller.id, now=get_now())
    _add_local_starts([item], caller.time_zone)
    attendee_statement = (
        select(Member.id, Member.display_name, Member.avatar_id, func.count().over())
        .join(PostReceipt)
        .filter_by(post_id=post_id, is_going=True)
        .where(IS_ACTIVE)
        .order_by(col(PostReceipt.read_at))
        .limit(ATTENDEE_COUNT)
    )
    rows = (await session.exec(attendee_statement)).all()
    return PostDetail(
        **dict(item),
        **post.model_dump(include={"text", "duration_minutes", "join_url"}),
        image_url=build_upload_url(post.image_id),
        going_count=rows[0][-1] if rows else 0,
        attendees=[
            Attendee(id=member_id, display_name=name, avatar_url=build_upload_url(avatar_id))
            for member_id, name, avatar_id, _count in rows
            if Module.COMMUNITY in caller.modules
        ],
    )
