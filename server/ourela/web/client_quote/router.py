"""The client's page. A GET changes nothing, because messengers fetch links for previews."""

from typing import Literal

from fastapi import APIRouter, Response

from ourela.core.database import ReadSession, WriteSession
from ourela.core.i18n import _
from ourela.quotes.client_answers import mark_opened, record_client_answer
from ourela.quotes.links import find_linked_quote
from ourela.web.client_quote.document import render_client_page
from ourela.web.rendering import redirect_to, render_notice

router = APIRouter(prefix="/q/{token}")


def _render_inactive_link() -> Response:
    return render_notice(
        icon="link-2-off",
        title=_("This link is no longer active"),
        message=_("The quote may have been revised or withdrawn. Ask the atelier for a new link."),
        status_code=404,
    )


@router.get("")
async def show_quote(session: ReadSession, token: str) -> Response:
    linked = await find_linked_quote(session, token)
    return await render_client_page(session, *linked) if linked else _render_inactive_link()


@router.post("/opened", status_code=204)
async def mark_quote_opened(session: WriteSession, token: str) -> None:
    """The page's script calls this once it is on a screen."""
    if linked := await find_linked_quote(session, token, for_update=True):
        mark_opened(linked[0])


@router.post("/{answer}")
async def answer_quote(
    session: WriteSession, token: str, answer: Literal["accept", "decline"]
) -> Response:
    linked = await find_linked_quote(session, token, for_update=True)
    if linked is None:
        return _render_inactive_link()
    await record_client_answer(session, *linked, is_accepted=answer == "accept")
    return redirect_to(f"/q/{token}")
