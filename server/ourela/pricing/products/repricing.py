"""Keeps the stored figures of products consistent with their supplies."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import asdict, fields
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.reads import select_columns
from ourela.core.schemas import MONEY_LIMIT
from ourela.members.models import Member
from ourela.pricing.products.formula import Pricing, PricingLine, PricingSettings, calculate_pricing
from ourela.pricing.products.models import Product, ProductSupply
from ourela.pricing.supplies.models import Supply

SETTING_NAMES = [field.name for field in fields(PricingSettings)]
# Rows for each flush. The event loop serves other requests between two batches.
BATCH_SIZE = 100


async def load_pricing_lines(
    session: AsyncSession, product_ids: Iterable[UUID]
) -> dict[UUID, dict[UUID, PricingLine]]:
    """Map each product id to its lines by supply id."""
    statement = (
        select_columns(
            ProductSupply.product_id,
            ProductSupply.supply_id,
            ProductSupply.qty,
            ProductSupply.unit,
            Supply.unit,
            Supply.purchase_qty,
            Supply.purchase_price,
        )
        .join_from(ProductSupply, Supply)
        .where(col(ProductSupply.product_id).in_(product_ids))
    )
    lines: dict[UUID, dict[UUID, PricingLine]] = defaultdict(dict)
    rows: Iterable[Any] = await session.exec(statement)
    for product_id, supply_id, *line_values in rows:
        lines[product_id][supply_id] = PricingLine(*line_values)
    return lines


def price_product(product: Product, lines: Iterable[PricingLine], currency: str) -> Pricing:
    """Apply the formula, and refuse a price that its column cannot store."""
    settings = PricingSettings(**{name: getattr(product, name) for name in SETTING_NAMES})
    pricing = calculate_pricing(lines, settings, currency)
    if pricing.price >= MONEY_LIMIT:
        message = _(
            "The price of {name} would be {limit} or more. Please check the quantities and prices.",
            name=product.name,
            limit=MONEY_LIMIT,
        )
        raise RuleError("price_too_large", message, price=pricing.price, limit=MONEY_LIMIT)
    return pricing


async def reprice_products(session: AsyncSession, products: Collection[Product]) -> None:
    lines = await load_pricing_lines(session, [product.id for product in products])
    member = await session.get_one(Member, next(iter(products)).member_id)
    for product in products:
        product.sqlmodel_update(
            asdict(price_product(product, lines[product.id].values(), member.currency))
        )
    await session.flush()


async def reprice_dependents(session: AsyncSession, supply_ids: Collection[UUID]) -> None:
    """Reprice every product that uses one of `supply_ids`."""
    used_by = select(ProductSupply.product_id).where(col(ProductSupply.supply_id).in_(supply_ids))
    products = (await session.exec(select(Product).where(col(Product.id).in_(used_by)))).all()
    for start in range(0, len(products), BATCH_SIZE):
        await reprice_products(session, products[start : start + BATCH_SIZE])
