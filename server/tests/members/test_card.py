import json
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest
import time_machine

from ourela.core.clock import get_now
from ourela.members.models import Member
from ourela.privacy.tasks import erase_due_members
from tests.support.members import update_member
from tests.support.showcase import PAGE_PATH, save_showcase

CARD = {"craft": "Crochet/tricô", "city": "São Paulo", "about": "I teach (beginners) on Mondays."}


@pytest.fixture(autouse=True)
def filled_card(member):
    member.patch("/me", json=CARD)


def get_card(viewer, member):
    return viewer.get(f"/members/{member.id}").json()


def search_usernames(viewer, query, **params):
    page = viewer.get("/members", params={"q": query, **params}).json()
    return [item["username"] for item in page["items"]]


def test_card_shows_what_she_filled_in(member, other_member):
    assert CARD.items() <= get_card(other_member, member).items()


def test_card_starts_empty(member, other_member):
    card = get_card(member, other_member)

    assert [card[name] for name in (*CARD, "showcase")] == [None] * 4


def test_card_links_her_published_showcase(member, other_member):
    save_showcase(member, headline="Veils")

    expected = {"name": "Ateliê Rosa", "headline": "Veils", "url": f"http://testserver{PAGE_PATH}"}
    assert get_card(other_member, member)["showcase"] == expected


def test_unpublished_showcase_is_neither_shown_nor_searched(member, other_member):
    save_showcase(member, is_published="")

    assert get_card(other_member, member)["showcase"] is None
    assert search_usernames(other_member, "rosa") == []


def test_card_of_an_inactive_member_is_empty(database, member, other_member):
    update_member(database, member, account_status="inactive")

    card = get_card(other_member, member)

    assert [card[name] for name in CARD] == [None] * 3


@pytest.mark.parametrize(
    "query", ["croch", "TRICO", "sao paulo", "beginners", "marina crochet", "atelie", "quilts"]
)
def test_directory_finds_her_by_her_card(member, other_member, query):
    save_showcase(member, headline="Veils/quilts")

    assert search_usernames(other_member, query) == ["marina"]


@pytest.mark.parametrize("query", ["chet", "crochet lisbon", "%", "@crochet"])
def test_directory_needs_the_start_of_each_word(other_member, query):
    assert search_usernames(other_member, query) == []


def test_mention_search_ignores_the_card(other_member):
    assert search_usernames(other_member, "crochet", namesOnly=True) == []


def test_cleared_field_is_no_longer_found(member, other_member):
    member.patch("/me", json={"craft": " "})

    assert search_usernames(other_member, "crochet") == []


def test_about_over_300_characters_is_refused(member):
    assert "about" in member.patch("/me", json={"about": "a" * 301}).json()["fields"]


def test_export_holds_the_card(member):
    archive = ZipFile(BytesIO(member.get("/me/export").content))

    assert CARD.items() <= json.loads(archive.read("profile.json")).items()


def test_erasure_clears_the_card(database, member, run_async):
    member.post("/me/deletion-request")

    with time_machine.travel(get_now() + timedelta(days=8)):
        run_async(erase_due_members)

    erased = database.get_one(Member, member.id, populate_existing=True)
    assert (erased.craft, erased.city, erased.about, erased.card_words) == (None, None, None, "")
