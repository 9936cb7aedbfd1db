"""Compares the server with a model of the clearance rules, over random sequences of calls."""

from datetime import datetime

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.clearance.driver import ClearanceDriver

ACTIVE_STATES = ("requested", "approved")
ROLE_BY_STEP = {"approve_request": "HQ", "reject_request": "HQ", "acknowledge_release": "0"}
STEP_TIME_FIELDS = ("requestedAt", "approvedAt", "releasedAt")
# Counted from the newest record, which most calls should target.
offsets = st.sampled_from([0, 0, 0, 1])


def select_record(records, offset):
    return records[-1 - offset % len(records)]


class ClearanceMachine(RuleBasedStateMachine):
    def __init__(self, factory):
        super().__init__()
        self.driver = ClearanceDriver(factory)
        self.status = "closed"
        self.requests = []
        self.critical_incidents = []

    @property
    def blocking_count(self):
        return sum(incident["state"] == "blocking" for incident in self.critical_incidents)

    @property
    def active_requests(self):
        return [request for request in self.requests if request["state"] in ACTIVE_STATES]

    @initialize(state=st.sampled_from(ACTIVE_STATES))
    def create_first_request(self, state):
        self.requests.append({"id": self.driver.create_request(state)["id"], "state": state})

    @rule()
    def request_release(self):
        response = self.driver.request_release()
        if not self.active_requests and self.status != "cleared" and not self.blocking_count:
            self.requests.append({"id": response.json["id"], "state": "requested"})

    @rule(offset=offsets)
    def approve_request(self, offset):
        request = select_record(self.requests, offset)
        self.driver.approve_request(request)
        if request["state"] == "requested" and not self.blocking_count:
            request["state"] = "approved"

    @rule(offset=offsets)
    def reject_request(self, offset):
        request = select_record(self.requests, offset)
        self.driver.reject_request(request)
        if request["state"] in ACTIVE_STATES:
            request["state"] = "rejected"

    @rule(offset=offsets)
    def acknowledge_release(self, offset):
        request = select_record(self.requests, offset)
        self.driver.acknowledge_release(request)
        if request["state"] == "approved" and not self.blocking_count:
            request["state"] = "released"
            self.status = "cleared"

    @rule(step=st.sampled_from(list(ROLE_BY_STEP)), role=st.sampled_from(["RACB", "HQ", "0"]))
    def take_step_with_wrong_role(self, step, role):
        if role != ROLE_BY_STEP[step]:
            assert getattr(self.driver, step)(self.requests[-1], role).status_code == 403

    @rule(role=st.sampled_from(["HQ", "0"]))
    def request_release_with_wrong_role(self, role):
        assert self.driver.request_release(role).status_code == 403

    @rule(status=st.sampled_from(["live", "closed"]))
    def set_stage_status(self, status):
        self.driver.set_stage_status(status)
        self.status = status
        if status == "closed":
            for request in self.active_requests:
                request["state"] = "rejected"

    @rule(severity=st.sampled_from([3, 3, 2]))
    def report_incident(self, severity):
        incident = self.driver.report_incident(severity)
        if severity == 3:
            self.critical_incidents.append({"id": incident["id"], "state": "blocking"})

    @precondition(lambda self: self.critical_incidents)
    @rule(offset=offsets, action=st.sampled_from(["resolve", "reopen"]))
    def update_incident(self, offset, action):
        incident = select_record(self.critical_incidents, offset)
        self.driver.update_incident(incident, action)
        if action == "resolve":
            incident["state"] = "resolved"
        elif incident["state"] == "resolved":
            incident["state"] = "blocking"

    @rule()
    def override_block(self):
        self.driver.override_block()
        for incident in self.critical_incidents:
            if incident["state"] == "blocking":
                incident["state"] = "overridden"

    @invariant()
    def check_next_step_cannot_pass_a_block(self):
        if not self.blocking_count or self.status == "cleared":
            return
        match self.requests[-1]:
            case {"state": "requested"} as request:
                response = self.driver.approve_request(request)
            case {"state": "approved"} as request:
                response = self.driver.acknowledge_release(request)
            case _:
                response = self.driver.request_release()
        assert response.json.get("code") == "clearance_blocked"

    @invariant()
    def check_server_matches_model(self):
        stage, requests = self.driver.get_stage(), self.driver.get_clearance()["requests"]
        assert (stage["status"], stage["blockingIncidentCount"]) == (
            self.status,
            self.blocking_count,
        )
        assert [{"id": r["id"], "state": r["state"]} for r in requests] == self.requests

    @invariant()
    def check_one_active_request_at_most(self):
        requests = self.driver.get_clearance()["requests"]
        assert sum(request["state"] in ACTIVE_STATES for request in requests) <= 1

    @invariant()
    def check_cleared_stage_has_three_steps_in_order(self):
        if self.driver.get_stage()["status"] != "cleared":
            return
        request = self.driver.get_clearance()["requests"][-1]
        times = [datetime.fromisoformat(request[field]) for field in STEP_TIME_FIELDS]
        assert times == sorted(times)


def test_server_follows_the_clearance_rules(factory):
    run_state_machine_as_test(
        lambda: ClearanceMachine(factory),
        settings=settings(max_examples=30, stateful_step_count=12),
    )
