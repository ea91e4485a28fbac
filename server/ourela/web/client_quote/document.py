"""What the pages and the PDFs of quotes and orders have in common."""

import re
from base64 import b64encode
from collections.abc import Sequence
from functools import cache, partial
from pathlib import Path
from typing import Any
from uuid import UUID

from anyio import to_thread
from fastapi.responses import HTMLResponse
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.schemas import AtelierResponse
from ourela.ateliers.service import get_atelier
from ourela.contacts.links import find_public_links
from ourela.contacts.regions import find_region
from ourela.core.money import format_money
from ourela.members.models import Member
from ourela.sales.models import Line, Sale
from ourela.sales.schemas import LineResponse
from ourela.sales.service import build_line_responses
from ourela.uploads.photo_lists import PhotoResponse
from ourela.uploads.previews import PREVIEW_MIME_TYPE
from ourela.uploads.storage import get_thumbnail_path
from ourela.uploads.urls import build_upload_url
from ourela.web.rendering import STATIC_DIRECTORY, render_page
from ourela.web.stylesheet import STYLES_DIRECTORY

DOCUMENT_STYLE_NAMES = (
    "1-tokens.css",
    "2-base.css",
    "5-quote-document.css",
    "5-sale-order-document.css",
    "7-showcase-qr-card.css",
)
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


def _embed_thumbnails(upload_ids: set[UUID]) -> dict[UUID, str]:
    paths = {upload_id: get_thumbnail_path(upload_id) for upload_id in upload_ids}
    return {
        upload_id: _read_as_data_uri(path, PREVIEW_MIME_TYPE)
        for upload_id, path in paths.items()
        if path.exists()
    }


async def build_image_sources(upload_ids: set[UUID], image_path: str | None) -> dict[str, str]:
    """Return each image's `src`, by the upload's API path."""
    if image_path:
        sources = {upload_id: f"{image_path}/{upload_id}" for upload_id in upload_ids}
    else:
        sources = await to_thread.run_sync(_embed_thumbnails, upload_ids)
    return {str(build_upload_url(upload_id)): source for upload_id, source in sources.items()}


def collect_image_ids(
    atelier: AtelierResponse, lines: Sequence[Line], photos: Sequence[PhotoResponse] = ()
) -> set[UUID]:
    """The only uploads that a client may see."""
    upload_ids = [
        atelier.logo_id,
        *(line.photo_id for line in lines),
        *(photo.id for photo in photos),
    ]
    return set(filter(None, upload_ids))


async def build_sale_context(
    session: AsyncSession,
    sale: Sale,
    lines: Sequence[Line],
    member: Member,
    *,
    photos: Sequence[PhotoResponse] = (),
    image_path: str | None = None,
) -> dict[str, Any]:
    """The variables of `header.html`, `lines.html` and `totals.html`.

    Images load from `{image_path}/{upload_id}`. Without `image_path` they are embedded.
    """
    atelier = await get_atelier(session, member.id)
    region = find_region(time_zone=member.time_zone, locale=member.locale)
    return {
        "sale": sale,
        "totals": sale,
        # LineResponse has no cost or fee, so a template cannot print one.
        "lines": build_line_responses(LineResponse, lines, sale.currency),
        "photos": photos,
        "images": await build_image_sources(collect_image_ids(atelier, lines, photos), image_path),
        "atelier": atelier,
        "contact_link": next(iter(find_public_links(atelier.contact or "", region)), None),
        "format_money": partial(format_money, currency=sale.currency, locale=member.locale),
    }


def render_printable(template: str, **context: Any) -> HTMLResponse:
    """Embed the styles and fonts: the phone's print engine loads nothing."""
    response = render_page(template, embedded_styles=_build_embedded_styles(), **context)
    response.headers["Content-Security-Policy"] = DOCUMENT_POLICY
    return response
