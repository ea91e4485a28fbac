"""A member's money by month. Amounts of different currencies are never added together."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import Date, String, Subquery, Uuid, cast, false, literal, null, union_all
from sqlmodel import col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.columns import MONEY
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import CURRENCY, END, MEMBER_ID, START, fetch_all, select_columns
from ourela.expenses.models import Expense
from ourela.finances.schemas import (
    CurrencyMonthTotals,
    Entry,
    MoneyReport,
    MonthTotals,
)
from ourela.orders.models import BALANCE, IS_ACTIVE, Order, Payment
from ourela.pricing.products.defaults_queries import get_defaults

MONTH_COUNT = 12


@dataclass(frozen=True)
class Period:
    """Both days are included."""

    start: date
    end: date

    @classmethod
    def span_months(cls, last_month: date, month_count: int = 1) -> "Period":
        start = last_month + relativedelta(day=1, months=1 - month_count)
        return cls(start, last_month + relativedelta(day=31))


def _build_entries() -> Subquery:
    payments = (
        select_columns(
            Payment.id,
            Payment.member_id,
            Payment.currency,
            literal("payment").label("kind"),
            col(Payment.paid_on).label("day"),
            col(Payment.paid_at).label("recorded_at"),
            Payment.amount,
            col(Payment.tax_amount).label("tax"),
            select(Order.client_name).where(Order.id == Payment.order_id).label("title"),
            Payment.note,
            Payment.order_id,
            cast(null(), String).label("category"),
            false().label("is_monthly"),
        )
    ).where(col(Payment.voided_at).is_(None))
    expenses = select_columns(
        Expense.id,
        Expense.member_id,
        Expense.currency,
        literal("expense"),
        Expense.spent_on,
        Expense.created_at,
        -col(Expense.amount),
        cast(literal(0), MONEY),
        Expense.description,
        cast(null(), String),
        cast(null(), Uuid),
        cast(Expense.category, String),
        col(Expense.series_id).is_not(None),
    )
    return union_all(payments, expenses).subquery("entries")


# Every payment that counts, and every expense. All of a member's figures are sums of these rows.
_ENTRIES = _build_entries().c
_LATEST_FIRST = PageQuery(Entry, [_ENTRIES.day, _ENTRIES.recorded_at, _ENTRIES.id], descending=True)

_IS_OWN_IN_PERIOD = (_ENTRIES.member_id == MEMBER_ID, _ENTRIES.day.between(START, END))

_OWN_ENTRIES = select_columns(*(_ENTRIES[name] for name in Entry.model_fields)).where(
    *_IS_OWN_IN_PERIOD, _ENTRIES.currency == CURRENCY
)
_IS_OWN_ACTIVE = (col(Order.member_id) == MEMBER_ID, IS_ACTIVE)
_OWED = select_columns(func.coalesce(func.sum(BALANCE), 0)).where(
    *_IS_OWN_ACTIVE, col(Order.currency) == CURRENCY
)
_OWED_BY_CURRENCY = (
    select(Order.currency, func.sum(BALANCE))
    .where(*_IS_OWN_ACTIVE)
    .group_by(Order.currency)
    .order_by(Order.currency)
)
SUMMARY = select_columns(
    func.coalesce(func.sum(_ENTRIES.amount - _ENTRIES.tax), 0).label("net_amount"),
    _OWED.label("owed_amount"),
    exists().where(col(Order.member_id) == MEMBER_ID).label("has_sales"),
).where(*_IS_OWN_IN_PERIOD, _ENTRIES.currency == CURRENCY)


async def list_month_totals(
    session: AsyncSession, member_id: UUID, period: Period
) -> list[CurrencyMonthTotals]:
    """One for each month and currency that has an entry in `period`."""
    month = cast(func.date_trunc("month", _ENTRIES.day), Date).label("month")
    amount = func.sum(_ENTRIES.amount)
    keys = (month, _ENTRIES.currency)
    statement = (
        select_columns(
            *keys,
            func.coalesce(amount.filter(_ENTRIES.kind == "payment"), 0).label("received_amount"),
            func.coalesce(-amount.filter(_ENTRIES.kind == "expense"), 0).label("expense_amount"),
            func.sum(_ENTRIES.tax).label("tax_amount"),
        )
        .where(*_IS_OWN_IN_PERIOD)
        .group_by(*keys)
        .order_by(*keys)
    )
    return await fetch_all(
        session, CurrencyMonthTotals, statement, member_id=member_id, **vars(period)
    )


async def get_report(
    session: AsyncSession, caller: Caller, *, month: date, currency: str
) -> MoneyReport:
    """The twelve months end with the current one, unless that would leave `month` out."""
    period = Period.span_months(caller.today, MONTH_COUNT)
    if not period.start <= month <= period.end:
        period = Period.span_months(month, MONTH_COUNT)
    rows = await list_month_totals(session, caller.id, period)
    months = {
        first_day: MonthTotals(month=first_day)
        for first_day in (period.start + relativedelta(months=n) for n in range(MONTH_COUNT))
    } | {row.month: row for row in rows if row.currency == currency}
    defaults = await get_defaults(session, caller.id)
    owed_rows = await session.exec(_OWED_BY_CURRENCY, params={"member_id": caller.id})
    owed_amounts = {code: amount for code, amount in owed_rows if amount}
    return MoneyReport(
        **dict(months[month.replace(day=1)]) | {"currency": currency},
        months=list(months.values()),
        owed_amount=owed_amounts.get(currency, Decimal(0)),
        goal_amount=defaults.monthly_pay if currency == caller.currency else None,
        currencies=list(
            dict.fromkeys(
                [caller.currency, currency, *(row.currency for row in rows), *owed_amounts]
            )
        ),
    )


async def list_entries(
    session: AsyncSession,
    member_id: UUID,
    period: Period,
    currency: str,
    *,
    cursor: str | None,
    limit: int,
) -> Page[Entry]:
    parameters = {"member_id": member_id, "currency": currency, **vars(period)}
    return await _LATEST_FIRST.fetch_page(
        session, _OWN_ENTRIES, cursor=cursor, limit=limit, **parameters
    )
