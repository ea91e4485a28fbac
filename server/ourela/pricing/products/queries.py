from uuid import UUID

from sqlalchemy.orm import Bundle
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import fetch_all, select_columns
from ourela.core.records import get_own_record
from ourela.core.search import build_search_condition
from ourela.pricing.products.models import PricingDefaults, Product, ProductSupply
from ourela.pricing.products.schemas import (
    MarginAlert,
    PricingResponse,
    ProductLineResponse,
    ProductListItem,
    ProductResponse,
    ProductSort,
)
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.queries import build_recent_change_column, list_supply_columns

_IS_BELOW_MARGIN = col(Product.custom_price) < col(Product.price)
_PAGE_QUERIES = {
    ProductSort.NAME: PageQuery(ProductListItem, [Product.search_text, Product.id]),
    ProductSort.PRICE: PageQuery(
        ProductListItem, [Product.selling_price, Product.id], descending=True
    ),
    ProductSort.PROFIT: PageQuery(ProductListItem, [Product.profit, Product.id], descending=True),
}


async def list_products(
    session: AsyncSession,
    *,
    member_id: UUID,
    query: str,
    sort: ProductSort,
    below_margin: bool,
    cursor: str | None,
    limit: int,
) -> Page[ProductListItem]:
    statement = select_columns(
        Product.id,
        Product.name,
        Product.photo_id,
        Product.fee_pct,
        Product.custom_price,
        Bundle("pricing", *(getattr(Product, name) for name in PricingResponse.model_fields)),
    ).where(col(Product.member_id) == member_id, build_search_condition(Product.search_text, query))
    if below_margin:
        statement = statement.where(_IS_BELOW_MARGIN)
    return await _PAGE_QUERIES[sort].fetch_page(session, statement, cursor=cursor, limit=limit)


async def get_product(
    session: AsyncSession, *, member_id: UUID, product_id: UUID
) -> ProductResponse:
    product = await get_own_record(session, Product, member_id=member_id, record_id=product_id)
    lines = (
        select_columns(
            ProductSupply.supply_id,
            ProductSupply.qty,
            ProductSupply.unit,
            Bundle("supply", *list_supply_columns()),
        )
        .join_from(ProductSupply, Supply)
        .where(col(ProductSupply.product_id) == product_id)
        .order_by(col(ProductSupply.position))
    )
    return ProductResponse(
        **product.model_dump(),
        pricing=PricingResponse.model_validate(product),
        supplies=await fetch_all(session, ProductLineResponse, lines),
    )


async def get_margin_alert(session: AsyncSession, member_id: UUID) -> MarginAlert:
    conditions = (col(Product.member_id) == member_id, _IS_BELOW_MARGIN)
    product_count = (await session.exec(select(func.count()).where(*conditions))).one()
    latest_rise = (
        select(Supply.name, col(Supply.price_change_pct))
        .join_from(Supply, ProductSupply)
        .join(Product)
        .where(*conditions, build_recent_change_column() > 0)
        .order_by(col(Supply.price_changed_at).desc(), col(Supply.price_change_pct).desc())
        .limit(1)
    )
    name, change_pct = (await session.exec(latest_rise)).first() or (None, None)
    return MarginAlert(product_count=product_count, supply_name=name, price_change_pct=change_pct)


async def get_defaults(session: AsyncSession, member_id: UUID) -> PricingDefaults:
    return await session.get(PricingDefaults, member_id) or PricingDefaults(member_id=member_id)
