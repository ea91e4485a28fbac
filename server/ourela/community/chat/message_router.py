from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from ourela.auth.dependencies import CommunityCaller
from ourela.community.chat import message_queries, messages, pins, saved_messages, search_queries
from ourela.community.chat.access import get_message
from ourela.community.chat.message_queries import get_message_response
from ourela.community.chat.schemas import (
    MessageResponse,
    MessageResult,
    MessageUpdate,
    ReactionUpdate,
)
from ourela.community.chat.search_queries import AttachmentKind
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
    has: AttachmentKind | None = None,
    channel_id: ChannelFilter = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    """Search text, file, sender and channel names, newest first. With `has`, list the files."""
    page = await search_queries.search_messages(
        session,
        member_id=caller.id,
        query=q,
        attachment_kind=has,
        channel_id=channel_id,
        cursor=cursor,
        limit=limit,
    )
    return Response(page, media_type="application/json")


@router.get("/sent-messages/{client_message_id}")
async def read_sent_message(
    session: ReadSession,
    caller: CommunityCaller,
    client_message_id: Annotated[str, Path(pattern=r"^[^\x00]+$")],
) -> MessageResponse:
    """Tell whether a send whose confirmation was lost has been stored."""
    return await message_queries.get_sent_message(
        session, sender_id=caller.id, client_message_id=client_message_id
    )


@router.get("/messages/{message_id}")
async def read_message(
    session: ReadSession, caller: CommunityCaller, message_id: UUID
) -> MessageResponse:
    await get_message(session, member_id=caller.id, message_id=message_id)
    return await get_message_response(session, message_id, member_id=caller.id)


@router.patch("/messages/{message_id}")
async def edit_message(
    session: WriteSession, caller: CommunityCaller, message_id: UUID, body: MessageUpdate
) -> MessageResponse:
    await messages.edit_message(session, caller, message_id=message_id, body=body)
    return await get_message_response(session, message_id, member_id=caller.id)


@router.put("/messages/{message_id}/reaction")
async def set_reaction(
    session: WriteSession, caller: CommunityCaller, message_id: UUID, body: ReactionUpdate
) -> MessageResponse:
    await messages.set_reaction(
        session, member_id=caller.id, message_id=message_id, reaction=body.reaction
    )
    return await get_message_response(session, message_id, member_id=caller.id)


@router.put("/messages/{message_id}/pin")
async def pin_message(
    session: WriteSession, caller: CommunityCaller, message_id: UUID
) -> MessageResponse:
    await pins.set_pinned(session, caller, message_id=message_id, is_pinned=True)
    return await get_message_response(session, message_id, member_id=caller.id)


@router.delete("/messages/{message_id}/pin")
async def unpin_message(
    session: WriteSession, caller: CommunityCaller, message_id: UUID
) -> MessageResponse:
    await pins.set_pinned(session, caller, message_id=message_id, is_pinned=False)
    return await get_message_response(session, message_id, member_id=caller.id)


@router.get("/channels/{channel_id}/pins")
async def list_pins(
    session: ReadSession, caller: CommunityCaller, channel_id: UUID
) -> Page[MessageResponse]:
    """List the pinned messages, newest first."""
    return await message_queries.list_pins(session, member_id=caller.id, channel_id=channel_id)


@router.get("/saved-messages", response_model=Page[MessageResult])
async def list_saved_messages(
    session: ReadSession,
    caller: CommunityCaller,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    page = await search_queries.list_saved_messages(
        session, member_id=caller.id, cursor=cursor, limit=limit
    )
    return Response(page, media_type="application/json")


@router.put("/saved-messages/{message_id}", status_code=204)
async def save_message(session: WriteSession, caller: CommunityCaller, message_id: UUID) -> None:
    await saved_messages.save_message(session, member_id=caller.id, message_id=message_id)


@router.delete("/saved-messages/{message_id}", status_code=204)
async def unsave_message(session: WriteSession, caller: CommunityCaller, message_id: UUID) -> None:
    await saved_messages.unsave_message(session, member_id=caller.id, message_id=message_id)
