from uuid import uuid4

import pytest
from sqlmodel import delete, select

from ourela.expenses.models import Expense
from tests.support.pricing import create_product, create_supply
from tests.support.sales import create_order, get_date, read_json, run_concurrently
from tests.support.stock import (
    build_items,
    get_item,
    get_on_hand,
    record_count,
    record_purchase,
    undo_purchase,
)


def describe_price(member, supply):
    return "{purchaseQty} for {purchasePrice}".format(**get_item(member, supply))


def list_expense_amounts(database):
    return list(database.exec(select(Expense.amount)))


@pytest.mark.parametrize(("qty", "expected_price"), [("6", "2 for 33.33"), ("5", "5 for 100.00")])
def test_purchase_sets_the_price(member, linen, qty, expected_price):
    record_purchase(member, linen, qty, "100")

    assert describe_price(member, linen) == expected_price


def test_concurrent_retries_record_one_purchase(member, database, linen):
    purchase_id = str(uuid4())

    run_concurrently(*[lambda: record_purchase(member, linen, id=purchase_id)] * 4)

    assert get_on_hand(member, linen) == 12
    assert list_expense_amounts(database) == [40]


def test_repeated_undo_reverses_stock_expense_and_price_once(member, database, linen):
    purchase_id = record_purchase(member, linen)

    undo_purchase(member, linen, purchase_id)
    undo_purchase(member, linen, purchase_id)

    assert get_on_hand(member, linen) == 10
    assert list_expense_amounts(database) == []
    assert describe_price(member, linen) == "2 for 30.00"


def test_undo_works_after_the_expense_is_deleted(member, database, linen):
    purchase_id = record_purchase(member, linen)
    database.exec(delete(Expense))
    database.commit()

    undo_purchase(member, linen, purchase_id)

    assert get_on_hand(member, linen) == 10


def test_backdated_purchase_is_the_price_only_without_the_later_one(member, linen):
    later_id = record_purchase(member, linen, price="40")
    record_purchase(member, linen, price="35", purchasedOn=get_date(-5))
    assert describe_price(member, linen) == "2 for 40.00"

    undo_purchase(member, linen, later_id)

    assert describe_price(member, linen) == "2 for 35.00"


def test_undoing_oldest_first_restores_the_original_price(member, linen):
    for purchase_id in [record_purchase(member, linen, price=price) for price in ("40", "50")]:
        undo_purchase(member, linen, purchase_id)

    assert describe_price(member, linen) == "2 for 30.00"


def test_purchase_leaves_an_uncounted_supply_uncounted(member):
    supply = create_supply(member)

    record_purchase(member, supply)

    assert get_on_hand(member, supply) is None


def test_future_purchase_is_refused(member, linen):
    body = {"qty": "1", "price": "1", "purchasedOn": get_date(3)}

    response = member.post(f"/supplies/{linen['id']}/purchases", json=body)

    assert "purchasedOn" in response.json()["fields"]


def test_list_rounds_the_shortage_up_to_packs(member):
    tulle = create_supply(member, unit="yd", purchaseQty="5", purchasePrice="100", minimumQty="2")
    record_count(member, tulle, "4.5")
    create_order(member, items=build_items(create_product(member, tulle), 8))

    [item] = read_json(member.get("/shopping-list"))["items"]

    assert item["packCount"] == 2
    assert item["estimatedCost"] == "200.00"


def test_list_spends_finished_pieces_once_on_the_earliest_order(member, linen, apron):
    record_count(member, apron, 2)
    create_order(member, items=build_items(apron, 8), dueDate=get_date(9))
    create_order(member, items=build_items(apron, 2), dueDate=get_date(3))

    [item] = read_json(member.get("/shopping-list"))["items"]

    assert item["neededQty"] == "12"
    assert item["dueDate"] == get_date(9)


def test_list_keeps_uncounted_supplies_apart(member):
    create_order(member, items=build_items(create_product(member, create_supply(member)), 2))

    shopping_list = read_json(member.get("/shopping-list"))

    assert shopping_list["items"] == []
    assert [supply["neededQty"] for supply in shopping_list["uncounted"]] == ["3"]


def test_list_excludes_another_members_supplies(member, other_member, linen):
    read_json(member.patch(f"/supplies/{linen['id']}", json={"minimumQty": "11"}))

    assert len(read_json(member.get("/shopping-list"))["items"]) == 1
    assert read_json(other_member.get("/shopping-list"))["items"] == []
