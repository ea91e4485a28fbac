from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ourela.pricing.supplies.units import Unit, convert_quantity, is_convertible
from tests.support.cases import load_cases
from tests.support.pricing import APRON, create_supply

unit_pairs = st.sampled_from(
    [(source, target) for source in Unit for target in Unit if is_convertible(source, target)]
)


@pytest.mark.parametrize("case", load_cases("units.json"), ids=lambda case: case["unit"])
def test_conversion_is_exact(case):
    quantity = convert_quantity(Fraction(case["qty"]), case["unit"], case["targetUnit"])

    assert quantity == Fraction(case["expected"])


@given(st.fractions(0, 10**8), unit_pairs)
def test_conversion_there_and_back_keeps_the_quantity(quantity, units):
    assert convert_quantity(convert_quantity(quantity, *units), *reversed(units)) == quantity


@pytest.mark.parametrize("unit", list(Unit))
def test_supply_keeps_the_unit_of_its_purchase(member, unit):
    assert create_supply(member, unit=unit)["unit"] == unit


@pytest.mark.parametrize("unit", ["kg", "l"])
def test_line_needs_a_unit_for_a_supply_in_kilograms_or_litres(member, unit):
    lines = [{"supplyId": create_supply(member, unit=unit)["id"], "qty": "450"}]

    response = member.post("/products", json=APRON | {"supplies": lines})

    assert response.json()["code"] == "unit_required"
