import pytest


def test_three_steps_clear_the_stage(driver):
    request = driver.request_release().json
    driver.approve_request(request)
    driver.acknowledge_release(request)

    assert driver.get_stage()["status"] == "cleared"


def test_released_request_has_three_times_in_order(driver):
    request = driver.create_request("released")

    assert request["requestedAt"] < request["approvedAt"] < request["releasedAt"]


def test_approval_alone_does_not_clear_the_stage(driver):
    driver.create_request("approved")

    assert driver.get_stage()["status"] == "closed"


def test_every_step_is_published(driver, read_messages):
    driver.create_request("released")

    *request_messages, stage_message = read_messages()
    assert [(m["data"]["state"], m["data"]["version"]) for m in request_messages] == [
        ("requested", 1),
        ("approved", 2),
        ("released", 3),
    ]
    assert stage_message == {"type": "stage.updated", "data": driver.get_stage()}


def test_notes_of_racb_and_hq_are_both_kept(driver):
    request = driver.request_release(note="All posts staffed").json

    rejected = driver.reject_request(request, note="Wait for the tractor").json

    assert (rejected["note"], rejected["decisionNote"]) == (
        "All posts staffed",
        "Wait for the tractor",
    )


@pytest.mark.parametrize(
    ("state", "reason"), [("requested", "rejected"), ("approved", "withdrawn")]
)
def test_rejection_reason_depends_on_the_state(driver, state, reason):
    rejected = driver.reject_request(driver.create_request(state)).json

    assert (rejected["state"], rejected["rejectionReason"]) == ("rejected", reason)


def test_withdrawal_does_not_show_the_note_of_the_approval(driver):
    request = driver.approve_request(driver.create_request(), note="Good to go").json

    assert driver.reject_request(request).json["decisionNote"] is None


def test_rejection_allows_a_new_request(driver):
    driver.create_request("rejected")
    driver.request_release()

    states = [request["state"] for request in driver.get_clearance()["requests"]]
    assert states == ["rejected", "requested"]


@pytest.mark.parametrize("state", ["requested", "approved"])
@pytest.mark.parametrize("initial_status", ["live", "closed"])
def test_closing_the_stage_rejects_its_active_request(driver, state, initial_status):
    driver.set_stage_status(initial_status)
    driver.create_request(state)

    driver.set_stage_status("closed")

    [request] = driver.get_clearance()["requests"]
    assert (request["state"], request["rejectionReason"]) == ("rejected", "stage_closed")


@pytest.mark.parametrize(
    ("state", "step"),
    [
        ("requested", "acknowledge_release"),
        ("rejected", "acknowledge_release"),
        ("rejected", "approve_request"),
        ("released", "reject_request"),
    ],
)
def test_step_out_of_order_is_refused(driver, state, step):
    request = driver.create_request(state)

    response = getattr(driver, step)(request)

    assert (response.status_code, response.json["code"]) == (409, "invalid_state")


def test_cleared_stage_takes_no_request(driver):
    driver.create_request("released")

    assert driver.request_release().json["code"] == "invalid_state"


@pytest.mark.parametrize("state", ["requested", "approved"])
def test_repeated_request_returns_the_active_request(driver, state):
    request = driver.create_request(state)

    response = driver.request_release()

    assert (response.status_code, response.json) == (200, request)


@pytest.mark.parametrize(
    ("state", "step"),
    [
        ("approved", "approve_request"),
        ("released", "approve_request"),
        ("rejected", "reject_request"),
        ("released", "acknowledge_release"),
    ],
)
def test_repeated_step_returns_the_current_request(driver, read_messages, state, step):
    request = driver.create_request(state)
    read_messages()

    response = getattr(driver, step)(request)

    assert (response.status_code, response.json, read_messages()) == (200, request, [])


def test_repeated_acknowledgement_does_not_clear_a_stage_closed_since(driver):
    request = driver.create_request("released")
    driver.set_stage_status("closed")

    assert driver.acknowledge_release(request).json["code"] == "invalid_state"
    assert driver.get_stage()["status"] == "closed"


def test_clearance_of_another_event_is_not_listed(driver, factory, stage):
    factory.create_clearance_request(stage)

    assert driver.get_clearance() == {"requests": [], "overrides": []}
