from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.members import update_member
from tests.support.sales import create_order, get_home_summary, list_client_names, post_payment


@pytest.fixture(autouse=True)
def orders(member):
    """Orders of 200.00, seen on Wednesday 10 March 2027."""
    with time_machine.travel(datetime(2027, 3, 10, 12, tzinfo=UTC)):
        create_order(member, "ready", clientName="Overdue", dueDate="2027-03-05")
        create_order(member, "delivered", clientName="Unpaid", dueDate="2027-03-09")
        create_order(member, clientName="Paid", dueDate="2027-02-28", isDeliveredAndPaid=True)
        create_order(member, "cancelled", clientName="Cancelled", dueDate="2027-03-11")
        create_order(member, clientName="Monday", dueDate="2027-03-15")
        sunday = create_order(member, "in_production", clientName="Sunday", dueDate="2027-03-14")
        post_payment(member, sunday, "50", paidOn="2027-03-01")
        yield


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({"status": "active"}, ["Overdue", "Unpaid", "Sunday", "Monday"]),
        ({"status": "delivered"}, ["Unpaid", "Paid"]),
        ({"status": "active", "dueFrom": "2027-03-10", "dueTo": "2027-03-14"}, ["Sunday"]),
        ({"q": "apron sunday"}, ["Sunday"]),
        ({"q": "DAY"}, ["Monday", "Sunday"]),
    ],
)
def test_list_applies_filters(member, parameters, expected_names):
    assert list_client_names(member, "/orders", **parameters) == expected_names


def test_list_excludes_other_members(other_member):
    assert list_client_names(other_member, "/orders") == []


def test_counts_cover_active_orders(member):
    assert member.get("/orders/counts").json() == {
        "active": 4,
        "received": 1,
        "inProduction": 1,
        "ready": 1,
        "amountToReceive": "750.00",
    }


def test_counts_apply_the_due_date_filter(member):
    counts = member.get("/orders/counts?dueFrom=2027-03-10&dueTo=2027-03-14").json()

    assert counts == {
        "active": 1,
        "received": 0,
        "inProduction": 1,
        "ready": 0,
        "amountToReceive": "150.00",
    }


def test_amount_to_receive_excludes_other_currencies(member, database):
    update_member(database, member, currency="EUR")

    assert member.get("/orders/counts").json()["amountToReceive"] == "0.00"


def test_summary_excludes_payments_in_other_currencies(member, database):
    update_member(database, member, currency="EUR")

    assert get_home_summary(member, "orders")["receivedThisMonth"] == "0.00"


@pytest.mark.parametrize(
    ("name", "expected_value"),
    [("overdueCount", 1), ("dueThisWeekCount", 1), ("receivedThisMonth", "50.00")],
)
def test_summary_has_expected_figure(member, name, expected_value):
    assert get_home_summary(member, "orders")[name] == expected_value


def test_summary_lists_orders_in_progress_by_due_date(member):
    up_next = get_home_summary(member, "orders")["upNext"]

    assert [order["clientName"] for order in up_next] == ["Overdue", "Sunday", "Monday"]


def test_summary_without_orders_lists_none(other_member):
    assert get_home_summary(other_member, "orders")["upNext"] == []
