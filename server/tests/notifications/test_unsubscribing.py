from datetime import timedelta

import pytest
import time_machine

from ourela.core.clock import get_now
from ourela.notifications.mail import queue_unread_mail
from tests.support.mail import deliver_mail
from tests.support.members import update_member
from tests.support.notifications import send_notification


def deliver_unread_mail(member):
    send_notification(member)
    with time_machine.travel(get_now() + timedelta(minutes=20)):
        member.client.portal.call(queue_unread_mail)
        return deliver_mail(member.client)


@pytest.fixture
def unsubscribe_url(database, member):
    update_member(database, member, email="marina@example.com")
    return deliver_unread_mail(member)[0][1].unsubscribe_url


def test_one_click_post_stops_the_mail(client, member, unsubscribe_url):
    client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    assert deliver_unread_mail(member) == []


def test_opening_the_link_changes_nothing(client, member, unsubscribe_url):
    client.get(unsubscribe_url).raise_for_status()

    assert len(deliver_unread_mail(member)) == 1


def test_link_does_not_work_for_another_member(client, member, other_member, unsubscribe_url):
    url = unsubscribe_url.replace(str(member.id), str(other_member.id))

    assert client.post(url).status_code == 404
