"""Decides what an import does with each row, without touching the database."""

import dataclasses
import re
from collections import Counter, defaultdict
from dataclasses import dataclass
from uuid import UUID

from pydantic.alias_generators import to_snake

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.pricing.spreadsheets.mapping import MappedTable, filter_included
from ourela.pricing.spreadsheets.rows import MEANINGS_BY_FIELD, RowReader
from ourela.pricing.spreadsheets.schemas import ImportReport, ImportRow, Meaning, RowStatus
from ourela.pricing.spreadsheets.vocabulary import HEADINGS
from ourela.pricing.supplies.changes import (
    PURCHASE_FIELDS,
    StoredSupply,
    SupplyChange,
    build_change,
    resolve_values,
)
from ourela.pricing.supplies.names import MAX_NAME_LENGTH, build_name_key, resolve_spelling
from ourela.pricing.supplies.schemas import SupplyUpdate, SupplyValues

# As in "Sheet1" and "Planilha 2".
DEFAULT_SHEET_NAME_PATTERN = re.compile(r"\D+\d+")


@dataclass(frozen=True)
class ExistingSupplies:
    by_name_key: dict[str, StoredSupply]
    used_ids: set[UUID]
    category_spellings: dict[str, str]


@dataclass(frozen=True)
class SourceRow:
    reader: RowReader
    number: int
    name: str
    # None unless several sheets are read.
    sheet_name: str | None

    def describe_location(self) -> str:
        if self.sheet_name is None:
            return _("Row {row}", row=self.number)
        return _("{sheet}, row {row}", sheet=self.sheet_name, row=self.number)


@dataclass(frozen=True)
class ImportPlan:
    new_supplies: list[SupplyValues] = dataclasses.field(default_factory=list)
    changes: list[SupplyChange] = dataclasses.field(default_factory=list)
    rows: list[ImportRow] = dataclasses.field(default_factory=list)


def _find_column(mapped: MappedTable, field: str) -> Meaning | None:
    """The mapped meaning that gives the SupplyUpdate `field`."""
    meanings = [MEANINGS_BY_FIELD[field]]
    if field == "purchase_price":
        meanings.append(Meaning.UNIT_PRICE)
    return next((meaning for meaning in meanings if meaning in mapped.indexes), None)


def _check_purchase_complete(row: SourceRow, body: SupplyUpdate) -> None:
    for field in PURCHASE_FIELDS:
        if field in body.model_fields_set:
            continue
        if meaning := _find_column(row.reader.mapped, field):
            raise RuleError("required", _("This is empty."), field=meaning)
        message = _("The file has no such column, and a new supply needs it.")
        raise RuleError("column_missing", message, field=field)


def _resolve_row(row: SourceRow, existing: ExistingSupplies) -> SupplyValues | SupplyChange:
    """Return the values of a new supply, or the change to a stored one."""
    body = row.reader.read_row(row.number)
    supply = existing.by_name_key.get(build_name_key(body.name))
    is_named_sheet = row.sheet_name and not DEFAULT_SHEET_NAME_PATTERN.fullmatch(row.sheet_name)
    if is_named_sheet and not supply and Meaning.CATEGORY not in row.reader.mapped.indexes:
        body.category = row.sheet_name
    if body.category:
        body.category = resolve_spelling(body.category, existing.category_spellings)
    if supply is None:
        _check_purchase_complete(row, body)
        return resolve_values(None, body)
    # The name only identifies the supply, so the member's own spelling stays.
    body.name = supply.name
    return build_change(supply, body, is_in_use=supply.id in existing.used_ids)


def _reject_repeated_name(row: SourceRow, same_name_rows: list[SourceRow]) -> None:
    other_row = next((other for other in same_name_rows if other is not row), None)
    if other_row and row.name:
        message = _(
            "The same name is here too: {location}. Keep only one of them.",
            location=other_row.describe_location(),
        )
        raise RuleError("name_repeated", message, field="name", row_number=row.number)


def _describe_refusal(row: SourceRow, error: RuleError) -> ImportRow:
    """`error.field` is a Meaning, or a field of SupplyUpdate."""
    parts = [row.describe_location()]
    if error.field:
        field = to_snake(error.field)
        meaning = MEANINGS_BY_FIELD.get(field) or Meaning(error.field)
        parts.append(row.reader.mapped.get_heading(meaning) or str(HEADINGS.get(field, "")))
    return ImportRow(
        sheet_name=row.sheet_name,
        row_number=row.number,
        name=row.name[:MAX_NAME_LENGTH],
        status=RowStatus.REFUSED,
        reason=f"{', '.join(filter(None, parts))}: {error.message}",
    )


def _describe_change(
    row: SourceRow, values: SupplyValues, previous: SupplyValues | None
) -> ImportRow:
    status = RowStatus.NEW
    if previous:
        status = RowStatus.UNCHANGED if vars(values) == vars(previous) else RowStatus.UPDATED
    return ImportRow(
        sheet_name=row.sheet_name,
        row_number=row.number,
        name=values.name,
        status=status,
        current=values,
        previous=previous,
    )


def list_source_rows(readers: list[RowReader]) -> list[SourceRow]:
    return [
        SourceRow(
            reader,
            number,
            reader.read_text(number, Meaning.NAME),
            reader.mapped.table.sheet_name if len(readers) > 1 else None,
        )
        for reader in readers
        for number in reader.mapped.list_row_numbers()
    ]


def plan_rows(source_rows: list[SourceRow], existing: ExistingSupplies) -> ImportPlan:
    rows_by_name_key = defaultdict(list)
    for row in source_rows:
        rows_by_name_key[build_name_key(row.name)].append(row)
    plan = ImportPlan()
    for row in source_rows:
        try:
            _reject_repeated_name(row, rows_by_name_key[build_name_key(row.name)])
            result = _resolve_row(row, existing)
        except RuleError as error:
            plan.rows.append(_describe_refusal(row, error))
            continue
        if isinstance(result, SupplyChange):
            plan.changes.append(result)
            plan.rows.append(_describe_change(row, result.values, result.previous))
        else:
            plan.new_supplies.append(result)
            plan.rows.append(_describe_change(row, result, None))
    return plan


def build_report(tables: list[MappedTable], rows: list[ImportRow]) -> ImportReport:
    included = filter_included(tables)
    counts = Counter(row.status for row in rows)
    ignored_columns = [
        heading
        for mapped in included
        for index, heading in enumerate(mapped.table.header)
        if heading and index not in mapped.indexes.values()
    ]
    return ImportReport(
        **{f"{status}_count": counts[status] for status in RowStatus},
        missing_columns=[
            str(heading)
            for field, heading in HEADINGS.items()
            if not any(_find_column(mapped, field) for mapped in included)
        ],
        ignored_columns=list(dict.fromkeys(ignored_columns)),
        ignored_rows=[label for mapped in included for label in mapped.titles_and_totals.values()],
        ignored_sheets=[mapped.table.sheet_name for mapped in tables if not mapped.is_included],
        rows=rows,
    )
