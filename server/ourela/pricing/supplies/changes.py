"""The rules of a change to a supply, shared by the form and the import."""

from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction
from typing import Any
from uuid import UUID, uuid4

from ourela.core.clock import get_now
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.money import round_decimal
from ourela.core.schemas import MONEY_LIMIT
from ourela.core.search import normalize_search_text
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.names import build_name_key
from ourela.pricing.supplies.schemas import (
    PurchaseResponse,
    SupplyCreate,
    SupplyUpdate,
    SupplyValues,
)
from ourela.pricing.supplies.units import (
    BULK_FACTOR,
    BULK_UNITS,
    Unit,
    convert_quantity,
    get_stored_unit,
    is_convertible,
)

PURCHASE_FIELDS = tuple(PurchaseResponse.model_fields)


@dataclass(frozen=True, slots=True)
class SupplyChange:
    """`values` are to be written to `supply`. `previous` is None for a new supply."""

    supply: Supply
    previous: SupplyValues | None
    values: SupplyValues

    @property
    def is_new_purchase(self) -> bool:
        return self.previous is None or any(
            getattr(self.previous, name) != getattr(self.values, name) for name in PURCHASE_FIELDS
        )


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


def resolve_values(
    previous: SupplyValues | None, body: SupplyCreate | SupplyUpdate, *, is_in_use: bool = False
) -> SupplyValues:
    """Return `previous` with the fields that `body` sent, converted to the stored unit."""
    changes = body.get_changes()
    if "unit" in changes:
        changes["unit"] = unit = get_stored_unit(body.unit)
        if previous and is_in_use:
            _reject_other_dimension(previous, unit)
        if previous and unit != previous.unit and "purchase_qty" not in changes:
            message = _(
                "The unit changes to {unit}, so the quantity is needed too.", unit=body.unit
            )
            raise RuleError("quantity_required", message, field="purchaseQty", unit=unit)
    if body.unit in BULK_UNITS and "purchase_qty" in changes:
        changes["purchase_qty"] = quantity = body.purchase_qty * BULK_FACTOR
        if quantity >= MONEY_LIMIT:
            message = _("Enter less than {limit}.", limit=MONEY_LIMIT // BULK_FACTOR)
            raise RuleError("invalid", message, field="purchaseQty", quantity=quantity)
    return SupplyValues.model_validate((dict(previous) if previous else {}) | changes)


def _build_columns(values: SupplyValues) -> dict[str, Any]:
    return dict(values) | {
        "name_key": build_name_key(values.name),
        "search_text": normalize_search_text(values.name),
        "category_search_text": normalize_search_text(values.category),
        "updated_at": get_now(),
    }


def build_creation(member_id: UUID, body: SupplyCreate | SupplyUpdate) -> SupplyChange:
    """`body` holds a name and a whole purchase."""
    values = resolve_values(None, body)
    supply = Supply(id=uuid4(), member_id=member_id, **_build_columns(values))
    return SupplyChange(supply, None, values)


def _calculate_unit_cost(purchase: PurchaseResponse, unit: Unit) -> Fraction:
    quantity = convert_quantity(Fraction(purchase.purchase_qty), purchase.unit, unit)
    return Fraction(purchase.purchase_price) / quantity


def _record_price_change(supply: Supply, previous: SupplyValues, values: SupplyValues) -> None:
    percentage: Decimal | None = None
    if is_convertible(previous.unit, values.unit):
        old_cost = _calculate_unit_cost(previous, values.unit)
        new_cost = _calculate_unit_cost(values, values.unit)
        if new_cost == old_cost:
            return
        if old_cost:
            percentage = round_decimal((new_cost / old_cost - 1) * 100, 0) or None
    supply.price_change_pct = percentage
    supply.price_changed_at = get_now()


def apply_change(change: SupplyChange) -> None:
    supply, previous, values = change.supply, change.previous, change.values
    if values == previous:
        return
    for name, value in _build_columns(values).items():
        # Assigning to a table model is slow enough to dominate an import.
        if getattr(supply, name) != value:
            setattr(supply, name, value)
    if previous:
        supply.version += 1
        _record_price_change(supply, previous, values)
