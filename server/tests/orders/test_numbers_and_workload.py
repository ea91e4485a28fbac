import pytest

from tests.support.orders import get_quote_order
from tests.support.pricing import create_product
from tests.support.sales import (
    build_line,
    create_order,
    create_quote,
    get_date,
    list_client_names,
    run_concurrently,
)


def test_numbers_run_from_one_for_each_member(member, other_member):
    create_order(other_member)

    assert create_order(member)["number"] == 1


def test_accepted_quote_takes_the_next_number(member):
    create_order(member)

    assert get_quote_order(member, create_quote(member, "accepted"))["number"] == 2


def test_number_of_a_deleted_order_is_not_reused(member):
    member.delete(f"/orders/{create_order(member)['id']}")

    assert create_order(member)["number"] == 2


def test_concurrent_orders_get_distinct_numbers(member):
    orders = run_concurrently(*[lambda: create_order(member)] * 4)

    assert sorted(order["number"] for order in orders) == [1, 2, 3, 4]


@pytest.mark.parametrize("query", ["#2", "ivory", "niquel"])
def test_search_covers_the_number_and_notes(member, query):
    create_order(member, clientName="Rita")
    create_order(member, notes="Ivory tulle", privateNote="Alergia a níquel")

    assert list_client_names(member, "/orders", q=query) == ["Helena"]


def test_workload_has_her_monthly_hours(member):
    member.patch("/me/pricing-defaults", json={"monthlyHours": "140"})

    assert member.get("/orders/workload").json()["monthlyHours"] == "140"


def test_workload_sums_the_minutes_of_the_orders_in_progress(member):
    product = create_product(member, labourMinutes=90)
    items = [build_line(qty="2", productId=product["id"]), build_line()]
    for status in ("received", "ready", "delivered", "cancelled"):
        create_order(member, status, items=items)

    assert member.get("/orders/workload").json()["days"] == [
        {"dueDate": get_date(7), "minutes": 360}
    ]
