from typing import Literal
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.quotes.models import QuoteCounter

CounterName = Literal["created_count", "sent_count", "accepted_count", "rejected_count"]


async def increment_counter(session: AsyncSession, member_id: UUID, name: CounterName) -> int:
    """Return the new value. The row stays locked until commit, so values never repeat."""
    column = getattr(QuoteCounter, name)
    statement = (
        insert(QuoteCounter)
        .values(QuoteCounter(member_id=member_id).model_dump() | {name: 1})
        .on_conflict_do_update(index_elements=["member_id"], set_={name: column + 1})
        .returning(column)
    )
    value: int = (await session.exec(statement)).scalar_one()
    return value
