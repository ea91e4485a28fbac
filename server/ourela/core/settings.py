"""Settings read from the environment."""

from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import URL, make_url

MIN_DISTINCT_SECRET_CHARACTERS = 10


class Settings(BaseSettings):
    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    upload_directory: Path
    public_url: str = Field(pattern=r"^https?://")
    database_pool_size: int = 8
    erased_members_file: Path | None = None

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = ""

    model_config = {"hide_input_in_errors": True}

    @field_validator("secret_key")
    @classmethod
    def reject_repetitive_secret(cls, secret_key: SecretStr) -> SecretStr:
        if len(set(secret_key.get_secret_value())) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("SECRET_KEY must be random; generate it with `openssl rand -hex 32`")
        return secret_key

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @property
    def redis_prefix(self) -> str:
        """Namespace for keys and channels, so deployments can share one Redis server."""
        return f"ourela:{self.sqlalchemy_url.database}:"

    @property
    def uses_tls(self) -> bool:
        return self.public_url.startswith("https://")


@cache
def get_settings() -> Settings:
    return Settings()
