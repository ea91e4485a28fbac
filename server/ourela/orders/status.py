"""The order's state machine."""

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.versions import VersionedUpdate, check_version
from ourela.orders.models import Order, OrderStatus
from ourela.orders.stock import return_stock

STATUS_NAMES = {
    OrderStatus.RECEIVED: lazy_gettext("received"),
    OrderStatus.IN_PRODUCTION: lazy_gettext("in production"),
    OrderStatus.READY: lazy_gettext("ready"),
    OrderStatus.DELIVERED: lazy_gettext("delivered"),
    OrderStatus.CANCELLED: lazy_gettext("cancelled"),
}
ALLOWED_TRANSITIONS = {
    OrderStatus.RECEIVED: {OrderStatus.IN_PRODUCTION, OrderStatus.CANCELLED},
    OrderStatus.IN_PRODUCTION: {OrderStatus.READY, OrderStatus.CANCELLED},
    OrderStatus.READY: {OrderStatus.DELIVERED, OrderStatus.CANCELLED},
    OrderStatus.DELIVERED: set(),
    OrderStatus.CANCELLED: set(),
}
PREVIOUS_STATUSES = {
    OrderStatus.IN_PRODUCTION: OrderStatus.RECEIVED,
    OrderStatus.READY: OrderStatus.IN_PRODUCTION,
}


def check_transition(order: Order, status: OrderStatus) -> None:
    """Refuse a `status` that `order` cannot take. Its current status passes, for a retry."""
    if status != order.status and status not in ALLOWED_TRANSITIONS[order.status]:
        raise RuleError(
            "invalid_status",
            _(
                "This order is {status}, so it can’t be marked {new_status}.",
                status=STATUS_NAMES[order.status],
                new_status=STATUS_NAMES[status],
            ),
            order_id=order.id,
            current_status=order.status,
            status=status,
        )


async def undo_status(session: AsyncSession, order: Order, body: VersionedUpdate) -> None:
    """Move `order` one step back. With `body.version`, a repeat cannot undo a second step."""
    check_version(order, body)
    if order.status not in PREVIOUS_STATUSES:
        message = _(
            "This order is {status}, so it can’t go back a step.", status=STATUS_NAMES[order.status]
        )
        raise RuleError("invalid_status", message, order_id=order.id, status=order.status)
    order.status = PREVIOUS_STATUSES[order.status]
    order.version += 1
    if order.status == OrderStatus.RECEIVED:
        await return_stock(session, order)
