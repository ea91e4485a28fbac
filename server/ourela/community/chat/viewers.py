"""Which channel each socket shows, so that a member is not notified of what is on screen."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import and_, col, delete, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import get_channel
from ourela.community.chat.models import ChannelViewer
from ourela.core.clock import get_now

VIEW_DURATION = timedelta(seconds=40)


async def set_viewed_channel(
    session: AsyncSession, *, connection_id: UUID, member_id: UUID, channel_id: UUID | None
) -> None:
    now = get_now()
    is_expired = and_(ChannelViewer.member_id == member_id, ChannelViewer.expires_at < now)
    await session.exec(
        delete(ChannelViewer).where(
            or_(col(ChannelViewer.connection_id) == connection_id, is_expired)
        )
    )
    if channel_id:
        await get_channel(session, member_id=member_id, channel_id=channel_id)
        session.add(
            ChannelViewer(
                connection_id=connection_id,
                member_id=member_id,
                channel_id=channel_id,
                expires_at=now + VIEW_DURATION,
            )
        )
