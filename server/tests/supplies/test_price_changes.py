from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial

import pytest
import time_machine

from ourela.core.clock import get_now
from tests.support.pricing import create_older_supply, create_product, create_supply, get_pricing
from tests.support.sales import build_line, create_quote, get_quote


@pytest.fixture
def linen(member):
    return create_older_supply(member)


def update_supply(member, supply, **fields):
    return member.patch(f"/supplies/{supply['id']}", json=fields)


def test_new_purchase_reprices_product(member, linen):
    apron = create_product(member, linen)

    update_supply(member, linen, purchaseQty="3")

    assert get_pricing(member, apron)["cost"] == "38.50"


def test_new_purchase_does_not_change_sent_quote(member, linen):
    line = build_line("70.13", productId=create_product(member, linen)["id"])
    quote = create_quote(member, "sent", items=[line])

    update_supply(member, linen, purchaseQty="3")

    assert get_quote(member, quote) == quote


def test_change_from_metres_to_centimetres_keeps_product_line(member, linen):
    apron = create_product(member, linen)

    update_supply(member, linen, unit="cm", purchaseQty="200")

    assert get_pricing(member, apron)["cost"] == "46.75"


@pytest.mark.parametrize("fields", [{"unit": "g"}, {"unit": "g", "purchaseQty": "500"}])
def test_used_supply_cannot_change_dimension(member, linen, fields):
    create_product(member, linen)

    response = update_supply(member, linen, **fields)

    assert response.json()["code"] == "unit_in_use"


def test_unused_supply_can_change_dimension(member, linen):
    assert update_supply(member, linen, unit="g", purchaseQty="500").json()["unit"] == "g"


def test_change_that_overflows_product_price_is_rolled_back(member, linen):
    create_product(member, linen)

    response = update_supply(member, linen, purchaseQty="0.0001", purchasePrice="99999999")

    assert response.json()["code"] == "price_too_large"
    assert member.get(f"/supplies/{linen['id']}").json()["purchasePrice"] == "30.00"


def test_concurrent_changes_both_reprice_the_product(member, linen):
    silk = create_supply(member, name="Silk")
    lines = [{"supplyId": supply["id"], "qty": "2"} for supply in (linen, silk)]
    product = create_product(member, supplies=lines)

    with ThreadPoolExecutor() as executor:
        list(executor.map(partial(update_supply, member, purchasePrice="50"), (linen, silk)))

    assert get_pricing(member, product)["material"] == "100.00"


def test_history_records_purchases_but_not_renames(member, linen):
    update_supply(member, linen, purchasePrice="36")

    history = update_supply(member, linen, name="Irish linen").json()["history"]

    assert [entry["purchasePrice"] for entry in history] == ["36.00", "30.00"]


@pytest.mark.parametrize(
    ("fields", "expected_pct"),
    [
        ({"purchasePrice": "36"}, "20"),
        ({"purchaseQty": "3"}, "-33"),
        ({"unit": "cm", "purchaseQty": "100"}, "100"),
        ({"purchaseQty": "4", "purchasePrice": "60"}, None),
    ],
)
def test_price_change_compares_cost_per_unit(member, linen, fields, expected_pct):
    assert update_supply(member, linen, **fields).json()["priceChangePct"] == expected_pct


def test_price_change_is_hidden_after_30_days(member, linen):
    with time_machine.travel(get_now() - timedelta(days=31)):
        update_supply(member, linen, purchasePrice="36")

    assert member.get(f"/supplies/{linen['id']}").json()["priceChangePct"] is None


def test_preview_returns_the_new_price(member, linen):
    create_product(member, linen)

    response = member.get(f"/supplies/{linen['id']}/products?purchaseQty=3")

    assert response.json()["items"][0]["newPrice"] == "57.75"


def test_preview_does_not_change_the_stored_price(member, linen):
    apron = create_product(member, linen)

    member.get(f"/supplies/{linen['id']}/products?purchaseQty=3")

    assert get_pricing(member, apron)["price"] == "70.13"


def test_correction_on_the_same_day_replaces_the_entry(member, linen):
    update_supply(member, linen, purchasePrice="360")

    history = update_supply(member, linen, purchasePrice="36").json()["history"]

    assert [entry["purchasePrice"] for entry in history] == ["36.00", "30.00"]


@pytest.mark.parametrize(("price", "expected_pct"), [("36", "20"), ("30", None)])
def test_correction_is_compared_with_the_earlier_day(member, linen, price, expected_pct):
    update_supply(member, linen, purchasePrice="360")

    assert (
        update_supply(member, linen, purchasePrice=price).json()["priceChangePct"] == expected_pct
    )


def test_correction_of_a_new_supply_shows_no_trend(member):
    supply = create_supply(member, purchasePrice="3")

    assert update_supply(member, supply, purchasePrice="30").json()["priceChangePct"] is None


def test_undoing_a_typo_restores_the_earlier_trend(member, linen):
    with time_machine.travel(get_now() - timedelta(days=3)):
        update_supply(member, linen, purchasePrice="36")
    update_supply(member, linen, purchasePrice="3")

    assert update_supply(member, linen, purchasePrice="36").json()["priceChangePct"] == "20"


@pytest.mark.parametrize(("price", "expected"), [("36", "70.13"), ("30", None)])
def test_product_keeps_its_price_from_before_the_day(member, linen, price, expected):
    create_product(member, linen)
    update_supply(member, linen, purchasePrice="360")

    update_supply(member, linen, purchasePrice=price)

    assert member.get("/products").json()["items"][0]["previousPrice"] == expected


def test_own_edit_clears_the_previous_price(member, linen):
    apron = create_product(member, linen)
    update_supply(member, linen, purchasePrice="36")

    response = member.patch(f"/products/{apron['id']}", json={"marginPct": "60"})

    assert response.json()["previousPrice"] is None
