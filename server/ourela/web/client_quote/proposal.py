"""The quote as a client sees it. One template gives the client's page and the PDF's HTML."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from fastapi.responses import HTMLResponse
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.service import get_atelier
from ourela.core.clock import get_local_date, get_now, get_today
from ourela.core.i18n import set_reader
from ourela.members.models import Member
from ourela.quotes.models import Quote, QuoteItem, QuotePhoto, QuoteStatus
from ourela.quotes.options import select_lines
from ourela.quotes.status import get_status
from ourela.sales.service import format_sale_number, load_lines
from ourela.sales.totals import calculate_totals
from ourela.uploads.photo_lists import list_photos
from ourela.web.client_quote.document import build_sale_context, collect_image_ids, render_printable
from ourela.web.rendering import render_page

TEMPLATE = "client_quote/quote.html"


async def load_quote_image_ids(session: AsyncSession, quote: Quote) -> set[UUID]:
    return collect_image_ids(
        await get_atelier(session, quote.member_id),
        await load_lines(session, QuoteItem, quote_id=quote.id),
        await list_photos(session, QuotePhoto, quote_id=quote.id),
    )


async def _build_context(
    session: AsyncSession,
    quote: Quote,
    member: Member,
    *,
    selected_ids: Collection[UUID] = (),
    image_path: str | None = None,
) -> dict[str, Any]:
    status = get_status(quote, get_today(member.time_zone))
    lines = await load_lines(session, QuoteItem, quote_id=quote.id)
    if status == QuoteStatus.ACCEPTED:
        lines = [line for line in lines if line.is_included]
    if status != QuoteStatus.SENT:
        selected_ids = ()
    photos = await list_photos(session, QuotePhoto, quote_id=quote.id)
    context = await build_sale_context(
        session, quote, lines, member, photos=photos, image_path=image_path
    )
    totals = calculate_totals(select_lines(lines, selected_ids), quote) if selected_ids else quote
    option_ids = {line.id for line in lines if not line.is_included}
    return context | {
        "lines": [line for line in context["lines"] if line.id not in option_ids],
        "options": [line for line in context["lines"] if line.id in option_ids],
        "selected_ids": selected_ids,
        "totals": totals,
        "deposit": quote.calculate_deposit(totals.total),
        "number": format_sale_number(quote.number),
        "status": status,
        "issued_on": get_local_date(quote.sent_at or get_now(), member.time_zone),
    }


async def render_client_page(
    session: AsyncSession, quote: Quote, member: Member, selected_ids: Collection[UUID] = ()
) -> HTMLResponse:
    """The totals are those of `selected_ids`, which only an acceptance stores."""
    set_reader(member)
    image_path = f"/q/{quote.link_token}/images"
    context = await _build_context(
        session, quote, member, selected_ids=selected_ids, image_path=image_path
    )
    return render_page(TEMPLATE, embedded_styles=None, **context)


async def render_document(session: AsyncSession, quote: Quote, member: Member) -> HTMLResponse:
    return render_printable(TEMPLATE, **await _build_context(session, quote, member))
