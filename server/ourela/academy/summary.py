"""The Academy tile of Home."""

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy.course_queries import count_courses
from ourela.auth.caller import Caller
from ourela.core.schemas import ApiModel


class AcademySummary(ApiModel):
    course_count: int


async def get_summary(session: AsyncSession, caller: Caller) -> AcademySummary:
    return AcademySummary(course_count=await count_courses(session))
