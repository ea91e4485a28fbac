"""Import of supplies."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from babel.numbers import get_decimal_symbol
from sqlalchemy import ARRAY, String, any_, literal
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import ClientDisconnect

from ourela.core.database import open_read_session, open_transaction
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.reads import fetch_all, select_columns
from ourela.members.regions import find_locale
from ourela.pricing.locking import get_process_lock, lock_pricing
from ourela.pricing.products.models import ProductSupply
from ourela.pricing.spreadsheets.mapping import (
    MappedTable,
    check_guess,
    check_tables,
    describe_doubt,
    describe_sheets,
    filter_included,
    read_tables,
)
from ourela.pricing.spreadsheets.planning import (
    ExistingSupplies,
    SourceRow,
    build_report,
    list_source_rows,
    plan_rows,
)
from ourela.pricing.spreadsheets.rows import RowReader, resolve_number_format
from ourela.pricing.spreadsheets.schemas import ImportLayout, ImportMapping, ImportReport
from ourela.pricing.supplies.changes import StoredSupply
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.names import build_name_key, index_spellings
from ourela.pricing.supply_service import insert_supplies, save_changes
from ourela.spreadsheets.files import is_workbook

# One import at a time in a process bounds its memory, CPU time and connections.
_import_limiter = CapacityLimiter(1)


@dataclass(frozen=True)
class ImportRequest:
    member_id: UUID
    currency: str
    locale_mark: str
    content: bytes
    mapping: ImportMapping


def get_decimal_mark(locale: str) -> str:
    """Return the decimal mark of a BCP 47 `locale`."""
    if known_locale := find_locale(locale):
        return get_decimal_symbol(known_locale)
    raise RuleError("invalid", _("We don’t know that language."), field="locale", locale=locale)


async def _load_existing_supplies(
    session: AsyncSession, member_id: UUID, rows: list[SourceRow]
) -> ExistingSupplies:
    """Load the supplies that `rows` name."""
    name_keys = list({build_name_key(row.name.replace("\x00", "")) for row in rows})
    statement = (
        select_columns(*(getattr(Supply, name) for name in StoredSupply.model_fields))
        .filter_by(member_id=member_id)
        .where(col(Supply.name_key) == any_(literal(name_keys, ARRAY(String))))
    )
    supplies = await fetch_all(session, StoredSupply, statement)
    categories = await session.exec(
        select(Supply.category).filter_by(member_id=member_id).distinct()
    )
    used_ids = await session.exec(
        select(ProductSupply.supply_id).join(Supply).filter_by(member_id=member_id).distinct()
    )
    return ExistingSupplies(
        by_name_key={build_name_key(supply.name): supply for supply in supplies},
        used_ids=set(used_ids),
        category_spellings=index_spellings(categories),
    )


def _list_rows(tables: list[MappedTable], request: ImportRequest) -> list[SourceRow]:
    included = filter_included(tables)
    check_tables(included)
    return list_source_rows(
        [
            RowReader(
                mapped,
                resolve_number_format(mapped, request.locale_mark),
                request.currency,
                request.mapping.unit,
            )
            for mapped in included
        ]
    )


async def describe_layout(request: ImportRequest) -> ImportLayout:
    """The sheets and columns as `request.mapping` reads them, and what the first row becomes."""
    first_rows, problem = [], None
    async with _import_limiter:
        tables = await to_thread.run_sync(read_tables, request.content, request.mapping)
        try:
            first_rows = (await to_thread.run_sync(_list_rows, tables, request))[:1]
        except RuleError as error:
            problem = error.message
        sheets = await to_thread.run_sync(describe_sheets, tables)
    async with open_read_session() as session:
        existing = await _load_existing_supplies(session, request.member_id, first_rows)
    return ImportLayout(
        is_text=not is_workbook(request.content),
        sheets=sheets,
        first_row=next(iter(plan_rows(first_rows, existing).rows), None),
        problem=problem,
        warning=describe_doubt(filter_included(tables)),
    )


async def import_supplies(
    request: ImportRequest, *, dry_run: bool, is_cancelled: Callable[[], Awaitable[bool]]
) -> ImportReport:
    """Save the rows of the file that are not refused, or with `dry_run` only report on them."""
    async with get_process_lock(request.member_id), _import_limiter:
        tables = await to_thread.run_sync(read_tables, request.content, request.mapping)
        check_guess(filter_included(tables))
        source_rows = await to_thread.run_sync(_list_rows, tables, request)
        async with open_transaction() as session:
            await lock_pricing(session, request.member_id)
            existing = await _load_existing_supplies(session, request.member_id, source_rows)
            plan = await to_thread.run_sync(plan_rows, source_rows, existing)
            if not dry_run:
                await insert_supplies(session, request.member_id, plan.new_supplies)
                await save_changes(session, request.member_id, plan.changes)
            if await is_cancelled():
                raise ClientDisconnect
    return build_report(tables, plan.rows)
