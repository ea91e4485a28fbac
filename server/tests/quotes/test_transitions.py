from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
import time_machine

from ourela.plans.models import Module
from tests.support.members import create_member, update_member
from tests.support.sales import (
    backdate_validity,
    build_line,
    create_quote,
    create_quote_in_status,
    get_client_path,
    get_date,
    get_quote,
    list_client_names,
    read_json,
    run_concurrently,
)

STATUSES = ["draft", "sent", "expired", "accepted", "rejected"]
# For each request, the status that it leaves a quote in. Every other pair is refused.
ALLOWED_ACTIONS = {
    ("PATCH", ""): {"draft": "draft"},
    ("DELETE", ""): {"draft": None},
    ("POST", "/send"): {"draft": "sent"},
    ("POST", "/accept"): {"sent": "accepted", "accepted": "accepted"},
    ("POST", "/reject"): {"sent": "rejected"},
    ("POST", "/extend"): {"sent": "sent", "expired": "sent"},
    ("POST", "/revise"): {"sent": "expired", "expired": "expired"},
    ("POST", "/link"): {"sent": "sent"},
    ("POST", "/duplicate"): {status: status for status in STATUSES},
}


def send_request(member, quote, method, suffix):
    body = {"validUntil": get_date(30)}
    return member.request(method, f"/quotes/{quote['id']}{suffix}", json=body)


@pytest.mark.parametrize("status", STATUSES)
@pytest.mark.parametrize(("method", "suffix"), ALLOWED_ACTIONS)
def test_action_follows_state_machine(member, database, method, suffix, status):
    quote = create_quote_in_status(member, database, status)
    outcomes = ALLOWED_ACTIONS[method, suffix]

    response = send_request(member, quote, method, suffix)

    assert response.is_success if status in outcomes else response.status_code == 422
    stored_status = member.get(f"/quotes/{quote['id']}").json().get("status")
    assert stored_status == outcomes.get(status, status)


@pytest.mark.parametrize(
    "fields",
    [
        {"clientName": ""},
        {"items": []},
        {"validUntil": "2020-01-01"},
        {"deliveryDate": "2020-01-01"},
    ],
    ids=str,
)
def test_send_reports_missing_or_past_value_at_its_field(member, fields):
    quote = create_quote(member, **fields)

    assert member.post(f"/quotes/{quote['id']}/send").json()["fields"].keys() == fields.keys()


def test_accept_copies_terms_to_order(member):
    fields = {"clientContact": "555 0100", "notes": "Ivory", "discount": "10", "depositPct": "50"}
    quote = create_quote(member, "sent", **fields)

    order = member.post(f"/quotes/{quote['id']}/accept").json()

    copied_names = [*fields.keys() - {"depositPct"}, "clientName", "total", "deposit"]
    assert {name: order[name] for name in copied_names} == {
        name: quote[name] for name in copied_names
    }


def test_accept_copies_lines_to_order(member):
    order = member.post(f"/quotes/{create_quote(member, 'sent')['id']}/accept").json()

    assert [item["description"] for item in order["items"]] == ["Linen apron"]


@pytest.mark.parametrize(
    ("delivery_days", "due_days", "expected_days"), [(None, None, 14), (20, None, 20), (20, 5, 5)]
)
def test_accept_chooses_due_date(member, delivery_days, due_days, expected_days):
    quote = create_quote(member, "sent", deliveryDate=delivery_days and get_date(delivery_days))
    body = due_days and {"dueDate": get_date(due_days)}

    order = member.post(f"/quotes/{quote['id']}/accept", json=body).json()

    assert order["dueDate"] == get_date(expected_days)


@pytest.mark.parametrize(("query", "expected_count"), [("veil", 1), ("gloves", 0)])
def test_order_is_found_only_by_the_chosen_options(member, query, expected_count):
    options = [build_line(description=name, isOptional=True) for name in ("Veil", "Gloves")]
    quote = create_quote(member, "sent", items=[build_line(), *options])
    body = {"selectedItemIds": [quote["items"][1]["id"]]}

    read_json(member.post(f"/quotes/{quote['id']}/accept", json=body))

    assert len(list_client_names(member, "/orders", q=query)) == expected_count


def test_accept_after_the_delivery_date_uses_the_default_lead_time(member):
    with time_machine.travel(datetime.now(UTC) - timedelta(days=3)):
        quote = create_quote(member, "sent", deliveryDate=get_date(1))

    assert member.post(f"/quotes/{quote['id']}/accept").json()["dueDate"] == get_date(14)


def test_accept_rejects_past_due_date(member):
    quote = create_quote(member, "sent")

    response = member.post(f"/quotes/{quote['id']}/accept", json={"dueDate": get_date(-1)})

    assert list(response.json()["fields"]) == ["dueDate"]


def test_accept_after_the_client_accepted_applies_the_due_date(client, member):
    quote = create_quote(member, "sent")
    client.post(f"{get_client_path(quote)}/accept")

    order = member.post(f"/quotes/{quote['id']}/accept", json={"dueDate": get_date(5)}).json()

    assert order["dueDate"] == get_date(5)


@pytest.mark.parametrize("field", ["validUntil", "deliveryDate"])
def test_document_of_draft_with_past_date_is_refused(member, field):
    quote = create_quote(member, **{field: get_date(-1)})

    assert list(member.get(f"/quotes/{quote['id']}/document").json()["fields"]) == [field]


def test_concurrent_accepts_return_the_same_order(member):
    quote = create_quote(member, "sent")

    responses = run_concurrently(*[partial(member.post, f"/quotes/{quote['id']}/accept")] * 5)

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(list_client_names(member, "/orders")) == 1


def test_accept_without_orders_module_creates_order(client, database):
    member = create_member(client, database, modules=[Module.QUOTES])

    assert create_quote(member, "accepted")["orderId"] is not None


@pytest.mark.parametrize(
    ("now", "expected_status_code", "expected_status"),
    [("2027-03-11T02:59Z", 200, "accepted"), ("2027-03-11T03:00Z", 422, "expired")],
)
def test_quote_is_valid_until_local_midnight(
    member, database, now, expected_status_code, expected_status
):
    update_member(database, member, time_zone="America/Sao_Paulo")
    with time_machine.travel(datetime(2027, 3, 1, tzinfo=UTC)) as traveller:
        quote = create_quote(member, "sent", validUntil="2027-03-10")
        traveller.move_to(datetime.fromisoformat(now))

        response = member.post(f"/quotes/{quote['id']}/accept")

        assert response.status_code == expected_status_code
        assert get_quote(member, quote)["status"] == expected_status


@pytest.mark.parametrize("status", ["draft", "sent", "accepted", "rejected"])
def test_only_sent_quote_expires(member, database, status):
    quote = create_quote(member, status)
    backdate_validity(database, quote)
    expected_status = "expired" if status == "sent" else status

    assert get_quote(member, quote)["status"] == expected_status
    assert member.get("/quotes").json()["items"][0]["status"] == expected_status


def test_extend_rejects_earlier_date(member):
    quote = create_quote(member, "sent")

    response = member.post(f"/quotes/{quote['id']}/extend", json={"validUntil": get_date(1)})

    assert "validUntil" in response.json()["fields"]
