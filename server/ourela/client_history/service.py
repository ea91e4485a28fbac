"""Deleting and merging clients. Neither changes a sale's name, contact, amounts or version."""

from uuid import UUID

from sqlmodel import select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.clients.models import Client, ClientPhoto, MeasurementSet
from ourela.clients.service import lock_client, refresh_search_text
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.records import acquire_lock
from ourela.orders.models import Order
from ourela.quotes.models import Quote
from ourela.uploads.photo_lists import list_photos, replace_photos


async def _lock_client_with_sales(session: AsyncSession, caller: Caller, client_id: UUID) -> Client:
    """Lock in the order of a sale's edit, the sale before its client, to avoid a deadlock."""
    await acquire_lock(session, f"client_removal:{caller.id}")
    for model in (Quote, Order):
        statement = select(model.id).filter_by(member_id=caller.id, client_id=client_id)
        await session.exec(statement.with_for_update())
    return await lock_client(session, caller, client_id)


async def delete_client(session: AsyncSession, caller: Caller, client_id: UUID) -> None:
    await session.delete(await _lock_client_with_sales(session, caller, client_id))


def _merge_fields(target: Client, source: Client) -> None:
    """A name or contact of `source` that `target` does not have goes into the notes."""
    target.client_contact = target.client_contact or source.client_contact
    pairs = [
        (source.client_name, target.client_name),
        (source.client_contact, target.client_contact),
    ]
    aliases = " · ".join(
        value for value, kept in pairs if value and value.casefold() != (kept or "").casefold()
    )
    notes = dict.fromkeys(filter(None, [target.notes, source.notes, aliases]))
    target.notes = "\n\n".join(notes) or None
    target.created_at = min(target.created_at, source.created_at)
    target.last_sale_at = max(target.last_sale_at, source.last_sale_at)
    target.source_sale_id = None
    target.version += 1
    refresh_search_text(target)


async def merge_clients(
    session: AsyncSession, caller: Caller, *, target_id: UUID, source_id: UUID
) -> Client:
    if target_id == source_id:
        message = _("Choose another client to merge with.")
        raise RuleError("invalid", message, field="sourceId", client_id=target_id)
    source = await _lock_client_with_sales(session, caller, source_id)
    target = await lock_client(session, caller, target_id)
    _merge_fields(target, source)
    for model in (Quote, Order, MeasurementSet):
        await session.exec(update(model).filter_by(client_id=source.id).values(client_id=target.id))
    photo_ids = [
        photo.id
        for client in (target, source)
        for photo in await list_photos(session, ClientPhoto, client_id=client.id)
    ]
    await replace_photos(session, ClientPhoto, photo_ids, member_id=caller.id, client_id=target.id)
    await session.delete(source)
    return target
