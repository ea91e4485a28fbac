from uuid import uuid4

import pytest

from tests.support.pricing import create_product, create_supply, post_import
from tests.support.sales import (
    build_line,
    create_order,
    create_quote,
    patch_order,
    post_payment,
    run_concurrently,
)

# For each resource, its factory and a text field.
RESOURCES = {
    "supplies": (create_supply, "name"),
    "products": (create_product, "name"),
    "quotes": (create_quote, "clientName"),
    "orders": (create_order, "clientName"),
}


@pytest.fixture(params=RESOURCES)
def rename_record(request, member):
    """Create a record, and return a function that renames it."""
    create_record, field = RESOURCES[request.param]
    path = f"/{request.param}/{create_record(member)['id']}"
    return lambda name, **fields: member.patch(path, json=({field: name} if name else {}) | fields)


def test_edit_increments_the_version(rename_record):
    assert rename_record("First", version=1).json()["version"] == 2


def test_edit_of_an_older_version_is_stale(rename_record):
    rename_record("First")

    assert rename_record("Second", version=1).json()["code"] == "stale"


def test_edit_without_a_version_is_applied(rename_record):
    rename_record("First")

    assert rename_record("Second").status_code == 200


def test_edit_without_changes_keeps_the_version(rename_record):
    assert rename_record(None, version=1).json()["version"] == 1


def test_one_of_two_concurrent_edits_is_applied(rename_record):
    responses = run_concurrently(
        lambda: rename_record("First", version=1), lambda: rename_record("Second", version=1)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_repricing_keeps_the_product_version(member):
    linen = create_supply(member)
    apron = create_product(member, linen)

    member.patch(f"/supplies/{linen['id']}", json={"purchasePrice": "36"})

    assert member.get(f"/products/{apron['id']}").json()["version"] == 1


def test_payment_keeps_the_order_version(member):
    assert post_payment(member, create_order(member), "10").json()["version"] == 1


def test_import_increments_the_supply_version(member):
    linen = create_supply(member)

    post_import(member, "Name,Price\nLinen,36\n")

    assert member.get(f"/supplies/{linen['id']}").json()["version"] == 2


def test_new_line_keeps_its_client_generated_id(member):
    line_id = str(uuid4())

    order = patch_order(member, create_order(member), items=[build_line(id=line_id)]).json()

    assert order["items"][0]["id"] == line_id


def test_new_line_does_not_take_the_id_of_another_orders_line(member, other_member):
    [other_line] = create_order(other_member)["items"]

    [line] = create_order(member, items=[other_line])["items"]

    assert line["id"] != other_line["id"]
