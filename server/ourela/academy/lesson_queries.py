"""A published lesson, with one member's progress."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy.course_queries import get_course
from ourela.academy.expressions import IS_VISIBLE_LESSON
from ourela.academy.models import Lesson, LessonFile
from ourela.academy.schemas import LessonResponse, LessonSummary
from ourela.core.errors import NotFoundError
from ourela.uploads.models import Upload
from ourela.uploads.schemas import UploadResponse
from ourela.uploads.urls import build_upload_url

_VISIBLE_LESSON = select(Lesson).where(col(Lesson.id) == bindparam("lesson_id"), IS_VISIBLE_LESSON)
_FILES = select(Upload).join(LessonFile).filter_by(lesson_id=bindparam("lesson_id"))


async def get_visible_lesson(session: AsyncSession, lesson_id: UUID) -> Lesson:
    """Raise NotFoundError if the lesson or its course is a draft."""
    lesson = (await session.exec(_VISIBLE_LESSON, params={"lesson_id": lesson_id})).first()
    if lesson is None:
        raise NotFoundError(lesson_id=lesson_id)
    return lesson


def _find_next_lesson(lessons: list[LessonSummary], index: int) -> LessonSummary | None:
    """Return the first unfinished lesson after `index`, else the first one before it."""
    other_lessons = lessons[index + 1 :] + lessons[:index]
    return next((lesson for lesson in other_lessons if not lesson.is_completed), None)


async def get_lesson(session: AsyncSession, *, member_id: UUID, lesson_id: UUID) -> LessonResponse:
    lesson = await get_visible_lesson(session, lesson_id)
    course = await get_course(session, member_id=member_id, course_id=lesson.course_id)
    # It can be unpublished between the two reads.
    if lesson_id not in course.lesson_ids:
        raise NotFoundError(lesson_id=lesson_id)
    index = course.lesson_ids.index(lesson_id)
    uploads = await session.exec(_FILES, params={"lesson_id": lesson_id})
    return LessonResponse(
        **course.lessons[index].model_dump(by_alias=False, include=set(LessonSummary.model_fields)),
        course=course,
        video_url=build_upload_url(lesson.video_id),
        files=[UploadResponse.model_validate(upload) for upload in uploads],
        next_lesson=_find_next_lesson(course.lessons, index),
    )
