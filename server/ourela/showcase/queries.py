"""Reads of showcases, for their owners and for administrators."""

from sqlalchemy import func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.service import get_atelier
from ourela.auth.caller import Caller
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import fetch_all, select_columns
from ourela.core.search import build_search_condition
from ourela.members.models import Member
from ourela.plans.models import Module
from ourela.pricing.products.models import IS_SELLABLE, Product
from ourela.showcase.models import (
    Showcase,
    ShowcaseProduct,
    ShowcaseSettings,
)
from ourela.showcase.page_queries import IS_PUBLIC, find_own_showcase, list_displayed_products
from ourela.showcase.request_queries import count_new_requests
from ourela.showcase.schemas import (
    ProductChoice,
    ShowcaseListItem,
    ShowcaseResponse,
)
from ourela.showcase.slugs import build_showcase_url, calculate_owner_key
from ourela.uploads.urls import build_upload_url

PREVIEW_PHOTO_COUNT = 3

_SHOWCASES = PageQuery(ShowcaseListItem, [Member.search_text, Showcase.member_id])


async def list_showcases(
    session: AsyncSession, *, query: str, cursor: str | None, limit: int
) -> Page[ShowcaseListItem]:
    statement = (
        select_columns(
            Showcase.member_id,
            Member.display_name,
            Showcase.slug,
            Showcase.is_published,
            Showcase.is_blocked,
            IS_PUBLIC.label("is_public"),
        )
        .join_from(Showcase, Member)
        .where(
            build_search_condition(func.concat(Member.search_text, " /s/", Showcase.slug), query)
        )
    )
    return await _SHOWCASES.fetch_page(session, statement, cursor=cursor, limit=limit)


async def get_showcase_settings(session: AsyncSession) -> ShowcaseSettings:
    """Return the stored settings, or unsaved ones with the defaults."""
    return await session.get(ShowcaseSettings, 1) or ShowcaseSettings()


async def list_product_choices(session: AsyncSession, caller: Caller) -> list[ProductChoice]:
    """Return every product: the chosen ones in their order, then the rest by name."""
    if Module.PRICING not in caller.modules:
        return []
    statement = (
        select_columns(
            Product.id,
            Product.name,
            Product.photo_id,
            Product.selling_price,
            col(ShowcaseProduct.product_id).is_not(None).label("is_chosen"),
            ShowcaseProduct.shows_price,
        )
        .outerjoin_from(Product, ShowcaseProduct)
        .where(col(Product.member_id) == caller.id, IS_SELLABLE)
        .order_by(col(ShowcaseProduct.sort_index).nulls_last(), col(Product.search_text))
    )
    return await fetch_all(session, ProductChoice, statement)


async def build_showcase_response(session: AsyncSession, caller: Caller) -> ShowcaseResponse:
    showcase = await find_own_showcase(session, caller.id)
    products = await list_displayed_products(session, showcase) if showcase else []
    photo_ids = [product.photo_id for product in products if product.photo_id]
    url = build_showcase_url(showcase.slug) if showcase and showcase.is_published else None
    return ShowcaseResponse(
        name=(await get_atelier(session, caller.id)).name,
        headline=showcase.headline if showcase else "",
        is_published=url is not None,
        is_blocked=showcase is not None and showcase.is_blocked,
        url=url,
        owner_url=url and f"{url}/owner?key={calculate_owner_key(caller.id)}",
        photo_urls=[build_upload_url(photo_id) for photo_id in photo_ids[:PREVIEW_PHOTO_COUNT]],
        new_request_count=await count_new_requests(session, caller.id),
    )
