from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from ourela.auth.dependencies import CommunityCaller
from ourela.catalog import queries, service
from ourela.catalog.schemas import CatalogCategories, CatalogItemDetails, CatalogItemResponse
from ourela.core.database import ReadSession, WriteSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.search import SearchQuery

router = APIRouter(prefix="/catalog", tags=["catalog"])


@router.get("")
async def list_catalog_items(
    session: ReadSession,
    caller: CommunityCaller,
    q: SearchQuery = "",
    category: Annotated[str, Query(max_length=80)] = "",
    favourites: bool = False,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[CatalogItemResponse]:
    return await queries.list_items(
        session,
        member_id=caller.id,
        query=q,
        category=category,
        only_favourites=favourites,
        cursor=cursor,
        limit=limit,
    )


@router.get("/categories")
async def list_catalog_categories(
    session: ReadSession, caller: CommunityCaller
) -> CatalogCategories:
    return CatalogCategories(items=await queries.list_categories(session))


@router.get("/{item_id}")
async def get_catalog_item(
    session: ReadSession, caller: CommunityCaller, item_id: UUID
) -> CatalogItemDetails:
    return await queries.get_item(session, member_id=caller.id, item_id=item_id)


@router.put("/{item_id}/favourite", status_code=204)
async def add_favourite(session: WriteSession, caller: CommunityCaller, item_id: UUID) -> None:
    await service.add_favourite(session, member_id=caller.id, item_id=item_id)


@router.delete("/{item_id}/favourite", status_code=204)
async def remove_favourite(session: WriteSession, caller: CommunityCaller, item_id: UUID) -> None:
    await service.remove_favourite(session, member_id=caller.id, item_id=item_id)
