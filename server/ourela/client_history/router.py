from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from ourela.auth.caller import Caller
from ourela.auth.dependencies import CurrentCaller
from ourela.client_history import queries, service
from ourela.client_history.schemas import ClientListItem, ClientResponse, HistoryEntry
from ourela.clients import measurements
from ourela.clients import service as records
from ourela.clients.models import Client
from ourela.clients.schemas import (
    ClientCreate,
    ClientMerge,
    ClientUpdate,
    MeasurementDefaults,
    MeasurementSetInput,
)
from ourela.core.database import ReadSession, WriteSession
from ourela.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from ourela.core.records import get_own_record
from ourela.core.search import SearchQuery
from ourela.plans.models import Module

router = APIRouter(prefix="/clients", tags=["clients"])


async def _get_clients_caller(caller: CurrentCaller) -> Caller:
    """Clients comes with Quotes or with Orders."""
    if Module.ORDERS not in caller.modules:
        caller.check_module(Module.QUOTES)
    return caller


ClientsCaller = Annotated[Caller, Depends(_get_clients_caller)]


@router.get("")
async def list_clients(
    session: ReadSession,
    caller: ClientsCaller,
    q: SearchQuery = "",
    sort: queries.ClientSort = "recent",
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[ClientListItem]:
    """`recent` starts with the client of the latest quote or order."""
    return await queries.list_clients(
        session, caller, query=q, sort=sort, cursor=cursor, limit=limit
    )


@router.post("", status_code=201)
async def create_client(
    session: WriteSession, caller: ClientsCaller, body: ClientCreate
) -> ClientResponse:
    client = await records.create_client(session, caller, body)
    return await queries.build_client_response(session, caller, client)


@router.get("/measurement-defaults")
async def get_measurement_defaults(
    session: ReadSession, caller: ClientsCaller
) -> MeasurementDefaults:
    return await measurements.get_measurement_defaults(session, caller)


@router.get("/{client_id}")
async def get_client(
    session: ReadSession, caller: ClientsCaller, client_id: UUID
) -> ClientResponse:
    client = await get_own_record(session, Client, member_id=caller.id, record_id=client_id)
    return await queries.build_client_response(session, caller, client)


@router.get("/{client_id}/history")
async def list_client_history(
    session: ReadSession,
    caller: ClientsCaller,
    client_id: UUID,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[HistoryEntry]:
    client = await get_own_record(session, Client, member_id=caller.id, record_id=client_id)
    return await queries.list_history(session, caller, client, cursor=cursor, limit=limit)


@router.patch("/{client_id}")
async def update_client(
    session: WriteSession, caller: ClientsCaller, client_id: UUID, body: ClientUpdate
) -> ClientResponse:
    client = await records.lock_client(session, caller, client_id)
    await records.update_client(session, client, body)
    return await queries.build_client_response(session, caller, client)


@router.delete("/{client_id}", status_code=204)
async def delete_client(session: WriteSession, caller: ClientsCaller, client_id: UUID) -> None:
    """Her notes, measurements and photos go with her. Her quotes and orders stay."""
    await service.delete_client(session, caller, client_id)


@router.post("/{client_id}/merge")
async def merge_clients(
    session: WriteSession, caller: ClientsCaller, client_id: UUID, body: ClientMerge
) -> ClientResponse:
    client = await service.merge_clients(
        session, caller, target_id=client_id, source_id=body.source_id
    )
    return await queries.build_client_response(session, caller, client)


@router.put("/{client_id}/measurement-sets/{set_id}")
async def save_measurement_set(
    session: WriteSession,
    caller: ClientsCaller,
    client_id: UUID,
    set_id: UUID,
    body: MeasurementSetInput,
) -> ClientResponse:
    """A new `set_id` creates a set."""
    client = await records.lock_client(session, caller, client_id)
    await measurements.save_measurement_set(session, caller, client, set_id, body)
    return await queries.build_client_response(session, caller, client)


@router.delete("/{client_id}/measurement-sets/{set_id}")
async def delete_measurement_set(
    session: WriteSession, caller: ClientsCaller, client_id: UUID, set_id: UUID
) -> ClientResponse:
    client = await records.lock_client(session, caller, client_id)
    await measurements.delete_measurement_set(session, client, set_id)
    return await queries.build_client_response(session, caller, client)
