"""Product reads."""

from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, true
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import NotFoundError
from ourela.core.reads import select_columns
from ourela.core.search import build_search_pattern
from ourela.core.untyped_rows import Row, RowPageQuery, fetch_row, fetch_rows
from ourela.pricing.products.models import Product, ProductSupply
from ourela.pricing.products.schemas import PricingResponse, ProductSort
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.queries import (
    RECENT_CHANGE_PCT,
    SUPPLY_COLUMNS,
    get_recent_change_cutoff,
)

_IS_OWN = col(Product.member_id) == bindparam("member_id")
_IS_BELOW_MARGIN = col(Product.custom_price) < col(Product.price)
_SORT_COLUMNS = {
    ProductSort.NAME: Product.search_text,
    ProductSort.PRICE: Product.selling_price,
    ProductSort.PROFIT: Product.profit,
}

_PRODUCT = select_columns(Product).where(_IS_OWN, col(Product.id) == bindparam("product_id"))
_LINES = (
    select_columns(ProductSupply.qty, col(ProductSupply.unit).label("line_unit"), *SUPPLY_COLUMNS)
    .join_from(ProductSupply, Supply)
    .where(col(ProductSupply.product_id) == bindparam("product_id"))
    .order_by(col(ProductSupply.position))
)
_BELOW_MARGIN_COUNT = (
    select_columns(func.count().label("product_count")).where(_IS_OWN, _IS_BELOW_MARGIN).subquery()
)
_LATEST_RISE = (
    select_columns(col(Supply.name).label("supply_name"), Supply.price_change_pct)
    .join_from(Supply, ProductSupply)
    .join(Product)
    .where(_IS_OWN, _IS_BELOW_MARGIN, RECENT_CHANGE_PCT > 0)
    .order_by(col(Supply.price_changed_at).desc(), col(Supply.price_change_pct).desc())
    .limit(1)
    .subquery()
)
_MARGIN_ALERT = select_columns(_BELOW_MARGIN_COUNT, _LATEST_RISE).outerjoin_from(
    _BELOW_MARGIN_COUNT, _LATEST_RISE, true()
)


@cache
def _build_page_query(sort: ProductSort, has_search: bool, below_margin: bool) -> RowPageQuery:
    statement = select_columns(
        Product.id,
        Product.name,
        Product.search_text,
        Product.photo_id,
        Product.fee_pct,
        Product.custom_price,
        Product.selling_price,
        *(getattr(Product, name) for name in PricingResponse.model_fields),
    ).where(_IS_OWN)
    if has_search:
        statement = statement.where(col(Product.search_text).like(bindparam("pattern")))
    if below_margin:
        statement = statement.where(_IS_BELOW_MARGIN)
    sort_columns = [_SORT_COLUMNS[sort], Product.id]
    return RowPageQuery(statement, sort_columns, descending=sort != ProductSort.NAME)


def _nest_pricing(product: Row) -> Row:
    """The figures are columns of the row, and PricingResponse picks its own from them."""
    return product | {"pricing": product}


async def list_products(
    session: AsyncSession,
    *,
    member_id: UUID,
    query: str,
    sort: ProductSort,
    below_margin: bool,
    cursor: str | None,
    limit: int,
) -> Row:
    page = await _build_page_query(sort, bool(query), below_margin).fetch_page(
        session,
        cursor=cursor,
        limit=limit,
        member_id=member_id,
        pattern=build_search_pattern(query),
    )
    return page | {"items": [_nest_pricing(product) for product in page["items"]]}


async def get_product(session: AsyncSession, *, member_id: UUID, product_id: UUID) -> Row:
    product = await fetch_row(session, _PRODUCT, member_id=member_id, product_id=product_id)
    if product is None:
        raise NotFoundError(product_id=product_id, member_id=member_id)
    rows = await fetch_rows(
        session, _LINES, product_id=product_id, recent_cutoff=get_recent_change_cutoff()
    )
    lines = [
        {"supply_id": row["id"], "qty": row["qty"], "unit": row["line_unit"], "supply": row}
        for row in rows
    ]
    return _nest_pricing(product) | {"supplies": lines}


async def get_margin_alert(session: AsyncSession, member_id: UUID) -> Row:
    [alert] = await fetch_rows(
        session, _MARGIN_ALERT, member_id=member_id, recent_cutoff=get_recent_change_cutoff()
    )
    return alert
