import re

import pytest

from dev.browser import LOOPBACK_ORIGIN_PATTERN
from dev.endpoints import create_blueprint
from dev.mailer import MemoryMailer
from dev.seed import seed_empty_database
from stagewatch.app import create_app


@pytest.fixture
def dev_client(settings):
    mailer = MemoryMailer()
    mailer.send_sign_in_code("hq@example.com", "123456")
    app = create_app(settings, mailer)
    app.register_blueprint(create_blueprint(mailer))
    return app.test_client()


def select_column(database, query):
    return [value for (value,) in database.execute(query)]


def test_loopback_client_reads_the_sign_in_code(dev_client):
    assert dev_client.get("/dev/sign-in-code?email=HQ@example.com").json == {"code": "123456"}


@pytest.mark.parametrize("path", ["/dev/sign-in-code?email=hq@example.com", "/dev/logins"])
def test_other_clients_are_refused(dev_client, path):
    assert dev_client.get(path, environ_base={"REMOTE_ADDR": "192.0.2.10"}).status_code == 403


def test_production_app_has_no_development_endpoint(anonymous_client):
    assert anonymous_client.get("/dev/logins").status_code == 404


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://hq.localhost:8081", True),
        ("http://localhost.example.com", False),
    ],
)
def test_cors_allows_loopback_origins_only(origin, is_allowed):
    assert bool(re.fullmatch(LOOPBACK_ORIGIN_PATTERN, origin)) == is_allowed


@pytest.mark.usefixtures("factory")
def test_demo_rally_has_every_role_and_status(settings, database):
    seed_empty_database(settings)

    assert len(select_column(database, "SELECT DISTINCT role FROM memberships")) == 10
    assert len(select_column(database, "SELECT DISTINCT status FROM stages")) == 3
    assert len(select_column(database, "SELECT DISTINCT status FROM incidents")) == 3


def test_database_with_an_event_is_not_seeded(settings, database, event):
    seed_empty_database(settings)

    assert select_column(database, "SELECT id FROM events") == [event.id]
