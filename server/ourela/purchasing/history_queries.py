from uuid import UUID

from sqlmodel import and_, col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import select_columns
from ourela.orders.models import Order
from ourela.plans.models import Module
from ourela.pricing.movements.models import StockMovement
from ourela.pricing.supplies.models import Supply
from ourela.purchasing.models import Purchase
from ourela.purchasing.schemas import MovementResponse, PurchaseListItem
from ourela.stock.ledger import StockItem

_MOVEMENT_PAGE = PageQuery(MovementResponse, [StockMovement.id], descending=True)
_PURCHASE_PAGE = PageQuery(
    PurchaseListItem, [Purchase.purchased_on, Purchase.created_at, Purchase.id], descending=True
)


async def list_movements(
    session: AsyncSession, caller: Caller, item: StockItem, *, cursor: str | None, limit: int
) -> Page[MovementResponse]:
    """Without Orders in the plan, a movement does not name its order."""
    is_visible_order = and_(Order.id == StockMovement.order_id, Module.ORDERS in caller.modules)
    item_column = StockMovement.supply_id if isinstance(item, Supply) else StockMovement.product_id
    statement = (
        select_columns(
            StockMovement.id,
            StockMovement.kind,
            StockMovement.qty,
            StockMovement.created_at,
            col(Order.id).label("order_id"),
            col(Order.number).label("order_number"),
            Order.client_name,
        )
        .outerjoin_from(StockMovement, Order, is_visible_order)
        .where(col(item_column) == item.id)
    )
    return await _MOVEMENT_PAGE.fetch_page(session, statement, cursor=cursor, limit=limit)


async def list_purchases(
    session: AsyncSession, supply_id: UUID, *, cursor: str | None, limit: int
) -> Page[PurchaseListItem]:
    columns = (getattr(Purchase, name) for name in PurchaseListItem.model_fields)
    statement = select_columns(*columns).filter_by(supply_id=supply_id, is_undone=False)
    return await _PURCHASE_PAGE.fetch_page(session, statement, cursor=cursor, limit=limit)
