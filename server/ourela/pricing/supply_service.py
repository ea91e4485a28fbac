"""Supply writes. Each records the price history and reprices the products that it affects."""

from collections.abc import Sequence
from uuid import UUID

from babel.lists import format_list
from sqlmodel import col, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.i18n import _, get_locale, ngettext
from ourela.core.records import calculate_request_digest, find_repeated_create, get_own_record
from ourela.core.versions import check_version
from ourela.pricing.locking import lock_pricing
from ourela.pricing.products.models import Product, ProductSupply
from ourela.pricing.products.repricing import BATCH_SIZE, reprice_dependents
from ourela.pricing.supplies.changes import (
    PURCHASE_FIELDS,
    SupplyChange,
    apply_change,
    build_creation,
    resolve_values,
)
from ourela.pricing.supplies.models import Supply, SupplyPrice
from ourela.pricing.supplies.names import build_name_key, index_spellings, resolve_spelling
from ourela.pricing.supplies.schemas import SupplyCreate, SupplyUpdate, SupplyValues

MAX_NAMED_PRODUCTS = 5


async def _record_purchases(session: AsyncSession, supplies: Sequence[Supply]) -> None:
    history = [
        {"supply_id": supply.id, "created_at": supply.updated_at}
        | {name: getattr(supply, name) for name in PURCHASE_FIELDS}
        for supply in supplies
    ]
    if history:
        await session.exec(insert(SupplyPrice), params=history)


async def save_changes(session: AsyncSession, changes: Sequence[SupplyChange]) -> None:
    """The caller holds `lock_pricing`."""
    for start in range(0, len(changes), BATCH_SIZE):
        batch = changes[start : start + BATCH_SIZE]
        for change in batch:
            apply_change(change)
            session.add(change.supply)
        await session.flush()
        await _record_purchases(session, [item.supply for item in batch if item.is_new_purchase])
    await reprice_dependents(
        session, [item.supply.id for item in changes if item.previous and item.is_new_purchase]
    )


async def _save_form(session: AsyncSession, change: SupplyChange) -> None:
    supply, values = change.supply, change.values
    is_sibling = (Supply.member_id == supply.member_id, Supply.id != supply.id)
    same_name = select(Supply.name).where(
        *is_sibling, Supply.name_key == build_name_key(values.name)
    )
    if existing_name := (await session.exec(same_name)).first():
        message = _(
            "You already have a supply called {existing_name}.", existing_name=existing_name
        )
        raise RuleError("name_taken", message, field="name", supply_id=supply.id)
    categories = await session.exec(select(Supply.category).where(*is_sibling).distinct())
    values.category = resolve_spelling(values.category, index_spellings(categories))
    await save_changes(session, [change])


async def _list_product_names(session: AsyncSession, supply_id: UUID) -> list[str]:
    statement = (
        select(Product.name)
        .join(ProductSupply)
        .where(ProductSupply.supply_id == supply_id)
        .order_by(col(Product.search_text))
    )
    return list(await session.exec(statement))


async def _lock_supply(session: AsyncSession, member_id: UUID, supply_id: UUID) -> Supply:
    await lock_pricing(session, member_id)
    return await get_own_record(
        session, Supply, member_id=member_id, record_id=supply_id, for_update=True
    )


async def create_supply(session: AsyncSession, *, member_id: UUID, body: SupplyCreate) -> None:
    await lock_pricing(session, member_id)
    digest = calculate_request_digest(body)
    if await find_repeated_create(
        session, Supply, member_id=member_id, record_id=body.id, request_digest=digest
    ):
        return
    change = build_creation(member_id, body)
    change.supply.id, change.supply.request_digest = body.id, digest
    await _save_form(session, change)


async def update_supply(
    session: AsyncSession, *, member_id: UUID, supply_id: UUID, body: SupplyUpdate
) -> None:
    supply = await _lock_supply(session, member_id, supply_id)
    check_version(supply, body)
    is_in_use = bool(await _list_product_names(session, supply_id))
    previous = SupplyValues.model_validate(supply)
    values = resolve_values(previous, body, is_in_use=is_in_use)
    await _save_form(session, SupplyChange(supply, previous, values))


async def delete_supply(session: AsyncSession, *, member_id: UUID, supply_id: UUID) -> None:
    supply = await _lock_supply(session, member_id, supply_id)
    if names := await _list_product_names(session, supply_id):
        labels = names[:MAX_NAMED_PRODUCTS]
        if len(names) > len(labels):
            labels.append(_("{count} more", count=len(names) - len(labels)))
        message = ngettext(
            "{supply} is used in {products}. Remove it from that product first.",
            "{supply} is used in {products}. Remove it from those products first.",
            len(names),
            supply=supply.name,
            products=format_list(labels, locale=get_locale()),
        )
        raise RuleError("supply_in_use", message, supply_id=supply_id, product_count=len(names))
    await session.delete(supply)
