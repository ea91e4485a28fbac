from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.catalog.models import CatalogFavourite, CatalogFile, CatalogItem
from ourela.core.records import get_record
from ourela.core.search import normalize_search_text


async def save_item(
    session: AsyncSession,
    item: CatalogItem,
    *,
    image_ids: Sequence[UUID],
    download_ids: Sequence[UUID],
) -> None:
    """Store a new or changed item with these uploads. `category` takes the case of other items."""
    other_categories = select(CatalogItem.category).where(CatalogItem.id != item.id).distinct()
    spellings = {name.casefold(): name for name in await session.exec(other_categories)}
    item.category = spellings.get(item.category.casefold(), item.category)
    item.search_text = normalize_search_text(item.title, item.description, item.category)
    item.image_id = image_ids[0]
    session.add(item)
    await session.exec(delete(CatalogFile).filter_by(item_id=item.id))
    session.add_all(
        CatalogFile(
            item_id=item.id, upload_id=upload_id, is_image=upload_id in image_ids, position=position
        )
        for position, upload_id in enumerate([*image_ids, *download_ids])
    )


async def add_favourite(session: AsyncSession, *, member_id: UUID, item_id: UUID) -> None:
    await get_record(session, CatalogItem, item_id)
    statement = insert(CatalogFavourite).values(member_id=member_id, item_id=item_id)
    await session.exec(statement.on_conflict_do_nothing())


async def remove_favourite(session: AsyncSession, *, member_id: UUID, item_id: UUID) -> None:
    await session.exec(delete(CatalogFavourite).filter_by(member_id=member_id, item_id=item_id))
