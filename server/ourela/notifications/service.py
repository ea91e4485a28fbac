from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.events import queue_frame
from ourela.core.reads import select_columns
from ourela.core.untyped_rows import Row, RowPageQuery, fetch_row, fetch_rows
from ourela.members.models import AccountStatus, Member
from ourela.notifications.models import Category, Notification, NotificationPreferences
from ourela.notifications.schemas import NotificationNewFrame, NotificationResponse
from ourela.plans.models import Module, Plan

MAX_BODY_LENGTH = 160

_NOTIFICATIONS_PAGE = RowPageQuery(
    select_columns(
        *(getattr(Notification, name) for name in NotificationResponse.model_fields)
    ).where(col(Notification.member_id) == bindparam("member_id")),
    [Notification.created_at, Notification.id],
    descending=True,
)
_IS_UNREAD = (
    col(Notification.member_id) == bindparam("member_id"),
    col(Notification.read_at).is_(None),
)
_FIRST_UNREAD = select_columns(Notification.id).where(*_IS_UNREAD).limit(1)
_UNREAD_COUNT = select_columns(func.count().label("unread_count")).where(*_IS_UNREAD)


async def _select_recipients(
    session: AsyncSession, member_ids: Collection[UUID] | None, category: Category, module: Module
) -> Collection[UUID]:
    statement = (
        select(Member.id)
        .join(Plan)
        .outerjoin(NotificationPreferences)
        .where(Member.account_status == AccountStatus.ACTIVE, col(Plan.modules).any(module.value))  # type: ignore[arg-type]
    )
    if member_ids is not None:
        statement = statement.where(col(Member.id).in_(member_ids))
    if category != Category.MODERATION:
        statement = statement.where(getattr(NotificationPreferences, category).is_not(False))
    return (await session.exec(statement)).all()


def truncate_body(body: str) -> str:
    if len(body) <= MAX_BODY_LENGTH:
        return body
    return body[: MAX_BODY_LENGTH - 1].rstrip() + "…"


async def notify_members(
    session: AsyncSession,
    member_ids: Collection[UUID] | None,
    *,
    category: Category,
    module: Module,
    title: str,
    body: str,
    path: str,
    subject_id: UUID | None = None,
    actor_id: UUID | None = None,
    deduplication_key: str | None = None,
) -> set[UUID]:
    """Store and send a notification, and return the ids of the members who got it.

    It goes to those of `member_ids` (everyone for None) who are active, have `module` and have
    `category` on. `subject_id` is the record it is about, and `actor_id` the member whose words
    it quotes. A member gets at most one notification for each `deduplication_key`.
    """
    recipient_ids = await _select_recipients(session, member_ids, category, module)
    if not recipient_ids:
        return set()
    rows = [
        Notification(
            member_id=member_id,
            category=category,
            title=title,
            body=truncate_body(body),
            path=path,
            subject_id=subject_id,
            actor_id=actor_id,
            deduplication_key=deduplication_key,
        ).model_dump()
        for member_id in recipient_ids
    ]
    statement = insert(Notification).on_conflict_do_nothing().returning(Notification)
    notifications = (await session.exec(statement, params=rows)).scalars().all()
    for notification in notifications:
        frame = NotificationNewFrame(notification=NotificationResponse.model_validate(notification))
        queue_frame(session, frame, member_ids=[notification.member_id])
    return {notification.member_id for notification in notifications}


async def list_notifications(
    session: AsyncSession, *, member_id: UUID, cursor: str | None, limit: int
) -> Row:
    page = await _NOTIFICATIONS_PAGE.fetch_page(
        session, cursor=cursor, limit=limit, member_id=member_id
    )
    [counts] = await fetch_rows(session, _UNREAD_COUNT, member_id=member_id)
    return page | counts


async def has_unread_notifications(session: AsyncSession, member_id: UUID) -> bool:
    return await fetch_row(session, _FIRST_UNREAD, member_id=member_id) is not None


async def mark_notifications_read(session: AsyncSession, member_id: UUID, *conditions: Any) -> None:
    """Mark the member's notifications that match `conditions`, or all of them."""
    await session.exec(
        update(Notification)
        .filter_by(member_id=member_id, read_at=None)
        .where(*conditions)
        .values(read_at=get_now())
    )


async def delete_subject_notifications(session: AsyncSession, subject_id: UUID) -> None:
    await session.exec(delete(Notification).filter_by(subject_id=subject_id))
