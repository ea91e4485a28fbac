from itertools import product
from uuid import uuid4

import pytest

from tests.support.sales import (
    build_line,
    create_order,
    create_quote,
    get_order,
    get_quote,
    list_client_names,
    patch_order,
    post_payment,
    read_json,
    store_product,
)
from tests.support.uploads import upload_photo

ALLOWED_CHANGES = {
    "received": {"in_production", "cancelled"},
    "in_production": {"ready", "cancelled"},
    "ready": {"delivered", "cancelled"},
    "delivered": set(),
    "cancelled": set(),
}


@pytest.mark.parametrize(("current", "requested"), list(product(ALLOWED_CHANGES, repeat=2)))
def test_status_change_follows_state_machine(member, current, requested):
    order = create_order(member, current)
    is_allowed = requested == current or requested in ALLOWED_CHANGES[current]

    response = patch_order(member, order, status=requested)

    assert response.status_code == (200 if is_allowed else 422)
    assert get_order(member, order)["status"] == (requested if is_allowed else current)


@pytest.mark.parametrize(
    ("current", "expected_status"),
    [
        ("in_production", "received"),
        ("ready", "in_production"),
        *((status, status) for status in ("received", "delivered", "cancelled")),
    ],
)
def test_undo_status_reverts_only_in_production_and_ready(member, current, expected_status):
    order = create_order(member, current)

    member.post(f"/orders/{order['id']}/undo-status")

    assert get_order(member, order)["status"] == expected_status


def test_repeated_undo_with_a_version_reverts_one_step(member):
    order = create_order(member, "ready")

    for _ in range(2):
        member.post(f"/orders/{order['id']}/undo-status", json={"version": order["version"]})

    assert get_order(member, order)["status"] == "in_production"


def test_product_line_takes_the_products_photo(member, database):
    photo = upload_photo(member)
    product_id = store_product(database, member, photo_id=photo["id"]).id

    [line] = create_order(member, items=[build_line(productId=str(product_id))])["items"]

    assert line["photoUrl"] == photo["url"]


def test_repeated_create_stores_one_order(member):
    order_id = str(uuid4())

    create_order(member, id=order_id)
    create_order(member, id=order_id)

    assert list_client_names(member, "/orders") == ["Helena"]


def test_editing_items_leaves_quote_unchanged(member):
    quote = create_quote(member, "accepted")
    order = get_order(member, {"id": quote["orderId"]})

    read_json(patch_order(member, order, items=[*order["items"], build_line("35")]))

    assert get_quote(member, quote) == quote


@pytest.mark.parametrize(
    ("price", "expected_code"), [("150", None), ("149.99", "total_below_paid")]
)
def test_total_stays_at_or_above_paid(member, price, expected_code):
    order = create_order(member)
    post_payment(member, order, "150")

    assert patch_order(member, order, items=[build_line(price)]).json().get("code") == expected_code


@pytest.mark.parametrize("status", ["delivered", "cancelled"])
def test_items_of_final_order_cannot_change(member, status):
    response = patch_order(member, create_order(member, status), items=[build_line()])

    assert response.json()["code"] == "invalid_status"


@pytest.mark.parametrize(
    "fields", [{"items": []}, {"dueDate": None}, {"clientName": " "}, {"status": "lost"}], ids=str
)
def test_invalid_update_is_reported_at_its_field(member, fields):
    response = patch_order(member, create_order(member), **fields)

    assert response.json()["fields"].keys() == fields.keys()


def test_order_without_quote_or_payment_can_be_deleted(member):
    member.delete(f"/orders/{create_order(member)['id']}")

    assert list_client_names(member, "/orders") == []


def test_order_with_payment_cannot_be_deleted(member):
    order = create_order(member)
    post_payment(member, order, "10")

    assert member.delete(f"/orders/{order['id']}").json()["code"] == "order_not_deletable"


def test_order_with_voided_payment_cannot_be_deleted(member):
    order = create_order(member)
    [payment] = post_payment(member, order, "10").json()["payments"]
    member.post(f"/orders/{order['id']}/payments/{payment['id']}/void")

    assert member.delete(f"/orders/{order['id']}").json()["code"] == "order_not_deletable"


def test_order_from_quote_cannot_be_deleted(member):
    order_id = create_quote(member, "accepted")["orderId"]

    assert member.delete(f"/orders/{order_id}").json()["code"] == "order_not_deletable"
