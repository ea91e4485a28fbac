"""Keeps what an order has taken equal to its lines. Only a difference moves stock."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from fractions import Fraction
from itertools import count
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, delete, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.pricing.movements.models import MovementKind, StockMovement
from ourela.pricing.products.recipes import Ingredients
from ourela.pricing.supplies.stock_units import round_stock
from ourela.stock.ledger import build_reversible_condition, reverse_movements, subtract_stock
from ourela.stock.models import StockUsage
from ourela.stock.planning import load_planner


class UsedLine(NamedTuple):
    id: UUID
    product_id: UUID | None
    qty: Decimal


async def _shrink_usage(session: AsyncSession, usage: StockUsage, qty: Decimal) -> None:
    share = 1 - Fraction(qty) / Fraction(usage.qty)
    await reverse_movements(session, usage.id, share, order_id=usage.order_id)
    if qty:
        usage.qty = qty
    else:
        await session.delete(usage)


async def _take_stock(
    session: AsyncSession, order_id: UUID, lines: Sequence[UsedLine], first_position: int
) -> None:
    planner = await load_planner(session, {line.product_id for line in lines if line.product_id})
    positions = count(first_position)
    for line_id, product_id, qty in lines:
        if product_id is None:
            continue
        finished = planner.take_finished(product_id, Fraction(qty))
        made = Fraction(qty) - finished
        parts = (
            (finished, Ingredients(supplies={}, components={product_id: finished})),
            (made, planner.plan_production(product_id, made)),
        )
        for part_qty, plan in parts:
            if not part_qty:
                continue
            usage = StockUsage(
                order_id=order_id,
                line_id=line_id,
                position=next(positions),
                qty=round_stock(part_qty),
            )
            session.add(usage)
            await subtract_stock(
                session, plan, MovementKind.ORDER, source_id=usage.id, order_id=order_id
            )


async def sync_usages(session: AsyncSession, order_id: UUID, lines: Sequence[UsedLine]) -> None:
    """Return what exceeds `lines`, the latest usage first, and then take what they lack."""
    statement = select(StockUsage).filter_by(order_id=order_id).order_by(col(StockUsage.position))
    usages = (await session.exec(statement)).all()
    uncovered = defaultdict(Decimal, {line.id: line.qty for line in lines})
    for usage in usages:
        kept_qty = min(usage.qty, uncovered[usage.line_id])
        uncovered[usage.line_id] -= kept_qty
        if kept_qty < usage.qty:
            await _shrink_usage(session, usage, kept_qty)
    additions = [
        line._replace(qty=uncovered[line.id])
        for line in lines
        if line.product_id and uncovered[line.id]
    ]
    if additions:
        await _take_stock(session, order_id, additions, usages[-1].position + 1 if usages else 0)
    await session.flush()


async def discard_usages(session: AsyncSession, order_id: UUID) -> None:
    """Make what the order took final."""
    await session.exec(delete(StockUsage).filter_by(order_id=order_id))


async def has_returnable_stock(session: AsyncSession, order_id: UUID) -> bool:
    usage_ids = select(StockUsage.id).filter_by(order_id=order_id)
    condition = exists().where(
        col(StockMovement.source_id).in_(usage_ids), build_reversible_condition()
    )
    return (await session.exec(select(condition))).one()
