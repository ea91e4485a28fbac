"""Import of supplies."""

from uuid import UUID

from anyio import CapacityLimiter, to_thread
from babel.numbers import get_decimal_symbol
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.database import open_transaction
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.members.regions import find_locale
from ourela.pricing.locking import get_process_lock, lock_pricing
from ourela.pricing.products.models import ProductSupply
from ourela.pricing.spreadsheets.planning import ExistingSupplies, plan_import
from ourela.pricing.spreadsheets.schemas import ImportReport
from ourela.pricing.spreadsheets.table import read_table
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.names import index_spellings
from ourela.pricing.supply_service import save_changes

# One import at a time in a process bounds its memory, CPU time and connections.
_import_limiter = CapacityLimiter(1)


def get_decimal_mark(locale: str) -> str:
    """Return the decimal mark of a BCP 47 `locale`."""
    if known_locale := find_locale(locale):
        return get_decimal_symbol(known_locale)
    raise RuleError("invalid", _("We don’t know that language."), field="locale", locale=locale)


async def _load_existing_supplies(session: AsyncSession, member_id: UUID) -> ExistingSupplies:
    statement = select(Supply).filter_by(member_id=member_id)
    # Streaming lets the event loop serve other requests between two batches.
    result = await session.stream_scalars(statement.execution_options(yield_per=1000))
    supplies = [supply async for batch in result.partitions() for supply in batch]
    used_ids = await session.exec(
        select(ProductSupply.supply_id).join(Supply).filter_by(member_id=member_id).distinct()
    )
    return ExistingSupplies(
        member_id=member_id,
        by_name_key={supply.name_key: supply for supply in supplies},
        used_ids=set(used_ids),
        category_spellings=index_spellings({supply.category for supply in supplies}),
    )


async def import_supplies(
    *, member_id: UUID, content: bytes, locale_mark: str, dry_run: bool
) -> ImportReport:
    """Save the rows of the file that are not refused, or with `dry_run` only report on them."""
    async with get_process_lock(member_id), _import_limiter:
        table = await to_thread.run_sync(read_table, content)
        async with open_transaction() as session:
            await lock_pricing(session, member_id)
            existing = await _load_existing_supplies(session, member_id)
            changes, report = await to_thread.run_sync(plan_import, table, existing, locale_mark)
            if not dry_run:
                await save_changes(session, changes)
    return report
