from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from ourela.auth.dependencies import CommunityCaller
from ourela.community.chat import blocks, channel_queries, channels, history_queries, member_queries
from ourela.community.chat.history_queries import MAX_SEQUENCE, Direction
from ourela.community.chat.message_router import ChannelFilter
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

router = APIRouter(tags=["chat"])

# Not `int | None`: FastAPI inspects a union at every request, and history is the most frequent.
CounterQuery = Annotated[int, Query(ge=0, le=MAX_SEQUENCE)]
OMITTED: Any = None


@router.get("/channels/{channel_id}/messages", response_model=MessagePage)
async def list_channel_messages(
    caller: CommunityCaller,
    channel_id: UUID,
    before: CounterQuery = OMITTED,
    since: CounterQuery = OMITTED,
    after: CounterQuery = OMITTED,
    cursor: CounterQuery = OMITTED,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    """List messages newest first, from the latest or from below the sequence `before`.

    `since` lists those above a sequence, oldest first. `after` lists those created or changed
    after a revision, in revision order. `nextCursor` is the next value of the same parameter.
    """
    if after is not OMITTED:
        direction, start = Direction.CHANGED, after
    elif since is not OMITTED:
        direction, start = Direction.NEWER, since
    else:
        direction, start = Direction.OLDER, MAX_SEQUENCE if before is OMITTED else before
    page = await history_queries.fetch_page_json(
        member_id=caller.id,
        channel_id=channel_id,
        direction=direction,
        start=start if cursor is OMITTED else cursor,
        limit=limit,
    )
    return Response(page, media_type="application/json")


@router.get("/channels")
async def list_channels(session: ReadSession, caller: CommunityCaller) -> Page[ChannelResponse]:
    return await channel_queries.list_channels(session, caller.id)


@router.post("/channels/direct")
async def open_direct_channel(
    session: WriteSession, caller: CommunityCaller, body: DirectChannelCreate
) -> ChannelDetail:
    channel_id = await channels.open_direct_channel(
        session, member_id=caller.id, peer_id=body.member_id
    )
    return await channel_queries.get_channel_detail(
        session, member_id=caller.id, channel_id=channel_id
    )


@router.get("/channels/{channel_id}")
async def get_channel(
    session: ReadSession, caller: CommunityCaller, channel_id: UUID
) -> ChannelDetail:
    return await channel_queries.get_channel_detail(
        session, member_id=caller.id, channel_id=channel_id
    )


@router.patch("/channels/{channel_id}")
async def update_channel_settings(
    session: WriteSession, caller: CommunityCaller, channel_id: UUID, body: ChannelSettingsUpdate
) -> ChannelDetail:
    await channels.set_channel_silenced(
        session, member_id=caller.id, channel_id=channel_id, silenced=body.silenced
    )
    return await channel_queries.get_channel_detail(
        session, member_id=caller.id, channel_id=channel_id
    )


@router.get("/members")
async def search_members(
    request: Request,
    session: ReadSession,
    caller: CommunityCaller,
    q: SearchQuery = "",
    channel_id: ChannelFilter = None,
    names_only: Annotated[bool, Query(alias="namesOnly")] = False,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[DirectoryMember]:
    """`q` matches the start of a word in a name, and without `namesOnly` also in a card."""
    return await member_queries.search_members(
        session,
        member_id=caller.id,
        query=q,
        channel_id=channel_id,
        names_only=names_only,
        showcases=request.app.state.select_public_showcases(),
        cursor=cursor,
        limit=limit,
    )


@router.get("/members/{member_id}")
async def get_member_card(
    request: Request, session: ReadSession, caller: CommunityCaller, member_id: UUID
) -> MemberCard:
    showcases = request.app.state.select_public_showcases()
    return await member_queries.get_member_card(session, caller, member_id, showcases)


@router.get("/blocks")
async def list_blocks(session: ReadSession, caller: CommunityCaller) -> Page[DirectoryMember]:
    return await member_queries.list_blocked_members(session, caller.id)


@router.put("/blocks/{member_id}", status_code=204)
async def block_member(session: WriteSession, caller: CommunityCaller, member_id: UUID) -> None:
    await blocks.block_member(session, member_id=caller.id, blocked_member_id=member_id)


@router.delete("/blocks/{member_id}", status_code=204)
async def unblock_member(session: WriteSession, caller: CommunityCaller, member_id: UUID) -> None:
    await blocks.unblock_member(session, member_id=caller.id, blocked_member_id=member_id)


router.include_router(message_router)
