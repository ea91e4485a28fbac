from sqlmodel import select

from ourela.core.database import open_transaction
from ourela.members.models import Member
from ourela.quotes.client_answers import notify_quote_owner
from ourela.quotes.models import Quote, QuoteStatus
from ourela.sales.reminders import get_reminder_dates


async def remind_of_expiring_quotes() -> None:
    async with open_transaction() as session:
        for time_zone, tomorrow in (await get_reminder_dates(session)).items():
            rows = await session.exec(
                select(Quote, Member)
                .join(Member)
                .where(Member.time_zone == time_zone, Quote.valid_until == tomorrow)
                .where(Quote.status == QuoteStatus.SENT)
            )
            for quote, member in rows:
                await notify_quote_owner(
                    session, quote, member, title="A quote expires tomorrow", key=str(tomorrow)
                )
