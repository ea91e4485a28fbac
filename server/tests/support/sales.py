"""Factories for quotes and orders."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from urllib.parse import urlsplit
from uuid import UUID

from ourela.pricing.products.models import Product
from ourela.quotes.models import Quote

ORDER_STEPS = ["received", "in_production", "ready", "delivered"]


def get_date(days_from_today=0):
    return (datetime.now(UTC).date() + timedelta(days=days_from_today)).isoformat()


def build_line(unit_price="100", qty="1", description="Linen apron", **fields):
    return {"description": description, "qty": qty, "unitPrice": unit_price, **fields}


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def run_concurrently(*calls):
    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(lambda call: call(), calls))


def store_product(database, member, **columns):
    product = Product(
        member_id=member.id, **{"name": "Linen apron", "cost": Decimal("46.75"), **columns}
    )
    database.add(product)
    database.commit()
    return product


def post_quote(member, **fields):
    return member.post(
        "/quotes", json={"clientName": "Beatriz Lima", "items": [build_line()], **fields}
    )


def create_quote(member, status="draft", **fields):
    quote_id = read_json(post_quote(member, **fields))["id"]
    actions = {"draft": [], "accepted": ["send", "accept"], "rejected": ["send", "reject"]}
    for action in actions.get(status, ["send"]):
        read_json(member.post(f"/quotes/{quote_id}/{action}"))
    return get_quote(member, {"id": quote_id})


def get_quote(member, quote):
    return read_json(member.get(f"/quotes/{quote['id']}"))


def backdate_validity(database, quote):
    database.get_one(Quote, UUID(quote["id"])).valid_until = get_date(-1)
    database.commit()


def create_quote_in_status(member, database, status, **fields):
    quote = create_quote(member, status, **fields)
    if status == "expired":
        backdate_validity(database, quote)
    return quote


def get_client_path(quote):
    return urlsplit(quote["clientUrl"]).path


def post_order(member, **fields):
    body = {"clientName": "Helena", "items": [build_line("200")], "dueDate": get_date(7)}
    return member.post("/orders", json=body | fields)


def create_order(member, status="received", **fields):
    order = read_json(post_order(member, **fields))
    steps = [status] if status == "cancelled" else ORDER_STEPS[1 : ORDER_STEPS.index(status) + 1]
    for step in steps:
        order = read_json(patch_order(member, order, status=step))
    return order


def get_order(member, order):
    return read_json(member.get(f"/orders/{order['id']}"))


def patch_order(member, order, **fields):
    return member.patch(f"/orders/{order['id']}", json=fields)


def post_payment(member, order, amount, **fields):
    return member.post(f"/orders/{order['id']}/payments", json={"amount": amount, **fields})


def list_client_names(member, path, **parameters):
    return [item["clientName"] for item in read_json(member.get(path, params=parameters))["items"]]


def get_home_summary(member, module):
    return read_json(member.get("/home"))[module]
