from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from icalendar import Calendar

from ourela.orders.tasks import remind_of_due_orders
from tests.support.members import update_member
from tests.support.notifications import list_notification_titles
from tests.support.orders import create_appointment, post_appointment, put_instalments
from tests.support.sales import create_order, get_date, get_home_summary, patch_order, post_payment


@pytest.fixture
def order(member):
    return create_order(member)


def get_path(order, appointment):
    return f"/orders/{order['id']}/appointments/{appointment['id']}"


def fetch_event(member, order, appointment):
    response = member.get(f"{get_path(order, appointment)}/calendar")
    return Calendar.from_ical(response.content).events[0]


@pytest.fixture
def run_reminders(run_async):
    """Run the job twice, at noon tomorrow."""

    def run():
        with time_machine.travel(datetime.now(UTC).replace(hour=12) + timedelta(days=1)):
            run_async(remind_of_due_orders)
            run_async(remind_of_due_orders)

    return run


def test_repeated_create_stores_one_appointment(member, order):
    appointment = create_appointment(member, order, id=str(uuid4()))

    response = post_appointment(member, order, id=appointment["id"])

    assert response.json()["appointments"] == [appointment]


def test_time_can_be_cleared(member, order):
    appointment = create_appointment(member, order, startTime="10:00")

    response = member.patch(get_path(order, appointment), json={"startTime": None})

    assert response.json()["appointments"] == [appointment | {"startTime": None}]


def test_time_with_a_time_zone_is_refused(member, order):
    assert post_appointment(member, order, startTime="10:00+03:00").status_code == 422


def test_repeated_delete_succeeds(member, order):
    path = get_path(order, create_appointment(member, order))
    member.delete(path)

    assert member.delete(path).json()["appointments"] == []


def test_calendar_event_starts_in_the_members_time_zone(member, database, order):
    update_member(database, member, time_zone="America/Sao_Paulo")
    appointment = create_appointment(member, order, startsOn="2030-01-30", startTime="10:00")

    assert fetch_event(member, order, appointment).start == datetime(2030, 1, 30, 13, tzinfo=UTC)


def test_calendar_event_without_a_time_lasts_the_day(member, order):
    appointment = create_appointment(member, order, startsOn="2030-01-30")

    assert fetch_event(member, order, appointment).end == date(2030, 1, 31)


def test_title_stays_text_in_the_calendar_file(member, order):
    appointment = create_appointment(member, order, title="Fit; hem,\nEND:VEVENT")

    assert fetch_event(member, order, appointment).summary == "Fit; hem,\nEND:VEVENT · Helena"


def test_home_lists_the_coming_appointments(member, order):
    for days in (5, -1, 0, 31):
        post_appointment(member, order, startsOn=get_date(days))

    appointments = get_home_summary(member, "orders")["appointments"]

    assert [item["startsOn"] for item in appointments] == [get_date(0), get_date(5)]


def test_appointment_is_reminded_once_the_day_before(member, order, run_reminders):
    post_appointment(member, order, startsOn=get_date(2), startTime="10:00")

    run_reminders()

    assert list_notification_titles(member) == ["You are meeting a client tomorrow"]


def test_appointment_of_a_cancelled_order_is_not_reminded(member, order, run_reminders):
    post_appointment(member, order, startsOn=get_date(2))
    patch_order(member, order, status="cancelled")

    run_reminders()

    assert list_notification_titles(member) == []


@pytest.mark.parametrize(
    ("paid", "expected_titles"), [("99", ["An instalment is due tomorrow"]), ("100", [])]
)
def test_instalment_is_reminded_until_paid(member, order, run_reminders, paid, expected_titles):
    put_instalments(member, order, 2, get_date(2))
    post_payment(member, order, paid)

    run_reminders()

    assert list_notification_titles(member) == expected_titles
