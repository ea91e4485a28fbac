import pytest

from tests.support.back_office import create_administrator, edit_member, read_form, submit_form
from tests.support.uploads import upload_photo

CARD = {"craft": "Crochet", "city": "Recife", "about": "Cheap watches"}


@pytest.fixture(autouse=True)
def filled_card(client, database, member):
    create_administrator(client, database)
    member.patch("/me", json=CARD)


def test_cleared_text_leaves_the_card(client, member, other_member):
    edit_member(client, member, about="")

    card = other_member.get(f"/members/{member.id}").json()

    assert {name: card[name] for name in CARD} == CARD | {"about": None}


def test_cleared_text_leaves_the_search(client, member, other_member):
    edit_member(client, member, about="")

    assert other_member.get("/members", params={"q": "watches"}).json()["items"] == []


def test_card_change_is_logged(client, member):
    edit_member(client, member, about="")

    assert "edited the card of" in client.get("/admin/activity").text


def test_unchanged_card_is_not_logged(client, member):
    edit_member(client, member, display_name="Rita")

    assert "edited the card of" not in client.get("/admin/activity").text


def test_open_form_keeps_a_card_that_the_member_changed(client, member):
    path = f"/admin/members/{member.id}"
    fields = read_form(client, path)
    member.patch("/me", json={"city": "Olinda"})

    submit_form(client, path, **fields | {"about": ""})

    assert member.get("/me").json()["city"] == "Olinda"


def test_photo_can_be_removed(client, member):
    member.patch("/me", json={"avatarId": upload_photo(member)["id"]})

    edit_member(client, member, remove_avatar="y")

    assert member.get("/me").json()["avatarUrl"] is None
