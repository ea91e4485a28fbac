"""Keeps the stored figures of products consistent with their supplies and components."""

from collections.abc import Collection, Iterable
from dataclasses import fields
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from anyio import to_thread
from sqlalchemy import ColumnElement
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_day_start, get_now
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.reads import is_any_of, select_columns
from ourela.core.schemas import MONEY_LIMIT
from ourela.members.models import Member
from ourela.pricing.products.formula import Pricing, calculate_direct_costs, calculate_pricing
from ourela.pricing.products.models import Product, ProductSupply
from ourela.pricing.products.recipes import RecipeSet, build_dependents_cte, load_recipes

PRICING_COLUMNS = [column.name for column in fields(Pricing)]
# Rows for each write. The event loop serves other requests between two batches.
BATCH_SIZE = 100


def _price_recipes(recipe_set: RecipeSet, currency: str) -> dict[UUID, Pricing]:
    pricings = {}
    for product_id, direct_cost in calculate_direct_costs(recipe_set).items():
        recipe = recipe_set.recipes[product_id]
        pricings[product_id] = pricing = calculate_pricing(direct_cost, recipe.settings, currency)
        if max(pricing.price, pricing.minutes, pricing.batch_cost or 0) >= MONEY_LIMIT:
            message = _(
                "The price of {name} would be {limit} or more. "
                "Please check the quantities and prices.",
                name=recipe.name,
                limit=MONEY_LIMIT,
            )
            raise RuleError("price_too_large", message, price=pricing.price, limit=MONEY_LIMIT)
    return pricings


async def price_recipes(recipe_set: RecipeSet, currency: str) -> dict[UUID, Pricing]:
    """Apply the formula off the event loop, and refuse a price that its column cannot store."""
    return await to_thread.run_sync(_price_recipes, recipe_set, currency)


def _find_previous_price(stored: Any, price: Decimal, day_start: datetime) -> Decimal | None:
    """The changes of one day count as one, so that a corrected typo leaves no mark."""
    has_changed_today = stored.price_changed_at and stored.price_changed_at >= day_start
    previous_price: Decimal = stored.previous_price if has_changed_today else stored.price
    return None if previous_price == price else previous_price


async def reprice_products(
    session: AsyncSession,
    member_id: UUID,
    condition: ColumnElement[bool],
    *,
    is_supply_change: bool = False,
) -> None:
    """Reprice the member's products that meet `condition`, and every product above them.

    A price that a supply changes keeps its `previous_price`, and any other change clears that.
    """
    await session.flush()
    member = await session.get_one(Member, member_id)
    dependents = build_dependents_cte((col(Product.member_id) == member_id) & condition)
    statement = select_columns(
        Product.id, Product.price, Product.previous_price, Product.price_changed_at
    ).where(col(Product.id).in_(select(dependents.c.id)))
    stored_rows: Iterable[Any] = (await session.exec(statement)).all()
    recipe_set = await load_recipes(session, (row.id for row in stored_rows))
    pricings = await price_recipes(recipe_set, member.currency)
    now, day_start = get_now(), get_day_start(member.time_zone)
    rows = []
    for stored in stored_rows:
        pricing = pricings[stored.id]
        previous_price, changed_at = stored.previous_price, stored.price_changed_at
        if pricing.price != stored.price:
            previous_price = (
                _find_previous_price(stored, pricing.price, day_start) if is_supply_change else None
            )
            changed_at = None if previous_price is None else now
        rows.append(
            {"id": stored.id, "previous_price": previous_price, "price_changed_at": changed_at}
            | {name: getattr(pricing, name) for name in PRICING_COLUMNS}
        )
    for start in range(0, len(rows), BATCH_SIZE):
        await session.exec(update(Product), params=rows[start : start + BATCH_SIZE])


def build_supply_use_condition(supply_ids: Collection[UUID]) -> ColumnElement[bool]:
    """Match the products that have a line of one of `supply_ids`."""
    lines = select(ProductSupply.product_id).where(is_any_of(ProductSupply.supply_id, supply_ids))
    return col(Product.id).in_(lines)


async def reprice_dependents(
    session: AsyncSession, member_id: UUID, supply_ids: Collection[UUID]
) -> None:
    """Reprice every product that uses one of `supply_ids`, directly or through a component."""
    condition = build_supply_use_condition(supply_ids)
    await reprice_products(session, member_id, condition, is_supply_change=True)
