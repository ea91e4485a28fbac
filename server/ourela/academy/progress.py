"""A member's completion of a lesson, and the playback position in its video."""

from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import func
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy.lesson_queries import get_visible_lesson
from ourela.academy.models import LessonProgress
from ourela.core.clock import get_now


async def _store_progress(
    session: AsyncSession, initial: LessonProgress, **changes: Any
) -> LessonProgress:
    """Insert `initial`, or apply `changes` to the row that the member already has."""
    await get_visible_lesson(session, initial.lesson_id)
    statement = (
        insert(LessonProgress)
        .values(initial.model_dump())
        .on_conflict_do_update(
            index_elements=["member_id", "lesson_id"],
            set_={"updated_at": initial.updated_at, **changes},
        )
        .returning(LessonProgress)
    )
    progress: LessonProgress = (await session.exec(statement)).scalar_one()
    return progress


async def complete_lesson(
    session: AsyncSession, *, member_id: UUID, lesson_id: UUID
) -> LessonProgress:
    """A repeated call keeps the first `completed_at`."""
    now = get_now()
    initial = LessonProgress(member_id=member_id, lesson_id=lesson_id, completed_at=now)
    return await _store_progress(
        session, initial, completed_at=func.coalesce(LessonProgress.completed_at, now)
    )


async def save_position(
    session: AsyncSession, *, member_id: UUID, lesson_id: UUID, position_seconds: int
) -> None:
    initial = LessonProgress(
        member_id=member_id, lesson_id=lesson_id, position_seconds=position_seconds
    )
    await _store_progress(session, initial, position_seconds=position_seconds)
