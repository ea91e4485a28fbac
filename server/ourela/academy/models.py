from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field, SQLModel

from ourela.core.columns import (
    build_id_field,
    build_owner_field,
    build_search_text_field,
    build_timestamp_field,
    build_upload_field,
)


class Course(SQLModel, table=True):
    __tablename__ = "courses"
    __table_args__ = (Index(None, "sort_index", "id"),)

    id: UUID = build_id_field()
    title: str = ""
    description: str = ""
    cover_id: UUID | None = build_upload_field()
    sort_index: int = 0
    is_published: bool = False
    search_text: str = build_search_text_field()


class Lesson(SQLModel, table=True):
    __tablename__ = "lessons"
    __table_args__ = (
        Index(None, "course_id", "sort_index", "id"),
        CheckConstraint("duration_minutes > 0", name="positive_duration"),
    )

    id: UUID = build_id_field()
    course_id: UUID = Field(foreign_key="courses.id", ondelete="CASCADE")
    title: str = ""
    # Markdown: the content of a text lesson, or the notes of a video lesson.
    body: str = ""
    video_id: UUID | None = build_upload_field()
    # None for a text lesson whose length is `reading_minutes`.
    duration_minutes: int | None = None
    reading_minutes: int = 1
    sort_index: int = 0
    is_published: bool = False
    is_announced: bool = False
    search_text: str = build_search_text_field()


class LessonFile(SQLModel, table=True):
    """An image or download that the lesson's body links to."""

    __tablename__ = "lesson_files"

    lesson_id: UUID = Field(foreign_key="lessons.id", ondelete="CASCADE", primary_key=True)
    upload_id: UUID = Field(foreign_key="uploads.id", primary_key=True, index=True)


class LessonProgress(SQLModel, table=True):
    __tablename__ = "lesson_progress"
    __table_args__ = (
        Index(None, "member_id", "updated_at"),
        CheckConstraint("position_seconds >= 0", name="non_negative_position"),
    )

    member_id: UUID = build_owner_field(primary_key=True)
    lesson_id: UUID = Field(
        foreign_key="lessons.id", ondelete="CASCADE", primary_key=True, index=True
    )
    completed_at: datetime | None = None
    # Where playback of the lesson's video resumes.
    position_seconds: int = 0
    updated_at: datetime = build_timestamp_field()
