from uuid import UUID

from fastapi import APIRouter

from ourela.academy import course_queries, lesson_queries, progress, schemas
from ourela.academy.models import LessonProgress
from ourela.auth.dependencies import AcademyCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize

router = APIRouter(tags=["academy"])


@router.get("/courses")
async def list_courses(
    session: ReadSession,
    caller: AcademyCaller,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> schemas.CourseListResponse:
    return await course_queries.list_courses(
        session, member_id=caller.id, cursor=cursor, limit=limit
    )


@router.get("/courses/{course_id}")
async def get_course(
    session: ReadSession, caller: AcademyCaller, course_id: UUID
) -> schemas.CourseResponse:
    return await course_queries.get_course(session, member_id=caller.id, course_id=course_id)


@router.get("/lessons/{lesson_id}")
async def get_lesson(
    session: ReadSession, caller: AcademyCaller, lesson_id: UUID
) -> schemas.LessonResponse:
    return await lesson_queries.get_lesson(session, member_id=caller.id, lesson_id=lesson_id)


@router.put("/lessons/{lesson_id}/completion", response_model=schemas.LessonProgressResponse)
async def complete_lesson(
    session: WriteSession, caller: AcademyCaller, lesson_id: UUID
) -> LessonProgress:
    return await progress.complete_lesson(session, member_id=caller.id, lesson_id=lesson_id)


@router.put("/lessons/{lesson_id}/position", status_code=204)
async def save_lesson_position(
    session: WriteSession, caller: AcademyCaller, lesson_id: UUID, body: schemas.PositionUpdate
) -> None:
    await progress.save_position(
        session, member_id=caller.id, lesson_id=lesson_id, position_seconds=body.position_seconds
    )
