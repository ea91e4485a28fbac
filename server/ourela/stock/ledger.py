"""Writes movements together with the `on_hand` that is their sum."""

from collections.abc import Iterable
from decimal import Decimal
from fractions import Fraction
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.reads import is_any_of, select_columns
from ourela.pricing.movements.models import MovementKind, StockMovement
from ourela.pricing.products.models import Product
from ourela.pricing.products.recipes import Ingredients
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.stock_units import round_stock

StockItem = Supply | Product


def add_movement(
    session: AsyncSession, item: StockItem, kind: MovementKind, qty: Decimal, **links: UUID | None
) -> None:
    """`links` are `source_id` and `order_id`. Only a count moves an uncounted `item`."""
    if kind != MovementKind.COUNT and (item.on_hand is None or not qty):
        return
    item.on_hand = (item.on_hand or 0) + qty
    links["supply_id" if isinstance(item, Supply) else "product_id"] = item.id
    session.add(StockMovement(member_id=item.member_id, kind=kind, qty=qty).sqlmodel_update(links))


async def subtract_stock(
    session: AsyncSession, quantities: Ingredients, kind: MovementKind, **links: UUID | None
) -> None:
    model: Any
    for model, by_id in ((Supply, quantities.supplies), (Product, quantities.components)):
        if not by_id:
            continue
        statement = select(model).where(is_any_of(model.id, by_id), model.on_hand.is_not(None))
        for item in await session.exec(statement.execution_options(populate_existing=True)):
            add_movement(session, item, kind, -round_stock(by_id[item.id]), **links)


def build_reversible_condition() -> ColumnElement[bool]:
    """Matches a movement that no count of its item follows."""
    count = aliased(StockMovement)
    return ~exists().where(
        (col(count.supply_id) == StockMovement.supply_id)
        | (col(count.product_id) == StockMovement.product_id),
        col(count.kind) == MovementKind.COUNT,
        col(count.id) > col(StockMovement.id),
    )


async def reverse_movements(
    session: AsyncSession, source_id: UUID, share: Fraction, *, order_id: UUID | None = None
) -> None:
    """Reverse `share` of what remains of the movements of `source_id`."""
    item_columns = col(StockMovement.supply_id), col(StockMovement.product_id)
    statement = (
        select_columns(*item_columns, func.sum(StockMovement.qty))
        .where(col(StockMovement.source_id) == source_id, build_reversible_condition())
        .group_by(*item_columns)
    )
    rows: Iterable[Any] = await session.exec(statement)
    quantities = Ingredients(supplies={}, components={})
    for supply_id, product_id, qty in rows:
        by_id = quantities.supplies if supply_id else quantities.components
        by_id[supply_id or product_id] = Fraction(qty) * share
    await subtract_stock(
        session, quantities, MovementKind.REVERSAL, source_id=source_id, order_id=order_id
    )
