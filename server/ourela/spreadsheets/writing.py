"""XLSX downloads."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from typing import Any

from anyascii import anyascii
from anyio import to_thread
from fastapi import Response
from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

DATE_FORMAT = "yyyy-mm-dd"
MONEY_FORMAT = "#,##0.00"


class XlsxResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


@dataclass(frozen=True)
class Column:
    key: str
    heading: str
    width: int
    number_format: str | None = None


@dataclass(frozen=True)
class Sheet:
    title: str
    columns: list[Column]
    rows: Sequence[Sequence[object]]


def _build_cell(worksheet: Any, value: Any, number_format: str | None = None) -> Cell:
    if isinstance(value, str):
        value = ILLEGAL_CHARACTERS_RE.sub(" ", value)
    cell = WriteOnlyCell(worksheet, value)
    if isinstance(value, str):
        # openpyxl would store text that starts with "=" as a formula.
        cell.data_type = "s"
    if number_format:
        cell.number_format = number_format
    return cell


def _write_sheet(workbook: Workbook, sheet: Sheet) -> None:
    worksheet = workbook.create_sheet(str(sheet.title))
    worksheet.freeze_panes = "A2"
    header = []
    for number, column in enumerate(sheet.columns, 1):
        worksheet.column_dimensions[get_column_letter(number)].width = column.width
        header.append(_build_cell(worksheet, str(column.heading)))
        header[-1].font = Font(bold=True)
    worksheet.append(header)
    for row in sheet.rows:
        worksheet.append(
            _build_cell(worksheet, value, column.number_format)
            for value, column in zip(row, sheet.columns, strict=True)
        )


def _write_workbook(sheets: Sequence[Sheet]) -> bytes:
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        _write_sheet(workbook, sheet)
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


async def build_xlsx_response(*sheets: Sheet) -> XlsxResponse:
    file_name = anyascii(str(sheets[0].title))
    headers = {"Content-Disposition": f'attachment; filename="{file_name}.xlsx"'}
    return XlsxResponse(await to_thread.run_sync(_write_workbook, sheets), headers=headers)
