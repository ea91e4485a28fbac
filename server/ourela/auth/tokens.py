"""Signed tokens that name a stored session. They carry no plan, role or other claim."""

from functools import cache, lru_cache
from typing import Literal
from uuid import UUID

import jwt

from ourela.core.errors import UnauthenticatedError
from ourela.core.settings import get_settings

ALGORITHM = "HS256"

Audience = Literal["api", "web"]


@cache
def _load_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def encode_token(login_session_id: UUID, audience: Audience) -> str:
    claims = {"sid": str(login_session_id), "aud": audience}
    return jwt.encode(claims, _load_key(), ALGORITHM)


# Caching is safe: expiry and revocation belong to the stored session, not to the token.
@lru_cache(maxsize=10_000)
def decode_token(token: str, audience: Audience) -> UUID:
    """Return the session id in `token`, or raise UnauthenticatedError."""
    try:
        return UUID(jwt.decode(token, _load_key(), [ALGORITHM], audience=audience)["sid"])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
