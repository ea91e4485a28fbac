"""Argon2 hashing, off the event loop."""

from functools import cache
from secrets import token_hex

from anyio import to_thread
from pwdlib import PasswordHash

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200

_hasher = PasswordHash.recommended()


@cache
def _get_dummy_hash() -> str:
    return _hasher.hash(token_hex())


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(_hasher.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a `password_hash`, verify against a dummy so the time reveals no username."""
    return await to_thread.run_sync(
        lambda: _hasher.verify(password, password_hash or _get_dummy_hash())
    )
