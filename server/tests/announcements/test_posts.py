from datetime import timedelta

import pytest
import time_machine
from icalendar import Calendar

from ourela.announcements.notices import send_post_notices
from ourela.core.clock import get_now
from tests.support.back_office import create_administrator, read_form, submit_form
from tests.support.members import create_member, update_member
from tests.support.memberships import format_form_time, load_member, publish_post
from tests.support.notifications import list_notification_titles
from tests.support.uploads import build_image

TITLE = "Live: pricing"


@pytest.fixture(autouse=True)
def administrator(client, database):
    return create_administrator(client, database)


@pytest.fixture
def event_id(client, member):
    """An event in two days, to which `member` is going."""
    post_id = publish_post(client, starts_at=format_form_time(days=2))
    member.put(f"/announcements/{post_id}/receipt", json={"isGoing": True})
    return post_id


def run_job_after(client, **offset):
    with time_machine.travel(get_now() + timedelta(**offset)):
        client.portal.call(send_post_notices)


def edit_post(client, post_id, **changes):
    path = f"/admin/news/{post_id}"
    return submit_form(client, path, **read_form(client, path) | changes)


def list_home_titles(member, name):
    return [post["title"] for post in member.get("/home").json()["news"][name]]


def test_post_notifies_a_member_without_community_once(client, database):
    member = create_member(client, database, modules=[])

    edit_post(client, publish_post(client), text="Bring two.")
    run_job_after(client, minutes=1)

    assert list_notification_titles(member) == [TITLE]


def test_news_preference_stops_the_notification(client, member):
    member.patch("/me/prefs", json={"announcements": False}).raise_for_status()

    publish_post(client)

    assert list_notification_titles(member) == []


def test_post_is_on_home_until_it_is_read(client, member):
    post_id = publish_post(client)
    unread_titles = list_home_titles(member, "unread")

    member.put(f"/announcements/{post_id}/receipt", json={})

    assert (unread_titles, list_home_titles(member, "unread")) == ([TITLE], [])


def test_earlier_post_does_not_wait_for_a_new_member(client, database):
    publish_post(client)

    assert list_home_titles(create_member(client, database), "unread") == []


@pytest.mark.parametrize("restriction", ["plan", "schedule"])
def test_hidden_post_is_unreachable(client, database, member, other_member, restriction):
    fields = {
        "plan": {"plan_ids": str(load_member(database, other_member).plan_id)},
        "schedule": {"publishes_at": format_form_time(hours=1)},
    }[restriction]
    files = {"image": ("post.png", build_image())}
    post_id = publish_post(client, files, starts_at=format_form_time(days=2), **fields)
    with time_machine.travel(get_now() + timedelta(hours=2)):
        image_url = other_member.get(f"/announcements/{post_id}").json()["imageUrl"]

    responses = [
        member.get(f"/announcements/{post_id}"),
        member.get(f"/announcements/{post_id}/calendar"),
        member.put(f"/announcements/{post_id}/receipt", json={}),
        member.get(image_url),
    ]

    assert {response.status_code for response in responses} == {404}
    assert member.get("/announcements").json()["items"] == list_notification_titles(member) == []


def test_scheduled_post_is_announced_after_a_day_of_worker_outage(client, member):
    publish_post(client, publishes_at=format_form_time(hours=1))

    run_job_after(client, hours=25)

    assert list_notification_titles(member) == [TITLE]


def test_event_that_ended_during_an_outage_is_not_announced(client, member):
    publish_post(
        client, publishes_at=format_form_time(hours=1), starts_at=format_form_time(hours=5)
    )

    run_job_after(client, hours=25)

    assert list_notification_titles(member) == []


def test_event_time_goes_from_the_operators_zone_to_the_members(
    client, database, administrator, member
):
    update_member(database, administrator, time_zone="America/Sao_Paulo")
    update_member(database, member, time_zone="Asia/Tokyo")

    publish_post(client, starts_at="2040-01-13T19:00")

    assert member.get("/home").json()["news"]["events"][0]["localStart"] == "2040-01-14T07:00:00"


def test_reminder_goes_once_to_those_going(client, member, other_member, event_id):
    for minutes in (-70, -50, -40):
        run_job_after(client, days=2, minutes=minutes)

    titles = [list_notification_titles(reader) for reader in (member, other_member)]
    assert titles == [["An event starts soon", TITLE], [TITLE]]


def test_no_reminder_follows_the_start(client, member, event_id):
    run_job_after(client, days=2, minutes=5)

    assert list_notification_titles(member) == [TITLE]


def test_new_time_is_announced_to_those_going(client, member, event_id):
    edit_post(client, event_id, starts_at=format_form_time(days=3))

    assert list_notification_titles(member) == ["An event has a new time", TITLE]


def test_other_edit_is_not_announced(client, member, event_id):
    edit_post(client, event_id, text="Bring two.").raise_for_status()

    assert list_notification_titles(member) == [TITLE]


@pytest.mark.parametrize("action", ["cancel", "delete"])
def test_repeated_cancellation_is_announced_once(client, member, event_id, action):
    for _ in range(2):
        submit_form(client, f"/admin/news/{event_id}/{action}")

    assert list_notification_titles(member).count("An event is cancelled") == 1


def test_cancelled_event_takes_no_attendee(client, other_member, event_id):
    submit_form(client, f"/admin/news/{event_id}/cancel")

    response = other_member.put(f"/announcements/{event_id}/receipt", json={"isGoing": True})

    assert response.status_code == 422


def test_reading_again_keeps_her_going(member, event_id):
    assert member.put(f"/announcements/{event_id}/receipt", json={}).json()["isGoing"] is True


@pytest.mark.parametrize("has_community", [True, False])
def test_attendees_are_named_only_with_community(client, database, event_id, has_community):
    reader = create_member(client, database, **{} if has_community else {"modules": []})

    post = reader.get(f"/announcements/{event_id}").json()

    assert (post["goingCount"], len(post["attendees"])) == (1, int(has_community))


def test_operator_sees_who_is_going(client, event_id):
    assert "Marina Costa" in client.get(f"/admin/news/{event_id}/readers?going=true").text


def test_calendar_file_has_the_time_and_the_length(client, member):
    post_id = publish_post(client, starts_at="2040-01-13T19:00", duration_minutes="90")

    [event] = Calendar.from_ical(member.get(f"/announcements/{post_id}/calendar").content).events

    assert f"{event.start:%d %H:%M} {event.end:%H:%M %Z}" == "13 19:00 20:30 UTC"


def test_link_to_join_must_be_a_web_address(client):
    fields = {"title": TITLE, "text": "Text", "join_url": "javascript://alert(1)"}

    assert "Enter a link like" in submit_form(client, "/admin/news/new", **fields).text
