from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.reads import select_columns
from ourela.core.untyped_rows import fetch_rows
from ourela.pricing.products.models import Product
from ourela.pricing.supplies.spreadsheets.writing import MONEY_FORMAT, Column, Sheet

_MONEY_COLUMNS = {
    "selling_price": "Price",
    "price": "Suggested price",
    "material": "Material",
    "labour": "Labour",
    "overhead": "Overhead",
    "cost": "Total cost",
    "profit": "Profit",
}


async def build_price_list(session: AsyncSession, *, member_id: UUID, currency: str) -> Sheet:
    columns = [
        Column("name", "Product", width=40),
        *(
            Column(key, f"{heading} ({currency})", width=22, number_format=MONEY_FORMAT)
            for key, heading in _MONEY_COLUMNS.items()
        ),
    ]
    statement = (
        select_columns(*(getattr(Product, column.key) for column in columns))
        .filter_by(member_id=member_id)
        .order_by(col(Product.search_text))
    )
    return Sheet("Price list", columns, await fetch_rows(session, statement))
