from datetime import timedelta

import time_machine

from ourela.core.clock import get_now
from ourela.core.database import open_transaction
from ourela.notifications.mail import queue_unread_mail
from ourela.notifications.models import Category, Kind
from ourela.notifications.service import notify_members
from ourela.plans.models import Module
from tests.support.mail import deliver_mail
from tests.support.members import create_member, update_member
from tests.support.notifications import list_notification_titles, send_notification
from tests.support.sockets import open_socket, receive_frame


def run_mail_job(client, *, after_minutes):
    with time_machine.travel(get_now() + timedelta(minutes=after_minutes)):
        client.portal.call(queue_unread_mail)
        return [content for _, content in deliver_mail(client)]


def test_notification_arrives_on_the_socket(member):
    with open_socket(member) as socket:
        send_notification(member, "Helena accepted")

        assert receive_frame(socket)["notification"]["title"] == "Helena accepted"


def test_notification_is_not_stored_when_its_preference_is_off(member):
    member.patch("/me/prefs", json={"orders": False})

    send_notification(member)

    assert list_notification_titles(member) == []


def test_notification_is_not_stored_without_its_module(client, database):
    member = create_member(client, database, modules=[])

    send_notification(member)

    assert list_notification_titles(member) == []


def test_preference_update_keeps_the_other_preferences(member):
    member.patch("/me/prefs", json={"chat": False})

    preferences = member.patch("/me/prefs", json={"academy": False}).json()

    assert [preferences[name] for name in ("chat", "mentions", "academy")] == [False, True, False]


def test_notifications_are_paged_newest_first(member):
    for title in ("first", "second", "third"):
        send_notification(member, title)
    cursor = member.get("/notifications?limit=2").json()["nextCursor"]

    page = member.get("/notifications", params={"limit": 2, "cursor": cursor}).json()

    assert ([item["title"] for item in page["items"]], page["nextCursor"]) == (["first"], None)


def test_unread_count_includes_later_pages(member):
    send_notification(member, "older")
    send_notification(member, "newer")
    [newer] = member.get("/notifications?limit=1").json()["items"]

    member.post(f"/notifications/{newer['id']}/read")

    assert member.get("/notifications?limit=1").json()["unreadCount"] == 1


def test_unread_notifications_go_out_in_one_mail_after_fifteen_minutes(client, database, member):
    update_member(database, member, email="marina@atelie.example")
    send_notification(member, "Helena accepted")
    send_notification(member, "Order due tomorrow")

    assert run_mail_job(client, after_minutes=14) == []
    [mail] = run_mail_job(client, after_minutes=16)

    assert "- Helena accepted\n- Order due tomorrow\n" in mail.body


def test_notification_is_mailed_once(client, database, member):
    update_member(database, member, email="marina@atelie.example")
    send_notification(member)
    run_mail_job(client, after_minutes=16)

    assert run_mail_job(client, after_minutes=40) == []


def test_read_notification_is_not_mailed(client, database, member):
    update_member(database, member, email="marina@atelie.example")
    send_notification(member)

    member.post("/notifications/read")

    assert run_mail_job(client, after_minutes=16) == []


def test_reading_a_shared_notification_leaves_it_unread_for_others(member, other_member, run_async):
    async def notify_everyone():
        async with open_transaction() as session:
            await notify_members(
                session,
                None,
                category=Category.ACADEMY,
                module=Module.ACADEMY,
                kind=Kind.NEW_LESSON,
                parameters={"course": "Pricing"},
                body="",
                path="/academy",
            )

    run_async(notify_everyone)
    [notification] = member.get("/notifications").json()["items"]

    member.post(f"/notifications/{notification['id']}/read")

    assert other_member.get("/notifications").json()["unreadCount"] == 1
