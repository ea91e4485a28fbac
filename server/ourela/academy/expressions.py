"""SQL expressions that the academy's queries share."""

from sqlalchemy import case
from sqlmodel import and_, col, exists, func

from ourela.academy.models import Course, Lesson

IS_PUBLISHED_IN_COURSE = and_(col(Lesson.course_id) == Course.id, col(Lesson.is_published))
IS_VISIBLE_LESSON = and_(IS_PUBLISHED_IN_COURSE, col(Course.is_published))
IS_VISIBLE_COURSE = and_(
    col(Course.is_published), exists().where(IS_PUBLISHED_IN_COURSE).correlate(Course)
)
LESSON_ORDER = (col(Lesson.sort_index), col(Lesson.id))
COURSE_ORDER = (col(Course.sort_index), col(Course.id))

LESSON_KIND = case((col(Lesson.video_id).is_(None), "text"), else_="video").label("kind")
LESSON_MINUTES = func.coalesce(Lesson.duration_minutes, Lesson.reading_minutes).label(
    "duration_minutes"
)
