from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from ourela.auth.dependencies import PricingCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.schemas import Money, Quantity
from ourela.core.search import SearchQuery
from ourela.core.untyped_rows import Row
from ourela.pricing.products.schemas import SupplyUsage
from ourela.pricing.supplies import queries, service, usage
from ourela.pricing.supplies.names import MAX_NAME_LENGTH
from ourela.pricing.supplies.schemas import (
    CategoryList,
    SupplyCreate,
    SupplyDetail,
    SupplyResponse,
    SupplySort,
    SupplyUpdate,
)
from ourela.pricing.supplies.spreadsheets.router import router as spreadsheets_router
from ourela.pricing.supplies.units import PurchaseUnit

router = APIRouter(tags=["supplies"])


@router.get("/supplies", response_model=Page[SupplyResponse])
async def list_supplies(
    session: ReadSession,
    caller: PricingCaller,
    q: SearchQuery = "",
    category: Annotated[str, Query(max_length=MAX_NAME_LENGTH)] = "",
    sort: SupplySort = SupplySort.NAME,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    page = await queries.list_supplies(
        session,
        member_id=caller.id,
        query=q,
        category=category,
        sort=sort,
        cursor=cursor,
        limit=limit,
    )
    return Response(page, media_type="application/json")


@router.get("/supplies/categories", response_model=CategoryList)
async def list_supply_categories(session: ReadSession, caller: PricingCaller) -> Row:
    return await queries.list_categories(session, caller.id)


# Its fixed paths must be matched before `/supplies/{supply_id}`.
router.include_router(spreadsheets_router)


@router.post("/supplies", response_model=SupplyDetail, status_code=201)
async def create_supply(session: WriteSession, caller: PricingCaller, body: SupplyCreate) -> Row:
    await service.create_supply(session, member_id=caller.id, body=body)
    return await queries.get_supply(session, member_id=caller.id, supply_id=body.id)


@router.get("/supplies/{supply_id}", response_model=SupplyDetail)
async def get_supply(session: ReadSession, caller: PricingCaller, supply_id: UUID) -> Row:
    return await queries.get_supply(session, member_id=caller.id, supply_id=supply_id)


@router.patch("/supplies/{supply_id}", response_model=SupplyDetail)
async def update_supply(
    session: WriteSession, caller: PricingCaller, supply_id: UUID, body: SupplyUpdate
) -> Row:
    await service.update_supply(session, member_id=caller.id, supply_id=supply_id, body=body)
    return await queries.get_supply(session, member_id=caller.id, supply_id=supply_id)


@router.delete("/supplies/{supply_id}", status_code=204)
async def delete_supply(session: WriteSession, caller: PricingCaller, supply_id: UUID) -> None:
    await service.delete_supply(session, member_id=caller.id, supply_id=supply_id)


@router.get("/supplies/{supply_id}/products", response_model=Page[SupplyUsage])
async def list_supply_usage(
    session: ReadSession,
    caller: PricingCaller,
    supply_id: UUID,
    unit: PurchaseUnit | None = None,
    purchase_qty: Annotated[Quantity | None, Query(alias="purchaseQty")] = None,
    purchase_price: Annotated[Money | None, Query(alias="purchasePrice")] = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Row:
    """With `unit`, `purchaseQty` or `purchasePrice`, each product also has its `newPrice`."""
    purchase = {"unit": unit, "purchase_qty": purchase_qty, "purchase_price": purchase_price}
    return await usage.list_usage(
        session,
        member_id=caller.id,
        supply_id=supply_id,
        purchase={name: value for name, value in purchase.items() if value is not None},
        cursor=cursor,
        limit=limit,
    )
