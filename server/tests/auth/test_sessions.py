from datetime import UTC, datetime

import pytest
import time_machine

from ourela.auth.tokens import decode_token, encode_token
from ourela.members.models import AccountStatus
from tests.support.members import PASSWORD, update_member


def get_profile(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def start_second_session(client):
    body = {"username": "marina", "password": PASSWORD}
    return client.post("/auth/login", json=body).json()["token"]


def change_password(member, current_password=PASSWORD, new_password="a new password"):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return member.post("/auth/password", json=body)


def test_altered_token_is_refused(client, member, other_member):
    header, _, signature = member.token.split(".")
    other_claims = other_member.token.split(".")[1]

    response = get_profile(client, f"{header}.{other_claims}.{signature}")

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


def test_expired_session_is_refused(member):
    with time_machine.travel(datetime(2100, 1, 2, tzinfo=UTC)):
        assert member.get("/me").status_code == 401


def test_web_cookie_is_not_a_bearer_token(client, member):
    cookie = encode_token(decode_token(member.token, "api"), "web")

    assert get_profile(client, cookie).status_code == 401


def test_sign_out_ends_the_session(member):
    member.post("/auth/logout")

    assert member.get("/me").status_code == 401


def test_sign_out_clears_the_push_token(client, member):
    member.patch("/me/prefs", json={"pushToken": "installation-1"})
    token = start_second_session(client)

    client.post("/auth/logout", headers={"Authorization": f"Bearer {token}"})

    assert member.get("/me/prefs").json()["pushToken"] is None


def test_suspension_applies_at_the_next_request(database, member):
    update_member(database, member, account_status=AccountStatus.SUSPENDED)

    response = member.get("/me")

    assert (response.status_code, response.json()["code"]) == (403, "inactive")


def test_password_change_keeps_the_callers_session(member):
    change_password(member)

    assert member.get("/me").status_code == 200


def test_repeated_password_change_succeeds(member):
    change_password(member)

    assert change_password(member).status_code == 204


def test_password_change_ends_the_other_sessions(client, member):
    other_token = start_second_session(client)

    change_password(member)

    assert get_profile(client, other_token).status_code == 401


@pytest.mark.parametrize(
    ("passwords", "expected_field"),
    [
        ({"current_password": "wrong"}, "currentPassword"),
        ({"new_password": "short"}, "newPassword"),
    ],
)
def test_password_change_names_the_refused_field(member, passwords, expected_field):
    response = change_password(member, **passwords)

    assert list(response.json()["fields"]) == [expected_field]
