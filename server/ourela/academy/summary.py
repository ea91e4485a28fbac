"""The Academy tile of Home."""

from sqlalchemy import true

from ourela.academy.course_queries import COURSE_COUNT, CURRENT_LESSON
from ourela.core.reads import select_columns
from ourela.core.schemas import ApiModel


class AcademySummary(ApiModel):
    course_count: int
    # The lesson to continue and its course's length. None unless a course is in progress.
    lesson_number: int | None
    lesson_count: int | None


_COURSES = select_columns(COURSE_COUNT.label("course_count")).subquery()
_LESSON = CURRENT_LESSON.subquery()
SUMMARY = select_columns(
    _COURSES.c.course_count, _LESSON.c.number.label("lesson_number"), _LESSON.c.lesson_count
).outerjoin_from(_COURSES, _LESSON, true())
