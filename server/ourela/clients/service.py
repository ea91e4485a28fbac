from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.clients.models import Client, ClientPhoto
from ourela.clients.schemas import ClientCreate, ClientInput, ClientUpdate
from ourela.core.records import calculate_request_digest, find_repeated_create, get_own_record
from ourela.core.search import normalize_search_text
from ourela.core.versions import advance_version
from ourela.uploads.photo_lists import replace_photos


async def lock_client(session: AsyncSession, caller: Caller, client_id: UUID) -> Client:
    return await get_own_record(
        session, Client, member_id=caller.id, record_id=client_id, for_update=True
    )


def refresh_search_text(client: Client) -> None:
    client.search_text = normalize_search_text(client.client_name, client.client_contact)


async def _edit_client(session: AsyncSession, client: Client, body: ClientInput) -> None:
    client.sqlmodel_update(body.get_changes())
    client.source_sale_id = None
    refresh_search_text(client)
    session.add(client)
    await session.flush()
    if "photo_ids" in body.model_fields_set:
        await replace_photos(
            session, ClientPhoto, body.photo_ids, member_id=client.member_id, client_id=client.id
        )


async def create_client(session: AsyncSession, caller: Caller, body: ClientCreate) -> Client:
    digest = calculate_request_digest(body)
    if existing := await find_repeated_create(
        session, Client, member_id=caller.id, record_id=body.id, request_digest=digest
    ):
        return existing
    client = Client(
        id=body.id, member_id=caller.id, client_name=body.client_name, request_digest=digest
    )
    await _edit_client(session, client, body)
    return client


async def update_client(session: AsyncSession, client: Client, body: ClientUpdate) -> None:
    """Apply `body` to the locked `client`. Her quotes and orders keep their snapshots."""
    advance_version(client, body)
    await _edit_client(session, client, body)
