from datetime import UTC, datetime

import pytest
import time_machine

from ourela.orders.tasks import remind_of_due_orders
from ourela.quotes.tasks import remind_of_expiring_quotes
from tests.support.members import update_member
from tests.support.notifications import list_notification_titles
from tests.support.sales import create_order, create_quote

# 08:00 on 10 March in Tonga, while it is still 9 March in UTC.
LOCAL_MORNING = datetime(2027, 3, 9, 19, tzinfo=UTC)
EXPECTED_TITLES = ["A quote expires tomorrow", "An order is due tomorrow"]


@pytest.fixture
def run_reminders(member, database, run_async):
    update_member(database, member, time_zone="Pacific/Tongatapu")

    def run_jobs(now):
        traveller.move_to(now)
        run_async(remind_of_due_orders)
        run_async(remind_of_expiring_quotes)
        return sorted(list_notification_titles(member))

    with time_machine.travel(datetime(2027, 3, 1, tzinfo=UTC)) as traveller:
        for status in ("draft", "sent", "rejected"):
            create_quote(member, status, validUntil="2027-03-11")
        for status in ("ready", "delivered", "cancelled"):
            create_order(member, status, dueDate="2027-03-11")
        yield run_jobs


def test_reminders_are_sent_once_on_the_local_day_before(run_reminders):
    run_reminders(LOCAL_MORNING)

    assert run_reminders(LOCAL_MORNING.replace(hour=20)) == EXPECTED_TITLES


@pytest.mark.parametrize(
    "now", [LOCAL_MORNING.replace(hour=18), *(LOCAL_MORNING.replace(day=day) for day in (8, 11))]
)
def test_no_reminder_at_night_or_on_other_days(run_reminders, now):
    assert run_reminders(now) == []


def test_missed_reminders_are_sent_on_the_day_itself(run_reminders):
    titles = run_reminders(LOCAL_MORNING.replace(day=10))

    assert titles == ["A quote expires today", "An order is due today"]


def test_sent_reminders_are_not_repeated_on_the_day_itself(run_reminders):
    run_reminders(LOCAL_MORNING)

    assert run_reminders(LOCAL_MORNING.replace(day=10)) == EXPECTED_TITLES


def test_no_reminder_for_order_created_on_its_due_date(member, run_reminders):
    run_reminders(LOCAL_MORNING.replace(day=5))
    create_order(member, dueDate="2027-03-06")

    assert run_reminders(LOCAL_MORNING.replace(day=5, hour=20)) == []


def test_no_reminder_with_orders_preference_off(member, run_reminders):
    member.patch("/me/prefs", json={"orders": False})

    assert run_reminders(LOCAL_MORNING) == []
