"""Reads of showcases and their products. No statement here selects a cost."""

from typing import Any
from uuid import UUID

from sqlalchemy import case, func
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.ateliers.service import get_atelier
from ourela.auth.caller import Caller
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import fetch_all, fetch_first, select_columns
from ourela.core.search import build_search_condition
from ourela.members.conditions import build_module_access_condition
from ourela.members.models import Member
from ourela.plans.models import Module, Plan
from ourela.pricing.products.models import IS_SELLABLE, Product
from ourela.showcase.models import (
    DEFAULT_PRODUCT_LIMIT,
    Showcase,
    ShowcaseProduct,
    ShowcaseSettings,
)
from ourela.showcase.schemas import (
    DisplayedProduct,
    ProductChoice,
    ShowcaseListItem,
    ShowcaseResponse,
    ShowcaseView,
)
from ourela.showcase.slugs import SLUG_PATTERN, build_showcase_url, calculate_owner_key
from ourela.showcase.summary import get_summary
from ourela.uploads.urls import build_upload_url

PREVIEW_PHOTO_COUNT = 3

# For a statement that joins Showcase and Member.
_IS_PUBLIC = and_(col(Showcase.is_published), build_module_access_condition(Module.NETWORK))
_SHOWCASES = PageQuery(ShowcaseListItem, [Member.search_text, Showcase.member_id])


def _select_views() -> Select[Any]:
    product_limit = select(ShowcaseSettings.product_limit).scalar_subquery()
    return (
        select_columns(
            Showcase.member_id,
            Showcase.slug,
            Showcase.headline,
            Showcase.introduction,
            Showcase.is_published,
            Showcase.is_blocked,
            Plan.modules,
            Member.currency,
            Member.locale,
            Member.language,
            Member.time_zone,
            func.coalesce(product_limit, DEFAULT_PRODUCT_LIMIT).label("product_limit"),
            select(ShowcaseSettings.footer_text).label("footer_text"),
        )
        .join_from(Showcase, Member)
        .join(Plan)
    )


async def find_public_showcase(session: AsyncSession, slug: str) -> ShowcaseView | None:
    """Return the showcase while it is published, and its owner is active and has Network."""
    if not SLUG_PATTERN.fullmatch(slug.lower()):
        return None
    statement = _select_views().where(col(Showcase.slug) == slug.lower(), _IS_PUBLIC)
    return await fetch_first(session, ShowcaseView, statement)


async def find_own_showcase(session: AsyncSession, member_id: UUID) -> ShowcaseView | None:
    statement = _select_views().where(col(Showcase.member_id) == member_id)
    return await fetch_first(session, ShowcaseView, statement)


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
            _IS_PUBLIC.label("is_public"),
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


async def list_displayed_products(
    session: AsyncSession, showcase: ShowcaseView
) -> list[DisplayedProduct]:
    if Module.PRICING not in showcase.modules:
        return []
    price = case((col(ShowcaseProduct.shows_price), Product.selling_price))
    statement = (
        select_columns(Product.id, Product.name, Product.photo_id, price.label("price"))
        .join_from(ShowcaseProduct, Product)
        .where(col(ShowcaseProduct.member_id) == showcase.member_id, IS_SELLABLE)
        .order_by(col(ShowcaseProduct.sort_index))
        .limit(showcase.product_limit)
    )
    return await fetch_all(session, DisplayedProduct, statement)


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
        new_request_count=(await get_summary(session, caller)).new_request_count,
    )
