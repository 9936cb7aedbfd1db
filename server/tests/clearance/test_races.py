"""In each test, both transactions have read their rows before either one commits."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from tests.concurrency import run_concurrently
from tests.stage_lock import hold_stage_lock, wait_for_lock_waiters


@pytest.fixture
def run_race(settings, database, driver):
    """A function that runs two calls concurrently and gives the stage lock to the first."""

    def run_race(first_call, second_call):
        futures = []
        with ThreadPoolExecutor() as executor, hold_stage_lock(settings, driver.stage):
            for call in (first_call, second_call):
                futures.append(executor.submit(call))
                wait_for_lock_waiters(database, len(futures))
        return [future.result() for future in futures]

    return run_race


def test_concurrent_requests_create_one_request(driver):
    responses = run_concurrently(*[driver.request_release] * 6)

    assert sorted(response.status_code for response in responses) == [200] * 5 + [201]
    assert [responses[0].json] == driver.get_clearance()["requests"]


def test_rejection_after_a_concurrent_approval_withdraws_it(driver, run_race):
    request = driver.create_request()

    _, rejection = run_race(
        partial(driver.approve_request, request), partial(driver.reject_request, request)
    )

    assert (rejection.json["rejectionReason"], rejection.json["version"]) == ("withdrawn", 3)


def test_approval_after_a_concurrent_rejection_is_refused(driver, run_race):
    request = driver.create_request()

    _, approval = run_race(
        partial(driver.reject_request, request), partial(driver.approve_request, request)
    )

    assert approval.json["code"] == "invalid_state"


def test_acknowledgement_after_a_concurrent_critical_report_is_blocked(driver, run_race):
    request = driver.create_request("approved")

    _, response = run_race(driver.report_incident, partial(driver.acknowledge_release, request))

    assert (response.json["code"], driver.get_stage()["status"]) == ("clearance_blocked", "closed")


def test_critical_report_after_a_concurrent_acknowledgement_publishes_a_warning(
    driver, run_race, read_messages
):
    request = driver.create_request("approved")

    run_race(partial(driver.acknowledge_release, request), driver.report_incident)

    *_, stage = (m["data"] for m in read_messages() if m["type"] == "stage.updated")
    assert (stage["status"], stage["blockingIncidentCount"], stage["version"]) == ("cleared", 1, 3)


def test_acknowledgement_after_a_concurrent_withdrawal_is_refused(driver, run_race):
    request = driver.create_request("approved")

    _, response = run_race(
        partial(driver.reject_request, request), partial(driver.acknowledge_release, request)
    )

    assert (response.json["code"], driver.get_stage()["status"]) == ("invalid_state", "closed")


def test_acknowledgement_after_a_concurrent_close_is_refused(driver, run_race):
    request = driver.create_request("approved")

    _, response = run_race(
        partial(driver.set_stage_status, "closed"), partial(driver.acknowledge_release, request)
    )

    assert response.json["code"] == "invalid_state"
