from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Response

from ourela.auth.dependencies import CommunityCaller
from ourela.community.chat import messages, search
from ourela.community.chat.access import get_message
from ourela.community.chat.history import build_message_response
from ourela.community.chat.schemas import (
    MessageResponse,
    MessageResult,
    MessageUpdate,
    ReactionUpdate,
)
from ourela.community.chat.search import Content
from ourela.community.moderation.reports import remove_message_as_moderator
from ourela.core.database import ReadSession, WriteSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.search import SearchQuery

router = APIRouter()

ChannelFilter = Annotated[UUID | None, Query(alias="channelId")]


@router.get("/messages", response_model=Page[MessageResult])
async def search_messages(
    session: ReadSession,
    caller: CommunityCaller,
    q: SearchQuery = "",
    has: Literal["file", "photo", "document"] | None = None,
    channel_id: ChannelFilter = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    """Search text and file names, newest first. With `has`, list the shared files."""
    page = await search.search_messages(
        session,
        member_id=caller.id,
        content=Content(has or Content.MESSAGE),
        query=q,
        channel_id=channel_id,
        cursor=cursor,
        limit=limit,
    )
    return Response(page, media_type="application/json")


@router.get("/messages/{message_id}")
async def read_message(
    session: ReadSession, caller: CommunityCaller, message_id: UUID
) -> MessageResponse:
    await get_message(session, member_id=caller.id, message_id=message_id)
    return await build_message_response(session, message_id)


@router.patch("/messages/{message_id}")
async def edit_message(
    session: WriteSession, caller: CommunityCaller, message_id: UUID, body: MessageUpdate
) -> MessageResponse:
    return await messages.edit_message(session, caller, message_id=message_id, text=body.text)


@router.delete("/messages/{message_id}")
async def remove_message(
    session: WriteSession, caller: CommunityCaller, message_id: UUID
) -> MessageResponse:
    """Remove one's own message or, as a moderator, anyone's in one's channels."""
    message = await get_message(session, member_id=caller.id, message_id=message_id)
    if message.sender_id == caller.id:
        await messages.remove_message(session, message)
    else:
        await remove_message_as_moderator(session, caller, message)
    return await build_message_response(session, message_id)


@router.put("/messages/{message_id}/reaction")
async def set_reaction(
    session: WriteSession, caller: CommunityCaller, message_id: UUID, body: ReactionUpdate
) -> MessageResponse:
    return await messages.set_reaction(
        session, member_id=caller.id, message_id=message_id, reaction=body.reaction
    )


@router.get("/saved-messages", response_model=Page[MessageResult])
async def list_saved_messages(
    session: ReadSession,
    caller: CommunityCaller,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    page = await search.list_saved_messages(
        session, member_id=caller.id, cursor=cursor, limit=limit
    )
    return Response(page, media_type="application/json")


@router.put("/saved-messages/{message_id}", status_code=204)
async def save_message(session: WriteSession, caller: CommunityCaller, message_id: UUID) -> None:
    await search.save_message(session, member_id=caller.id, message_id=message_id)


@router.delete("/saved-messages/{message_id}", status_code=204)
async def unsave_message(session: WriteSession, caller: CommunityCaller, message_id: UUID) -> None:
    await search.unsave_message(session, member_id=caller.id, message_id=message_id)
