"""Decides what an import does with each row, without touching the database."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from uuid import UUID

from pydantic.alias_generators import to_snake

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.pricing.spreadsheets.rows import parse_row, read_text, resolve_decimal_mark
from ourela.pricing.spreadsheets.schemas import ImportReport, ImportRow, RowStatus
from ourela.pricing.spreadsheets.table import Table
from ourela.pricing.spreadsheets.vocabulary import HEADINGS
from ourela.pricing.supplies.changes import (
    PURCHASE_FIELDS,
    SupplyChange,
    build_creation,
    resolve_values,
)
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.names import MAX_NAME_LENGTH, build_name_key, resolve_spelling
from ourela.pricing.supplies.schemas import SupplyUpdate, SupplyValues


@dataclass(frozen=True)
class ExistingSupplies:
    member_id: UUID
    by_name_key: dict[str, Supply]
    used_ids: set[UUID]
    category_spellings: dict[str, str]


def _build_row_change(body: SupplyUpdate, existing: ExistingSupplies) -> SupplyChange:
    if body.category:
        body.category = resolve_spelling(body.category, existing.category_spellings)
    if supply := existing.by_name_key.get(build_name_key(body.name)):
        # The name only identifies the supply, so the member's own spelling stays.
        body.name = supply.name
        previous = SupplyValues.model_validate(supply)
        values = resolve_values(previous, body, is_in_use=supply.id in existing.used_ids)
        return SupplyChange(supply, previous, values)
    for field in PURCHASE_FIELDS:
        if field not in body.model_fields_set:
            message = _("The file has no such column, and a new supply needs it.")
            raise RuleError("column_missing", message, field=field)
    return build_creation(existing.member_id, body)


def _reject_repeated_name(row_number: int, same_name_row_numbers: list[int]) -> None:
    other_number = next((number for number in same_name_row_numbers if number != row_number), None)
    if other_number:
        message = _(
            "The same name is in row {other_number}. Keep only one of them.",
            other_number=other_number,
        )
        raise RuleError("name_repeated", message, field="name", row_number=row_number)


def _describe_refusal(table: Table, row_number: int, name: str, error: RuleError) -> ImportRow:
    column = f", {table.get_heading(to_snake(error.field))}" if error.field else ""
    return ImportRow(
        row_number=row_number,
        name=name[:MAX_NAME_LENGTH],
        status=RowStatus.REFUSED,
        reason=_(
            "Row {row_number}{column}: {message}",
            row_number=row_number,
            column=column,
            message=error.message,
        ),
    )


def _describe_change(row_number: int, change: SupplyChange) -> ImportRow:
    status = RowStatus.NEW
    if change.previous:
        status = RowStatus.UNCHANGED if change.values == change.previous else RowStatus.UPDATED
    return ImportRow(
        row_number=row_number,
        name=change.values.name,
        status=status,
        current=change.values,
        previous=change.previous,
    )


def _build_report(table: Table, rows: list[ImportRow]) -> ImportReport:
    counts = Counter(row.status for row in rows)
    used_indexes = set(table.column_indexes.values())
    return ImportReport(
        **{f"{status}_count": counts[status] for status in RowStatus},
        missing_columns=[
            str(heading) for field, heading in HEADINGS.items() if field not in table.column_indexes
        ],
        ignored_columns=[
            heading[:MAX_NAME_LENGTH]
            for index, heading in enumerate(table.header)
            if heading and index not in used_indexes
        ],
        rows=rows,
    )


def plan_import(
    table: Table, existing: ExistingSupplies, locale_mark: str
) -> tuple[list[SupplyChange], ImportReport]:
    decimal_mark = resolve_decimal_mark(table, locale_mark)
    names = {number: read_text(table.get_cell(number, "name")) for number in table.rows}
    row_numbers_by_key = defaultdict(list)
    for row_number, name in names.items():
        row_numbers_by_key[build_name_key(name)].append(row_number)

    changes, rows = [], []
    for row_number, name in names.items():
        try:
            body = parse_row(table, row_number, decimal_mark)
            _reject_repeated_name(row_number, row_numbers_by_key[build_name_key(name)])
            change = _build_row_change(body, existing)
        except RuleError as error:
            rows.append(_describe_refusal(table, row_number, name, error))
        else:
            changes.append(change)
            rows.append(_describe_change(row_number, change))
    return changes, _build_report(table, rows)
