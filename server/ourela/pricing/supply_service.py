"""Supply writes. Each records the price history and reprices the products that it affects."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlmodel import col, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_day_start
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.records import (
    calculate_request_digest,
    find_repeated_create,
    get_own_record,
    update_rows,
)
from ourela.core.versions import check_version
from ourela.members.models import Member
from ourela.pricing.amounts import check_amounts
from ourela.pricing.locking import lock_pricing
from ourela.pricing.movements.supply_changes import insert_counts, record_stock_changes
from ourela.pricing.products.models import Product, ProductSupply
from ourela.pricing.products.repricing import reprice_dependents
from ourela.pricing.supplies.changes import (
    StoredSupply,
    SupplyChange,
    build_change,
    build_columns,
    is_same_purchase,
    resolve_values,
)
from ourela.pricing.supplies.history import (
    record_purchases,
    remove_entries_since,
    update_trends,
)
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.names import (
    build_name_key,
    index_spellings,
    reject_deletion_in_use,
    resolve_spelling,
)
from ourela.pricing.supplies.schemas import SupplyCreate, SupplyUpdate, SupplyValues

BATCH_SIZE = 500


def _build_update(change: SupplyChange) -> dict[str, object]:
    supply = change.supply
    return build_columns(change.values) | {
        "id": supply.id,
        "version": supply.version + 1,
        "price_change_pct": supply.price_change_pct,
        "price_changed_at": supply.price_changed_at,
    }


async def save_changes(
    session: AsyncSession, member_id: UUID, changes: Sequence[SupplyChange]
) -> None:
    """The caller holds the member's `lock_pricing`."""
    changes = [change for change in changes if vars(change.values) != vars(change.previous)]
    day_start = get_day_start((await session.get_one(Member, member_id)).time_zone)
    repriced_ids = []
    for start in range(0, len(changes), BATCH_SIZE):
        batch = changes[start : start + BATCH_SIZE]
        purchases = [item for item in batch if not is_same_purchase(item.previous, item.values)]
        supply_ids = [change.supply.id for change in purchases]
        remaining_entries = await remove_entries_since(session, supply_ids, day_start)
        recorded_ids = update_trends(purchases, remaining_entries)
        await record_stock_changes(session, member_id, batch)
        await update_rows(session, Supply, [_build_update(change) for change in batch])
        await record_purchases(session, recorded_ids)
        repriced_ids += supply_ids
    if repriced_ids:
        await reprice_dependents(session, member_id, repriced_ids)


async def insert_supplies(
    session: AsyncSession, member_id: UUID, supplies: Sequence[SupplyValues]
) -> list[UUID]:
    """Store many new supplies without building their table models, which is slow."""
    supply_ids = [uuid4() for _values in supplies]
    for start in range(0, len(supplies), BATCH_SIZE):
        batch = slice(start, start + BATCH_SIZE)
        rows = [
            build_columns(values) | {"id": supply_id, "member_id": member_id}
            for supply_id, values in zip(supply_ids[batch], supplies[batch], strict=True)
        ]
        await session.exec(insert(Supply).execution_options(render_nulls=True), params=rows)
        await record_purchases(session, supply_ids[batch])
    counts = {
        supply_id: values.on_hand
        for supply_id, values in zip(supply_ids, supplies, strict=True)
        if values.on_hand is not None
    }
    await insert_counts(session, member_id, counts)
    return supply_ids


async def _resolve_names(
    session: AsyncSession, member_id: UUID, supply_id: UUID, values: SupplyValues
) -> None:
    """Refuse a name that is taken, and give the category its existing spelling."""
    is_sibling = (Supply.member_id == member_id, Supply.id != supply_id)
    same_name = select(Supply.name).where(
        *is_sibling, Supply.name_key == build_name_key(values.name)
    )
    if existing_name := (await session.exec(same_name)).first():
        message = _(
            "You already have a supply called {existing_name}.", existing_name=existing_name
        )
        raise RuleError("name_taken", message, field="name", supply_id=supply_id)
    categories = await session.exec(select(Supply.category).where(*is_sibling).distinct())
    values.category = resolve_spelling(values.category, index_spellings(categories))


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
    await check_amounts(session, member_id, body, ["purchase_price"])
    values = resolve_values(None, body)
    await _resolve_names(session, member_id, body.id, values)
    session.add(
        Supply(id=body.id, member_id=member_id, request_digest=digest, **build_columns(values))
    )
    await session.flush()
    await record_purchases(session, [body.id])


async def update_supply(
    session: AsyncSession, *, member_id: UUID, supply_id: UUID, body: SupplyUpdate
) -> None:
    supply = await _lock_supply(session, member_id, supply_id)
    check_version(supply, body)
    await check_amounts(session, member_id, body, ["purchase_price"])
    is_in_use = bool(await _list_product_names(session, supply_id))
    change = build_change(StoredSupply.model_validate(supply), body, is_in_use=is_in_use)
    await _resolve_names(session, member_id, supply_id, change.values)
    await save_changes(session, member_id, [change])
    await session.refresh(supply)


async def delete_supply(session: AsyncSession, *, member_id: UUID, supply_id: UUID) -> None:
    supply = await _lock_supply(session, member_id, supply_id)
    reject_deletion_in_use(
        "supply_in_use", supply.name, await _list_product_names(session, supply_id)
    )
    await session.delete(supply)
