"""Counts and batches."""

from fractions import Fraction
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.records import calculate_request_digest, find_repeated_create, get_own_record
from ourela.pricing.locking import lock_pricing
from ourela.pricing.movements.models import MovementKind
from ourela.pricing.products.models import Product
from ourela.pricing.supplies.units import Unit
from ourela.stock.ledger import StockItem, add_movement, subtract_stock
from ourela.stock.models import StockRequest
from ourela.stock.planning import load_planner
from ourela.stock.schemas import BatchCreate, CountCreate


async def _register_request(
    session: AsyncSession, item: StockItem, kind: MovementKind, body: CountCreate | BatchCreate
) -> bool:
    """Return False for a retry."""
    digest = f"{kind} {item.id} {calculate_request_digest(body)}"
    if await find_repeated_create(
        session, StockRequest, member_id=item.member_id, record_id=body.id, request_digest=digest
    ):
        return False
    session.add(StockRequest(id=body.id, member_id=item.member_id, request_digest=digest))
    return True


async def record_count(
    session: AsyncSession,
    model: type[StockItem],
    *,
    member_id: UUID,
    item_id: UUID,
    body: CountCreate,
) -> None:
    await lock_pricing(session, member_id)
    item = await get_own_record(session, model, member_id=member_id, record_id=item_id)
    if await _register_request(session, item, MovementKind.COUNT, body):
        add_movement(session, item, MovementKind.COUNT, body.qty - (item.on_hand or 0))


async def record_batch(
    session: AsyncSession, *, member_id: UUID, product_id: UUID, body: BatchCreate
) -> None:
    await lock_pricing(session, member_id)
    product = await get_own_record(session, Product, member_id=member_id, record_id=product_id)
    if product.batch_unit == Unit.PIECE and body.qty % 1:
        raise RuleError("invalid", _("Enter a whole number of pieces."), field="qty", qty=body.qty)
    if await _register_request(session, product, MovementKind.BATCH, body):
        planner = await load_planner(session, [product_id])
        plan = planner.plan_production(product_id, Fraction(body.qty))
        await subtract_stock(session, plan, MovementKind.BATCH)
        add_movement(session, product, MovementKind.BATCH, body.qty)
