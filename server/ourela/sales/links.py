"""The unguessable link through which a client follows a quote and then its order."""

from secrets import token_urlsafe

from ourela.core.settings import get_settings

TOKEN_BYTE_COUNT = 18


def generate_link_token() -> str:
    return token_urlsafe(TOKEN_BYTE_COUNT)


def build_client_url(token: str | None) -> str | None:
    return f"{get_settings().public_url}/q/{token}" if token else None
