from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.cases import load_cases
from tests.support.members import create_member
from tests.support.orders import (
    get_quote_order,
    patch_instalment,
    post_refund,
    post_void,
    put_instalments,
)
from tests.support.sales import (
    ORDER_STEPS,
    build_line,
    create_order,
    create_quote,
    get_date,
    get_home_summary,
    get_order,
    patch_order,
    post_payment,
    read_json,
)


@pytest.fixture
def order(member):
    """300.00 in three instalments."""
    return read_json(put_instalments(member, create_order(member, items=[build_line("300")]), 3))


def list_values(member, order, field="amount"):
    return [item[field] for item in get_order(member, order)["instalments"]]


@pytest.mark.parametrize("case", load_cases("business.json")["instalments"])
def test_balance_splits_as_in_the_shared_cases(member, case):
    order = create_order(member, items=[build_line(case["balance"])])

    items = put_instalments(member, order, case["count"], case["firstDueOn"]).json()["instalments"]

    assert [{key: item[key] for key in ("dueOn", "amount")} for item in items] == case["expected"]


def test_currency_without_decimals_splits_in_whole_units(client, database):
    member = create_member(client, database, currency="JPY")
    order = create_order(member, items=[build_line("1000")])

    put_instalments(member, order, 3)

    assert list_values(member, order) == ["334.00", "333.00", "333.00"]


@pytest.mark.parametrize("count", [1, 25])
def test_count_outside_2_to_24_is_refused(member, order, count):
    assert put_instalments(member, order, count).status_code == 422


def test_split_that_gives_a_zero_part_is_refused(member):
    order = create_order(member, items=[build_line("0.02")])

    assert put_instalments(member, order, 3).json()["code"] == "balance_too_small"


def test_unpaid_deposit_comes_first(member):
    order = get_quote_order(member, create_quote(member, "accepted", depositPct="30"))
    post_payment(member, order, "10")

    put_instalments(member, order, 2)

    assert list_values(member, order) == ["20.00", "35.00", "35.00"]


def test_repeated_split_gives_one_plan(member, order):
    put_instalments(member, order, 3)

    assert list_values(member, order) == ["100.00"] * 3


def test_payment_covers_the_earliest_first(member, order):
    post_payment(member, order, "130")

    assert list_values(member, order, "paid") == ["100.00", "30.00", "0.00"]


@pytest.mark.parametrize(
    ("total", "expected_amounts"),
    [("350", ["100.00", "100.00", "150.00"]), ("170", ["100.00", "70.00"])],
)
def test_changed_total_resizes_from_the_last(member, order, total, expected_amounts):
    patch_order(member, order, items=[build_line(total)])

    assert list_values(member, order) == expected_amounts


def test_voided_payment_from_before_the_plan_is_due_first(member):
    order = create_order(member)
    post_payment(member, order, "50")
    put_instalments(member, order, 2)

    post_void(member, order, 0)

    assert list_values(member, order) == ["125.00", "75.00"]


@pytest.mark.parametrize(
    ("index", "amount", "expected_amounts"),
    [
        (0, "60", ["60.00", "100.00", "140.00"]),
        (0, "250", ["250.00", "50.00"]),
        (2, "40", ["100.00", "160.00", "40.00"]),
    ],
)
def test_other_instalments_make_up_an_edited_amount(member, order, index, amount, expected_amounts):
    patch_instalment(member, order, index, amount=amount)

    assert list_values(member, order) == expected_amounts


@pytest.mark.parametrize(("index", "amount"), [(0, "120"), (1, "20"), (1, "200.01")])
def test_amount_that_the_payments_or_balance_contradict_is_refused(member, order, index, amount):
    post_payment(member, order, "130")

    assert "amount" in patch_instalment(member, order, index, amount=amount).json()["fields"]


def test_date_can_be_edited(member, order):
    patch_instalment(member, order, 0, dueOn=get_date(12))

    assert list_values(member, order, "dueOn")[0] == get_date(12)


def test_cancelling_removes_the_instalments(member, order):
    assert patch_order(member, order, status="cancelled").json()["instalments"] == []


def test_instalments_can_be_removed(member, order):
    assert member.delete(f"/orders/{order['id']}/instalments").json()["instalments"] == []


def test_home_lists_what_is_unpaid_of_a_due_instalment(member, order):
    put_instalments(member, order, 3, get_date(-40))
    post_payment(member, order, "130")

    due = get_home_summary(member, "orders")["instalments"]

    assert [item["unpaid"] for item in due] == ["70.00"]


AMOUNTS = st.decimals("0.01", "400", places=2).map(str)
INDEXES = st.integers(0, 5)
OPERATIONS = st.one_of(
    st.tuples(st.sampled_from(["pay", "pay", "refund", "set_total"]), AMOUNTS),
    st.tuples(st.just("void"), INDEXES),
    st.tuples(st.just("split"), st.integers(2, 5)),
    st.tuples(st.just("edit_amount"), st.tuples(INDEXES, AMOUNTS)),
    st.tuples(st.just("edit_date"), st.tuples(INDEXES, st.integers(-30, 120).map(get_date))),
    st.tuples(st.just("deliver"), st.none()),
)


def apply_operation(member, order, name, argument):
    """Return the last response, or None if the operation has no target."""
    match name:
        case "pay":
            return post_payment(member, order, argument)
        case "refund":
            return post_refund(member, order, argument)
        case "set_total":
            return patch_order(member, order, items=[build_line(argument)])
        case "split":
            return put_instalments(member, order, argument)
        case "deliver":
            return [patch_order(member, order, status=step) for step in ORDER_STEPS[1:]][-1]
        case "void" if order["payments"]:
            return post_void(member, order, argument % len(order["payments"]))
        case "edit_amount" | "edit_date" if order["instalments"]:
            fields = {"amount" if name == "edit_amount" else "dueOn": argument[1]}
            index = argument[0] % len(order["instalments"])
            return patch_instalment(member, order, index, **fields)
    return None


def sum_field(items, field):
    return sum(Decimal(item[field]) for item in items)


@pytest.mark.slow
@settings(max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(OPERATIONS, min_size=6, max_size=14))
def test_any_sequence_keeps_paid_within_the_total_and_instalments_at_the_balance(
    member, operations
):
    order = create_order(member, items=[build_line("400")])
    post_payment(member, order, "50")
    order = read_json(put_instalments(member, order, 3))

    for name, argument in operations:
        response = apply_operation(member, order, name, argument)
        order = get_order(member, order)

        assert response is None or response.status_code in (200, 201, 422)
        payments = [payment for payment in order["payments"] if not payment["voidedAt"]]
        assert Decimal(order["paid"]) == sum_field(payments, "amount")
        assert 0 <= Decimal(order["paid"]) <= Decimal(order["total"])
        if order["instalments"]:
            assert sum_field(order["instalments"], "unpaid") == Decimal(order["balance"])
