"""Expenses, and the repetition of the monthly ones."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.clock import get_today
from ourela.core.database import open_transaction
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.money import check_decimal_places
from ourela.core.records import calculate_request_digest, find_repeated_create
from ourela.core.versions import advance_version
from ourela.expenses.models import Expense
from ourela.expenses.schemas import ExpenseCreate, ExpenseResponse, ExpenseUpdate
from ourela.members.models import Member
from ourela.uploads.service import get_own_upload
from ourela.uploads.urls import build_upload_url

COPIED_FIELDS = {
    "member_id",
    "amount",
    "currency",
    "description",
    "category",
    "series_id",
    "repeat_day",
}


def _schedule_next_month(expense: Expense) -> None:
    expense.next_on = expense.spent_on + relativedelta(months=1, day=expense.repeat_day)


def _add_due_months(session: AsyncSession, expense: Expense, today: date) -> None:
    while expense.next_on and expense.next_on <= today:
        copy = Expense(**expense.model_dump(include=COPIED_FIELDS), spent_on=expense.next_on)
        _schedule_next_month(copy)
        session.add(copy)
        # An editor that is open on `expense` no longer changes the following months.
        expense.next_on, expense.version = None, expense.version + 1
        expense = copy


async def _list_other_dates(session: AsyncSession, expense: Expense) -> list[date]:
    """The dates of the other rows of the series of `expense`."""
    if expense.series_id is None:
        return []
    statement = select(col(Expense.spent_on)).filter_by(series_id=expense.series_id)
    return list(await session.exec(statement.where(Expense.id != expense.id)))


async def _check_values(
    session: AsyncSession, caller: Caller, currency: str, body: ExpenseCreate | ExpenseUpdate
) -> None:
    check_decimal_places(body.amount, currency, field="amount")
    caller.check_not_future(body.spent_on, field="spentOn")
    if body.receipt_id:
        await get_own_upload(
            session, member_id=caller.id, upload_id=body.receipt_id, require_image=True
        )


async def _check_series(session: AsyncSession, expense: Expense, body: ExpenseUpdate) -> None:
    """Keeps a series to one row in each month."""
    other_dates = await _list_other_dates(session, expense)
    is_moved = body.spent_on and body.spent_on.replace(day=1) != expense.spent_on.replace(day=1)
    if other_dates and is_moved:
        message = _("A monthly expense stays in its month. Choose another day of it.")
        raise RuleError("invalid", message, field="spentOn", spent_on=body.spent_on)
    if body.is_monthly and any(other_date > expense.spent_on for other_date in other_dates):
        message = _("This expense has a later month. Open that one to make it repeat.")
        raise RuleError("has_later_month", message, expense_id=expense.id)


def _set_repetition(session: AsyncSession, expense: Expense, is_monthly: bool, today: date) -> None:
    expense.next_on = None
    if is_monthly:
        expense.series_id = expense.series_id or expense.id
        expense.repeat_day = expense.repeat_day or expense.spent_on.day
        _schedule_next_month(expense)
        _add_due_months(session, expense, today)


async def create_expense(session: AsyncSession, caller: Caller, body: ExpenseCreate) -> Expense:
    digest = calculate_request_digest(body)
    if existing := await find_repeated_create(
        session, Expense, member_id=caller.id, record_id=body.id, request_digest=digest
    ):
        return existing
    await _check_values(session, caller, caller.currency, body)
    expense = Expense(
        **body.model_dump(by_alias=False, exclude={"is_monthly"}),
        member_id=caller.id,
        currency=caller.currency,
        request_digest=digest,
    )
    session.add(expense)
    _set_repetition(session, expense, body.is_monthly, caller.today)
    return expense


async def update_expense(
    session: AsyncSession, caller: Caller, expense: Expense, body: ExpenseUpdate
) -> None:
    """Apply `body` to the locked `expense`."""
    advance_version(expense, body)
    await _check_values(session, caller, expense.currency, body)
    await _check_series(session, expense, body)
    if body.spent_on not in (None, expense.spent_on):
        expense.repeat_day = None
    changes = body.get_changes()
    is_monthly = changes.pop("is_monthly", expense.next_on is not None)
    if not is_monthly and not await _list_other_dates(session, expense):
        expense.series_id = None
    _set_repetition(session, expense.sqlmodel_update(changes), is_monthly, caller.today)


async def build_expense_response(session: AsyncSession, expense: Expense) -> ExpenseResponse:
    other_dates = await _list_other_dates(session, expense)
    return ExpenseResponse(
        **expense.model_dump(),
        receipt_url=build_upload_url(expense.receipt_id),
        is_monthly=expense.next_on is not None,
        has_later_month=any(other_date > expense.spent_on for other_date in other_dates),
    )


async def repeat_monthly_expenses() -> None:
    # No time zone is more than a day ahead of UTC.
    statement = (
        select(Expense, Member.time_zone)
        .join(Member)
        .where(col(Expense.next_on) <= get_today("UTC") + timedelta(days=1))
        .with_for_update(of=Expense, skip_locked=True)
    )
    async with open_transaction() as session:
        for expense, time_zone in await session.exec(statement):
            _add_due_months(session, expense, get_today(time_zone))
