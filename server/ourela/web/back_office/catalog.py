from uuid import UUID

from fastapi import APIRouter, Response

from ourela.catalog import queries
from ourela.catalog.models import CatalogItem
from ourela.core.database import WriteSession
from ourela.core.i18n import _
from ourela.core.pagination import Cursor
from ourela.core.records import delete_record, get_record
from ourela.core.search import SearchQuery
from ourela.web.back_office.catalog_item_form import ITEM_FORM_SIZE, MAX_POSTED_FILE_COUNT, ItemForm
from ourela.web.back_office.forms import lock_form_record
from ourela.web.back_office.page import PAGE_SIZE, BackOfficePage, redirect_with_notice
from ourela.web.forms import roll_back_on_refusal

router = APIRouter(prefix="/catalog")

LIST_PATH = "/admin/catalog"


async def _render_item_form(page: BackOfficePage, form: ItemForm, item_id: UUID | None) -> Response:
    return await page.render_form(
        form,
        template="catalog_item.html",
        title=_("Edit item") if item_id else _("New item"),
        back_path=LIST_PATH,
        submit_label=_("Save") if item_id else _("Publish"),
        delete_path=item_id and f"{LIST_PATH}/{item_id}/delete",
        files=form.sort_files(await queries.list_files(page.session, item_id)) if item_id else [],
    )


async def _save_item(page: BackOfficePage, session: WriteSession, item_id: UUID | None) -> Response:
    # The files can take minutes to arrive, and must not hold a database connection meanwhile.
    await page.session.close()
    form = await ItemForm.read_request(page.request, max_files=MAX_POSTED_FILE_COUNT)
    if item_id is None:
        item = await lock_form_record(session, form, CatalogItem, None)
    else:
        item = await get_record(session, CatalogItem, item_id, for_update=True)
    files = await queries.list_files(session, item.id)
    if item_id:
        form.merge_stored_values(ItemForm.build_stored(item, files))
    if form.validate():
        async with roll_back_on_refusal(session, form):
            await form.save_item(session, item, files)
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


@router.post("/new", max_body_size=ITEM_FORM_SIZE)
async def create_item(page: BackOfficePage, session: WriteSession) -> Response:
    return await _save_item(page, session, None)


@router.get("/{item_id}")
async def show_item(page: BackOfficePage, item_id: UUID) -> Response:
    item = await get_record(page.session, CatalogItem, item_id)
    form = ItemForm.build_stored(item, await queries.list_files(page.session, item_id))
    return await _render_item_form(page, form, item_id)


@router.post("/{item_id}", max_body_size=ITEM_FORM_SIZE)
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
