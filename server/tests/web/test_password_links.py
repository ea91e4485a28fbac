from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from ourela.core.clock import get_now
from tests.support.mail import deliver_mail, find_link
from tests.support.members import SAME_ORIGIN_HEADERS, update_member

NEW_PASSWORD = "a new password"


def request_reset(client, username):
    return client.post("/forgot-password", data={"username": username}, headers=SAME_ORIGIN_HEADERS)


def submit_password(client, link, confirmation=NEW_PASSWORD, **fields):
    form = {"password": NEW_PASSWORD, "confirmation": confirmation, **fields}
    return client.post(link, data=form, headers=SAME_ORIGIN_HEADERS)


@pytest.fixture
def reset_link(client, database, member):
    update_member(database, member, email="marina@atelie.example")
    request_reset(client, "marina")
    [(_, content)] = deliver_mail(client)
    return find_link(content.body)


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


def test_link_stays_valid_after_a_view_and_a_refused_form(client, reset_link):
    client.get(reset_link)
    submit_password(client, reset_link, confirmation="another password")

    assert "Your password is set" in submit_password(client, reset_link).text


def test_reset_page_does_not_reveal_whether_a_username_exists(client, reset_link):
    assert request_reset(client, "marina").text == request_reset(client, "nobody").text


def test_repeated_submission_shows_the_success_page(client, reset_link):
    submission_id = str(uuid4())
    submit_password(client, reset_link, submission_id=submission_id)

    response = submit_password(client, reset_link, submission_id=submission_id)

    assert "Your password is set" in response.text


def test_changing_the_address_revokes_the_link(client, member, reset_link):
    member.patch("/me", json={"email": "new@atelie.example"})

    assert client.get(reset_link).status_code == 410


def test_reset_ends_a_sign_in_lockout(client, reset_link):
    for _ in range(11):
        client.post("/auth/login", json={"username": "marina", "password": "wrong"})
    submit_password(client, reset_link)

    response = client.post("/auth/login", json={"username": "marina", "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_reset_is_requested_by_email_address(client, database, member):
    update_member(database, member, email="Marina@atelie.example")

    request_reset(client, "marina@ATELIE.example")

    assert [recipient for recipient, _ in deliver_mail(client)] == ["Marina@atelie.example"]
