from functools import cache
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, exists, func
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.catalog.models import CatalogFavourite, CatalogItem
from ourela.core.errors import NotFoundError
from ourela.core.reads import select_columns
from ourela.core.search import build_search_pattern
from ourela.core.untyped_rows import Row, RowPageQuery, fetch_row, fetch_rows
from ourela.uploads.urls import build_url_column

_IS_FAVOURITE = exists().where(
    col(CatalogFavourite.item_id) == CatalogItem.id,
    col(CatalogFavourite.member_id) == bindparam("member_id"),
)
_ITEMS = select_columns(
    CatalogItem.id,
    CatalogItem.title,
    CatalogItem.description,
    CatalogItem.category,
    CatalogItem.created_at,
    build_url_column(CatalogItem.image_id).label("image_url"),
    _IS_FAVOURITE.label("is_favourite"),
)
_ITEM = _ITEMS.where(col(CatalogItem.id) == bindparam("item_id"))

# DISTINCT would read every item; this steps through the index from one category to the next.
_FIRST_CATEGORY = select_columns(func.min(CatalogItem.category).label("name")).cte(recursive=True)
_CATEGORY_STEPS = _FIRST_CATEGORY.union_all(
    select_columns(
        select_columns(func.min(CatalogItem.category))
        .where(col(CatalogItem.category) > _FIRST_CATEGORY.c.name)
        .scalar_subquery()
    ).where(_FIRST_CATEGORY.c.name.is_not(None))
)
_CATEGORIES = select_columns(_CATEGORY_STEPS.c.name).where(_CATEGORY_STEPS.c.name.is_not(None))


@cache
def _build_page_query(has_search: bool, has_category: bool, only_favourites: bool) -> RowPageQuery:
    statement = _ITEMS
    if has_search:
        statement = statement.where(col(CatalogItem.search_text).like(bindparam("pattern")))
    if has_category:
        statement = statement.where(col(CatalogItem.category) == bindparam("category"))
    if only_favourites:
        statement = statement.where(_IS_FAVOURITE)
    return RowPageQuery(statement, [CatalogItem.created_at, CatalogItem.id], descending=True)


async def list_items(
    session: AsyncSession,
    *,
    member_id: UUID,
    query: str,
    cursor: str | None,
    limit: int,
    category: str = "",
    only_favourites: bool = False,
) -> Row:
    return await _build_page_query(bool(query), bool(category), only_favourites).fetch_page(
        session,
        cursor=cursor,
        limit=limit,
        member_id=member_id,
        pattern=build_search_pattern(query),
        category=category,
    )


async def get_item(session: AsyncSession, *, member_id: UUID, item_id: UUID) -> Row:
    item = await fetch_row(session, _ITEM, member_id=member_id, item_id=item_id)
    if item is None:
        raise NotFoundError(item_id=item_id)
    return item


async def list_categories(session: AsyncSession) -> list[str]:
    return [row["name"] for row in await fetch_rows(session, _CATEGORIES)]
