from datetime import UTC, datetime

import pytest
import time_machine

from ourela.orders.summary import get_summary
from tests.support.members import update_member
from tests.support.sales import create_order, list_client_names, load_summary, post_payment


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


def test_totals_exclude_other_currencies(member, database, run_async):
    update_member(database, member, currency="EUR")

    assert member.get("/orders/counts").json()["amountToReceive"] == "0.00"
    assert load_summary(run_async, member, get_summary).received_this_month == 0


def test_summary_separates_overdue_from_this_week(member, run_async):
    summary = load_summary(run_async, member, get_summary)

    assert (summary.overdue_count, summary.due_this_week_count) == (1, 1)
    assert [order.client_name for order in summary.up_next] == ["Overdue", "Sunday", "Monday"]


def test_summary_sums_payments_of_this_month(member, run_async):
    assert load_summary(run_async, member, get_summary).received_this_month == 50


def test_summary_without_orders_is_empty(other_member, run_async):
    summary = load_summary(run_async, other_member, get_summary)

    assert (summary.due_this_week_count, summary.up_next) == (0, [])
