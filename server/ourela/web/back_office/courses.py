from uuid import UUID

from fastapi import APIRouter, Request, Response
from wtforms import BooleanField

from ourela.academy import authoring
from ourela.academy.authoring_queries import list_authored_courses, list_authored_lessons
from ourela.academy.models import Course
from ourela.academy.ordering import Direction, move_record
from ourela.core.database import WriteSession
from ourela.core.i18n import _, lazy_gettext
from ourela.core.pagination import Cursor
from ourela.core.records import get_record
from ourela.core.search import SearchQuery
from ourela.uploads.urls import build_upload_url
from ourela.web import form_files
from ourela.web.back_office.forms import lock_form_record
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice
from ourela.web.form_fields import build_text_field
from ourela.web.forms import PageForm, roll_back_on_refusal
from ourela.web.rendering import redirect_to

router = APIRouter(prefix="/courses")

LIST_PATH = "/admin/courses"


class CourseForm(PageForm):
    title = build_text_field(lazy_gettext("Title"), 80)
    description = build_text_field(
        lazy_gettext("Description"), 500, required=False, multiline=True, render_kw={"rows": 3}
    )
    cover = form_files.build_image_field(lazy_gettext("Cover"))
    remove_cover = BooleanField(lazy_gettext("Remove the current cover"))
    is_published = BooleanField(
        lazy_gettext("Published: members with Academy see its published lessons")
    )


def redirect_to_same_page(request: Request, list_path: str) -> Response:
    """Return to the list after a move, at the `cursor` that the form's address carries."""
    return redirect_to(f"{list_path}?{request.url.remove_query_params('direction').query}")


async def _render_course_form(
    page: BackOfficePage, form: CourseForm, course_id: UUID | None
) -> Response:
    course = await get_record(page.session, Course, course_id) if course_id else None
    if not (course and course.cover_id):
        del form.remove_cover
    if course is None:
        return await page.render_form(form, title=_("New course"), back_path=LIST_PATH)
    return await page.render_form(
        form,
        title=_("Edit course"),
        back_path=f"{LIST_PATH}/{course_id}",
        delete_path=f"{LIST_PATH}/{course_id}/delete",
        image_url=build_upload_url(course.cover_id),
    )


async def _save_course(
    page: BackOfficePage, session: WriteSession, course_id: UUID | None
) -> Response:
    form = await CourseForm.read_request(page.request, max_files=1)
    course = await lock_form_record(session, form, Course, course_id)
    if form.validate():
        async with roll_back_on_refusal(session, form):
            course.cover_id = await form_files.resolve_image_id(
                session, form.cover, course.cover_id, is_removed=form.remove_cover.data
            )
            await authoring.save_course(session, course.sqlmodel_update(form.data))
            return redirect_with_notice(f"{LIST_PATH}/{course.id}")
    return await _render_course_form(page, form, course_id)


@router.get("")
async def show_courses(
    page: BackOfficePage, q: SearchQuery = "", cursor: Cursor = None
) -> Response:
    courses = await list_authored_courses(page.session, cursor=cursor, limit=PAGE_SIZE, query=q)
    return await page.render("courses.html", courses=courses)


@router.get("/new")
async def show_new_course(page: BackOfficePage) -> Response:
    return await _render_course_form(page, CourseForm(), None)


@router.post("/new", max_body_size=form_files.IMAGE_FORM_SIZE)
async def create_course(page: BackOfficePage, session: WriteSession) -> Response:
    return await _save_course(page, session, None)


@router.get("/{course_id}")
async def show_course_lessons(
    page: BackOfficePage, course_id: UUID, q: SearchQuery = "", cursor: Cursor = None
) -> Response:
    course = await get_record(page.session, Course, course_id)
    lessons = await list_authored_lessons(
        page.session, cursor=cursor, limit=PAGE_SIZE, course_id=course_id, query=q
    )
    return await page.render("course.html", course=course, lessons=lessons, back_path=LIST_PATH)


@router.get("/{course_id}/edit")
async def show_course(page: BackOfficePage, course_id: UUID) -> Response:
    course = await get_record(page.session, Course, course_id)
    return await _render_course_form(page, CourseForm(obj=course), course_id)


@router.post("/{course_id}/edit", max_body_size=form_files.IMAGE_FORM_SIZE)
async def update_course(page: BackOfficePage, session: WriteSession, course_id: UUID) -> Response:
    return await _save_course(page, session, course_id)


@router.post("/{course_id}/move")
async def move_course(
    request: Request, session: WriteSession, course_id: UUID, direction: Direction
) -> Response:
    await move_record(session, await get_record(session, Course, course_id), direction)
    return redirect_to_same_page(request, LIST_PATH)


@router.get("/{course_id}/delete")
async def confirm_course_deletion(page: BackOfficePage, course_id: UUID) -> Response:
    course = await get_record(page.session, Course, course_id)
    return await page.render_confirmation(
        title=_("Delete {title}?", title=course.title),
        message=_(
            "Its lessons, their files and every member’s progress are deleted for good. "
            "To hide it for now, make it a draft instead."
        ),
        action_label=_("Delete course"),
        back_path=f"{LIST_PATH}/{course_id}/edit",
    )


@router.post("/{course_id}/delete")
async def delete_course(session: WriteSession, course_id: UUID) -> Response:
    await authoring.delete_course(session, course_id)
    return redirect_with_notice(LIST_PATH, "deleted")
