from uuid import uuid4

import pytest

from tests.support.pricing import LINEN, create_product, create_supply, list_names


def test_create_stores_supply(member):
    create_supply(member, category="Fabric")

    [supply] = member.get("/supplies").json()["items"]

    assert supply.items() >= (LINEN | {"category": "Fabric"}).items()


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"name": "x" * 81}, "name"),
        ({"name": "a\x07b"}, "name"),
        ({"unit": "yard"}, "unit"),
        ({"purchaseQty": "0"}, "purchaseQty"),
        ({"purchaseQty": "0.00001"}, "purchaseQty"),
        ({"purchasePrice": "-1"}, "purchasePrice"),
        ({"purchasePrice": "NaN"}, "purchasePrice"),
        ({"purchasePrice": "100000000"}, "purchasePrice"),
    ],
)
def test_create_reports_invalid_input_at_its_field(member, fields, expected_field):
    response = member.post("/supplies", json=LINEN | fields)

    assert list(response.json()["fields"]) == [expected_field]


def test_create_rejects_name_differing_only_in_case_and_spaces(member):
    create_supply(member)

    response = member.post("/supplies", json=LINEN | {"name": " LINEN "})

    assert response.json()["code"] == "name_taken"


def test_update_rejects_name_of_another_supply(member):
    create_supply(member)
    silk = create_supply(member, name="Silk")

    response = member.patch(f"/supplies/{silk['id']}", json={"name": "linen"})

    assert response.json()["code"] == "name_taken"


def test_repeated_create_stores_one_supply(member):
    supply_id = str(uuid4())

    create_supply(member, id=supply_id)
    create_supply(member, id=supply_id)

    assert list_names(member, "/supplies") == ["Linen"]


def test_delete_removes_unused_supply(member):
    member.delete(f"/supplies/{create_supply(member)['id']}")

    assert list_names(member, "/supplies") == []


def test_delete_of_used_supply_names_its_products(member):
    linen = create_supply(member)
    create_product(member, linen)
    create_product(member, linen, name="Market tote")

    response = member.delete(f"/supplies/{linen['id']}")

    assert response.json()["code"] == "supply_in_use"
    assert "Linen apron and Market tote" in response.json()["message"]


def test_create_with_id_of_another_member_is_a_conflict(member, other_member):
    linen = create_supply(other_member)

    assert member.post("/supplies", json=LINEN | {"id": linen["id"]}).status_code == 409


def test_category_in_another_case_takes_the_stored_spelling(member):
    create_supply(member, category="Fabric")

    assert create_supply(member, name="Silk", category="fabric")["category"] == "Fabric"
