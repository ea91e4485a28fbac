from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from ourela.auth.dependencies import OrdersCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.records import get_own_record
from ourela.core.search import SearchQuery
from ourela.core.versions import VersionedUpdate
from ourela.orders import payments, queries, service
from ourela.orders.models import Order
from ourela.orders.schemas import (
    OrderCounts,
    OrderCreate,
    OrderListItem,
    OrderResponse,
    OrderUpdate,
    PaymentCreate,
)
from ourela.orders.status import undo_status

router = APIRouter(prefix="/orders", tags=["orders"])


async def _parse_due_range(
    due_from: Annotated[date | None, Query(alias="dueFrom")] = None,
    due_to: Annotated[date | None, Query(alias="dueTo")] = None,
) -> queries.DueRange:
    return queries.DueRange(due_from, due_to)


DueRange = Annotated[queries.DueRange, Depends(_parse_due_range)]


@router.get("")
async def list_orders(
    session: ReadSession,
    caller: OrdersCaller,
    due_range: DueRange,
    status: Annotated[queries.StatusFilter, Query()] = None,
    q: SearchQuery = "",
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[OrderListItem]:
    return await queries.list_orders(
        session, caller, status=status, due_range=due_range, query=q, cursor=cursor, limit=limit
    )


@router.get("/counts")
async def count_orders(
    session: ReadSession, caller: OrdersCaller, due_range: DueRange
) -> OrderCounts:
    return await queries.count_orders(session, caller, due_range)


@router.post("", status_code=201)
async def create_order(
    session: WriteSession, caller: OrdersCaller, body: OrderCreate
) -> OrderResponse:
    order = await service.create_order(session, caller, body)
    return await queries.build_order_response(session, order)


@router.get("/{order_id}")
async def get_order(session: ReadSession, caller: OrdersCaller, order_id: UUID) -> OrderResponse:
    order = await get_own_record(session, Order, member_id=caller.id, record_id=order_id)
    return await queries.build_order_response(session, order)


@router.patch("/{order_id}")
async def update_order(
    session: WriteSession, caller: OrdersCaller, order_id: UUID, body: OrderUpdate
) -> OrderResponse:
    order = await service.lock_order(session, caller, order_id)
    await service.update_order(session, caller, order, body)
    return await queries.build_order_response(session, order)


@router.post("/{order_id}/undo-status")
async def undo_order_status(
    session: WriteSession, caller: OrdersCaller, order_id: UUID, body: VersionedUpdate | None = None
) -> OrderResponse:
    order = await service.lock_order(session, caller, order_id)
    undo_status(order, body or VersionedUpdate())
    return await queries.build_order_response(session, order)


@router.delete("/{order_id}", status_code=204)
async def delete_order(session: WriteSession, caller: OrdersCaller, order_id: UUID) -> None:
    await service.delete_order(session, await service.lock_order(session, caller, order_id))


@router.post("/{order_id}/payments", status_code=201)
async def record_payment(
    session: WriteSession, caller: OrdersCaller, order_id: UUID, body: PaymentCreate
) -> OrderResponse:
    order = await service.lock_order(session, caller, order_id)
    await payments.record_payment(session, caller, order, body)
    return await queries.build_order_response(session, order)


@router.post("/{order_id}/payments/{payment_id}/void")
async def void_payment(
    session: WriteSession, caller: OrdersCaller, order_id: UUID, payment_id: UUID
) -> OrderResponse:
    order = await service.lock_order(session, caller, order_id)
    await payments.void_payment(session, order, payment_id)
    return await queries.build_order_response(session, order)
