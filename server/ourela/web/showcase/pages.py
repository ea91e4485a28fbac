"""The public pages. A GET changes nothing, because messengers fetch links for previews."""

from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.service import get_atelier
from ourela.contacts.links import find_public_links
from ourela.contacts.regions import find_region
from ourela.core.database import ReadSession
from ourela.core.errors import NotFoundError
from ourela.core.i18n import _, set_reader
from ourela.core.records import get_record
from ourela.showcase.queries import find_public_showcase, list_displayed_products
from ourela.showcase.schemas import ShowcaseView
from ourela.showcase.slugs import build_showcase_url
from ourela.uploads.models import Upload
from ourela.uploads.responses import build_file_response
from ourela.web.rendering import render_page

router = APIRouter(prefix="/s/{slug}")


async def get_public_showcase(session: ReadSession, slug: str) -> ShowcaseView:
    showcase = await find_public_showcase(session, slug)
    if showcase is None:
        error = NotFoundError(slug=slug)
        error.message = _("There is no showcase at this address right now.")
        raise error
    set_reader(showcase)
    return showcase


PublicShowcase = Annotated[ShowcaseView, Depends(get_public_showcase)]


async def load_page_context(
    session: AsyncSession, showcase: ShowcaseView, *, is_preview: bool = False
) -> dict[str, Any]:
    """The variables of `showcase/layout.html`. A preview loads images with the owner's cookie."""
    path = f"/s/{showcase.slug}"
    return {
        "showcase": showcase,
        "atelier": await get_atelier(session, showcase.member_id),
        "products": await list_displayed_products(session, showcase),
        "path": path,
        "url": build_showcase_url(showcase.slug),
        "image_path": "/uploads/{}/thumbnail" if is_preview else path + "/images/{}",
        "is_preview": is_preview,
    }


@router.get("")
async def show_showcase(session: ReadSession, showcase: PublicShowcase) -> Response:
    return render_page("showcase/showcase.html", **await load_page_context(session, showcase))


@router.get("/contact")
async def show_contact(session: ReadSession, showcase: PublicShowcase) -> Response:
    context = await load_page_context(session, showcase)
    region = find_region(time_zone=showcase.time_zone, locale=showcase.locale)
    links = find_public_links(context["atelier"].contact or "", region)
    return render_page("showcase/contact.html", links=links, **context)


@router.get("/images/{upload_id}")
async def download_image(
    session: ReadSession, showcase: PublicShowcase, upload_id: UUID
) -> Response:
    """Serve the thumbnail of the logo or of a displayed product, and no other upload."""
    context = await load_page_context(session, showcase)
    photo_ids = [product.photo_id for product in context["products"]]
    if upload_id not in (context["atelier"].logo_id, *photo_ids):
        raise NotFoundError(upload_id=upload_id, slug=showcase.slug)
    return build_file_response(await get_record(session, Upload, upload_id), thumbnail=True)
