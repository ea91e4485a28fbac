import re
from html import unescape

import pytest

from ourela.showcase.models import ShowcaseSettings
from tests.support.members import create_member
from tests.support.pricing import create_product
from tests.support.showcase import PAGE_PATH, save_showcase, set_modules

INVALID_FIELDS = [{"contact": ""}, {"name": " "}, {"headline": "a" * 61}, {"product_ids": "1"}]


def get_showcase(member):
    return member.get("/showcase").json()


def test_showcase_starts_unpublished(member):
    assert get_showcase(member)["isPublished"] is False


def test_unpublished_showcase_has_no_url(member):
    save_showcase(member, is_published="")

    assert get_showcase(member)["url"] is None


def test_second_atelier_with_a_name_gets_a_numbered_address(member, other_member):
    save_showcase(member)

    save_showcase(other_member)

    assert get_showcase(other_member)["url"] == f"http://testserver{PAGE_PATH}-2"


def test_renaming_the_atelier_keeps_the_address(client, member):
    save_showcase(member)

    save_showcase(member, name="Linha Fina")

    assert "Linha Fina" in client.get(PAGE_PATH).text


@pytest.mark.parametrize("fields", INVALID_FIELDS)
def test_refused_form_keeps_the_input(member, fields):
    response = save_showcase(member, introduction="Sewn by hand", **fields)

    assert response.status_code == 422
    assert "Sewn by hand" in response.text


@pytest.mark.parametrize("fields", INVALID_FIELDS)
def test_refused_form_stores_nothing(member, fields):
    save_showcase(member, **fields)

    assert get_showcase(member)["name"] == "Marina Costa"


@pytest.mark.parametrize("fields", INVALID_FIELDS)
def test_unpublish_works_with_invalid_edits(client, member, fields):
    save_showcase(member)

    save_showcase(member, is_published="", **fields)

    assert client.get(PAGE_PATH).status_code == 404


def test_unpublish_works_after_the_limit_was_lowered(database, member):
    product_ids = [create_product(member, name=name)["id"] for name in ("Apron", "Veil")]
    save_showcase(member, product_ids=product_ids)
    database.add(ShowcaseSettings(product_limit=1))
    database.commit()

    response = save_showcase(member, product_ids=product_ids, is_published="")

    assert "Saved. Only you can see it." in response.text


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
def test_editor_requires_authentication(client, path):
    assert client.get(path).status_code == 401


@pytest.mark.parametrize("path", ["/showcase/edit", "/showcase/preview"])
def test_editor_requires_network(client, database, path):
    create_member(client, database, modules=[]).open_web_session()

    assert client.get(path).status_code == 403


def open_editor(member):
    """Return the `baseline` that the editor's form posts back."""
    member.open_web_session()
    page = member.client.get("/showcase/edit").text
    return unescape(re.search(r'name="baseline" value="([^"]*)"', page)[1])


def test_stale_editor_keeps_a_product_chosen_elsewhere(client, member):
    save_showcase(member)
    baseline = open_editor(member)
    save_showcase(member, product_ids=create_product(member)["id"])

    save_showcase(member, baseline=baseline, headline="Veils")

    assert "Linen apron" in client.get(PAGE_PATH).text


def test_stale_editor_does_not_publish_again(member):
    save_showcase(member)
    baseline = open_editor(member)
    save_showcase(member, is_published="")

    save_showcase(member, baseline=baseline, headline="Veils")

    assert get_showcase(member)["isPublished"] is False


def test_field_edited_in_two_editors_is_a_conflict(member):
    save_showcase(member)
    baseline = open_editor(member)
    save_showcase(member, headline="Aprons")

    assert save_showcase(member, baseline=baseline, headline="Veils").status_code == 409
