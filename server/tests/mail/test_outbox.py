from datetime import timedelta

import pytest
import time_machine
from sqlmodel import delete, select

from ourela.core.clock import get_now
from ourela.mail import tasks, transport
from ourela.mail.models import OutgoingMail
from ourela.notifications.mail import queue_unread_mail
from ourela.notifications.models import Notification
from ourela.worker import MAIL_BUILDERS
from tests.support.back_office import submit_form
from tests.support.mail import deliver_mail, find_link
from tests.support.members import create_member, update_member
from tests.support.notifications import send_notification


@pytest.fixture(autouse=True)
def member_email(database, member):
    update_member(database, member, email="marina@atelie.example")


@pytest.fixture
def unread_mail(member, run_async):
    """A queued mail about one notification, which is 16 minutes old for the test's duration."""
    send_notification(member)
    with time_machine.travel(get_now() + timedelta(minutes=16)):
        run_async(queue_unread_mail)
        yield


def request_reset(client, username="marina"):
    submit_form(client, "/forgot-password", username=username)


def test_nothing_is_queued_without_a_sender(client, database, monkeypatch):
    monkeypatch.setattr(transport, "_sender", None)

    request_reset(client)

    assert database.exec(select(OutgoingMail)).all() == []


def test_password_link_is_delivered_before_earlier_mail(client, unread_mail):
    request_reset(client)

    subjects = [content.subject for _, content in deliver_mail(client)]

    assert subjects == ["Choose a new password", "What you missed on Ourela"]


def test_delayed_password_link_is_valid_from_its_delivery(client):
    request_reset(client)

    with time_machine.travel(get_now() + timedelta(hours=3)):
        [(_, content)] = deliver_mail(client)
        response = client.get(find_link(content.body))

    assert response.status_code == 200


def test_changing_the_address_cancels_queued_mail(client, member):
    request_reset(client)

    member.patch("/me", json={"email": "new@atelie.example"})

    assert deliver_mail(client) == []


def test_unread_mail_omits_a_notification_deleted_since_it_was_queued(
    client, database, unread_mail
):
    database.exec(delete(Notification))
    database.commit()

    assert deliver_mail(client) == []


def test_unread_mail_follows_the_preferences_at_delivery(client, member, unread_mail):
    member.patch("/me/prefs", json=dict.fromkeys(("chat", "mentions", "orders", "academy"), False))

    assert deliver_mail(client) == []


def test_run_ends_at_its_deadline_with_mail_left(client, database, run_async, monkeypatch):
    create_member(client, database, username="paula", email="paula@atelie.example")
    request_reset(client)
    request_reset(client, "paula")
    recipients = []
    monkeypatch.setattr(tasks, "monotonic", lambda: len(recipients) * transport.TIMEOUT_SECONDS)

    async def raise_timeout(recipient, content):
        recipients.append(recipient)
        raise TimeoutError

    run_async(tasks.deliver_pending_mail, raise_timeout, MAIL_BUILDERS)

    assert recipients == ["marina@atelie.example"]
