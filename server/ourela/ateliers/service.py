from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.models import Atelier
from ourela.ateliers.schemas import AtelierResponse, AtelierUpdate
from ourela.core.records import acquire_lock
from ourela.members.models import Member
from ourela.uploads.service import get_own_upload
from ourela.uploads.urls import build_upload_url


async def get_atelier(session: AsyncSession, member_id: UUID) -> AtelierResponse:
    """Return the member's atelier. Its name defaults to the member's display name."""
    statement = select(Member.display_name, Atelier).outerjoin_from(Member, Atelier)
    display_name, stored = (await session.exec(statement.where(Member.id == member_id))).one()
    atelier = stored or Atelier(member_id=member_id)
    return AtelierResponse(
        **atelier.model_dump(exclude={"name"}),
        name=atelier.name or display_name,
        logo_url=build_upload_url(atelier.logo_id),
    )


async def update_atelier(session: AsyncSession, *, member_id: UUID, body: AtelierUpdate) -> None:
    if body.logo_id:
        await get_own_upload(
            session, member_id=member_id, upload_id=body.logo_id, require_image=True
        )
    await acquire_lock(session, f"atelier:{member_id}")
    atelier = await session.get(Atelier, member_id) or Atelier(member_id=member_id)
    session.add(atelier.sqlmodel_update(body.get_changes()))
