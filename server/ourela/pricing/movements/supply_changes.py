"""The movements that follow from a supply's form or import."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from sqlmodel import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.pricing.movements.conversion import convert_movements
from ourela.pricing.movements.models import MovementKind, StockMovement
from ourela.pricing.supplies.changes import SupplyChange
from ourela.pricing.supplies.stock_units import convert_stock


async def insert_counts(
    session: AsyncSession, member_id: UUID, differences: Mapping[UUID, Decimal]
) -> None:
    """The caller adds `differences` to the supplies' `on_hand`."""
    columns = {"member_id": member_id, "kind": MovementKind.COUNT, "created_at": get_now()}
    rows = [columns | {"supply_id": id_, "qty": qty} for id_, qty in differences.items()]
    if rows:
        await session.exec(insert(StockMovement), params=rows)


async def record_stock_changes(
    session: AsyncSession, member_id: UUID, changes: Sequence[SupplyChange]
) -> None:
    units_by_id, differences = {}, {}
    for change in changes:
        on_hand, units = change.previous.on_hand, (change.previous.unit, change.values.unit)
        if on_hand is not None and units[0] != units[1]:
            units_by_id[change.supply.id] = units
            on_hand = convert_stock(on_hand, *units)
        if change.values.on_hand is not None and change.values.on_hand != on_hand:
            differences[change.supply.id] = change.values.on_hand - (on_hand or 0)
    await convert_movements(session, StockMovement.supply_id, units_by_id)
    await insert_counts(session, member_id, differences)
