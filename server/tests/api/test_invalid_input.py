import json

import pytest

from stagewatch.app import list_operations
from stagewatch.database import Base
from tests.api.valid_requests import RequestBuilder, get_endpoint_name
from tests.assertions import assert_error
from tests.factories import build_report

JSON_ENDPOINTS = [
    get_endpoint_name(operation) for operation in list_operations() if operation.body_model
]
# JSON text that no field accepts: NUL, a lone surrogate, non-finite and huge numbers, containers.
INVALID_VALUES = [r'"a\u0000"', r'"\ud83d"', "NaN", "-Infinity", "1e400", "9" * 400, "[]", "{}"]


def dump_tables(database):
    """Return all rows except the failure counters, which a refusal may increment."""
    names = set(Base.metadata.tables) - {"rate_limit_counters"}
    return {name: database.execute(f"SELECT * FROM {name}").fetchall() for name in names}


@pytest.mark.parametrize("endpoint", JSON_ENDPOINTS)
def test_invalid_value_in_any_field_is_refused_and_stores_nothing(
    factory, event, hq, mailer, database, endpoint
):
    request = RequestBuilder(factory, event, mailer, hq).build_request(endpoint)
    valid_body = request.pop("json")
    original_tables = dump_tables(database)

    for field in valid_body:
        for value in INVALID_VALUES:
            body = json.dumps(valid_body | {field: "INVALID"}).replace('"INVALID"', value)
            response = hq.client.open(**request, data=body, content_type="application/json")
            assert response.status_code in (400, 422), (field, value, response.text)
            assert {"code", "message"} <= set(response.json)

    assert dump_tables(database) == original_tables


@pytest.mark.parametrize(
    "body", [b"", b"null", b"[]", b'{"a":', b"\xff\xfe", pytest.param(b"[" * 60_000, id="nested")]
)
def test_body_that_is_not_a_json_object_is_malformed(crew, body):
    assert_error(crew.client.post("/incidents", data=body), 400, "malformed_request")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("severity", 4),
        ("severity", "3"),
        ("note", "x" * 281),
        ("carNumber", "123456789"),
        ("lat", 90.1),
        ("distanceFromStartM", -1),
        ("createdAt", "2027-05-01T10:00:00"),
    ],
)
def test_refused_report_names_the_field(crew, stage, field, value):
    response = crew.client.post("/incidents", json=build_report(stage, **{field: value}))

    assert_error(response, 422, "invalid_input")
    assert list(response.json["fields"]) == [field]


@pytest.mark.parametrize(("byte_count", "status"), [(65_536, 200), (65_537, 413), (10**6, 413)])
def test_json_body_is_limited_to_64_kb(crew, byte_count, status):
    body = '{"displayName": "Sam"}'.ljust(byte_count)

    assert crew.client.patch("/me", data=body).status_code == status


@pytest.mark.parametrize(
    ("method", "path", "status", "code"),
    [
        ("GET", "/unknown", 404, "not_found"),
        ("GET", "/incidents/not-a-uuid", 404, "not_found"),
        ("GET", "/incidents/00000000-0000-0000-0000-000000000000", 404, "not_found"),
        ("DELETE", "/invites/%00", 404, "not_found"),
        ("DELETE", "/incidents", 405, "method_not_allowed"),
    ],
)
def test_routing_errors_have_the_error_body(crew, method, path, status, code):
    assert_error(crew.client.open(path, method=method), status, code)
