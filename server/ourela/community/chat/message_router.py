from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from ourela.auth.dependencies import CommunityCaller
from ourela.community.chat import message_queries, messages, saved_messages
from ourela.community.chat.access import get_message
from ourela.community.chat.message_queries import AttachmentKind, get_message_response
from ourela.community.chat.schemas import (
    MessageResponse,
    MessageResult,
    MessageUpdate,
    ReactionUpdate,
)
from ourela.core.database import ReadSession, WriteSession
from ourela.core.errors import NotFoundError
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.search import SearchQuery

router = APIRouter()

ChannelFilter = Annotated[UUID | None, Query(alias="channelId")]


@router.get("/messages")
async def search_messages(
    session: ReadSession,
    caller: CommunityCaller,
    q: SearchQuery = "",
    has: AttachmentKind | None = None,
    channel_id: ChannelFilter = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[MessageResult]:
    """Search text, file, sender and channel names, newest first. With `has`, list the files."""
    return await message_queries.search_messages(
        session,
        member_id=caller.id,
        query=q,
        attachment_kind=has,
        channel_id=channel_id,
        cursor=cursor,
        limit=limit,
    )


@router.get("/sent-messages/{client_message_id}")
async def read_sent_message(
    session: ReadSession,
    caller: CommunityCaller,
    client_message_id: Annotated[str, Path(pattern=r"^[^\x00]+$")],
) -> MessageResponse:
    """Tell whether a send whose confirmation was lost has been stored."""
    message = await message_queries.find_sent_message(
        session, sender_id=caller.id, client_message_id=client_message_id
    )
    if message is None:
        raise NotFoundError(member_id=caller.id, client_message_id=client_message_id)
    return message


@router.get("/messages/{message_id}")
async def read_message(
    session: ReadSession, caller: CommunityCaller, message_id: UUID
) -> MessageResponse:
    await get_message(session, member_id=caller.id, message_id=message_id)
    return await get_message_response(session, message_id)


@router.patch("/messages/{message_id}")
async def edit_message(
    session: WriteSession, caller: CommunityCaller, message_id: UUID, body: MessageUpdate
) -> MessageResponse:
    return await messages.edit_message(session, caller, message_id=message_id, text=body.text)


@router.put("/messages/{message_id}/reaction")
async def set_reaction(
    session: WriteSession, caller: CommunityCaller, message_id: UUID, body: ReactionUpdate
) -> MessageResponse:
    await messages.set_reaction(
        session, member_id=caller.id, message_id=message_id, reaction=body.reaction
    )
    return await get_message_response(session, message_id)


@router.get("/saved-messages")
async def list_saved_messages(
    session: ReadSession,
    caller: CommunityCaller,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[MessageResult]:
    return await message_queries.list_saved_messages(
        session, member_id=caller.id, cursor=cursor, limit=limit
    )


@router.put("/saved-messages/{message_id}", status_code=204)
async def save_message(session: WriteSession, caller: CommunityCaller, message_id: UUID) -> None:
    await saved_messages.save_message(session, member_id=caller.id, message_id=message_id)


@router.delete("/saved-messages/{message_id}", status_code=204)
async def unsave_message(session: WriteSession, caller: CommunityCaller, message_id: UUID) -> None:
    await saved_messages.unsave_message(session, member_id=caller.id, message_id=message_id)
