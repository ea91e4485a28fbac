"""Serializes a member's supply and product writes, so no figure comes from a stale price."""

from asyncio import Lock
from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID
from weakref import WeakValueDictionary

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.dependencies import PricingCaller
from ourela.core.database import open_transaction
from ourela.core.records import acquire_lock

_process_locks: WeakValueDictionary[UUID, Lock] = WeakValueDictionary()


async def lock_pricing(session: AsyncSession, member_id: UUID) -> None:
    await acquire_lock(session, f"pricing:{member_id}")


def get_process_lock(member_id: UUID) -> Lock:
    """Held around a transaction, so that writes queued behind an import hold no connection."""
    return _process_locks.setdefault(member_id, Lock())


async def _provide_transaction(caller: PricingCaller) -> AsyncIterator[AsyncSession]:
    async with get_process_lock(caller.id), open_transaction() as session:
        yield session


PricingSession = Annotated[AsyncSession, Depends(_provide_transaction, scope="function")]
