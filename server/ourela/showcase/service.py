"""The member's own showcase."""

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.schemas import AtelierUpdate
from ourela.ateliers.service import get_atelier, update_atelier
from ourela.auth.caller import Caller
from ourela.core.errors import RuleError
from ourela.core.reads import select_columns
from ourela.core.records import acquire_lock
from ourela.core.untyped_rows import Row, fetch_rows
from ourela.plans.models import Module
from ourela.pricing.products.models import Product
from ourela.sales.products import load_products
from ourela.showcase.administration import get_showcase_settings
from ourela.showcase.models import Showcase, ShowcaseProduct
from ourela.showcase.queries import find_own_showcase, list_displayed_products
from ourela.showcase.schemas import ShowcaseResponse, ShowcaseUpdate
from ourela.showcase.slugs import build_showcase_url, generate_slug
from ourela.showcase.summary import get_summary
from ourela.showcase.visits import calculate_owner_key
from ourela.uploads.urls import build_upload_url

PREVIEW_PHOTO_COUNT = 3
BLOCKED_MESSAGE = "An administrator has unpublished your showcase. Ask them to allow it again."


async def build_showcase_response(session: AsyncSession, caller: Caller) -> ShowcaseResponse:
    showcase = await find_own_showcase(session, caller.id)
    products = await list_displayed_products(session, showcase) if showcase else []
    photo_ids = [product["photo_id"] for product in products if product["photo_id"]]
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


async def list_product_choices(session: AsyncSession, caller: Caller) -> list[Row]:
    """Every product: the chosen ones in order, then the rest, whose `position` is None."""
    if Module.PRICING not in caller.modules:
        return []
    statement = (
        select_columns(
            Product.id,
            Product.name,
            Product.photo_id,
            Product.selling_price,
            ShowcaseProduct.position,
            ShowcaseProduct.shows_price,
        )
        .outerjoin_from(Product, ShowcaseProduct)
        .where(col(Product.member_id) == caller.id)
        .order_by(col(ShowcaseProduct.position).nulls_last(), col(Product.search_text))
    )
    return await fetch_rows(session, statement)


async def _replace_products(session: AsyncSession, caller: Caller, body: ShowcaseUpdate) -> None:
    """Ids that are not the caller's products are ignored."""
    products = await load_products(session, caller, body.product_ids)
    product_ids = [key for key in dict.fromkeys(body.product_ids) if key in products]
    limit = (await get_showcase_settings(session)).product_limit
    if len(product_ids) > limit:
        message = f"You chose {len(product_ids)} products. A showcase holds up to {limit}."
        raise RuleError("too_many_products", message, field="product_ids", limit=limit)
    await session.exec(delete(ShowcaseProduct).filter_by(member_id=caller.id))
    session.add_all(
        ShowcaseProduct(
            product_id=product_id,
            member_id=caller.id,
            position=position,
            shows_price=product_id in body.priced_product_ids,
        )
        for position, product_id in enumerate(product_ids)
    )


async def save_showcase(session: AsyncSession, caller: Caller, body: ShowcaseUpdate) -> None:
    """The slug is set by the first save, and stays when the atelier is renamed."""
    await acquire_lock(session, f"showcase:{caller.id}")
    showcase = await session.get(Showcase, caller.id, with_for_update=True) or Showcase(
        member_id=caller.id, slug=await generate_slug(session, body.name)
    )
    if body.is_published and showcase.is_blocked:
        raise RuleError("showcase_blocked", BLOCKED_MESSAGE, member_id=caller.id)
    if body.is_published and not body.contact:
        raise RuleError("invalid", "Add a way to reach you before you publish.", field="contact")
    showcase.headline = body.headline
    showcase.introduction = body.introduction
    showcase.is_published = body.is_published
    session.add(showcase)
    atelier = AtelierUpdate(name=body.name, contact=body.contact)
    await update_atelier(session, member_id=caller.id, body=atelier)
    # Without Pricing the editor has no products, and the stored choice is kept.
    if Module.PRICING in caller.modules:
        await _replace_products(session, caller, body)
