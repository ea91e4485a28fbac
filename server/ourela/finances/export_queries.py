"""The workbook for an accountant."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import String, case, cast
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.i18n import _
from ourela.core.reads import select_columns
from ourela.expenses.models import CATEGORY_NAMES, Expense
from ourela.finances.queries import Period, list_month_totals
from ourela.orders.models import BALANCE, METHOD_NAMES, Order, Payment
from ourela.orders.status import STATUS_NAMES
from ourela.spreadsheets.writing import DATE_FORMAT, MONEY_FORMAT, Column, Sheet


def _translate_values(column: Any, names: Mapping[Any, str]) -> Any:
    texts = {str(value): str(name) for value, name in names.items()}
    return case(texts, value=cast(column, String))


def _build_money_column(key: str, heading: str) -> Column:
    return Column(key, heading, 14, MONEY_FORMAT)


async def _build_summary(session: AsyncSession, member_id: UUID, period: Period) -> Sheet:
    columns = [
        Column("month", _("Month"), 12, "yyyy-mm"),
        Column("currency", _("Currency"), 10),
        _build_money_column("received_amount", _("Received")),
        _build_money_column("tax_amount", _("Tax collected")),
        _build_money_column("expense_amount", _("Spent")),
        _build_money_column("net_amount", _("Left after costs")),
    ]
    rows = [
        [getattr(totals, column.key) for column in columns]
        for totals in await list_month_totals(session, member_id, period)
    ]
    return Sheet(_("Summary"), columns, rows)


async def _build_sheet(
    session: AsyncSession, title: str, cells: list[tuple[Any, Column]], *conditions: Any
) -> Sheet:
    """`cells` pairs an SQL expression with its column. The first two give the order."""
    expressions = [expression for expression, _column in cells]
    statement = select_columns(*expressions).where(*conditions).order_by(*expressions[:2])
    rows = (await session.exec(statement)).all()
    return Sheet(title, [column for _expression, column in cells], rows)


async def _build_orders(session: AsyncSession, member_id: UUID, period: Period) -> Sheet:
    cells: list[tuple[Any, Column]] = [
        (Order.due_date, Column("due_date", _("Due date"), 12, DATE_FORMAT)),
        (Order.number, Column("number", _("Order"), 9)),
        (Order.client_name, Column("client", _("Client"), 30)),
        (_translate_values(Order.status, STATUS_NAMES), Column("status", _("Status"), 16)),
        (Order.currency, Column("currency", _("Currency"), 10)),
        (Order.subtotal, _build_money_column("subtotal", _("Subtotal"))),
        (Order.discount, _build_money_column("discount", _("Discount"))),
        (Order.shipping, _build_money_column("shipping", _("Shipping"))),
        (Order.tax, _build_money_column("tax", _("Tax"))),
        (Order.total, _build_money_column("total", _("Total"))),
        (Order.paid, _build_money_column("paid", _("Paid"))),
        (BALANCE, _build_money_column("balance", _("Balance"))),
    ]
    is_due = col(Order.due_date).between(period.start, period.end)
    return await _build_sheet(session, _("Orders"), cells, Order.member_id == member_id, is_due)


async def _build_payments(session: AsyncSession, member_id: UUID, period: Period) -> Sheet:
    cells: list[tuple[Any, Column]] = [
        (Payment.paid_on, Column("paid_on", _("Date"), 12, DATE_FORMAT)),
        (Order.number, Column("number", _("Order"), 9)),
        (Order.client_name, Column("client", _("Client"), 30)),
        (_translate_values(Payment.method, METHOD_NAMES), Column("method", _("Method"), 14)),
        (Payment.currency, Column("currency", _("Currency"), 10)),
        (Payment.amount, _build_money_column("amount", _("Amount"))),
        (Payment.tax_amount, _build_money_column("tax", _("Tax collected"))),
        (Payment.note, Column("note", _("Note"), 36)),
    ]
    return await _build_sheet(
        session,
        _("Payments"),
        cells,
        Payment.member_id == member_id,
        Payment.order_id == Order.id,
        col(Payment.paid_on).between(period.start, period.end),
        col(Payment.voided_at).is_(None),
    )


async def _build_expenses(session: AsyncSession, member_id: UUID, period: Period) -> Sheet:
    category = _translate_values(Expense.category, CATEGORY_NAMES)
    cells: list[tuple[Any, Column]] = [
        (Expense.spent_on, Column("spent_on", _("Date"), 12, DATE_FORMAT)),
        (Expense.description, Column("description", _("Description"), 36)),
        (category, Column("category", _("Category"), 24)),
        (Expense.currency, Column("currency", _("Currency"), 10)),
        (Expense.amount, _build_money_column("amount", _("Amount"))),
    ]
    is_spent = col(Expense.spent_on).between(period.start, period.end)
    return await _build_sheet(
        session, _("Expenses"), cells, Expense.member_id == member_id, is_spent
    )


async def build_sheets(session: AsyncSession, member_id: UUID, period: Period) -> list[Sheet]:
    builders = (_build_summary, _build_orders, _build_payments, _build_expenses)
    return [await build_sheet(session, member_id, period) for build_sheet in builders]
