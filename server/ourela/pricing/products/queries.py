from collections.abc import Collection
from dataclasses import asdict
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import Bundle
from sqlmodel import case, col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import MEMBER_ID, fetch_all, fetch_one, select_columns
from ourela.core.records import get_own_record, load_records
from ourela.core.search import apply_search
from ourela.pricing.products.formula import calculate_direct_costs
from ourela.pricing.products.models import (
    IS_SELLABLE,
    Product,
    ProductComponent,
    ProductPhoto,
    ProductSupply,
)
from ourela.pricing.products.recipes import load_recipes
from ourela.pricing.products.schemas import (
    ComponentProduct,
    ComponentResponse,
    PricingResponse,
    ProductLineResponse,
    ProductListItem,
    ProductResponse,
    ProductSort,
)
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.queries import RECENT_SINCE, SUPPLY_COLUMNS
from ourela.uploads.photo_lists import list_photos

IS_BELOW_MARGIN = (col(Product.custom_price) < col(Product.price)) & IS_SELLABLE
_PAGE_QUERIES = {
    ProductSort.NAME: PageQuery(ProductListItem, [Product.search_text, Product.id]),
    ProductSort.PRICE: PageQuery(
        ProductListItem, [Product.selling_price, Product.id], descending=True
    ),
    ProductSort.PROFIT: PageQuery(ProductListItem, [Product.profit, Product.id], descending=True),
}


RECENT_PREVIOUS_PRICE = case(
    (col(Product.price_changed_at) > RECENT_SINCE, Product.previous_price)
).label("previous_price")


def _list_product_columns(model: type[ProductListItem]) -> list[Any]:
    derived_names = {"pricing", "previous_price", "photos", "supplies", "components"}
    return [
        *(getattr(Product, name) for name in model.model_fields if name not in derived_names),
        RECENT_PREVIOUS_PRICE,
        Bundle("pricing", *(getattr(Product, name) for name in PricingResponse.model_fields)),
    ]


_OWN_PRODUCTS = select_columns(*_list_product_columns(ProductListItem)).where(
    col(Product.member_id) == MEMBER_ID
)
_OWN_PRODUCT = select_columns(*_list_product_columns(ProductResponse)).where(
    col(Product.member_id) == MEMBER_ID, col(Product.id) == bindparam("product_id")
)
_LINES = (
    select_columns(
        ProductSupply.supply_id,
        ProductSupply.qty,
        ProductSupply.unit,
        Bundle("supply", *SUPPLY_COLUMNS),
    )
    .join_from(ProductSupply, Supply)
    .where(col(ProductSupply.product_id) == bindparam("product_id"))
    .order_by(col(ProductSupply.position))
)


async def list_products(
    session: AsyncSession,
    *,
    member_id: UUID,
    query: str,
    sort: ProductSort,
    below_margin: bool,
    is_sellable: bool,
    cursor: str | None,
    limit: int,
) -> Page[ProductListItem]:
    statement, patterns = apply_search(_OWN_PRODUCTS, Product.search_text, query)
    if below_margin:
        statement = statement.where(IS_BELOW_MARGIN)
    if is_sellable:
        statement = statement.where(IS_SELLABLE)
    return await _PAGE_QUERIES[sort].fetch_page(
        session, statement, cursor=cursor, limit=limit, member_id=member_id, **patterns
    )


async def _load_component_products(
    session: AsyncSession, product_ids: Collection[UUID]
) -> dict[UUID, ComponentProduct]:
    recipe_set = await load_recipes(session, product_ids)
    costs = calculate_direct_costs(recipe_set)
    return {
        product_id: ComponentProduct(
            id=product_id,
            name=recipe_set.recipes[product_id].name,
            batch_unit=recipe_set.recipes[product_id].settings.batch_unit,
            **asdict(costs[product_id]),
        )
        for product_id in product_ids
    }


async def get_direct_cost(
    session: AsyncSession, *, member_id: UUID, product_id: UUID
) -> ComponentProduct:
    await get_own_record(session, Product, member_id=member_id, record_id=product_id)
    return (await _load_component_products(session, [product_id]))[product_id]


async def _list_components(session: AsyncSession, product_id: UUID) -> list[ComponentResponse]:
    lines = await load_records(
        session, ProductComponent, order_by=("position",), product_id=product_id
    )
    products = await _load_component_products(session, [line.component_id for line in lines])
    return [
        ComponentResponse(
            product_id=line.component_id,
            qty=line.qty,
            unit=line.unit,
            product=products[line.component_id],
        )
        for line in lines
    ]


async def get_product(
    session: AsyncSession, *, member_id: UUID, product_id: UUID
) -> ProductResponse:
    product = await fetch_one(
        session, ProductResponse, _OWN_PRODUCT, member_id=member_id, product_id=product_id
    )
    product.supplies = await fetch_all(session, ProductLineResponse, _LINES, product_id=product_id)
    product.photos = await list_photos(session, ProductPhoto, product_id=product_id)
    product.components = await _list_components(session, product_id)
    return product
