"""The Academy tile of Home."""

from ourela.academy.course_queries import COURSE_COUNT
from ourela.core.reads import select_columns
from ourela.core.schemas import ApiModel


class AcademySummary(ApiModel):
    course_count: int


SUMMARY = select_columns(COURSE_COUNT.label("course_count"))
