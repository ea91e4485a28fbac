"""The member's editor and preview, which the app opens in its web environment."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession
from wtforms import BooleanField, SelectMultipleField

from ourela.ateliers.service import get_atelier
from ourela.auth.caller import Caller
from ourela.auth.dependencies import WebCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.core.i18n import lazy_gettext
from ourela.plans.models import Module
from ourela.showcase import service
from ourela.showcase.queries import find_own_showcase, get_showcase_settings, list_product_choices
from ourela.showcase.schemas import ShowcaseUpdate
from ourela.showcase.slugs import build_showcase_url
from ourela.web.form_fields import build_text_field
from ourela.web.forms import PageForm, roll_back_on_refusal
from ourela.web.rendering import redirect_to, render_page
from ourela.web.showcase.pages import load_page_context

router = APIRouter(prefix="/showcase")

EDITOR_PATH = "/showcase/edit"


async def get_editing_member(caller: WebCaller) -> Caller:
    caller.check_module(Module.NETWORK)
    return caller


EditingMember = Annotated[Caller, Depends(get_editing_member)]


class ShowcaseForm(PageForm):
    name = build_text_field(lazy_gettext("Atelier name"), 80)
    headline = build_text_field(
        lazy_gettext("What you make"),
        60,
        required=False,
        description=lazy_gettext("A few words, like “Veils and linen goods”."),
    )
    introduction = build_text_field(
        lazy_gettext("Introduction"), 600, required=False, multiline=True, render_kw={"rows": 3}
    )
    contact = build_text_field(
        lazy_gettext("Contact"),
        200,
        required=False,
        description=lazy_gettext(
            "An email, a phone number or a link. It is public, and also on your quotes."
        ),
        render_kw={"autocapitalize": "none"},
    )
    product_ids = SelectMultipleField(coerce=UUID, choices=[], validate_choice=False)
    priced_product_ids = SelectMultipleField(coerce=UUID, choices=[], validate_choice=False)
    # The value of the submit button that was pressed.
    is_published = BooleanField()


async def _load_stored_form(session: AsyncSession, caller: Caller) -> ShowcaseForm:
    atelier = await get_atelier(session, caller.id)
    products = await list_product_choices(session, caller)
    return ShowcaseForm(
        obj=await find_own_showcase(session, caller.id),
        name=atelier.name,
        contact=atelier.contact,
        product_ids=[str(product.id) for product in products if product.is_chosen],
        priced_product_ids=[str(product.id) for product in products if product.shows_price],
    )


async def _render_editor(
    session: AsyncSession, caller: Caller, form: ShowcaseForm, *, is_saved: bool = False
) -> Response:
    showcase = await find_own_showcase(session, caller.id)
    return render_page(
        "showcase/editor.html",
        status_code=form.status_code,
        caller=caller,
        form=form,
        showcase=showcase,
        url=showcase and build_showcase_url(showcase.slug),
        products=await list_product_choices(session, caller),
        product_limit=(await get_showcase_settings(session)).product_limit,
        blocked_message=service.BLOCKED_MESSAGE,
        is_saved=is_saved,
    )


@router.get("/edit")
async def show_editor(session: ReadSession, caller: EditingMember, saved: bool = False) -> Response:
    form = await _load_stored_form(session, caller)
    return await _render_editor(session, caller, form, is_saved=saved)


@router.post("/edit")
async def save_showcase(request: Request, session: WriteSession, caller: EditingMember) -> Response:
    form = await ShowcaseForm.read_request(request)
    await service.lock_showcase(session, caller)
    form.merge_stored_values(await _load_stored_form(session, caller))
    if form.validate():
        async with roll_back_on_refusal(session, form):
            await service.save_showcase(session, caller, ShowcaseUpdate(**form.data))
            return redirect_to(f"{EDITOR_PATH}?saved=true")
    # A refusal of the edits must not keep the page public.
    if not form.is_published.data:
        await service.unpublish_showcase(session, caller)
        form.baseline = (await _load_stored_form(session, caller)).baseline
    return await _render_editor(session, caller, form)


@router.get("/preview")
async def show_preview(session: ReadSession, caller: EditingMember) -> Response:
    showcase = await find_own_showcase(session, caller.id)
    if showcase is None:
        return redirect_to(EDITOR_PATH)
    context = await load_page_context(session, showcase, is_preview=True)
    return render_page("showcase/showcase.html", **context)
