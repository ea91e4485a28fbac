"""Product writes. Each refreshes the product's stored figures."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.records import calculate_request_digest, find_repeated_create, get_own_record
from ourela.core.search import normalize_search_text
from ourela.core.versions import advance_version
from ourela.pricing.amounts import check_amounts
from ourela.pricing.locking import lock_pricing
from ourela.pricing.movements.conversion import convert_movements
from ourela.pricing.movements.models import StockMovement
from ourela.pricing.products import queries
from ourela.pricing.products.defaults import adopt_first_rate
from ourela.pricing.products.lines import replace_components, replace_supplies
from ourela.pricing.products.models import Product, ProductPhoto
from ourela.pricing.products.nesting import list_parent_names
from ourela.pricing.products.repricing import reprice_products
from ourela.pricing.products.schemas import ProductCreate, ProductUpdate
from ourela.pricing.supplies.names import MAX_NAME_LENGTH, format_names, reject_deletion_in_use
from ourela.pricing.supplies.stock_units import check_counted_unit, convert_stock
from ourela.pricing.supplies.units import Unit, is_convertible
from ourela.uploads.photo_lists import list_photos, replace_photos

MONEY_FIELDS = ("hourly_rate", "custom_price", "wholesale_price")


async def _check_batch_unit(session: AsyncSession, product: Product, unit: Unit) -> None:
    if is_convertible(product.batch_unit, unit):
        return
    if names := await list_parent_names(session, product.id):
        message = _(
            "{name} is measured in {unit} in {products}, so it can’t change to {other_unit}.",
            name=product.name,
            unit=product.batch_unit,
            products=format_names(names),
            other_unit=unit,
        )
        raise RuleError("unit_in_use", message, field="batchUnit", unit=unit)


async def _convert_product_stock(session: AsyncSession, product: Product, unit: Unit) -> None:
    if product.on_hand is None or unit == product.batch_unit:
        return
    check_counted_unit(product.name, product.batch_unit, unit, field="batchUnit")
    units = product.batch_unit, unit
    await convert_movements(session, StockMovement.product_id, {product.id: units})
    product.on_hand = convert_stock(product.on_hand, *units)


async def _save_photos(
    session: AsyncSession, product: Product, body: ProductCreate | ProductUpdate
) -> None:
    photo_ids = body.photo_ids
    if "photo_ids" not in body.model_fields_set:
        photos = await list_photos(session, ProductPhoto, product_id=product.id)
        photo_ids = list(filter(None, [body.photo_id, *(photo.id for photo in photos[1:])]))
    await replace_photos(
        session, ProductPhoto, photo_ids, member_id=product.member_id, product_id=product.id
    )
    product.photo_id = next(iter(photo_ids), None)


async def _save_product(
    session: AsyncSession, product: Product, body: ProductCreate | ProductUpdate
) -> None:
    await check_amounts(session, product.member_id, body, MONEY_FIELDS)
    if body.batch_unit:
        await _check_batch_unit(session, product, body.batch_unit)
        await _convert_product_stock(session, product, body.batch_unit)
    product.sqlmodel_update(body.get_changes(), update={"photo_id": product.photo_id})
    if product.batch_unit == Unit.PIECE and product.batch_size % 1:
        message = _("Enter a whole number of pieces.")
        raise RuleError("invalid", message, field="batchSize", batch_size=product.batch_size)
    product.search_text = normalize_search_text(product.name)
    product.updated_at = get_now()
    session.add(product)
    if body.model_fields_set & {"photo_id", "photo_ids"}:
        await _save_photos(session, product, body)
    if "supplies" in body.model_fields_set:
        await replace_supplies(session, product, body.supplies)
    if "components" in body.model_fields_set:
        await replace_components(session, product, body.components)
    if body.hourly_rate:
        await adopt_first_rate(session, product.member_id, body.hourly_rate)
    await reprice_products(session, product.member_id, col(Product.id) == product.id)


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
    suffix = " " + _("(copy)")
    name = source.name[: MAX_NAME_LENGTH - len(suffix)] + suffix
    changes = {"id": copy_id, "name": name, "photo_ids": [photo.id for photo in source.photos]}
    body = ProductCreate.model_validate(dict(source) | changes)
    await create_product(session, member_id=member_id, body=body)


async def delete_product(session: AsyncSession, *, member_id: UUID, product_id: UUID) -> None:
    product = await _lock_product(session, member_id, product_id)
    reject_deletion_in_use(
        "product_in_use", product.name, await list_parent_names(session, product_id)
    )
    await session.delete(product)
