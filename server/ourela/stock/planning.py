"""What an amount of products takes: finished stock first, and the rest by recipe."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from fractions import Fraction
from graphlib import TopologicalSorter
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.reads import is_any_of
from ourela.pricing.products.models import Product
from ourela.pricing.products.recipes import Ingredients, Recipe, expand_recipe, load_recipes


class StockPlanner:
    """Spends `finished_stock` once across all its calls."""

    def __init__(self, recipes: dict[UUID, Recipe], finished_stock: dict[UUID, Fraction]) -> None:
        self._recipes = recipes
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

    def plan_demand(self, quantities: Mapping[UUID, Fraction]) -> Ingredients:
        """Return the supplies and the finished products that `quantities` of products take."""
        demand = defaultdict(Fraction, quantities)
        plan = Ingredients(supplies=defaultdict(Fraction), components={})
        for product_id in self._parents_first:
            if product_id not in demand:
                continue
            taken = self.take_finished(product_id, demand[product_id])
            plan.components[product_id] = taken
            if remainder := demand[product_id] - taken:
                ingredients = expand_recipe(self._recipes[product_id], remainder)
                for supply_id, quantity in ingredients.supplies.items():
                    plan.supplies[supply_id] += quantity
                for component_id, quantity in ingredients.components.items():
                    demand[component_id] += quantity
        return plan

    def plan_production(self, product_id: UUID, quantity: Fraction) -> Ingredients:
        """As `plan_demand`, but `product_id` itself is made and not taken from stock."""
        ingredients = expand_recipe(self._recipes[product_id], quantity)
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
