"""Published courses, with one member's progress."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import and_, col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy import expressions
from ourela.academy.models import Course, Lesson, LessonProgress
from ourela.academy.schemas import CourseListResponse, CourseResponse, CourseSummary, LessonSummary
from ourela.core.errors import NotFoundError
from ourela.core.pagination import PageQuery
from ourela.core.reads import MEMBER_ID, build_row_limit, fetch_all, select_columns
from ourela.uploads.urls import build_upload_url, build_url_column

_COURSES = PageQuery(CourseSummary, expressions.COURSE_ORDER)


class _LessonActivity(LessonSummary):
    # When the member last played or completed the lesson.
    updated_at: datetime | None


_IS_OWN_PROGRESS = and_(
    LessonProgress.lesson_id == Lesson.id, LessonProgress.member_id == MEMBER_ID
)
_LESSONS = (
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
    .outerjoin_from(Lesson, LessonProgress, _IS_OWN_PROGRESS)
    .where(col(Lesson.is_published))
    .order_by(*expressions.LESSON_ORDER)
)
_COURSE_LESSONS = _LESSONS.where(col(Lesson.course_id) == bindparam("course_id"))
_IS_COMPLETED = (
    exists()
    .where(_IS_OWN_PROGRESS, col(LessonProgress.completed_at).is_not(None))
    .correlate(Lesson)
)
_LESSON_IDS = func.array_agg(aggregate_order_by(col(Lesson.id), *expressions.LESSON_ORDER))
_PROGRESS = (
    select(
        _LESSON_IDS.label("lesson_ids"), func.count().filter(_IS_COMPLETED).label("completed_count")
    )
    .where(expressions.IS_PUBLISHED_IN_COURSE)
    .correlate(Course)
    .lateral()
)
_COURSE_SUMMARIES = (
    select_columns(
        Course.id, Course.title, build_url_column(Course.cover_id).label("cover_url"), *_PROGRESS.c
    )
    .join_from(Course, _PROGRESS, true())
    .where(expressions.IS_VISIBLE_COURSE)
)
_COURSE = select(Course).where(
    col(Course.id) == bindparam("course_id"), expressions.IS_VISIBLE_COURSE
)
COURSE_COUNT = select(func.count()).select_from(Course).where(expressions.IS_VISIBLE_COURSE)

_IS_UNFINISHED = exists().where(expressions.IS_VISIBLE_LESSON, ~_IS_COMPLETED)
_UNFINISHED = select(Course).where(_IS_UNFINISHED.correlate(Course)).limit(build_row_limit(1))
_FIRST_UNFINISHED = _UNFINISHED.order_by(*expressions.COURSE_ORDER)
_LATEST_UNFINISHED = (
    _UNFINISHED.join(Lesson)
    .join(LessonProgress, _IS_OWN_PROGRESS)
    .order_by(col(LessonProgress.updated_at).desc())
)

_STARTED_COURSE_ID = _LATEST_UNFINISHED.with_only_columns(col(Course.id)).correlate(None)
_STARTED_LESSONS = (
    _LESSONS.add_columns(func.count().over().label("lesson_count"))
    .where(col(Lesson.course_id) == _STARTED_COURSE_ID.scalar_subquery())
    .subquery()
)
# The lesson that `_find_current_lesson` picks, in a started course. No row without such a course.
CURRENT_LESSON = (
    select(_STARTED_LESSONS.c.number, _STARTED_LESSONS.c.lesson_count)
    .where(~_STARTED_LESSONS.c.is_completed)
    .order_by(_STARTED_LESSONS.c.updated_at.desc().nulls_last(), _STARTED_LESSONS.c.number)
    .limit(build_row_limit(1))
)


def _find_current_lesson(lessons: list[_LessonActivity]) -> LessonSummary | None:
    """Return the unfinished lesson that was played last, else the first unfinished one."""
    return max(
        (lesson for lesson in lessons if not lesson.is_completed),
        key=lambda lesson: lesson.updated_at.timestamp() if lesson.updated_at else 0,
        default=None,
    )


async def _build_course(session: AsyncSession, course: Course, member_id: UUID) -> CourseResponse:
    lessons = await fetch_all(
        session, _LessonActivity, _COURSE_LESSONS, member_id=member_id, course_id=course.id
    )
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
    course = (await session.exec(_COURSE, params={"course_id": course_id})).first()
    if course is None:
        raise NotFoundError(course_id=course_id)
    return await _build_course(session, course, member_id)


async def _find_current_course(session: AsyncSession, member_id: UUID) -> Course | None:
    """Return the unfinished course with the latest activity, else the first unfinished one."""
    parameters = {"member_id": member_id}
    if course := (await session.exec(_LATEST_UNFINISHED, params=parameters)).first():
        return course
    return (await session.exec(_FIRST_UNFINISHED, params=parameters)).first()


async def list_courses(
    session: AsyncSession, *, member_id: UUID, cursor: str | None, limit: int
) -> CourseListResponse:
    page = await _COURSES.fetch_page(
        session, _COURSE_SUMMARIES, cursor=cursor, limit=limit, member_id=member_id
    )
    course = await _find_current_course(session, member_id)
    return CourseListResponse(
        items=page.items,
        next_cursor=page.next_cursor,
        course_count=(await session.exec(COURSE_COUNT)).one(),
        current_course=await _build_course(session, course, member_id) if course else None,
    )
