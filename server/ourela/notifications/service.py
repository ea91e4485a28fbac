from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.core.clock import get_now
from ourela.core.events import queue_frame
from ourela.core.reads import is_any_of, select_columns
from ourela.members.conditions import IS_ACTIVE, build_module_access_condition
from ourela.members.models import Member
from ourela.notifications.models import (
    Category,
    Kind,
    Notification,
    NotificationPreferences,
    Parameters,
)
from ourela.notifications.schemas import NotificationNewFrame
from ourela.notifications.wording import format_in_every_language
from ourela.plans.models import Module

MAX_BODY_LENGTH = 160


def truncate_body(body: str) -> str:
    if len(body) <= MAX_BODY_LENGTH:
        return body
    return body[: MAX_BODY_LENGTH - 1].rstrip() + "…"


def _select_recipient_ids(
    member_ids: Collection[UUID] | None, category: Category, module: Module | None
) -> Select[Any]:
    statement = (
        select_columns(Member.id)
        .outerjoin(NotificationPreferences)
        .where(build_module_access_condition(module) if module else IS_ACTIVE)
    )
    if member_ids is not None:
        statement = statement.where(is_any_of(Member.id, member_ids))
    if category in NotificationPreferences.model_fields:
        statement = statement.where(getattr(NotificationPreferences, category).is_not(False))
    return statement


async def notify_members(
    session: AsyncSession,
    member_ids: Collection[UUID] | None,
    *,
    category: Category,
    module: Module | None,
    kind: Kind,
    parameters: Parameters | None = None,
    body: str = "",
    path: str,
    subject_id: UUID | None = None,
    actor_id: UUID | None = None,
    deduplication_key: str | None = None,
    channel_id: UUID | None = None,
) -> set[UUID]:
    """Store and send a notification, and return the ids of the members who got it.

    It goes to those of `member_ids` (everyone for None) who are active, have `module`, if
    any, and have `category` on. `subject_id` is the record it is about, and `actor_id` the member
    whose words it quotes. A member gets at most one notification for each `deduplication_key`.
    A socket that is viewing `channel_id` gets no frame.
    """
    notification = Notification(
        category=category,
        kind=kind,
        parameters=parameters or {},
        body=truncate_body(body),
        path=path,
        subject_id=subject_id,
        actor_id=actor_id,
        deduplication_key=deduplication_key,
    )
    fields = notification.model_dump(exclude={"member_id"})
    rows = _select_recipient_ids(member_ids, category, module).add_columns(
        *(literal(value, getattr(Notification, name).type) for name, value in fields.items())
    )
    statement = (
        insert(Notification).from_select(["member_id", *fields], rows).on_conflict_do_nothing()
    )
    recipient_ids = set(
        (await session.exec(statement.returning(col(Notification.member_id)))).scalars()
    )
    if recipient_ids:
        for language, response in format_in_every_language(notification).items():
            queue_frame(
                session,
                NotificationNewFrame(notification=response),
                member_ids=recipient_ids,
                excluded_channel_id=channel_id,
                language=language,
            )
    return recipient_ids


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
