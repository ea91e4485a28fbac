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
    cell = WriteOnlyCell(worksheet, value)
    if isinstance(value, str):
        # openpyxl would store text that starts with "=" as a formula.
        cell.data_type = "s"
    if number_format:
        cell.number_format = number_format
    return cell


def _write_workbook(sheet: Sheet) -> bytes:
    workbook = Workbook(write_only=True)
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
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


async def build_xlsx_response(sheet: Sheet) -> XlsxResponse:
    headers = {"Content-Disposition": f'attachment; filename="{anyascii(str(sheet.title))}.xlsx"'}
    return XlsxResponse(await to_thread.run_sync(_write_workbook, sheet), headers=headers)
