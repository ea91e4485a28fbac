import re

import pytest

from tests.support.members import create_member, update_member
from tests.support.pricing import create_product, create_supply
from tests.support.showcase import PAGE_PATH, save_showcase, set_modules
from tests.support.uploads import upload_photo

MARKUP = '"><img src=x>'


@pytest.fixture
def product(member):
    """It costs 46.75 and sells for 70.13."""
    return create_product(member, create_supply(member), photoId=upload_photo(member)["id"])


def get_image(client, upload_id):
    return client.get(f"{PAGE_PATH}/images/{upload_id}")


def test_page_shows_a_chosen_price(client, member, product):
    save_showcase(member, product_ids=product["id"], priced_product_ids=product["id"])

    assert "$70.13" in client.get(PAGE_PATH).text


def test_page_shows_no_cost(client, member, product):
    save_showcase(member, product_ids=product["id"], priced_product_ids=product["id"])

    assert "46.75" not in client.get(PAGE_PATH).text


def test_page_hides_a_price_that_was_not_chosen(client, member, product):
    save_showcase(member, product_ids=product["id"])

    page = client.get(PAGE_PATH).text

    assert "Linen apron" in page
    assert "70.13" not in page


def test_price_of_zero_reads_price_on_request(client, member):
    product_id = create_product(member, customPrice="0")["id"]

    save_showcase(member, product_ids=product_id, priced_product_ids=product_id)

    assert "Price on request" in client.get(PAGE_PATH).text


def test_page_shows_the_city_and_lead_time(client, member):
    save_showcase(member, city="Curitiba", lead_time="3 weeks")

    assert "Curitiba · Made to order in 3 weeks" in client.get(PAGE_PATH).text


def test_products_are_in_the_chosen_order(client, member):
    product_ids = [create_product(member, name=name)["id"] for name in ("Veil", "Apron", "Tote")]

    save_showcase(member, product_ids=product_ids)

    assert re.findall(r"/products/([\w-]+)", client.get(PAGE_PATH).text) == product_ids


def test_link_preview_image_is_public(client, member, product):
    save_showcase(member, product_ids=product["id"])
    image_url = f"http://testserver{PAGE_PATH}/images/{product['photoId']}?size=link-preview"

    assert f'property="og:image" content="{image_url}"' in client.get(PAGE_PATH).text
    assert client.get(image_url).headers["content-type"] == "image/jpeg"


def test_photo_of_an_unchosen_product_is_private(client, member, product):
    save_showcase(member)

    assert get_image(client, product["photoId"]).status_code == 404


@pytest.mark.parametrize(
    "hide_showcase",
    [
        lambda database, member: save_showcase(member, is_published=""),
        lambda database, member: update_member(database, member, account_status="suspended"),
        lambda database, member: set_modules(database, member, ["pricing"]),
        lambda database, member: member.post("/me/deletion-request"),
    ],
    ids=["unpublished", "suspended", "plan without Network", "deletion requested"],
)
def test_hidden_showcase_serves_no_page_or_image(client, database, member, product, hide_showcase):
    save_showcase(member, product_ids=product["id"])

    hide_showcase(database, member)

    paths = ("", f"/products/{product['id']}", f"/images/{product['photoId']}")
    assert [client.get(PAGE_PATH + path).status_code for path in paths] == [404, 404, 404]


def test_page_has_no_products_without_pricing(client, database, member, product):
    save_showcase(member, product_ids=product["id"])

    set_modules(database, member, ["network"])

    assert "Linen apron" not in client.get(PAGE_PATH).text
    assert get_image(client, product["photoId"]).status_code == 404


@pytest.mark.parametrize(
    "path",
    [
        "{page}",
        "{page}/products/{product_id}",
        "{page}/contact",
        "{page}/request",
        "{page}/request/sent",
        "/showcase/edit",
        "/showcase/preview",
    ],
)
def test_markup_shows_as_text(client, database, path):
    member = create_member(client, database)
    product = create_product(member, name=MARKUP, description=MARKUP)
    save_showcase(member)
    fields = dict.fromkeys(
        ("name", "headline", "introduction", "contact", "city", "lead_time"), MARKUP
    )
    save_showcase(member, product_ids=product["id"], **fields)
    member.open_web_session()

    page = client.get(path.format(page=PAGE_PATH, product_id=product["id"])).text

    assert "<img src=x>" not in page
    assert "&lt;img src=x&gt;" in page


@pytest.mark.parametrize(
    ("contact", "expected_url"),
    [
        ("Write to rosa@atelie.example", "mailto:rosa@atelie.example"),
        ("+55 (11) 91234-5678", "tel:+5511912345678"),
        ("https://atelie.example/chat", "https://atelie.example/chat"),
        ("See www.atelie.example.", "https://www.atelie.example"),
    ],
)
def test_contact_page_links_the_contact(client, member, contact, expected_url):
    save_showcase(member, contact=contact)

    assert f'href="{expected_url}"' in client.get(f"{PAGE_PATH}/contact").text


@pytest.mark.parametrize(("headline", "has_stop"), [("Veils.", True), ("Made to last!", False)])
def test_headline_ends_with_one_punctuation_mark(client, member, headline, has_stop):
    save_showcase(member, headline=headline)

    assert ("display-stop" in client.get(PAGE_PATH).text) is has_stop


def test_malformed_address_is_not_found(client):
    assert client.get("/s/a%00b").status_code == 404
