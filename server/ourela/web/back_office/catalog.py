from uuid import UUID

from fastapi import APIRouter, Response

from ourela.catalog import queries, service
from ourela.catalog.models import CatalogItem
from ourela.core.database import WriteSession
from ourela.core.errors import RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.pagination import Cursor
from ourela.core.records import delete_record, get_record
from ourela.core.search import SearchQuery
from ourela.uploads.urls import build_upload_url
from ourela.web.back_office import forms
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice
from ourela.web.form_fields import build_text_field
from ourela.web.forms import PageForm, roll_back_on_refusal

router = APIRouter(prefix="/catalog")

LIST_PATH = "/admin/catalog"


class ItemForm(PageForm):
    title = build_text_field(lazy_gettext("Title"), 80)
    category = build_text_field(
        lazy_gettext("Category"), 40, description=lazy_gettext("Members filter the catalog by it.")
    )
    description = build_text_field(
        lazy_gettext("Description"), 2000, multiline=True, render_kw={"rows": 5}
    )
    image = forms.build_image_field(lazy_gettext("Image"))


async def _render_item_form(page: BackOfficePage, form: ItemForm, item_id: UUID | None) -> Response:
    if item_id is None:
        return await page.render_form(
            form, title=_("New item"), back_path=LIST_PATH, submit_label=_("Publish")
        )
    item = await get_record(page.session, CatalogItem, item_id)
    return await page.render_form(
        form,
        title=_("Edit item"),
        back_path=LIST_PATH,
        delete_path=f"{LIST_PATH}/{item_id}/delete",
        image_url=build_upload_url(item.image_id),
    )


async def _save_item(page: BackOfficePage, session: WriteSession, item_id: UUID | None) -> Response:
    form = await ItemForm.read_request(page.request, max_files=1)
    item = await forms.lock_form_record(session, form, CatalogItem, item_id)
    if form.validate():
        async with roll_back_on_refusal(session, form):
            item.image_id = await forms.store_image(session, form.image) or item.image_id
            if item.image_id is None:
                raise RuleError("invalid", _("Choose an image."), field="image")
            await service.save_item(session, item.sqlmodel_update(form.data))
            return redirect_with_notice(LIST_PATH)
    return await _render_item_form(page, form, item_id)


@router.get("")
async def show_items(page: BackOfficePage, q: SearchQuery = "", cursor: Cursor = None) -> Response:
    items = await queries.list_items(
        page.session, member_id=page.administrator.id, query=q, cursor=cursor, limit=PAGE_SIZE
    )
    return await page.render("catalog.html", items=items)


@router.get("/new")
async def show_new_item(page: BackOfficePage) -> Response:
    return await _render_item_form(page, ItemForm(), None)


@router.post("/new", max_body_size=forms.IMAGE_FORM_SIZE)
async def create_item(page: BackOfficePage, session: WriteSession) -> Response:
    return await _save_item(page, session, None)


@router.get("/{item_id}")
async def show_item(page: BackOfficePage, item_id: UUID) -> Response:
    item = await get_record(page.session, CatalogItem, item_id)
    return await _render_item_form(page, ItemForm(obj=item), item_id)


@router.post("/{item_id}", max_body_size=forms.IMAGE_FORM_SIZE)
async def update_item(page: BackOfficePage, session: WriteSession, item_id: UUID) -> Response:
    return await _save_item(page, session, item_id)


@router.get("/{item_id}/delete")
async def confirm_item_deletion(page: BackOfficePage, item_id: UUID) -> Response:
    item = await get_record(page.session, CatalogItem, item_id)
    return await page.render_confirmation(
        title=_("Delete {title}?", title=item.title),
        message=_("It leaves the catalog and every member’s favourites."),
        action_label=_("Delete item"),
        back_path=f"{LIST_PATH}/{item_id}",
    )


@router.post("/{item_id}/delete")
async def delete_item(session: WriteSession, item_id: UUID) -> Response:
    await delete_record(session, CatalogItem, item_id)
    return redirect_with_notice(LIST_PATH, "deleted")
