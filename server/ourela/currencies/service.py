"""Changing a member's currency. Quotes, orders and payments keep their own."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Numeric, literal
from sqlmodel import SQLModel, col, func, select, true, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.events import queue_reauthentication
from ourela.core.i18n import _
from ourela.core.money import get_decimal_places
from ourela.core.schemas import MONEY_LIMIT
from ourela.core.versions import StaleError, VersionedRecord
from ourela.currencies.schemas import CurrencyChange
from ourela.members.models import Member
from ourela.pricing.locking import lock_pricing
from ourela.pricing.products import defaults
from ourela.pricing.products import service as products
from ourela.pricing.products.models import PricingDefaults, Product
from ourela.pricing.products.repricing import reprice_products
from ourela.pricing.supplies.models import Supply, SupplyPrice
from ourela.purchasing.models import Purchase

# Every typed amount that is in the member's current currency. A table has a `member_id`, or else a
# `supply_id`.
CONVERTED_COLUMNS: dict[type[SQLModel], tuple[str, ...]] = {
    Supply: ("purchase_price",),
    SupplyPrice: ("purchase_price",),
    Purchase: ("price", "pack_price", "previous_price"),
    Product: products.MONEY_FIELDS,
    PricingDefaults: defaults.MONEY_FIELDS,
}


def _build_owner_condition(model: Any, member_id: UUID) -> ColumnElement[bool]:
    if "member_id" in model.model_fields:
        return col(model.member_id) == member_id
    return col(model.supply_id).in_(select(Supply.id).filter_by(member_id=member_id))


async def _convert_table(
    session: AsyncSession, model: type[SQLModel], member: Member, rate: Decimal
) -> None:
    is_own = _build_owner_condition(model, member.id)
    decimal_places = get_decimal_places(member.currency)
    values: dict[str, Any] = {
        name: func.round(getattr(model, name) * literal(rate, Numeric()), decimal_places)
        for name in CONVERTED_COLUMNS[model]
    }
    largest = (
        await session.exec(select(func.max(func.greatest(*values.values()))).where(is_own))
    ).one()
    if largest is not None and largest >= MONEY_LIMIT:
        message = _("At this rate, an amount would be {limit} or more.", limit=MONEY_LIMIT)
        raise RuleError("amount_too_large", message, field="rate", rate=rate, amount=largest)
    if issubclass(model, VersionedRecord):
        # An editor that is open on another device holds amounts in the previous currency.
        values["version"] = model.version + 1
    await session.exec(update(model).where(is_own).values(values))


async def _set_currency(
    session: AsyncSession, member: Member, currency: str, rate: Decimal
) -> None:
    if currency == member.currency:
        return
    member.currency = currency
    for model in CONVERTED_COLUMNS:
        await _convert_table(session, model, member, rate)
    await reprice_products(session, member.id, true())
    queue_reauthentication(session, [member.id])


async def _lock_member(session: AsyncSession, member_id: UUID) -> Member:
    await lock_pricing(session, member_id)
    return await session.get_one(Member, member_id, populate_existing=True)


async def relabel_currency(session: AsyncSession, member_id: UUID, currency: str) -> None:
    """Keep the numbers, rounded to the decimals of `currency`."""
    await _set_currency(session, await _lock_member(session, member_id), currency, Decimal(1))


async def change_currency(session: AsyncSession, member_id: UUID, body: CurrencyChange) -> None:
    member = await _lock_member(session, member_id)
    if member.currency != body.from_currency:
        raise StaleError(from_currency=body.from_currency, currency=member.currency)
    await _set_currency(session, member, body.to_currency, body.rate)
