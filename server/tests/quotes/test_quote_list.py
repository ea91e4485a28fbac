import pytest

from tests.support.members import update_member
from tests.support.sales import (
    build_line,
    create_quote,
    create_quote_in_status,
    get_date,
    get_home_summary,
    list_client_names,
)

STATUSES = ["draft", "sent", "accepted", "rejected", "expired"]


@pytest.fixture
def quotes_in_each_status(member, database):
    for status in STATUSES:
        create_quote_in_status(member, database, status, clientName=status)


@pytest.mark.parametrize("status", STATUSES)
def test_tab_lists_only_its_status(member, quotes_in_each_status, status):
    assert list_client_names(member, "/quotes", status=status) == [status]


def test_counts_match_tabs(member, quotes_in_each_status):
    expected_counts = dict.fromkeys(STATUSES, 1) | {"openTotal": "200.00", "sentTotal": "100.00"}

    assert member.get("/quotes/counts").json() == expected_counts


@pytest.mark.parametrize("path", ["/quotes", "/clients"])
def test_list_excludes_other_members(other_member, quotes_in_each_status, path):
    assert list_client_names(other_member, path) == []


def test_counts_exclude_other_members(other_member, quotes_in_each_status):
    assert other_member.get("/quotes/counts").json()["sent"] == 0


def test_sent_tab_pages_by_nearest_expiry(member):
    for days in (9, 1, 5):
        create_quote(member, "sent", clientName=str(days), validUntil=get_date(days))

    cursor = member.get("/quotes?status=sent&limit=2").json()["nextCursor"]

    assert list_client_names(member, "/quotes", status="sent", cursor=cursor) == ["9"]


@pytest.mark.parametrize("query", ["estudio", "ALGODÃO", "%", "#0002", "#2", "algodao sol"])
def test_search_finds_client_line_and_number(member, query):
    create_quote(member)
    create_quote(member, clientName="Estúdio Sol", items=[build_line(description="Algodão 100%")])

    assert list_client_names(member, "/quotes", q=query) == ["Estúdio Sol"]


def test_summary_totals_only_current_currency(member, database):
    create_quote(member, "sent")
    update_member(database, member, currency="EUR")
    create_quote(member, items=[build_line("30")])

    summary = get_home_summary(member, "quotes")

    assert summary == {"openCount": 2, "openTotal": "30.00", "hasSentQuote": True}


@pytest.mark.parametrize(("status", "expected_value"), [("draft", False), ("rejected", True)])
def test_summary_reports_whether_a_quote_was_ever_sent(member, status, expected_value):
    create_quote(member, status)

    assert get_home_summary(member, "quotes")["hasSentQuote"] is expected_value
