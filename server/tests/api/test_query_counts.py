import pytest
import sqlalchemy

from stagewatch.app import list_operations
from stagewatch.clearance.models import ClearanceState
from stagewatch.database import db
from tests.api.valid_requests import RequestBuilder, get_endpoint_name
from tests.factories import post_report

# A token signs out only once, and /health needs the notification listener.
ENDPOINTS = sorted(
    set(map(get_endpoint_name, list_operations())) - {"POST /auth/sign-out", "GET /health"}
)
# The endpoints that HQ cannot call.
ROLES = {
    "POST /incidents/<incident_id>/ack": "MED",
    "POST /clearance": "RACB",
    "POST /clearance/<request_id>/ack": "0",
}


@pytest.fixture
def statements(app):
    """The SQL statements that the application executes."""
    statements = []

    def record_statement(statement, **arguments):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    sqlalchemy.event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    sqlalchemy.event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
def add_rows(factory, event, stage, hq):
    """A function that adds a row of each kind to the event, and another event to HQ's list."""

    def add_rows():
        post_report(factory.create_member(event, "CC"), stage, severity=3)
        hq.client.post(f"/stages/{stage.id}/clearance-override", json={"reason": "Off the road"})
        factory.create_clearance_request(factory.create_stage(event), state=ClearanceState.REJECTED)
        factory.create_invite(event)
        invite = factory.create_invite(factory.create_event())
        hq.client.post("/invites/redeem", json={"code": invite.code})

    return add_rows


@pytest.fixture
def count_queries(statements):
    def count_queries(user, **request):
        statements.clear()
        response = user.client.open(**request)
        assert response.status_code < 400, response.text
        return len(statements)

    return count_queries


@pytest.mark.parametrize("endpoint", ENDPOINTS)
def test_query_count_is_independent_of_the_event_size(
    factory, event, hq, mailer, add_rows, count_queries, endpoint
):
    caller = factory.create_member(event, ROLES[endpoint]) if endpoint in ROLES else hq
    builder = RequestBuilder(factory, event, mailer, caller)
    # The first call can differ from the later ones, which repeat an update.
    caller.client.open(**builder.build_request(endpoint))
    counts = set()

    for _ in range(2):
        add_rows()
        counts.add(count_queries(caller, **builder.build_request(endpoint)))

    assert len(counts) == 1


@pytest.mark.parametrize("path", ["/stages/{stageId}/incidents", "/incidents/{id}"])
def test_query_count_is_independent_of_incidents_and_history(stage, hq, count_queries, path):
    incident = post_report(hq, stage)
    initial_count = count_queries(hq, path=path.format(**incident))

    post_report(hq, stage)
    hq.client.post(f"/incidents/{incident['id']}/resolve")

    assert count_queries(hq, path=path.format(**incident)) == initial_count
