"""Argon2 hashing, off the event loop. Hold no database connection while awaiting it."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from secrets import token_hex

from pwdlib import PasswordHash

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200

_hasher = PasswordHash.recommended()
# Each hash takes 64 MB, so a burst of sign-ins queues here.
_executor = ThreadPoolExecutor(max_workers=2)


@cache
def _get_dummy_hash() -> str:
    return _hasher.hash(token_hex())


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(_executor, _hasher.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a `password_hash`, verify against a dummy so the time reveals no username."""
    return await asyncio.get_running_loop().run_in_executor(
        _executor, lambda: _hasher.verify(password, password_hash or _get_dummy_hash())
    )
