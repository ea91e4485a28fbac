"""The products that use a supply, and what another purchase would do to their prices."""

from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.reads import select_columns
from ourela.core.records import get_own_record
from ourela.core.untyped_rows import Row, RowPageQuery
from ourela.pricing.products.models import Product, ProductSupply
from ourela.pricing.products.repricing import SETTING_COLUMNS, calculate_figures, load_lines
from ourela.pricing.supplies.changes import build_change
from ourela.pricing.supplies.models import Supply

_USAGE_PAGE = RowPageQuery(
    select_columns(
        Product.id,
        Product.name,
        Product.search_text,
        Product.photo_id,
        Product.price,
        ProductSupply.qty,
        ProductSupply.unit,
        *SETTING_COLUMNS,
    )
    .join_from(Product, ProductSupply)
    .where(
        col(Product.member_id) == bindparam("member_id"),
        col(ProductSupply.supply_id) == bindparam("supply_id"),
    ),
    [Product.search_text, Product.id],
)


async def _add_new_prices(session: AsyncSession, products: list[Row], supply: Row) -> None:
    lines_by_product = await load_lines(session, [product["id"] for product in products])
    for product in products:
        lines = lines_by_product[product["id"]]
        # The line is absent if the product was edited between the two autocommit reads.
        if line := lines.get(supply["id"]):
            lines[supply["id"]] = replace(
                line,
                supply_unit=supply["unit"],
                purchase_qty=supply["purchase_qty"],
                purchase_price=supply["purchase_price"],
            )
            product["new_price"] = calculate_figures(product, lines.values())["price"]


async def list_usage(
    session: AsyncSession,
    *,
    member_id: UUID,
    supply_id: UUID,
    purchase: dict[str, Any],
    cursor: str | None,
    limit: int,
) -> Row:
    """`purchase` holds the PURCHASE_FIELDS to preview, and is empty for no preview."""
    page = await _USAGE_PAGE.fetch_page(
        session, cursor=cursor, limit=limit, member_id=member_id, supply_id=supply_id
    )
    # A product of the member's proves that the supply is theirs.
    if page["items"] and not purchase:
        return page
    supply = await get_own_record(session, Supply, member_id=member_id, record_id=supply_id)
    if page["items"]:
        change = build_change(supply.model_dump(), purchase, member_id=member_id, is_in_use=True)
        await _add_new_prices(session, page["items"], change.current)
    return page
