import gzip
import logging

from tests.assertions import assert_error
from tests.factories import post_report

ACCEPT_GZIP = {"Accept-Encoding": "gzip"}


def test_large_response_is_compressed_on_request(crew):
    response = crew.client.get("/timezones", headers=ACCEPT_GZIP)

    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data) == crew.client.get("/timezones").data


def test_small_response_is_not_compressed(crew):
    assert crew.client.get("/me", headers=ACCEPT_GZIP).content_encoding is None


def test_incident_list_is_not_cacheable(crew, stage):
    assert crew.client.get(f"/stages/{stage.id}/incidents").cache_control.no_store


def test_health_fails_without_a_listener(anonymous_client):
    assert_error(anonymous_client.get("/health"), 503, "service_unavailable")


def test_request_log_has_no_token_code_or_note(factory, event, stage, hq, caplog):
    invite = factory.create_invite(event)
    caplog.set_level(logging.INFO, "stagewatch")

    hq.client.delete(f"/invites/{invite.code}")
    post_report(hq, stage, note="Driver unconscious")

    assert "DELETE /invites/<code> 204" in caplog.text
    assert "POST /incidents 201" in caplog.text
    for secret in (invite.code, "unconscious", hq.headers["Authorization"].split()[1]):
        assert secret not in caplog.text
