from uuid import UUID

from fastapi import APIRouter, Response
from wtforms import BooleanField

from ourela.community.chat import group_channels
from ourela.community.chat.models import Channel
from ourela.core.database import WriteSession
from ourela.core.i18n import _, lazy_gettext
from ourela.core.search import SearchQuery
from ourela.uploads.urls import build_upload_url
from ourela.web import form_files
from ourela.web.back_office.forms import lock_form_record
from ourela.web.back_office.page import BackOfficePage, redirect_with_notice
from ourela.web.back_office.plan_fields import build_plans_field, load_plan_choices
from ourela.web.back_office.short_lists import OffsetCursor, build_search_page
from ourela.web.form_fields import build_text_field
from ourela.web.forms import PageForm, roll_back_on_refusal

router = APIRouter(prefix="/channels")

LIST_PATH = "/admin/channels"


class ChannelForm(PageForm):
    name = build_text_field(lazy_gettext("Name"), 80)
    description = build_text_field(lazy_gettext("Description"), 200, required=False)
    image = form_files.build_image_field(lazy_gettext("Image"))
    remove_image = BooleanField(lazy_gettext("Remove the current image"))
    plan_ids = build_plans_field(
        lazy_gettext(
            "With none chosen, it is for everyone. "
            "Moderators and administrators are in every channel."
        )
    )
    is_read_only = BooleanField(lazy_gettext("Only moderators and administrators can post"))


async def _render_channel_form(
    page: BackOfficePage, form: ChannelForm, channel_id: UUID | None
) -> Response:
    await load_plan_choices(page, form.plan_ids)
    channel = (
        await group_channels.get_group_channel(page.session, channel_id) if channel_id else None
    )
    if not (channel and channel.image_id):
        del form.remove_image
    if channel is None:
        return await page.render_form(form, title=_("New channel"), back_path=LIST_PATH)
    return await page.render_form(
        form,
        title=_("Edit channel"),
        back_path=LIST_PATH,
        delete_path=f"{LIST_PATH}/{channel_id}/delete",
        image_url=build_upload_url(channel.image_id),
    )


async def _save_channel(
    page: BackOfficePage, session: WriteSession, channel_id: UUID | None
) -> Response:
    form = await ChannelForm.read_request(page.request, max_files=1)
    channel = await lock_form_record(session, form, Channel, channel_id)
    await load_plan_choices(page, form.plan_ids)
    if form.validate():
        async with roll_back_on_refusal(session, form):
            channel.image_id = await form_files.resolve_image_id(
                session, form.image, channel.image_id, is_removed=form.remove_image.data
            )
            channel.sqlmodel_update(form.data | {"plan_ids": form.plan_ids.data or []})
            await group_channels.save_group_channel(session, channel)
            return redirect_with_notice(LIST_PATH)
    return await _render_channel_form(page, form, channel_id)


@router.get("")
async def show_channels(
    page: BackOfficePage, q: SearchQuery = "", cursor: OffsetCursor = 0
) -> Response:
    channels = await group_channels.list_group_channels(page.session)
    return await page.render(
        "channels.html", channels=build_search_page(channels, query=q, offset=cursor)
    )


@router.get("/new")
async def show_new_channel(page: BackOfficePage) -> Response:
    return await _render_channel_form(page, ChannelForm(), None)


@router.post("/new", max_body_size=form_files.IMAGE_FORM_SIZE)
async def create_channel(page: BackOfficePage, session: WriteSession) -> Response:
    return await _save_channel(page, session, None)


@router.get("/{channel_id}")
async def show_channel(page: BackOfficePage, channel_id: UUID) -> Response:
    channel = await group_channels.get_group_channel(page.session, channel_id)
    return await _render_channel_form(page, ChannelForm(obj=channel), channel_id)


@router.post("/{channel_id}", max_body_size=form_files.IMAGE_FORM_SIZE)
async def update_channel(page: BackOfficePage, session: WriteSession, channel_id: UUID) -> Response:
    return await _save_channel(page, session, channel_id)


@router.get("/{channel_id}/delete")
async def confirm_channel_deletion(page: BackOfficePage, channel_id: UUID) -> Response:
    channel = await group_channels.get_group_channel(page.session, channel_id)
    return await page.render_confirmation(
        title=_("Delete {name}?", name=channel.name),
        message=_("Every message and file in this channel is deleted for all members, for good."),
        action_label=_("Delete channel"),
        back_path=f"{LIST_PATH}/{channel_id}",
    )


@router.post("/{channel_id}/delete")
async def delete_channel(session: WriteSession, channel_id: UUID) -> Response:
    await group_channels.delete_group_channel(session, channel_id)
    return redirect_with_notice(LIST_PATH, "deleted")
