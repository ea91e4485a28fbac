from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query

from ourela.auth.dependencies import PricingCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.search import SearchQuery
from ourela.core.untyped_rows import Row
from ourela.pricing.products import defaults, queries, service
from ourela.pricing.products.export import build_price_list
from ourela.pricing.products.models import PricingDefaults
from ourela.pricing.products.schemas import (
    DefaultsResponse,
    DefaultsUpdate,
    MarginAlert,
    ProductCreate,
    ProductDuplicate,
    ProductListItem,
    ProductResponse,
    ProductSort,
    ProductUpdate,
)
from ourela.pricing.supplies.spreadsheets.writing import XlsxResponse, build_xlsx_response

router = APIRouter(tags=["products"])


@router.get("/products", response_model=Page[ProductListItem])
async def list_products(
    session: ReadSession,
    caller: PricingCaller,
    q: SearchQuery = "",
    sort: ProductSort = ProductSort.NAME,
    below_margin: Annotated[bool, Query(alias="belowMargin")] = False,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Row:
    return await queries.list_products(
        session,
        member_id=caller.id,
        query=q,
        sort=sort,
        below_margin=below_margin,
        cursor=cursor,
        limit=limit,
    )


@router.get("/products/margin-alert", response_model=MarginAlert)
async def get_margin_alert(session: ReadSession, caller: PricingCaller) -> Row:
    return await queries.get_margin_alert(session, caller.id)


@router.get("/products/export", response_class=XlsxResponse)
async def export_price_list(session: ReadSession, caller: PricingCaller) -> XlsxResponse:
    sheet = await build_price_list(session, member_id=caller.id, currency=caller.currency)
    return await build_xlsx_response(sheet)


@router.post("/products", response_model=ProductResponse, status_code=201)
async def create_product(session: WriteSession, caller: PricingCaller, body: ProductCreate) -> Row:
    await service.create_product(session, member_id=caller.id, body=body)
    return await queries.get_product(session, member_id=caller.id, product_id=body.id)


@router.get("/products/{product_id}", response_model=ProductResponse)
async def get_product(session: ReadSession, caller: PricingCaller, product_id: UUID) -> Row:
    return await queries.get_product(session, member_id=caller.id, product_id=product_id)


@router.patch("/products/{product_id}", response_model=ProductResponse)
async def update_product(
    session: WriteSession, caller: PricingCaller, product_id: UUID, body: ProductUpdate
) -> Row:
    await service.update_product(session, member_id=caller.id, product_id=product_id, body=body)
    return await queries.get_product(session, member_id=caller.id, product_id=product_id)


@router.post("/products/{product_id}/duplicate", response_model=ProductResponse, status_code=201)
async def duplicate_product(
    session: WriteSession,
    caller: PricingCaller,
    product_id: UUID,
    body: Annotated[ProductDuplicate, Body(default_factory=ProductDuplicate)],
) -> Row:
    await service.duplicate_product(
        session, member_id=caller.id, product_id=product_id, copy_id=body.id
    )
    return await queries.get_product(session, member_id=caller.id, product_id=body.id)


@router.delete("/products/{product_id}", status_code=204)
async def delete_product(session: WriteSession, caller: PricingCaller, product_id: UUID) -> None:
    await service.delete_product(session, member_id=caller.id, product_id=product_id)


@router.get("/me/pricing-defaults", response_model=DefaultsResponse)
async def get_pricing_defaults(session: ReadSession, caller: PricingCaller) -> PricingDefaults:
    return await defaults.get_defaults(session, caller.id)


@router.patch("/me/pricing-defaults", response_model=DefaultsResponse)
async def update_pricing_defaults(
    session: WriteSession, caller: PricingCaller, body: DefaultsUpdate
) -> PricingDefaults:
    return await defaults.update_defaults(session, caller.id, body.get_changes())
