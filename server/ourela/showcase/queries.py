"""What a showcase displays. No statement here selects a cost."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, case, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.reads import select_columns
from ourela.core.untyped_rows import Row, fetch_row, fetch_rows
from ourela.members.models import AccountStatus, Member
from ourela.plans.models import Module, Plan
from ourela.pricing.products.models import Product
from ourela.showcase.models import (
    DEFAULT_PRODUCT_LIMIT,
    Showcase,
    ShowcaseProduct,
    ShowcaseSettings,
)
from ourela.showcase.slugs import SLUG_PATTERN


@dataclass(frozen=True, slots=True)
class ShowcaseView:
    """A showcase with what its pages need of the owner and of the operator's settings."""

    member_id: UUID
    slug: str
    headline: str
    introduction: str
    is_published: bool
    is_blocked: bool
    modules: list[str]
    currency: str
    locale: str
    time_zone: str
    product_limit: int
    footer_text: str | None


# For a statement that joins Showcase, Member and Plan.
IS_PUBLIC = (
    col(Showcase.is_published)
    & (col(Member.account_status) == AccountStatus.ACTIVE)
    & col(Plan.modules).any(Module.NETWORK.value)  # type: ignore[arg-type]
)

_SHOWCASES = (
    select_columns(
        Showcase,
        Plan.modules,
        Member.currency,
        Member.locale,
        Member.time_zone,
        func.coalesce(
            select(ShowcaseSettings.product_limit).scalar_subquery(), DEFAULT_PRODUCT_LIMIT
        ).label("product_limit"),
        select(ShowcaseSettings.footer_text).scalar_subquery().label("footer_text"),
    )
    .join_from(Showcase, Member)
    .join(Plan)
)
_PUBLIC_SHOWCASE = _SHOWCASES.where(col(Showcase.slug) == bindparam("slug"), IS_PUBLIC)
_OWN_SHOWCASE = _SHOWCASES.where(col(Showcase.member_id) == bindparam("member_id"))
_PRODUCTS = (
    select_columns(
        Product.id,
        Product.name,
        Product.photo_id,
        case((col(ShowcaseProduct.shows_price), Product.selling_price)).label("price"),
    )
    .join_from(ShowcaseProduct, Product)
    .where(col(ShowcaseProduct.member_id) == bindparam("member_id"))
    .order_by(col(ShowcaseProduct.position))
    .limit(bindparam("product_limit"))
)


async def find_public_showcase(session: AsyncSession, slug: str) -> ShowcaseView | None:
    """Return the showcase while it is published, and its owner is active and has Network."""
    if not SLUG_PATTERN.fullmatch(slug.lower()):
        return None
    row = await fetch_row(session, _PUBLIC_SHOWCASE, slug=slug.lower())
    return ShowcaseView(**row) if row else None


async def find_own_showcase(session: AsyncSession, member_id: UUID) -> ShowcaseView | None:
    row = await fetch_row(session, _OWN_SHOWCASE, member_id=member_id)
    return ShowcaseView(**row) if row else None


async def list_displayed_products(session: AsyncSession, showcase: ShowcaseView) -> list[Row]:
    """Rows have `id`, `name`, `photo_id`, and a `price` that is None when hidden."""
    if Module.PRICING not in showcase.modules:
        return []
    return await fetch_rows(
        session, _PRODUCTS, member_id=showcase.member_id, product_limit=showcase.product_limit
    )
