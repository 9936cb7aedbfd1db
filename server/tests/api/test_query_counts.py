import pytest
import sqlalchemy

from stagewatch.clearance.models import ClearanceState
from stagewatch.database import db
from tests.factories import post_report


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


@pytest.mark.parametrize(
    "path",
    [
        "/events",
        "/events/{event.id}/members",
        "/events/{event.id}/invites",
        "/events/{event.id}/stages",
        "/events/{event.id}/incidents",
        "/events/{event.id}/clearance",
        "/events/{event.id}/snapshot",
        "/stages/{stage.id}/incidents",
        "/incidents/{incident[id]}",
    ],
)
def test_query_count_is_independent_of_the_row_count(factory, event, stage, hq, statements, path):
    incident = post_report(hq, stage)

    def count_queries():
        statements.clear()
        assert hq.client.get(path.format(event=event, stage=stage, incident=incident)).json
        return len(statements)

    def add_rows():
        post_report(factory.create_member(event, "CC"), stage, severity=3)
        hq.client.post(f"/stages/{stage.id}/clearance-override", json={"reason": "Off the road"})
        factory.create_clearance_request(factory.create_stage(event), state=ClearanceState.REJECTED)
        factory.create_invite(event)
        hq.client.post(
            "/invites/redeem", json={"code": factory.create_invite(factory.create_event()).code}
        )
        for action in ("resolve", "reopen"):
            hq.client.post(f"/incidents/{incident['id']}/{action}")

    add_rows()
    initial_count = count_queries()
    add_rows()
    add_rows()

    assert count_queries() == initial_count
