"""Every route that names a record, tried by a member who may not see the record."""

from uuid import uuid4

import pytest

from ourela.main import app
from tests.support.chat import create_chat_member, open_direct_chat, send_message
from tests.support.notifications import send_notification
from tests.support.orders import create_appointment, create_expense
from tests.support.pricing import create_product, create_supply
from tests.support.sales import create_order, create_quote, get_date, post_payment
from tests.support.showcase import list_quote_requests, save_showcase, send_quote_request
from tests.support.stock import record_purchase
from tests.support.uploads import upload_photo

# These name content that every member shares, or a member.
SHARED_PARAMETERS = ("{item_id}", "{member_id}", "{course_id}", "{lesson_id}", "{post_id}")
# The least that passes validation, so that the route gets as far as the record.
REQUEST_BODIES = {
    "/messages/{message_id}": {"text": "Edited"},
    "/messages/{message_id}/reaction": {"reaction": "love"},
    "/channels/{channel_id}": {"silenced": True},
    "/quotes/{quote_id}/extend": {"validUntil": get_date(60)},
    "/clients/{client_id}/merge": {"sourceId": str(uuid4())},
    "/clients/{client_id}/measurement-sets/{set_id}": {
        "measurements": [{"label": "Waist", "value": "70"}]
    },
    "/orders/{order_id}/payments": {"amount": "1"},
    "/supplies/{supply_id}/stock-counts": {"qty": "1"},
    "/supplies/{supply_id}/purchases": {"qty": "1", "price": "1"},
    "/products/{product_id}/stock-counts": {"qty": "1"},
    "/products/{product_id}/batches": {"qty": "1"},
    "/reports/{report_id}/resolve": {"action": "dismiss"},
}
EXPECTED_STATUSES = {
    ("POST", "/reports/{report_id}/resolve"): 403,
    # Removes the caller's own bookmark, if any, and reveals nothing.
    ("DELETE", "/saved-messages/{message_id}"): 204,
}
RECORD_ROUTES = [
    (method.upper(), path)
    for path, operations in app.openapi()["paths"].items()
    for method in operations
    if "{" in path and not any(parameter in path for parameter in SHARED_PARAMETERS)
]


@pytest.fixture
def record_ids(client, database):
    owner = create_chat_member(client, database, "ana")
    peer = create_chat_member(client, database, "bia")
    send_notification(owner)
    order = create_order(owner)
    plan = {"count": 2, "firstDueOn": get_date()}
    instalments = owner.put(f"/orders/{order['id']}/instalments", json=plan).json()["instalments"]
    channel_id = open_direct_chat(owner, peer)
    message_id = send_message(peer, channel_id)["id"]
    save_showcase(owner)
    supply = create_supply(owner)
    send_quote_request(client)
    return {
        "request_id": list_quote_requests(owner)[0]["id"],
        "supply_id": supply["id"],
        "purchase_id": record_purchase(owner, supply),
        "product_id": create_product(owner)["id"],
        "quote_id": create_quote(owner, "sent")["id"],
        "order_id": order["id"],
        "client_id": order["clientId"],
        "set_id": uuid4(),
        "payment_id": post_payment(owner, order, "10").json()["payments"][0]["id"],
        "instalment_id": instalments[0]["id"],
        "appointment_id": create_appointment(owner, order)["id"],
        "expense_id": create_expense(owner)["id"],
        "upload_id": upload_photo(owner)["id"],
        "notification_id": owner.get("/notifications").json()["items"][0]["id"],
        "channel_id": channel_id,
        "message_id": message_id,
        "client_message_id": send_message(owner, channel_id)["clientMessageId"],
        "report_id": owner.post("/reports", json={"messageId": message_id}).json()["id"],
    }


def test_every_record_route_refuses_another_member(client, database, record_ids):
    outsider = create_chat_member(client, database, "rita")

    statuses = {}
    for method, path in RECORD_ROUTES:
        body = None if method in ("GET", "DELETE") else REQUEST_BODIES.get(path, {})
        response = outsider.request(method, path.format(**record_ids), json=body)
        statuses[method, path] = response.status_code

    assert statuses == dict.fromkeys(RECORD_ROUTES, 404) | EXPECTED_STATUSES
