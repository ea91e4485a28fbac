"""The order's state machine."""

from ourela.core.errors import RuleError
from ourela.orders.models import Order, OrderStatus

ALLOWED_TRANSITIONS = {
    OrderStatus.RECEIVED: {OrderStatus.IN_PRODUCTION, OrderStatus.CANCELLED},
    OrderStatus.IN_PRODUCTION: {OrderStatus.READY, OrderStatus.CANCELLED},
    OrderStatus.READY: {OrderStatus.DELIVERED, OrderStatus.CANCELLED},
    OrderStatus.DELIVERED: set(),
    OrderStatus.CANCELLED: set(),
}


def change_status(order: Order, status: OrderStatus) -> None:
    """Move `order` to `status`. Its current status is accepted too, so a retry succeeds."""
    if status != order.status and status not in ALLOWED_TRANSITIONS[order.status]:
        current_label, new_label = (value.replace("_", " ") for value in (order.status, status))
        raise RuleError(
            "invalid_status",
            f"This order is {current_label}, so it can’t be marked {new_label}.",
            order_id=order.id,
            current_status=order.status,
            status=status,
        )
    order.status = status
