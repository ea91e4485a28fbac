from sqlmodel import select

from ourela.core.database import open_transaction
from ourela.members.models import Member
from ourela.notifications.models import Kind
from ourela.quotes.client_answers import notify_quote_owner
from ourela.quotes.models import Quote, QuoteStatus
from ourela.sales.reminders import list_reminder_days


async def remind_of_expiring_quotes() -> None:
    async with open_transaction() as session:
        for day in await list_reminder_days(session):
            rows = await session.exec(
                select(Quote, Member)
                .join(Member)
                .where(Quote.status == QuoteStatus.SENT)
                .where(day.build_condition(Quote.valid_until, Quote.sent_at))
            )
            for quote, member in rows:
                is_late = quote.valid_until == day.today
                kind = Kind.QUOTE_EXPIRES_TODAY if is_late else Kind.QUOTE_EXPIRES_TOMORROW
                await notify_quote_owner(
                    session, quote, member, kind=kind, key=str(quote.valid_until)
                )
