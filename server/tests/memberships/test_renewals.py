from datetime import UTC, date, datetime

import pytest
import time_machine

from ourela.memberships.renewals import process_paid_until_dates
from tests.support.back_office import edit_member, read_form, submit_form
from tests.support.mail import deliver_mail
from tests.support.members import create_member, update_member
from tests.support.memberships import load_member
from tests.support.notifications import list_notification_titles

PAID_UNTIL = date(2040, 3, 10)


@pytest.fixture
def member(client, database):
    return create_member(client, database, email="rita@example.com", paid_until=PAID_UNTIL)


def run_job_at(client, day, hour=12):
    """Run the job and the mail delivery on `day` of March 2040, and return the mail subjects."""
    with time_machine.travel(datetime(2040, 3, day, hour, tzinfo=UTC)):
        client.portal.call(process_paid_until_dates)
        return [content.subject for _, content in deliver_mail(client)]


def test_reminder_is_mailed_once_from_seven_days_before(client, member):
    subjects = [run_job_at(client, day) for day in (2, 3, 4)]

    assert subjects == [[], ["Your Ourela membership ends soon"], []]


def test_reminder_is_sent_after_a_worker_outage(client, member):
    run_job_at(client, 5)

    assert list_notification_titles(member) == ["Your membership runs until Mar 10, 2040"]


def test_member_lapses_after_the_grace_period_and_is_told_once(client, member):
    subjects = [run_job_at(client, day) for day in (13, 14, 15)]

    assert subjects == [[], ["Your Ourela membership has ended"], []]


def test_lapsed_member_is_refused(client, member):
    run_job_at(client, 15)

    assert member.get("/me").json()["code"] == "inactive"


@pytest.mark.parametrize(
    ("time_zone", "day", "hour", "expected_status"),
    [
        ("America/Sao_Paulo", 14, 2, "active"),
        ("America/Sao_Paulo", 14, 3, "inactive"),
        ("Asia/Tokyo", 13, 14, "active"),
        ("Asia/Tokyo", 13, 15, "inactive"),
    ],
)
def test_grace_period_ends_at_her_midnight(
    client, database, member, time_zone, day, hour, expected_status
):
    update_member(database, member, time_zone=time_zone)

    run_job_at(client, day, hour)

    assert load_member(database, member).account_status == expected_status


def test_operator_sets_the_grace_period(client, database, member):
    fields = read_form(client, "/admin/settings") | {"grace_days": "0"}
    submit_form(client, "/admin/settings", **fields)

    run_job_at(client, 11)

    assert load_member(database, member).account_status == "inactive"


def test_administrator_never_lapses(client, database, administrator):
    update_member(database, administrator, paid_until=PAID_UNTIL)

    run_job_at(client, 30)

    assert load_member(database, administrator).account_status == "active"


def test_new_date_in_the_form_reactivates_a_lapsed_member(client, database, member):
    run_job_at(client, 15)

    edit_member(client, member, paid_until="2041-01-01")

    assert load_member(database, member).account_status == "active"


def test_activation_with_a_past_date_is_refused(client, database, member):
    update_member(database, member, account_status="inactive", paid_until=date(2020, 1, 1))

    assert "This date has passed" in edit_member(client, member, status="active").text
