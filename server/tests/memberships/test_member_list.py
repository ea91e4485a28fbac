from datetime import date, timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from bs4 import BeautifulSoup
from dateutil.relativedelta import relativedelta
from openpyxl import load_workbook
from sqlmodel import select

from ourela.core.clock import get_now, get_today
from ourela.members.models import ActiveWeek, Member
from tests.support.mail import deliver_mail
from tests.support.members import create_member, update_member
from tests.support.memberships import load_member, run_action

PAST_DATE = date(2020, 1, 1)


def add_days(day_count):
    return get_today("UTC") + timedelta(days=day_count)


def list_names(client, query):
    page = BeautifulSoup(client.get(f"/admin/members?{query}").text, "html.parser")
    return [name.text for name in page.select("a.row-text strong")]


def extend_member(client, member, **fields):
    return run_action(client, "extend", f"id={member.id}", month_count="1", **fields)


def mark_lapsed(database, member):
    update_member(
        database, member, account_status="inactive", lapsed_at=get_now(), paid_until=PAST_DATE
    )


def test_first_request_of_a_day_records_last_seen(database, member):
    member.get("/me")

    assert load_member(database, member).last_seen_on == get_today("UTC")


def test_later_request_of_the_day_writes_nothing(database, member):
    update_member(database, member, last_seen_on=get_today("UTC"))

    member.get("/me")

    assert database.exec(select(ActiveWeek).filter_by(member_id=member.id)).all() == []


def test_request_does_not_wait_for_a_locked_member(database, member):
    database.get(Member, member.id, with_for_update=True)

    assert member.get("/me").status_code == 200


@pytest.mark.parametrize(
    ("segment", "expected_names"),
    [
        ("active", ["Alice", "Ending", "Quiet"]),
        ("ending_soon", ["Ending"]),
        ("never_signed_in", ["Invited"]),
        ("quiet", ["Quiet"]),
    ],
)
def test_segment_lists_its_members(client, database, segment, expected_names):
    today = add_days(0)
    create_member(client, database, username="ending", paid_until=add_days(14), last_seen_on=today)
    create_member(client, database, username="invited", paid_until=add_days(15))
    create_member(client, database, username="quiet", last_seen_on=add_days(-30))

    assert list_names(client, f"status={segment}") == expected_names


def test_plan_filter_lists_its_members(client, database, member, other_member):
    assert list_names(client, f"plan={load_member(database, member).plan_id}") == ["Marina Costa"]


@pytest.mark.parametrize(("day_count", "start_day_count"), [(10, 10), (-10, 0)])
def test_extension_counts_from_the_later_of_today_and_her_date(
    client, database, member, day_count, start_day_count
):
    update_member(database, member, paid_until=add_days(day_count))

    extend_member(client, member)

    expected_date = add_days(start_day_count) + relativedelta(months=1)
    assert load_member(database, member).paid_until == expected_date


def test_repeated_extension_applies_once(client, database, member):
    submission_id = str(uuid4())

    for _ in range(2):
        extend_member(client, member, submission_id=submission_id)

    assert load_member(database, member).paid_until == add_days(0) + relativedelta(months=1)


def test_extension_reactivates_a_lapsed_member(client, database, member):
    mark_lapsed(database, member)

    extend_member(client, member)

    assert load_member(database, member).account_status == "active"


@pytest.mark.parametrize("status", ["inactive", "suspended"])
def test_extension_keeps_a_status_that_was_set_by_hand(client, database, member, status):
    update_member(database, member, account_status=status, paid_until=PAST_DATE)

    extend_member(client, member)

    assert load_member(database, member).account_status == status


def test_extension_does_not_reactivate_a_lapsed_member_who_was_deactivated(
    client, database, member
):
    mark_lapsed(database, member)
    run_action(client, "deactivate", f"id={member.id}")

    extend_member(client, member)

    assert load_member(database, member).account_status == "inactive"


def test_extension_does_not_reactivate_a_member_awaiting_erasure(client, database, member):
    member.post("/me/deletion-request")
    mark_lapsed(database, member)

    extend_member(client, member)

    assert load_member(database, member).account_status == "inactive"


def test_confirmation_counts_the_filter_without_administrators(client, member, other_member):
    assert "Deactivate 2 members?" in client.get("/admin/members/actions/deactivate?all=true").text


def test_action_on_a_filter_changes_only_its_members(client, member, other_member):
    run_action(client, "deactivate", "all=true&q=marina")

    assert list_names(client, "status=inactive") == ["Marina Costa"]


def test_action_without_a_selection_changes_nobody(client, member):
    run_action(client, "deactivate", "q=marina")

    assert list_names(client, "status=inactive") == []


def test_plan_change_is_in_the_activity_log(client, database, member, other_member):
    plan_id = load_member(database, other_member).plan_id

    run_action(client, "change-plan", f"id={member.id}", plan_id=str(plan_id))

    assert "Plan of marina → Plan of paula" in client.get("/admin/activity").text


def test_invitation_is_resent_only_to_members_without_a_password(client, database):
    create_member(client, database, email="new@example.com", password_hash=None)
    create_member(client, database, email="old@example.com")

    run_action(client, "resend-invitation", "all=true")

    assert [recipient for recipient, _ in deliver_mail(client)] == ["new@example.com"]


def test_export_stores_a_name_as_text(client, database):
    create_member(client, database, username="rita", display_name="=1+1")

    workbook = load_workbook(BytesIO(client.get("/admin/members/export?q=rita").content))

    assert (workbook.active["A2"].value, workbook.active["A2"].data_type) == ("=1+1", "s")


def test_overview_charts_the_active_members(client, member):
    member.get("/me")

    assert "Active members: 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2" in client.get("/admin").text
