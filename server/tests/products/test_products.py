from uuid import uuid4

import pytest
from sqlmodel import select

from ourela.pricing.supplies.models import Supply
from tests.support.pricing import APRON, create_product, create_supply, list_names, post_import
from tests.support.uploads import upload_photo


@pytest.fixture
def linen(member):
    return create_supply(member)


def test_update_of_one_setting_keeps_lines_and_reprices(member, linen):
    apron = create_product(member, linen)

    updated = member.patch(f"/products/{apron['id']}", json={"hourlyRate": "30"}).json()

    assert updated["pricing"]["cost"] == "57.75"


def test_product_holds_200_supplies(database, member):
    rows = [f"Supply {index},m,1,9" for index in range(200)]
    post_import(member, "\n".join(["Name,Unit,Quantity,Price", *rows]))
    lines = [{"supplyId": str(id_), "qty": "1"} for id_ in database.exec(select(Supply.id))]

    assert len(create_product(member, supplies=lines)["supplies"]) == 200


def test_update_replaces_lines_in_the_given_order(member, linen):
    apron = create_product(member, linen)
    supplies = [create_supply(member, name="Silk"), linen]
    lines = [{"supplyId": supply["id"], "qty": "1"} for supply in supplies]

    updated = member.patch(f"/products/{apron['id']}", json={"supplies": lines}).json()

    assert [line["supply"]["name"] for line in updated["supplies"]] == ["Silk", "Linen"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", ""),
        ("labourMinutes", -1),
        ("labourMinutes", 10**12),
        ("overheadPct", "100.01"),
        ("marginPct", "501"),
        ("wastePct", "101"),
        ("feePct", "51"),
        ("batchSize", 0),
        ("customPrice", "-1"),
        ("supplies", [{"supplyId": str(uuid4()), "qty": "1"}] * 201),
    ],
)
def test_create_reports_invalid_input_at_its_field(member, field, value):
    response = member.post("/products", json=APRON | {field: value})

    assert list(response.json()["fields"]) == [field]


@pytest.mark.parametrize(
    ("units", "expected_code"), [(["g"], "unit_mismatch"), (["m", "cm"], "supply_repeated")]
)
def test_create_rejects_invalid_lines(member, linen, units, expected_code):
    lines = [{"supplyId": linen["id"], "qty": "1", "unit": unit} for unit in units]

    response = member.post("/products", json=APRON | {"supplies": lines})

    assert response.json()["code"] == expected_code


def test_repeated_create_stores_one_product(member, linen):
    product_id = str(uuid4())

    create_product(member, linen, id=product_id)
    create_product(member, linen, id=product_id)

    assert list_names(member, "/products") == ["Linen apron"]


def test_duplicate_copies_everything_but_id_and_name(member, linen):
    apron = create_product(member, linen, photoId=upload_photo(member)["id"], customPrice="60")

    copy = member.post(f"/products/{apron['id']}/duplicate").json()

    assert copy == apron | {"id": copy["id"], "name": "Linen apron (copy)"}


def test_supply_of_a_deleted_product_can_be_deleted(member, linen):
    member.delete(f"/products/{create_product(member, linen)['id']}")

    assert member.delete(f"/supplies/{linen['id']}").status_code == 204


def test_product_cannot_use_supply_of_another_member(other_member, linen):
    lines = [{"supplyId": linen["id"], "qty": "1"}]

    response = other_member.post("/products", json=APRON | {"supplies": lines})

    assert response.json()["code"] == "supply_not_found"


def test_product_cannot_use_photo_of_another_member(member, other_member):
    response = member.post("/products", json=APRON | {"photoId": upload_photo(other_member)["id"]})

    assert response.json()["code"] == "upload_not_found"
