from collections.abc import Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.money import format_money
from ourela.core.records import calculate_request_digest, find_repeated_create, get_own_record
from ourela.core.search import normalize_search_text
from ourela.core.versions import advance_version
from ourela.notifications.service import delete_subject_notifications
from ourela.orders import instalments, market_sales
from ourela.orders.models import IN_PROGRESS_STATUSES, Order, OrderCounter, OrderItem, OrderStatus
from ourela.orders.payments import load_payments
from ourela.orders.schemas import OrderCreate, OrderUpdate
from ourela.orders.status import STATUS_NAMES, check_transition
from ourela.orders.stock import return_stock, sync_stock
from ourela.pricing.locking import lock_pricing
from ourela.sales.numbers import allocate_number
from ourela.sales.service import (
    apply_changes,
    format_sale_number,
    merge_lines,
    refresh_sale,
    store_sale,
)

PRICED_FIELDS = {
    "items",
    "discount",
    "discount_pct",
    "shipping",
    "tax_pct",
    "is_tax_included",
    "is_shipping_taxed",
}


async def lock_order(session: AsyncSession, caller: Caller, order_id: UUID) -> Order:
    return await get_own_record(
        session, Order, member_id=caller.id, record_id=order_id, for_update=True
    )


def extend_search_text(order: Order) -> None:
    """Add to the text of `write_search_text` what only an order is searched by."""
    order.search_text = normalize_search_text(
        order.search_text, format_sale_number(order.number), order.notes, order.private_note
    )


def _refresh_order(order: Order, lines: Sequence[OrderItem], locale: str) -> None:
    refresh_sale(order, lines, number=order.quote_number, locale=locale)
    extend_search_text(order)


async def create_order(session: AsyncSession, caller: Caller, body: OrderCreate) -> Order:
    digest = calculate_request_digest(body)
    if existing := await find_repeated_create(
        session, Order, member_id=caller.id, record_id=body.id, request_digest=digest
    ):
        return existing
    if body.is_delivered_and_paid:
        await lock_pricing(session, caller.id)
    order = Order(
        id=body.id,
        number=await allocate_number(session, OrderCounter, caller.id),
        client_name="",
        due_date=body.due_date,
        member_id=caller.id,
        currency=caller.currency,
        request_digest=digest,
        status=OrderStatus.DELIVERED if body.is_delivered_and_paid else OrderStatus.RECEIVED,
        is_market_sale=body.is_delivered_and_paid,
    )
    lines = await merge_lines(
        session, caller, OrderItem, body.items, order.currency, order_id=order.id
    )
    await apply_changes(session, order, body)
    _refresh_order(order, lines, caller.locale)
    await store_sale(session, order, lines)
    await sync_stock(session, order, lines, previous_status=OrderStatus.RECEIVED)
    if order.is_market_sale:
        await market_sales.sync_payment(session, caller, order, body.payment_method)
    return order


def _check_total_covers_payments(order: Order, locale: str) -> None:
    if order.total < order.paid:
        paid = format_money(order.paid, order.currency, locale)
        raise RuleError(
            "total_below_paid",
            _("The total can’t be less than the {paid} already paid.", paid=paid),
            field="items",
            total=order.total,
            paid=order.paid,
        )


def _check_items_editable(order: Order) -> None:
    if order.status not in IN_PROGRESS_STATUSES and not order.is_market_sale:
        message = _(
            "This order is {status}, so its items can’t change.", status=STATUS_NAMES[order.status]
        )
        raise RuleError("invalid_status", message, order_id=order.id, status=order.status)


async def update_order(
    session: AsyncSession, caller: Caller, order: Order, body: OrderUpdate
) -> None:
    """Apply `body` to the locked `order`."""
    advance_version(order, body)
    previous_status = order.status
    if order.is_stock_taken or body.status or body.is_delivered_and_paid:
        await lock_pricing(session, caller.id)
    if body.is_delivered_and_paid not in (None, order.is_market_sale):
        await market_sales.convert_to_market_sale(
            session, order, is_market_sale=body.is_delivered_and_paid
        )
    if body.model_fields_set & PRICED_FIELDS:
        _check_items_editable(order)
    if body.status:
        check_transition(order, body.status)
    is_paid_at_once = await market_sales.is_paid_at_once(session, order)
    lines = await merge_lines(
        session, caller, OrderItem, body.items, order.currency, order_id=order.id
    )
    await apply_changes(session, order, body)
    _refresh_order(order, lines, caller.locale)
    if is_paid_at_once:
        order.paid = min(order.paid, order.total)
    _check_total_covers_payments(order, caller.locale)
    await store_sale(session, order, lines)
    await sync_stock(
        session,
        order,
        lines,
        previous_status=previous_status,
        should_return_stock=body.should_return_stock,
    )
    if is_paid_at_once or order.status == OrderStatus.CANCELLED:
        await instalments.delete_instalments(session, order)
    else:
        await instalments.sync_with_total(session, order)
    if is_paid_at_once:
        await market_sales.sync_payment(session, caller, order, body.payment_method)


async def delete_order(session: AsyncSession, order: Order) -> None:
    if not order.is_deletable(await load_payments(session, order)):
        message = _("An order with a quote or a payment can be cancelled, but not deleted.")
        raise RuleError("order_not_deletable", message, order_id=order.id, quote_id=order.quote_id)
    await return_stock(session, order)
    await delete_subject_notifications(session, order.id)
    await session.delete(order)
