from datetime import timedelta

import structlog
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.clock import get_now
from ourela.core.database import open_transaction
from ourela.mail.models import OutgoingMail
from ourela.mail.transport import SendMail

logger = structlog.get_logger()

# The delay doubles from one minute, so the last attempt comes after about 8 hours.
MAX_ATTEMPTS = 10
UNDELIVERED_RETENTION = timedelta(days=14)


async def _attempt_delivery(session: AsyncSession, mail: OutgoingMail, send_mail: SendMail) -> None:
    try:
        await send_mail(mail)
    except Exception as error:
        logger.error("mail_delivery_failed", mail_id=str(mail.id), error_type=type(error).__name__)
        delay = timedelta(minutes=2**mail.attempt_count)
        mail.attempt_count += 1
        mail.last_error = str(error)[:500]
        mail.next_attempt_at = get_now() + delay if mail.attempt_count < MAX_ATTEMPTS else None
    else:
        await session.delete(mail)


async def deliver_pending_mail(send_mail: SendMail) -> None:
    """Attempt each due mail in its own transaction, skipping those another worker holds."""
    statement = (
        select(OutgoingMail)
        .where(col(OutgoingMail.next_attempt_at) <= get_now())
        .order_by(col(OutgoingMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with open_transaction() as session:
            mail = (await session.exec(statement)).first()
            if mail is None:
                return
            await _attempt_delivery(session, mail, send_mail)


async def delete_undelivered_mail(session: AsyncSession) -> None:
    cutoff = get_now() - UNDELIVERED_RETENTION
    await session.exec(delete(OutgoingMail).where(col(OutgoingMail.created_at) < cutoff))
