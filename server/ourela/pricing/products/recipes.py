"""What a product is made of. Pricing and stock both expand a recipe here."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass, field, fields
from decimal import Decimal
from fractions import Fraction
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, ColumnElement
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.reads import is_any_of, select_columns
from ourela.pricing.products.models import Product, ProductComponent, ProductSupply
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.units import Unit, convert_quantity


@dataclass(slots=True)
class PricingSettings:
    """Columns of `Product`."""

    labour_minutes: int
    hourly_rate: Decimal
    overhead_pct: Decimal
    margin_pct: Decimal
    batch_size: Decimal = Decimal(1)
    batch_unit: Unit = Unit.PIECE
    waste_pct: Decimal = Decimal(0)
    fee_pct: Decimal = Decimal(0)
    custom_price: Decimal | None = None


@dataclass(slots=True)
class Recipe:
    """One batch. A supply's quantity is in its own unit, and a component's in its batch unit."""

    name: str
    settings: PricingSettings
    supplies: dict[UUID, Fraction] = field(default_factory=dict)
    components: dict[UUID, Fraction] = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class Ingredients:
    """Quantities by id, in the units of `Recipe`."""

    supplies: dict[UUID, Fraction]
    components: dict[UUID, Fraction]


@dataclass(slots=True)
class RecipeSet:
    """Recipes with those of all their components, and the cost of one unit of each supply."""

    recipes: dict[UUID, Recipe] = field(default_factory=dict)
    supply_costs: dict[UUID, Fraction] = field(default_factory=dict)


def calculate_recipe_factor(recipe: Recipe, quantity: Fraction) -> Fraction:
    """The multiple of a batch's lines that `quantity` of the batch unit uses, waste included."""
    settings = recipe.settings
    return quantity * Fraction(100 + settings.waste_pct) / Fraction(100 * settings.batch_size)


def expand_recipe(recipe: Recipe, quantity: Fraction) -> Ingredients:
    """Return what `quantity` of the batch unit uses, one level down."""
    factor = calculate_recipe_factor(recipe, quantity)
    return Ingredients(
        supplies={supply_id: qty * factor for supply_id, qty in recipe.supplies.items()},
        components={product_id: qty * factor for product_id, qty in recipe.components.items()},
    )


def build_dependents_cte(condition: ColumnElement[bool]) -> CTE:
    """The `id` of each product that meets `condition`, and of every product above one."""
    dependents = select_columns(Product.id).where(condition).cte("dependents", recursive=True)
    return dependents.union(
        select_columns(ProductComponent.product_id).where(
            col(ProductComponent.component_id) == dependents.c.id
        )
    )


async def _add_products(session: AsyncSession, loaded: RecipeSet, ids: Collection[UUID]) -> None:
    columns = (getattr(Product, setting.name) for setting in fields(PricingSettings))
    statement = select_columns(Product.id, Product.name, *columns).where(is_any_of(Product.id, ids))
    rows: Iterable[Any] = await session.exec(statement)
    for product_id, name, *settings in rows:
        loaded.recipes[product_id] = Recipe(name, PricingSettings(*settings))


async def _add_supplies(session: AsyncSession, loaded: RecipeSet, ids: Collection[UUID]) -> None:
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
        .where(is_any_of(ProductSupply.product_id, ids))
    )
    rows: Iterable[Any] = await session.exec(statement)
    for product_id, supply_id, qty, unit, supply_unit, purchase_qty, purchase_price in rows:
        quantity = convert_quantity(Fraction(qty), unit, supply_unit)
        loaded.recipes[product_id].supplies[supply_id] = quantity
        if supply_id not in loaded.supply_costs:
            loaded.supply_costs[supply_id] = Fraction(purchase_price) / Fraction(purchase_qty)


async def _add_components(session: AsyncSession, loaded: RecipeSet, ids: Collection[UUID]) -> None:
    statement = (
        select_columns(
            ProductComponent.product_id,
            ProductComponent.component_id,
            ProductComponent.qty,
            ProductComponent.unit,
            Product.batch_unit,
        )
        .join_from(ProductComponent, Product, col(Product.id) == ProductComponent.component_id)
        .where(is_any_of(ProductComponent.product_id, ids))
    )
    rows: Iterable[Any] = await session.exec(statement)
    for product_id, component_id, qty, unit, batch_unit in rows:
        quantity = convert_quantity(Fraction(qty), unit, batch_unit)
        loaded.recipes[product_id].components[component_id] = quantity


async def load_recipes(session: AsyncSession, product_ids: Iterable[UUID]) -> RecipeSet:
    """Load one level at a time. The caller holds `lock_pricing` or reads from one snapshot."""
    loaded = RecipeSet()
    level_ids = set(product_ids)
    while level_ids:
        await _add_products(session, loaded, level_ids)
        await _add_supplies(session, loaded, level_ids)
        await _add_components(session, loaded, level_ids)
        used_ids = {used_id for recipe in loaded.recipes.values() for used_id in recipe.components}
        level_ids = used_ids - loaded.recipes.keys()
    return loaded
