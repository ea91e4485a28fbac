"""Temporary databases on the PostgreSQL server at DATABASE_URL."""

import os
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url, text

from ourela.tables import metadata

SERVER_DIRECTORY = Path(__file__).parents[2]
SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432"))


def _build_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


def _execute(template, database_name):
    with psycopg.connect(_build_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))


def create_database(name):
    _execute("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'", name)
    return _build_url(name)


def drop_database(url):
    _execute("DROP DATABASE IF EXISTS {} WITH (FORCE)", make_url(url).database)


def build_alembic_config(url):
    sqlalchemy_url = make_url(url).set(drivername="postgresql+psycopg")
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"url": sqlalchemy_url})


def migrate_database(url):
    command.upgrade(build_alembic_config(url), "head")


def empty_tables(engine):
    deletions = (f"DELETE FROM {table.name}" for table in reversed(metadata.sorted_tables))
    with engine.begin() as connection:
        connection.execute(text(";".join(deletions)))
