from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import Text, cast, func, literal_column
from sqlmodel import select

from ourela.core.clock import get_now
from ourela.privacy.models import DeletionRequest
from ourela.privacy.tasks import erase_due_members
from ourela.tables import metadata
from ourela.uploads.models import Upload
from ourela.uploads.storage import get_file_path
from tests.support.back_office import create_administrator, submit_form
from tests.support.demo import load_demo_data, sign_in_demo_member
from tests.support.members import PASSWORD, update_member

# These keep the anonymized member's id: for "Message removed", the other side of a direct chat,
# and the record of what was done.
RETAINING_TABLES = {"members", "messages", "channels", "audit_entries", "deletion_requests"}


def run_erasure(run_async, *, after_days):
    with time_machine.travel(get_now() + timedelta(days=after_days)):
        run_async(erase_due_members)


def find_tables_containing(database, text):
    return {
        table.name
        for table in metadata.sorted_tables
        if database.scalar(
            select(func.count())
            .select_from(table)
            .where(cast(literal_column(f"{table.name}.*"), Text).contains(text))
        )
    }


def sign_in(client):
    return client.post("/auth/login", json={"username": "marina", "password": PASSWORD})


@pytest.fixture
def demo_member(client):
    load_demo_data()
    return sign_in_demo_member(client, "marina")


def test_only_the_listed_tables_refer_to_an_erased_member(database, demo_member, run_async):
    demo_member.post("/me/deletion-request")

    run_erasure(run_async, after_days=7)

    assert find_tables_containing(database, demo_member.id) <= RETAINING_TABLES


def test_erasure_leaves_no_name_address_or_client(database, demo_member, run_async):
    demo_member.post("/me/deletion-request")

    run_erasure(run_async, after_days=7)

    texts = ("Marina Costa", "marina@", "Helena Prado", "Cathedral veil")
    assert [text for text in texts if find_tables_containing(database, text)] == []


def test_erasure_deletes_the_members_files(database, demo_member, run_async):
    upload_ids = database.exec(select(Upload.id).filter_by(member_id=demo_member.id)).all()
    demo_member.post("/me/deletion-request")

    run_erasure(run_async, after_days=7)

    assert {get_file_path(upload_id).exists() for upload_id in upload_ids} == {False}


@pytest.mark.parametrize(("after_days", "expected_status"), [(6.9, "pending"), (7, "done")])
def test_erasure_waits_seven_days(database, member, run_async, after_days, expected_status):
    member.post("/me/deletion-request")

    run_erasure(run_async, after_days=after_days)

    assert database.exec(select(DeletionRequest)).one().status == expected_status


def test_request_ends_sessions_and_blocks_sign_in(client, member):
    member.post("/me/deletion-request")

    assert (member.get("/me").status_code, sign_in(client).json()["code"]) == (401, "inactive")


def test_cancelled_request_restores_the_account(client, database, member, run_async):
    request = member.post("/me/deletion-request").json()
    create_administrator(client, database)

    submit_form(client, f"/admin/deletions/{request['id']}/cancel")
    run_erasure(run_async, after_days=8)

    assert sign_in(client).status_code == 200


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

    assert "erased on 16 March 2030" in page.text
