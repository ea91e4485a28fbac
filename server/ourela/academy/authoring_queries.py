"""The back office's lists, which include drafts."""

from sqlalchemy import bindparam
from sqlmodel import col, func, select

from ourela.academy import columns
from ourela.academy.models import Course, Lesson, LessonProgress
from ourela.core.reads import select_columns
from ourela.core.untyped_rows import RowPageQuery

COURSES_PAGE = RowPageQuery(
    select_columns(
        Course.id,
        Course.title,
        Course.cover_id,
        Course.sort_index,
        Course.is_published,
        select(func.count()).where(Lesson.course_id == Course.id).label("lesson_count"),
        select(func.count()).where(columns.IS_PUBLISHED_IN_COURSE).label("published_count"),
    ).where(col(Course.search_text).like(bindparam("pattern"))),
    columns.COURSE_ORDER,
)

LESSONS_PAGE = RowPageQuery(
    select_columns(
        Lesson.id,
        Lesson.title,
        Lesson.sort_index,
        Lesson.is_published,
        columns.LESSON_KIND,
        columns.LESSON_MINUTES,
        select(func.count(col(LessonProgress.completed_at)))
        .where(LessonProgress.lesson_id == Lesson.id)
        .label("completed_count"),
    ).where(
        col(Lesson.course_id) == bindparam("course_id"),
        col(Lesson.search_text).like(bindparam("pattern")),
    ),
    columns.LESSON_ORDER,
)
