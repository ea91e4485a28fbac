from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import get_message
from ourela.community.chat.models import SavedMessage
from ourela.community.chat.posting_rules import check_not_removed
from ourela.core.clock import get_now


async def save_message(session: AsyncSession, *, member_id: UUID, message_id: UUID) -> None:
    check_not_removed(await get_message(session, member_id=member_id, message_id=message_id))
    await session.exec(
        insert(SavedMessage)
        .values(member_id=member_id, message_id=message_id, saved_at=get_now())
        .on_conflict_do_nothing()
    )


async def unsave_message(session: AsyncSession, *, member_id: UUID, message_id: UUID) -> None:
    await session.exec(delete(SavedMessage).filter_by(member_id=member_id, message_id=message_id))
