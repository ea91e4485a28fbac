import pytest

from ourela.plans.models import Module
from tests.support.back_office import create_administrator, publish_catalog_item, submit_form
from tests.support.members import create_member


@pytest.fixture(autouse=True)
def items(client, database):
    create_administrator(client, database)
    publish_catalog_item(client, title="Véu de noiva", category="Patterns")
    publish_catalog_item(client, title="Gown", description="For every BRIDE", category="patterns")
    publish_catalog_item(client, title="100% linen", category="Fabrics")
    client.cookies.clear()


def list_items(member, **params):
    return member.get("/catalog", params=params).json()["items"]


def list_titles(member, **params):
    return [item["title"] for item in list_items(member, **params)]


@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({}, ["100% linen", "Gown", "Véu de noiva"]),
        ({"q": "veu"}, ["Véu de noiva"]),
        ({"q": "bride"}, ["Gown"]),
        ({"q": "bride gown"}, ["Gown"]),
        ({"q": "%"}, ["100% linen"]),
        ({"category": "Patterns"}, ["Gown", "Véu de noiva"]),
    ],
)
def test_list_is_filtered_and_newest_first(member, params, expected_titles):
    assert list_titles(member, **params) == expected_titles


def test_next_page_continues_the_list(member):
    cursor = member.get("/catalog?limit=2").json()["nextCursor"]

    assert list_titles(member, cursor=cursor) == ["Véu de noiva"]


def test_categories_are_listed_once(member):
    assert member.get("/catalog/categories").json()["items"] == ["Fabrics", "Patterns"]


def test_favourite_belongs_to_one_member(member, other_member):
    [item] = list_items(member, q="gown")

    member.put(f"/catalog/{item['id']}/favourite")

    assert list_titles(member, favourites=True) == ["Gown"]
    assert list_titles(other_member, favourites=True) == []


def test_removed_favourite_leaves_the_list(member):
    [item] = list_items(member, q="gown")
    member.put(f"/catalog/{item['id']}/favourite")

    member.delete(f"/catalog/{item['id']}/favourite")

    assert list_titles(member, favourites=True) == []


def test_image_needs_the_community_module(client, database, member):
    outsider = create_member(client, database, modules=[Module.PRICING])
    image_url = list_items(member)[0]["imageUrl"]

    assert member.get(image_url).status_code == 200
    assert outsider.get(image_url).status_code == 404


def test_editing_the_only_item_corrects_the_case_of_its_category(client, database, member):
    [item] = list_items(member, category="Fabrics")
    create_administrator(client, database, username="olga")

    fields = {"title": "Linen", "description": "Plain", "category": "FABRICS"}
    submit_form(client, f"/admin/catalog/{item['id']}", **fields)

    assert member.get("/catalog/categories").json()["items"] == ["FABRICS", "Patterns"]
