from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.sales import (
    build_line,
    create_order,
    get_date,
    get_order,
    patch_order,
    post_payment,
    run_concurrently,
)


@pytest.fixture
def order(member):
    return create_order(member, items=[build_line("200")])


def void_payment(member, order, payment):
    return member.post(f"/orders/{order['id']}/payments/{payment['id']}/void")


def test_payment_above_balance_names_the_excess(member, order):
    post_payment(member, order, "150")

    error = post_payment(member, order, "60").json()

    assert error["fields"] == {"amount": "That is $10.00 more than Helena owes."}


def test_payments_add_up_exactly(member):
    order = create_order(member, items=[build_line("30.15")])

    responses = [post_payment(member, order, amount) for amount in ("10.05", "20.10", "0.01")]

    assert [response.status_code for response in responses] == [201, 201, 422]
    assert get_order(member, order)["balance"] == "0.00"


def test_concurrent_payments_cannot_exceed_total(member, order):
    post_payment(member, order, "150")

    responses = run_concurrently(*[partial(post_payment, member, order, "40")] * 2)

    assert sorted(response.status_code for response in responses) == [201, 422]
    assert get_order(member, order)["paid"] == "190.00"


def test_repeated_payment_is_recorded_once(member, order):
    responses = run_concurrently(
        *[partial(post_payment, member, order, "200", id=str(uuid4()))] * 2
    )

    assert [response.json()["paid"] for response in responses] == ["200.00", "200.00"]


def test_voided_payment_stays_listed(member, order):
    [payment] = post_payment(member, order, "200").json()["payments"]

    [voided_payment] = void_payment(member, order, payment).json()["payments"]

    assert voided_payment["voidedAt"] is not None


def test_void_restores_the_balance(member, order):
    [payment] = post_payment(member, order, "200").json()["payments"]

    assert void_payment(member, order, payment).json()["balance"] == "200.00"


def test_another_members_payment_cannot_be_voided(member, other_member, order):
    [payment] = post_payment(member, order, "200").json()["payments"]

    assert void_payment(other_member, create_order(other_member), payment).status_code == 404


@pytest.mark.parametrize(("status", "expected_code"), [("delivered", 201), ("cancelled", 422)])
def test_delivered_order_takes_payment_and_cancelled_does_not(member, status, expected_code):
    assert post_payment(member, create_order(member, status), "10").status_code == expected_code


@pytest.mark.parametrize("fields", [{"amount": "0"}, {"amount": "-5"}, {"paidOn": get_date(2)}])
def test_invalid_payment_is_reported_at_its_field(member, order, fields):
    response = post_payment(member, order, **{"amount": "10"} | fields)

    assert response.json()["fields"].keys() == fields.keys()


@settings(max_examples=15, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(st.tuples(st.sampled_from(["pay", "void", "reprice"]), st.integers(1, 250))))
def test_paid_is_sum_of_unvoided_payments_within_total(member, steps):
    order = create_order(member)

    for action, value in steps:
        if action == "pay":
            post_payment(member, order, str(value))
        elif action == "reprice":
            patch_order(member, order, items=[build_line(str(value))])
        elif order["payments"]:
            void_payment(member, order, order["payments"][value % len(order["payments"])])
        order = get_order(member, order)

    amounts = [Decimal(item["amount"]) for item in order["payments"] if not item["voidedAt"]]
    assert sum(amounts) == Decimal(order["paid"]) <= Decimal(order["total"])
