from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from ourela.core.pagination import Page
from ourela.core.schemas import ApiModel, RequestModel
from ourela.uploads.schemas import UploadResponse

MAX_DURATION_MINUTES = 600


class LessonSummary(ApiModel):
    id: UUID
    number: int = Field(description="Counts the course's published lessons from 1.")
    title: str
    kind: Literal["text", "video"]
    duration_minutes: int
    is_completed: bool
    position_seconds: int


class CourseSummary(ApiModel):
    id: UUID
    title: str
    cover_url: str | None
    lesson_ids: list[UUID]
    completed_count: int
    required_module: Literal["academy"] = "academy"


class CurrentCourse(CourseSummary):
    is_started: bool
    current_lesson: LessonSummary | None = Field(description="Null once all are complete.")


class CourseResponse(CurrentCourse):
    description: str
    lessons: list[LessonSummary]


class CourseListResponse(Page[CourseSummary]):
    course_count: int
    current_course: CurrentCourse | None = Field(
        description="The unfinished course with the latest activity, else the first unfinished."
    )


class LessonResponse(LessonSummary):
    course: CourseSummary
    video_url: str | None
    files: list[UploadResponse]
    next_lesson: LessonSummary | None


class PositionUpdate(RequestModel):
    position_seconds: Annotated[int, Field(ge=0, le=MAX_DURATION_MINUTES * 60)]


class LessonProgressResponse(ApiModel):
    member_id: UUID
    lesson_id: UUID
    completed_at: datetime


class AuthoredCourse(ApiModel):
    id: UUID
    title: str
    cover_id: UUID | None
    is_published: bool
    lesson_count: int
    published_count: int


class AuthoredLesson(ApiModel):
    id: UUID
    title: str
    is_published: bool
    kind: Literal["text", "video"]
    duration_minutes: int
    completed_count: int
