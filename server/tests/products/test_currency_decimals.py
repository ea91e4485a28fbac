from decimal import Decimal

import pytest

from ourela.core.money import format_money
from tests.support.pricing import create_product, create_supply

HALF_YEN_LINE = {"description": "Ribbon", "qty": "1.5", "unitPrice": "333"}


@pytest.fixture
def yen_member(member):
    member.patch("/me", json={"currency": "JPY"})
    return member


@pytest.mark.parametrize(
    ("currency", "expected"),
    [("JPY", 0), ("KRW", 0), ("CLP", 0), ("COP", 0), ("KWD", 2), ("BRL", 2)],
)
def test_profile_has_the_decimals_of_its_currency(member, currency, expected):
    assert member.patch("/me", json={"currency": currency}).json()["currencyDecimals"] == expected


@pytest.mark.parametrize(("currency", "expected"), [("JPY", "¥2,714"), ("KWD", "KWD2,714.00")])
def test_format_money_shows_at_most_two_decimals(currency, expected):
    assert format_money(Decimal("2714.00"), currency, "en-US") == expected


def test_quote_rounds_each_line_to_whole_yen(yen_member):
    quote = yen_member.post("/quotes", json={"items": [HALF_YEN_LINE] * 2}).json()

    assert quote["total"] == "1000.00"


def test_quote_rounds_its_deposit_to_whole_yen(yen_member):
    body = {"items": [HALF_YEN_LINE], "depositPct": "33.3"}

    assert yen_member.post("/quotes", json=body).json()["deposit"] == "167.00"


def test_quote_rejects_a_price_with_decimals_in_yen(yen_member):
    response = yen_member.post("/quotes", json={"items": [HALF_YEN_LINE | {"unitPrice": "1.5"}]})

    assert list(response.json()["fields"]) == ["items.0.unitPrice"]


def test_product_line_has_no_cost_in_a_quote_of_another_currency(member):
    quote = member.post("/quotes", json={}).json()
    member.patch("/me", json={"currency": "JPY"})
    product = create_product(member, create_supply(member))
    line = HALF_YEN_LINE | {"productId": product["id"]}

    items = member.patch(f"/quotes/{quote['id']}", json={"items": [line]}).json()["items"]

    assert items[0]["unitCost"] is None
