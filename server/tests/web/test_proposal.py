from functools import partial
from uuid import UUID

import pytest
from bs4 import BeautifulSoup

from tests.support.clients import put_measurements
from tests.support.members import SAME_ORIGIN_HEADERS
from tests.support.sales import (
    build_line,
    create_quote,
    get_client_path,
    get_quote,
    post_quote,
    read_json,
    run_concurrently,
    store_product,
)
from tests.support.uploads import upload_photo

ITEMS = [
    build_line("1000", description="Gown", details="Silk crepe and tulle"),
    build_line("300", description="Veil", isOptional=True),
    build_line("20", description="Pouch", isOptional=True),
]


@pytest.fixture
def quote(member):
    return create_quote(member, "sent", items=ITEMS, depositPct="30")


@pytest.fixture(params=["page", "document"])
def fetch_html(request, client, member):
    if request.param == "page":
        return lambda quote: client.get(get_client_path(quote)).text
    return lambda quote: member.get(f"/quotes/{quote['id']}/document").text


def select_item(quote, index):
    return {"selectedItemIds": [quote["items"][index]["id"]]}


def accept_as_client(client, quote, fields):
    return client.post(f"{get_client_path(quote)}/accept", data=fields, headers=SAME_ORIGIN_HEADERS)


def accept_as_member(member, quote, body):
    return member.post(f"/quotes/{quote['id']}/accept", json=body)


def list_order_totals(member):
    return [order["total"] for order in member.get("/orders").json()["items"]]


def read_totals(html):
    rows = BeautifulSoup(html, "html.parser").select(".quote-totals > div")
    return {row.dt.text: row.dd.text for row in rows}


def test_total_leaves_out_optional_items(quote):
    assert quote["total"] == "1000.00"


def test_quote_with_only_optional_items_cannot_be_sent(member):
    draft = create_quote(member, items=ITEMS[1:])

    assert member.post(f"/quotes/{draft['id']}/send").json()["code"] == "items_missing"


def test_fixed_discount_cannot_exceed_the_required_items(member):
    assert post_quote(member, items=ITEMS, discount="1001").json()["code"] == "discount_too_large"


def test_page_totals_follow_the_selection(client, quote):
    page = client.get(get_client_path(quote), params=select_item(quote, 1))

    assert read_totals(page.text) == {"Total": "$1,300.00", "30% deposit": "$390.00"}


def test_previewed_selection_is_not_stored(client, member, quote):
    client.get(get_client_path(quote), params=select_item(quote, 1))

    assert get_quote(member, quote) == quote


def test_order_holds_only_the_chosen_items(member, quote):
    order = read_json(accept_as_member(member, quote, select_item(quote, 2)))

    assert [line["description"] for line in order["items"]] == ["Gown", "Pouch"]


def test_deposit_follows_the_selection(member, quote):
    assert accept_as_member(member, quote, select_item(quote, 1)).json()["deposit"] == "390.00"


def test_client_cannot_change_a_price(client, member, quote):
    amounts = {"total": "1", "unitPrice": "1", "discount": "999", "items.1.unitPrice": "1"}

    accept_as_client(client, quote, select_item(quote, 1) | amounts)

    assert list_order_totals(member) == ["1300.00"]


def test_client_cannot_choose_an_item_of_another_quote(client, member, quote):
    other_quote = create_quote(member, "sent", items=ITEMS)

    response = accept_as_client(client, quote, select_item(other_quote, 1))

    assert response.status_code == 422
    assert get_quote(member, quote) == quote


def test_first_selection_stands(client, member, quote):
    accept_as_client(client, quote, select_item(quote, 1))

    assert accept_as_member(member, quote, select_item(quote, 2)).json()["total"] == "1300.00"


@pytest.mark.parametrize("attempt", range(3))
def test_simultaneous_selections_give_one_order_with_the_quote_total(
    client, member, quote, attempt
):
    run_concurrently(
        partial(accept_as_client, client, quote, select_item(quote, 1)),
        partial(accept_as_member, member, quote, select_item(quote, 2)),
    )

    total = get_quote(member, quote)["total"]
    assert total in ("1300.00", "1020.00")
    assert list_order_totals(member) == [total]


def test_duplicate_offers_a_chosen_item_again(member, quote):
    accept_as_member(member, quote, select_item(quote, 1))

    assert member.post(f"/quotes/{quote['id']}/duplicate").json()["total"] == "1000.00"


def test_accepted_document_leaves_out_the_items_not_chosen(member, quote):
    accept_as_member(member, quote, select_item(quote, 1))

    assert "Pouch" not in member.get(f"/quotes/{quote['id']}/document").text.partition("<body")[2]


@pytest.mark.parametrize(
    ("is_included", "expected_label", "expected_tax"),
    [(False, "VAT, 25%", "$30.00"), (True, "Includes VAT, 25%", "$24.00")],
)
def test_tax_is_printed_with_its_label(
    member, fetch_html, is_included, expected_label, expected_tax
):
    terms = {"shipping": "20", "taxPct": "25", "taxLabel": "VAT", "isTaxIncluded": is_included}

    totals = read_totals(fetch_html(create_quote(member, "sent", **terms)))

    assert totals[expected_label] == expected_tax


def test_item_details_are_printed(quote, fetch_html):
    assert "Silk crepe and tulle" in fetch_html(quote)


def test_private_texts_are_not_printed(member, fetch_html):
    quote = create_quote(member, "sent", privateNote="Secret note")
    read_json(member.patch(f"/clients/{quote['clientId']}", json={"notes": "Secret allergy"}))
    read_json(put_measurements(member, quote["clientId"], {"Secret waist": "70"}))

    assert "Secret" not in fetch_html(quote).partition("<body")[2]


def test_item_and_reference_photos_are_printed(member, database, fetch_html):
    product = store_product(database, member, photo_id=UUID(upload_photo(member)["id"]))
    items = [build_line(), build_line(productId=str(product.id))]
    quote = create_quote(member, "sent", items=items, photoIds=[upload_photo(member)["id"]])

    assert len(BeautifulSoup(fetch_html(quote), "html.parser").select("img")) == 2


def test_seventh_reference_photo_is_refused(member):
    assert post_quote(member, photoIds=[upload_photo(member)["id"]] * 7).status_code == 422


def test_link_serves_a_reference_photo(client, member):
    photo_id = upload_photo(member)["id"]
    quote = create_quote(member, "sent", photoIds=[photo_id])

    assert client.get(f"{get_client_path(quote)}/images/{photo_id}").status_code == 200


def test_link_does_not_serve_a_private_photo_of_the_client(client, member, quote):
    photo_id = upload_photo(member)["id"]
    read_json(member.patch(f"/clients/{quote['clientId']}", json={"photoIds": [photo_id]}))

    assert client.get(f"{get_client_path(quote)}/images/{photo_id}").status_code == 404


def test_revoked_link_serves_no_photo(client, member):
    photo_id = upload_photo(member)["id"]
    quote = create_quote(member, "sent", photoIds=[photo_id])
    member.delete(f"/quotes/{quote['id']}/link")

    assert client.get(f"{get_client_path(quote)}/images/{photo_id}").status_code == 404
