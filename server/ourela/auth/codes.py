"""Single-use, expiring codes. Only their keyed hashes are stored."""

from datetime import timedelta
from secrets import token_urlsafe
from typing import Any
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.models import CodePurpose, OneTimeCode
from ourela.core.clock import get_now
from ourela.core.signing import calculate_keyed_hash


def create_code(
    session: AsyncSession,
    purpose: CodePurpose,
    *,
    member_id: UUID,
    lifetime: timedelta,
    login_session_id: UUID | None = None,
    code: str | None = None,
) -> str:
    """Store and return `code`, by default a random one."""
    code = code or token_urlsafe(32)
    session.add(
        OneTimeCode(
            code_hash=calculate_keyed_hash(code),
            purpose=purpose,
            member_id=member_id,
            login_session_id=login_session_id,
            expires_at=get_now() + lifetime,
        )
    )
    return code


def _build_conditions(purpose: CodePurpose, code: str) -> list[Any]:
    return [
        OneTimeCode.code_hash == calculate_keyed_hash(code),
        OneTimeCode.purpose == purpose,
        OneTimeCode.expires_at > get_now(),
    ]


async def find_code(session: AsyncSession, purpose: CodePurpose, code: str) -> OneTimeCode | None:
    statement = select(OneTimeCode).where(*_build_conditions(purpose, code))
    return (await session.exec(statement)).first()


async def redeem_code(session: AsyncSession, purpose: CodePurpose, code: str) -> OneTimeCode | None:
    """Delete and return the code. Of concurrent calls, one gets it."""
    statement = delete(OneTimeCode).where(*_build_conditions(purpose, code)).returning(OneTimeCode)
    redeemed: OneTimeCode | None = (await session.exec(statement)).scalar()
    return redeemed


async def revoke_codes(session: AsyncSession, purpose: CodePurpose, member_id: UUID) -> None:
    await session.exec(delete(OneTimeCode).filter_by(purpose=purpose, member_id=member_id))


async def delete_expired_codes(session: AsyncSession) -> None:
    await session.exec(delete(OneTimeCode).where(col(OneTimeCode.expires_at) < get_now()))
