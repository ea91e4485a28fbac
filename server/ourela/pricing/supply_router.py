from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ourela.auth.dependencies import PricingCaller
from ourela.core.database import ReadSession, open_read_session, open_snapshot
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.schemas import Money, Quantity
from ourela.core.search import SearchQuery
from ourela.pricing import supply_service, usage_queries
from ourela.pricing.locking import PricingSession
from ourela.pricing.products.schemas import SupplyUsage
from ourela.pricing.supplies import queries
from ourela.pricing.supplies.names import MAX_NAME_LENGTH
from ourela.pricing.supplies.schemas import (
    CategoryList,
    SupplyCreate,
    SupplyDetail,
    SupplyResponse,
    SupplySort,
    SupplyUpdate,
)
from ourela.pricing.supplies.units import Unit

router = APIRouter(tags=["supplies"])


@router.get("/supplies")
async def list_supplies(
    session: ReadSession,
    caller: PricingCaller,
    q: SearchQuery = "",
    category: Annotated[str, Query(max_length=MAX_NAME_LENGTH)] = "",
    sort: SupplySort = SupplySort.NAME,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[SupplyResponse]:
    return await queries.list_supplies(
        session,
        member_id=caller.id,
        query=q,
        category=category,
        sort=sort,
        cursor=cursor,
        limit=limit,
    )


@router.get("/supplies/categories")
async def list_supply_categories(session: ReadSession, caller: PricingCaller) -> CategoryList:
    return await queries.list_categories(session, caller.id)


@router.post("/supplies", status_code=201)
async def create_supply(
    session: PricingSession, caller: PricingCaller, body: SupplyCreate
) -> SupplyDetail:
    await supply_service.create_supply(session, member_id=caller.id, body=body)
    return await usage_queries.get_supply(session, member_id=caller.id, supply_id=body.id)


@router.get("/supplies/{supply_id}")
async def get_supply(session: ReadSession, caller: PricingCaller, supply_id: UUID) -> SupplyDetail:
    return await usage_queries.get_supply(session, member_id=caller.id, supply_id=supply_id)


@router.patch("/supplies/{supply_id}")
async def update_supply(
    session: PricingSession, caller: PricingCaller, supply_id: UUID, body: SupplyUpdate
) -> SupplyDetail:
    await supply_service.update_supply(session, member_id=caller.id, supply_id=supply_id, body=body)
    return await usage_queries.get_supply(session, member_id=caller.id, supply_id=supply_id)


@router.delete("/supplies/{supply_id}", status_code=204)
async def delete_supply(session: PricingSession, caller: PricingCaller, supply_id: UUID) -> None:
    await supply_service.delete_supply(session, member_id=caller.id, supply_id=supply_id)


@router.get("/supplies/{supply_id}/products")
async def list_supply_usage(
    caller: PricingCaller,
    supply_id: UUID,
    unit: Unit | None = None,
    purchase_qty: Annotated[Quantity | None, Query(alias="purchaseQty")] = None,
    purchase_price: Annotated[Money | None, Query(alias="purchasePrice")] = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[SupplyUsage]:
    """With `unit`, `purchaseQty` or `purchasePrice`, each product also has its `newPrice`."""
    fields = {"unit": unit, "purchase_qty": purchase_qty, "purchase_price": purchase_price}
    purchase = SupplyUpdate.model_validate(
        {name: value for name, value in fields.items() if value is not None}
    )
    # Only a preview loads recipes.
    open_session = open_snapshot if purchase.get_changes() else open_read_session
    async with open_session() as session:
        return await usage_queries.list_usage(
            session, caller, supply_id=supply_id, purchase=purchase, cursor=cursor, limit=limit
        )
