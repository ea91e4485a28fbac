from uuid import UUID

from fastapi import APIRouter, Request, Response

from ourela.academy import authoring
from ourela.academy.models import Course, Lesson
from ourela.academy.ordering import Direction, move_record
from ourela.core.database import WriteSession
from ourela.core.i18n import _
from ourela.core.records import get_record
from ourela.web.back_office.course_lesson_form import LESSON_FORM_SIZE, MAX_FILE_COUNT, LessonForm
from ourela.web.back_office.courses import LIST_PATH, redirect_to_same_page
from ourela.web.back_office.forms import lock_form_record
from ourela.web.back_office.page import BackOfficePage, redirect_with_notice
from ourela.web.forms import roll_back_on_refusal

router = APIRouter(prefix="/courses")


def _build_lesson_path(lesson_id: UUID) -> str:
    return f"{LIST_PATH}/lessons/{lesson_id}"


async def _render_lesson_form(
    page: BackOfficePage, form: LessonForm, course_id: UUID, lesson: Lesson | None
) -> Response:
    if not (lesson and lesson.video_id):
        del form.remove_video
    return await page.render_form(
        form,
        template="lesson.html",
        title=_("Edit lesson") if lesson else _("New lesson"),
        course=await get_record(page.session, Course, course_id),
        lesson=lesson,
        back_path=f"{LIST_PATH}/{course_id}",
        delete_path=lesson and f"{_build_lesson_path(lesson.id)}/delete",
    )


async def _save_lesson(
    page: BackOfficePage, session: WriteSession, course_id: UUID, stored: Lesson | None
) -> Response:
    # A video can take minutes to arrive, and must not hold a database connection meanwhile.
    await page.session.close()
    form = await LessonForm.read_request(page.request, max_files=MAX_FILE_COUNT)
    lesson = await lock_form_record(session, form, Lesson, stored.id if stored else None)
    lesson.course_id = course_id
    if form.validate():
        async with roll_back_on_refusal(session, form):
            await form.save_lesson(session, lesson)
            # New files were linked at the end of the text, where the author can now move them.
            if form.has_new_files():
                return redirect_with_notice(_build_lesson_path(lesson.id))
            return redirect_with_notice(f"{LIST_PATH}/{course_id}")
    return await _render_lesson_form(page, form, course_id, stored)


@router.get("/{course_id}/lessons/new")
async def show_new_lesson(page: BackOfficePage, course_id: UUID) -> Response:
    return await _render_lesson_form(page, LessonForm(), course_id, None)


@router.post("/{course_id}/lessons/new", max_body_size=LESSON_FORM_SIZE)
async def create_lesson(page: BackOfficePage, session: WriteSession, course_id: UUID) -> Response:
    return await _save_lesson(page, session, course_id, None)


@router.get("/lessons/{lesson_id}")
async def show_lesson(page: BackOfficePage, lesson_id: UUID) -> Response:
    lesson = await get_record(page.session, Lesson, lesson_id)
    return await _render_lesson_form(page, LessonForm(obj=lesson), lesson.course_id, lesson)


@router.post("/lessons/{lesson_id}", max_body_size=LESSON_FORM_SIZE)
async def update_lesson(page: BackOfficePage, session: WriteSession, lesson_id: UUID) -> Response:
    lesson = await get_record(page.session, Lesson, lesson_id)
    return await _save_lesson(page, session, lesson.course_id, lesson)


@router.post("/lessons/{lesson_id}/move")
async def move_lesson(
    request: Request, session: WriteSession, lesson_id: UUID, direction: Direction
) -> Response:
    lesson = await get_record(session, Lesson, lesson_id)
    await move_record(session, lesson, direction)
    return redirect_to_same_page(request, f"{LIST_PATH}/{lesson.course_id}")


@router.get("/lessons/{lesson_id}/delete")
async def confirm_lesson_deletion(page: BackOfficePage, lesson_id: UUID) -> Response:
    lesson = await get_record(page.session, Lesson, lesson_id)
    return await page.render_confirmation(
        title=_("Delete {title}?", title=lesson.title),
        message=_("Its text, its files and every member’s progress in it are deleted for good."),
        action_label=_("Delete lesson"),
        back_path=_build_lesson_path(lesson_id),
    )


@router.post("/lessons/{lesson_id}/delete")
async def delete_lesson(session: WriteSession, lesson_id: UUID) -> Response:
    course_id = await authoring.delete_lesson(session, lesson_id)
    return redirect_with_notice(f"{LIST_PATH}/{course_id}" if course_id else LIST_PATH, "deleted")
