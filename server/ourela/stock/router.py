from uuid import UUID

from fastapi import APIRouter

from ourela.auth.dependencies import PricingCaller
from ourela.pricing.locking import PricingSession
from ourela.pricing.products.models import Product
from ourela.pricing.products.queries import get_product
from ourela.pricing.products.schemas import ProductResponse
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.schemas import SupplyDetail
from ourela.pricing.usage_queries import get_supply
from ourela.stock import service
from ourela.stock.schemas import BatchCreate, CountCreate

router = APIRouter()


@router.post("/supplies/{supply_id}/stock-counts", status_code=201, tags=["supplies"])
async def count_supply(
    session: PricingSession, caller: PricingCaller, supply_id: UUID, body: CountCreate
) -> SupplyDetail:
    await service.record_count(session, Supply, member_id=caller.id, item_id=supply_id, body=body)
    return await get_supply(session, member_id=caller.id, supply_id=supply_id)


@router.post("/products/{product_id}/stock-counts", status_code=201, tags=["products"])
async def count_product(
    session: PricingSession, caller: PricingCaller, product_id: UUID, body: CountCreate
) -> ProductResponse:
    await service.record_count(session, Product, member_id=caller.id, item_id=product_id, body=body)
    return await get_product(session, member_id=caller.id, product_id=product_id)


@router.post("/products/{product_id}/batches", status_code=201, tags=["products"])
async def record_batch(
    session: PricingSession, caller: PricingCaller, product_id: UUID, body: BatchCreate
) -> ProductResponse:
    await service.record_batch(session, member_id=caller.id, product_id=product_id, body=body)
    return await get_product(session, member_id=caller.id, product_id=product_id)
