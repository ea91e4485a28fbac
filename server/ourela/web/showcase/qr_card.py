import segno
from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from ourela.auth.dependencies import NetworkCaller
from ourela.core.database import ReadSession
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.showcase.page_queries import find_own_showcase
from ourela.showcase.slugs import build_showcase_url
from ourela.web.client_quote.document import build_image_sources, render_printable

router = APIRouter(tags=["showcase"])


@router.get("/showcase/qr-card")
async def get_showcase_qr_card(session: ReadSession, caller: NetworkCaller) -> HTMLResponse:
    """A card with the showcase's QR code, as self-contained HTML, which the app prints to PDF."""
    showcase = await find_own_showcase(session, caller.id)
    if showcase is None or not showcase.is_published:
        message = _("Publish your showcase before you print its card.")
        raise RuleError("showcase_unpublished", message, member_id=caller.id)
    url = build_showcase_url(showcase.slug)
    logo_sources = await build_image_sources(set(filter(None, [showcase.logo_id])), None)
    return render_printable(
        "showcase/qr_card.html",
        showcase=showcase,
        address=url.partition("://")[2],
        logo_source=next(iter(logo_sources.values()), None),
        # Level Q still scans with a quarter of the code worn or covered.
        code_source=segno.make_qr(url, error="Q").svg_data_uri(scale=10, light="white"),
    )
