"""An administrator's changes to courses and lessons."""

from collections.abc import Sequence
from math import ceil
from uuid import UUID

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy.files import delete_file_references, store_file_references
from ourela.academy.models import Course, Lesson, LessonProgress
from ourela.academy.ordering import append_record
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.records import delete_record, get_record
from ourela.core.search import normalize_search_text
from ourela.notifications.models import Category, Kind, Parameters
from ourela.notifications.service import delete_subject_notifications, notify_members
from ourela.plans.models import Module
from ourela.uploads.models import Upload

MAX_LESSON_COUNT = 200
WORDS_PER_MINUTE = 180


async def _announce_lessons(session: AsyncSession, course: Course) -> None:
    """Send one notification for the lessons that members can now open for the first time."""
    if not course.is_published:
        return
    statement = (
        update(Lesson)
        .filter_by(course_id=course.id, is_published=True, is_announced=False)
        .values(is_announced=True)
        .returning(col(Lesson.id), col(Lesson.title))
    )
    match (await session.exec(statement)).all():
        case []:
            return
        case [(subject_id, body)]:
            kind, path = Kind.NEW_LESSON, f"/academy/lessons/{subject_id}"
            parameters: Parameters = {"course": course.title}
        case lessons:
            subject_id, body = course.id, course.title
            kind, path = Kind.NEW_LESSONS, f"/academy/{course.id}"
            parameters = {"count": len(lessons)}
    await notify_members(
        session,
        None,
        category=Category.ACADEMY,
        module=Module.ACADEMY,
        kind=kind,
        parameters=parameters,
        body=body,
        path=path,
        subject_id=subject_id,
    )


async def save_course(session: AsyncSession, course: Course) -> None:
    """Store a new or changed course."""
    course.search_text = normalize_search_text(course.title, course.description)
    if course not in session:
        await append_record(session, course)
    await _announce_lessons(session, course)


async def _append_lesson(session: AsyncSession, lesson: Lesson) -> None:
    await append_record(session, lesson)
    statement = select(func.count()).where(Lesson.course_id == lesson.course_id)
    if (await session.exec(statement)).one() > MAX_LESSON_COUNT:
        message = _("A course holds up to {limit} lessons.", limit=MAX_LESSON_COUNT)
        raise RuleError("too_many_lessons", message, course_id=lesson.course_id)


async def save_lesson(
    session: AsyncSession, lesson: Lesson, new_uploads: Sequence[Upload] = ()
) -> None:
    """Store a new or changed lesson, with `new_uploads` linked at the end of its body."""
    course = await get_record(session, Course, lesson.course_id)
    if lesson.video_id and lesson.duration_minutes is None:
        raise RuleError("invalid", _("Say how long the video is."), field="duration_minutes")
    if lesson.is_published and not (lesson.body or lesson.video_id or new_uploads):
        raise RuleError(
            "invalid", _("Write the lesson or add a video to publish it."), field="body"
        )
    lesson.reading_minutes = max(1, ceil(len(lesson.body.split()) / WORDS_PER_MINUTE))
    lesson.search_text = normalize_search_text(lesson.title)
    if lesson not in session:
        await _append_lesson(session, lesson)
    await store_file_references(session, lesson, new_uploads)
    await _announce_lessons(session, course)


async def replace_video(session: AsyncSession, lesson: Lesson, video_id: UUID | None) -> None:
    """Members keep their completion, but not their position in the previous video."""
    lesson.video_id = video_id
    await session.exec(
        update(LessonProgress).filter_by(lesson_id=lesson.id).values(position_seconds=0)
    )


async def delete_lesson(session: AsyncSession, lesson_id: UUID) -> UUID | None:
    """Return the id of its course, or None if the lesson was already deleted."""
    lesson = await session.get(Lesson, lesson_id, with_for_update=True)
    if lesson is None:
        return None
    await delete_subject_notifications(session, lesson.id)
    await delete_file_references(session, lesson.id)
    await session.delete(lesson)
    return lesson.course_id


async def delete_course(session: AsyncSession, course_id: UUID) -> None:
    lesson_ids = (await session.exec(select(Lesson.id).filter_by(course_id=course_id))).all()
    for subject_id in (course_id, *lesson_ids):
        await delete_subject_notifications(session, subject_id)
    await delete_record(session, Course, course_id)
