"""A supply's price history, which has one entry a day, and the trend that follows from it."""

from collections.abc import Sequence
from datetime import datetime
from fractions import Fraction
from itertools import pairwise
from uuid import UUID

from sqlmodel import col, delete, insert
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.money import round_decimal
from ourela.core.reads import fetch_all, is_any_of, select_columns
from ourela.pricing.supplies.changes import (
    PURCHASE_FIELDS,
    StoredSupply,
    SupplyChange,
    is_same_purchase,
)
from ourela.pricing.supplies.models import Supply, SupplyPrice
from ourela.pricing.supplies.schemas import PriceHistoryEntry, PurchaseResponse
from ourela.pricing.supplies.units import Unit, convert_quantity, is_convertible


class StoredEntry(PriceHistoryEntry):
    supply_id: UUID


def calculate_unit_cost(purchase: PurchaseResponse, unit: Unit) -> Fraction:
    quantity = convert_quantity(Fraction(purchase.purchase_qty), purchase.unit, unit)
    return Fraction(purchase.purchase_price) / quantity


def _update_trend(
    supply: StoredSupply, earlier: PurchaseResponse, later: PurchaseResponse, changed_at: datetime
) -> None:
    percentage = None
    if is_convertible(earlier.unit, later.unit):
        # Both unit costs, multiplied by both quantities.
        old_cost = Fraction(earlier.purchase_price * later.purchase_qty)
        new_cost = convert_quantity(
            Fraction(later.purchase_price * earlier.purchase_qty), earlier.unit, later.unit
        )
        if new_cost == old_cost:
            return
        if old_cost:
            percentage = round_decimal(new_cost / old_cost - 1, 2).scaleb(2) or None
    supply.price_change_pct, supply.price_changed_at = percentage, changed_at


def _recalculate_trend(supply: StoredSupply, entries: Sequence[StoredEntry]) -> None:
    supply.price_change_pct = supply.price_changed_at = None
    for earlier, later in pairwise(entries):
        _update_trend(supply, earlier, later, later.created_at)


async def remove_entries_since(
    session: AsyncSession, supply_ids: Sequence[UUID], day_start: datetime
) -> dict[UUID, list[StoredEntry]]:
    """Map each supply that had such an entry to its remaining ones, oldest first."""
    if not supply_ids:
        return {}
    deletion = (
        delete(SupplyPrice)
        .where(
            is_any_of(SupplyPrice.supply_id, supply_ids), col(SupplyPrice.created_at) >= day_start
        )
        .returning(col(SupplyPrice.supply_id))
    )
    entries: dict[UUID, list[StoredEntry]] = {
        supply_id: [] for supply_id in (await session.exec(deletion)).scalars()
    }
    remaining = (
        select_columns(*(getattr(SupplyPrice, name) for name in StoredEntry.model_fields))
        .where(is_any_of(SupplyPrice.supply_id, entries))
        .order_by(col(SupplyPrice.id))
    )
    for entry in await fetch_all(session, StoredEntry, remaining):
        entries[entry.supply_id].append(entry)
    return entries


def update_trends(
    changes: Sequence[SupplyChange], remaining_entries: dict[UUID, list[StoredEntry]]
) -> list[UUID]:
    """Set the trend in each change's `supply`, and return the ids that need a new entry.

    `remaining_entries` is from `remove_entries_since`.
    """
    now, supply_ids = get_now(), []
    for change in changes:
        supply = change.supply
        earlier: PurchaseResponse | None = change.previous
        if supply.id in remaining_entries:
            _recalculate_trend(supply, remaining_entries[supply.id])
            earlier = next(reversed(remaining_entries[supply.id]), None)
        if earlier and is_same_purchase(earlier, change.values):
            continue
        if earlier:
            _update_trend(supply, earlier, change.values, now)
        supply_ids.append(supply.id)
    return supply_ids


async def record_purchases(session: AsyncSession, supply_ids: Sequence[UUID]) -> None:
    """Add an entry with the stored purchase of each supply."""
    purchases = select_columns(
        Supply.id, Supply.updated_at, *(getattr(Supply, name) for name in PURCHASE_FIELDS)
    ).where(is_any_of(Supply.id, supply_ids))
    names = ["supply_id", "created_at", *PURCHASE_FIELDS]
    await session.exec(insert(SupplyPrice).from_select(names, purchases))
