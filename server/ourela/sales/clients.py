"""Which client a quote or an order belongs to."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.clients.models import Client
from ourela.clients.service import refresh_search_text
from ourela.core.clock import get_now
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.sales.models import Sale
from ourela.sales.schemas import SaleInput


async def _lock_client(session: AsyncSession, sale: Sale, client_id: UUID) -> Client | None:
    statement = select(Client).filter_by(id=client_id, member_id=sale.member_id)
    return (await session.exec(statement.with_for_update(key_share=True))).first()


def _update_client(client: Client, sale: Sale) -> None:
    if client.source_sale_id == sale.id:
        client.client_name, client.client_contact = sale.client_name, sale.client_contact
    client.client_contact = client.client_contact or sale.client_contact
    refresh_search_text(client)


async def link_existing_client(session: AsyncSession, sale: Sale, client_id: UUID) -> Client:
    client = await _lock_client(session, sale, client_id)
    if client is None:
        message = _("This client was deleted or merged. Choose her again, or type her name.")
        raise RuleError("client_not_found", message, field="clientName", client_id=client_id)
    client.source_sale_id = None
    client.last_sale_at = get_now()
    sale.client_id = client.id
    return client


async def transfer_client(session: AsyncSession, quote: Sale, order: Sale) -> None:
    """Make `order` the client's latest sale, and her source sale if `quote` was."""
    if quote.client_id and (client := await _lock_client(session, quote, quote.client_id)):
        client.last_sale_at = get_now()
        if client.source_sale_id == quote.id:
            client.source_sale_id = order.id


async def _link_picked_client(
    session: AsyncSession, sale: Sale, client_id: UUID, body: SaleInput
) -> Client:
    client = await link_existing_client(session, sale, client_id)
    if "client_name" not in body.model_fields_set:
        sale.client_name = client.client_name
        sale.client_contact = body.client_contact or client.client_contact
    return client


async def _link_new_client(session: AsyncSession, sale: Sale) -> Client:
    client = Client(member_id=sale.member_id, client_name=sale.client_name, source_sale_id=sale.id)
    session.add(client)
    await session.flush()
    return client


async def link_client(session: AsyncSession, sale: Sale, body: SaleInput) -> None:
    """Give `sale` the client, name and contact of `body`.

    A name that was typed, not picked, never links to an existing client: two may share it.
    """
    previous_name = sale.client_name
    sale.sqlmodel_update(
        body.model_dump(
            include={"client_name", "client_contact"}, exclude_unset=True, by_alias=False
        )
    )
    previous = await _lock_client(session, sale, sale.client_id) if sale.client_id else None
    is_source = previous is not None and previous.source_sale_id == sale.id
    is_retyped = body.client_id is None and sale.client_name != previous_name
    is_unlinked = body.client_id is None and previous and "client_id" in body.model_fields_set
    client = previous
    if body.client_id and body.client_id != sale.client_id:
        client = await _link_picked_client(session, sale, body.client_id, body)
    elif not sale.client_name:
        client = None
    elif (is_retyped or is_unlinked) and not is_source:
        client = None if sale.is_anonymous else await _link_new_client(session, sale)
    sale.client_id = client.id if client else None
    if client:
        _update_client(client, sale)
    if is_source and client is not previous:
        # It held nothing but a name that `sale` no longer has.
        await session.delete(previous)
