"""When an order takes stock and returns it.

The caller takes `lock_pricing` before it locks a product, which is the order of pricing's writes.
"""

from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.orders.models import Order, OrderItem, OrderStatus
from ourela.pricing.locking import lock_pricing
from ourela.stock.usages import UsedLine, discard_usages, sync_usages


async def return_stock(session: AsyncSession, order: Order) -> None:
    if order.is_stock_taken:
        await lock_pricing(session, order.member_id)
        await sync_usages(session, order.id, [])
        order.is_stock_taken = False


async def sync_stock(
    session: AsyncSession,
    order: Order,
    lines: Sequence[OrderItem],
    *,
    previous_status: OrderStatus,
    should_return_stock: bool = False,
) -> None:
    """Apply the stored status and `lines`. `should_return_stock` applies to a cancellation."""
    if order.status == OrderStatus.CANCELLED:
        if should_return_stock:
            await return_stock(session, order)
        await discard_usages(session, order.id)
        order.is_stock_taken = False
    elif order.is_stock_taken or previous_status == OrderStatus.RECEIVED != order.status:
        order.is_stock_taken = True
        used_lines = [UsedLine(line.id, line.product_id, line.qty) for line in lines]
        await sync_usages(session, order.id, used_lines)
