"""A member's changes to their own showcase."""

from sqlmodel import delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.schemas import AtelierUpdate
from ourela.ateliers.service import update_atelier
from ourela.auth.caller import Caller
from ourela.core.errors import RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.records import acquire_lock
from ourela.plans.models import Module
from ourela.sales.products import load_products
from ourela.showcase.models import Showcase, ShowcaseProduct
from ourela.showcase.queries import (
    get_showcase_settings,
)
from ourela.showcase.schemas import ShowcaseUpdate
from ourela.showcase.slugs import generate_slug

BLOCKED_MESSAGE = lazy_gettext(
    "An administrator has unpublished your showcase. Ask them to allow it again."
)


async def _replace_products(session: AsyncSession, caller: Caller, body: ShowcaseUpdate) -> None:
    """Ids that are not the caller's products are ignored."""
    products = await load_products(session, caller, body.product_ids)
    product_ids = [key for key in dict.fromkeys(body.product_ids) if key in products]
    limit = (await get_showcase_settings(session)).product_limit
    stored_ids = await session.exec(
        select(ShowcaseProduct.product_id).filter_by(member_id=caller.id)
    )
    # After the limit was lowered, an unpublished showcase may keep the products that it has.
    if len(product_ids) > limit and (body.is_published or set(product_ids) - set(stored_ids)):
        message = _(
            "You chose {count} products. A showcase holds up to {limit}.",
            count=len(product_ids),
            limit=limit,
        )
        raise RuleError("too_many_products", message, field="product_ids", limit=limit)
    await session.exec(delete(ShowcaseProduct).filter_by(member_id=caller.id))
    session.add_all(
        ShowcaseProduct(
            product_id=product_id,
            member_id=caller.id,
            sort_index=sort_index,
            shows_price=product_id in body.priced_product_ids,
        )
        for sort_index, product_id in enumerate(product_ids)
    )


async def lock_showcase(session: AsyncSession, caller: Caller) -> None:
    """An advisory lock, because the first save has no row to lock."""
    await acquire_lock(session, f"showcase:{caller.id}")


async def unpublish_showcase(session: AsyncSession, caller: Caller) -> None:
    await session.exec(update(Showcase).filter_by(member_id=caller.id).values(is_published=False))


async def save_showcase(session: AsyncSession, caller: Caller, body: ShowcaseUpdate) -> None:
    """The slug is set by the first save, and stays when the atelier is renamed."""
    await lock_showcase(session, caller)
    showcase = await session.get(Showcase, caller.id, with_for_update=True) or Showcase(
        member_id=caller.id, slug=await generate_slug(session, body.name)
    )
    if body.is_published and showcase.is_blocked:
        raise RuleError("showcase_blocked", BLOCKED_MESSAGE, member_id=caller.id)
    if body.is_published and not body.contact:
        raise RuleError("invalid", _("Add a way to reach you before you publish."), field="contact")
    session.add(showcase.sqlmodel_update(body.get_changes()))
    atelier = AtelierUpdate(name=body.name, contact=body.contact)
    await update_atelier(session, member_id=caller.id, body=atelier)
    # Without Pricing the editor has no products, and the stored choice is kept.
    if Module.PRICING in caller.modules:
        await _replace_products(session, caller, body)
