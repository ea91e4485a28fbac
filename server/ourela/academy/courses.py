"""Published courses, with one member's progress."""

from uuid import UUID

from sqlalchemy import Text, bindparam, literal_column, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import cast, col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy import columns
from ourela.academy.models import Course, Lesson, LessonProgress
from ourela.academy.summary import COURSE_COUNT
from ourela.core.errors import NotFoundError
from ourela.core.reads import select_columns
from ourela.core.untyped_rows import Row, RowPageQuery, fetch_row, fetch_rows
from ourela.uploads.urls import build_url_column

_COMPLETED_LESSON_IDS = select(LessonProgress.lesson_id).where(
    LessonProgress.member_id == bindparam("member_id"),
    col(LessonProgress.completed_at).is_not(None),
)

_LESSON_TOTALS = (
    select_columns(
        func.array_agg(aggregate_order_by(cast(Lesson.id, Text), *columns.LESSON_ORDER)).label(
            "lesson_ids"
        ),
        # PostgreSQL hashes these ids once. A join would scan them again for each course.
        func.count().filter(col(Lesson.id).in_(_COMPLETED_LESSON_IDS)).label("completed_count"),
    )
    .where(columns.IS_PUBLISHED_IN_COURSE)
    .lateral()
)
_COURSES = (
    select_columns(
        Course.id,
        Course.title,
        build_url_column(Course.cover_id).label("cover_url"),
        Course.sort_index,
        *_LESSON_TOTALS.c,
    )
    .join_from(Course, _LESSON_TOTALS, true())
    .where(col(Course.is_published), _LESSON_TOTALS.c.lesson_ids.is_not(None))
)
_COURSES_PAGE = RowPageQuery(_COURSES, columns.COURSE_ORDER)

_LESSONS = (
    select_columns(
        Lesson.id,
        func.row_number().over(order_by=columns.LESSON_ORDER).label("number"),
        Lesson.title,
        columns.LESSON_KIND,
        columns.LESSON_MINUTES,
        col(LessonProgress.completed_at).is_not(None).label("is_completed"),
        func.coalesce(LessonProgress.position_seconds, 0).label("position_seconds"),
        func.date_part("epoch", LessonProgress.updated_at).label("updated_at"),
    )
    .outerjoin_from(Lesson, LessonProgress, columns.IS_OWN_PROGRESS)
    .where(columns.IS_PUBLISHED_IN_COURSE)
    .correlate(Course)
    .subquery()
)
_COURSES_WITH_LESSONS = _COURSES.add_columns(
    col(Course.description),
    select(func.json_agg(aggregate_order_by(_LESSONS.table_valued(), _LESSONS.c.number))).label(
        "lessons"
    ),
)
_COURSE = _COURSES_WITH_LESSONS.where(col(Course.id) == bindparam("course_id"))

_IS_COMPLETED = (
    _COMPLETED_LESSON_IDS.where(LessonProgress.lesson_id == Lesson.id).correlate(Lesson).exists()
)
_UNFINISHED_COURSE_ID = (
    select_columns(Course.id)
    .where(exists().where(columns.IS_VISIBLE_LESSON, ~_IS_COMPLETED).correlate(Course))
    .correlate(None)
    # A literal lets PostgreSQL reuse its plan.
    .limit(literal_column("1"))
)
_CURRENT_COURSE_ID = func.coalesce(
    _UNFINISHED_COURSE_ID.join(Lesson)
    .join(LessonProgress, columns.IS_OWN_PROGRESS)
    .order_by(col(LessonProgress.updated_at).desc())
    .scalar_subquery(),
    _UNFINISHED_COURSE_ID.order_by(*columns.COURSE_ORDER).scalar_subquery(),
)
_CURRENT_COURSE = _COURSES_WITH_LESSONS.where(col(Course.id) == _CURRENT_COURSE_ID).subquery()
_OVERVIEW = select_columns(
    COURSE_COUNT, select(func.to_json(_CURRENT_COURSE.table_valued())).label("current_course")
)


def _add_current_lesson(course: Row) -> Row:
    """The current lesson is the unfinished one that was played last, else the first unfinished."""
    unfinished = [lesson for lesson in course["lessons"] if not lesson["is_completed"]]
    return course | {
        "current_lesson": max(unfinished, key=lambda row: row["updated_at"] or 0, default=None),
        "is_started": any(lesson["updated_at"] for lesson in course["lessons"]),
    }


async def get_course(session: AsyncSession, *, member_id: UUID, course_id: UUID) -> Row:
    course = await fetch_row(session, _COURSE, member_id=member_id, course_id=course_id)
    if course is None:
        raise NotFoundError(course_id=course_id)
    return _add_current_lesson(course)


async def list_courses(
    session: AsyncSession, *, member_id: UUID, cursor: str | None, limit: int
) -> Row:
    page = await _COURSES_PAGE.fetch_page(session, cursor=cursor, limit=limit, member_id=member_id)
    (overview,) = await fetch_rows(session, _OVERVIEW, member_id=member_id)
    if course := overview["current_course"]:
        overview["current_course"] = _add_current_lesson(course)
    return page | overview
