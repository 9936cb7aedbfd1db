"""The Flask application behind a running uvicorn server."""

import json
import threading
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from stagewatch.api.wsgi_adapter import READ_THREAD_COUNT, SIGN_IN_THREAD_COUNT
from stagewatch.events import routes as event_routes
from tests.concurrency import run_concurrently
from tests.factories import build_report
from tests.threaded_server import serve_in_thread
from tests.waiting import TIMEOUT_S, wait_until


@pytest.fixture(scope="module")
def server_address(app, settings):
    with serve_in_thread(app, settings) as address:
        yield address


@pytest.fixture
def http_client(server_address, crew):
    with httpx.Client(
        base_url=f"http://{server_address}",
        headers=crew.headers,
        trust_env=False,
        timeout=TIMEOUT_S,
    ) as client:
        yield client


def test_requests_run_on_separate_threads(http_client, mailer, monkeypatch):
    barrier = threading.Barrier(4, timeout=TIMEOUT_S)
    monkeypatch.setattr(mailer, "send_sign_in_code", lambda email, code: barrier.wait())

    def request_code():
        return http_client.post("/auth/request", json={"email": "marshal@example.com"}).status_code

    assert run_concurrently(*[request_code] * 4) == [204] * 4


def test_keep_alive_connection_serves_consecutive_requests(http_client):
    # A body above 64 KB pauses the connection's reading and is buffered in a file.
    def send_requests():
        return {http_client.post("/unknown", content=bytes(100_000)).status_code for _ in range(40)}

    assert run_concurrently(*[send_requests] * 4) == [{404}] * 4


@pytest.mark.parametrize(
    ("method", "path", "thread_count"),
    [("GET", "/timezones", READ_THREAD_COUNT), ("POST", "/auth/request", SIGN_IN_THREAD_COUNT)],
)
def test_report_is_served_while_other_requests_are_blocked(
    http_client, stage, mailer, monkeypatch, method, path, thread_count
):
    blocked_calls = []
    released = threading.Event()

    def block_call(*arguments):
        blocked_calls.append(arguments)
        released.wait(TIMEOUT_S)
        return []

    monkeypatch.setattr(event_routes, "list_timezone_names", block_call)
    monkeypatch.setattr(mailer, "send_sign_in_code", block_call)

    with ThreadPoolExecutor(40) as executor:
        requests = [
            executor.submit(http_client.request, method, path, json={"email": f"{n}@example.com"})
            for n in range(40)
        ]
        wait_until(lambda: len(blocked_calls) == thread_count)
        response = http_client.post("/incidents", json=build_report(stage))
        finished_count = sum(request.done() for request in requests)
        released.set()

    assert (response.status_code, finished_count) == (201, 0)
    assert all(request.result().is_success for request in requests)


def test_request_and_response_headers_pass_through(http_client, stage):
    etag = http_client.get(f"/stages/{stage.id}/route").headers["ETag"]

    response = http_client.get(f"/stages/{stage.id}/route", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_chunked_body_is_read(http_client, stage):
    chunks = iter([json.dumps(build_report(stage)).encode()])

    assert http_client.post("/incidents", content=chunks).status_code == 201


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize("byte_count", [100_000, 22_000_000])
def test_oversized_body_gets_the_error_body(http_client, byte_count, is_chunked):
    body = b"{}".ljust(byte_count)

    response = http_client.post("/incidents", content=iter([body]) if is_chunked else body)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_rate_limits_count_the_address_that_a_trusted_proxy_forwards(http_client, database):
    headers = {"X-Forwarded-For": "198.51.100.1, 203.0.113.9"}

    http_client.post("/auth/request", json={"email": "marshal@example.com"}, headers=headers)

    subjects = database.execute("SELECT subject FROM rate_limit_counters").fetchall()
    assert set(subjects) == {("marshal@example.com",), ("203.0.113.9",)}
