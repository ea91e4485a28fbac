"""Published courses, with one member's progress."""

from uuid import UUID

from sqlalchemy import bindparam, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col, exists, func
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy import columns
from ourela.academy.models import Course, Lesson, LessonProgress
from ourela.academy.summary import COURSE_COUNT
from ourela.core.columns import select_columns
from ourela.core.database import Row, fetch_row, fetch_rows
from ourela.core.errors import NotFoundError
from ourela.core.pagination import PageQuery
from ourela.uploads.urls import build_url_column

_COURSE_COLUMNS = (Course.id, Course.title, build_url_column(Course.cover_id).label("cover_url"))
_LESSON_TOTALS = (
    select_columns(
        func.array_agg(aggregate_order_by(col(Lesson.id), *columns.LESSON_ORDER)).label(
            "lesson_ids"
        ),
        func.count(col(LessonProgress.completed_at)).label("completed_count"),
    )
    .outerjoin_from(Lesson, LessonProgress, columns.IS_OWN_PROGRESS)
    .where(columns.IS_PUBLISHED_IN_COURSE)
    .lateral()
)
_COURSES = (
    select_columns(*_COURSE_COLUMNS, Course.sort_index, *_LESSON_TOTALS.c)
    .join_from(Course, _LESSON_TOTALS, true())
    .where(col(Course.is_published), _LESSON_TOTALS.c.lesson_ids.is_not(None))
)
_COURSES_PAGE = PageQuery(_COURSES, columns.COURSE_ORDER)
_COURSE = _COURSES.add_columns(col(Course.description)).where(
    col(Course.id) == bindparam("course_id")
)

_LESSONS = (
    select_columns(
        Lesson.id,
        func.row_number().over(order_by=columns.LESSON_ORDER).label("number"),
        Lesson.title,
        columns.LESSON_KIND,
        columns.LESSON_MINUTES,
        col(LessonProgress.completed_at).is_not(None).label("is_completed"),
        func.coalesce(LessonProgress.position_seconds, 0).label("position_seconds"),
        LessonProgress.updated_at,
    )
    .outerjoin_from(Lesson, LessonProgress, columns.IS_OWN_PROGRESS)
    .where(col(Lesson.course_id) == bindparam("course_id"), col(Lesson.is_published))
    .order_by(*columns.LESSON_ORDER)
)

_IS_COMPLETED = (
    exists()
    .where(columns.IS_OWN_PROGRESS, col(LessonProgress.completed_at).is_not(None))
    .correlate(Lesson)
)
_UNFINISHED_COURSE_ID = (
    select_columns(Course.id)
    .where(exists().where(columns.IS_VISIBLE_LESSON, ~_IS_COMPLETED).correlate(Course))
    .limit(1)
)
_OVERVIEW = select_columns(
    COURSE_COUNT,
    func.coalesce(
        _UNFINISHED_COURSE_ID.join(Lesson)
        .join(LessonProgress, columns.IS_OWN_PROGRESS)
        .order_by(col(LessonProgress.updated_at).desc())
        .scalar_subquery(),
        _UNFINISHED_COURSE_ID.order_by(*columns.COURSE_ORDER).scalar_subquery(),
    ).label("current_course_id"),
)


def _find_current_lesson(lessons: list[Row]) -> Row | None:
    """Return the unfinished lesson that was played last, else the first unfinished one."""
    unfinished = [lesson for lesson in lessons if not lesson["is_completed"]]
    started = [lesson for lesson in unfinished if lesson["updated_at"]]
    return max(
        started, key=lambda lesson: lesson["updated_at"], default=next(iter(unfinished), None)
    )


async def get_course(session: AsyncSession, *, member_id: UUID, course_id: UUID) -> Row:
    course = await fetch_row(session, _COURSE, member_id=member_id, course_id=course_id)
    if course is None:
        raise NotFoundError(course_id=course_id)
    lessons = await fetch_rows(session, _LESSONS, member_id=member_id, course_id=course_id)
    return course | {
        "lessons": lessons,
        "current_lesson": _find_current_lesson(lessons),
        "is_started": any(lesson["updated_at"] for lesson in lessons),
    }


async def list_courses(
    session: AsyncSession, *, member_id: UUID, cursor: str | None, limit: int
) -> Row:
    page = await _COURSES_PAGE.fetch_page(session, cursor=cursor, limit=limit, member_id=member_id)
    (overview,) = await fetch_rows(session, _OVERVIEW, member_id=member_id)
    course_id = overview["current_course_id"]
    current_course = (
        await get_course(session, member_id=member_id, course_id=course_id) if course_id else None
    )
    return page | {"course_count": overview["course_count"], "current_course": current_course}
