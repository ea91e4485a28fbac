"""An ordered list of photos that belongs to a record, such as a quote or a client."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Field, SQLModel, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.columns import build_id_field
from ourela.core.records import load_records
from ourela.core.schemas import ApiModel
from ourela.uploads.service import get_own_upload
from ourela.uploads.urls import build_upload_url


class ListedPhoto(SQLModel):
    """Base of a table that adds the foreign key of the record."""

    id: UUID = build_id_field()
    upload_id: UUID = Field(foreign_key="uploads.id", ondelete="CASCADE", index=True)
    position: int


class PhotoResponse(ApiModel):
    id: UUID
    url: str


async def list_photos(
    session: AsyncSession, model: type[ListedPhoto], **parent: UUID
) -> list[PhotoResponse]:
    """Return the photos whose foreign key equals `parent`, such as `quote_id=…`, in order."""
    return [
        PhotoResponse(id=photo.upload_id, url=build_upload_url(photo.upload_id))
        for photo in await load_records(session, model, order_by=("position",), **parent)
    ]


async def replace_photos(
    session: AsyncSession,
    model: type[ListedPhoto],
    upload_ids: Sequence[UUID],
    *,
    member_id: UUID,
    **parent: UUID,
) -> None:
    """The caller holds the row lock of `parent`, which is already flushed."""
    await session.exec(delete(model).filter_by(**parent))
    for position, upload_id in enumerate(dict.fromkeys(upload_ids)):
        await get_own_upload(session, member_id=member_id, upload_id=upload_id, require_image=True)
        session.add(model(upload_id=upload_id, position=position, **parent))
