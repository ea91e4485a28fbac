"""The pricing formula, in exact arithmetic. The files in `cases/` tie it to the app's."""

from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction
from uuid import UUID

from ourela.core.money import round_decimal, round_money
from ourela.pricing.products.recipes import PricingSettings, RecipeSet, expand_recipe
from ourela.pricing.supplies.units import Unit


@dataclass(frozen=True, slots=True)
class DirectCost:
    """What one batch unit of a product takes, with its components and before any overhead."""

    material: Fraction
    labour: Fraction
    minutes: Fraction


@dataclass(frozen=True, slots=True)
class Pricing:
    """The figures for one batch unit, each rounded separately."""

    material: Decimal
    labour: Decimal
    overhead: Decimal
    cost: Decimal
    price: Decimal
    selling_price: Decimal
    profit: Decimal
    minutes: Decimal
    # The material and labour of a whole batch that is not measured in pieces.
    batch_cost: Decimal | None


def calculate_direct_costs(recipe_set: RecipeSet) -> dict[UUID, DirectCost]:
    """Waste applies to the material of a component, and never to its labour."""
    costs: dict[UUID, DirectCost] = {}

    def calculate_cost(product_id: UUID) -> DirectCost:
        if product_id in costs:
            return costs[product_id]
        recipe = recipe_set.recipes[product_id]
        ingredients = expand_recipe(recipe, Fraction(1))
        material = Fraction(0)
        for supply_id, qty in ingredients.supplies.items():
            material += qty * recipe_set.supply_costs[supply_id]
        minutes = Fraction(recipe.settings.labour_minutes)
        labour = minutes / 60 * Fraction(recipe.settings.hourly_rate)
        for component_id, qty in recipe.components.items():
            component = calculate_cost(component_id)
            material += ingredients.components[component_id] * component.material
            labour += qty * component.labour
            minutes += qty * component.minutes
        batch_size = Fraction(recipe.settings.batch_size)
        costs[product_id] = DirectCost(material, labour / batch_size, minutes / batch_size)
        return costs[product_id]

    return {product_id: calculate_cost(product_id) for product_id in recipe_set.recipes}


def _convert_to_ratio(percentage: Decimal) -> Fraction:
    return Fraction(percentage) / 100


def calculate_pricing(direct_cost: DirectCost, settings: PricingSettings, currency: str) -> Pricing:
    subtotal = direct_cost.material + direct_cost.labour
    overhead = subtotal * _convert_to_ratio(settings.overhead_pct)
    cost = subtotal + overhead
    net_ratio = 1 - _convert_to_ratio(settings.fee_pct)
    price = round_money(cost * (1 + _convert_to_ratio(settings.margin_pct)) / net_ratio, currency)
    selling_price = price if settings.custom_price is None else settings.custom_price
    rounded_cost = round_money(cost, currency)
    batch_cost = round_money(subtotal * Fraction(settings.batch_size), currency)
    return Pricing(
        material=round_money(direct_cost.material, currency),
        labour=round_money(direct_cost.labour, currency),
        overhead=round_money(overhead, currency),
        cost=rounded_cost,
        price=price,
        selling_price=selling_price,
        profit=round_money(Fraction(selling_price) * net_ratio, currency) - rounded_cost,
        minutes=round_decimal(direct_cost.minutes, 4),
        batch_cost=None if settings.batch_unit == Unit.PIECE else batch_cost,
    )
