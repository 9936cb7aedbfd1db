"""Creation and migration of the databases that development, tests and benchmarks use."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from stagewatch.database import CONNECT_TIMEOUT_S

DEFAULT_DATABASE_URL = "postgresql:///stagewatch_dev"
PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def upgrade_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = make_url(database_url).database or ""
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            # A cluster that was initialised without a locale defaults to SQL_ASCII.
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the address of a new, migrated database on the PostgreSQL server of `server_url`."""
    name = f"stagewatch_temporary_{secrets.token_hex(6)}"
    database_url = make_url(server_url).set(database=name).render_as_string(hide_password=False)
    create_database(database_url)
    try:
        upgrade_database(database_url)
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_S
    )
