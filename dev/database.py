"""Creates the database at DATABASE_URL if absent, migrates it, and loads the demo data once.

Usage: python -m dev.database [--reset] [--empty]
"""

import asyncio
import sys
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlmodel import select

from dev.demo import (
    academy,
    cards,
    catalog,
    clients,
    community,
    memberships,
    money,
    pricing,
    quotes,
    showcase,
    stock,
)
from dev.demo.accounts import load_accounts
from dev.demo.context import DemoContext
from ourela.core.database import dispose_engines, open_transaction
from ourela.core.events import close_redis
from ourela.core.settings import get_settings
from ourela.members.models import Member

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "server" / "alembic.ini"


def create_database(*, reset: bool) -> None:
    settings = get_settings()
    name = settings.sqlalchemy_url.database or ""
    with psycopg.connect(settings.database_url, dbname="postgres", autocommit=True) as connection:
        identifier = sql.Identifier(name)
        if reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(identifier))


async def load_demo_data() -> None:
    async with open_transaction() as session:
        if not (await session.exec(select(Member.id))).first():
            demo = DemoContext(session, await load_accounts(session))
            for part in (
                pricing,
                quotes,
                money,
                stock,
                clients,
                catalog,
                community,
                cards,
                academy,
                showcase,
                memberships,
            ):
                await part.load(demo)
    await close_redis()
    await dispose_engines()


if __name__ == "__main__":
    create_database(reset="--reset" in sys.argv)
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
    if "--empty" not in sys.argv:
        asyncio.run(load_demo_data())
