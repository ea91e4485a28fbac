from datetime import timedelta

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.notifications.models import Notification

RETENTION = timedelta(days=90)


async def delete_old_notifications(session: AsyncSession) -> None:
    cutoff = get_now() - RETENTION
    await session.exec(delete(Notification).where(col(Notification.created_at) < cutoff))
