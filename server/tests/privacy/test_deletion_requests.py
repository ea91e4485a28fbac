from datetime import UTC, datetime

import pytest
import time_machine
from sqlmodel import select

from ourela.operator.models import OperatorProfile
from ourela.privacy.models import DeletionRequest
from tests.support.back_office import create_administrator, submit_form
from tests.support.mail import deliver_mail
from tests.support.members import PASSWORD, update_member

EXPECTED_NOTICE = (
    "erased on March 17, 2030. To keep it, get in touch before then: Makers, hello@makers.example"
)


def sign_in(client):
    return client.post("/auth/login", json={"username": "marina", "password": PASSWORD})


@pytest.fixture
def request_id(database, member):
    update_member(database, member, email="marina@atelie.example")
    database.add(OperatorProfile(name="Makers", contact_email="hello@makers.example"))
    database.commit()
    with time_machine.travel(datetime(2030, 3, 10, 12, tzinfo=UTC)):
        yield member.post("/me/deletion-request").json()["id"]


def test_request_ends_the_session(member, request_id):
    assert member.get("/me").status_code == 401


def test_request_blocks_sign_in(client, request_id):
    assert sign_in(client).json()["code"] == "inactive"


def test_sign_in_names_the_erasure_date_and_the_contact(client, request_id):
    assert EXPECTED_NOTICE in sign_in(client).json()["message"]


def test_mail_names_the_erasure_date_and_the_contact(client, request_id):
    [(_, content)] = deliver_mail(client)

    assert EXPECTED_NOTICE in content.body


def test_cancelled_request_restores_the_account(client, database, request_id):
    create_administrator(client, database)

    submit_form(client, f"/admin/deletions/{request_id}/cancel")

    assert sign_in(client).status_code == 200


def test_member_page_offers_immediate_erasure(client, database, member, request_id):
    create_administrator(client, database)

    assert f"/admin/deletions/{request_id}/erase" in client.get(f"/admin/members/{member.id}").text


def test_administrator_erases_before_the_due_date(client, database, request_id):
    create_administrator(client, database)

    submit_form(client, f"/admin/deletions/{request_id}/erase")

    assert database.exec(select(DeletionRequest)).one().status == "done"


def test_last_administrator_cannot_request_deletion(client, database):
    administrator = create_administrator(client, database)

    assert administrator.post("/me/deletion-request").json()["code"] == "last_administrator"


@pytest.mark.parametrize(("password", "expected_count"), [(PASSWORD, 1), ("wrong", 0)])
def test_web_page_takes_an_inactive_members_request(
    client, database, member, password, expected_count
):
    update_member(database, member, account_status="inactive")

    submit_form(client, "/request-deletion", username="marina", password=password, confirmation="y")

    assert len(database.exec(select(DeletionRequest)).all()) == expected_count


def test_web_page_names_the_erasure_date_in_the_members_time_zone(client, database, member):
    update_member(database, member, time_zone="America/Sao_Paulo")

    with time_machine.travel(datetime(2030, 3, 10, 1, tzinfo=UTC)):
        page = submit_form(
            client, "/request-deletion", username="marina", password=PASSWORD, confirmation="y"
        )

    assert "erased on March 16, 2030" in page.text
