from uuid import UUID

from fastapi import APIRouter

from ourela.auth.dependencies import OrdersCaller
from ourela.core.database import WriteSession
from ourela.orders import payments
from ourela.orders.dependencies import LockedOrder
from ourela.orders.queries import build_order_response
from ourela.orders.schemas import OrderResponse, PaymentCreate

router = APIRouter(prefix="/{order_id}")


@router.post("/payments", status_code=201)
async def record_payment(
    session: WriteSession, caller: OrdersCaller, order: LockedOrder, body: PaymentCreate
) -> OrderResponse:
    await payments.record_payment(session, caller, order, body)
    return await build_order_response(session, order)


@router.post("/refunds", status_code=201)
async def record_refund(
    session: WriteSession, caller: OrdersCaller, order: LockedOrder, body: PaymentCreate
) -> OrderResponse:
    """The refund joins `payments` with a negative amount."""
    await payments.record_refund(session, caller, order, body)
    return await build_order_response(session, order)


@router.post("/payments/{payment_id}/void")
async def void_payment(
    session: WriteSession, order: LockedOrder, payment_id: UUID
) -> OrderResponse:
    await payments.void_payment(session, order, payment_id)
    return await build_order_response(session, order)
