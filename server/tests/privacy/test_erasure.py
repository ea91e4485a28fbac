from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import Text, cast, func, literal_column
from sqlmodel import delete, select

from ourela.core.clock import get_now
from ourela.members.models import Member
from ourela.privacy.erased_members import request_repeated_erasures
from ourela.privacy.models import DeletionRequest
from ourela.privacy.tasks import erase_due_members
from ourela.tables import metadata
from ourela.uploads.models import Upload
from ourela.uploads.storage import get_file_path
from tests.support.back_office import create_administrator, submit_form
from tests.support.demo import load_demo_data, sign_in_demo_member
from tests.support.members import update_member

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


def test_erasure_leaves_no_trace_of_a_member_who_used_every_feature(client, database, run_async):
    load_demo_data()
    member = sign_in_demo_member(client, "marina")
    texts = ("Marina Costa", "marina@", "Helena Prado", "Cathedral veil")
    upload_ids = database.exec(select(Upload.id).filter_by(member_id=member.id)).all()
    member.post("/me/deletion-request")

    run_erasure(run_async, after_days=7)

    assert find_tables_containing(database, member.id) <= RETAINING_TABLES
    assert [text for text in texts if find_tables_containing(database, text)] == []
    assert {get_file_path(upload_id).exists() for upload_id in upload_ids} == {False}


@pytest.mark.parametrize(("after_days", "expected_status"), [(6.9, "pending"), (7, "done")])
def test_erasure_waits_seven_days(database, member, run_async, after_days, expected_status):
    member.post("/me/deletion-request")

    run_erasure(run_async, after_days=after_days)

    assert database.exec(select(DeletionRequest)).one().status == expected_status


def test_cancelled_request_erases_nothing(client, database, member, run_async):
    request = member.post("/me/deletion-request").json()
    create_administrator(client, database)
    submit_form(client, f"/admin/deletions/{request['id']}/cancel")

    run_erasure(run_async, after_days=8)

    assert database.get_one(Member, member.id).erased_at is None


def test_member_brought_back_by_a_restore_is_erased_again(database, member, run_async):
    member.post("/me/deletion-request")
    run_erasure(run_async, after_days=7)
    database.exec(delete(DeletionRequest))
    update_member(database, member, username="marina", account_status="active", erased_at=None)

    run_async(request_repeated_erasures)
    run_async(erase_due_members)

    assert database.get_one(Member, member.id, populate_existing=True).erased_at is not None
