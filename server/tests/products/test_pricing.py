from decimal import Decimal
from uuid import uuid4

import pytest

from tests.support.cases import load_cases
from tests.support.pricing import build_component, create_product, create_supply


def create_case_line(member, line):
    purchase = {key: line[key] for key in ("purchaseQty", "purchasePrice")}
    supply = create_supply(member, name=str(uuid4()), unit=line["supplyUnit"], **purchase)
    return {"supplyId": supply["id"], "qty": line["qty"], "unit": line["unit"]}


def create_case_product(member, product):
    supplies = [create_case_line(member, line) for line in product["supplies"]]
    components = [
        build_component(
            create_case_product(member, line["product"]), line["qty"], unit=line["unit"]
        )
        for line in product.get("components", [])
    ]
    return create_product(member, **product | {"supplies": supplies, "components": components})


@pytest.mark.parametrize(
    "case", load_cases("pricing.json")["products"], ids=lambda case: case["name"]
)
def test_product_has_expected_pricing(member, case):
    assert create_case_product(member, case["input"])["pricing"] == case["expected"]


@pytest.mark.parametrize(
    "case", load_cases("business.json")["pricing"], ids=lambda case: case["name"]
)
def test_units_components_and_currencies_give_expected_pricing(member, case):
    member.patch("/me", json={"currency": case.get("currency", "USD")})

    pricing = create_case_product(member, case["product"])["pricing"]

    expected = {name: Decimal(amount) for name, amount in case["expected"].items()}
    assert {name: Decimal(pricing[name]) for name in expected} == expected
