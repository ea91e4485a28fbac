from uuid import uuid4

import pytest

from tests.support.clients import create_client, get_client, put_measurements
from tests.support.sales import (
    create_order,
    create_quote,
    get_date,
    list_client_names,
    patch_order,
    post_order,
    post_quote,
    read_json,
)


def patch_quote(member, quote, **fields):
    return read_json(member.patch(f"/quotes/{quote['id']}", json=fields))


@pytest.mark.parametrize("create_sale", [create_quote, create_order])
def test_typed_name_creates_a_client(member, create_sale):
    sale = create_sale(member, clientName="Helena", clientContact="helena@example.com")

    assert get_client(member, sale["clientId"])["clientContact"] == "helena@example.com"


def test_typed_name_does_not_link_to_a_namesake(member):
    namesake = create_client(member, clientName="Helena")

    assert create_quote(member, clientName="Helena")["clientId"] != namesake["id"]


def test_draft_without_a_name_has_no_client(member):
    assert create_quote(member, clientName="")["clientId"] is None


def test_repeated_create_makes_one_client(member):
    quote_id = str(uuid4())

    create_quote(member, id=quote_id)
    create_quote(member, id=quote_id)

    assert list_client_names(member, "/clients") == ["Beatriz Lima"]


def test_picked_client_gives_her_name_when_none_is_sent(member):
    client_id = create_client(member, clientName="Helena")["id"]

    quote = read_json(member.post("/quotes", json={"clientId": client_id}))

    assert quote["clientName"] == "Helena"


def test_sale_gives_its_contact_to_a_client_without_one(member):
    client_id = create_client(member)["id"]

    create_order(member, clientId=client_id, clientContact="bia@example.com")

    assert get_client(member, client_id)["clientContact"] == "bia@example.com"


@pytest.mark.parametrize("post_sale", [post_quote, post_order])
def test_client_of_another_member_is_refused(member, other_member, post_sale):
    client_id = create_client(other_member)["id"]

    assert post_sale(member, clientId=client_id).json()["code"] == "client_not_found"


def test_corrected_name_renames_the_client_that_it_created(member):
    quote = create_quote(member, clientName="Beatrz")

    patch_quote(member, quote, clientName="Beatriz")

    assert list_client_names(member, "/clients") == ["Beatriz"]


def test_picking_a_client_drops_the_one_that_the_typed_name_created(member):
    client_id = create_client(member, clientName="Helena")["id"]
    order = create_order(member, clientName="Hel")

    read_json(patch_order(member, order, clientId=client_id, clientName="Helena"))

    assert list_client_names(member, "/clients") == ["Helena"]


def test_new_name_leaves_a_measured_client_as_she_is(member):
    quote = create_quote(member, clientName="Beatriz")
    put_measurements(member, quote["clientId"], {"Waist": "70"})

    patch_quote(member, quote, clientName="Helena")

    assert list_client_names(member, "/clients") == ["Helena", "Beatriz"]


def test_new_name_on_a_duplicate_creates_another_client(member):
    quote = create_quote(member, clientName="Beatriz")
    duplicate = read_json(member.post(f"/quotes/{quote['id']}/duplicate"))

    patch_quote(member, duplicate, clientName="Helena")

    assert list_client_names(member, "/clients") == ["Helena", "Beatriz"]


def test_order_keeps_the_client_of_its_quote(member):
    quote = create_quote(member, "sent")

    order = read_json(member.post(f"/quotes/{quote['id']}/accept"))

    assert order["clientId"] == quote["clientId"]


def test_name_corrected_on_the_order_renames_the_client_that_its_quote_created(member):
    quote = create_quote(member, "accepted", clientName="Beatrz")

    read_json(patch_order(member, {"id": quote["orderId"]}, clientId=None, clientName="Beatriz"))

    assert list_client_names(member, "/clients") == ["Beatriz"]


def test_accepted_quote_makes_its_client_the_most_recent(member):
    quote = create_quote(member, "sent", clientName="Beatriz")
    create_quote(member, clientName="Helena")

    read_json(member.post(f"/quotes/{quote['id']}/accept"))

    assert list_client_names(member, "/clients") == ["Beatriz", "Helena"]


def test_edit_does_not_recreate_a_deleted_client(member):
    quote = create_quote(member)
    member.delete(f"/clients/{quote['clientId']}")

    patch_quote(member, quote, clientId=None, notes="Ivory")

    assert list_client_names(member, "/clients") == []


def test_market_sale_without_a_contact_creates_no_client(member):
    body = {"clientName": "Market sale", "dueDate": get_date(), "isDeliveredAndPaid": True}

    assert read_json(post_order(member, **body))["clientId"] is None
