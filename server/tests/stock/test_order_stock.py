from decimal import Decimal
from uuid import UUID

import pytest
from sqlmodel import update

from ourela.orders.models import Order, OrderStatus
from ourela.plans.models import Plan
from tests.support.pricing import create_product, create_supply
from tests.support.sales import create_order, get_date, patch_order, read_json, run_concurrently
from tests.support.stock import (
    build_items,
    change_quantity,
    get_on_hand,
    list_movements,
    record_count,
    undo_status,
)


def start_order(member, product, qty):
    return create_order(member, "in_production", items=build_items(product, qty))


def test_order_takes_stock_once_and_may_go_negative(member, linen, apron):
    create_order(member, "delivered", items=build_items(apron, 8))

    assert get_on_hand(member, linen) == -2


def test_uncounted_items_get_no_movements(member):
    supply = create_supply(member)

    order = start_order(member, create_product(member, supply), 2)

    assert list_movements(member, supply) == []
    assert not order["hasReturnableStock"]


@pytest.mark.parametrize(
    ("modules", "expected_values"),
    [(["pricing", "orders"], (1, "Helena")), (["pricing"], (None, None))],
)
def test_movement_names_its_order_only_with_the_orders_module(
    member, database, linen, apron, modules, expected_values
):
    start_order(member, apron, 2)
    database.exec(update(Plan).values(modules=modules))
    database.commit()

    movement = list_movements(member, linen)[0]

    assert (movement["orderNumber"], movement["clientName"]) == expected_values


def test_reduced_line_keeps_its_finished_pieces(member, linen, apron):
    record_count(member, apron, 2)
    order = start_order(member, apron, 5)

    change_quantity(member, order, 3)

    assert get_on_hand(member, apron) == 0
    assert get_on_hand(member, linen) == Decimal("8.5")


def test_undo_returns_the_recorded_amount(member, linen, apron):
    order = start_order(member, apron, 2)
    supplies = [{"supplyId": linen["id"], "qty": "4"}]
    read_json(member.patch(f"/products/{apron['id']}", json={"supplies": supplies}))

    undo_status(member, order)

    assert get_on_hand(member, linen) == 10


def test_undo_leaves_a_later_count(member, linen, apron):
    order = start_order(member, apron, 2)
    record_count(member, linen, 6)
    change_quantity(member, order, 3)

    undo_status(member, order)

    assert get_on_hand(member, linen) == 6


@pytest.mark.parametrize(("should_return", "expected_qty"), [(True, 10), (False, 7)])
def test_cancellation_is_final(member, linen, apron, should_return, expected_qty):
    order = start_order(member, apron, 2)
    assert order["hasReturnableStock"]

    read_json(patch_order(member, order, status="cancelled", shouldReturnStock=should_return))
    assert member.delete(f"/orders/{order['id']}").is_success

    assert get_on_hand(member, linen) == expected_qty


def test_deleted_sale_returns_its_stock(member, linen, apron):
    items = build_items(apron, 2)
    sale = create_order(member, items=items, isDeliveredAndPaid=True, dueDate=get_date(-1))
    assert get_on_hand(member, linen) == 7

    assert member.delete(f"/orders/{sale['id']}").is_success

    assert get_on_hand(member, linen) == 10


def test_deleted_product_takes_nothing(member, linen, apron):
    order = create_order(member, items=build_items(apron, 2))
    member.delete(f"/products/{apron['id']}")

    read_json(patch_order(member, order, status="in_production"))

    assert get_on_hand(member, linen) == 10


def test_order_started_before_the_upgrade_takes_nothing(member, database, linen, apron):
    order = create_order(member, items=build_items(apron, 2))
    database.get_one(Order, UUID(order["id"])).status = OrderStatus.IN_PRODUCTION
    database.commit()

    change_quantity(member, order, 3)
    read_json(patch_order(member, order, status="ready"))

    assert get_on_hand(member, linen) == 10


def test_concurrent_starts_spend_a_finished_piece_once(member, linen, apron):
    record_count(member, apron, 1)
    orders = [create_order(member, items=build_items(apron, 1)) for _index in range(3)]

    run_concurrently(
        *(
            lambda order=order: read_json(patch_order(member, order, status="in_production"))
            for order in orders * 2
        )
    )

    assert get_on_hand(member, apron) == 0
    assert get_on_hand(member, linen) == 7
