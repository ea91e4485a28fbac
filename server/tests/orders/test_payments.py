from functools import partial
from uuid import uuid4

import pytest

from tests.support.orders import post_void
from tests.support.sales import (
    build_line,
    create_order,
    get_date,
    get_order,
    post_payment,
    run_concurrently,
)


@pytest.fixture
def order(member):
    return create_order(member, items=[build_line("200")])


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
    post_payment(member, order, "200")

    [voided_payment] = post_void(member, order, 0).json()["payments"]

    assert voided_payment["voidedAt"] is not None


def test_void_restores_the_balance(member, order):
    post_payment(member, order, "200")

    assert post_void(member, order, 0).json()["balance"] == "200.00"


def test_another_members_payment_cannot_be_voided(member, other_member, order):
    [payment] = post_payment(member, order, "200").json()["payments"]
    path = f"/orders/{create_order(other_member)['id']}/payments/{payment['id']}/void"

    assert other_member.post(path).status_code == 404


@pytest.mark.parametrize(("status", "expected_code"), [("delivered", 201), ("cancelled", 422)])
def test_delivered_order_takes_payment_and_cancelled_does_not(member, status, expected_code):
    assert post_payment(member, create_order(member, status), "10").status_code == expected_code


@pytest.mark.parametrize("fields", [{"amount": "0"}, {"amount": "-5"}, {"paidOn": get_date(2)}])
def test_invalid_payment_is_reported_at_its_field(member, order, fields):
    response = post_payment(member, order, **{"amount": "10"} | fields)

    assert response.json()["fields"].keys() == fields.keys()
