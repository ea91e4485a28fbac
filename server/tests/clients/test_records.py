from io import BytesIO
from uuid import UUID, uuid4
from zipfile import ZipFile

import pytest
from sqlmodel import select

from ourela.clients.models import ClientPhoto, MeasurementSet
from ourela.plans.models import Module
from tests.support.clients import create_client, get_client, list_history, put_measurements
from tests.support.members import create_member
from tests.support.sales import (
    build_line,
    create_order,
    create_quote,
    get_order,
    get_quote,
    list_client_names,
    post_payment,
    read_json,
    store_product,
)
from tests.support.uploads import upload_photo


def merge_clients(member, target_id, source_id):
    return member.post(f"/clients/{target_id}/merge", json={"sourceId": source_id})


def test_repeated_create_stores_one_client(member):
    client_id = str(uuid4())

    create_client(member, id=client_id)
    create_client(member, id=client_id)

    assert list_client_names(member, "/clients") == ["Beatriz Lima"]


def test_stale_edit_is_refused(member):
    path = f"/clients/{create_client(member)['id']}"
    member.patch(path, json={"notes": "First", "version": 1})

    assert member.patch(path, json={"notes": "Second", "version": 1}).json()["code"] == "stale"


def test_rename_leaves_the_name_on_her_quote(member):
    quote = create_quote(member, clientName="Bia")

    read_json(member.patch(f"/clients/{quote['clientId']}", json={"clientName": "Beatriz"}))

    assert get_quote(member, quote)["clientName"] == "Bia"


def test_photo_of_another_member_is_refused(member, other_member):
    body = {"clientName": "Bia", "photoIds": [upload_photo(other_member)["id"]]}

    assert member.post("/clients", json=body).json()["code"] == "upload_not_found"


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({}, ["Zélia", "Ana", "Álvaro"]),
        ({"sort": "name"}, ["Álvaro", "Ana", "Zélia"]),
        ({"q": "zelia"}, ["Zélia"]),
    ],
)
def test_list_sorts_and_searches(member, parameters, expected_names):
    clients = [create_client(member, clientName=name) for name in ("Zélia", "Álvaro", "Ana")]
    create_quote(member, clientId=clients[0]["id"])

    assert list_client_names(member, "/clients", **parameters) == expected_names


@pytest.mark.parametrize(
    ("field", "expected_amount"), [("orderedAmount", "200.00"), ("owedAmount", "150.00")]
)
def test_amounts_leave_out_cancelled_orders(member, field, expected_amount):
    order = create_order(member, items=[build_line("200")])
    post_payment(member, order, "50")
    create_order(member, "cancelled", clientId=order["clientId"])

    assert get_client(member, order["clientId"])[field] == expected_amount


@pytest.mark.parametrize(
    ("modules", "expected_statuses"),
    [
        ({Module.QUOTES, Module.ORDERS}, ["draft", "received"]),
        ({Module.QUOTES}, ["draft", "accepted"]),
    ],
)
def test_history_shows_the_modules_of_the_plan(client, database, modules, expected_statuses):
    member = create_member(client, database, modules=modules)
    client_id = create_quote(member, "accepted")["clientId"]
    create_quote(member, clientId=client_id)

    assert [entry["status"] for entry in list_history(member, client_id)] == expected_statuses


def test_history_continues_from_its_cursor(member):
    quote = create_quote(member)
    create_order(member, clientId=quote["clientId"])
    cursor = member.get(f"/clients/{quote['clientId']}/history?limit=1").json()["nextCursor"]

    entries = list_history(member, quote["clientId"], cursor=cursor)

    assert [entry["id"] for entry in entries] == [quote["id"]]


def test_amounts_are_hidden_without_orders(client, database):
    member = create_member(client, database, modules={Module.QUOTES})
    client_id = create_quote(member, "accepted")["clientId"]

    assert get_client(member, client_id)["owedAmount"] is None


def test_deletion_keeps_her_order(member):
    order = create_order(member)

    member.delete(f"/clients/{order['clientId']}")

    assert get_order(member, order) == order | {"clientId": None}


@pytest.mark.parametrize("model", [ClientPhoto, MeasurementSet])
def test_deletion_removes_her_records(member, database, model):
    client_id = create_client(member, photoIds=[upload_photo(member)["id"]])["id"]
    read_json(put_measurements(member, client_id, {"Waist": "70"}))

    member.delete(f"/clients/{client_id}")

    assert database.exec(select(model)).all() == []


def test_merge_keeps_the_texts_of_both(member):
    target = create_client(member, clientContact="bia@example.com", notes="Nickel")
    source = create_client(member, clientName="Bia", clientContact="555 0142", notes="March")

    merged = read_json(merge_clients(member, target["id"], source["id"]))

    assert merged["notes"] == "Nickel\n\nMarch\n\nBia · 555 0142"


@pytest.mark.parametrize("field", ["photos", "measurementSets"])
def test_merge_keeps_the_records_of_both(member, field):
    client_ids = [create_client(member, photoIds=[upload_photo(member)["id"]])["id"] for _ in "ab"]
    for client_id in client_ids:
        put_measurements(member, client_id, {"Waist": "70"})

    assert len(read_json(merge_clients(member, *client_ids))[field]) == 2


def test_merge_changes_only_the_client_id_of_a_sale(member):
    target_id = create_client(member)["id"]
    order = create_order(member)

    merge_clients(member, target_id, order["clientId"])

    assert get_order(member, order) == order | {"clientId": target_id}


def test_merge_with_herself_is_refused(member):
    client_id = create_client(member)["id"]

    assert merge_clients(member, client_id, client_id).status_code == 422


@pytest.mark.parametrize("order_ids", [list, reversed])
def test_merge_with_the_client_of_another_member_is_refused(member, other_member, order_ids):
    client_ids = [create_client(member)["id"], create_client(other_member)["id"]]

    assert merge_clients(member, *order_ids(client_ids)).status_code == 404


def test_history_shows_the_photo_of_a_line(member, database):
    photo = upload_photo(member)
    product = store_product(database, member, photo_id=UUID(photo["id"]))
    order = create_order(member, items=[build_line(), build_line(productId=str(product.id))])

    assert list_history(member, order["clientId"])[0]["photoUrl"] == photo["url"]


def test_export_holds_her_measurements(member):
    put_measurements(member, create_client(member)["id"], {"Waist": "70"})

    archive = ZipFile(BytesIO(member.get("/me/export").content))

    assert b"Waist" in archive.read("measurement_sets.json")
