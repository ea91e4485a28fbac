from dataclasses import replace
from decimal import Decimal
from fractions import Fraction
from uuid import uuid4

from hypothesis import given
from hypothesis import strategies as st

from ourela.core.money import round_money
from ourela.pricing.products.formula import calculate_direct_costs, calculate_pricing
from ourela.pricing.products.recipes import PricingSettings, Recipe, RecipeSet

SUPPLY_ID, COMPONENT_ID, PRODUCT_ID = uuid4(), uuid4(), uuid4()

amounts = st.decimals(0, 10_000, places=2)
unit_costs = amounts.map(Fraction)
quantities = st.decimals(Decimal("0.0001"), 1000, places=4).map(Fraction)
percentages = st.decimals(0, 100, places=2)
basic_settings = st.builds(
    PricingSettings,
    labour_minutes=st.integers(0, 6000),
    hourly_rate=amounts,
    overhead_pct=percentages,
    margin_pct=st.decimals(0, 500, places=2),
)
full_settings = st.builds(
    replace,
    basic_settings,
    batch_size=st.integers(1, 500).map(Decimal),
    waste_pct=percentages,
    fee_pct=st.decimals(0, 50, places=2),
)
components = st.builds(
    Recipe, st.just("Blend"), full_settings, st.fixed_dictionaries({SUPPLY_ID: quantities})
)


def calculate_price(settings, qty, unit_cost):
    recipes = {PRODUCT_ID: Recipe("Apron", settings, {SUPPLY_ID: qty})}
    direct_cost = calculate_direct_costs(RecipeSet(recipes, {SUPPLY_ID: unit_cost}))[PRODUCT_ID]
    return calculate_pricing(direct_cost, settings, "USD").price


def calculate_nested_costs(settings, component, qty):
    recipes = {
        PRODUCT_ID: Recipe("Candle", settings, components={COMPONENT_ID: qty}),
        COMPONENT_ID: component,
    }
    return calculate_direct_costs(RecipeSet(recipes, {SUPPLY_ID: Fraction(7, 3)}))


@given(full_settings, quantities, unit_costs, unit_costs, amounts)
def test_price_never_falls_when_a_cost_rises(settings, qty, unit_cost, supply_rise, rate_rise):
    raised_settings = replace(settings, hourly_rate=settings.hourly_rate + rate_rise)

    raised_price = calculate_price(raised_settings, qty, unit_cost + supply_rise)

    assert raised_price >= calculate_price(settings, qty, unit_cost)


@given(basic_settings, quantities, unit_costs)
def test_default_values_give_the_basic_formula(settings, qty, unit_cost):
    labour = Fraction(settings.labour_minutes, 60) * Fraction(settings.hourly_rate)
    cost = (qty * unit_cost + labour) * (1 + Fraction(settings.overhead_pct) / 100)
    expected_price = round_money(cost * (1 + Fraction(settings.margin_pct) / 100), "USD")

    assert calculate_price(settings, qty, unit_cost) == expected_price


@given(basic_settings, components)
def test_one_component_alone_costs_what_the_component_does(settings, component):
    costs = calculate_nested_costs(replace(settings, labour_minutes=0), component, Fraction(1))

    assert costs[PRODUCT_ID] == costs[COMPONENT_ID]


@given(full_settings, components, quantities)
def test_overhead_margin_and_fee_of_a_component_are_ignored(settings, component, qty):
    plain_settings = replace(component.settings, overhead_pct=0, margin_pct=0, fee_pct=0)

    costs = calculate_nested_costs(settings, replace(component, settings=plain_settings), qty)

    assert costs == calculate_nested_costs(settings, component, qty)


@given(full_settings, components, quantities)
def test_waste_never_changes_labour(settings, component, qty):
    without_waste = calculate_nested_costs(replace(settings, waste_pct=0), component, qty)

    costs = calculate_nested_costs(settings, component, qty)

    assert costs[PRODUCT_ID].labour == without_waste[PRODUCT_ID].labour


@given(full_settings, components, quantities)
def test_waste_applies_to_the_material_of_a_component(settings, component, qty):
    costs = calculate_nested_costs(settings, component, qty)

    factor = qty * (1 + Fraction(settings.waste_pct) / 100) / Fraction(settings.batch_size)
    assert costs[PRODUCT_ID].material == costs[COMPONENT_ID].material * factor
