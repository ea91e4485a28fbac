from datetime import date
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from ourela.auth.dependencies import OrdersCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.search import SearchQuery
from ourela.core.versions import VersionedUpdate
from ourela.orders import (
    appointment_router,
    instalment_router,
    payment_router,
    queries,
    quick_sale_queries,
    service,
    workload_queries,
)
from ourela.orders.dependencies import LockedOrder, OwnOrder
from ourela.orders.schemas import (
    OrderCounts,
    OrderCreate,
    OrderListItem,
    OrderResponse,
    OrderUpdate,
    Workload,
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


@router.get("/workload")
async def get_workload(session: ReadSession, caller: OrdersCaller) -> Workload:
    """The making time of the orders in progress, by due date."""
    return await workload_queries.get_workload(session, caller)


@router.get("/quick-sale")
async def get_quick_sale(
    session: ReadSession, caller: OrdersCaller, q: SearchQuery = ""
) -> quick_sale_queries.QuickSale:
    """The products to offer, and today's market sales. A sale is an ordinary `POST /orders`."""
    return await quick_sale_queries.get_quick_sale(session, caller, q)


@router.post("", status_code=201)
async def create_order(
    session: WriteSession, caller: OrdersCaller, body: OrderCreate
) -> OrderResponse:
    order = await service.create_order(session, caller, body)
    return await queries.build_order_response(session, order)


@router.get("/{order_id}")
async def get_order(session: ReadSession, order: OwnOrder) -> OrderResponse:
    return await queries.build_order_response(session, order)


@router.patch("/{order_id}")
async def update_order(
    session: WriteSession, caller: OrdersCaller, order: LockedOrder, body: OrderUpdate
) -> OrderResponse:
    await service.update_order(session, caller, order, body)
    return await queries.build_order_response(session, order)


@router.post("/{order_id}/undo-status")
async def undo_order_status(
    session: WriteSession, order: LockedOrder, body: VersionedUpdate | None = None
) -> OrderResponse:
    await undo_status(session, order, body or VersionedUpdate())
    return await queries.build_order_response(session, order)


@router.delete("/{order_id}", status_code=204)
async def delete_order(session: WriteSession, order: LockedOrder) -> None:
    await service.delete_order(session, order)


for part in (payment_router, instalment_router, appointment_router):
    router.include_router(part.router)
