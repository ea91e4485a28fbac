import re
from datetime import timedelta

import pytest
import time_machine
from sqlmodel import select

from ourela.core.clock import get_now
from ourela.mail.models import OutgoingMail
from tests.support.members import SAME_ORIGIN_HEADERS, update_member

NEW_PASSWORD = "a new password"


def request_reset(client, username):
    return client.post("/forgot-password", data={"username": username}, headers=SAME_ORIGIN_HEADERS)


def submit_password(client, link, confirmation=NEW_PASSWORD):
    form = {"password": NEW_PASSWORD, "confirmation": confirmation}
    return client.post(link, data=form, headers=SAME_ORIGIN_HEADERS)


@pytest.fixture
def reset_link(client, database, member):
    update_member(database, member, email="marina@atelie.example")
    request_reset(client, "marina")
    return re.search(r"http\S+", database.exec(select(OutgoingMail)).one().body)[0]


def test_link_sets_the_password(client, reset_link):
    submit_password(client, reset_link)

    response = client.post("/auth/login", json={"username": "marina", "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_setting_a_password_ends_every_session(client, member, reset_link):
    submit_password(client, reset_link)

    assert member.get("/me").status_code == 401


def test_link_works_once(client, reset_link):
    submit_password(client, reset_link)

    assert submit_password(client, reset_link).status_code == 410


def test_link_expires_after_an_hour(client, reset_link):
    with time_machine.travel(get_now() + timedelta(minutes=61)):
        assert submit_password(client, reset_link).status_code == 410


def test_opening_or_mistyping_does_not_use_up_the_link(client, reset_link):
    client.get(reset_link)
    submit_password(client, reset_link, confirmation="another password")

    assert "Your password is set" in submit_password(client, reset_link).text


def test_reset_page_does_not_reveal_whether_a_username_exists(client, reset_link):
    assert request_reset(client, "marina").text == request_reset(client, "nobody").text
