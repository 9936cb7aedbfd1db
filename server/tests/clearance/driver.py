from tests.factories import post_report


class ClearanceDriver:
    """Calls the endpoints of one stage's clearance, each as the role that may call it."""

    def __init__(self, factory):
        self.event = factory.create_event()
        self.stage = factory.create_stage(self.event)
        self.users = {role: factory.create_member(self.event, role) for role in ("RACB", "HQ", "0")}

    def post(self, role, path, body=None):
        return self.users[role].client.post(path, json=body)

    def request_release(self, role="RACB", **fields):
        return self.post(role, "/clearance", {"stageId": str(self.stage.id), **fields})

    def approve_request(self, request, role="HQ", **fields):
        return self.post(role, f"/clearance/{request['id']}/decide", {"approved": True, **fields})

    def reject_request(self, request, role="HQ", **fields):
        return self.post(role, f"/clearance/{request['id']}/decide", {"approved": False, **fields})

    def acknowledge_release(self, request, role="0"):
        return self.post(role, f"/clearance/{request['id']}/ack")

    def override_block(self, role="HQ", **fields):
        body = {"reason": "The car is behind the barrier", **fields}
        return self.post(role, f"/stages/{self.stage.id}/clearance-override", body)

    def set_stage_status(self, status):
        return self.users["HQ"].client.patch(f"/stages/{self.stage.id}", json={"status": status})

    def report_incident(self, severity=3):
        return post_report(self.users["0"], self.stage, severity=severity)

    def update_incident(self, incident, action):
        response = self.post("HQ", f"/incidents/{incident['id']}/{action}")
        assert response.status_code == 200, response.text

    def create_request(self, state="requested"):
        """Return a request that has been taken to `state`."""
        request = self.request_release().json
        if state == "rejected":
            request = self.reject_request(request).json
        if state in ("approved", "released"):
            request = self.approve_request(request).json
        if state == "released":
            request = self.acknowledge_release(request).json
        assert request["state"] == state
        return request

    def get_stage(self):
        return self.users["0"].client.get(f"/events/{self.event.id}/stages").json[0]

    def get_clearance(self):
        return self.users["0"].client.get(f"/events/{self.event.id}/clearance").json
