from urllib.parse import parse_qs, urlsplit

import pytest
from bs4 import BeautifulSoup

from ourela.showcase.models import ShowcaseSettings
from tests.support.pricing import create_product, create_supply
from tests.support.showcase import PAGE_PATH, save_showcase, set_modules
from tests.support.uploads import upload_photo


@pytest.fixture
def product(member):
    """It costs 46.75 and sells for 70.13."""
    photo_ids = [upload_photo(member)["id"] for _ in range(3)]
    supply = create_supply(member)
    product = create_product(member, supply, description="Washed linen", photoIds=photo_ids[::-1])
    save_showcase(member, product_ids=product["id"], priced_product_ids=product["id"])
    return product


def get_page(client, product, path=PAGE_PATH):
    return client.get(f"{path}/products/{product['id']}")


def parse_page(client, product):
    return BeautifulSoup(get_page(client, product).text, "html.parser")


def get_last_photo(client, product, path=PAGE_PATH):
    return client.get(f"{path}/images/{product['photos'][-1]['id']}?size=icon")


def test_page_shows_the_description_and_price(client, product):
    text = parse_page(client, product).select_one(".product-details").get_text("|", strip=True)

    assert text == "Linen apron|$70.13|Washed linen"


def test_page_shows_no_cost(client, product):
    assert "46.75" not in get_page(client, product).text


def test_hidden_price_is_nowhere_in_the_page(client, member, product):
    save_showcase(member, product_ids=product["id"])

    assert "70.13" not in get_page(client, product).text


def test_page_shows_the_photos_in_order(client, product):
    images = parse_page(client, product).select(".product-photos img")

    shown_ids = [urlsplit(image["src"]).path.rpartition("/")[2] for image in images]
    assert shown_ids == [photo["id"] for photo in product["photos"]]


def test_link_preview_has_the_products_title_and_photo(client, product):
    page = parse_page(client, product)

    assert page.find(property="og:title")["content"] == "Linen apron · Ateliê Rosa"
    assert product["photoId"] in page.find(property="og:image")["content"]


def test_whatsapp_message_names_the_product(client, member):
    product = create_product(member, name="Veil & comb #2")
    save_showcase(member, product_ids=product["id"], contact="WhatsApp +55 11 91234-5678")

    link = urlsplit(parse_page(client, product).select_one("[data-beacon-url]")["href"])

    assert link.path == "/5511912345678"
    assert "Veil & comb #2" in parse_qs(link.query)["text"][0]


def push_past_limit(database, member, product):
    save_showcase(member, product_ids=[create_product(member, name="Veil")["id"], product["id"]])
    database.add(ShowcaseSettings(product_limit=1))
    database.commit()


@pytest.mark.parametrize(
    "hide_product",
    [
        lambda database, member, product: save_showcase(member),
        lambda database, member, product: member.delete(f"/products/{product['id']}"),
        lambda database, member, product: set_modules(database, member, ["network"]),
        lambda database, member, product: member.patch(
            f"/products/{product['id']}", json={"batchUnit": "g"}
        ),
        push_past_limit,
    ],
    ids=["unchosen", "deleted", "plan without Pricing", "only a component", "past the limit"],
)
def test_hidden_product_serves_no_page_or_photo(client, database, member, product, hide_product):
    assert get_last_photo(client, product).status_code == 200

    hide_product(database, member, product)

    assert get_page(client, product).status_code == 404
    assert get_last_photo(client, product).status_code == 404


def test_removed_photo_is_private(client, member, product):
    member.patch(f"/products/{product['id']}", json={"photoIds": [product["photoId"]]})

    assert get_last_photo(client, product).status_code == 404


@pytest.mark.parametrize("path", [f"{PAGE_PATH}-2", "/showcase/preview"])
def test_another_showcase_serves_no_page_or_photo(client, other_member, product, path):
    save_showcase(other_member)
    other_member.open_web_session()

    assert get_page(client, product, path).status_code == 404
    assert get_last_photo(client, product, path).status_code == 404


def test_owner_previews_an_unpublished_product(client, member, product):
    save_showcase(member, product_ids=product["id"], is_published="")
    member.open_web_session()

    assert get_page(client, product, "/showcase/preview").status_code == 200
    assert get_last_photo(client, product, "/showcase/preview").status_code == 200
