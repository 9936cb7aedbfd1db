import json
import os

import hypothesis
import psycopg
import pytest

from dev.database import DEFAULT_DATABASE_URL, create_temporary_database
from dev.mailer import MemoryMailer
from stagewatch.app import create_app
from stagewatch.config import Settings
from stagewatch.database import Base, db
from stagewatch.live.notifications import CHANNEL, NOTIFICATION_ADAPTER, Broadcast
from tests.factories import Factory
from tests.threaded_server import serve_in_thread

# The same examples on every run, and no check that depends on the machine's speed.
hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    server_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    with create_temporary_database(server_url) as database_url:
        yield Settings(
            database_url=database_url,
            secret_key="a secret key for tests, 32 characters or more",
            photo_directory=tmp_path_factory.mktemp("photos"),
        )


@pytest.fixture(scope="session")
def mailer():
    return MemoryMailer()


@pytest.fixture(scope="session")
def app(settings, mailer):
    app = create_app(settings, mailer)
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture(scope="module")
def server_address(app, settings):
    with serve_in_thread(app, settings) as address:
        yield address


@pytest.fixture(scope="session")
def database(settings):
    """A connection for direct SQL."""
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def factory(app, database):
    """A row factory on an empty database."""
    tables = reversed(Base.metadata.sorted_tables)
    database.execute(";".join(f"DELETE FROM {table.name}" for table in tables))
    return Factory(app)


@pytest.fixture
def anonymous_client(factory):
    return factory.app.test_client(use_cookies=False)


@pytest.fixture
def event(factory):
    return factory.create_event()


@pytest.fixture
def stage(factory, event):
    return factory.create_stage(event)


@pytest.fixture
def hq(factory, event):
    return factory.create_member(event, "HQ")


@pytest.fixture
def crew(factory, event):
    return factory.create_member(event, "CC")


@pytest.fixture
def read_messages(settings):
    """A function that returns the live messages committed since its previous call."""
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {CHANNEL}")

        def read_messages():
            # Notifications arrive in commit order, so an empty one marks the end.
            connection.execute(f"NOTIFY {CHANNEL}")
            messages = []
            for notify in connection.notifies():
                if not notify.payload:
                    break
                notification = NOTIFICATION_ADAPTER.validate_json(notify.payload)
                if isinstance(notification, Broadcast):
                    messages.append(json.loads(notification.text))
            return messages

        yield read_messages
