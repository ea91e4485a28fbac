from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.catalog.models import CatalogFavourite, CatalogFile, CatalogItem
from ourela.catalog.schemas import CatalogFileResponse, CatalogItemDetails, CatalogItemResponse
from ourela.core.pagination import Page, PageQuery
from ourela.core.reads import MEMBER_ID, fetch_all, fetch_one, select_columns
from ourela.core.search import apply_search
from ourela.uploads.models import Upload
from ourela.uploads.urls import build_url_column

_ITEM_PAGES = PageQuery(
    CatalogItemResponse, [CatalogItem.created_at, CatalogItem.id], descending=True
)


_IS_FAVOURITE = exists().where(
    col(CatalogFavourite.item_id) == CatalogItem.id, col(CatalogFavourite.member_id) == MEMBER_ID
)
_ITEM_COLUMNS = (
    CatalogItem.id,
    CatalogItem.title,
    CatalogItem.description,
    CatalogItem.category,
    build_url_column(CatalogItem.image_id).label("image_url"),
    _IS_FAVOURITE.label("is_favourite"),
)
_ITEMS = select_columns(*_ITEM_COLUMNS)
_ITEM = select_columns(*_ITEM_COLUMNS, CatalogItem.link_url).where(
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
    statement, patterns = apply_search(_ITEMS, CatalogItem.search_text, query)
    if category:
        statement = statement.where(col(CatalogItem.category) == category)
    if only_favourites:
        statement = statement.where(_IS_FAVOURITE)
    return await _ITEM_PAGES.fetch_page(
        session, statement, cursor=cursor, limit=limit, member_id=member_id, **patterns
    )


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
