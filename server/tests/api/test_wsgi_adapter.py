"""The Flask application behind a running uvicorn server."""

import json
import socket
import threading
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from stagewatch.api.wsgi_adapter import READ_THREAD_COUNT, SIGN_IN_THREAD_COUNT
from stagewatch.events import routes as event_routes
from tests.concurrency import run_concurrently
from tests.factories import build_report
from tests.waiting import TIMEOUT_S, wait_until


class Blocker:
    def __init__(self):
        self.calls = []
        self.released = threading.Event()

    def block_call(self, *arguments):
        self.calls.append(arguments)
        self.released.wait(TIMEOUT_S)
        return []


@pytest.fixture
def blocker(mailer, monkeypatch):
    """Blocks the threads that serve GET /timezones and POST /auth/request until it is released."""
    blocker = Blocker()
    monkeypatch.setattr(event_routes, "list_timezone_names", blocker.block_call)
    monkeypatch.setattr(mailer, "send_sign_in_code", blocker.block_call)
    return blocker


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
    http_client, stage, blocker, method, path, thread_count
):
    with ThreadPoolExecutor(40) as executor:
        requests = [
            executor.submit(http_client.request, method, path, json={"email": f"{n}@example.com"})
            for n in range(40)
        ]
        wait_until(lambda: len(blocker.calls) == thread_count)
        response = http_client.post("/incidents", json=build_report(stage))
        finished_count = sum(request.done() for request in requests)
        blocker.released.set()

    assert (response.status_code, finished_count) == (201, 0)
    assert all(request.result().is_success for request in requests)


def test_queued_read_is_dropped_when_its_client_disconnects(http_client, crew, blocker):
    url = http_client.base_url
    request = f"GET /timezones HTTP/1.1\r\nAuthorization: {crew.headers['Authorization']}\r\n\r\n"

    def wait_for_event_loop():
        http_client.post("/unknown")

    with ThreadPoolExecutor() as executor:
        for _ in range(READ_THREAD_COUNT):
            executor.submit(http_client.get, "/timezones")
        wait_until(lambda: len(blocker.calls) == READ_THREAD_COUNT)
        with socket.create_connection((url.host, url.port), TIMEOUT_S) as connection:
            connection.sendall(request.encode())
            wait_for_event_loop()
        wait_for_event_loop()
        blocker.released.set()
    # Reads start in order of arrival, so this one follows the abandoned one.
    http_client.get("/timezones")

    assert len(blocker.calls) == READ_THREAD_COUNT + 1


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
