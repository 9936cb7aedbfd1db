"""Creates rows directly, so that a test calls only the endpoint that it is about."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from itertools import count
from uuid import UUID, uuid4

from flask.testing import FlaskClient

from stagewatch.auth.models import UserRow
from stagewatch.auth.sessions import create_session_token
from stagewatch.clearance.models import ClearanceRequestRow
from stagewatch.database import db
from stagewatch.events.models import EventRow
from stagewatch.memberships.models import InviteRow, MembershipRow
from stagewatch.memberships.roles import Role
from stagewatch.stages.models import StageRow

# Due north, with 1,000 m between points.
ROUTE_POINTS = [
    {"lat": 50.0 + index * 0.009, "lng": 5.0, "distance_m": index * 1000.0} for index in range(6)
]


@dataclass
class SignedInUser:
    id: UUID
    email: str
    headers: dict[str, str]
    client: FlaskClient


def build_report(stage, **fields):
    """Return a POST /incidents body."""
    required_fields = {
        "clientId": str(uuid4()),
        "stageId": str(stage.id),
        "createdAt": datetime.now(UTC).isoformat(),
    }
    return required_fields | fields


def post_report(user, stage, **fields):
    """File an incident through the API and return it."""
    response = user.client.post("/incidents", json=build_report(stage, **fields))
    assert response.status_code == 201, response.text
    return response.json


class Factory:
    def __init__(self, app):
        self.app = app
        self.sequence = count(1)

    def save_row(self, row):
        with self.app.app_context():
            db.session.add(row)
            db.session.commit()
        return row

    def create_user(self):
        email = f"{uuid4().hex}@example.com"
        user = self.save_row(UserRow(email=email, display_name="Sam", created_at=datetime.now(UTC)))
        with self.app.app_context():
            authorization = f"Bearer {create_session_token(user.id)}"
            db.session.commit()
        client = self.app.test_client(use_cookies=False)
        client.environ_base["HTTP_AUTHORIZATION"] = authorization
        return SignedInUser(user.id, email, {"Authorization": authorization}, client)

    def create_event(self, **columns):
        """Create an event without members."""
        defaults = {
            "name": "Test Rally",
            "start_date": date(2027, 5, 1),
            "end_date": date(2027, 5, 2),
            "timezone": "Europe/Brussels",
            "alert_radius_m": 300,
            "created_by": self.create_user().id,
        }
        return self.save_row(EventRow(**defaults | columns))

    def create_member(self, event, role, *, active=True):
        user = self.create_user()
        self.save_row(
            MembershipRow(event_id=event.id, user_id=user.id, role=Role(role), active=active)
        )
        return user

    def create_stage(self, event, **columns):
        defaults = {
            "event_id": event.id,
            "number": next(self.sequence),
            "name": "Test Stage",
            "length_m": 5000,
            "route_points": ROUTE_POINTS,
        }
        return self.save_row(StageRow(**defaults | columns))

    def create_invite(self, event, **columns):
        now = datetime.now(UTC)
        defaults = {
            "code": f"{next(self.sequence):06}".translate(str.maketrans("01", "AB")),
            "event_id": event.id,
            "role": Role.CC,
            "created_at": now,
            "expires_at": now + timedelta(days=1),
        }
        return self.save_row(InviteRow(**defaults | columns))

    def create_clearance_request(self, stage, **columns):
        defaults = {
            "event_id": stage.event_id,
            "stage_id": stage.id,
            "requested_by": self.create_user().id,
            "requested_at": datetime.now(UTC),
        }
        return self.save_row(ClearanceRequestRow(**defaults | columns))
