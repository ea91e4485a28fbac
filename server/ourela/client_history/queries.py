from functools import cache
from itertools import compress
from typing import Any, Literal

from sqlalchemy import ColumnElement, String, bindparam, cast, func, literal, null, union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.auth.caller import Caller
from ourela.client_history.schemas import ClientListItem, ClientResponse, HistoryEntry
from ourela.clients.measurements import list_measurement_sets
from ourela.clients.models import Client, ClientPhoto
from ourela.clients.schemas import ClientFields
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import CURRENCY, MEMBER_ID, fetch_one, select_columns
from ourela.core.search import apply_search
from ourela.orders.models import BALANCE, IS_ACTIVE, Order, OrderItem, OrderStatus
from ourela.plans.models import Module
from ourela.quotes.models import Quote, QuoteItem, QuoteStatus
from ourela.quotes.status import STATUS
from ourela.sales.models import Line, Sale
from ourela.sales.schemas import SaleListItem
from ourela.uploads.photo_lists import list_photos
from ourela.uploads.urls import build_url_column

ClientSort = Literal["recent", "name"]

_PAGE_QUERIES: dict[ClientSort, PageQuery[ClientListItem]] = {
    "recent": PageQuery(ClientListItem, [Client.last_sale_at, Client.id], descending=True),
    "name": PageQuery(ClientListItem, [Client.search_text, Client.id]),
}


def _build_order_sum(amount: Any, condition: Any) -> ColumnElement[Any]:
    return (
        select(func.coalesce(func.sum(amount), 0))
        .where(Order.client_id == Client.id, Order.currency == CURRENCY, condition)
        .scalar_subquery()
    )


@cache
def _select_own_clients(*, has_orders: bool) -> Select[Any]:
    ordered_amount = _build_order_sum(Order.total, Order.status != OrderStatus.CANCELLED)
    owed_amount = _build_order_sum(BALANCE, IS_ACTIVE)
    return select_columns(
        *(getattr(Client, name) for name in ClientFields.model_fields),
        (ordered_amount if has_orders else null()).label("ordered_amount"),
        (owed_amount if has_orders else null()).label("owed_amount"),
    ).where(col(Client.member_id) == MEMBER_ID)


@cache
def _select_own_client(*, has_orders: bool) -> Select[Any]:
    clients = _select_own_clients(has_orders=has_orders)
    return clients.where(col(Client.id) == bindparam("client_id"))


async def list_clients(
    session: AsyncSession,
    caller: Caller,
    *,
    query: str,
    sort: ClientSort,
    cursor: str | None,
    limit: int,
) -> Page[ClientListItem]:
    clients = _select_own_clients(has_orders=Module.ORDERS in caller.modules)
    statement, patterns = apply_search(clients, Client.search_text, query)
    return await _PAGE_QUERIES[sort].fetch_page(
        session, statement, cursor=cursor, limit=limit, **caller.query_parameters, **patterns
    )


async def build_client_response(
    session: AsyncSession, caller: Caller, client: Client
) -> ClientResponse:
    statement = _select_own_client(has_orders=Module.ORDERS in caller.modules)
    item = await fetch_one(
        session, ClientListItem, statement, **caller.query_parameters, client_id=client.id
    )
    return ClientResponse(
        **item.model_dump(),
        version=client.version,
        notes=client.notes,
        photos=await list_photos(session, ClientPhoto, client_id=client.id),
        measurement_sets=await list_measurement_sets(session, client),
    )


def _select_entries(
    model: type[Sale], line_model: type[Line], line_key: Any, **columns: Any
) -> Select[Any]:
    photo_url = (
        select(build_url_column(line_model.photo_id))
        .where(line_key == model.id, col(line_model.photo_id).is_not(None))
        .order_by(col(line_model.position))
        .limit(1)
    )
    names = [*SaleListItem.model_fields, "first_item_qty", "created_at"]
    return select_columns(
        *(column.label(name) for name, column in columns.items()),
        *(getattr(model, name) for name in names),
        photo_url.scalar_subquery().label("photo_url"),
    ).where(col(model.client_id) == bindparam("client_id"))


@cache
def _build_history(
    *, has_quotes: bool, has_orders: bool
) -> tuple[PageQuery[HistoryEntry], Select[Any]]:
    quotes = _select_entries(
        Quote,
        QuoteItem,
        QuoteItem.quote_id,
        kind=literal("quote"),
        number=Quote.number,
        status=cast(STATUS, String),
    )
    orders = _select_entries(
        Order,
        OrderItem,
        OrderItem.order_id,
        kind=literal("order"),
        number=Order.number,
        status=cast(Order.status, String),
    )
    if has_orders:
        quotes = quotes.where(col(Quote.status) != QuoteStatus.ACCEPTED)
    entries = union_all(*compress([quotes, orders], [has_quotes, has_orders])).subquery()
    page_query = PageQuery(HistoryEntry, [entries.c.created_at, entries.c.id], descending=True)
    return page_query, select_columns(*entries.c)


async def list_history(
    session: AsyncSession, caller: Caller, client: Client, *, cursor: str | None, limit: int
) -> Page[HistoryEntry]:
    """The sales in the caller's modules, latest first. An order stands for its quote."""
    page_query, statement = _build_history(
        has_quotes=Module.QUOTES in caller.modules, has_orders=Module.ORDERS in caller.modules
    )
    return await page_query.fetch_page(
        session, statement, cursor=cursor, limit=limit, client_id=client.id, today=caller.today
    )
