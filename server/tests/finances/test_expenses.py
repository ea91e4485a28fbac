from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from ourela.expenses.service import repeat_monthly_expenses
from tests.support.members import update_member
from tests.support.orders import create_expense, post_expense
from tests.support.uploads import upload_photo


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2040, 3, 31, 12, tzinfo=UTC)) as traveller:
        yield traveller


def list_entries(member):
    parameters = {"from": "2040-01-01", "to": "2040-12-31"}
    return member.get("/finances/entries", params=parameters).json()["items"][::-1]


def list_values(member, name):
    return [entry[name] for entry in list_entries(member)]


def patch_entry(member, index, **changes):
    return member.patch(f"/expenses/{list_entries(member)[index]['id']}", json=changes)


def run_job_on(client, clock, month, day, hour=12):
    clock.move_to(datetime(2040, month, day, hour, tzinfo=UTC))
    client.portal.call(repeat_monthly_expenses)


@pytest.fixture
def rent(member):
    return create_expense(member, spentOn="2040-01-31", isMonthly=True)


def test_monthly_expense_appears_once_in_each_month_up_to_today(member, rent):
    assert list_values(member, "day") == ["2040-01-31", "2040-02-29", "2040-03-31"]


def test_job_adds_the_missed_months_once(client, clock, member, rent):
    for _ in range(2):
        run_job_on(client, clock, 6, 1)

    assert list_values(member, "day")[3:] == ["2040-04-30", "2040-05-31"]


@pytest.mark.parametrize(("hour", "expected_count"), [(14, 3), (15, 4)])
def test_next_month_starts_at_her_midnight(
    client, clock, database, member, rent, hour, expected_count
):
    update_member(database, member, time_zone="Asia/Tokyo")

    run_job_on(client, clock, 4, 29, hour)

    assert len(list_entries(member)) == expected_count


def test_new_amount_leaves_the_earlier_months(client, clock, member, rent):
    patch_entry(member, -1, amount="500")

    run_job_on(client, clock, 5, 1)

    assert list_values(member, "amount") == ["-450.00", "-450.00", "-500.00", "-500.00"]


def test_ended_expense_keeps_its_months_and_gets_no_more(client, clock, member, rent):
    patch_entry(member, -1, isMonthly=False)

    run_job_on(client, clock, 6, 1)

    assert len(list_entries(member)) == 3


@pytest.mark.parametrize(
    ("index", "changes"), [(0, {"isMonthly": True}), (-1, {"spentOn": "2040-02-10"})]
)
def test_edit_that_would_repeat_a_month_is_refused(member, rent, index, changes):
    assert patch_entry(member, index, **changes).status_code == 422


def test_expense_that_never_repeated_is_not_listed_as_monthly_once_ended(member):
    create_expense(member, spentOn="2040-03-31", isMonthly=True)

    patch_entry(member, 0, isMonthly=False)

    assert list_values(member, "isMonthly") == [False]


def test_repeated_create_stores_one_series(member):
    expense_id = str(uuid4())

    for _ in range(2):
        create_expense(member, id=expense_id, spentOn="2040-02-01", isMonthly=True)

    assert len(list_entries(member)) == 2


def test_edit_of_an_older_version_is_stale(member):
    create_expense(member)
    patch_entry(member, 0, amount="1")

    assert patch_entry(member, 0, amount="2", version=1).json()["code"] == "stale"


def test_future_date_is_refused(member):
    assert "spentOn" in post_expense(member, spentOn="2040-04-01").json()["fields"]


def test_receipt_of_another_member_is_refused(member, other_member):
    response = post_expense(member, receiptId=upload_photo(other_member)["id"])

    assert response.json()["code"] == "upload_not_found"
