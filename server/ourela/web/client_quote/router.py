"""The client's page. A GET changes nothing, because messengers fetch links for previews."""

from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response

from ourela.core.database import ReadSession, WriteSession
from ourela.core.errors import NotFoundError
from ourela.core.i18n import _
from ourela.core.records import get_record
from ourela.orders.links import find_linked_order
from ourela.quotes.client_answers import mark_opened, record_client_answer
from ourela.quotes.links import find_linked_quote
from ourela.uploads.models import Upload
from ourela.uploads.responses import build_file_response
from ourela.web.client_order.rendering import load_order_image_ids, render_order_page
from ourela.web.client_quote.proposal import load_quote_image_ids, render_client_page
from ourela.web.rendering import redirect_to, render_notice

router = APIRouter(prefix="/q/{token}")


def _render_inactive_link() -> Response:
    return render_notice(
        icon="link-2-off",
        title=_("This link is no longer active"),
        message=_("It may have been replaced or withdrawn. Ask the atelier for a new link."),
        status_code=404,
    )


@router.get("")
async def show_quote(
    session: ReadSession,
    token: str,
    selected_ids: Annotated[list[UUID], Query(alias="selectedItemIds", default_factory=list)],
) -> Response:
    if linked_order := await find_linked_order(session, token):
        return await render_order_page(session, *linked_order)
    linked = await find_linked_quote(session, token)
    if linked is None:
        return _render_inactive_link()
    return await render_client_page(session, *linked, selected_ids)


async def _load_image_ids(session: ReadSession, token: str) -> set[UUID]:
    if linked_order := await find_linked_order(session, token):
        return await load_order_image_ids(session, linked_order[0])
    linked = await find_linked_quote(session, token)
    return await load_quote_image_ids(session, linked[0]) if linked else set()


@router.get("/images/{upload_id}")
async def show_image(session: ReadSession, token: str, upload_id: UUID) -> Response:
    if upload_id not in await _load_image_ids(session, token):
        raise NotFoundError(upload_id=upload_id)
    return build_file_response(await get_record(session, Upload, upload_id), thumbnail=True)


@router.post("/opened", status_code=204)
async def mark_quote_opened(session: WriteSession, token: str) -> None:
    """The page's script calls this once it is on a screen."""
    if linked := await find_linked_quote(session, token, for_update=True):
        mark_opened(linked[0])


@router.post("/{answer}")
async def answer_quote(
    session: WriteSession,
    token: str,
    answer: Literal["accept", "decline"],
    selected_ids: Annotated[list[UUID], Form(alias="selectedItemIds", default_factory=list)],
) -> Response:
    linked = await find_linked_quote(session, token, for_update=True)
    if linked is None:
        return _render_inactive_link()
    await record_client_answer(
        session, *linked, is_accepted=answer == "accept", selected_ids=selected_ids
    )
    return redirect_to(f"/q/{token}")
