"""The caller's order that a route's `order_id` names."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from ourela.auth.dependencies import OrdersCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.core.records import get_own_record
from ourela.orders.models import Order
from ourela.orders.service import lock_order


async def _get_order(caller: OrdersCaller, session: ReadSession, order_id: UUID) -> Order:
    return await get_own_record(session, Order, member_id=caller.id, record_id=order_id)


async def _lock_order(caller: OrdersCaller, session: WriteSession, order_id: UUID) -> Order:
    return await lock_order(session, caller, order_id)


OwnOrder = Annotated[Order, Depends(_get_order)]
LockedOrder = Annotated[Order, Depends(_lock_order)]
