"""Import and export of supplies."""

from decimal import Decimal
from uuid import UUID

from anyio import to_thread
from babel.numbers import get_decimal_symbol
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.reads import select_columns
from ourela.core.untyped_rows import Row, fetch_rows
from ourela.members.regions import find_locale
from ourela.pricing.products.models import ProductSupply
from ourela.pricing.products.repricing import lock_pricing
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.names import index_spellings
from ourela.pricing.supplies.service import save_changes
from ourela.pricing.supplies.spreadsheets.planning import ExistingSupplies, plan_import
from ourela.pricing.supplies.spreadsheets.schemas import ImportReport
from ourela.pricing.supplies.spreadsheets.table import Table
from ourela.pricing.supplies.spreadsheets.vocabulary import HEADINGS
from ourela.pricing.supplies.spreadsheets.writing import MONEY_FORMAT, Column, Sheet

_COLUMNS = [
    Column("name", HEADINGS["name"], width=40),
    Column("unit", HEADINGS["unit"], width=10),
    Column("purchase_qty", HEADINGS["purchase_qty"], width=14),
    Column("purchase_price", HEADINGS["purchase_price"], width=14, number_format=MONEY_FORMAT),
    Column("category", HEADINGS["category"], width=24),
]
_EXAMPLES = [
    ("Example: linen", "m", Decimal(2), Decimal(30), "Fabric"),
    ("Example: buttons", "unit", Decimal(100), Decimal("12.50"), "Hardware"),
]
TEMPLATE = Sheet(
    "Supplies template", _COLUMNS, [dict(zip(HEADINGS, row, strict=True)) for row in _EXAMPLES]
)


def get_decimal_mark(locale: str) -> str:
    """Return the decimal mark of a BCP 47 `locale`."""
    if known_locale := find_locale(locale):
        return get_decimal_symbol(known_locale)
    raise RuleError("invalid", "We don’t know that language.", field="locale", locale=locale)


async def _load_supplies(session: AsyncSession, member_id: UUID) -> list[Row]:
    statement = select_columns(Supply).filter_by(member_id=member_id)
    return await fetch_rows(session, statement.order_by(col(Supply.search_text)))


async def import_supplies(
    session: AsyncSession, *, member_id: UUID, table: Table, locale_mark: str, dry_run: bool
) -> ImportReport:
    """Save the rows of `table` that are not refused, or with `dry_run` only report on them."""
    await lock_pricing(session, member_id)
    supplies = await _load_supplies(session, member_id)
    used_ids = await session.exec(
        select(ProductSupply.supply_id).join(Supply).filter_by(member_id=member_id).distinct()
    )
    existing = ExistingSupplies(
        member_id=member_id,
        by_name_key={supply["name_key"]: supply for supply in supplies},
        used_ids=set(used_ids),
        category_spellings=index_spellings(supply["category"] for supply in supplies),
    )
    changes, report = await to_thread.run_sync(plan_import, table, existing, locale_mark)
    if not dry_run:
        await save_changes(session, changes)
    return report


async def build_supplies_sheet(session: AsyncSession, member_id: UUID) -> Sheet:
    return Sheet("Supplies", _COLUMNS, await _load_supplies(session, member_id))
