"""The Academy tile of Home."""

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy.columns import IS_VISIBLE_COURSE
from ourela.academy.models import Course
from ourela.auth.caller import Caller
from ourela.core.reads import select_columns
from ourela.core.schemas import ApiModel
from ourela.core.untyped_rows import fetch_row


class AcademySummary(ApiModel):
    course_count: int


COURSE_COUNT = (
    select(func.count()).select_from(Course).where(IS_VISIBLE_COURSE).label("course_count")
)
_SUMMARY = select_columns(COURSE_COUNT)


async def get_summary(session: AsyncSession, caller: Caller) -> AcademySummary:
    return AcademySummary.model_validate(await fetch_row(session, _SUMMARY))
