"""Hashes keyed with SECRET_KEY."""

import hmac

from ourela.core.settings import get_settings


def calculate_keyed_hash(text: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, text.encode(errors="replace"), "sha256").hex()
