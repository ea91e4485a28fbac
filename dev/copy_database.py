"""Replaces one database with a copy of another on the same server.

Usage: python -m dev.copy_database SOURCE_URL DESTINATION_URL
"""

import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def copy_database(source_url: str, destination_url: str) -> None:
    source, destination = (
        sql.Identifier(str(conninfo_to_dict(url)["dbname"]))
        for url in (source_url, destination_url)
    )
    with psycopg.connect(source_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(destination))
        connection.execute(sql.SQL("CREATE DATABASE {} TEMPLATE {}").format(destination, source))


if __name__ == "__main__":
    copy_database(*sys.argv[1:])
