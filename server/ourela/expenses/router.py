from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from ourela.auth.dependencies import OrdersCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.core.records import get_own_record
from ourela.expenses import service
from ourela.expenses.models import Expense
from ourela.expenses.schemas import ExpenseCreate, ExpenseResponse, ExpenseUpdate

router = APIRouter(prefix="/expenses", tags=["expenses"])


async def _lock_expense(session: WriteSession, caller: OrdersCaller, expense_id: UUID) -> Expense:
    return await get_own_record(
        session, Expense, member_id=caller.id, record_id=expense_id, for_update=True
    )


LockedExpense = Annotated[Expense, Depends(_lock_expense)]


@router.post("", status_code=201)
async def create_expense(
    session: WriteSession, caller: OrdersCaller, body: ExpenseCreate
) -> ExpenseResponse:
    expense = await service.create_expense(session, caller, body)
    return await service.build_expense_response(session, expense)


@router.get("/{expense_id}")
async def get_expense(
    session: ReadSession, caller: OrdersCaller, expense_id: UUID
) -> ExpenseResponse:
    expense = await get_own_record(session, Expense, member_id=caller.id, record_id=expense_id)
    return await service.build_expense_response(session, expense)


@router.patch("/{expense_id}")
async def update_expense(
    session: WriteSession, caller: OrdersCaller, expense: LockedExpense, body: ExpenseUpdate
) -> ExpenseResponse:
    await service.update_expense(session, caller, expense, body)
    return await service.build_expense_response(session, expense)


@router.delete("/{expense_id}", status_code=204)
async def delete_expense(session: WriteSession, expense: LockedExpense) -> None:
    """Deleting the latest month of a monthly expense also ends it."""
    await session.delete(expense)
