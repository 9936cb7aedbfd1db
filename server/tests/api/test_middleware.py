"""Behaviour that only appears under uvicorn and asgiref."""

import json
import threading
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from stagewatch.api.middleware import MAX_CONCURRENT_READS
from stagewatch.events import routes as event_routes
from tests.concurrency import run_concurrently
from tests.factories import build_report
from tests.threaded_server import serve_in_thread
from tests.waiting import TIMEOUT_S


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
    # A body above 64 KB pauses reading, and resuming it passes one request's context to the next.
    def send_requests():
        return {http_client.post("/unknown", content=bytes(100_000)).status_code for _ in range(40)}

    assert run_concurrently(*[send_requests] * 4) == [{404}] * 4


def test_report_is_served_while_reads_are_queued(http_client, stage, monkeypatch):
    started_reads = threading.Semaphore(0)
    reads_released = threading.Event()

    def block_read():
        started_reads.release()
        reads_released.wait(TIMEOUT_S)
        return []

    monkeypatch.setattr(event_routes, "list_timezone_names", block_read)

    with ThreadPoolExecutor(30) as executor:
        reads = [executor.submit(http_client.get, "/timezones") for _ in range(30)]
        for _ in range(MAX_CONCURRENT_READS):
            started_reads.acquire(timeout=TIMEOUT_S)
        response = http_client.post("/incidents", json=build_report(stage))
        finished_read_count = sum(read.done() for read in reads)
        reads_released.set()

    assert (response.status_code, finished_read_count) == (201, 0)
    assert {read.result().status_code for read in reads} == {200}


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
