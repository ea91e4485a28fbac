"""The quote as a client sees it. One template gives the client's page and the PDF's HTML."""

import re
from base64 import b64encode
from functools import cache, partial
from pathlib import Path
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from anyio import to_thread
from fastapi.responses import HTMLResponse
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.service import get_atelier
from ourela.core.clock import get_now, get_today
from ourela.core.i18n import set_reader
from ourela.core.money import format_money
from ourela.members.models import Member
from ourela.quotes.models import Quote, QuoteItem
from ourela.quotes.status import get_status
from ourela.sales.schemas import LineResponse
from ourela.sales.service import build_line_responses, format_quote_number, load_lines
from ourela.uploads.previews import PREVIEW_MIME_TYPE
from ourela.uploads.storage import get_thumbnail_path
from ourela.web.rendering import STATIC_DIRECTORY, render_page
from ourela.web.stylesheet import STYLES_DIRECTORY

TEMPLATE = "client_quote/quote.html"
DOCUMENT_STYLE_NAMES = ("1-tokens.css", "2-base.css", "5-quote-document.css")
DOCUMENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"


def _read_as_data_uri(path: Path, mime_type: str) -> str:
    return f"data:{mime_type};base64,{b64encode(path.read_bytes()).decode()}"


@cache
def _build_embedded_styles() -> str:
    styles = "".join((STYLES_DIRECTORY / name).read_text("utf-8") for name in DOCUMENT_STYLE_NAMES)
    return re.sub(
        r"/static/(fonts/[\w.-]+)",
        lambda match: _read_as_data_uri(STATIC_DIRECTORY / match[1], "font/woff2"),
        styles,
    )


async def _load_logo(logo_id: UUID | None) -> str | None:
    if logo_id is None:
        return None
    path = get_thumbnail_path(logo_id)
    return await to_thread.run_sync(_read_as_data_uri, path, PREVIEW_MIME_TYPE)


async def _build_context(session: AsyncSession, quote: Quote, member: Member) -> dict[str, Any]:
    atelier = await get_atelier(session, member.id)
    lines = await load_lines(session, QuoteItem, quote_id=quote.id)
    return {
        "quote": quote,
        "number": format_quote_number(quote.number),
        "status": get_status(quote, get_today(member.time_zone)),
        "issued_on": (quote.sent_at or get_now()).astimezone(ZoneInfo(member.time_zone)).date(),
        # LineResponse has no cost or fee, so the template cannot print one.
        "lines": build_line_responses(LineResponse, lines, quote.currency),
        "atelier": atelier,
        "logo": await _load_logo(atelier.logo_id),
        "format_money": partial(format_money, currency=quote.currency, locale=member.locale),
    }


async def render_client_page(session: AsyncSession, quote: Quote, member: Member) -> HTMLResponse:
    set_reader(member)
    context = await _build_context(session, quote, member)
    return render_page(TEMPLATE, embedded_styles=None, **context)


async def render_document(session: AsyncSession, quote: Quote, member: Member) -> HTMLResponse:
    """Embed the styles, fonts and logo: the phone's print engine loads nothing."""
    context = await _build_context(session, quote, member)
    response = render_page(TEMPLATE, embedded_styles=_build_embedded_styles(), **context)
    response.headers["Content-Security-Policy"] = DOCUMENT_POLICY
    return response
