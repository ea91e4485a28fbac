from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.plans.models import Module
from ourela.quotes.models import Quote, QuoteItem
from ourela.sales.products import load_products
from ourela.sales.service import load_lines


async def copy_quote_lines(
    session: AsyncSession, caller: Caller, source: Quote, target: Quote
) -> list[QuoteItem]:
    """Copy the lines with their prices, and with today's cost of each product that still exists."""
    lines = [
        QuoteItem(**line.model_dump(exclude={"id", "quote_id"}), quote_id=target.id)
        for line in await load_lines(session, QuoteItem, quote_id=source.id)
    ]
    # A cost is in the member's current currency, which an old quote may not share.
    if Module.PRICING in caller.modules and source.currency == caller.currency:
        products = await load_products(session, caller, (line.product_id for line in lines))
        for line in lines:
            if product := products.get(line.product_id):
                line.take_snapshot(product)
    return lines
