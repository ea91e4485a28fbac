"""Requests for counts, purchases and batches. An item is the response of a supply or a product."""

from decimal import Decimal
from uuid import uuid4

from tests.support.sales import build_line, read_json


def get_item_path(item):
    return f"/{'products' if 'batchUnit' in item else 'supplies'}/{item['id']}"


def get_item(member, item):
    return read_json(member.get(get_item_path(item)))


def get_on_hand(member, item):
    on_hand = get_item(member, item)["onHand"]
    return None if on_hand is None else Decimal(on_hand)


def list_movements(member, item):
    return read_json(member.get(f"{get_item_path(item)}/stock-movements?limit=100"))["items"]


def sum_movements(member, item):
    return sum(Decimal(movement["qty"]) for movement in list_movements(member, item))


def record_count(member, item, qty, **fields):
    body = {"qty": str(qty), **fields}
    return read_json(member.post(f"{get_item_path(item)}/stock-counts", json=body))


def record_batch(member, product, qty, **fields):
    body = {"qty": str(qty), **fields}
    return read_json(member.post(f"/products/{product['id']}/batches", json=body))


def record_purchase(member, supply, qty="2", price="40", **fields):
    """Return the id of the purchase."""
    body = {"id": str(uuid4()), "qty": str(qty), "price": price, **fields}
    read_json(member.post(f"/supplies/{supply['id']}/purchases", json=body))
    return body["id"]


def undo_purchase(member, supply, purchase_id):
    response = member.delete(f"/supplies/{supply['id']}/purchases/{purchase_id}")
    assert response.status_code == 204, response.text


def build_items(product, qty):
    return [build_line(qty=str(qty), productId=product["id"])]


def change_quantity(member, order, qty):
    items = [build_line(qty=str(qty), id=order["items"][0]["id"])]
    return read_json(member.patch(f"/orders/{order['id']}", json={"items": items}))


def undo_status(member, order):
    return read_json(member.post(f"/orders/{order['id']}/undo-status"))
