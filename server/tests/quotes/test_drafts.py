from functools import partial
from uuid import uuid4

import pytest

from tests.support.cases import load_cases
from tests.support.members import update_member
from tests.support.sales import (
    build_line,
    create_quote,
    get_date,
    get_quote,
    list_client_names,
    post_quote,
    run_concurrently,
)


@pytest.mark.parametrize(
    "case", load_cases("pricing.json")["quotes"], ids=lambda case: case["name"]
)
def test_subtotal_matches_case(member, case):
    items = [build_line(item["unitPrice"], item["qty"]) for item in case["items"]]

    assert create_quote(member, items=items)["subtotal"] == case["expectedSubtotal"]


def test_quote_holds_200_lines(member):
    assert len(create_quote(member, items=[build_line()] * 200)["items"]) == 200


def test_discount_equal_to_subtotal_gives_zero_total(member):
    quote = create_quote(member, items=[build_line("10.01", "2.5")], discount="25.03")

    assert quote["total"] == "0.00"


def test_discount_above_subtotal_is_refused_with_the_subtotal(member):
    response = post_quote(member, items=[build_line("10.01", "2.5")], discount="25.04")

    assert "$25.03" in response.json()["fields"]["discount"]


def test_rejected_update_changes_nothing(member):
    quote = create_quote(member, discount="80")

    response = member.patch(f"/quotes/{quote['id']}", json={"items": [build_line("50")]})

    assert response.json()["code"] == "discount_too_large"
    assert get_quote(member, quote) == quote


def test_update_replaces_and_reorders_lines(member):
    quote = create_quote(member, items=[build_line(description=name) for name in "ABC"])
    first, _, third = quote["items"]
    items = [third, build_line(description="D"), first]

    updated = member.patch(f"/quotes/{quote['id']}", json={"items": items}).json()

    assert [item["description"] for item in updated["items"]] == ["C", "D", "A"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"items": [build_line(qty="0")]}, "items.0.qty"),
        ({"items": [build_line("-1")]}, "items.0.unitPrice"),
        ({"items": [build_line("1.005")]}, "items.0.unitPrice"),
        ({"items": [build_line(description=" ")]}, "items.0.description"),
        ({"items": [build_line()] * 201}, "items"),
        ({"items": [build_line("99999999", "99999999")]}, "items"),
        ({"items": None}, "items"),
        ({"depositPct": "101"}, "depositPct"),
        ({"discountPct": "101"}, "discountPct"),
        ({"discount": "NaN"}, "discount"),
        ({"validUntil": "2027-02-30"}, "validUntil"),
        ({"validUntil": None}, "validUntil"),
        ({"clientName": "a\x00b"}, "clientName"),
    ],
)
def test_invalid_input_is_reported_at_its_field(member, fields, expected_field):
    response = post_quote(member, **fields)

    assert list(response.json()["fields"]) == [expected_field]


def test_concurrent_creates_get_consecutive_numbers(member):
    quotes = run_concurrently(*[partial(create_quote, member)] * 10)

    assert sorted(quote["number"] for quote in quotes) == list(range(1, 11))


def test_number_of_deleted_draft_is_not_reused(member):
    member.delete(f"/quotes/{create_quote(member)['id']}")

    assert create_quote(member)["number"] == 2


def test_repeated_create_stores_one_quote(member):
    responses = run_concurrently(*[partial(post_quote, member, id=str(uuid4()))] * 3)

    assert [response.json()["number"] for response in responses] == [1, 1, 1]
    assert len(list_client_names(member, "/quotes")) == 1


@pytest.mark.parametrize("time_zone", ["America/Sao_Paulo", "Pacific/Tongatapu"])
def test_validity_date_is_unchanged_by_repeated_saves(member, database, time_zone):
    update_member(database, member, time_zone=time_zone)
    quote = create_quote(member, validUntil="2027-03-10")

    for _ in range(3):
        quote = member.patch(f"/quotes/{quote['id']}", json=get_quote(member, quote)).json()

    assert quote["validUntil"] == "2027-03-10"


@pytest.mark.parametrize("time_zone", ["America/Sao_Paulo", "Pacific/Tongatapu"])
def test_document_prints_the_stored_validity_date(member, database, time_zone):
    update_member(database, member, time_zone=time_zone)
    quote = create_quote(member, validUntil="2099-03-10")

    assert "Mar 10, 2099" in member.get(f"/quotes/{quote['id']}/document").text


@pytest.mark.parametrize(
    ("name", "expected_value"),
    [("status", "draft"), ("number", 2), ("total", "90.00"), ("clientUrl", None)],
)
def test_duplicate_of_accepted_quote_has_expected_field(member, name, expected_value):
    source = create_quote(member, "accepted", discount="10")

    assert member.post(f"/quotes/{source['id']}/duplicate").json()[name] == expected_value


def test_duplicate_takes_the_default_validity(member):
    source = create_quote(member, validUntil=get_date(2))

    assert member.post(f"/quotes/{source['id']}/duplicate").json()["validUntil"] == get_date(14)


def test_repeated_duplicate_stores_one_draft(member):
    path, body = f"/quotes/{create_quote(member)['id']}/duplicate", {"id": str(uuid4())}

    assert [member.post(path, json=body).json()["number"] for _ in range(2)] == [2, 2]
