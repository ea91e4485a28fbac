"""What the operator sees: every post, and who read it."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.announcements.models import Post, PostReceipt
from ourela.announcements.schemas import PostReportItem, Reader
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import fetch_one, select_columns
from ourela.core.search import build_scan_condition
from ourela.members.conditions import IS_ACTIVE
from ourela.members.models import Member

_NEWEST_FIRST = PageQuery(PostReportItem, [Post.publishes_at, Post.id], descending=True)
_BY_NAME = PageQuery(Reader, [Member.search_text, Member.id])

_IS_GOING = col(PostReceipt.is_going) & IS_ACTIVE
_RECEIPT_COUNT = (
    select(func.count()).select_from(PostReceipt).join(Member).where(PostReceipt.post_id == Post.id)
)
_POSTS = select_columns(
    Post.id,
    Post.title,
    Post.image_id,
    Post.publishes_at,
    Post.starts_at,
    Post.is_cancelled,
    _RECEIPT_COUNT.scalar_subquery().label("read_count"),
    _RECEIPT_COUNT.where(_IS_GOING).scalar_subquery().label("going_count"),
)


async def list_post_reports(
    session: AsyncSession, *, query: str, cursor: str | None, limit: int
) -> Page[PostReportItem]:
    statement = _POSTS.where(build_scan_condition([Post.title, Post.text], query))
    return await _NEWEST_FIRST.fetch_page(session, statement, cursor=cursor, limit=limit)


async def get_post_report(session: AsyncSession, post_id: UUID) -> PostReportItem:
    return await fetch_one(session, PostReportItem, _POSTS.where(col(Post.id) == post_id))


async def list_readers(
    session: AsyncSession, post_id: UUID, *, is_going_only: bool, cursor: str | None, limit: int
) -> Page[Reader]:
    statement = (
        select_columns(
            Member.id, Member.display_name, PostReceipt.read_at, _IS_GOING.label("is_going")
        )
        .join_from(PostReceipt, Member)
        .where(col(PostReceipt.post_id) == post_id)
    )
    if is_going_only:
        statement = statement.where(_IS_GOING)
    return await _BY_NAME.fetch_page(session, statement, cursor=cursor, limit=limit)
