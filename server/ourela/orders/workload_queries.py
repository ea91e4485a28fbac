"""The making time of the orders in progress."""

from sqlalchemy import func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import MEMBER_ID, fetch_all, select_columns
from ourela.orders.models import IS_ACTIVE, Order, OrderItem, OrderStatus
from ourela.orders.schemas import Workload, WorkloadDay
from ourela.pricing.products.models import PricingDefaults

_MINUTES = func.round(func.sum(col(OrderItem.qty) * col(OrderItem.minutes)))
_DAYS = (
    select_columns(Order.due_date, _MINUTES.label("minutes"))
    .join_from(Order, OrderItem)
    .where(col(Order.member_id) == MEMBER_ID, col(OrderItem.minutes) > 0)
    .where(IS_ACTIVE, col(Order.status) != OrderStatus.DELIVERED)
    .group_by(col(Order.due_date))
    .order_by(col(Order.due_date))
)


async def get_workload(session: AsyncSession, caller: Caller) -> Workload:
    defaults = await session.get(PricingDefaults, caller.id)
    return Workload(
        days=await fetch_all(session, WorkloadDay, _DAYS, member_id=caller.id),
        monthly_hours=defaults.monthly_hours if defaults else None,
    )
