from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from ourela.core.clock import get_now, get_today
from ourela.showcase.models import ShowcaseStat
from tests.support.members import SAME_ORIGIN_HEADERS, update_member
from tests.support.showcase import PAGE_PATH, get_report, save_showcase


@pytest.fixture(autouse=True)
def showcase(member):
    save_showcase(member)


def send_beacon(client, metric="views", user_agent="Safari"):
    headers = SAME_ORIGIN_HEADERS | {"User-Agent": user_agent}
    assert client.post(f"{PAGE_PATH}/visits/{metric}", headers=headers).status_code == 204


def count_views(member):
    return get_report(member)["totals"]["views"]


@pytest.mark.parametrize("days", [7, 30, 90])
def test_report_has_one_item_a_day_ending_today(member, days):
    items = get_report(member, days)["items"]

    expected_days = [str(get_today("UTC") - timedelta(days=age)) for age in reversed(range(days))]
    assert [(item["day"], item["views"]) for item in items] == [(day, 0) for day in expected_days]


def test_report_refuses_another_period(member):
    assert member.get("/showcase/stats?days=8").status_code == 422


@pytest.fixture
def stats_at_boundaries(database, member):
    for age, views in ((0, 1), (6, 2), (7, 10), (13, 20), (14, 100)):
        day = get_today("UTC") - timedelta(days=age)
        database.add(ShowcaseStat(member_id=member.id, day=day, views=views))
    database.commit()


def test_totals_split_at_the_period_boundaries(member, stats_at_boundaries):
    report = get_report(member)

    assert report["totals"]["views"] == 3
    assert report["previousTotals"]["views"] == 30


def test_home_counts_the_views_of_seven_days(member, stats_at_boundaries):
    assert member.get("/home").json()["network"]["weekViewCount"] == 3


def test_visit_counts_on_the_members_calendar_day(client, database, member):
    update_member(database, member, time_zone="America/Sao_Paulo")

    with time_machine.travel(datetime(2030, 3, 10, 1, tzinfo=UTC)):
        send_beacon(client, "contact_clicks")
        today = get_report(member)["items"][-1]

    assert today == {"day": "2030-03-09", "views": 0, "contactClicks": 1, "quoteRequests": 0}


def test_each_visitor_counts_once_a_day(client, member):
    for user_agent in ("Safari", "Safari", "Firefox"):
        send_beacon(client, user_agent=user_agent)

    assert count_views(member) == 2


def test_visitor_counts_again_the_next_day(client, member):
    send_beacon(client)

    with time_machine.travel(get_now() + timedelta(days=1)):
        send_beacon(client)

        assert count_views(member) == 2


def test_link_preview_does_not_count(client, member):
    client.get(PAGE_PATH)

    assert count_views(member) == 0


@pytest.mark.parametrize("name", ["Googlebot/2.1", "GoogleOther", "Google-InspectionTool/1.0"])
def test_crawler_does_not_count(client, member, name):
    send_beacon(client, user_agent=f"Mozilla/5.0 (compatible; {name})")

    assert count_views(member) == 0


def test_owner_with_a_web_session_does_not_count(client, member):
    member.open_web_session()

    send_beacon(client)

    assert count_views(member) == 0


def test_browser_opened_from_the_app_does_not_count(client, member):
    client.get(member.get("/showcase").json()["ownerUrl"])

    send_beacon(client)

    assert count_views(member) == 0


def test_owner_url_redirects_to_the_public_address(client, member):
    page = client.get(member.get("/showcase").json()["ownerUrl"])

    assert str(page.url) == f"http://testserver{PAGE_PATH}"


def test_another_member_counts(client, member, other_member):
    save_showcase(other_member, name="Other")
    client.get(other_member.get("/showcase").json()["ownerUrl"])
    other_member.open_web_session()

    send_beacon(client)

    assert count_views(member) == 1
