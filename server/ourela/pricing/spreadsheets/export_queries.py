"""The sheets that a member downloads."""

from decimal import Decimal
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.i18n import _, lazy_gettext
from ourela.core.reads import select_columns
from ourela.pricing.products.models import IS_SELLABLE, Product
from ourela.pricing.spreadsheets.vocabulary import HEADINGS
from ourela.pricing.supplies.models import Supply
from ourela.spreadsheets.writing import MONEY_FORMAT, Column, Sheet

_SUPPLY_COLUMNS = [
    Column("name", HEADINGS["name"], width=40),
    Column("unit", HEADINGS["unit"], width=10),
    Column("purchase_qty", HEADINGS["purchase_qty"], width=14),
    Column("purchase_price", HEADINGS["purchase_price"], width=14, number_format=MONEY_FORMAT),
    Column("category", HEADINGS["category"], width=24),
]
_PRICE_HEADINGS = {
    "selling_price": lazy_gettext("Price"),
    "price": lazy_gettext("Suggested price"),
    "material": lazy_gettext("Material"),
    "labour": lazy_gettext("Labour"),
    "overhead": lazy_gettext("Overhead"),
    "cost": lazy_gettext("Total cost"),
    "fee": lazy_gettext("Selling fee"),
    "profit": lazy_gettext("Profit"),
    "wholesale_price": lazy_gettext("Wholesale price"),
}
_CALCULATED_COLUMNS = {"fee": col(Product.selling_price) - Product.cost - Product.profit}


async def _build_sheet(
    session: AsyncSession,
    model: type[Product | Supply],
    member_id: UUID,
    title: str,
    columns: list[Column],
) -> Sheet:
    statement = (
        select_columns(
            *(
                _CALCULATED_COLUMNS[column.key]
                if column.key in _CALCULATED_COLUMNS
                else getattr(model, column.key)
                for column in columns
            )
        )
        .filter_by(member_id=member_id)
        .order_by(col(model.search_text))
    )
    if model is Product:
        statement = statement.where(IS_SELLABLE)
    return Sheet(title, columns, (await session.exec(statement)).all())


def build_template_sheet() -> Sheet:
    examples = [
        (_("Example: linen"), "m", Decimal(2), Decimal(30), _("Fabric")),
        (_("Example: buttons"), _("unit"), Decimal(100), Decimal("12.50"), _("Hardware")),
    ]
    return Sheet(_("Supplies template"), _SUPPLY_COLUMNS, examples)


async def build_supplies_sheet(session: AsyncSession, member_id: UUID) -> Sheet:
    columns = [*_SUPPLY_COLUMNS, Column("on_hand", _("On hand"), width=14)]
    return await _build_sheet(session, Supply, member_id, _("Supplies"), columns)


async def build_price_list(session: AsyncSession, *, member_id: UUID, currency: str) -> Sheet:
    columns = [
        Column("name", _("Product"), width=40),
        *(
            Column(key, f"{heading} ({currency})", width=22, number_format=MONEY_FORMAT)
            for key, heading in _PRICE_HEADINGS.items()
        ),
    ]
    return await _build_sheet(session, Product, member_id, _("Price list"), columns)
