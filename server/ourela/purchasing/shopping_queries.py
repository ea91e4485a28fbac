"""What the Received orders need, and what to buy for it. Needs a snapshot session."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from fractions import Fraction
from math import ceil
from typing import Any
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import is_any_of, select_columns
from ourela.orders.models import Order, OrderItem, OrderStatus
from ourela.plans.models import Module
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.stock_units import round_stock
from ourela.purchasing.schemas import NeededSupply, ShoppingItem, ShoppingList, SupplyDemand
from ourela.stock.planning import load_planner


@dataclass
class Demand:
    order_count: int = 0
    quantities: dict[UUID, Fraction] = field(default_factory=dict)
    due_dates: dict[UUID, date] = field(default_factory=dict)

    def describe_supply(self, supply_id: UUID) -> SupplyDemand:
        return SupplyDemand(
            needed_qty=round_stock(self.quantities.get(supply_id, Fraction(0))),
            due_date=self.due_dates.get(supply_id),
        )


async def calculate_demand(session: AsyncSession, caller: Caller) -> Demand:
    """Finished pieces go to the orders that are due first."""
    if Module.ORDERS not in caller.modules:
        return Demand()
    statement = (
        select_columns(Order.id, Order.due_date, OrderItem.product_id, OrderItem.qty)
        .join_from(Order, OrderItem)
        .where(
            col(Order.member_id) == caller.id,
            col(Order.status) == OrderStatus.RECEIVED,
            col(OrderItem.product_id).is_not(None),
        )
        .order_by(col(Order.due_date))
    )
    lines: Sequence[Any] = (await session.exec(statement)).all()
    products_by_date: dict[date, dict[UUID, Fraction]] = defaultdict(lambda: defaultdict(Fraction))
    for line in lines:
        products_by_date[line.due_date][line.product_id] += Fraction(line.qty)

    planner = await load_planner(session, {line.product_id for line in lines})
    demand = Demand(order_count=len({line.id for line in lines}))
    made: dict[UUID, Fraction] = defaultdict(Fraction)
    for due_date, products in products_by_date.items():
        for product_id, factor in planner.allocate_demand(products).made.items():
            made[product_id] += factor
            for supply_id in planner.recipes[product_id].supplies:
                demand.due_dates.setdefault(supply_id, due_date)
    demand.quantities = planner.sum_supplies(made)
    return demand


async def build_shopping_list(session: AsyncSession, caller: Caller) -> ShoppingList:
    demand = await calculate_demand(session, caller)
    minimum_qty = func.coalesce(Supply.minimum_qty, 0)
    needed_ids = select(Supply.id).where(is_any_of(Supply.id, demand.quantities))
    statement = (
        select_columns(
            Supply.id,
            Supply.name,
            Supply.unit,
            Supply.on_hand,
            minimum_qty,
            Supply.purchase_qty,
            Supply.purchase_price,
        )
        .where(
            col(Supply.member_id) == caller.id,
            col(Supply.id).in_(needed_ids.correlate(None)) | (col(Supply.on_hand) < minimum_qty),
        )
        .order_by(col(Supply.search_text))
    )
    rows: Iterable[Any] = await session.exec(statement)
    items, uncounted = [], []
    for supply_id, name, unit, on_hand, minimum, purchase_qty, purchase_price in rows:
        need = demand.describe_supply(supply_id)
        fields = dict(vars(need), supply_id=supply_id, name=name, unit=unit)
        if on_hand is None:
            uncounted.append(NeededSupply(**fields))
        elif (short_qty := need.needed_qty + minimum - on_hand) > 0:
            pack_count = ceil(short_qty / purchase_qty)
            item = ShoppingItem(
                **fields,
                on_hand=on_hand,
                short_qty=short_qty,
                purchase_qty=purchase_qty,
                pack_count=pack_count,
                estimated_cost=pack_count * purchase_price,
            )
            items.append(item)
    return ShoppingList(
        items=sorted(items, key=lambda item: item.due_date or date.max),
        uncounted=uncounted,
        estimated_cost=sum((item.estimated_cost for item in items), Decimal(0)),
        order_count=demand.order_count,
    )
