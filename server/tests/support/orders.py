"""Requests for an order's refunds, instalments, appointments and link."""

from tests.support.sales import get_date, get_order, read_json


def post_refund(member, order, amount, **fields):
    return member.post(f"/orders/{order['id']}/refunds", json={"amount": amount, **fields})


def post_void(member, order, index):
    payment = get_order(member, order)["payments"][index]
    return member.post(f"/orders/{order['id']}/payments/{payment['id']}/void")


def put_instalments(member, order, count=2, first_due_on=None):
    body = {"count": count, "firstDueOn": first_due_on or get_date(10)}
    return member.put(f"/orders/{order['id']}/instalments", json=body)


def patch_instalment(member, order, index, **fields):
    instalment = get_order(member, order)["instalments"][index]
    return member.patch(f"/orders/{order['id']}/instalments/{instalment['id']}", json=fields)


def post_appointment(member, order, **fields):
    body = {"title": "First fitting", "startsOn": get_date(3), **fields}
    return member.post(f"/orders/{order['id']}/appointments", json=body)


def create_appointment(member, order, **fields):
    return read_json(post_appointment(member, order, **fields))["appointments"][-1]


def create_link(member, order):
    return read_json(member.post(f"/orders/{order['id']}/link"))


def get_quote_order(member, quote):
    return get_order(member, {"id": quote["orderId"]})


def post_expense(member, **fields):
    body = {"spentOn": get_date(), "amount": "450", "description": "Rent", "category": "bills"}
    return member.post("/expenses", json=body | fields)


def create_expense(member, **fields):
    return read_json(post_expense(member, **fields))
