from decimal import Decimal

import pytest

from ourela.plans.models import Module
from tests.support.members import create_member
from tests.support.sales import (
    build_line,
    create_quote,
    get_order,
    get_quote,
    post_quote,
    store_product,
)


@pytest.fixture
def product(database, member):
    return store_product(database, member, fee_pct=Decimal("6.5"))


@pytest.fixture
def items(product):
    return [build_line("70.13", productId=str(product.id))]


def test_line_takes_snapshot_of_cost_and_fee(member, items):
    [line] = create_quote(member, items=items)["items"]

    assert line.items() >= {"unitCost": "46.75", "feePct": "6.5"}.items()


def test_saving_a_draft_keeps_its_snapshot(member, database, product, items):
    quote = create_quote(member, items=items)
    product.cost = Decimal("38.50")
    database.commit()

    saved_quote = member.patch(f"/quotes/{quote['id']}", json={"items": quote["items"]}).json()

    assert saved_quote["items"][0]["unitCost"] == "46.75"


def test_duplicate_takes_current_cost_and_keeps_price(member, database, product, items):
    quote = create_quote(member, items=items)
    product.cost = Decimal("38.50")
    database.commit()

    [line] = member.post(f"/quotes/{quote['id']}/duplicate").json()["items"]

    assert line.items() >= {"unitCost": "38.50", "unitPrice": "70.13"}.items()


def test_draft_can_be_saved_after_its_product_is_deleted(member, database, product, items):
    quote = create_quote(member, items=items)
    database.delete(product)
    database.commit()

    assert member.patch(f"/quotes/{quote['id']}", json={"items": quote["items"]}).is_success


def test_renaming_and_deleting_product_changes_no_record(member, database, product, items):
    quote = create_quote(member, "accepted", items=items)

    def read_records():
        order = get_order(member, {"id": quote["orderId"]})
        return (
            [line | {"productId": None} for line in get_quote(member, quote)["items"]],
            member.get(f"/quotes/{quote['id']}/document").text,
            [line | {"productId": None} for line in order["items"]],
        )

    expected_records = read_records()
    product.name = "Apron"
    database.commit()
    database.delete(product)
    database.commit()

    assert read_records() == expected_records


def test_line_cannot_refer_to_another_members_product(other_member, items):
    assert post_quote(other_member, items=items).json()["code"] == "product_not_found"


def test_id_of_another_members_line_does_not_expose_its_cost(member, other_member, items):
    [line] = create_quote(member, items=items)["items"]

    [own_line] = create_quote(other_member, items=[build_line(id=line["id"])])["items"]

    assert own_line["unitCost"] is None


def test_product_line_needs_pricing_module(client, database):
    member = create_member(client, database, modules=[Module.QUOTES])
    items = [build_line(productId=str(store_product(database, member).id))]

    assert post_quote(member, items=items).json()["code"] == "module_locked"
