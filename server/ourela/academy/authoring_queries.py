"""The back office's lists, which include drafts."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy import expressions
from ourela.academy.models import Course, Lesson, LessonProgress
from ourela.academy.schemas import AuthoredCourse, AuthoredLesson
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import select_columns
from ourela.core.search import build_search_condition

_COURSES = PageQuery(AuthoredCourse, expressions.COURSE_ORDER)
_LESSONS = PageQuery(AuthoredLesson, expressions.LESSON_ORDER)


async def list_authored_courses(
    session: AsyncSession, *, query: str, cursor: str | None, limit: int
) -> Page[AuthoredCourse]:
    statement = select_columns(
        Course.id,
        Course.title,
        Course.cover_id,
        Course.is_published,
        select(func.count()).where(Lesson.course_id == Course.id).label("lesson_count"),
        select(func.count()).where(expressions.IS_PUBLISHED_IN_COURSE).label("published_count"),
    ).where(build_search_condition(col(Course.search_text), query))
    return await _COURSES.fetch_page(session, statement, cursor=cursor, limit=limit)


async def list_authored_lessons(
    session: AsyncSession, *, course_id: UUID, query: str, cursor: str | None, limit: int
) -> Page[AuthoredLesson]:
    statement = select_columns(
        Lesson.id,
        Lesson.title,
        Lesson.is_published,
        expressions.LESSON_KIND,
        expressions.LESSON_MINUTES,
        select(func.count(col(LessonProgress.completed_at)))
        .where(LessonProgress.lesson_id == Lesson.id)
        .label("completed_count"),
    ).where(
        col(Lesson.course_id) == course_id, build_search_condition(col(Lesson.search_text), query)
    )
    return await _LESSONS.fetch_page(session, statement, cursor=cursor, limit=limit)
