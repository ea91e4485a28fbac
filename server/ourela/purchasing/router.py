from uuid import UUID

from fastapi import APIRouter

from ourela.auth.dependencies import PricingCaller
from ourela.core.database import ReadSession, SnapshotSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.records import get_own_record
from ourela.pricing.locking import PricingSession
from ourela.pricing.products.models import Product
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.schemas import SupplyDetail
from ourela.pricing.usage_queries import get_supply
from ourela.purchasing import history_queries, service, shopping_queries
from ourela.purchasing.schemas import (
    MovementResponse,
    PurchaseCreate,
    PurchaseListItem,
    ShoppingList,
    SupplyDemand,
)

router = APIRouter()


@router.get("/shopping-list", tags=["supplies"])
async def get_shopping_list(session: SnapshotSession, caller: PricingCaller) -> ShoppingList:
    return await shopping_queries.build_shopping_list(session, caller)


@router.get("/supplies/{supply_id}/demand", tags=["supplies"])
async def get_supply_demand(
    session: SnapshotSession, caller: PricingCaller, supply_id: UUID
) -> SupplyDemand:
    await get_own_record(session, Supply, member_id=caller.id, record_id=supply_id)
    return (await shopping_queries.calculate_demand(session, caller)).describe_supply(supply_id)


@router.post("/supplies/{supply_id}/purchases", status_code=201, tags=["supplies"])
async def record_purchase(
    session: PricingSession, caller: PricingCaller, supply_id: UUID, body: PurchaseCreate
) -> SupplyDetail:
    await service.record_purchase(session, caller, supply_id, body)
    return await get_supply(session, member_id=caller.id, supply_id=supply_id)


@router.delete("/supplies/{supply_id}/purchases/{purchase_id}", status_code=204, tags=["supplies"])
async def undo_purchase(
    session: PricingSession, caller: PricingCaller, supply_id: UUID, purchase_id: UUID
) -> None:
    await service.undo_purchase(
        session, member_id=caller.id, supply_id=supply_id, purchase_id=purchase_id
    )


@router.get("/supplies/{supply_id}/purchases", tags=["supplies"])
async def list_purchases(
    session: ReadSession,
    caller: PricingCaller,
    supply_id: UUID,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[PurchaseListItem]:
    await get_own_record(session, Supply, member_id=caller.id, record_id=supply_id)
    return await history_queries.list_purchases(session, supply_id, cursor=cursor, limit=limit)


@router.get("/supplies/{supply_id}/stock-movements", tags=["supplies"])
async def list_supply_movements(
    session: ReadSession,
    caller: PricingCaller,
    supply_id: UUID,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[MovementResponse]:
    supply = await get_own_record(session, Supply, member_id=caller.id, record_id=supply_id)
    return await history_queries.list_movements(session, caller, supply, cursor=cursor, limit=limit)


@router.get("/products/{product_id}/stock-movements", tags=["products"])
async def list_product_movements(
    session: ReadSession,
    caller: PricingCaller,
    product_id: UUID,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[MovementResponse]:
    product = await get_own_record(session, Product, member_id=caller.id, record_id=product_id)
    return await history_queries.list_movements(
        session, caller, product, cursor=cursor, limit=limit
    )
