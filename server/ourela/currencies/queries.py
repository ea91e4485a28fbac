from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.reads import fetch_first, select_columns
from ourela.currencies.schemas import ConversionSample
from ourela.pricing.products.models import Product
from ourela.pricing.supplies.models import Supply


async def find_sample(session: AsyncSession, member_id: UUID) -> ConversionSample | None:
    """The price of the supply that changed last, or else of a product."""
    for model, amount in ((Supply, Supply.purchase_price), (Product, Product.selling_price)):
        statement = (
            select_columns(model.name, col(amount).label("amount"))
            .filter_by(member_id=member_id)
            .order_by(col(model.updated_at).desc())
            .limit(1)
        )
        if sample := await fetch_first(session, ConversionSample, statement):
            return sample
    return None
