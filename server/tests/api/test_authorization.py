"""Calls every endpoint as every role, a non-member, a revoked member and without a token."""

import pytest

from stagewatch.dependencies import get_dependencies
from stagewatch.memberships.roles import Role
from tests.api.valid_requests import RequestBuilder

ROLES = {role.value for role in Role}
SIGNED_IN = ROLES | {"non-member", "revoked"}
EVERYONE = SIGNED_IN | {"anonymous"}
HQ = {"HQ"}

ALLOWED_CALLERS = {
    "GET /health": EVERYONE,
    "GET /help": EVERYONE,
    "POST /auth/request": EVERYONE,
    "POST /auth/verify": EVERYONE,
    "POST /auth/sign-out": SIGNED_IN,
    "GET /me": SIGNED_IN,
    "PATCH /me": SIGNED_IN,
    "GET /timezones": SIGNED_IN,
    "GET /events": SIGNED_IN,
    "POST /events": SIGNED_IN,
    "PATCH /events/<event_id>": HQ,
    "GET /events/<event_id>/members": HQ,
    "PATCH /events/<event_id>/members/<user_id>": HQ,
    "GET /events/<event_id>/invites": HQ,
    "POST /events/<event_id>/invites": HQ,
    "DELETE /invites/<code>": HQ,
    "POST /invites/redeem": SIGNED_IN,
    "GET /events/<event_id>/stages": ROLES,
    "POST /stages/preview": HQ,
    "POST /stages": HQ,
    "PATCH /stages/<stage_id>": HQ,
    "DELETE /stages/<stage_id>": HQ,
    "GET /stages/<stage_id>/route": ROLES,
    "PUT /stages/<stage_id>/route": HQ,
    "POST /stages/<stage_id>/copy": HQ,
    "GET /events/<event_id>/incidents": ROLES,
    "GET /stages/<stage_id>/incidents": ROLES,
    "POST /incidents": ROLES,
    "GET /incidents/<incident_id>": ROLES,
    "POST /incidents/<incident_id>/mark-seen": {"HQ", "SC"},
    "POST /incidents/<incident_id>/ack": {"MED", "REC"},
    "POST /incidents/<incident_id>/assign": HQ,
    "POST /incidents/<incident_id>/resolve": HQ,
    "POST /incidents/<incident_id>/reopen": HQ,
    "PUT /incidents/<incident_id>/photo": ROLES,
    "GET /incidents/<incident_id>/photo": ROLES,
    "GET /events/<event_id>/clearance": ROLES,
    "GET /events/<event_id>/snapshot": ROLES,
    "POST /clearance": {"RACB"},
    "POST /clearance/<request_id>/decide": HQ,
    "POST /clearance/<request_id>/ack": {"0"},
    "POST /stages/<stage_id>/clearance-override": HQ,
}


@pytest.fixture(autouse=True)
def report_listener_connected(app):
    with app.app_context():
        listener_connected = get_dependencies().listener_connected
    listener_connected.set()
    yield
    listener_connected.clear()


def get_expected_outcome(endpoint, caller_name):
    if caller_name in ALLOWED_CALLERS[endpoint]:
        return "allowed"
    if caller_name == "anonymous":
        return (401, "unauthenticated")
    if endpoint == "DELETE /invites/<code>":
        return (404, "not_found")
    return (403, "forbidden" if caller_name in ROLES else "not_member")


def test_table_lists_every_endpoint(app):
    endpoints = {
        f"{method} {rule.rule.replace('uuid:', '')}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert set(ALLOWED_CALLERS) == endpoints


@pytest.mark.parametrize("endpoint", ALLOWED_CALLERS)
def test_endpoint_admits_only_its_callers(factory, event, anonymous_client, mailer, endpoint):
    members = {role: factory.create_member(event, role) for role in ROLES}
    clients = {role: member.client for role, member in members.items()} | {
        "non-member": factory.create_member(factory.create_event(), "HQ").client,
        "revoked": factory.create_member(event, "HQ", active=False).client,
        "anonymous": anonymous_client,
    }
    default_reporter = factory.create_member(event, "CC")

    outcomes = {}
    for name, client in clients.items():
        builder = RequestBuilder(factory, event, mailer, members.get(name, default_reporter))
        response = client.open(**builder.build_request(endpoint))
        is_allowed = response.status_code < 300
        outcomes[name] = "allowed" if is_allowed else (response.status_code, response.json["code"])

    assert outcomes == {name: get_expected_outcome(endpoint, name) for name in EVERYONE}
