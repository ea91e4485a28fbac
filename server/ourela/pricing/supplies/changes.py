"""The rules of a change to a supply, shared by the form and the import."""

from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction
from typing import Any
from uuid import UUID, uuid4

from ourela.core.clock import get_now
from ourela.core.errors import RuleError
from ourela.core.money import round_to_cents
from ourela.core.schemas import MONEY_LIMIT
from ourela.core.search import normalize_search_text
from ourela.core.untyped_rows import Row
from ourela.pricing.supplies.names import build_name_key
from ourela.pricing.supplies.units import (
    BULK_FACTOR,
    BULK_UNITS,
    Unit,
    convert_quantity,
    get_stored_unit,
    is_convertible,
)

PURCHASE_FIELDS = ("unit", "purchase_qty", "purchase_price")
EDITABLE_FIELDS = ("name", "category", *PURCHASE_FIELDS)


@dataclass(frozen=True, slots=True)
class SupplyChange:
    """`previous` and `current` are rows of `supplies`. `previous` is None for a new supply."""

    previous: Row | None
    current: Row

    def affects(self, field_names: tuple[str, ...]) -> bool:
        previous = self.previous
        return previous is None or any(previous[name] != self.current[name] for name in field_names)


def _reject_other_dimension(supply: Row, unit: Unit) -> None:
    if not is_convertible(supply["unit"], unit):
        message = (
            f"Your products measure {supply['name']} in {supply['unit']}, "
            f"so it can’t change to {unit}. Add a new supply instead."
        )
        raise RuleError("unit_in_use", message, field="unit", supply_id=supply["id"], unit=unit)


def _convert_to_stored_unit(values: dict[str, Any], previous: Row | None) -> dict[str, Any]:
    if "unit" not in values:
        return values
    unit = get_stored_unit(values["unit"])
    if "purchase_qty" not in values:
        if previous is None or unit != previous["unit"]:
            message = f"The unit changes to {values['unit']}, so the quantity is needed too."
            raise RuleError("quantity_required", message, field="purchaseQty", unit=unit)
        return values | {"unit": unit}
    quantity = values["purchase_qty"] * (BULK_FACTOR if values["unit"] in BULK_UNITS else 1)
    if quantity >= MONEY_LIMIT:
        message = f"Enter less than {MONEY_LIMIT // BULK_FACTOR:,}."
        raise RuleError("invalid", message, field="purchaseQty", quantity=quantity)
    return values | {"unit": unit, "purchase_qty": quantity}


def _calculate_unit_cost(purchase: Row, unit: Unit) -> Fraction:
    quantity = convert_quantity(Fraction(purchase["purchase_qty"]), purchase["unit"], unit)
    return Fraction(purchase["purchase_price"]) / quantity


def _describe_price_change(previous: Row, current: Row) -> Row:
    """Return the `price_change` columns that differ from `previous`."""
    percentage: Decimal | None = None
    if is_convertible(previous["unit"], current["unit"]):
        old_cost = _calculate_unit_cost(previous, current["unit"])
        new_cost = _calculate_unit_cost(current, current["unit"])
        if new_cost == old_cost:
            return {}
        if old_cost:
            percentage = round_to_cents(new_cost / old_cost - 1) * 100 or None
    return {"price_change_pct": percentage, "price_changed_at": get_now()}


def build_change(
    previous: Row | None, values: dict[str, Any], *, member_id: UUID, is_in_use: bool
) -> SupplyChange:
    """Apply `values`, the validated fields of a request, to `previous` or to a new supply."""
    if previous and is_in_use and "unit" in values:
        _reject_other_dimension(previous, get_stored_unit(values["unit"]))
    values = _convert_to_stored_unit(values, previous)
    initial = previous or {
        "id": uuid4(),
        "member_id": member_id,
        "category": None,
        "price_change_pct": None,
        "price_changed_at": None,
        "request_digest": "",
    }
    current = initial | values
    current |= {
        "name_key": build_name_key(current["name"]),
        "search_text": normalize_search_text(current["name"]),
        "updated_at": get_now(),
    }
    if previous:
        current |= _describe_price_change(previous, current)
    return SupplyChange(previous, current)
