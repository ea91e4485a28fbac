"""An order's link. It is also its quote's, so these routes sit above the orders package."""

from uuid import UUID

from fastapi import APIRouter

from ourela.auth.dependencies import OrdersCaller
from ourela.core.database import WriteSession
from ourela.orders.queries import build_order_response
from ourela.orders.schemas import OrderResponse
from ourela.quotes import links

router = APIRouter(prefix="/orders/{order_id}/link", tags=["orders"])


@router.post("")
async def create_order_link(
    session: WriteSession, caller: OrdersCaller, order_id: UUID
) -> OrderResponse:
    order = await links.set_order_link(session, caller, order_id, is_active=True)
    return await build_order_response(session, order)


@router.delete("")
async def revoke_order_link(
    session: WriteSession, caller: OrdersCaller, order_id: UUID
) -> OrderResponse:
    order = await links.set_order_link(session, caller, order_id, is_active=False)
    return await build_order_response(session, order)
