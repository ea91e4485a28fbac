from uuid import UUID

from sqlalchemy import ColumnElement, false
from sqlmodel import col, exists, or_

from ourela.academy.expressions import IS_VISIBLE_COURSE, IS_VISIBLE_LESSON
from ourela.academy.models import Course, Lesson, LessonFile
from ourela.auth.caller import Caller
from ourela.members.models import Role
from ourela.plans.models import Module


def build_upload_condition(caller: Caller, upload_id: UUID) -> ColumnElement[bool]:
    is_cover = exists().where(col(Course.cover_id) == upload_id)
    is_video = exists().where(col(Lesson.video_id) == upload_id)
    is_file = exists().where(
        col(LessonFile.upload_id) == upload_id, col(LessonFile.lesson_id) == Lesson.id
    )
    if caller.role == Role.ADMIN:
        return or_(is_cover, is_video, is_file)
    if Module.ACADEMY not in caller.modules:
        return false()
    return or_(
        is_cover.where(IS_VISIBLE_COURSE),
        is_video.where(IS_VISIBLE_LESSON),
        is_file.where(IS_VISIBLE_LESSON),
    )
