"""The SQLAlchemy extension and the declarative base of every table."""

import enum
import uuid
from collections.abc import Sequence
from datetime import datetime
from typing import Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Enum, Executable, MetaData, Row, Text, make_url
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

CONNECT_TIMEOUT_S = 5

CONNECTION_PARAMETERS = {
    "connect_timeout": str(CONNECT_TIMEOUT_S),
    # The timeouts free the threads that wait for a stage lock, and the lock of a lost host.
    "options": "-c timezone=UTC -c lock_timeout=10s -c idle_in_transaction_session_timeout=60s",
    # Detect an unreachable database within 10 s, before clients trust a silent listener for long.
    "keepalives_idle": "4",
    "keepalives_interval": "2",
    "keepalives_count": "3",
    "tcp_user_timeout": "10000",
}

ENGINE_OPTIONS = {
    "pool_size": 10,
    "max_overflow": 10,
    # Shorter than the app's 10 s request timeout, so that the app receives the 503.
    "pool_timeout": 5,
    "pool_pre_ping": True,
    # Parameters contain notes and email addresses, and exceptions are logged.
    "hide_parameters": True,
    "connect_args": CONNECTION_PARAMETERS,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=20,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class UuidPrimaryKey:
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4, sort_order=-1)


class Versioned:
    """A record that clients cache. Every change increments `version` while the row is locked."""

    version: Mapped[int] = mapped_column(default=1, sort_order=1)


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def get_engine_url(database_url: str) -> URL:
    """Select the psycopg driver for a plain `postgresql://` address."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def fetch_rows(statement: Executable, **parameters: object) -> Sequence[Row[Any]]:
    """Run a prebuilt statement without the ORM, which halves the cost of a frequent read.

    Pending changes to ORM objects are not flushed first.
    """
    return db.session.connection().execute(statement, parameters).all()
