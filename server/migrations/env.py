"""Alembic's entry point. The address is the `database_url` attribute, or else DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import stagewatch.app  # noqa: F401 (importing the application defines every table)
from stagewatch.config import DatabaseSettings
from stagewatch.database import Base, get_engine_url

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(get_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
