from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.models import Atelier
from ourela.ateliers.schemas import AtelierResponse, AtelierUpdate
from ourela.members.models import Member
from ourela.uploads.service import get_own_upload
from ourela.uploads.urls import build_upload_url


async def get_atelier(session: AsyncSession, member_id: UUID) -> AtelierResponse:
    """Return the member's atelier. Its name defaults to the member's display name."""
    statement = (
        select(Member.display_name, Atelier).outerjoin(Atelier).where(Member.id == member_id)
    )
    display_name, stored = (await session.exec(statement)).one()
    atelier = stored or Atelier(member_id=member_id)
    return AtelierResponse.model_validate(
        atelier.model_dump()
        | {"name": atelier.name or display_name, "logo_url": build_upload_url(atelier.logo_id)}
    )


async def update_atelier(session: AsyncSession, *, member_id: UUID, body: AtelierUpdate) -> None:
    if body.logo_id:
        await get_own_upload(
            session, member_id=member_id, upload_id=body.logo_id, require_image=True
        )
    changes: dict[str, Any] = body.get_changes() | {"member_id": member_id}
    await session.exec(
        insert(Atelier)
        .values(Atelier(**changes).model_dump())
        .on_conflict_do_update(index_elements=["member_id"], set_=changes)
    )
