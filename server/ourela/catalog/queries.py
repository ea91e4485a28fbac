from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.catalog.models import CatalogFavourite, CatalogItem
from ourela.catalog.schemas import CatalogItemResponse
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import fetch_one, select_columns
from ourela.core.search import build_search_condition
from ourela.uploads.urls import build_url_column

_ITEM_PAGES = PageQuery(
    CatalogItemResponse, [CatalogItem.created_at, CatalogItem.id], descending=True
)


def _build_favourite_condition(member_id: UUID) -> ColumnElement[bool]:
    return exists().where(
        col(CatalogFavourite.item_id) == CatalogItem.id,
        col(CatalogFavourite.member_id) == member_id,
    )


def _select_items(member_id: UUID) -> Select[Any]:
    return select_columns(
        CatalogItem.id,
        CatalogItem.title,
        CatalogItem.description,
        CatalogItem.category,
        build_url_column(CatalogItem.image_id).label("image_url"),
        _build_favourite_condition(member_id).label("is_favourite"),
    )


async def list_items(
    session: AsyncSession,
    *,
    member_id: UUID,
    query: str,
    cursor: str | None,
    limit: int,
    category: str = "",
    only_favourites: bool = False,
) -> Page[CatalogItemResponse]:
    statement = _select_items(member_id).where(
        build_search_condition(col(CatalogItem.search_text), query)
    )
    if category:
        statement = statement.where(col(CatalogItem.category) == category)
    if only_favourites:
        statement = statement.where(_build_favourite_condition(member_id))
    return await _ITEM_PAGES.fetch_page(session, statement, cursor=cursor, limit=limit)


async def get_item(session: AsyncSession, *, member_id: UUID, item_id: UUID) -> CatalogItemResponse:
    statement = _select_items(member_id).where(col(CatalogItem.id) == item_id)
    return await fetch_one(session, CatalogItemResponse, statement)


async def list_categories(session: AsyncSession) -> list[str]:
    return list(
        await session.exec(select(CatalogItem.category).distinct().order_by(CatalogItem.category))
    )
