"""The member's editor, which the app opens in its web environment."""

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
from ourela.showcase.page_queries import find_own_showcase
from ourela.showcase.queries import get_showcase_settings, list_product_choices
from ourela.showcase.schemas import ShowcaseUpdate
from ourela.showcase.slugs import build_showcase_url
from ourela.uploads.service import UPLOAD_LIMIT
from ourela.web import form_files
from ourela.web.form_fields import build_text_field
from ourela.web.forms import PageForm, roll_back_on_refusal
from ourela.web.rendering import redirect_to, render_page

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
    city = build_text_field(lazy_gettext("City"), 60, required=False)
    lead_time = build_text_field(
        lazy_gettext("Lead time"),
        40,
        required=False,
        description=lazy_gettext("“3 weeks” shows as “Made to order in 3 weeks”."),
    )
    cover = form_files.build_image_field(lazy_gettext("Cover"))
    remove_cover = BooleanField(lazy_gettext("Remove the cover"))
    contact = build_text_field(
        lazy_gettext("Contact"),
        200,
        required=False,
        description=lazy_gettext(
            "An email, a phone number or a link. Write “WhatsApp” before a number for a WhatsApp "
            "button. It is public, and also on your quotes."
        ),
        render_kw={"autocapitalize": "none"},
    )
    product_ids = SelectMultipleField(coerce=UUID, choices=[], validate_choice=False)
    priced_product_ids = SelectMultipleField(coerce=UUID, choices=[], validate_choice=False)
    # The value of the submit button that was pressed.
    is_published = BooleanField()

    async def build_update(self, session: AsyncSession, caller: Caller) -> ShowcaseUpdate:
        """Return the validated values, after storing a chosen cover."""
        body = ShowcaseUpdate(**self.data)
        if file := form_files.get_chosen_file(self.cover):
            await UPLOAD_LIMIT.consume_attempt(caller.id)
            cover = await form_files.store_image_file(session, file, "cover", member_id=caller.id)
            body.cover_id = cover.id
        elif self.remove_cover.data:
            body.cover_id = None
        return body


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
    indexes = {product_id: index for index, product_id in enumerate(form.product_ids.data or [])}
    products = await list_product_choices(session, caller)
    return render_page(
        "showcase/editor.html",
        status_code=form.status_code,
        caller=caller,
        form=form,
        showcase=showcase,
        url=showcase and build_showcase_url(showcase.slug),
        products=sorted(products, key=lambda product: indexes.get(product.id, len(indexes))),
        product_limit=(await get_showcase_settings(session)).product_limit,
        blocked_message=service.BLOCKED_MESSAGE,
        is_saved=is_saved,
    )


@router.get("/edit")
async def show_editor(session: ReadSession, caller: EditingMember, saved: bool = False) -> Response:
    form = await _load_stored_form(session, caller)
    return await _render_editor(session, caller, form, is_saved=saved)


@router.post("/edit", max_body_size=form_files.IMAGE_FORM_SIZE)
async def save_showcase(request: Request, session: WriteSession, caller: EditingMember) -> Response:
    form = await ShowcaseForm.read_request(request, max_files=1)
    await service.lock_showcase(session, caller)
    form.merge_stored_values(await _load_stored_form(session, caller))
    if form.validate():
        async with roll_back_on_refusal(session, form):
            await service.save_showcase(session, caller, await form.build_update(session, caller))
            return redirect_to(f"{EDITOR_PATH}?saved=true")
    # A refusal of the edits must not keep the page public.
    if not form.is_published.data:
        await service.unpublish_showcase(session, caller)
        form.baseline = (await _load_stored_form(session, caller)).baseline
    return await _render_editor(session, caller, form)
