import pytest

from tests.support.back_office import create_administrator, submit_form
from tests.support.pricing import create_product
from tests.support.showcase import PAGE_PATH, save_showcase


@pytest.fixture(autouse=True)
def showcases(client, database, member, other_member):
    product_ids = [create_product(member, name=name)["id"] for name in ("Veil", "Apron")]
    save_showcase(member, product_ids=product_ids)
    save_showcase(other_member, name="Linha Fina")
    create_administrator(client, database)


def edit_showcase(client, member, **fields):
    return submit_form(client, f"/admin/showcases/{member.id}", **{"slug": "atelie-rosa", **fields})


@pytest.mark.parametrize("query", ["COSTA", "atelie-ro"])
def test_search_finds_a_member_or_an_address(client, query):
    page = client.get("/admin/showcases", params={"q": query}).text

    assert ("Marina Costa" in page, "Paula Rocha" in page) == (True, False)


def test_settings_apply_to_a_published_page(client):
    submit_form(client, "/admin/showcases/settings", product_limit="1", footer_text="<b>Guild")

    page = client.get(PAGE_PATH).text

    assert [text in page for text in ("Veil", "Apron", "&lt;b&gt;Guild")] == [True, False, True]


@pytest.mark.parametrize("product_limit", ["0", "101", "many", ""])
def test_invalid_product_limit_is_refused(client, product_limit):
    response = submit_form(client, "/admin/showcases/settings", product_limit=product_limit)

    assert (response.status_code, "from 1 to 100" in response.text) == (422, True)


def test_new_address_replaces_the_old_one(client, member):
    edit_showcase(client, member, slug="Rosa")

    assert [client.get(path).status_code for path in ("/s/rosa", PAGE_PATH)] == [200, 404]


@pytest.mark.parametrize("slug", ["linha-fina", "a/b", "-a", "ateliê", ""])
def test_used_or_malformed_address_is_refused(client, member, slug):
    assert edit_showcase(client, member, slug=slug).status_code == 422


def test_blocked_showcase_cannot_be_published_again(client, member):
    edit_showcase(client, member, is_blocked="y")

    response = save_showcase(member)

    assert (response.status_code, client.get(PAGE_PATH).status_code) == (422, 404)


def test_unblocked_showcase_waits_for_the_member_to_publish(client, member):
    edit_showcase(client, member, is_blocked="y")
    edit_showcase(client, member)
    status_before_publishing = client.get(PAGE_PATH).status_code

    save_showcase(member)

    assert (status_before_publishing, client.get(PAGE_PATH).status_code) == (404, 200)


def test_blocking_is_recorded(client, member):
    edit_showcase(client, member, is_blocked="y")

    assert "Alice unpublished the showcase of Marina Costa" in client.get("/admin/activity").text
