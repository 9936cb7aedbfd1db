"""Requests generated from the OpenAPI schemas never cause a server error."""

import re
from io import BytesIO
from urllib.parse import quote

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_snake

from stagewatch.errors import ErrorBody
from stagewatch.openapi import build_document
from tests.api.valid_requests import RequestBuilder
from tests.faults.schema_strategies import build_strategy, json_values, resolve_reference

DOCUMENT = build_document()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
BODY_ENDPOINTS = [name for name, operation in OPERATIONS.items() if "requestBody" in operation]
PATH_ENDPOINTS = [name for name in OPERATIONS if "{" in name]


def build_changes_strategy(endpoint):
    """Return a strategy for up to three fields: allowed values, or any JSON value."""
    [media_type] = OPERATIONS[endpoint]["requestBody"]["content"].values()
    properties = resolve_reference(media_type["schema"], DOCUMENT)["properties"]
    allowed_fields = st.one_of(
        [st.tuples(st.just(name), build_strategy(s, DOCUMENT)) for name, s in properties.items()]
    )
    arbitrary_fields = st.tuples(st.sampled_from(list(properties)), json_values)
    return (st.lists(allowed_fields, min_size=1, max_size=3) | st.tuples(arbitrary_fields)).map(
        dict
    )


def encode_form_value(value):
    return (BytesIO(value), "file") if isinstance(value, bytes) else str(value)


def assert_no_server_error(response):
    assert response.status_code < 500, response.text
    if response.status_code >= 400:
        ErrorBody.model_validate(response.json)


@pytest.mark.parametrize("endpoint", BODY_ENDPOINTS)
def test_generated_body_causes_no_server_error(factory, mailer, endpoint):
    role = "RACB" if endpoint == "POST /clearance" else "HQ"
    rule = re.sub(r"{(\w+)}", lambda match: f"<{to_snake(match[1])}>", endpoint)

    # Changing a valid request, instead of generating all of it, gets past the identifier checks.
    @settings(max_examples=20)
    @given(changes=build_changes_strategy(endpoint))
    def send_request(changes):
        event = factory.create_event()
        caller = factory.create_member(event, role)
        request = RequestBuilder(factory, event, mailer, caller).build_request(rule)
        if "json" in request:
            request["json"] |= changes
        else:
            request["data"] |= {name: encode_form_value(value) for name, value in changes.items()}
        assert_no_server_error(caller.client.open(**request))
        # A stored date that cannot be read back would fail a list for the whole event.
        if any(name.endswith(("At", "Date")) for name in changes):
            for path in ("/events", f"/events/{event.id}/incidents", f"/events/{event.id}/invites"):
                assert_no_server_error(caller.client.get(path))

    send_request()


def test_generated_path_causes_no_server_error(hq):
    @settings(max_examples=200)
    @given(
        endpoint=st.sampled_from(PATH_ENDPOINTS), value=st.uuids().map(str) | st.text(min_size=1)
    )
    def send_request(endpoint, value):
        method, path = re.sub(r"{\w+}", quote(value, safe=""), endpoint).split()
        assert_no_server_error(hq.client.open(path, method=method, json={}))

    send_request()
