from uuid import UUID

from fastapi import APIRouter, Response
from wtforms import BooleanField, IntegerField
from wtforms.validators import NumberRange

from ourela.core.database import WriteSession
from ourela.core.i18n import _, lazy_gettext
from ourela.core.pagination import Cursor
from ourela.core.records import get_record
from ourela.core.search import SearchQuery
from ourela.members.models import Member
from ourela.showcase import administration, queries
from ourela.showcase.models import MAX_PRODUCT_LIMIT, Showcase
from ourela.showcase.slugs import MAX_SLUG_LENGTH
from ourela.web.back_office.forms import lock_form_record
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice
from ourela.web.form_fields import build_text_field
from ourela.web.forms import PageForm, roll_back_on_refusal

router = APIRouter(prefix="/showcases")

LIST_PATH = "/admin/showcases"


class SettingsForm(PageForm):
    product_limit = IntegerField(
        lazy_gettext("Product limit"),
        [
            NumberRange(
                1, MAX_PRODUCT_LIMIT, lazy_gettext("Enter a number from %(min)s to %(max)s.")
            )
        ],
        description=lazy_gettext("A showcase with more products shows the first ones."),
    )
    footer_text = build_text_field(
        lazy_gettext("Footer text"),
        200,
        required=False,
        description=lazy_gettext("Shown at the foot of every showcase."),
    )


class ShowcaseForm(PageForm):
    slug = build_text_field(
        lazy_gettext("Address"),
        MAX_SLUG_LENGTH,
        description=lazy_gettext("The part after /s/. Links to the old address stop working."),
        render_kw={"autocapitalize": "none"},
    )
    is_blocked = BooleanField(lazy_gettext("Unpublish, and don’t let the member publish it again"))


async def _render_settings_form(page: BackOfficePage, form: SettingsForm) -> Response:
    return await page.render_form(form, title=_("Showcase settings"), back_path=LIST_PATH)


async def _render_showcase_form(
    page: BackOfficePage, form: ShowcaseForm, member_id: UUID
) -> Response:
    return await page.render_form(
        form,
        template="showcase.html",
        showcase=await get_record(page.session, Showcase, member_id),
        title=(await get_record(page.session, Member, member_id)).display_name,
        back_path=LIST_PATH,
    )


@router.get("")
async def show_showcases(
    page: BackOfficePage, q: SearchQuery = "", cursor: Cursor = None
) -> Response:
    showcases = await queries.list_showcases(page.session, query=q, cursor=cursor, limit=PAGE_SIZE)
    return await page.render("showcases.html", showcases=showcases)


@router.get("/settings")
async def show_settings(page: BackOfficePage) -> Response:
    settings = await queries.get_showcase_settings(page.session)
    return await _render_settings_form(page, SettingsForm(obj=settings))


@router.post("/settings")
async def update_settings(page: BackOfficePage, session: WriteSession) -> Response:
    form = await SettingsForm.read_request(page.request)
    form.merge_stored_values(SettingsForm(obj=await queries.get_showcase_settings(session)))
    if not form.validate():
        return await _render_settings_form(page, form)
    await administration.update_settings(session, **form.data)
    return redirect_with_notice(LIST_PATH)


@router.get("/{member_id}")
async def show_showcase(page: BackOfficePage, member_id: UUID) -> Response:
    form = ShowcaseForm(obj=await get_record(page.session, Showcase, member_id))
    return await _render_showcase_form(page, form, member_id)


@router.post("/{member_id}")
async def update_showcase(page: BackOfficePage, session: WriteSession, member_id: UUID) -> Response:
    form = await ShowcaseForm.read_request(page.request)
    await lock_form_record(session, form, Showcase, member_id)
    if form.validate():
        async with roll_back_on_refusal(session, form):
            await administration.update_showcase(
                session,
                actor_id=page.administrator.id,
                member_id=member_id,
                slug=form.slug.data.lower(),
                is_blocked=form.is_blocked.data,
            )
            return redirect_with_notice(LIST_PATH)
    return await _render_showcase_form(page, form, member_id)
