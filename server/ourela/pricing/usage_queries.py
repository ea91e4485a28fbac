"""A supply with the products that use it, and what another purchase would do to their prices."""

from dataclasses import replace
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.pagination import MAX_PAGE_SIZE, Page, PageQuery
from ourela.core.reads import fetch_one, select_columns
from ourela.core.records import get_own_record
from ourela.members.models import Member
from ourela.pricing.products.models import Product, ProductSupply
from ourela.pricing.products.repricing import load_pricing_lines, price_product
from ourela.pricing.products.schemas import SupplyUsage
from ourela.pricing.supplies.changes import resolve_values
from ourela.pricing.supplies.models import Supply, SupplyPrice
from ourela.pricing.supplies.queries import list_supply_columns
from ourela.pricing.supplies.schemas import SupplyDetail, SupplyResponse, SupplyUpdate, SupplyValues

_USAGE_PAGE = PageQuery(SupplyUsage, [Product.search_text, Product.id])


async def get_supply(session: AsyncSession, *, member_id: UUID, supply_id: UUID) -> SupplyDetail:
    statement = select_columns(*list_supply_columns()).filter_by(member_id=member_id, id=supply_id)
    supply = await fetch_one(session, SupplyResponse, statement)
    product_count = select(func.count()).where(ProductSupply.supply_id == supply_id)
    history = (
        select(SupplyPrice).filter_by(supply_id=supply_id).order_by(col(SupplyPrice.id).desc())
    )
    return SupplyDetail(
        **dict(supply),
        product_count=(await session.exec(product_count)).one(),
        history=(await session.exec(history.limit(MAX_PAGE_SIZE))).all(),
    )


async def _preview_prices(
    session: AsyncSession, usages: list[SupplyUsage], supply_id: UUID, values: SupplyValues
) -> None:
    usages_by_id = {usage.id: usage for usage in usages}
    lines_by_product = await load_pricing_lines(session, usages_by_id)
    for product in await session.exec(select(Product).where(col(Product.id).in_(usages_by_id))):
        lines = lines_by_product[product.id]
        # The line is absent if the product was edited between the autocommit reads.
        if line := lines.get(supply_id):
            lines[supply_id] = replace(
                line,
                supply_unit=values.unit,
                purchase_qty=values.purchase_qty,
                purchase_price=values.purchase_price,
            )
            member = await session.get_one(Member, product.member_id)
            usages_by_id[product.id].new_price = price_product(
                product, lines.values(), member.currency
            ).price


async def list_usage(
    session: AsyncSession,
    *,
    member_id: UUID,
    supply_id: UUID,
    purchase: SupplyUpdate,
    cursor: str | None,
    limit: int,
) -> Page[SupplyUsage]:
    """`purchase` holds the fields to preview, and none for no preview."""
    supply = await get_own_record(session, Supply, member_id=member_id, record_id=supply_id)
    statement = (
        select_columns(
            Product.id,
            Product.name,
            Product.photo_id,
            Product.price,
            Product.custom_price,
            ProductSupply.qty,
            ProductSupply.unit,
        )
        .join_from(Product, ProductSupply)
        .where(col(Product.member_id) == member_id, col(ProductSupply.supply_id) == supply_id)
    )
    page = await _USAGE_PAGE.fetch_page(session, statement, cursor=cursor, limit=limit)
    if page.items and purchase.get_changes():
        values = resolve_values(SupplyValues.model_validate(supply), purchase, is_in_use=True)
        await _preview_prices(session, page.items, supply_id, values)
    return page
