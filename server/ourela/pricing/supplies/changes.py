"""The rules of a change to a supply, shared by the form and the import."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from operator import attrgetter
from typing import Any
from uuid import UUID

from ourela.core.clock import get_now
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.search import normalize_search_text
from ourela.pricing.supplies.names import build_name_key
from ourela.pricing.supplies.schemas import (
    PurchaseResponse,
    SupplyCreate,
    SupplyUpdate,
    SupplyValues,
)
from ourela.pricing.supplies.stock_units import check_counted_unit, convert_stock
from ourela.pricing.supplies.units import Unit, is_convertible

PURCHASE_FIELDS = tuple(PurchaseResponse.model_fields)
_get_purchase = attrgetter(*PURCHASE_FIELDS)


def is_same_purchase(first: object, second: object) -> bool:
    return bool(_get_purchase(first) == _get_purchase(second))


class StoredSupply(SupplyValues):
    """A supply's row as a plain model, which is many times cheaper than its table model."""

    id: UUID
    version: int
    price_change_pct: Decimal | None
    price_changed_at: datetime | None


@dataclass(frozen=True, slots=True)
class SupplyChange:
    """`values` replace `previous` in `supply`."""

    supply: StoredSupply
    previous: SupplyValues
    values: SupplyValues


def _reject_other_dimension(supply: SupplyValues, unit: Unit) -> None:
    if not is_convertible(supply.unit, unit):
        message = _(
            "Your products measure {name} in {unit}, so it can’t change to {other_unit}. "
            "Add a new supply instead.",
            name=supply.name,
            unit=supply.unit,
            other_unit=unit,
        )
        raise RuleError("unit_in_use", message, field="unit", unit=unit)


def _convert_stock_fields(supply: SupplyValues, unit: Unit) -> dict[str, Decimal | None]:
    if supply.on_hand is not None:
        check_counted_unit(supply.name, supply.unit, unit, field="unit")
    if not is_convertible(supply.unit, unit):
        return {"minimum_qty": None}
    return {
        name: convert_stock(quantity, supply.unit, unit)
        for name in ("on_hand", "minimum_qty")
        if (quantity := getattr(supply, name)) is not None
    }


def resolve_values(
    previous: SupplyValues | None, body: SupplyCreate | SupplyUpdate, *, is_in_use: bool = False
) -> SupplyValues:
    """Return `previous` with the fields that `body` sent."""
    changes = body.get_changes()
    if previous and "unit" in changes and body.unit != previous.unit:
        if is_in_use:
            _reject_other_dimension(previous, body.unit)
        if "purchase_qty" not in changes:
            message = _(
                "The unit changes to {unit}, so the quantity is needed too.", unit=body.unit
            )
            raise RuleError("quantity_required", message, field="purchaseQty", unit=body.unit)
        changes = _convert_stock_fields(previous, body.unit) | changes
    return SupplyValues.model_validate((vars(previous) if previous else {}) | changes)


def build_columns(values: SupplyValues) -> dict[str, Any]:
    return vars(values) | {
        "name_key": build_name_key(values.name),
        "search_text": normalize_search_text(values.name),
        "category_search_text": normalize_search_text(values.category),
        "updated_at": get_now(),
    }


def build_change(supply: StoredSupply, body: SupplyUpdate, *, is_in_use: bool) -> SupplyChange:
    previous = SupplyValues.model_validate(vars(supply))
    return SupplyChange(supply, previous, resolve_values(previous, body, is_in_use=is_in_use))
