"""The pages and images that a public showcase and its owner's preview have in common."""

from functools import lru_cache
from typing import Any
from uuid import UUID

from fastapi import Response
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.contacts.links import find_public_links
from ourela.contacts.regions import find_region
from ourela.contacts.schemas import ContactLink, LinkKind
from ourela.core.errors import NotFoundError
from ourela.showcase import page_queries
from ourela.showcase.schemas import ShowcaseView
from ourela.showcase.slugs import build_showcase_url
from ourela.uploads.responses import build_variant_response
from ourela.uploads.variants import VARIANTS
from ourela.web.rendering import render_page

PREVIEW_PATH = "/showcase/preview"
DEFAULT_VARIANT = "photo-720"


@lru_cache(maxsize=1024)
def _find_contact_links(contact: str, time_zone: str, locale: str) -> list[ContactLink]:
    """Cached, because matching phone numbers takes longer than rendering the page."""
    return find_public_links(contact, find_region(time_zone=time_zone, locale=locale))


def render_showcase_page(
    template: str, showcase: ShowcaseView, *, is_preview: bool = False, **context: Any
) -> Response:
    """Render `showcase/<template>` with the variables of `showcase/layout.html`."""
    links = _find_contact_links(showcase.contact or "", showcase.time_zone, showcase.locale)
    return render_page(
        f"showcase/{template}",
        showcase=showcase,
        path=PREVIEW_PATH if is_preview else f"/s/{showcase.slug}",
        url=build_showcase_url(showcase.slug),
        is_preview=is_preview,
        links=links,
        whatsapp_url=next((link.url for link in links if link.kind == LinkKind.WHATSAPP), None),
        **context,
    )


async def render_front_page(
    session: AsyncSession, showcase: ShowcaseView, *, is_preview: bool = False
) -> Response:
    products = await page_queries.list_displayed_products(session, showcase)
    return render_showcase_page("showcase.html", showcase, is_preview=is_preview, products=products)


async def render_product_page(
    session: AsyncSession, showcase: ShowcaseView, product_id: UUID, *, is_preview: bool = False
) -> Response:
    product = await page_queries.find_displayed_product(session, showcase, product_id)
    if product is None:
        return render_showcase_page(
            "product_gone.html", showcase, is_preview=is_preview, status_code=404
        )
    return render_showcase_page("product.html", showcase, is_preview=is_preview, product=product)


async def build_image_response(
    session: AsyncSession, showcase: ShowcaseView, upload_id: UUID, variant_name: str
) -> Response:
    if variant_name not in VARIANTS:
        raise NotFoundError(variant_name=variant_name)
    upload = await page_queries.get_displayed_image(session, showcase, upload_id)
    # Writing the variant can take seconds, and must not hold a database connection.
    await session.close()
    return await build_variant_response(upload, VARIANTS[variant_name])
