from datetime import datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from ourela.quotes.tasks import remind_of_expiring_quotes
from tests.support.notifications import list_notification_titles
from tests.support.sales import (
    build_line,
    create_quote,
    get_date,
    get_quote,
    list_client_names,
    read_json,
)


@pytest.fixture
def original(member):
    return create_quote(member, "sent", items=[build_line("320")])


@pytest.fixture
def revision(member, original):
    return read_json(member.post(f"/quotes/{original['id']}/revise", json={"id": str(uuid4())}))


def test_original_refers_to_its_revision(member, original, revision):
    expected_fields = {"replacedById": revision["id"], "replacedByNumber": 2}

    assert get_quote(member, original).items() >= expected_fields.items()


def test_original_is_listed_as_expired(member, revision):
    assert list_client_names(member, "/quotes", status="expired") == ["Beatriz Lima"]


def test_open_total_counts_only_the_revision(member, revision):
    member.patch(f"/quotes/{revision['id']}", json={"items": [build_line("350")]})
    member.post(f"/quotes/{revision['id']}/send")

    assert member.get("/quotes/counts").json()["openTotal"] == "350.00"


@pytest.mark.parametrize("action", ["accept", "reject", "extend", "link", "revise"])
def test_original_refuses_action(member, original, revision, action):
    response = member.post(f"/quotes/{original['id']}/{action}", json={"validUntil": get_date(30)})

    assert response.json()["code"] == "quote_replaced"


def test_original_gets_no_expiry_reminder(member, original, revision, run_async):
    last_morning = datetime.fromisoformat(f"{original['validUntil']}T09:00Z")

    with time_machine.travel(last_morning - timedelta(days=1)):
        run_async(remind_of_expiring_quotes)

    assert list_notification_titles(member) == []


def test_original_stays_expired_when_the_revision_is_deleted(member, original, revision):
    member.delete(f"/quotes/{revision['id']}")

    assert get_quote(member, original)["status"] == "expired"


def test_repeated_revise_returns_the_same_draft(member, original, revision):
    response = member.post(f"/quotes/{original['id']}/revise", json={"id": revision["id"]})

    assert response.json() == revision
