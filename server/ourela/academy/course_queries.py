"""Published courses, with one member's progress."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import and_, col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy import expressions
from ourela.academy.models import Course, Lesson, LessonProgress
from ourela.academy.schemas import CourseListResponse, CourseResponse, CourseSummary, LessonSummary
from ourela.core.errors import NotFoundError
from ourela.core.pagination import PageQuery
from ourela.core.reads import fetch_all, select_columns
from ourela.uploads.urls import build_upload_url, build_url_column

_COURSES = PageQuery(CourseSummary, expressions.COURSE_ORDER)


class _LessonActivity(LessonSummary):
    # When the member last played or completed the lesson.
    updated_at: datetime | None


def _build_progress_condition(member_id: UUID) -> ColumnElement[bool]:
    return and_(LessonProgress.lesson_id == Lesson.id, LessonProgress.member_id == member_id)


async def _list_lessons(
    session: AsyncSession, *, member_id: UUID, course_id: UUID
) -> list[_LessonActivity]:
    statement = (
        select_columns(
            Lesson.id,
            func.row_number().over(order_by=expressions.LESSON_ORDER).label("number"),
            Lesson.title,
            expressions.LESSON_KIND,
            expressions.LESSON_MINUTES,
            col(LessonProgress.completed_at).is_not(None).label("is_completed"),
            func.coalesce(LessonProgress.position_seconds, 0).label("position_seconds"),
            LessonProgress.updated_at,
        )
        .outerjoin_from(Lesson, LessonProgress, _build_progress_condition(member_id))
        .where(col(Lesson.course_id) == course_id, col(Lesson.is_published))
        .order_by(*expressions.LESSON_ORDER)
    )
    return await fetch_all(session, _LessonActivity, statement)


def _find_current_lesson(lessons: list[_LessonActivity]) -> LessonSummary | None:
    """Return the unfinished lesson that was played last, else the first unfinished one."""
    return max(
        (lesson for lesson in lessons if not lesson.is_completed),
        key=lambda lesson: lesson.updated_at.timestamp() if lesson.updated_at else 0,
        default=None,
    )


async def _build_course(session: AsyncSession, course: Course, member_id: UUID) -> CourseResponse:
    lessons = await _list_lessons(session, member_id=member_id, course_id=course.id)
    return CourseResponse(
        id=course.id,
        title=course.title,
        description=course.description,
        cover_url=build_upload_url(course.cover_id),
        lessons=lessons,
        lesson_ids=[lesson.id for lesson in lessons],
        completed_count=sum(lesson.is_completed for lesson in lessons),
        is_started=any(lesson.updated_at for lesson in lessons),
        current_lesson=_find_current_lesson(lessons),
    )


async def get_course(session: AsyncSession, *, member_id: UUID, course_id: UUID) -> CourseResponse:
    statement = select(Course).where(Course.id == course_id, expressions.IS_VISIBLE_COURSE)
    course = (await session.exec(statement)).first()
    if course is None:
        raise NotFoundError(course_id=course_id)
    return await _build_course(session, course, member_id)


async def _find_current_course(session: AsyncSession, member_id: UUID) -> Course | None:
    """Return the unfinished course with the latest activity, else the first unfinished one."""
    is_own_progress = _build_progress_condition(member_id)
    is_completed = exists().where(is_own_progress, col(LessonProgress.completed_at).is_not(None))
    has_unfinished_lesson = exists().where(
        expressions.IS_VISIBLE_LESSON, ~is_completed.correlate(Lesson)
    )
    unfinished = select(Course).where(has_unfinished_lesson.correlate(Course)).limit(1)
    latest = (
        unfinished.join(Lesson)
        .join(LessonProgress, is_own_progress)
        .order_by(col(LessonProgress.updated_at).desc())
    )
    if course := (await session.exec(latest)).first():
        return course
    return (await session.exec(unfinished.order_by(*expressions.COURSE_ORDER))).first()


async def count_courses(session: AsyncSession) -> int:
    statement = select(func.count()).select_from(Course).where(expressions.IS_VISIBLE_COURSE)
    return (await session.exec(statement)).one()


async def list_courses(
    session: AsyncSession, *, member_id: UUID, cursor: str | None, limit: int
) -> CourseListResponse:
    statement = select_columns(
        Course.id,
        Course.title,
        build_url_column(Course.cover_id).label("cover_url"),
        select(func.array_agg(aggregate_order_by(col(Lesson.id), *expressions.LESSON_ORDER)))
        .where(expressions.IS_PUBLISHED_IN_COURSE)
        .label("lesson_ids"),
        select(func.count(col(LessonProgress.completed_at)))
        .where(expressions.IS_PUBLISHED_IN_COURSE, _build_progress_condition(member_id))
        .label("completed_count"),
    ).where(expressions.IS_VISIBLE_COURSE)
    page = await _COURSES.fetch_page(session, statement, cursor=cursor, limit=limit)
    course = await _find_current_course(session, member_id)
    return CourseListResponse(
        items=page.items,
        next_cursor=page.next_cursor,
        course_count=await count_courses(session),
        current_course=await _build_course(session, course, member_id) if course else None,
    )
