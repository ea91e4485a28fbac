"""Replaces the supply and component lines of a product."""

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.pricing.products.models import Product, ProductComponent, ProductSupply
from ourela.pricing.products.nesting import check_nesting
from ourela.pricing.products.schemas import ComponentInput, ProductLineInput
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.units import Unit, is_convertible

# Version 1.1.0 stored these as g and ml, which is what its clients mean by a line without a unit.
UNITS_WITHOUT_DEFAULT = (Unit.KILOGRAM, Unit.LITRE)


def _resolve_unit(unit: Unit | None, name: str, own_unit: Unit, *, field: str) -> Unit:
    if unit and not is_convertible(unit, own_unit):
        message = _(
            "{name} is measured in {unit}, so it can’t be used in {other_unit}.",
            name=name,
            unit=own_unit,
            other_unit=unit,
        )
        raise RuleError("unit_mismatch", message, field=field, unit=unit, own_unit=own_unit)
    return unit or own_unit


async def replace_supplies(
    session: AsyncSession, product: Product, lines: list[ProductLineInput]
) -> None:
    statement = select(Supply).where(
        Supply.member_id == product.member_id,
        col(Supply.id).in_([line.supply_id for line in lines]),
    )
    supplies = {supply.id: supply for supply in await session.exec(statement)}
    await session.exec(delete(ProductSupply).filter_by(product_id=product.id))
    used_ids = set()
    for position, line in enumerate(lines):
        path = f"supplies.{position}"
        supply = supplies.get(line.supply_id)
        if supply is None:
            message = _("This supply no longer exists. Please remove it.")
            raise RuleError("supply_not_found", message, field=f"{path}.supplyId", line=line)
        if supply.id in used_ids:
            message = _("{name} is already in this product.", name=supply.name)
            raise RuleError("supply_repeated", message, field=f"{path}.supplyId", line=line)
        if line.unit is None and supply.unit in UNITS_WITHOUT_DEFAULT:
            message = _("Choose a unit for {name}.", name=supply.name)
            raise RuleError("unit_required", message, field=f"{path}.unit", line=line)
        used_ids.add(supply.id)
        session.add(
            ProductSupply(
                product_id=product.id,
                supply_id=supply.id,
                position=position,
                qty=line.qty,
                unit=_resolve_unit(line.unit, supply.name, supply.unit, field=f"{path}.unit"),
            )
        )


async def replace_components(
    session: AsyncSession, product: Product, lines: list[ComponentInput]
) -> None:
    statement = select(Product).where(
        Product.member_id == product.member_id,
        col(Product.id).in_([line.product_id for line in lines]),
    )
    components = {component.id: component for component in await session.exec(statement)}
    await session.exec(delete(ProductComponent).filter_by(product_id=product.id))
    used_ids = set()
    for position, line in enumerate(lines):
        path = f"components.{position}"
        component = components.get(line.product_id)
        if component is None:
            message = _("This product no longer exists. Please remove it.")
            raise RuleError("component_not_found", message, field=f"{path}.productId", line=line)
        if component.id == product.id:
            message = _("A product can’t contain itself: {products}.", products=product.name)
            raise RuleError("component_cycle", message, field="components", line=line)
        if component.id in used_ids:
            message = _("{name} is already in this product.", name=component.name)
            raise RuleError("component_repeated", message, field=f"{path}.productId", line=line)
        used_ids.add(component.id)
        unit = _resolve_unit(line.unit, component.name, component.batch_unit, field=f"{path}.unit")
        session.add(
            ProductComponent(
                product_id=product.id,
                component_id=component.id,
                position=position,
                qty=line.qty,
                unit=unit,
            )
        )
    if lines:
        await check_nesting(session, product)
