from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.sales.models import SaleCounter


async def allocate_number(session: AsyncSession, model: type[SaleCounter], member_id: UUID) -> int:
    """The counter's row stays locked until the commit, so a rollback leaves no gap."""
    statement = (
        insert(model)
        .values(member_id=member_id, created_count=1)
        .on_conflict_do_update(
            index_elements=["member_id"], set_={"created_count": model.created_count + 1}
        )
        .returning(col(model.created_count))
    )
    number: int = (await session.exec(statement)).scalar_one()
    return number
