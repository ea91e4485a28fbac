"""A purchase raises stock, records an expense and sets the supply's price. Undo reverses each."""

from decimal import Decimal
from fractions import Fraction
from uuid import UUID

from sqlmodel import col, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.errors import NotFoundError
from ourela.core.money import round_money
from ourela.core.records import (
    calculate_request_digest,
    delete_record,
    find_repeated_create,
    get_own_record,
)
from ourela.expenses.models import Expense, ExpenseCategory
from ourela.expenses.schemas import ExpenseCreate
from ourela.expenses.service import create_expense
from ourela.pricing.amounts import check_amounts
from ourela.pricing.locking import lock_pricing
from ourela.pricing.movements.models import MovementKind
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.schemas import SupplyUpdate
from ourela.pricing.supply_service import update_supply
from ourela.purchasing.models import Purchase
from ourela.purchasing.schemas import PurchaseCreate
from ourela.stock.ledger import add_movement, reverse_movements


def _calculate_pack(supply: Supply, body: PurchaseCreate, currency: str) -> tuple[Decimal, Decimal]:
    pack_count = Fraction(body.qty) / Fraction(supply.purchase_qty)
    pack_price = round_money(Fraction(body.price) / pack_count, currency)
    if pack_count.denominator == 1 and pack_price:
        return supply.purchase_qty, pack_price
    return body.qty, body.price


async def _find_next_purchase(session: AsyncSession, purchase: Purchase) -> Purchase | None:
    sort_columns = col(Purchase.purchased_on), col(Purchase.created_at)
    statement = (
        select(Purchase)
        .filter_by(supply_id=purchase.supply_id, is_undone=False)
        .where(tuple_(*sort_columns) > (purchase.purchased_on, purchase.created_at))
        .order_by(*sort_columns)
    )
    return (await session.exec(statement.limit(1))).first()


async def _set_price(session: AsyncSession, supply: Supply, qty: Decimal, price: Decimal) -> None:
    body = SupplyUpdate(purchase_qty=qty, purchase_price=price)
    await update_supply(session, member_id=supply.member_id, supply_id=supply.id, body=body)


async def _apply_price(session: AsyncSession, supply: Supply, purchase: Purchase) -> None:
    """A backdated `purchase` only becomes the price that undoing the next one restores."""
    later = await _find_next_purchase(session, purchase)
    if later is None:
        await _set_price(session, supply, purchase.pack_qty, purchase.pack_price)
    elif later.unit == purchase.unit:
        purchase.previous_qty, purchase.previous_price = later.previous_qty, later.previous_price
        later.previous_qty, later.previous_price = purchase.pack_qty, purchase.pack_price


async def _restore_price(session: AsyncSession, supply: Supply, purchase: Purchase) -> None:
    """A price that the member has edited since `purchase` stays."""
    pack = purchase.unit, purchase.pack_qty, purchase.pack_price
    if later := await _find_next_purchase(session, purchase):
        if (later.unit, later.previous_qty, later.previous_price) == pack:
            later.previous_qty = purchase.previous_qty
            later.previous_price = purchase.previous_price
    elif (supply.unit, supply.purchase_qty, supply.purchase_price) == pack:
        await _set_price(session, supply, purchase.previous_qty, purchase.previous_price)


async def record_purchase(
    session: AsyncSession, caller: Caller, supply_id: UUID, body: PurchaseCreate
) -> None:
    await lock_pricing(session, caller.id)
    supply = await get_own_record(session, Supply, member_id=caller.id, record_id=supply_id)
    digest = f"{supply_id} {calculate_request_digest(body)}"
    if await find_repeated_create(
        session, Purchase, member_id=caller.id, record_id=body.id, request_digest=digest
    ):
        return
    await check_amounts(session, caller.id, body, ["price"])
    purchased_on = body.purchased_on or caller.today
    caller.check_not_future(purchased_on, field="purchasedOn")

    expense = ExpenseCreate(
        spent_on=purchased_on,
        amount=body.price,
        description=supply.name,
        category=ExpenseCategory.SUPPLIES,
    )
    await create_expense(session, caller, expense)
    pack_qty, pack_price = _calculate_pack(supply, body, caller.currency)
    purchase = Purchase(
        id=body.id,
        member_id=caller.id,
        supply_id=supply_id,
        expense_id=expense.id,
        purchased_on=purchased_on,
        unit=supply.unit,
        qty=body.qty,
        price=body.price,
        pack_qty=pack_qty,
        pack_price=pack_price,
        previous_qty=supply.purchase_qty,
        previous_price=supply.purchase_price,
        request_digest=digest,
    )
    add_movement(session, supply, MovementKind.PURCHASE, body.qty, source_id=purchase.id)
    await _apply_price(session, supply, purchase)
    session.add(purchase)


async def undo_purchase(
    session: AsyncSession, *, member_id: UUID, supply_id: UUID, purchase_id: UUID
) -> None:
    await lock_pricing(session, member_id)
    purchase = await get_own_record(session, Purchase, member_id=member_id, record_id=purchase_id)
    if purchase.supply_id != supply_id:
        raise NotFoundError(purchase_id=purchase_id, supply_id=supply_id)
    if purchase.is_undone:
        return
    purchase.is_undone = True
    await reverse_movements(session, purchase.id, Fraction(1))
    await _restore_price(session, await session.get_one(Supply, supply_id), purchase)
    if purchase.expense_id:
        await delete_record(session, Expense, purchase.expense_id)
