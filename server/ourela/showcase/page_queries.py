"""What visitors see of a showcase. No statement here selects a cost."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Subquery, bindparam, case, func
from sqlmodel import and_, col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.models import Atelier
from ourela.core.errors import NotFoundError
from ourela.core.reads import MEMBER_ID, fetch_all, fetch_first, select_columns
from ourela.core.search import build_word_list_column
from ourela.members.conditions import build_module_access_condition
from ourela.members.models import Member
from ourela.plans.models import Module, Plan
from ourela.pricing.products.models import IS_SELLABLE, Product, ProductPhoto
from ourela.showcase.models import (
    DEFAULT_PRODUCT_LIMIT,
    Showcase,
    ShowcaseProduct,
    ShowcaseSettings,
)
from ourela.showcase.schemas import DisplayedProduct, DisplayedProductDetails, ShowcaseView
from ourela.showcase.slugs import SLUG_PATTERN, build_showcase_url
from ourela.uploads.models import Upload

# For a statement that joins Showcase and Member.
IS_PUBLIC = and_(col(Showcase.is_published), build_module_access_condition(Module.NETWORK))

_NAME = func.coalesce(Atelier.name, Member.display_name)
_PRODUCT_LIMIT = select(ShowcaseSettings.product_limit).scalar_subquery()
_VIEWS = (
    select_columns(
        Showcase.member_id,
        Showcase.slug,
        _NAME.label("name"),
        Atelier.logo_id,
        Atelier.contact,
        Showcase.headline,
        Showcase.introduction,
        Showcase.city,
        Showcase.lead_time,
        Showcase.cover_id,
        Showcase.is_published,
        Showcase.is_blocked,
        Plan.modules,
        Member.currency,
        Member.locale,
        Member.language,
        Member.time_zone,
        func.coalesce(_PRODUCT_LIMIT, DEFAULT_PRODUCT_LIMIT).label("product_limit"),
        select(ShowcaseSettings.footer_text).label("footer_text"),
    )
    .join_from(Showcase, Member)
    .join(Plan)
    .outerjoin_from(Member, Atelier)
)
_PUBLIC_VIEW = _VIEWS.where(col(Showcase.slug) == bindparam("slug"), IS_PUBLIC)

_PRICE = case((col(ShowcaseProduct.shows_price), func.nullif(Product.selling_price, 0)))
_PRODUCTS = (
    select_columns(Product.id, Product.name, Product.photo_id, _PRICE.label("price"))
    .join_from(ShowcaseProduct, Product)
    .where(col(ShowcaseProduct.member_id) == MEMBER_ID, IS_SELLABLE)
    .order_by(col(ShowcaseProduct.sort_index))
    .limit(bindparam("product_limit"))
)
_DISPLAYED = _PRODUCTS.subquery()
_PHOTO_IDS = (
    select(ProductPhoto.upload_id)
    .where(ProductPhoto.product_id == _DISPLAYED.c.id)
    .order_by(col(ProductPhoto.position))
    .scalar_subquery()
)
_PRODUCT_DETAILS = (
    select_columns(
        _DISPLAYED,
        Product.description,
        func.array(_PHOTO_IDS).label("photo_ids"),
        Upload.width,
        Upload.height,
    )
    .join_from(_DISPLAYED, Product, col(Product.id) == _DISPLAYED.c.id)
    .outerjoin(Upload, col(Upload.id) == Product.photo_id)
    .where(_DISPLAYED.c.id == bindparam("product_id"))
)
_IS_PRODUCT_PHOTO = exists().where(
    col(ProductPhoto.upload_id) == Upload.id, col(ProductPhoto.product_id) == _DISPLAYED.c.id
)


async def find_public_showcase(session: AsyncSession, slug: str) -> ShowcaseView | None:
    """Return the showcase while it is published, and its owner is active and has Network."""
    if not SLUG_PATTERN.fullmatch(slug.lower()):
        return None
    return await fetch_first(session, ShowcaseView, _PUBLIC_VIEW, slug=slug.lower())


async def find_own_showcase(session: AsyncSession, member_id: UUID) -> ShowcaseView | None:
    statement = _VIEWS.where(col(Showcase.member_id) == member_id)
    return await fetch_first(session, ShowcaseView, statement)


def _build_product_parameters(showcase: ShowcaseView) -> dict[str, Any]:
    """The parameters of `_PRODUCTS`. Without Pricing, no product is displayed."""
    product_limit = showcase.product_limit if Module.PRICING in showcase.modules else 0
    return {"member_id": showcase.member_id, "product_limit": product_limit}


async def list_displayed_products(
    session: AsyncSession, showcase: ShowcaseView
) -> list[DisplayedProduct]:
    parameters = _build_product_parameters(showcase)
    return await fetch_all(session, DisplayedProduct, _PRODUCTS, **parameters)


async def find_displayed_product(
    session: AsyncSession, showcase: ShowcaseView, product_id: UUID
) -> DisplayedProductDetails | None:
    parameters = _build_product_parameters(showcase) | {"product_id": product_id}
    return await fetch_first(session, DisplayedProductDetails, _PRODUCT_DETAILS, **parameters)


async def get_displayed_image(
    session: AsyncSession, showcase: ShowcaseView, upload_id: UUID
) -> Upload:
    """Return the logo, the cover or a photo of a displayed product, and no other upload."""
    statement = select(Upload).filter_by(id=upload_id)
    if upload_id not in (showcase.logo_id, showcase.cover_id):
        statement = statement.where(_IS_PRODUCT_PHOTO)
    upload = (await session.exec(statement, params=_build_product_parameters(showcase))).first()
    if upload is None:
        raise NotFoundError(upload_id=upload_id, slug=showcase.slug)
    return upload


@cache
def select_public_showcases() -> Subquery:
    """The showcases as members' cards show them, and as the directory searches them."""
    return (
        select_columns(
            Showcase.member_id,
            _NAME.label("name"),
            Showcase.headline,
            func.concat(build_showcase_url(""), Showcase.slug).label("url"),
            build_word_list_column(_NAME, Showcase.headline, Showcase.city).label("words"),
        )
        .join_from(Showcase, Member)
        .outerjoin_from(Member, Atelier)
        .where(IS_PUBLIC)
        .subquery()
    )
