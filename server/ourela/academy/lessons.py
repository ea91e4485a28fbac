"""Published lessons, and one member's progress in them."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy.columns import IS_VISIBLE_LESSON
from ourela.academy.courses import get_course
from ourela.academy.models import Lesson, LessonFile, LessonProgress
from ourela.core.clock import get_now
from ourela.core.errors import NotFoundError
from ourela.core.reads import select_columns
from ourela.core.untyped_rows import Row, fetch_row, fetch_rows
from ourela.uploads.models import Upload
from ourela.uploads.schemas import UploadResponse
from ourela.uploads.urls import build_url_column

_VISIBLE_LESSON = select_columns(
    Lesson.course_id, build_url_column(Lesson.video_id).label("video_url")
).where(col(Lesson.id) == bindparam("lesson_id"), IS_VISIBLE_LESSON)
_FILES = (
    select_columns(*(getattr(Upload, name) for name in UploadResponse.model_fields))
    .join(LessonFile)
    .where(col(LessonFile.lesson_id) == bindparam("lesson_id"))
)


async def get_visible_lesson(session: AsyncSession, lesson_id: UUID) -> Row:
    """Return `course_id` and `video_url`, or raise if the lesson or its course is a draft."""
    lesson = await fetch_row(session, _VISIBLE_LESSON, lesson_id=lesson_id)
    if lesson is None:
        raise NotFoundError(lesson_id=lesson_id)
    return lesson


def _find_next_lesson(lessons: list[Row], index: int) -> Row | None:
    """Prefer an unfinished lesson after `index`, then one before it, then any that follows."""
    following, preceding = lessons[index + 1 :], lessons[:index]
    unfinished = [lesson for lesson in following + preceding if not lesson["is_completed"]]
    return next(iter(unfinished + following), None)


async def get_lesson(session: AsyncSession, *, member_id: UUID, lesson_id: UUID) -> Row:
    lesson = await get_visible_lesson(session, lesson_id)
    course = await get_course(session, member_id=member_id, course_id=lesson["course_id"])
    for index, summary in enumerate(course["lessons"]):
        if summary["id"] == str(lesson_id):
            return {
                **summary,
                "course": course,
                "video_url": lesson["video_url"],
                "files": await fetch_rows(session, _FILES, lesson_id=lesson_id),
                "next_lesson": _find_next_lesson(course["lessons"], index),
            }
    # It was unpublished between the two reads.
    raise NotFoundError(lesson_id=lesson_id)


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
