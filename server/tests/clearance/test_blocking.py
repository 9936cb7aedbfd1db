import pytest

from tests.factories import post_report


def assert_blocked(response):
    assert (response.status_code, response.json["code"]) == (409, "clearance_blocked")


def test_critical_incident_blocks_the_request(driver):
    driver.report_incident()

    assert_blocked(driver.request_release())


@pytest.mark.parametrize(
    ("state", "step"), [("requested", "approve_request"), ("approved", "acknowledge_release")]
)
def test_critical_incident_blocks_a_later_step(driver, state, step):
    request = driver.create_request(state)
    driver.report_incident()

    assert_blocked(getattr(driver, step)(request))


def test_blocked_request_can_still_be_rejected(driver):
    request = driver.create_request("approved")
    driver.report_incident()

    assert driver.reject_request(request).json["state"] == "rejected"


def test_acknowledged_critical_incident_still_blocks(driver, factory):
    incident = driver.report_incident()
    medical = factory.create_member(driver.event, "MED")
    assert medical.client.post(f"/incidents/{incident['id']}/ack").status_code == 200

    assert_blocked(driver.request_release())


def test_resolved_critical_incident_does_not_block(driver):
    driver.update_incident(driver.report_incident(), "resolve")

    assert driver.request_release().status_code == 201


def test_serious_incident_does_not_block(driver):
    driver.report_incident(severity=2)

    assert driver.request_release().status_code == 201


def test_critical_incident_on_another_stage_does_not_block(driver, factory):
    post_report(driver.users["0"], factory.create_stage(driver.event), severity=3)

    assert driver.request_release().status_code == 201


def test_override_allows_the_release(driver):
    driver.report_incident()
    driver.override_block()

    driver.create_request("released")

    assert driver.get_stage()["status"] == "cleared"


def test_override_is_listed_with_its_reason_and_incidents(driver):
    incident = driver.report_incident()

    driver.override_block(reason="Crew is out")

    [override] = driver.get_clearance()["overrides"]
    assert (override["reason"], override["incidentIds"]) == ("Crew is out", [incident["id"]])


def test_override_publishes_the_incident_the_stage_and_itself(driver, read_messages):
    driver.report_incident()
    read_messages()

    driver.override_block()

    types = [message["type"] for message in read_messages()]
    assert types == ["incident.updated", "stage.updated", "clearance.overridden"]


def test_override_needs_a_reason(driver):
    driver.report_incident()

    assert list(driver.override_block(reason="  ").json["fields"]) == ["reason"]


def test_override_does_not_cover_a_later_incident(driver):
    driver.report_incident()
    driver.override_block()
    driver.report_incident()

    assert_blocked(driver.request_release())


def test_override_does_not_cover_a_reopened_incident(driver):
    incident = driver.report_incident()
    driver.override_block()
    driver.update_incident(incident, "resolve")
    driver.update_incident(incident, "reopen")

    assert_blocked(driver.request_release())


def test_override_is_accepted_for_the_incidents_that_hq_was_shown(driver):
    incident = driver.report_incident()

    assert driver.override_block(incidentIds=[incident["id"]]).status_code == 201


def test_override_is_refused_when_hq_was_not_shown_an_incident(driver):
    shown_incident = driver.report_incident()
    driver.report_incident()

    assert_blocked(driver.override_block(incidentIds=[shown_incident["id"]]))
    assert driver.get_stage()["blockingIncidentCount"] == 2


def test_repeated_override_returns_the_first(driver):
    driver.report_incident()
    override = driver.override_block().json

    response = driver.override_block()

    assert (response.status_code, response.json) == (200, override)


def test_override_without_a_block_is_refused(driver):
    assert driver.override_block().json["code"] == "invalid_state"
