import pytest

from tests.support.back_office import create_administrator, read_form, submit_form
from tests.support.uploads import upload_photo

CARD = {"craft": "Crochet", "city": "Recife", "about": "Cheap watches"}


@pytest.fixture
def member_path(client, database, member):
    create_administrator(client, database)
    member.patch("/me", json=CARD)
    return f"/admin/members/{member.id}"


def edit_member(client, path, **changes):
    return submit_form(client, path, **read_form(client, path) | changes)


def test_cleared_text_leaves_the_card(client, member_path, member, other_member):
    edit_member(client, member_path, about="")

    card = other_member.get(f"/members/{member.id}").json()

    assert {name: card[name] for name in CARD} == CARD | {"about": None}


def test_cleared_text_leaves_the_search(client, member_path, other_member):
    edit_member(client, member_path, about="")

    assert other_member.get("/members", params={"q": "watches"}).json()["items"] == []


def test_card_change_is_logged(client, member_path):
    edit_member(client, member_path, about="")

    assert "edited the card of" in client.get("/admin/activity").text


def test_unchanged_card_is_not_logged(client, member_path):
    edit_member(client, member_path, display_name="Rita")

    assert "edited the card of" not in client.get("/admin/activity").text


def test_open_form_keeps_a_card_that_the_member_changed(client, member_path, member):
    fields = read_form(client, member_path)
    member.patch("/me", json={"city": "Olinda"})

    submit_form(client, member_path, **fields | {"about": ""})

    assert member.get("/me").json()["city"] == "Olinda"


def test_photo_can_be_removed(client, member_path, member):
    member.patch("/me", json={"avatarId": upload_photo(member)["id"]})

    edit_member(client, member_path, remove_avatar="y")

    assert member.get("/me").json()["avatarUrl"] is None
