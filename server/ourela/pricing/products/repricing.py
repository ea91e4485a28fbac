"""Keeps the stored figures of products in step with their supplies."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import fields
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.reads import select_columns
from ourela.core.records import acquire_lock
from ourela.core.schemas import MONEY_LIMIT
from ourela.core.untyped_rows import Row, fetch_rows
from ourela.pricing.products.models import Product, ProductSupply
from ourela.pricing.products.pricing import PricingLine, PricingSettings, calculate_pricing
from ourela.pricing.supplies.models import Supply

SETTING_NAMES = [field.name for field in fields(PricingSettings)]
SETTING_COLUMNS = [getattr(Product, name) for name in SETTING_NAMES]

_PRODUCTS_USING_SUPPLIES = select_columns(Product.id, Product.name, *SETTING_COLUMNS).where(
    col(Product.id).in_(
        select(ProductSupply.product_id).where(
            ProductSupply.supply_id == any_(bindparam("supply_ids", type_=ARRAY(Uuid)))
        )
    )
)
_LINES = (
    select_columns(
        ProductSupply.product_id,
        ProductSupply.supply_id,
        ProductSupply.qty,
        ProductSupply.unit,
        col(Supply.unit).label("supply_unit"),
        Supply.purchase_qty,
        Supply.purchase_price,
    )
    .join(Supply)
    .where(col(ProductSupply.product_id) == any_(bindparam("product_ids", type_=ARRAY(Uuid))))
)


async def lock_pricing(session: AsyncSession, member_id: UUID) -> None:
    """Serialize a member's supply and product writes, so no figure comes from a stale price."""
    await acquire_lock(session, f"pricing:{member_id}")


async def load_lines(
    session: AsyncSession, product_ids: list[UUID]
) -> dict[UUID, dict[UUID, PricingLine]]:
    """Map each product id to its lines by supply id."""
    lines: dict[UUID, dict[UUID, PricingLine]] = defaultdict(dict)
    for row in await fetch_rows(session, _LINES, product_ids=product_ids):
        product_id, supply_id = row.pop("product_id"), row.pop("supply_id")
        lines[product_id][supply_id] = PricingLine(**row)
    return lines


def calculate_figures(product: Row, lines: Collection[PricingLine]) -> dict[str, Decimal]:
    """Price `product`, a row with `name` and SETTING_NAMES, and refuse an unstorable price."""
    settings = PricingSettings(**{name: product[name] for name in SETTING_NAMES})
    figures = calculate_pricing(lines, settings)
    if figures["price"] >= MONEY_LIMIT:
        message = (
            f"The price of {product['name']} would be {MONEY_LIMIT:,} or more. "
            "Please check the quantities and prices."
        )
        raise RuleError("price_too_large", message, price=figures["price"], limit=MONEY_LIMIT)
    return figures


async def reprice_products(session: AsyncSession, supply_ids: list[UUID]) -> None:
    """Refresh the figures of every product that uses one of `supply_ids`."""
    products = await fetch_rows(session, _PRODUCTS_USING_SUPPLIES, supply_ids=supply_ids)
    if not products:
        return
    lines = await load_lines(session, [product["id"] for product in products])
    changes = [
        {"id": product["id"], **calculate_figures(product, lines[product["id"]].values())}
        for product in products
    ]
    await session.exec(update(Product), params=changes)
