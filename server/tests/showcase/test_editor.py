import pytest

from ourela.showcase.models import ShowcaseSettings
from tests.support.members import create_member
from tests.support.pricing import create_product
from tests.support.showcase import PAGE_PATH, save_showcase, set_modules


def get_showcase(member):
    return member.get("/showcase").json()


def test_showcase_starts_unpublished(member):
    showcase = get_showcase(member)

    assert (showcase["name"], showcase["isPublished"], showcase["url"]) == (
        "Marina Costa",
        False,
        None,
    )


def test_second_atelier_with_a_name_gets_a_numbered_address(member, other_member):
    save_showcase(member)

    save_showcase(other_member)

    assert get_showcase(other_member)["url"] == f"http://testserver{PAGE_PATH}-2"


def test_renaming_the_atelier_keeps_the_address(client, member):
    save_showcase(member)

    save_showcase(member, name="Linha Fina")

    assert "Linha Fina" in client.get(PAGE_PATH).text


@pytest.mark.parametrize(
    "fields", [{"contact": ""}, {"name": " "}, {"headline": "a" * 61}, {"product_ids": "1"}]
)
def test_refused_form_keeps_the_input_and_stores_nothing(member, fields):
    response = save_showcase(member, introduction="Sewn by hand", **fields)

    assert (response.status_code, "Sewn by hand" in response.text) == (422, True)
    assert get_showcase(member)["name"] == "Marina Costa"


def test_more_products_than_the_limit_are_refused(database, member):
    database.add(ShowcaseSettings(product_limit=1))
    database.commit()
    product_ids = [create_product(member, name=name)["id"] for name in ("Apron", "Veil")]

    response = save_showcase(member, product_ids=product_ids)

    assert "You chose 2 products. A showcase holds up to 1." in response.text


def test_another_members_product_is_not_shown(client, member, other_member):
    save_showcase(member, product_ids=create_product(other_member)["id"])

    assert "Linen apron" not in client.get(PAGE_PATH).text


def test_editor_checks_the_stored_products(client, member):
    product_id = create_product(member)["id"]

    editor = save_showcase(member, product_ids=product_id).text

    assert f'name="product_ids" value="{product_id}" checked' in editor


def test_saving_without_pricing_keeps_the_chosen_products(client, database, member):
    save_showcase(member, product_ids=create_product(member)["id"])
    set_modules(database, member, ["network"])

    save_showcase(member)

    set_modules(database, member, ["network", "pricing"])
    assert "Linen apron" in client.get(PAGE_PATH).text


@pytest.mark.parametrize("path", ["/showcase/edit", "/showcase/preview"])
def test_editor_needs_a_session(client, path):
    assert client.get(path).status_code == 401


@pytest.mark.parametrize("path", ["/showcase/edit", "/showcase/preview"])
def test_editor_needs_network(client, database, path):
    create_member(client, database, modules=[]).open_web_session()

    assert client.get(path).status_code == 403
