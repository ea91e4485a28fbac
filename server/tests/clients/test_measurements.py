from uuid import uuid4

import pytest

from tests.support.clients import create_client, get_client, put_measurements
from tests.support.sales import get_date, read_json


@pytest.fixture
def client_id(member):
    return create_client(member)["id"]


def get_latest_changes(member, client_id):
    latest = get_client(member, client_id)["measurementSets"][0]
    return {item["label"]: item["change"] for item in latest["measurements"]}


def test_change_follows_the_dates_not_the_order_of_entry(member, client_id):
    put_measurements(member, client_id, {"Waist": "70", "Hip": "98"})
    put_measurements(member, client_id, {"waist": "72.5"}, measuredOn=get_date(-30))

    assert get_latest_changes(member, client_id) == {"Waist": "-2.5", "Hip": None}


def test_change_converts_between_units(member, client_id):
    put_measurements(member, client_id, {"Waist": "71.12"}, measuredOn=get_date(-1))
    put_measurements(member, client_id, {"Waist": "29"}, unit="in")

    assert get_latest_changes(member, client_id) == {"Waist": "1"}


def test_repeated_request_stores_one_set(member, client_id):
    set_id = uuid4()
    put_measurements(member, client_id, {"Waist": "70"}, set_id)

    response = put_measurements(member, client_id, {"Waist": "71"}, set_id)

    assert len(read_json(response)["measurementSets"]) == 1


def test_set_of_another_member_cannot_be_replaced(member, other_member, client_id):
    set_id = uuid4()
    put_measurements(member, client_id, {"Waist": "70"}, set_id)

    response = put_measurements(other_member, create_client(other_member)["id"], {"A": "1"}, set_id)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("values", "fields"),
    [
        ({}, {}),
        ({"Waist": "0"}, {}),
        ({"Waist": "70", "WAIST": "71"}, {}),
        ({"Waist": "70"}, {"measuredOn": get_date(2)}),
    ],
)
def test_invalid_set_is_refused(member, client_id, values, fields):
    assert put_measurements(member, client_id, values, **fields).status_code == 422


def test_set_can_be_deleted(member, client_id):
    set_id = uuid4()
    put_measurements(member, client_id, {"Waist": "70"}, set_id)

    response = member.delete(f"/clients/{client_id}/measurement-sets/{set_id}")

    assert read_json(response)["measurementSets"] == []


def test_her_own_labels_are_offered_again(member, other_member, client_id):
    put_measurements(member, client_id, {"Bust": "36", "Waist": "28"}, unit="in")
    put_measurements(other_member, create_client(other_member)["id"], {"Collar": "40"})

    defaults = member.get("/clients/measurement-defaults").json()

    assert defaults == {"unit": "in", "labels": ["Bust", "Waist"]}
