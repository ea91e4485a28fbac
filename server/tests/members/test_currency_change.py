from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.pricing import create_older_supply, create_product, get_pricing
from tests.support.sales import create_quote, get_quote

TO_REAIS = {"fromCurrency": "USD", "toCurrency": "BRL", "rate": "5"}


@pytest.fixture
def linen(member):
    return create_older_supply(member, purchasePrice="30.50")


def get_supply(member, supply):
    return member.get(f"/supplies/{supply['id']}").json()


def test_conversion_covers_the_price_history(member, linen):
    member.patch(f"/supplies/{linen['id']}", json={"purchasePrice": "36"})

    member.post("/me/currency", json=TO_REAIS)

    history = get_supply(member, linen)["history"]
    assert [entry["purchasePrice"] for entry in history] == ["180.00", "152.50"]


@pytest.mark.parametrize("field", ["hourlyRate", "customPrice", "wholesalePrice"])
def test_conversion_covers_the_amounts_of_a_product(member, field):
    product = create_product(member, **{field: "20"})

    member.post("/me/currency", json=TO_REAIS)

    assert member.get(f"/products/{product['id']}").json()[field] == "100.00"


@pytest.mark.parametrize(
    "field", ["hourlyRate", "monthlyPay", "monthlyBills", "monthlySupplySpending"]
)
def test_conversion_covers_the_defaults(member, field):
    member.patch("/me/pricing-defaults", json={field: "20"})

    member.post("/me/currency", json=TO_REAIS)

    assert member.get("/me/pricing-defaults").json()[field] == "100.00"


def test_conversion_reprices_the_products(member, linen):
    apron = create_product(member, linen)

    member.post("/me/currency", json=TO_REAIS)

    assert get_pricing(member, apron)["material"] == "114.38"


def test_concurrent_conversions_apply_once(member, linen):
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: member.post("/me/currency", json=TO_REAIS), range(3)))

    assert get_supply(member, linen)["purchasePrice"] == "152.50"


def test_conversion_from_another_currency_is_stale(member):
    member.post("/me/currency", json=TO_REAIS)

    assert member.post("/me/currency", json=TO_REAIS).status_code == 409


def test_edit_from_before_the_conversion_is_stale(member, linen):
    member.post("/me/currency", json=TO_REAIS)

    body = {"purchasePrice": "31", "version": linen["version"]}
    assert member.patch(f"/supplies/{linen['id']}", json=body).status_code == 409


def test_conversion_that_overflows_changes_nothing(member, linen):
    member.post("/me/currency", json=TO_REAIS | {"rate": "99999999"})

    assert member.get("/me").json()["currency"] == "USD"


def test_conversion_leaves_quotes(member):
    quote = create_quote(member, "sent")

    member.post("/me/currency", json=TO_REAIS)

    assert get_quote(member, quote) == quote


def test_conversion_leaves_other_members(other_member, member, linen):
    other_member.post("/me/currency", json=TO_REAIS)

    assert get_supply(member, linen)["history"][0]["purchasePrice"] == "30.50"


@pytest.mark.parametrize(("currency", "expected"), [("EUR", "30.50"), ("JPY", "31.00")])
def test_profile_update_keeps_the_numbers_in_the_new_decimals(member, linen, currency, expected):
    member.patch("/me", json={"currency": currency})

    assert get_supply(member, linen)["purchasePrice"] == expected


def test_price_with_decimals_is_refused_in_yen(member, linen):
    member.patch("/me", json={"currency": "JPY"})

    response = member.patch(f"/supplies/{linen['id']}", json={"purchasePrice": "30.50"})

    assert list(response.json()["fields"]) == ["purchasePrice"]


def test_sample_is_a_supply(member, linen):
    assert member.get("/me/currency/sample").json() == {"name": "Linen", "amount": "30.50"}


def test_sample_is_null_without_supplies_and_products(member):
    assert member.get("/me/currency/sample").json() is None
