"""Setting and changing a password. Hashing comes before the transaction's first query."""

from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.accounts.schemas import PasswordChange
from ourela.auth.caller import Caller
from ourela.auth.codes import create_code, find_code, redeem_code, revoke_codes
from ourela.auth.hashing import hash_password, verify_password
from ourela.auth.models import CodePurpose
from ourela.auth.service import end_member_sessions
from ourela.core.database import open_read_session
from ourela.core.errors import RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.rate_limits import RateLimit
from ourela.mail.models import MailKind
from ourela.mail.service import cancel_member_mail
from ourela.members.models import Member

RECEIPT_LIFETIME = timedelta(minutes=10)
PASSWORD_CHANGE_LIMIT = RateLimit(
    "password_change",
    10,
    timedelta(minutes=15),
    lazy_gettext("That was 10 attempts in 15 minutes."),
)


async def _store_password_hash(
    session: AsyncSession, member_id: UUID, password_hash: str, kept_session_id: UUID | None = None
) -> None:
    member = await session.get_one(Member, member_id)
    member.password_hash = password_hash
    await revoke_codes(session, CodePurpose.SET_PASSWORD, member_id)
    await revoke_codes(session, CodePurpose.PASSWORD_RECEIPT, member_id)
    await cancel_member_mail(session, member_id, MailKind.INVITATION, MailKind.PASSWORD_RESET)
    await end_member_sessions(session, member_id, kept_session_id=kept_session_id)


async def change_password(session: AsyncSession, caller: Caller, body: PasswordChange) -> None:
    """Set the password and end every session but the caller's."""
    await PASSWORD_CHANGE_LIMIT.consume_attempt(caller.id)
    async with open_read_session() as read_session:
        member = await read_session.get_one(Member, caller.id)
    if not await verify_password(body.current_password, member.password_hash):
        # A repeat after a lost response finds the new password already stored.
        if await verify_password(body.new_password, member.password_hash):
            return
        raise RuleError(
            "wrong_password",
            _("That isn’t your current password."),
            field="currentPassword",
            member_id=caller.id,
        )
    password_hash = await hash_password(body.new_password)
    await _store_password_hash(session, caller.id, password_hash, caller.login_session_id)


async def set_password_with_code(
    session: AsyncSession, *, code: str, password: str, submission_id: UUID
) -> Member | None:
    """Return the member, also to a repeat of the submission; None for any other unusable `code`."""
    receipt = f"{code}:{submission_id}:{password}"
    async with open_read_session() as read_session:
        is_usable = await find_code(read_session, CodePurpose.SET_PASSWORD, code)
    password_hash = await hash_password(password) if is_usable else None
    if password_hash and (
        stored_code := await redeem_code(session, CodePurpose.SET_PASSWORD, code)
    ):
        await _store_password_hash(session, stored_code.member_id, password_hash)
        create_code(
            session,
            CodePurpose.PASSWORD_RECEIPT,
            member_id=stored_code.member_id,
            lifetime=RECEIPT_LIFETIME,
            code=receipt,
        )
    else:
        stored_code = await find_code(session, CodePurpose.PASSWORD_RECEIPT, receipt)
    return await session.get_one(Member, stored_code.member_id) if stored_code else None
