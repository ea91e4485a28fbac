"""What each product earned, from the snapshots in delivered orders."""

from typing import Literal
from uuid import UUID

from sqlalchemy import String, case, cast
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.money import get_decimal_places
from ourela.core.reads import fetch_all, select_columns
from ourela.finances.queries import Period
from ourela.finances.schemas import ProductEarnings, ProductReport
from ourela.orders.models import Order, OrderItem, OrderStatus

MAX_PRODUCT_COUNT = 100

ProductSort = Literal["profit", "hourly"]


async def get_product_report(
    session: AsyncSession, member_id: UUID, period: Period, currency: str, sort: ProductSort
) -> ProductReport:
    """A line's profit is as on its order's screen, in the app's `profit.js`."""
    decimal_places, qty = get_decimal_places(currency), col(OrderItem.qty)
    amount = func.round(qty * OrderItem.unit_price, decimal_places)
    discounted = amount * (col(Order.subtotal) - Order.discount) / func.nullif(Order.subtotal, 0)
    tax_pct = case((col(Order.is_tax_included), Order.tax_pct), else_=0)
    fee_pct = case((col(Order.is_wholesale), 0), else_=OrderItem.fee_pct)
    kept = func.coalesce(discounted, 0) * (100 - fee_pct) / (100 + tax_pct)
    profit = func.sum(kept - qty * OrderItem.unit_cost)
    timed_profit = profit.filter(col(OrderItem.minutes) > 0)
    hourly_profit = timed_profit * 60 / func.nullif(func.sum(qty * OrderItem.minutes), 0)
    # The lines of a deleted product are grouped by their description.
    key = func.coalesce(cast(OrderItem.product_id, String), OrderItem.description)
    latest_first = col(Order.due_date).desc()
    statement = (
        select_columns(
            key.label("id"),
            func.array_agg(aggregate_order_by(col(OrderItem.description), latest_first))[1].label(
                "name"
            ),
            func.array_agg(aggregate_order_by(col(OrderItem.photo_id), latest_first))[1].label(
                "photo_id"
            ),
            func.sum(qty).label("sold_qty"),
            func.round(profit, decimal_places).label("profit"),
            func.round(hourly_profit, decimal_places).label("hourly_profit"),
        )
        .join_from(OrderItem, Order)
        .filter_by(member_id=member_id, currency=currency, status=OrderStatus.DELIVERED)
        .where(col(Order.due_date).between(period.start, period.end))
        .where(col(OrderItem.unit_cost).is_not(None))
        .group_by(key)
        .order_by((hourly_profit if sort == "hourly" else profit).desc().nulls_last(), key)
        .limit(MAX_PRODUCT_COUNT)
    )
    items = await fetch_all(session, ProductEarnings, statement)
    return ProductReport(currency=currency, items=items)
