from typing import Any
from uuid import UUID

from pydantic import Field, computed_field
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.reads import fetch_all, select_columns
from ourela.core.schemas import ApiModel, DecimalText, MoneyText
from ourela.core.search import build_search_condition
from ourela.orders.models import Order, OrderItem, OrderStatus
from ourela.plans.models import Module
from ourela.pricing.products.models import IS_SELLABLE, Product
from ourela.uploads.urls import build_upload_url

PRODUCT_COUNT = 11


class QuickSaleProduct(ApiModel):
    id: UUID
    name: str
    selling_price: MoneyText
    on_hand: DecimalText | None = Field(description="Null until the product is counted.")
    photo_id: UUID | None = Field(exclude=True)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def photo_url(self) -> str | None:
        return build_upload_url(self.photo_id)


class QuickSale(ApiModel):
    products: list[QuickSaleProduct] = Field(description="Most sold first. Empty without Pricing.")
    today_count: int
    today_total: MoneyText


async def _list_products(
    session: AsyncSession, caller: Caller, query: str
) -> list[QuickSaleProduct]:
    sold_qty = (
        select_columns(func.sum(OrderItem.qty))
        .join_from(OrderItem, Order)
        .where(col(OrderItem.product_id) == Product.id, col(Order.status) != OrderStatus.CANCELLED)
        .scalar_subquery()
    )
    statement = (
        select_columns(
            Product.id, Product.name, Product.selling_price, Product.on_hand, Product.photo_id
        )
        .filter_by(member_id=caller.id)
        .where(IS_SELLABLE, build_search_condition(Product.search_text, query))
        .order_by(sold_qty.desc().nulls_last(), col(Product.search_text))
        .limit(PRODUCT_COUNT)
    )
    return await fetch_all(session, QuickSaleProduct, statement)


async def get_quick_sale(session: AsyncSession, caller: Caller, query: str) -> QuickSale:
    totals: Any = select_columns(func.count(), func.coalesce(func.sum(Order.paid), 0)).where(
        col(Order.member_id) == caller.id,
        col(Order.due_date) == caller.today,
        col(Order.currency) == caller.currency,
        col(Order.is_market_sale),
    )
    today_count, today_total = (await session.exec(totals)).one()
    has_products = Module.PRICING in caller.modules
    return QuickSale(
        products=await _list_products(session, caller, query) if has_products else [],
        today_count=today_count,
        today_total=today_total,
    )
