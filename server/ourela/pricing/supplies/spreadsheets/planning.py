"""Decides what an import does with each row, without touching the database."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_snake

from ourela.core.errors import RuleError
from ourela.core.untyped_rows import Row
from ourela.pricing.supplies.changes import (
    EDITABLE_FIELDS,
    PURCHASE_FIELDS,
    SupplyChange,
    build_change,
)
from ourela.pricing.supplies.names import MAX_NAME_LENGTH, build_name_key, resolve_spelling
from ourela.pricing.supplies.spreadsheets.rows import parse_row, read_text, resolve_decimal_mark
from ourela.pricing.supplies.spreadsheets.schemas import ImportReport, RowStatus
from ourela.pricing.supplies.spreadsheets.table import Table
from ourela.pricing.supplies.spreadsheets.vocabulary import HEADINGS


@dataclass(frozen=True)
class ExistingSupplies:
    member_id: UUID
    by_name_key: dict[str, Row]
    used_ids: set[UUID]
    category_spellings: dict[str, str]


def _build_row_change(values: dict[str, Any], existing: ExistingSupplies) -> SupplyChange:
    previous = existing.by_name_key.get(build_name_key(values["name"]))
    if previous:
        # The name only identifies the supply, so the member's own spelling stays.
        values = values | {"name": previous["name"]}
    elif missing := [field for field in PURCHASE_FIELDS if field not in values]:
        message = "The file has no such column, and a new supply needs it."
        raise RuleError("column_missing", message, field=missing[0])
    if category := values.get("category"):
        values = values | {"category": resolve_spelling(category, existing.category_spellings)}
    is_in_use = previous is not None and previous["id"] in existing.used_ids
    return build_change(previous, values, member_id=existing.member_id, is_in_use=is_in_use)


def _reject_repeated_name(row_number: int, same_name_row_numbers: list[int]) -> None:
    other_number = next((number for number in same_name_row_numbers if number != row_number), None)
    if other_number:
        message = f"The same name is in row {other_number:,}. Keep only one of them."
        raise RuleError("name_repeated", message, field="name", row_number=row_number)


def _describe_refusal(table: Table, row_number: int, error: RuleError) -> Row:
    column = f", {table.get_heading(to_snake(error.field))}" if error.field else ""
    return {"status": RowStatus.REFUSED, "reason": f"Row {row_number:,}{column}: {error.message}"}


def _describe_change(change: SupplyChange) -> Row:
    status = RowStatus.NEW
    if change.previous:
        status = RowStatus.UPDATED if change.affects(EDITABLE_FIELDS) else RowStatus.UNCHANGED
    return {"status": status, "current": change.current, "previous": change.previous}


def _build_report(table: Table, rows: list[Row]) -> ImportReport:
    counts = Counter(row["status"] for row in rows)
    used_indexes = set(table.column_indexes.values())
    return ImportReport.model_validate(
        {
            **{f"{status}_count": counts[status] for status in RowStatus},
            "missing_columns": [
                heading for field, heading in HEADINGS.items() if field not in table.column_indexes
            ],
            "ignored_columns": [
                heading[:MAX_NAME_LENGTH]
                for index, heading in enumerate(table.header)
                if heading and index not in used_indexes
            ],
            "rows": rows,
        }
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
            values = parse_row(table, row_number, decimal_mark)
            _reject_repeated_name(row_number, row_numbers_by_key[build_name_key(name)])
            change = _build_row_change(values, existing)
        except RuleError as error:
            outcome = {"name": name[:MAX_NAME_LENGTH]} | _describe_refusal(table, row_number, error)
        else:
            changes.append(change)
            outcome = {"name": change.current["name"]} | _describe_change(change)
        rows.append({"row_number": row_number} | outcome)
    return changes, _build_report(table, rows)
