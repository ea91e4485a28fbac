from uuid import UUID

from fastapi import APIRouter

from ourela.auth.dependencies import OrdersCaller
from ourela.core.database import WriteSession
from ourela.orders import instalments
from ourela.orders.dependencies import LockedOrder
from ourela.orders.queries import build_order_response
from ourela.orders.schemas import InstalmentPlan, InstalmentUpdate, OrderResponse

router = APIRouter(prefix="/{order_id}/instalments")


@router.put("")
async def plan_instalments(
    session: WriteSession, caller: OrdersCaller, order: LockedOrder, body: InstalmentPlan
) -> OrderResponse:
    await instalments.plan_instalments(session, caller, order, body)
    return await build_order_response(session, order)


@router.delete("")
async def delete_instalments(session: WriteSession, order: LockedOrder) -> OrderResponse:
    await instalments.delete_instalments(session, order)
    return await build_order_response(session, order)


@router.patch("/{instalment_id}")
async def update_instalment(
    session: WriteSession,
    caller: OrdersCaller,
    order: LockedOrder,
    instalment_id: UUID,
    body: InstalmentUpdate,
) -> OrderResponse:
    await instalments.update_instalment(session, caller, order, instalment_id, body)
    return await build_order_response(session, order)
