"""What an amount of products takes: finished stock first, and the rest by recipe."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from fractions import Fraction
from graphlib import TopologicalSorter
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.reads import is_any_of
from ourela.pricing.products.models import Product
from ourela.pricing.products.recipes import (
    Ingredients,
    Recipe,
    calculate_recipe_factor,
    expand_recipe,
    load_recipes,
)


@dataclass(frozen=True)
class Allocation:
    """By product id: the quantity from finished stock, and the recipe factor of the rest."""

    taken: dict[UUID, Fraction]
    made: dict[UUID, Fraction]


class StockPlanner:
    """Spends `finished_stock` once across all its calls."""

    def __init__(self, recipes: dict[UUID, Recipe], finished_stock: dict[UUID, Fraction]) -> None:
        self.recipes = recipes
        self._finished_stock = finished_stock
        graph = {product_id: recipe.components for product_id, recipe in recipes.items()}
        self._parents_first = list(TopologicalSorter(graph).static_order())[::-1]

    def take_finished(self, product_id: UUID, quantity: Fraction) -> Fraction:
        """Return the part of `quantity` that finished stock covers."""
        if product_id not in self._finished_stock:
            return Fraction(0)
        taken = min(quantity, self._finished_stock[product_id])
        self._finished_stock[product_id] -= taken
        return taken

    def allocate_demand(self, quantities: Mapping[UUID, Fraction]) -> Allocation:
        """Split `quantities` of products, and the components that they need, by their source."""
        demand = defaultdict(Fraction, quantities)
        allocation = Allocation(taken={}, made={})
        for product_id in self._parents_first:
            if product_id not in demand:
                continue
            taken = allocation.taken[product_id] = self.take_finished(
                product_id, demand[product_id]
            )
            if remainder := demand[product_id] - taken:
                recipe = self.recipes[product_id]
                factor = allocation.made[product_id] = calculate_recipe_factor(recipe, remainder)
                for component_id, quantity in recipe.components.items():
                    demand[component_id] += quantity * factor
        return allocation

    def sum_supplies(self, made: Mapping[UUID, Fraction]) -> dict[UUID, Fraction]:
        """Return the supplies that `Allocation.made` takes."""
        supplies: dict[UUID, Fraction] = defaultdict(Fraction)
        for product_id, factor in made.items():
            for supply_id, quantity in self.recipes[product_id].supplies.items():
                supplies[supply_id] += quantity * factor
        return supplies

    def plan_demand(self, quantities: Mapping[UUID, Fraction]) -> Ingredients:
        """Return the supplies and the finished products that `quantities` of products take."""
        allocation = self.allocate_demand(quantities)
        return Ingredients(supplies=self.sum_supplies(allocation.made), components=allocation.taken)

    def plan_production(self, product_id: UUID, quantity: Fraction) -> Ingredients:
        """As `plan_demand`, but `product_id` itself is made and not taken from stock."""
        ingredients = expand_recipe(self.recipes[product_id], quantity)
        plan = self.plan_demand(ingredients.components)
        for supply_id, supply_quantity in ingredients.supplies.items():
            plan.supplies[supply_id] += supply_quantity
        return plan


async def load_planner(session: AsyncSession, product_ids: Iterable[UUID]) -> StockPlanner:
    recipes = (await load_recipes(session, product_ids)).recipes
    statement = select(Product.id, col(Product.on_hand)).where(
        is_any_of(Product.id, recipes), col(Product.on_hand) > 0
    )
    rows = await session.exec(statement)
    return StockPlanner(recipes, {id_: Fraction(on_hand) for id_, on_hand in rows if on_hand})
