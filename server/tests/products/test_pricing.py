from dataclasses import replace
from decimal import Decimal
from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ourela.core.money import round_money
from ourela.pricing.products.formula import PricingLine, PricingSettings, calculate_pricing
from ourela.pricing.supplies.units import Unit
from tests.support.cases import load_cases
from tests.support.pricing import create_product, create_supply

amounts = st.decimals(0, 10_000, places=2)
quantities = st.decimals(Decimal("0.0001"), 1000, places=4)
metres = st.just(Unit.METRE)
lines = st.builds(PricingLine, quantities, metres, metres, quantities, amounts)
basic_settings = st.builds(
    PricingSettings,
    labour_minutes=st.integers(0, 6000),
    hourly_rate=amounts,
    overhead_pct=st.decimals(0, 100, places=2),
    margin_pct=st.decimals(0, 500, places=2),
)
full_settings = st.builds(
    replace,
    basic_settings,
    batch_size=st.integers(1, 500),
    waste_pct=st.decimals(0, 100, places=2),
    fee_pct=st.decimals(0, 50, places=2),
)


def create_case_line(member, name, line):
    purchase = {key: line[key] for key in ("purchaseQty", "purchasePrice")}
    supply = create_supply(member, name=name, unit=line["supplyUnit"], **purchase)
    return {"supplyId": supply["id"], "qty": line["qty"], "unit": line["unit"]}


@pytest.mark.parametrize(
    "case", load_cases("pricing.json")["products"], ids=lambda case: case["name"]
)
def test_product_has_expected_pricing(member, case):
    supplies = [
        create_case_line(member, f"Supply {index}", line)
        for index, line in enumerate(case["input"]["supplies"])
    ]

    product = create_product(member, **case["input"] | {"supplies": supplies})

    assert product["pricing"] == case["expected"]


@given(lines, full_settings, amounts, amounts)
def test_price_never_falls_when_a_cost_rises(line, settings, supply_rise, rate_rise):
    raised_line = replace(line, purchase_price=line.purchase_price + supply_rise)
    raised_settings = replace(settings, hourly_rate=settings.hourly_rate + rate_rise)

    raised_price = calculate_pricing([raised_line], raised_settings, "USD").price

    assert raised_price >= calculate_pricing([line], settings, "USD").price


@given(lines, full_settings)
def test_metres_and_centimetres_give_the_same_pricing(line, settings):
    in_centimetres = replace(line, qty=line.qty * 100, unit=Unit.CENTIMETRE)

    assert calculate_pricing([in_centimetres], settings, "USD") == calculate_pricing(
        [line], settings, "USD"
    )


@given(st.lists(lines, max_size=5), basic_settings)
def test_default_values_give_the_basic_formula(product_lines, settings):
    material = sum(
        Fraction(line.qty) * Fraction(line.purchase_price) / Fraction(line.purchase_qty)
        for line in product_lines
    )
    labour = Fraction(settings.labour_minutes, 60) * Fraction(settings.hourly_rate)
    cost = (material + labour) * (1 + Fraction(settings.overhead_pct) / 100)
    expected_price = round_money(cost * (1 + Fraction(settings.margin_pct) / 100), "USD")

    assert calculate_pricing(product_lines, settings, "USD").price == expected_price
