from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from ourela.auth.dependencies import CommunityCaller
from ourela.community.chat import channels, directory, history
from ourela.community.chat.history import Direction
from ourela.community.chat.message_router import router as message_router
from ourela.community.chat.schemas import (
    ChannelDetail,
    ChannelResponse,
    ChannelSettingsUpdate,
    DirectChannelCreate,
    DirectoryMember,
    MemberCard,
    MessagePage,
)
from ourela.core.database import ReadSession, WriteSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.search import SearchQuery
from ourela.core.untyped_rows import Row

router = APIRouter(tags=["chat"])

Position = Annotated[int | None, Query(ge=0, le=history.MAX_SEQUENCE)]


@router.get("/channels/{channel_id}/messages", response_model=MessagePage)
async def list_channel_messages(
    session: ReadSession,
    caller: CommunityCaller,
    channel_id: UUID,
    before: Position = None,
    since: Position = None,
    after: Position = None,
    cursor: Position = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    """List messages newest first, from the latest or from below the sequence `before`.

    `since` lists those above a sequence, oldest first. `after` lists those created or changed
    after a revision, in revision order. `nextCursor` is the next value of the same parameter.
    """
    if after is not None:
        direction, position = Direction.CHANGED, after
    elif since is not None:
        direction, position = Direction.NEWER, since
    else:
        direction, position = Direction.OLDER, history.MAX_SEQUENCE if before is None else before
    page = await history.fetch_page_json(
        session,
        member_id=caller.id,
        channel_id=channel_id,
        direction=direction,
        position=position if cursor is None else cursor,
        limit=limit,
    )
    return Response(page, media_type="application/json")


@router.get("/channels", response_model=Page[ChannelResponse])
async def list_channels(session: ReadSession, caller: CommunityCaller) -> Row:
    return await channels.list_channels(session, caller.id)


@router.post("/channels/direct", response_model=ChannelDetail)
async def open_direct_channel(
    session: WriteSession, caller: CommunityCaller, body: DirectChannelCreate
) -> Row:
    channel_id = await channels.open_direct_channel(
        session, member_id=caller.id, peer_id=body.member_id
    )
    return await channels.get_channel_detail(session, member_id=caller.id, channel_id=channel_id)


@router.get("/channels/{channel_id}", response_model=ChannelDetail)
async def get_channel(session: ReadSession, caller: CommunityCaller, channel_id: UUID) -> Row:
    return await channels.get_channel_detail(session, member_id=caller.id, channel_id=channel_id)


@router.patch("/channels/{channel_id}", response_model=ChannelDetail)
async def update_channel_settings(
    session: WriteSession, caller: CommunityCaller, channel_id: UUID, body: ChannelSettingsUpdate
) -> Row:
    await channels.set_channel_silenced(
        session, member_id=caller.id, channel_id=channel_id, silenced=body.silenced
    )
    return await channels.get_channel_detail(session, member_id=caller.id, channel_id=channel_id)


@router.get("/members", response_model=Page[DirectoryMember])
async def search_members(
    session: ReadSession,
    caller: CommunityCaller,
    q: SearchQuery = "",
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Row:
    return await directory.search_members(
        session, member_id=caller.id, query=q, cursor=cursor, limit=limit
    )


@router.get("/members/{member_id}", response_model=MemberCard)
async def get_member_card(session: ReadSession, caller: CommunityCaller, member_id: UUID) -> Row:
    return await directory.get_member_card(session, caller, member_id)


router.include_router(message_router)
