"""Quote lines, and the snapshots that they take of products."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.errors import RuleError
from ourela.plans.models import Module
from ourela.products.models import Product
from ourela.quotes.models import Quote, QuoteItem
from ourela.quotes.schemas import QuoteLineInput
from ourela.sales.service import merge_lines


async def _load_products(
    session: AsyncSession, caller: Caller, product_ids: Iterable[UUID | None]
) -> dict[UUID | None, Product]:
    statement = (
        select(Product)
        .where(Product.member_id == caller.id, col(Product.id).in_(set(product_ids) - {None}))
        # Keeps a product from being deleted before the line that refers to it commits.
        .with_for_update(key_share=True, read=True)
    )
    return {product.id: product for product in await session.exec(statement)}


def _take_snapshot(line: QuoteItem, product: Product | None) -> QuoteItem:
    if product:
        line.product_id = product.id
        line.unit_cost = product.cost
        line.fee_pct = product.fee_pct
        line.photo_id = product.photo_id
    return line


async def merge_quote_lines(
    session: AsyncSession,
    caller: Caller,
    quote_id: UUID,
    stored_lines: Sequence[QuoteItem],
    inputs: Sequence[QuoteLineInput],
) -> list[QuoteItem]:
    products = await _load_products(session, caller, (line.product_id for line in inputs))

    def create_line(line_input: QuoteLineInput) -> QuoteItem:
        if line_input.product_id:
            caller.check_module(Module.PRICING)
            if line_input.product_id not in products:
                raise RuleError(
                    "product_not_found",
                    f"“{line_input.description}” is no longer among your products. Remove it.",
                    field="items",
                    product_id=line_input.product_id,
                )
        return _take_snapshot(QuoteItem(quote_id=quote_id), products.get(line_input.product_id))

    return await merge_lines(session, stored_lines, inputs, create_line)


async def copy_quote_lines(
    session: AsyncSession, caller: Caller, lines: Sequence[QuoteItem], target: Quote
) -> list[QuoteItem]:
    """Copy `lines` with their prices, and with today's cost of each product that still exists."""
    products = await _load_products(session, caller, (line.product_id for line in lines))
    return [
        _take_snapshot(
            QuoteItem(**line.model_dump(exclude={"id", "quote_id"}), quote_id=target.id),
            products.get(line.product_id) if Module.PRICING in caller.modules else None,
        )
        for line in lines
    ]
