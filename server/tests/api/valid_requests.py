"""A valid request for each endpoint, with the rows that it needs."""

import re
from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

from stagewatch.clearance.models import ClearanceState
from tests.factories import build_report, post_report
from tests.images import encode_image, upload_photo

GPX = (
    b'<gpx><trk><trkseg><trkpt lat="50" lon="5"/><trkpt lat="50.01" lon="5"/></trkseg></trk></gpx>'
)


def get_endpoint_name(operation):
    return f"{operation.method} {operation.rule.replace('uuid:', '')}"


class RequestBuilder:
    def __init__(self, factory, event, mailer, reporter):
        self.factory = factory
        self.event = event
        self.mailer = mailer
        self.reporter = reporter

    def build_request(self, endpoint):
        """Return the test client's arguments for `endpoint`, such as "GET /stages/<stage_id>"."""
        method, rule = endpoint.split()
        path = re.sub("<(.+?)>", lambda match: str(self.create_parameter(match[1], endpoint)), rule)
        return {"method": method, "path": path} | self.create_body(endpoint)

    def create_parameter(self, name, endpoint):
        match name:
            case "event_id":
                return self.event.id
            case "user_id":
                return self.factory.create_member(self.event, "TC").id
            case "code":
                return self.factory.create_invite(self.event).code
            case "stage_id":
                stage = self.create_stage()
                if endpoint.endswith("clearance-override"):
                    post_report(self.reporter, stage, severity=3)
                return stage.id
            case "incident_id":
                incident = post_report(self.reporter, self.create_stage())
                if endpoint == "GET /incidents/<incident_id>/photo":
                    upload_photo(self.reporter, incident, encode_image())
                return incident["id"]
            case "request_id":
                is_approved = endpoint.endswith("ack")
                state = ClearanceState.APPROVED if is_approved else ClearanceState.REQUESTED
                return self.factory.create_clearance_request(self.create_stage(), state=state).id

    def create_body(self, endpoint):
        stage_fields = {"number": next(self.factory.sequence), "name": "Stage"}
        email = f"{uuid4().hex}@example.com"
        match endpoint:
            case "POST /auth/request":
                return {"json": {"email": email}}
            case "POST /auth/verify":
                self.reporter.client.post("/auth/request", json={"email": email})
                return {"json": {"email": email, "code": self.mailer.codes_by_email[email]}}
            case "PATCH /me":
                return {"json": {"displayName": "Post 14"}}
            case "POST /events" | "PATCH /events/<event_id>":
                dates = {"startDate": "2027-03-13", "endDate": "2027-03-14"}
                return {"json": dates | {"name": "Rally", "timezone": "UTC", "alertRadiusM": 200}}
            case "PATCH /events/<event_id>/members/<user_id>":
                return {"json": {"role": "CC", "active": True}}
            case "POST /events/<event_id>/invites":
                expires_at = datetime.now(UTC) + timedelta(days=1)
                return {"json": {"role": "CC", "expiresAt": expires_at.isoformat()}}
            case "POST /invites/redeem":
                return {
                    "json": {"code": self.factory.create_invite(self.factory.create_event()).code}
                }
            case "POST /stages/preview" | "POST /stages" | "PUT /stages/<stage_id>/route":
                gpx_file = (BytesIO(GPX), "stage.gpx")
                return {"data": stage_fields | {"eventId": str(self.event.id), "gpx": gpx_file}}
            case "PATCH /stages/<stage_id>" | "POST /stages/<stage_id>/copy":
                return {"json": stage_fields}
            case "POST /incidents":
                fields = {"lat": 50, "lng": 5, "distanceFromStartM": 0, "severity": 2}
                return {"json": build_report(self.create_stage(), **fields, note="", carNumber="")}
            case "POST /incidents/<incident_id>/assign":
                return {"json": {"role": "MED"}}
            case "PUT /incidents/<incident_id>/photo":
                return {"data": {"photo": (BytesIO(encode_image()), "photo.jpg")}}
            case "POST /clearance":
                return {"json": {"stageId": str(self.create_stage().id), "note": ""}}
            case "POST /clearance/<request_id>/decide":
                return {"json": {"approved": True, "note": ""}}
            case "POST /stages/<stage_id>/clearance-override":
                return {"json": {"reason": "The car is off the road"}}
        return {}

    def create_stage(self):
        return self.factory.create_stage(self.event)
