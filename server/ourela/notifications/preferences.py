from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.notifications.models import NotificationPreferences
from ourela.notifications.schemas import PreferencesUpdate


async def get_preferences(session: AsyncSession, member_id: UUID) -> NotificationPreferences:
    stored = await session.get(NotificationPreferences, member_id)
    return stored or NotificationPreferences(member_id=member_id)


async def update_preferences(
    session: AsyncSession, member_id: UUID, body: PreferencesUpdate
) -> NotificationPreferences:
    changes: dict[str, Any] = body.get_changes() | {"member_id": member_id}
    await session.exec(
        insert(NotificationPreferences)
        .values(NotificationPreferences(**changes).model_dump())
        .on_conflict_do_update(index_elements=["member_id"], set_=changes)
    )
    return await session.get_one(NotificationPreferences, member_id)


async def clear_push_token(session: AsyncSession, member_id: UUID) -> None:
    await session.exec(
        update(NotificationPreferences).filter_by(member_id=member_id).values(push_token=None)
    )
