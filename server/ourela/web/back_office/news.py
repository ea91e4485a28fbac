from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Response
from wtforms import BooleanField, DateTimeLocalField, IntegerField
from wtforms.validators import NumberRange, Optional

from ourela.announcements import reports, service
from ourela.announcements.models import DEFAULT_DURATION_MINUTES, Post
from ourela.announcements.notices import is_upcoming
from ourela.announcements.schemas import PostValues
from ourela.core.database import WriteSession
from ourela.core.i18n import _, lazy_gettext
from ourela.core.pagination import Cursor
from ourela.core.records import get_record
from ourela.core.search import SearchQuery
from ourela.uploads.urls import build_upload_url
from ourela.web import form_files
from ourela.web.back_office.forms import lock_form_record
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice
from ourela.web.back_office.plan_fields import build_plans_field, load_plan_choices
from ourela.web.form_fields import build_text_field, build_url_field, check_year
from ourela.web.forms import PageForm, roll_back_on_refusal

router = APIRouter(prefix="/news")

LIST_PATH = "/admin/news"
TIME_FIELDS = ("publishes_at", "starts_at")
TIME_FORMAT = "%Y-%m-%dT%H:%M"


class PostForm(PageForm):
    """Its times are naive, in the administrator's time zone."""

    title = build_text_field(lazy_gettext("Title"), 80)
    text = build_text_field(lazy_gettext("Text"), 5000, multiline=True, render_kw={"rows": 6})
    image = form_files.build_image_field(lazy_gettext("Image"))
    remove_image = BooleanField(lazy_gettext("Remove the current image"))
    plan_ids = build_plans_field(lazy_gettext("With none chosen, it is for everyone."))
    publishes_at = DateTimeLocalField(
        lazy_gettext("Publish at"),
        [Optional(), check_year],
        format=TIME_FORMAT,
        description=lazy_gettext("Leave it empty to publish now."),
    )
    starts_at = DateTimeLocalField(
        lazy_gettext("Event date and time"),
        [Optional(), check_year],
        format=TIME_FORMAT,
        description=lazy_gettext("Only for an event. If you change it, those going are told."),
    )
    duration_minutes = IntegerField(
        lazy_gettext("Length, in minutes"),
        [NumberRange(5, 10_080)],
        default=DEFAULT_DURATION_MINUTES,
    )
    join_url = build_url_field(lazy_gettext("Link to join"))


def _build_stored_form(post: Post, zone: ZoneInfo) -> PostForm:
    times = {
        name: moment.astimezone(zone).replace(tzinfo=None, second=0, microsecond=0)
        for name in TIME_FIELDS
        if (moment := getattr(post, name))
    }
    return PostForm(data=post.model_dump() | times)


def _read_values(form: PostForm, zone: ZoneInfo) -> PostValues:
    times: dict[str, datetime] = {
        name: moment.replace(tzinfo=zone).astimezone(UTC)
        for name in TIME_FIELDS
        if (moment := form.data[name])
    }
    return PostValues.model_validate(form.data | times | {"plan_ids": form.plan_ids.data or []})


async def _render_form(page: BackOfficePage, form: PostForm, post_id: UUID | None) -> Response:
    await load_plan_choices(page, form.plan_ids)
    options = {"template": "post.html", "back_path": LIST_PATH}
    post = await get_record(page.session, Post, post_id) if post_id else None
    if not (post and post.image_id):
        del form.remove_image
    if post is None:
        return await page.render_form(
            form, title=_("New post"), submit_label=_("Publish"), report=None, **options
        )
    if post.is_announced:
        del form["publishes_at"]
    return await page.render_form(
        form,
        title=_("Edit post"),
        delete_path=f"{LIST_PATH}/{post_id}/delete",
        image_url=build_upload_url(post.image_id),
        report=await reports.get_post_report(page.session, post.id),
        can_cancel=is_upcoming(post) and post.is_announced,
        **options,
    )


async def _save_post(page: BackOfficePage, session: WriteSession, post_id: UUID | None) -> Response:
    zone = ZoneInfo(page.administrator.time_zone)
    form = await PostForm.read_request(page.request, max_files=1)
    post = await lock_form_record(
        session, form, Post, post_id, lambda record: _build_stored_form(record, zone)
    )
    await load_plan_choices(page, form.plan_ids)
    if form.validate():
        async with roll_back_on_refusal(session, form):
            post.image_id = await form_files.resolve_image_id(
                session, form.image, post.image_id, is_removed=form.remove_image.data
            )
            await service.save_post(session, post, _read_values(form, zone))
            return redirect_with_notice(LIST_PATH)
    return await _render_form(page, form, post_id)


@router.get("")
async def show_posts(page: BackOfficePage, q: SearchQuery = "", cursor: Cursor = None) -> Response:
    posts = await reports.list_post_reports(page.session, query=q, cursor=cursor, limit=PAGE_SIZE)
    return await page.render("news.html", posts=posts)


@router.get("/new")
async def show_new_post(page: BackOfficePage) -> Response:
    return await _render_form(page, PostForm(), None)


@router.post("/new", max_body_size=form_files.IMAGE_FORM_SIZE)
async def create_post(page: BackOfficePage, session: WriteSession) -> Response:
    return await _save_post(page, session, None)


@router.get("/{post_id}")
async def show_post(page: BackOfficePage, post_id: UUID) -> Response:
    post = await get_record(page.session, Post, post_id)
    form = _build_stored_form(post, ZoneInfo(page.administrator.time_zone))
    return await _render_form(page, form, post_id)


@router.post("/{post_id}", max_body_size=form_files.IMAGE_FORM_SIZE)
async def update_post(page: BackOfficePage, session: WriteSession, post_id: UUID) -> Response:
    return await _save_post(page, session, post_id)


@router.get("/{post_id}/readers")
async def show_readers(
    page: BackOfficePage, post_id: UUID, going: bool = False, cursor: Cursor = None
) -> Response:
    return await page.render(
        "post_readers.html",
        report=await reports.get_post_report(page.session, post_id),
        readers=await reports.list_readers(
            page.session, post_id, is_going_only=going, cursor=cursor, limit=PAGE_SIZE
        ),
    )


@router.get("/{post_id}/cancel")
async def confirm_cancellation(page: BackOfficePage, post_id: UUID) -> Response:
    post = await get_record(page.session, Post, post_id)
    return await page.render_confirmation(
        title=_("Cancel {title}?", title=post.title),
        message=_("Those who are going are told, and the event shows as cancelled."),
        action_label=_("Cancel the event"),
        back_path=f"{LIST_PATH}/{post_id}",
    )


@router.post("/{post_id}/cancel")
async def cancel_event(session: WriteSession, post_id: UUID) -> Response:
    await service.cancel_event(session, await get_record(session, Post, post_id, for_update=True))
    return redirect_with_notice(LIST_PATH)


@router.get("/{post_id}/delete")
async def confirm_post_deletion(page: BackOfficePage, post_id: UUID) -> Response:
    post = await get_record(page.session, Post, post_id)
    return await page.render_confirmation(
        title=_("Delete {title}?", title=post.title),
        message=_(
            "It leaves every member’s app. If it is an upcoming event, those going are told."
        ),
        action_label=_("Delete post"),
        back_path=f"{LIST_PATH}/{post_id}",
    )


@router.post("/{post_id}/delete")
async def delete_post(session: WriteSession, post_id: UUID) -> Response:
    await service.delete_post(session, post_id)
    return redirect_with_notice(LIST_PATH, "deleted")
