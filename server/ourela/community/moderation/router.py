from uuid import UUID

from fastapi import APIRouter

from ourela.auth.dependencies import CommunityCaller, ModeratorCaller
from ourela.community.chat import messages
from ourela.community.chat.access import get_message
from ourela.community.chat.message_queries import get_message_response
from ourela.community.chat.schemas import MessageResponse
from ourela.community.moderation import mutes, queries, reports
from ourela.community.moderation.models import Report
from ourela.community.moderation.schemas import (
    ModerationEntry,
    MuteRequest,
    MuteResponse,
    ReportCreate,
    ReportReceipt,
    ReportResolution,
    ReportResponse,
)
from ourela.core.database import ReadSession, WriteSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize

router = APIRouter(tags=["moderation"])


@router.delete("/messages/{message_id}")
async def remove_message(
    session: WriteSession, caller: CommunityCaller, message_id: UUID
) -> MessageResponse:
    """Remove one's own message or, as a moderator, anyone's in one's channels."""
    message = await get_message(session, member_id=caller.id, message_id=message_id)
    if message.sender_id == caller.id:
        await messages.remove_message(session, message)
    else:
        await reports.remove_message_as_moderator(session, caller, message)
    return await get_message_response(session, message_id, member_id=caller.id)


@router.post("/reports", status_code=201, response_model=ReportReceipt)
async def create_report(
    session: WriteSession, caller: CommunityCaller, body: ReportCreate
) -> Report:
    return await reports.create_report(session, caller.id, body)


@router.get("/reports")
async def list_reports(
    session: ReadSession,
    caller: ModeratorCaller,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[ReportResponse]:
    return await queries.list_reports(session, caller, cursor=cursor, limit=limit)


@router.post("/reports/{report_id}/resolve", status_code=204)
async def resolve_report(
    session: WriteSession, caller: ModeratorCaller, report_id: UUID, body: ReportResolution
) -> None:
    await reports.resolve_report(session, caller, report_id, body)


@router.put("/mutes/{member_id}")
async def mute_member(
    session: WriteSession, caller: ModeratorCaller, member_id: UUID, body: MuteRequest
) -> MuteResponse:
    end = await mutes.mute_member(session, caller, member_id=member_id, duration=body.duration)
    return MuteResponse(muted_until=end)


@router.delete("/mutes/{member_id}", status_code=204)
async def unmute_member(session: WriteSession, caller: ModeratorCaller, member_id: UUID) -> None:
    await mutes.unmute_member(session, caller, member_id)


@router.get("/moderation-actions")
async def list_moderation_actions(
    session: ReadSession,
    caller: ModeratorCaller,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[ModerationEntry]:
    return await queries.list_actions(session, cursor=cursor, limit=limit)
