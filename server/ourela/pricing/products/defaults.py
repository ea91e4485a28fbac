"""A member's pricing defaults, and giving their rate and overhead to the products that she has."""

from decimal import Decimal
from uuid import UUID

from sqlmodel import col, or_, true, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.pricing.amounts import check_amounts
from ourela.pricing.locking import lock_pricing
from ourela.pricing.products.defaults_queries import get_defaults
from ourela.pricing.products.defaults_schemas import DefaultsUpdate
from ourela.pricing.products.models import PricingDefaults, Product
from ourela.pricing.products.repricing import reprice_products

MONEY_FIELDS = ("hourly_rate", "monthly_pay", "monthly_bills", "monthly_supply_spending")


async def _apply_to_products(session: AsyncSession, defaults: PricingDefaults) -> None:
    is_different = or_(
        col(Product.hourly_rate) != defaults.hourly_rate,
        col(Product.overhead_pct) != defaults.overhead_pct,
    )
    await session.exec(
        update(Product)
        .where(col(Product.member_id) == defaults.member_id, is_different)
        .values(
            hourly_rate=defaults.hourly_rate,
            overhead_pct=defaults.overhead_pct,
            version=Product.version + 1,
            updated_at=get_now(),
        )
    )
    await reprice_products(session, defaults.member_id, true())


async def update_defaults(session: AsyncSession, member_id: UUID, body: DefaultsUpdate) -> None:
    await lock_pricing(session, member_id)
    await check_amounts(session, member_id, body, MONEY_FIELDS)
    defaults = await get_defaults(session, member_id)
    session.add(defaults.sqlmodel_update(body.get_changes()))
    if body.applies_to_products:
        await _apply_to_products(session, defaults)


async def adopt_first_rate(session: AsyncSession, member_id: UUID, hourly_rate: Decimal) -> None:
    """Make `hourly_rate` the default of a member who has none."""
    defaults = await get_defaults(session, member_id)
    if not defaults.hourly_rate:
        defaults.hourly_rate = hourly_rate
        session.add(defaults)
