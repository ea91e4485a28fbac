from uuid import uuid4

import pytest

from tests.support.sales import (
    build_line,
    create_order,
    get_date,
    list_client_names,
    patch_order,
    post_order,
    post_payment,
    read_json,
)


@pytest.fixture
def sale(member):
    return read_json(post_order(member, isDeliveredAndPaid=True, dueDate=get_date(-1)))


def list_payment_values(order, name):
    return [payment[name] for payment in order["payments"]]


def test_sale_is_created_delivered(sale):
    assert sale["status"] == "delivered"


def test_sale_is_paid_in_full_on_its_date(sale):
    [payment] = sale["payments"]

    assert payment.items() >= {"amount": "200.00", "paidOn": get_date(-1)}.items()


def test_repeated_create_records_one_payment(member):
    order_id = str(uuid4())
    post_order(member, id=order_id, isDeliveredAndPaid=True)

    order = post_order(member, id=order_id, isDeliveredAndPaid=True).json()

    assert list_payment_values(order, "amount") == ["200.00"]


def test_corrected_date_moves_the_payment(member, sale):
    order = patch_order(member, sale, dueDate=get_date(-40)).json()

    assert list_payment_values(order, "paidOn") == [get_date(-40)]


@pytest.mark.parametrize(
    ("price", "expected_amounts"), [("150", ["150.00"]), ("250", ["250.00"]), ("0", [])]
)
def test_corrected_items_change_the_payment(member, sale, price, expected_amounts):
    order = patch_order(member, sale, items=[build_line(price)]).json()

    assert list_payment_values(order, "amount") == expected_amounts


@pytest.mark.parametrize("price", ["150", "250", "0"])
def test_corrected_sale_has_no_balance(member, sale, price):
    assert patch_order(member, sale, items=[build_line(price)]).json()["balance"] == "0.00"


def test_correction_does_not_restore_a_voided_payment(member, sale):
    member.post(f"/orders/{sale['id']}/payments/{sale['payments'][0]['id']}/void")

    assert patch_order(member, sale, items=[build_line("150")]).json()["paid"] == "0.00"


def test_sale_can_be_deleted(member, sale):
    member.delete(f"/orders/{sale['id']}")

    assert list_client_names(member, "/orders") == []


def test_received_order_can_become_a_sale(member):
    order = patch_order(member, create_order(member), isDeliveredAndPaid=True).json()

    assert order.items() >= {"status": "delivered", "balance": "0.00"}.items()


def test_order_with_a_payment_cannot_become_a_sale(member):
    order = create_order(member)
    post_payment(member, order, "10")

    assert patch_order(member, order, isDeliveredAndPaid=True).json()["code"] == "invalid_status"


def test_sale_cannot_become_an_open_order(member, sale):
    assert patch_order(member, sale, isDeliveredAndPaid=False).json()["code"] == "already_sold"
