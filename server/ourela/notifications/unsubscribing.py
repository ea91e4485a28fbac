"""The link that turns a member's notification mail off, without a sign-in."""

from hmac import compare_digest
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import NotFoundError
from ourela.core.settings import get_settings
from ourela.core.signing import calculate_keyed_hash
from ourela.members.models import Member


def _calculate_signature(member_id: UUID) -> str:
    return calculate_keyed_hash(f"unsubscribe:{member_id}")[:32]


def build_unsubscribe_url(member_id: UUID) -> str:
    return f"{get_settings().public_url}/unsubscribe/{member_id}/{_calculate_signature(member_id)}"


async def get_subscriber(session: AsyncSession, member_id: UUID, signature: str) -> Member:
    is_signed = compare_digest(signature.encode(), _calculate_signature(member_id).encode())
    member = await session.get(Member, member_id) if is_signed else None
    if member is None or member.erased_at:
        raise NotFoundError(member_id=member_id, is_signed=is_signed)
    return member
