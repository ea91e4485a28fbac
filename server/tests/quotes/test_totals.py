from decimal import Decimal

import pytest

from tests.support.cases import load_cases
from tests.support.members import update_member
from tests.support.sales import (
    build_line,
    create_order,
    create_quote,
    get_order,
    get_quote,
    patch_order,
    post_quote,
    read_json,
    store_product,
)

CASES = pytest.mark.parametrize(
    "case", load_cases("business.json")["totals"], ids=lambda case: case["name"]
)


def read_amounts(values):
    return {name: Decimal(values[name]) for name in ("subtotal", "discount", "tax", "total")}


@CASES
@pytest.mark.parametrize("kind", ["quote", "order"])
def test_accepted_totals_match_case(member, database, case, kind):
    update_member(database, member, currency=case.get("currency", "USD"))
    items = [{"description": "Item", **item} for item in case["quote"]["items"]]
    quote = create_quote(member, "sent", **case["quote"] | {"items": items})
    pairs = zip(quote["items"], items, strict=True)
    body = {"selectedItemIds": [line["id"] for line, item in pairs if item.get("isSelected")]}

    order = read_json(member.post(f"/quotes/{quote['id']}/accept", json=body))

    sale = get_quote(member, quote) if kind == "quote" else order
    assert read_amounts(sale) == read_amounts(case["expected"])


def test_omitted_tax_is_zero_despite_a_default(member):
    read_json(member.patch("/me/atelier", json={"defaultTaxPct": "8.875"}))

    assert create_quote(member)["tax"] == "0.00"


def test_total_with_tax_past_the_limit_is_refused(member):
    response = post_quote(member, items=[build_line("99000000")], taxPct="5")

    assert response.json()["code"] == "total_too_large"


def test_order_total_follows_edited_shipping_and_tax(member):
    order = create_order(member, items=[build_line("200")])

    assert patch_order(member, order, shipping="20", taxPct="5").json()["total"] == "231.00"


@pytest.mark.parametrize("field", ["shipping", "taxPct"])
def test_delivered_order_keeps_its_total(member, field):
    order = create_order(member, "delivered")

    assert patch_order(member, order, **{field: "5"}).json()["code"] == "invalid_status"


@pytest.mark.parametrize(
    ("field", "expected_value"), [("unitCost", "46.75"), ("feePct", "6"), ("minutes", "22.5")]
)
def test_order_line_keeps_the_snapshot_of_its_quote(member, database, field, expected_value):
    product = store_product(database, member, fee_pct=6, minutes=22.5)
    quote = create_quote(member, "accepted", items=[build_line(productId=str(product.id))])

    assert get_order(member, {"id": quote["orderId"]})["items"][0][field] == expected_value


def test_duplicate_keeps_the_terms(member):
    terms = {"shipping": "5.00", "taxPct": "23", "isTaxIncluded": True, "isWholesale": True}
    quote = create_quote(member, **terms)

    duplicate = read_json(member.post(f"/quotes/{quote['id']}/duplicate"))

    assert terms.items() <= duplicate.items()
