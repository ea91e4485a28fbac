from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.models import DEFAULT_VALIDITY_DAYS, Atelier
from ourela.ateliers.schemas import AtelierResponse, AtelierUpdate
from ourela.core.reads import select_columns
from ourela.core.untyped_rows import fetch_rows
from ourela.members.models import Member
from ourela.uploads.service import get_own_upload
from ourela.uploads.urls import build_url_column

_ATELIER = (
    select_columns(
        func.coalesce(Atelier.name, Member.display_name).label("name"),
        Atelier.logo_id,
        build_url_column(Atelier.logo_id).label("logo_url"),
        Atelier.contact,
        Atelier.payment_instructions,
        Atelier.default_notes,
        func.coalesce(Atelier.default_validity_days, DEFAULT_VALIDITY_DAYS).label(
            "default_validity_days"
        ),
    )
    .outerjoin_from(Member, Atelier)
    .where(col(Member.id) == bindparam("member_id"))
)


async def get_atelier(session: AsyncSession, member_id: UUID) -> AtelierResponse:
    """Return the member's atelier. Its name defaults to the member's display name."""
    [row] = await fetch_rows(session, _ATELIER, member_id=member_id)
    return AtelierResponse.model_validate(row)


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
