"""The order of courses, and of the lessons in a course."""

from typing import Any, Literal

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy.models import Course, Lesson
from ourela.core.records import acquire_lock

Direction = Literal["up", "down"]

ORDER_LOCK_KEY = "academy_order"


def _build_sibling_filter(record: Course | Lesson) -> dict[str, Any]:
    return {"course_id": record.course_id} if isinstance(record, Lesson) else {}


async def append_record(session: AsyncSession, record: Course | Lesson) -> None:
    """Insert a new course or lesson after its siblings."""
    await acquire_lock(session, ORDER_LOCK_KEY)
    model = type(record)
    statement = select(func.max(model.sort_index)).filter_by(**_build_sibling_filter(record))
    record.sort_index = ((await session.exec(statement)).one() or 0) + 1
    session.add(record)
    await session.flush()


async def move_record(session: AsyncSession, record: Course | Lesson, direction: Direction) -> None:
    """Swap `record` with its neighbor in `direction`, if it has one."""
    await acquire_lock(session, ORDER_LOCK_KEY)
    await session.refresh(record)
    model: Any = type(record)
    sort_index = col(model.sort_index)
    siblings = select(model).filter_by(**_build_sibling_filter(record)).limit(1)
    if direction == "up":
        statement = siblings.where(sort_index < record.sort_index).order_by(sort_index.desc())
    else:
        statement = siblings.where(sort_index > record.sort_index).order_by(sort_index)
    if neighbor := (await session.exec(statement)).first():
        record.sort_index, neighbor.sort_index = neighbor.sort_index, record.sort_index
