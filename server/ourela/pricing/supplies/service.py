"""Supply writes. Each records the price history and reprices the products that it affects."""

from collections.abc import Iterable
from uuid import UUID

from babel.lists import format_list
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.records import calculate_request_digest, find_repeated_create, get_own_record
from ourela.pricing.products.models import Product, ProductSupply
from ourela.pricing.products.repricing import lock_pricing, reprice_products
from ourela.pricing.supplies.changes import (
    EDITABLE_FIELDS,
    PURCHASE_FIELDS,
    SupplyChange,
    build_change,
)
from ourela.pricing.supplies.models import Supply, SupplyPrice
from ourela.pricing.supplies.names import index_spellings, resolve_spelling
from ourela.pricing.supplies.schemas import SupplyCreate, SupplyUpdate

MAX_NAMED_PRODUCTS = 5

_INSERT = insert(Supply)
_UPSERT = _INSERT.on_conflict_do_update(
    index_elements=["id"],
    set_={column.name: column for column in _INSERT.excluded if column.name != "id"},
)


async def save_changes(session: AsyncSession, changes: Iterable[SupplyChange]) -> None:
    """Store `changes` with a constant number of statements. The caller holds `lock_pricing`."""
    effective = [change for change in changes if change.affects(EDITABLE_FIELDS)]
    repriced = [change for change in effective if change.affects(PURCHASE_FIELDS)]
    connection = await session.connection()
    if effective:
        await connection.execute(_UPSERT, [change.current for change in effective])
    if repriced:
        history = [
            {"supply_id": change.current["id"], "created_at": change.current["updated_at"]}
            | {name: change.current[name] for name in PURCHASE_FIELDS}
            for change in repriced
        ]
        await connection.execute(insert(SupplyPrice), history)
    if supply_ids := [change.current["id"] for change in repriced if change.previous]:
        await reprice_products(session, supply_ids)


async def _save_form(session: AsyncSession, change: SupplyChange) -> None:
    supply = change.current
    is_sibling = (Supply.member_id == supply["member_id"], Supply.id != supply["id"])
    statement = select(Supply.name).where(*is_sibling, Supply.name_key == supply["name_key"])
    if existing_name := (await session.exec(statement)).first():
        message = f"You already have a supply called {existing_name}."
        raise RuleError("name_taken", message, field="name", supply_id=supply["id"])
    categories = await session.exec(select(Supply.category).where(*is_sibling).distinct())
    supply["category"] = resolve_spelling(supply["category"], index_spellings(categories))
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
    values = dict(body) | {"request_digest": digest}
    change = build_change(None, values, member_id=member_id, is_in_use=False)
    await _save_form(session, change)


async def update_supply(
    session: AsyncSession, *, member_id: UUID, supply_id: UUID, body: SupplyUpdate
) -> None:
    supply = await _lock_supply(session, member_id, supply_id)
    is_in_use = bool(await _list_product_names(session, supply_id))
    change = build_change(
        supply.model_dump(), body.get_changes(), member_id=member_id, is_in_use=is_in_use
    )
    await _save_form(session, change)


async def delete_supply(session: AsyncSession, *, member_id: UUID, supply_id: UUID) -> None:
    supply = await _lock_supply(session, member_id, supply_id)
    if names := await _list_product_names(session, supply_id):
        listed = names[:MAX_NAMED_PRODUCTS]
        if len(names) > len(listed):
            listed.append(f"{len(names) - len(listed):,} more")
        products = "that product" if len(names) == 1 else "those products"
        message = (
            f"{supply.name} is used in {format_list(listed, locale='en_GB')}. "
            f"Remove it from {products} first."
        )
        raise RuleError("supply_in_use", message, supply_id=supply_id, product_count=len(names))
    await session.delete(supply)
