"""Product writes. Each refreshes the product's stored figures."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.records import calculate_request_digest, find_repeated_create, get_own_record
from ourela.core.search import normalize_search_text
from ourela.core.versions import advance_version
from ourela.pricing.locking import lock_pricing
from ourela.pricing.products import queries
from ourela.pricing.products.models import Product, ProductSupply
from ourela.pricing.products.repricing import reprice_products
from ourela.pricing.products.schemas import (
    DefaultsUpdate,
    ProductCreate,
    ProductLineInput,
    ProductUpdate,
)
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.names import MAX_NAME_LENGTH
from ourela.pricing.supplies.units import is_convertible
from ourela.uploads.service import get_own_upload

COPY_SUFFIX = " (copy)"


async def _replace_lines(
    session: AsyncSession, product: Product, lines: list[ProductLineInput]
) -> None:
    statement = select(Supply).where(
        Supply.member_id == product.member_id,
        col(Supply.id).in_([line.supply_id for line in lines]),
    )
    supplies = {supply.id: supply for supply in await session.exec(statement)}
    await session.exec(delete(ProductSupply).filter_by(product_id=product.id))
    used_ids = set()
    for position, line in enumerate(lines):
        path = f"supplies.{position}"
        supply = supplies.get(line.supply_id)
        if supply is None:
            message = _("This supply no longer exists. Please remove it.")
            raise RuleError("supply_not_found", message, field=f"{path}.supplyId", line=line)
        if supply.id in used_ids:
            message = _("{name} is already in this product.", name=supply.name)
            raise RuleError("supply_repeated", message, field=f"{path}.supplyId", line=line)
        unit = line.unit or supply.unit
        if not is_convertible(unit, supply.unit):
            message = _(
                "{name} is bought in {unit}, so it can’t be used in {other_unit}.",
                name=supply.name,
                unit=supply.unit,
                other_unit=unit,
            )
            raise RuleError("unit_mismatch", message, field=f"{path}.unit", line=line)
        used_ids.add(supply.id)
        session.add(
            ProductSupply(
                product_id=product.id,
                supply_id=supply.id,
                position=position,
                qty=line.qty,
                unit=unit,
            )
        )


async def _save_product(
    session: AsyncSession, product: Product, body: ProductCreate | ProductUpdate
) -> None:
    if body.photo_id:
        await get_own_upload(
            session, member_id=product.member_id, upload_id=body.photo_id, require_image=True
        )
    product.sqlmodel_update(body.get_changes())
    product.search_text = normalize_search_text(product.name)
    product.updated_at = get_now()
    session.add(product)
    if "supplies" in body.model_fields_set:
        await _replace_lines(session, product, body.supplies)
    await reprice_products(session, [product])


async def create_product(session: AsyncSession, *, member_id: UUID, body: ProductCreate) -> Product:
    await lock_pricing(session, member_id)
    digest = calculate_request_digest(body)
    if existing := await find_repeated_create(
        session, Product, member_id=member_id, record_id=body.id, request_digest=digest
    ):
        return existing
    product = Product(id=body.id, member_id=member_id, name=body.name, request_digest=digest)
    await _save_product(session, product, body)
    return product


async def _lock_product(session: AsyncSession, member_id: UUID, product_id: UUID) -> Product:
    await lock_pricing(session, member_id)
    return await get_own_record(
        session, Product, member_id=member_id, record_id=product_id, for_update=True
    )


async def update_product(
    session: AsyncSession, *, member_id: UUID, product_id: UUID, body: ProductUpdate
) -> None:
    product = await _lock_product(session, member_id, product_id)
    advance_version(product, body)
    await _save_product(session, product, body)


async def duplicate_product(
    session: AsyncSession, *, member_id: UUID, product_id: UUID, copy_id: UUID
) -> None:
    await lock_pricing(session, member_id)
    source = await queries.get_product(session, member_id=member_id, product_id=product_id)
    name = source.name[: MAX_NAME_LENGTH - len(COPY_SUFFIX)] + COPY_SUFFIX
    body = ProductCreate.model_validate(dict(source) | {"id": copy_id, "name": name})
    await create_product(session, member_id=member_id, body=body)


async def delete_product(session: AsyncSession, *, member_id: UUID, product_id: UUID) -> None:
    await session.delete(await _lock_product(session, member_id, product_id))


async def update_defaults(session: AsyncSession, member_id: UUID, body: DefaultsUpdate) -> None:
    await lock_pricing(session, member_id)
    defaults = await queries.get_defaults(session, member_id)
    session.add(defaults.sqlmodel_update(body.get_changes()))
