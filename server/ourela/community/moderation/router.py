from uuid import UUID

from fastapi import APIRouter

from ourela.auth.dependencies import CommunityCaller, ModeratorCaller
from ourela.community.chat.directory import list_blocked_members
from ourela.community.chat.schemas import DirectoryMember
from ourela.community.moderation import blocks, log, mutes, reports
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
from ourela.core.untyped_rows import Row

router = APIRouter(tags=["moderation"])


@router.get("/blocks", response_model=Page[DirectoryMember])
async def list_blocks(session: ReadSession, caller: CommunityCaller) -> Row:
    return await list_blocked_members(session, caller.id)


@router.put("/blocks/{member_id}", status_code=204)
async def block_member(session: WriteSession, caller: CommunityCaller, member_id: UUID) -> None:
    await blocks.block_member(session, member_id=caller.id, blocked_member_id=member_id)


@router.delete("/blocks/{member_id}", status_code=204)
async def unblock_member(session: WriteSession, caller: CommunityCaller, member_id: UUID) -> None:
    await blocks.unblock_member(session, member_id=caller.id, blocked_member_id=member_id)


@router.post("/reports", status_code=201, response_model=ReportReceipt)
async def create_report(
    session: WriteSession, caller: CommunityCaller, body: ReportCreate
) -> Report:
    return await reports.create_report(session, caller.id, body)


@router.get("/reports", response_model=Page[ReportResponse])
async def list_reports(
    session: ReadSession,
    caller: ModeratorCaller,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Row:
    return await reports.list_reports(session, caller, cursor=cursor, limit=limit)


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


@router.get("/moderation-actions", response_model=Page[ModerationEntry])
async def list_moderation_actions(
    session: ReadSession,
    caller: ModeratorCaller,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Row:
    return await log.list_actions(session, cursor=cursor, limit=limit)
