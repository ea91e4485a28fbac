from uuid import UUID

from fastapi import APIRouter, Response

from ourela.academy.lesson_queries import get_visible_lesson
from ourela.academy.models import Lesson
from ourela.auth.dependencies import WebCaller
from ourela.core.database import ReadSession
from ourela.core.records import get_record
from ourela.members.models import Role
from ourela.plans.models import Module
from ourela.web.rendering import render_page

router = APIRouter()


@router.get("/lessons/{lesson_id}/page")
async def show_lesson(session: ReadSession, caller: WebCaller, lesson_id: UUID) -> Response:
    """A text lesson, or the notes of a video lesson. An administrator can preview drafts."""
    if caller.role == Role.ADMIN:
        lesson = await get_record(session, Lesson, lesson_id)
    else:
        caller.check_module(Module.ACADEMY)
        lesson = await get_visible_lesson(session, lesson_id)
    return render_page("lessons/lesson.html", lesson=lesson)
