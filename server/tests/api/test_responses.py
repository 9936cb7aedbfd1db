import gzip

from tests.assertions import assert_error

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
