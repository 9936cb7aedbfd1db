"""Acts as the demo rally's crew through the API, so that seeded data obeys the same rules."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

from flask import Flask

from dev.logins import LOGINS, Login
from dev.mailer import MemoryMailer
from stagewatch.memberships.roles import Role
from stagewatch.stages.geometry import locate_distance
from stagewatch.stages.schemas import StageRoute

ROUTE_DIRECTORY = Path(__file__).parent / "routes"
TIMEZONE = "Europe/Brussels"

JsonObject = dict[str, Any]


class DemoClient:
    def __init__(self, app: Flask, mailer: MemoryMailer) -> None:
        self._client = app.test_client()
        self._mailer = mailer
        self._tokens_by_role: dict[Role, str] = {}
        for login in LOGINS:
            self._sign_in(login)

    def send_request(self, role: Role, method: str, path: str, **options: Any) -> JsonObject:
        token = self._tokens_by_role.get(role)
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        response = self._client.open(path, method=method, headers=headers, **options)
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} gave {response.status_code}: {response.text}")
        return response.get_json(silent=True) or {}

    def post(self, role: Role, path: str, /, **body: object) -> JsonObject:
        return self.send_request(role, "POST", path, json=body)

    def create_event(self, name: str, start_date: date, *, day_count: int) -> JsonObject:
        """Create an event that every login has joined."""
        event = self.post(
            Role.HQ,
            "/events",
            name=name,
            startDate=start_date.isoformat(),
            endDate=(start_date + timedelta(days=day_count - 1)).isoformat(),
            timezone=TIMEZONE,
        )
        for role in Role:
            if role != Role.HQ:
                self.post(role, "/invites/redeem", code=self.create_invite(event, role)["code"])
        return event

    def create_invite(self, event: JsonObject, role: Role) -> JsonObject:
        expires_at = (datetime.now(UTC) + timedelta(days=7)).isoformat()
        return self.post(Role.HQ, f"/events/{event['id']}/invites", role=role, expiresAt=expires_at)

    def create_stages(self, event: JsonObject, names: Sequence[str]) -> list[JsonObject]:
        """Import the GPX file of each name from `ROUTE_DIRECTORY`, numbered from 1."""
        stages = []
        for number, name in enumerate(names, start=1):
            with (ROUTE_DIRECTORY / f"{name.lower().replace(' ', '-')}.gpx").open("rb") as gpx:
                form = {"eventId": event["id"], "number": number, "name": name, "gpx": gpx}
                stages.append(self.send_request(Role.HQ, "POST", "/stages", data=form))
        return stages

    def set_stage_status(self, stage: JsonObject, status: str) -> None:
        self.send_request(Role.HQ, "PATCH", f"/stages/{stage['id']}", json={"status": status})

    def file_report(self, role: Role, stage: JsonObject, km: float, **fields: object) -> JsonObject:
        route = StageRoute.model_validate(
            self.send_request(role, "GET", f"/stages/{stage['id']}/route")
        )
        position = locate_distance(route.model_dump(by_alias=False)["route_points"], km * 1000)
        return self.post(
            role,
            "/incidents",
            clientId=str(uuid4()),
            stageId=stage["id"],
            createdAt=datetime.now(UTC).isoformat(),
            lat=position.lat,
            lng=position.lng,
            accuracyM=6,
            distanceFromStartM=round(km * 1000),
            **fields,
        )

    def update_incident(self, role: Role, incident: JsonObject, action: str) -> None:
        self.post(role, f"/incidents/{incident['id']}/{action}")

    def assign_incident(self, incident: JsonObject, role: Role) -> None:
        self.post(Role.HQ, f"/incidents/{incident['id']}/assign", role=role)

    def _sign_in(self, login: Login) -> None:
        self.post(login.role, "/auth/request", email=login.email)
        code = self._mailer.codes_by_email[login.email]
        session = self.post(login.role, "/auth/verify", email=login.email, code=code)
        self._tokens_by_role[login.role] = session["token"]
        self.send_request(login.role, "PATCH", "/me", json={"displayName": login.display_name})
