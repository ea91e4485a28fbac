from decimal import Decimal
from uuid import uuid4

import pytest
from sqlmodel import select

from ourela.orders.models import Payment
from tests.support.orders import post_refund, post_void
from tests.support.sales import (
    build_line,
    create_order,
    get_home_summary,
    get_order,
    list_client_names,
    patch_order,
    post_payment,
    read_json,
    run_concurrently,
)


def create_paid_order(member, status="received", amount="200"):
    return read_json(post_payment(member, create_order(member, status), amount))


def list_tax_amounts(database):
    return database.exec(select(Payment.tax_amount).order_by(Payment.paid_at)).all()


def test_payment_keeps_its_method(member):
    order = post_payment(member, create_order(member), "10", method="pix").json()

    assert order["payments"][0]["method"] == "pix"


def test_refund_lowers_paid(member):
    assert post_refund(member, create_paid_order(member), "30").json()["paid"] == "170.00"


def test_refund_above_paid_is_refused(member):
    response = post_refund(member, create_paid_order(member, amount="50"), "50.01")

    assert response.json()["code"] == "refund_too_large"


def test_repeated_refund_is_recorded_once(member):
    order, refund_id = create_paid_order(member), str(uuid4())
    post_refund(member, order, "30", id=refund_id)

    assert post_refund(member, order, "30", id=refund_id).json()["paid"] == "170.00"


def test_concurrent_refunds_cannot_exceed_paid(member):
    order = create_paid_order(member)

    run_concurrently(*[lambda: post_refund(member, order, "150")] * 2)

    assert get_order(member, order)["paid"] == "50.00"


@pytest.mark.parametrize(
    ("status", "expected_balance"), [("ready", "30.00"), ("delivered", "0.00")]
)
def test_refund_is_owed_again_only_before_delivery(member, status, expected_balance):
    order = post_refund(member, create_paid_order(member, status), "30").json()

    assert order["balance"] == expected_balance


def test_refunded_delivered_order_is_not_active(member):
    post_refund(member, create_paid_order(member, "delivered"), "30")

    assert list_client_names(member, "/orders", status="active") == []


def test_voiding_a_refund_of_a_delivered_order_keeps_its_balance(member):
    order = create_paid_order(member, "delivered", "120")
    post_refund(member, order, "30")

    assert post_void(member, order, 1).json()["balance"] == "80.00"


def test_cancelled_order_owes_nothing(member):
    assert create_order(member, "cancelled")["balance"] == "0.00"


def test_cancelled_order_can_be_refunded(member):
    order = create_paid_order(member)
    patch_order(member, order, status="cancelled")

    assert post_refund(member, order, "200").json()["paid"] == "0.00"


def test_void_that_takes_paid_below_zero_is_refused(member):
    order = create_paid_order(member)
    post_refund(member, order, "30")

    assert post_void(member, order, 0).json()["code"] == "void_out_of_range"


def test_void_that_takes_paid_above_the_total_is_refused(member):
    order = create_paid_order(member)
    post_refund(member, order, "30")
    post_payment(member, order, "30")

    assert post_void(member, order, 1).json()["code"] == "void_out_of_range"


def test_home_subtracts_refunds_from_the_month(member):
    post_refund(member, create_paid_order(member), "30")

    assert get_home_summary(member, "orders")["receivedThisMonth"] == "170.00"


def test_tax_shares_add_up_to_the_tax(member, database):
    order = create_order(member, items=[build_line("10")], taxPct="10")

    for amount in ("3.67", "3.67", "3.66"):
        post_payment(member, order, amount)

    assert list_tax_amounts(database) == [Decimal("0.33"), Decimal("0.34"), Decimal("0.33")]


def test_tax_added_after_a_deposit_is_collected_with_the_balance(member, database):
    order = create_paid_order(member, amount="100")
    patch_order(member, order, taxPct="10")

    post_payment(member, order, "120")

    assert list_tax_amounts(database) == [0, 20]


def test_full_refund_returns_the_tax_that_was_collected(member, database):
    order = read_json(post_payment(member, create_order(member, taxPct="10"), "110"))
    patch_order(member, order, taxPct="25")

    post_refund(member, order, "110")

    assert list_tax_amounts(database) == [10, -10]


def test_voided_payment_has_no_part_in_the_tax(member, database):
    order = read_json(post_payment(member, create_order(member, taxPct="10"), "110"))
    post_void(member, order, 0)

    post_payment(member, order, "220")

    assert list_tax_amounts(database) == [10, 20]


def test_refund_has_a_negative_tax_share(member, database):
    order = create_order(member, taxPct="10")
    post_payment(member, order, "220")

    post_refund(member, order, "55")

    assert list_tax_amounts(database) == [20, -5]


def test_tax_share_of_a_market_sale_follows_its_correction(member, database):
    order = create_order(member, taxPct="10", isDeliveredAndPaid=True)

    patch_order(member, order, items=[build_line("50")])

    assert list_tax_amounts(database) == [5]
