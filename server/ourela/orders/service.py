from functools import partial
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.errors import RuleError
from ourela.core.money import format_money
from ourela.core.records import calculate_request_digest, find_repeated_create, get_own_record
from ourela.notifications.service import delete_subject_notifications
from ourela.orders.models import IN_PROGRESS_STATUSES, Order, OrderItem, OrderStatus
from ourela.orders.payments import load_payments, record_payment
from ourela.orders.schemas import OrderCreate, OrderResponse, OrderUpdate, PaymentCreate
from ourela.orders.status import change_status
from ourela.sales.service import load_lines, merge_lines, refresh_sale, store_sale


async def lock_order(session: AsyncSession, caller: Caller, order_id: UUID) -> Order:
    return await get_own_record(
        session, Order, member_id=caller.id, record_id=order_id, for_update=True
    )


async def build_order_response(session: AsyncSession, order: Order) -> OrderResponse:
    return OrderResponse(
        **order.model_dump(),
        balance=order.balance,
        items=await load_lines(session, OrderItem, order_id=order.id),
        payments=await load_payments(session, order),
    )


async def create_order(session: AsyncSession, caller: Caller, body: OrderCreate) -> Order:
    digest = calculate_request_digest(body)
    if existing := await find_repeated_create(
        session, Order, member_id=caller.id, record_id=body.id, request_digest=digest
    ):
        return existing
    order = Order(
        **body.model_dump(exclude={"items", "is_delivered_and_paid"}, by_alias=False),
        member_id=caller.id,
        currency=caller.currency,
        request_digest=digest,
        status=OrderStatus.DELIVERED if body.is_delivered_and_paid else OrderStatus.RECEIVED,
    )
    create_line = partial(OrderItem, order_id=order.id)
    lines = await merge_lines(session, caller, [], body.items, create_line)
    refresh_sale(order, lines, number=None, locale=caller.locale)
    await store_sale(session, order, lines)
    if body.is_delivered_and_paid and order.total:
        payment = PaymentCreate(amount=order.total, paid_on=min(order.due_date, caller.today))
        await record_payment(session, caller, order, payment)
    return order


def _check_total_covers_payments(order: Order, locale: str) -> None:
    if order.total < order.paid:
        paid = format_money(order.paid, order.currency, locale)
        raise RuleError(
            "total_below_paid",
            f"The total can’t be less than the {paid} already paid.",
            field="items",
            total=order.total,
            paid=order.paid,
        )


async def update_order(
    session: AsyncSession, caller: Caller, order: Order, body: OrderUpdate
) -> None:
    """Apply `body` to the locked `order`."""
    changes = body.get_changes()
    if changes.keys() & {"items", "discount"} and order.status not in IN_PROGRESS_STATUSES:
        message = f"This order is {order.status}, so its items can’t change."
        raise RuleError("invalid_status", message, order_id=order.id, status=order.status)
    lines = await load_lines(session, OrderItem, order_id=order.id)
    if inputs := changes.pop("items", None):
        create_line = partial(OrderItem, order_id=order.id)
        lines = await merge_lines(session, caller, lines, inputs, create_line)
    if status := changes.pop("status", None):
        change_status(order, status)
    order.sqlmodel_update(changes)
    refresh_sale(order, lines, number=order.quote_number, locale=caller.locale)
    _check_total_covers_payments(order, caller.locale)
    await store_sale(session, order, lines)


async def delete_order(session: AsyncSession, order: Order) -> None:
    if order.quote_id or order.paid:
        raise RuleError(
            "order_not_deletable",
            "An order with a quote or a payment can be cancelled, but not deleted.",
            quote_id=order.quote_id,
            paid=order.paid,
        )
    await delete_subject_notifications(session, order.id)
    await session.delete(order)
