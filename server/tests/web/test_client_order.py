from base64 import b64decode
from decimal import Decimal
from io import BytesIO

import pytest
import zxingcpp
from bs4 import BeautifulSoup
from icalendar import Calendar
from PIL import Image

from ourela.ateliers.pix import build_br_code
from ourela.members.models import AccountStatus
from ourela.plans.models import Module
from tests.support.clients import put_measurements
from tests.support.members import create_member, update_member
from tests.support.orders import (
    create_appointment,
    create_link,
    get_quote_order,
    post_refund,
    post_void,
    put_instalments,
)
from tests.support.sales import (
    build_line,
    create_order,
    create_quote,
    get_client_path,
    get_date,
    get_order,
    get_quote,
    patch_order,
    post_payment,
    read_json,
    store_product,
)
from tests.support.uploads import upload_photo

PIX_KEY = "marina@atelie.example"


@pytest.fixture
def order(member):
    return create_link(member, create_order(member))


def parse_html(response):
    assert response.status_code == 200, response.text
    return BeautifulSoup(response.text, "html.parser")


def fetch_page(client, order):
    return parse_html(client.get(get_client_path(order)))


def read_text(element):
    return element.get_text(" ", strip=True)


def get_receipt_path(member, order, index=0):
    payment = get_order(member, order)["payments"][index]
    return f"/orders/{order['id']}/payments/{payment['id']}/document"


@pytest.fixture(params=["page", "summary", "receipt"])
def fetch_rendering(request, client, member):
    def fetch(order):
        if request.param == "page":
            return client.get(get_client_path(order))
        if request.param == "summary":
            return member.get(f"/orders/{order['id']}/document")
        return member.get(get_receipt_path(member, order))

    return fetch


def test_order_takes_over_the_link_of_its_quote(member):
    quote = create_quote(member, "accepted")

    assert get_quote_order(member, quote)["clientUrl"] == quote["clientUrl"]


def test_page_shows_the_current_items(client, member):
    quote = create_quote(member, "accepted")

    patch_order(member, {"id": quote["orderId"]}, items=[build_line(description="Silk veil")])

    assert read_text(fetch_page(client, quote).select_one(".quote-description")) == "Silk veil"


def test_page_marks_the_current_step(client, member, order):
    patch_order(member, order, status="in_production")

    assert read_text(fetch_page(client, order).select_one("[aria-current]")) == "In production"


def test_cancelled_order_asks_for_no_payment(client, member, order):
    patch_order(member, order, status="cancelled")

    page = fetch_page(client, order)

    assert "was cancelled" in read_text(page.h1)
    assert page.select(".order-due") == []


@pytest.mark.parametrize(
    ("days", "expected_text"), [(5, "Instalment 1 of 2 $70.00"), (-40, "Due now $170.00")]
)
def test_page_shows_what_is_due_next(client, member, order, days, expected_text):
    put_instalments(member, order, 2, get_date(days))
    post_payment(member, order, "30")

    assert expected_text in read_text(fetch_page(client, order).select_one(".order-due"))


def test_unpaid_deposit_is_due_first(client, member):
    quote = create_quote(member, "accepted", depositPct="30")

    assert read_text(fetch_page(client, quote).select_one(".order-due")) == "Deposit $30.00"


def test_without_orders_the_link_shows_only_the_accepted_quote(client, database):
    member = create_member(client, database, modules=[Module.QUOTES])

    page = fetch_page(client, create_quote(member, "accepted"))

    assert "This quote was accepted." in read_text(page)


def test_link_stops_while_the_member_is_suspended(client, database, member, order):
    update_member(database, member, account_status=AccountStatus.SUSPENDED)

    assert client.get(get_client_path(order)).status_code == 404


@pytest.mark.parametrize("path", ["/quotes/{id}/link", "/orders/{orderId}/link"])
def test_revoking_either_record_stops_the_link(client, member, path):
    quote = create_quote(member, "accepted")

    read_json(member.delete(path.format(**quote)))

    assert client.get(get_client_path(quote)).status_code == 404


def test_new_link_of_an_order_is_also_its_quotes(member):
    quote = create_quote(member, "accepted")
    member.delete(f"/orders/{quote['orderId']}/link")

    order = create_link(member, {"id": quote["orderId"]})

    assert get_quote(member, quote)["clientUrl"] == order["clientUrl"] != quote["clientUrl"]


def test_repeated_create_keeps_the_link(member, order):
    assert create_link(member, order)["clientUrl"] == order["clientUrl"]


def test_rendering_holds_nothing_private(member, database, fetch_rendering):
    product = store_product(database, member, cost=Decimal("46.75"))
    items = [build_line(productId=str(product.id))]
    order = create_link(member, create_order(member, items=items, privateNote="Secret note"))
    client_path = f"/clients/{order['clientId']}"
    read_json(member.patch(client_path, json={"notes": "Secret allergy"}))
    read_json(put_measurements(member, order["clientId"], {"Secret waist": "70"}))
    post_payment(member, order, "10", note="Secret favour")

    page = parse_html(fetch_rendering(order))

    assert [text for text in ("Secret", "46.75", "53.25") if text in str(page.body)] == []


def test_members_text_stays_text(member, fetch_rendering):
    markup = '"><i id="injected">'
    member.patch("/me/atelier", json={"name": markup, "paymentInstructions": markup})
    order = create_link(member, create_order(member, clientName=markup, notes=markup))
    create_appointment(member, order, title=markup)
    post_payment(member, order, "10")

    assert parse_html(fetch_rendering(order)).select("#injected") == []


def test_rendering_says_that_it_is_no_tax_invoice(member, order, fetch_rendering):
    post_payment(member, order, "10")

    assert "This is not a tax invoice." in read_text(parse_html(fetch_rendering(order)))


def test_link_serves_the_photo_of_a_line(client, database, member):
    photo = upload_photo(member)
    product = store_product(database, member, photo_id=photo["id"])
    order = create_link(member, create_order(member, items=[build_line(productId=str(product.id))]))

    assert client.get(f"{get_client_path(order)}/images/{photo['id']}").status_code == 200


def test_link_serves_no_unrelated_file(client, member, order):
    response = client.get(f"{get_client_path(order)}/images/{upload_photo(member)['id']}")

    assert response.status_code == 404


def test_link_serves_a_date_as_a_calendar_file(client, member, order):
    create_appointment(member, order)

    response = client.get(fetch_page(client, order).select_one(".order-dates a")["href"])

    assert Calendar.from_ical(response.content).events[0].summary == "First fitting · Marina Costa"


def test_link_serves_no_date_of_another_order(client, member, order):
    appointment = create_appointment(member, create_order(member))

    response = client.get(f"{get_client_path(order)}/dates/{appointment['id']}.ics")

    assert response.status_code == 404


def test_qr_decodes_to_the_br_code_of_the_amount_due(client, database):
    member = create_member(client, database, currency="BRL", display_name="Marina")
    member.patch("/me/atelier", json={"pixKey": PIX_KEY, "pixCity": "Recife"})
    order = create_link(member, create_order(member))
    put_instalments(member, order, 3)

    image_uri = fetch_page(client, order).select_one(".order-due img")["src"]

    image = Image.open(BytesIO(b64decode(image_uri.partition(",")[2]))).convert("L")
    expected_code = build_br_code(
        key=PIX_KEY, name="Marina", city="Recife", amount=Decimal("66.67")
    )
    assert zxingcpp.read_barcode(image).text == expected_code


def test_order_in_another_currency_has_no_pix_code(client, member, order):
    member.patch("/me/atelier", json={"pixKey": PIX_KEY})

    assert fetch_page(client, order).select(".order-qr") == []


@pytest.mark.parametrize(
    ("index", "expected_text"), [(0, "Payment receipt $80.00"), (1, "Refund receipt $30.00")]
)
def test_receipt_states_its_amount(member, order, index, expected_text):
    post_payment(member, order, "80")
    post_refund(member, order, "30")

    receipt = parse_html(member.get(get_receipt_path(member, order, index)))

    assert read_text(receipt.select_one(".order-receipt")) == expected_text


def test_voided_payment_has_no_receipt(member, order):
    post_payment(member, order, "80")
    post_void(member, order, 0)

    assert member.get(get_receipt_path(member, order)).json()["code"] == "payment_voided"


def test_a_late_order_does_not_call_its_delivery_date_upcoming(client, member):
    order = create_link(member, create_order(member, dueDate=get_date(-2)))

    heading = fetch_page(client, order).select_one(".order-dates").find_previous("h2")

    assert read_text(heading) == "Dates"
