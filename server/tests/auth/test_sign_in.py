from datetime import timedelta

import pytest
import time_machine

from ourela.core.clock import get_now
from ourela.members.models import AccountStatus, Member
from tests.support.members import PASSWORD, create_member, update_member


def sign_in(client, username="marina", password=PASSWORD, **fields):
    return client.post("/auth/login", json={"username": username, "password": password, **fields})


def fail_sign_ins(client, attempt_count):
    return [sign_in(client, password="wrong") for _ in range(attempt_count)]


def test_sign_in_returns_a_token_that_authenticates(client, member):
    token = sign_in(client).json()["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["username"] == "marina"


@pytest.mark.parametrize("typed_username", [" JOÃO ", "joa\u0303o"])
def test_sign_in_normalizes_case_spaces_and_unicode(client, database, typed_username):
    create_member(client, database, username="joão")

    assert sign_in(client, typed_username).status_code == 200


def test_sign_in_answers_unknown_username_like_wrong_password(client, member):
    wrong_password = sign_in(client, password="wrong")
    unknown_username = sign_in(client, username="nobody")

    assert (wrong_password.status_code, unknown_username.status_code) == (401, 401)
    assert wrong_password.json() == unknown_username.json()


@pytest.mark.parametrize("status", [AccountStatus.INACTIVE, AccountStatus.SUSPENDED])
def test_sign_in_reports_inactive_after_the_right_password(client, database, member, status):
    update_member(database, member, account_status=status)

    response = sign_in(client)

    assert (response.status_code, response.json()["code"]) == (403, "inactive")


def test_sign_in_hides_inactive_from_a_wrong_password(client, database, member):
    update_member(database, member, account_status=AccountStatus.INACTIVE)

    assert sign_in(client, password="wrong").json()["code"] == "invalid_credentials"


def test_sign_in_refuses_a_member_without_a_password(client, database):
    create_member(client, database, username="marina", password_hash=None)

    assert sign_in(client, password="").status_code == 401


def test_sign_in_succeeds_after_nine_failures(client, member):
    fail_sign_ins(client, 9)

    assert sign_in(client).status_code == 200


def test_sign_in_after_ten_failures_says_when_to_try_again(client, member):
    fail_sign_ins(client, 10)

    response = sign_in(client)

    assert response.status_code == 429
    assert response.json()["message"].endswith("Try again in 15 minutes.")


def test_sign_in_limit_ends_with_its_window(client, member):
    fail_sign_ins(client, 10)

    with time_machine.travel(get_now() + timedelta(minutes=15, seconds=1)):
        assert sign_in(client).status_code == 200


def test_only_the_first_sign_in_adopts_the_device_region(client, member):
    sign_in(client, currency="BRL", timeZone="America/Sao_Paulo")

    profile = sign_in(client, currency="EUR", timeZone="Europe/Lisbon").json()["member"]

    assert (profile["currency"], profile["timeZone"]) == ("BRL", "America/Sao_Paulo")


def test_sign_in_ignores_an_unsupported_device_region(client, member):
    response = sign_in(client, currency="XYZ", timeZone="Mars/Olympus", locale="../x")

    profile = response.json()["member"]
    assert (profile["currency"], profile["timeZone"]) == ("USD", "UTC")


def test_changed_password_is_stored_as_an_argon2_hash(database, member):
    member.post("/auth/password", json={"currentPassword": PASSWORD, "newPassword": "new secret"})

    stored = database.get_one(Member, member.id, populate_existing=True)
    assert stored.password_hash.startswith("$argon2id$")
