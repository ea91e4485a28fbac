"""Keeps an item's movements in its unit when that unit changes."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.reads import is_any_of, select_columns
from ourela.pricing.movements.models import StockMovement
from ourela.pricing.supplies.stock_units import convert_stock
from ourela.pricing.supplies.units import Unit


async def convert_movements(
    session: AsyncSession, item_column: Any, units_by_id: Mapping[UUID, tuple[Unit, Unit]]
) -> None:
    """`units_by_id` holds each item's source and target unit.

    The running balance is what is rounded, so the movements add up to the converted `on_hand`.
    """
    if not units_by_id:
        return
    statement = (
        select_columns(StockMovement.id, item_column, StockMovement.qty)
        .where(is_any_of(item_column, units_by_id))
        .order_by(col(StockMovement.id))
    )
    movements: Iterable[Any] = await session.exec(statement)
    balances: dict[UUID, Decimal] = defaultdict(Decimal)
    rows = []
    for movement_id, item_id, qty in movements:
        previous_balance = convert_stock(balances[item_id], *units_by_id[item_id])
        balances[item_id] += qty
        balance = convert_stock(balances[item_id], *units_by_id[item_id])
        rows.append({"id": movement_id, "qty": balance - previous_balance})
    await session.exec(update(StockMovement), params=rows)
