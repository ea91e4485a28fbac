"""The owner's preview, which also works while the showcase is unpublished."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from ourela.core.database import ReadSession
from ourela.core.errors import NotFoundError
from ourela.showcase.page_queries import find_own_showcase
from ourela.showcase.schemas import ShowcaseView
from ourela.web.rendering import redirect_to
from ourela.web.showcase import rendering
from ourela.web.showcase.editor import EDITOR_PATH, EditingMember

router = APIRouter(prefix=rendering.PREVIEW_PATH)


async def get_own_showcase(session: ReadSession, caller: EditingMember) -> ShowcaseView:
    showcase = await find_own_showcase(session, caller.id)
    if showcase is None:
        raise NotFoundError(member_id=caller.id)
    return showcase


OwnShowcase = Annotated[ShowcaseView, Depends(get_own_showcase)]


@router.get("")
async def show_preview(session: ReadSession, caller: EditingMember) -> Response:
    showcase = await find_own_showcase(session, caller.id)
    if showcase is None:
        return redirect_to(EDITOR_PATH)
    return await rendering.render_front_page(session, showcase, is_preview=True)


@router.get("/products/{product_id}")
async def show_product_preview(
    session: ReadSession, showcase: OwnShowcase, product_id: UUID
) -> Response:
    return await rendering.render_product_page(session, showcase, product_id, is_preview=True)


@router.get("/images/{upload_id}")
async def download_preview_image(
    session: ReadSession, showcase: OwnShowcase, upload_id: UUID, size: str
) -> Response:
    return await rendering.build_image_response(session, showcase, upload_id, size)
