from uuid import uuid4

import pytest

from tests.support.back_office import parse_form, read_form
from tests.support.notifications import list_notification_titles
from tests.support.pricing import create_product
from tests.support.showcase import (
    PAGE_PATH,
    REQUEST_FIELDS,
    get_report,
    list_quote_requests,
    save_showcase,
    send_quote_request,
    set_modules,
)


@pytest.fixture(autouse=True)
def product(member):
    product = create_product(member, customPrice="42.00")
    save_showcase(member, product_ids=product["id"])
    return product


@pytest.fixture
def request_path(client, member, product):
    send_quote_request(client, product_id=product["id"])
    return get_request_path(member)


def get_request_path(member):
    return f"/showcase/requests/{list_quote_requests(member)[0]['id']}"


def list_descriptions(quote):
    return [item["description"] for item in quote["items"]]


def convert_request(member, request_path):
    quote_id = member.post(f"{request_path}/quote").json()["quoteId"]
    return member.get(f"/quotes/{quote_id}").json()


def test_request_is_listed(client, member):
    send_quote_request(client)

    assert [request["message"] for request in list_quote_requests(member)] == ["A veil for June"]


def test_request_is_counted(client, member):
    send_quote_request(client)

    assert get_report(member)["totals"]["quoteRequests"] == 1


def test_request_notifies_the_member(client, member):
    send_quote_request(client)

    assert list_notification_titles(member) == ["Beatriz Alves asked for a quote"]


def test_owners_own_request_is_not_counted(client, member):
    member.open_web_session()

    send_quote_request(client)

    assert len(list_quote_requests(member)) == 1
    assert get_report(member)["totals"]["quoteRequests"] == 0


@pytest.mark.parametrize(("second_message", "expected_count"), [("First", 1), ("Edited", 2)])
def test_resent_form_is_stored_only_if_edited(client, member, second_message, expected_count):
    form_id = uuid4()
    send_quote_request(client, form_id, message="First")

    send_quote_request(client, form_id, message=second_message)

    assert len(list_quote_requests(member)) == expected_count


@pytest.mark.parametrize(
    "fields",
    [
        {"client_name": " "},
        {"client_name": "a" * 81},
        {"client_contact": "no"},
        {"product_id": "1"},
    ],
)
def test_invalid_request_keeps_the_message(client, member, fields):
    response = send_quote_request(client, **fields)

    assert response.status_code == 422
    assert "A veil for June" in response.text
    assert list_quote_requests(member) == []


def test_sixth_request_in_an_hour_is_refused_with_the_input_kept(client, member):
    *_, response = [send_quote_request(client) for _ in range(6)]

    assert response.status_code == 429
    assert "A veil for June" in response.text
    assert len(list_quote_requests(member)) == 5


def test_another_members_product_is_ignored(client, member, other_member):
    send_quote_request(client, product_id=create_product(other_member)["id"])

    assert list_quote_requests(member)[0]["productName"] is None


def test_reading_clears_the_new_count(member, request_path):
    member.post(f"{request_path}/read")

    assert member.get("/home").json()["network"]["newRequestCount"] == 0


def test_reading_marks_the_notification_read(member, request_path):
    member.post(f"{request_path}/read")

    assert member.get("/home").json()["hasUnreadNotifications"] is False


@pytest.mark.parametrize(
    ("field", "expected"),
    [
        ("status", "draft"),
        ("clientName", "Beatriz Alves"),
        ("total", "42.00"),
        ("notes", "Your request: A veil for June"),
    ],
)
def test_draft_is_filled_from_the_request(member, request_path, field, expected):
    assert convert_request(member, request_path)[field] == expected


def test_converting_twice_gives_one_draft(member, request_path):
    assert convert_request(member, request_path) == convert_request(member, request_path)


def test_request_converts_again_after_its_draft_is_deleted(member, request_path):
    member.delete(f"/quotes/{convert_request(member, request_path)['id']}")

    assert convert_request(member, request_path)["number"] == 2


def test_deleted_product_becomes_a_free_text_line(member, product, request_path):
    member.delete(f"/products/{product['id']}")

    assert list_descriptions(convert_request(member, request_path)) == ["Linen apron"]


def test_product_no_longer_made_in_pieces_becomes_a_free_text_line(member, product, request_path):
    member.patch(f"/products/{product['id']}", json={"batchUnit": "g"})

    assert list_descriptions(convert_request(member, request_path)) == ["Linen apron"]


def test_product_deleted_while_the_form_is_open_keeps_its_name(client, member, product):
    form = read_form(client, f"{PAGE_PATH}/request?product={product['id']}")
    member.delete(f"/products/{product['id']}")

    send_quote_request(client, **form | REQUEST_FIELDS)

    assert list_quote_requests(member)[0]["productName"] == "Linen apron"


def test_refused_form_keeps_the_choice_of_a_deleted_product(client, member, product):
    form = read_form(client, f"{PAGE_PATH}/request?product={product['id']}")
    member.delete(f"/products/{product['id']}")
    refused_form = parse_form(send_quote_request(client, **form))

    send_quote_request(client, **refused_form | REQUEST_FIELDS)

    assert list_quote_requests(member)[0]["productName"] == "Linen apron"


def test_stored_product_name_outranks_the_posted_one(client, member, product):
    send_quote_request(
        client, product_id=product["id"], **{f"product_name_{product['id']}": "Free"}
    )

    assert list_quote_requests(member)[0]["productName"] == "Linen apron"


def test_product_that_left_the_showcase_becomes_a_free_text_line(client, member, product):
    save_showcase(member)

    send_quote_request(client, product_id=product["id"])

    assert list_descriptions(convert_request(member, get_request_path(member))) == ["Linen apron"]


def test_long_message_and_default_notes_are_not_cut(client, member):
    member.patch("/me/atelier", json={"defaultNotes": "n" * 4000})
    send_quote_request(client, message="m" * 2000)

    quote = convert_request(member, get_request_path(member))

    assert quote["notes"] == f"{'n' * 4000}\n\nYour request: {'m' * 2000}"


def test_request_can_only_be_read_without_quotes(database, member, request_path):
    set_modules(database, member, ["network"])

    assert member.get(request_path).status_code == 200
    assert member.post(f"{request_path}/quote").json()["code"] == "module_locked"


def test_deleting_a_request_deletes_its_notification(member, request_path):
    member.delete(request_path)

    assert list_notification_titles(member) == []


def test_deleted_request_is_not_listed(member, request_path):
    member.delete(request_path)

    assert list_quote_requests(member) == []
