"""The products that lines refer to."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.plans.models import Module
from ourela.pricing.products.models import Product
from ourela.pricing.supplies.units import Unit
from ourela.sales.schemas import LineInput

ProductsById = dict[UUID | None, Product]


async def load_products(
    session: AsyncSession, caller: Caller, product_ids: Iterable[UUID | None]
) -> ProductsById:
    statement = (
        select(Product)
        .where(Product.member_id == caller.id, col(Product.id).in_(set(product_ids) - {None}))
        # Keeps a product from being deleted before the line that refers to it commits.
        .with_for_update(key_share=True, read=True)
    )
    return {product.id: product for product in await session.exec(statement)}


def get_line_product(caller: Caller, products: ProductsById, line: LineInput) -> Product | None:
    """Return the product of a new `line`, or None if it is free text."""
    if line.product_id is None:
        return None
    caller.check_module(Module.PRICING)
    if line.product_id not in products:
        raise RuleError(
            "product_not_found",
            _(
                "“{description}” is no longer among your products. Remove it.",
                description=line.description,
            ),
            field="items",
            product_id=line.product_id,
        )
    product = products[line.product_id]
    if product.batch_unit != Unit.PIECE:
        message = _("{name} is not made in pieces, so it can’t be sold.", name=product.name)
        raise RuleError("product_not_sellable", message, field="items", product_id=product.id)
    return product
