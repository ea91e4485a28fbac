"""The check of a username and password, for the app and the web pages."""

from datetime import timedelta

from ourela.auth.hashing import verify_password
from ourela.core.database import open_transaction
from ourela.core.errors import UnauthenticatedError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.rate_limits import RateLimit
from ourela.members.models import Member
from ourela.members.service import find_member_by_username
from ourela.members.usernames import normalize_username

SIGN_IN_LIMIT = RateLimit(
    "sign_in", 10, timedelta(minutes=15), lazy_gettext("That was 10 wrong passwords in 15 minutes.")
)


async def verify_credentials(*, username: str, password: str, client_address: str) -> Member:
    """Return the member, whatever the account's status.

    It runs its own transactions: a failed attempt stays counted, and hashing holds no connection.
    """
    async with open_transaction() as session:
        member = await find_member_by_username(session, username)
        password_hash = member.password_hash if member else None
        # A new password has a new hash, so a reset also ends a lockout.
        subject = (normalize_username(username), client_address, password_hash)
        await SIGN_IN_LIMIT.consume(session, subject)
    if not await verify_password(password, password_hash) or member is None:
        raise UnauthenticatedError(
            "invalid_credentials", _("That username or password isn’t right.")
        )
    async with open_transaction() as session:
        await SIGN_IN_LIMIT.reset(session, subject)
    return member
