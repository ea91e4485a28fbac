from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query

from ourela.auth.dependencies import PricingCaller
from ourela.core.database import ReadSession, SnapshotSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.search import SearchQuery
from ourela.pricing.locking import PricingSession
from ourela.pricing.products import margin_queries, queries, service
from ourela.pricing.products.schemas import (
    ComponentProduct,
    MarginAlert,
    ProductCreate,
    ProductDuplicate,
    ProductListItem,
    ProductResponse,
    ProductSort,
    ProductUpdate,
)

router = APIRouter(tags=["products"])


@router.get("/products")
async def list_products(
    session: ReadSession,
    caller: PricingCaller,
    q: SearchQuery = "",
    sort: ProductSort = ProductSort.NAME,
    below_margin: Annotated[bool, Query(alias="belowMargin")] = False,
    is_sellable: Annotated[bool, Query(alias="isSellable")] = False,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[ProductListItem]:
    return await queries.list_products(
        session,
        member_id=caller.id,
        query=q,
        sort=sort,
        below_margin=below_margin,
        is_sellable=is_sellable,
        cursor=cursor,
        limit=limit,
    )


@router.get("/products/margin-alert")
async def get_margin_alert(session: ReadSession, caller: PricingCaller) -> MarginAlert:
    return await margin_queries.get_margin_alert(session, caller.id)


@router.post("/products", status_code=201)
async def create_product(
    session: PricingSession, caller: PricingCaller, body: ProductCreate
) -> ProductResponse:
    await service.create_product(session, member_id=caller.id, body=body)
    return await queries.get_product(session, member_id=caller.id, product_id=body.id)


@router.get("/products/{product_id}")
async def get_product(
    session: SnapshotSession, caller: PricingCaller, product_id: UUID
) -> ProductResponse:
    return await queries.get_product(session, member_id=caller.id, product_id=product_id)


@router.get("/products/{product_id}/direct-cost")
async def get_direct_cost(
    session: SnapshotSession, caller: PricingCaller, product_id: UUID
) -> ComponentProduct:
    return await queries.get_direct_cost(session, member_id=caller.id, product_id=product_id)


@router.patch("/products/{product_id}")
async def update_product(
    session: PricingSession, caller: PricingCaller, product_id: UUID, body: ProductUpdate
) -> ProductResponse:
    await service.update_product(session, member_id=caller.id, product_id=product_id, body=body)
    return await queries.get_product(session, member_id=caller.id, product_id=product_id)


@router.post("/products/{product_id}/duplicate", status_code=201)
async def duplicate_product(
    session: PricingSession,
    caller: PricingCaller,
    product_id: UUID,
    body: Annotated[ProductDuplicate, Body(default_factory=ProductDuplicate)],
) -> ProductResponse:
    await service.duplicate_product(
        session, member_id=caller.id, product_id=product_id, copy_id=body.id
    )
    return await queries.get_product(session, member_id=caller.id, product_id=body.id)


@router.delete("/products/{product_id}", status_code=204)
async def delete_product(session: PricingSession, caller: PricingCaller, product_id: UUID) -> None:
    await service.delete_product(session, member_id=caller.id, product_id=product_id)
