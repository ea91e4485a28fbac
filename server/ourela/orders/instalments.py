"""An order's instalments. Callers lock the order first.

Their unpaid amounts always add up to the order's balance, and the earliest are paid first.
"""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.errors import NotFoundError, RuleError
from ourela.core.i18n import _
from ourela.core.money import check_decimal_places, format_money, get_decimal_places
from ourela.core.records import load_records
from ourela.orders.models import Instalment, Order
from ourela.orders.schemas import InstalmentPlan, InstalmentUpdate


async def load_instalments(session: AsyncSession, order: Order) -> list[Instalment]:
    order_by = ("due_on", "position")
    return await load_records(session, Instalment, order_by=order_by, order_id=order.id)


def split_amount(amount: Decimal, count: int, currency: str) -> list[Decimal]:
    """Split `amount` in the smallest unit of `currency`. The first parts take the remainder."""
    unit = Decimal(1).scaleb(-get_decimal_places(currency))
    quotient, remainder = divmod(int(amount / unit), count)
    return [(quotient + (index < remainder)) * unit for index in range(count)]


def _sum_amounts(instalments: Sequence[Instalment]) -> Decimal:
    return sum((instalment.amount for instalment in instalments), Decimal(0))


def _allocate_payments(instalments: Sequence[Instalment], balance: Decimal) -> None:
    """Set each `paid`, earliest first, so that `balance` stays unpaid."""
    unallocated = _sum_amounts(instalments) - balance
    for instalment in sorted(instalments, key=lambda item: (item.due_on, item.position)):
        instalment.paid = min(instalment.amount, unallocated)
        unallocated -= instalment.paid


def _change_unpaid_amount(instalments: Sequence[Instalment], difference: Decimal) -> None:
    """Add a positive `difference` to the last one. Take a negative one from the last backwards."""
    for instalment in reversed(instalments):
        change = max(difference, -instalment.unpaid)
        instalment.amount += change
        difference -= change


async def _delete_empty(session: AsyncSession, instalments: Sequence[Instalment]) -> None:
    for instalment in instalments:
        if not instalment.amount:
            await session.delete(instalment)


async def delete_instalments(session: AsyncSession, order: Order) -> None:
    await session.exec(delete(Instalment).filter_by(order_id=order.id))


async def plan_instalments(
    session: AsyncSession, caller: Caller, order: Order, plan: InstalmentPlan
) -> None:
    """Replace the instalments with the unpaid deposit, if any, and `plan.count` monthly ones."""
    amounts = split_amount(order.balance - order.unpaid_deposit, plan.count, order.currency)
    if not all(amounts):
        raise RuleError(
            "balance_too_small",
            _("There isn’t enough left to pay for {count} instalments.", count=plan.count),
            field="count",
            balance=order.balance,
            count=plan.count,
        )
    await delete_instalments(session, order)

    def add_instalment(position: int, due_on: date, amount: Decimal) -> None:
        session.add(
            Instalment(
                member_id=order.member_id,
                order_id=order.id,
                position=position,
                due_on=due_on,
                amount=amount,
                is_deposit=position == 0,
            )
        )

    if order.unpaid_deposit:
        add_instalment(0, min(caller.today, plan.first_due_on), order.unpaid_deposit)
    for index, amount in enumerate(amounts):
        add_instalment(index + 1, plan.first_due_on + relativedelta(months=index), amount)


def _check_amount(
    caller: Caller, order: Order, instalment: Instalment, amount: Decimal, *, is_last_unpaid: bool
) -> None:
    check_decimal_places(amount, order.currency, field="amount")
    maximum = instalment.paid + order.balance
    if not instalment.unpaid:
        message = _("This instalment is paid, so its amount can’t change.")
    elif is_last_unpaid:
        message = _("This is the only unpaid instalment, so it has to cover what is left to pay.")
    elif amount < instalment.paid:
        paid = format_money(instalment.paid, order.currency, caller.locale)
        message = _("It can’t be less than the {paid} already paid.", paid=paid)
    elif amount > maximum:
        limit = format_money(maximum, order.currency, caller.locale)
        message = _("It can’t be more than {limit}.", limit=limit)
    else:
        return
    raise RuleError("invalid", message, field="amount", amount=amount, instalment_id=instalment.id)


async def update_instalment(
    session: AsyncSession, caller: Caller, order: Order, instalment_id: UUID, body: InstalmentUpdate
) -> None:
    """Apply `body`. The other unpaid instalments make up the difference in amount."""
    instalments = await load_instalments(session, order)
    edited = next((item for item in instalments if item.id == instalment_id), None)
    if edited is None:
        raise NotFoundError(instalment_id=instalment_id, order_id=order.id)
    if body.amount not in (None, edited.amount):
        others = [item for item in instalments if item.unpaid and item is not edited]
        _check_amount(caller, order, edited, body.amount, is_last_unpaid=not others)
        _change_unpaid_amount(others, edited.amount - body.amount)
    edited.sqlmodel_update(body.get_changes())
    _allocate_payments(instalments, order.balance)
    await _delete_empty(session, instalments)


async def sync_with_total(session: AsyncSession, order: Order) -> None:
    """Resize the instalments after an edit of `order`."""
    instalments = await load_instalments(session, order)
    _change_unpaid_amount(instalments, order.balance - sum(item.unpaid for item in instalments))
    await _delete_empty(session, instalments)


async def sync_with_payments(session: AsyncSession, order: Order) -> None:
    """Reallocate `paid` after a payment, a refund or a void."""
    instalments = await load_instalments(session, order)
    if instalments:
        # A payment from before the plan was voided or refunded, so that amount is due first.
        instalments[0].amount += max(order.balance - _sum_amounts(instalments), Decimal(0))
        _allocate_payments(instalments, order.balance)
