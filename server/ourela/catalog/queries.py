from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from ourela.catalog.models import CatalogFavourite, CatalogFile, CatalogItem
from ourela.catalog.schemas import CatalogFileResponse, CatalogItemDetails, CatalogItemResponse
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import MEMBER_ID, fetch_all, fetch_one, select_columns
from ourela.core.search import build_search_condition
from ourela.uploads.models import Upload
from ourela.uploads.urls import build_url_column

_ITEM_PAGES = PageQuery(
    CatalogItemResponse, [CatalogItem.created_at, CatalogItem.id], descending=True
)


def _build_favourite_condition(member_id: Any) -> ColumnElement[bool]:
    return exists().where(
        col(CatalogFavourite.item_id) == CatalogItem.id,
        col(CatalogFavourite.member_id) == member_id,
    )


def _select_items(member_id: Any, *columns: Any) -> Select[Any]:
    return select_columns(
        CatalogItem.id,
        CatalogItem.title,
        CatalogItem.description,
        CatalogItem.category,
        build_url_column(CatalogItem.image_id).label("image_url"),
        _build_favourite_condition(member_id).label("is_favourite"),
        *columns,
    )


_ITEM = _select_items(MEMBER_ID, CatalogItem.link_url).where(
    col(CatalogItem.id) == bindparam("item_id")
)
_FILES = (
    select_columns(
        Upload.id,
        Upload.name,
        Upload.mime,
        Upload.size,
        Upload.width,
        Upload.height,
        CatalogFile.is_image,
    )
    .join_from(CatalogFile, Upload)
    .where(col(CatalogFile.item_id) == bindparam("item_id"))
    .order_by(col(CatalogFile.position))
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


async def list_files(session: AsyncSession, item_id: UUID) -> list[CatalogFileResponse]:
    """Return the item's images and downloads, in order."""
    return await fetch_all(session, CatalogFileResponse, _FILES, item_id=item_id)


async def get_item(session: AsyncSession, *, member_id: UUID, item_id: UUID) -> CatalogItemDetails:
    item = await fetch_one(session, CatalogItemDetails, _ITEM, member_id=member_id, item_id=item_id)
    files = await list_files(session, item_id)
    item.images = [file for file in files if file.is_image]
    item.files = [file for file in files if not file.is_image]
    return item


async def list_categories(session: AsyncSession) -> list[str]:
    return list(
        await session.exec(select(CatalogItem.category).distinct().order_by(CatalogItem.category))
    )
