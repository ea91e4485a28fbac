"""The public pages. A GET changes nothing, because messengers fetch links for previews."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from ourela.core.database import ReadSession
from ourela.core.errors import NotFoundError
from ourela.core.i18n import _, set_reader
from ourela.showcase.page_queries import find_public_showcase
from ourela.showcase.schemas import ShowcaseView
from ourela.web.showcase import rendering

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


@router.get("")
async def show_showcase(session: ReadSession, showcase: PublicShowcase) -> Response:
    return await rendering.render_front_page(session, showcase)


@router.get("/products/{product_id}")
async def show_product(
    session: ReadSession, showcase: PublicShowcase, product_id: UUID
) -> Response:
    return await rendering.render_product_page(session, showcase, product_id)


@router.get("/images/{upload_id}")
async def download_image(
    session: ReadSession,
    showcase: PublicShowcase,
    upload_id: UUID,
    size: str = rendering.DEFAULT_VARIANT,
) -> Response:
    return await rendering.build_image_response(session, showcase, upload_id, size)


@router.get("/contact")
async def show_contact(showcase: PublicShowcase) -> Response:
    return rendering.render_showcase_page("contact.html", showcase)
