import re
from decimal import Decimal
from functools import partial

import pytest
from bs4 import BeautifulSoup

from ourela.members.models import AccountStatus
from tests.support.members import SAME_ORIGIN_HEADERS, update_member
from tests.support.notifications import list_notification_titles
from tests.support.sales import (
    build_line,
    create_quote,
    create_quote_in_status,
    get_client_path,
    get_quote,
    list_client_names,
    run_concurrently,
    store_product,
)
from tests.support.uploads import upload_photo


@pytest.fixture
def quote(member):
    return create_quote(member, "sent")


def post_as_client(client, quote, action):
    return client.post(f"{get_client_path(quote)}/{action}", headers=SAME_ORIGIN_HEADERS)


def read_text(response):
    return BeautifulSoup(response.text, "html.parser").body.get_text()


@pytest.fixture(params=["page", "document"])
def fetch_rendering(request, client, member):
    if request.param == "page":
        return lambda quote: client.get(get_client_path(quote))
    return lambda quote: member.get(f"/quotes/{quote['id']}/document")


def test_fetching_link_changes_nothing(client, member, quote):
    for suffix in ("", "/opened", "/accept", "/decline"):
        client.get(get_client_path(quote) + suffix)

    assert get_quote(member, quote) == quote


def test_first_opening_is_recorded(client, member, quote):
    post_as_client(client, quote, "opened")
    opened_at = get_quote(member, quote)["openedAt"]
    post_as_client(client, quote, "opened")

    assert opened_at is not None
    assert get_quote(member, quote)["openedAt"] == opened_at


def test_concurrent_accepts_create_one_order(client, member, quote):
    run_concurrently(*[partial(post_as_client, client, quote, "accept")] * 3)

    assert list_client_names(member, "/orders") == ["Beatriz Lima"]


def test_concurrent_accepts_notify_once(client, member, quote):
    run_concurrently(*[partial(post_as_client, client, quote, "accept")] * 3)

    assert list_notification_titles(member) == ["Beatriz Lima accepted your quote"]


def test_decline_rejects_quote(client, member, quote):
    post_as_client(client, quote, "decline")

    assert get_quote(member, quote)["status"] == "rejected"


def test_decline_notifies_the_member(client, member, quote):
    post_as_client(client, quote, "decline")

    assert list_notification_titles(member) == ["Beatriz Lima declined your quote"]


@pytest.mark.parametrize(("answer", "action"), [("accept", "reject"), ("decline", "accept")] * 3)
def test_simultaneous_answers_give_one_outcome(client, member, quote, answer, action):
    _, member_response = run_concurrently(
        partial(post_as_client, client, quote, answer),
        partial(member.post, f"/quotes/{quote['id']}/{action}"),
    )

    answered_quote = get_quote(member, quote)
    assert member_response.is_success != answered_quote["isAnsweredByClient"]
    assert len(list_client_names(member, "/orders")) == (answered_quote["status"] == "accepted")


@pytest.mark.parametrize(
    ("status", "expected_text"),
    [("expired", "has expired"), ("accepted", "order is placed"), ("rejected", "was declined")],
)
def test_closed_quote_shows_its_outcome(client, member, database, status, expected_text):
    quote = create_quote_in_status(member, database, status)

    text = read_text(client.get(get_client_path(quote)))

    assert expected_text in text
    assert "Accept quote" not in text


@pytest.mark.parametrize("answer", ["accept", "decline"])
@pytest.mark.parametrize("status", ["expired", "accepted", "rejected"])
def test_answer_does_not_change_a_closed_quote(client, member, database, status, answer):
    quote = create_quote_in_status(member, database, status)

    post_as_client(client, quote, answer)

    assert get_quote(member, quote)["status"] == status


@pytest.mark.parametrize(("method", "suffix"), [("DELETE", "link"), ("POST", "revise")])
def test_revoked_link_cannot_accept_the_quote(client, member, quote, method, suffix):
    member.request(method, f"/quotes/{quote['id']}/{suffix}")

    assert "no longer active" in read_text(post_as_client(client, quote, "accept"))
    assert list_client_names(member, "/orders") == []


def test_new_link_does_not_restore_revoked_one(client, member, quote):
    member.delete(f"/quotes/{quote['id']}/link")

    linked_quote = member.post(f"/quotes/{quote['id']}/link").json()

    assert client.get(get_client_path(linked_quote)).status_code == 200
    assert client.get(get_client_path(quote)).status_code == 404


def test_link_of_inactive_member_is_not_served(client, member, database, quote):
    update_member(database, member, account_status=AccountStatus.INACTIVE)

    assert client.get(get_client_path(quote)).status_code == 404


@pytest.mark.parametrize("token", ["unknown", "%00", "型紙"])
def test_unknown_token_gives_inactive_page(client, token):
    assert "no longer active" in read_text(client.get(f"/q/{token}"))


def test_text_is_printed_as_typed(member, fetch_rendering):
    name, notes, item = "Ateliê Łąka Ольга", "Waist <70 cm & <b>lace</b>", 'Bow & ribbon 2"'
    items = [build_line(description=item)]

    text = read_text(
        fetch_rendering(create_quote(member, "sent", clientName=name, notes=notes, items=items))
    )

    assert [typed for typed in (name, notes, item) if typed not in text] == []


def test_line_takes_the_direction_of_its_text(member, fetch_rendering):
    quote = create_quote(member, "sent", items=[build_line(description="שמלת כלה (2)")])

    document = BeautifulSoup(fetch_rendering(quote).text, "html.parser")

    assert document.select_one(".quote-description")["dir"] == "auto"


def test_cost_fee_and_profit_are_not_printed(member, database, fetch_rendering):
    product = store_product(database, member, fee_pct=Decimal("7.25"))
    quote = create_quote(member, "sent", items=[build_line(productId=str(product.id))])

    body = fetch_rendering(quote).text.partition("<body")[2].lower()

    assert re.findall(r"\b(46\.75|7\.25|46\.00|cost|margin|profit)\b", body) == []


def test_atelier_details_are_printed(member, quote, fetch_rendering):
    details = {"name": "Trama", "contact": "555 0100", "paymentInstructions": "Bank transfer"}
    member.patch("/me/atelier", json=details)

    text = read_text(fetch_rendering(quote))

    assert [detail for detail in details.values() if detail not in text] == []


def test_document_loads_no_resource(member, quote):
    member.patch("/me/atelier", json={"logoId": upload_photo(member)["id"]})

    document = BeautifulSoup(member.get(f"/quotes/{quote['id']}/document").text, "html.parser")

    assert [tag["src"][:15] for tag in document.select("[src]")] == ["data:image/webp"]
    assert document.select("[href]") == []
    assert document.style.text.count("url(") == document.style.text.count("url('data:")
