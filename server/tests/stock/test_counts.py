from decimal import Decimal
from uuid import uuid4

from tests.support.pricing import (
    build_component,
    create_product,
    create_supply,
    open_worksheet,
    post_import,
)
from tests.support.sales import read_json, run_concurrently
from tests.support.stock import (
    get_item,
    get_on_hand,
    list_movements,
    record_batch,
    record_count,
    sum_movements,
)

COUNT_MAPPING = {"sheets": [{"index": 0, "columns": ["name", "onHand"]}]}


def test_count_records_the_difference(member, linen):
    record_count(member, linen, 4)

    assert [movement["qty"] for movement in list_movements(member, linen)] == ["-6", "10"]


def test_retried_count_keeps_a_later_movement(member, linen, apron):
    count_id = str(uuid4())
    record_count(member, linen, 6, id=count_id)
    record_batch(member, apron, 2)

    assert record_count(member, linen, 6, id=count_id)["onHand"] == "3"


def test_batch_uses_waste_and_batch_size(member, linen):
    pouch = create_product(member, linen, batchSize=6, wastePct="10")
    record_count(member, pouch, 1)

    assert record_batch(member, pouch, 12)["onHand"] == "13"
    assert get_on_hand(member, linen) == Decimal("6.7")


def test_batch_takes_counted_components_first(member, linen, apron):
    record_count(member, apron, 1)
    gift_set = create_product(member, name="Set", components=[build_component(apron, "3")])

    record_batch(member, gift_set, 1)

    assert get_on_hand(member, apron) == 0
    assert get_on_hand(member, linen) == 7
    assert list_movements(member, gift_set) == []


def test_concurrent_retries_of_a_batch_move_stock_once(member, linen, apron):
    batch_id = str(uuid4())

    run_concurrently(*[lambda: record_batch(member, apron, 2, id=batch_id)] * 4)

    assert get_on_hand(member, linen) == 7


def test_batch_repeated_with_another_quantity_is_a_conflict(member, linen, apron):
    batch_id = str(uuid4())
    record_batch(member, apron, 2, id=batch_id)

    response = member.post(f"/products/{apron['id']}/batches", json={"id": batch_id, "qty": "3"})

    assert response.json()["code"] == "conflict"
    assert get_on_hand(member, linen) == 7


def test_unit_change_converts_stock_and_history(member, linen, apron):
    path = f"/supplies/{linen['id']}"
    read_json(member.patch(path, json={"minimumQty": "0.9144"}))
    record_batch(member, apron, 1)

    supply = read_json(member.patch(path, json={"unit": "yd", "purchaseQty": "2"}))

    assert supply["onHand"] == "9.2957"
    assert supply["minimumQty"] == "1"
    assert sum_movements(member, linen) == Decimal("9.2957")


def test_batch_unit_change_converts_stock(member):
    blend = record_count(member, create_product(member, batchUnit="g", batchSize=500), 250)

    read_json(member.patch(f"/products/{blend['id']}", json={"batchUnit": "kg"}))

    assert get_on_hand(member, blend) == sum_movements(member, blend) == Decimal("0.25")


def test_counted_supply_keeps_its_dimension(member, linen):
    response = member.patch(f"/supplies/{linen['id']}", json={"unit": "g", "purchaseQty": "2"})

    assert response.json()["code"] == "unit_in_use"


def test_counted_product_keeps_its_dimension(member, apron):
    record_count(member, apron, 0)

    response = member.patch(f"/products/{apron['id']}", json={"batchUnit": "g"})

    assert response.json()["code"] == "unit_in_use"


def test_old_export_does_not_reset_stock(member, linen):
    export = member.get("/supplies/export")
    record_count(member, linen, 3)

    read_json(post_import(member, export.content))

    assert [cell.value for cell in open_worksheet(export)["F"]] == ["On hand", 10]
    assert get_on_hand(member, linen) == 3


def test_mapped_column_counts_the_filled_cells(member, linen):
    tape = create_supply(member, name="Tape")

    read_json(post_import(member, "Name,On hand\nLinen,2.5\nTape,\n", mapping=COUNT_MAPPING))

    assert get_on_hand(member, linen) == sum_movements(member, linen) == Decimal("2.5")
    assert get_item(member, tape)["onHand"] is None


def test_mapped_column_counts_a_new_supply(member):
    columns = ["name", "unit", "quantity", "pricePaid", "onHand"]
    content = "Name,Unit,Quantity,Price,Left\nSilk,m,2,30,50 cm\n"

    read_json(post_import(member, content, mapping={"sheets": [{"index": 0, "columns": columns}]}))

    [silk] = read_json(member.get("/supplies"))["items"]
    assert get_on_hand(member, silk) == sum_movements(member, silk) == Decimal("0.5")
