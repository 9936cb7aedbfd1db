"""The demo rally: the first hours of a rally day, replayed up to the present moment."""

import random
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import time_machine
from sqlalchemy import select

from dev.demo_client import TIMEZONE, DemoClient, JsonObject
from dev.mailer import MemoryMailer
from stagewatch.app import create_app
from stagewatch.config import Settings
from stagewatch.database import db
from stagewatch.events.models import EventRow
from stagewatch.memberships.roles import Role

REPLAY_DURATION = timedelta(hours=3)


def seed_empty_database(settings: Settings) -> None:
    """Create the demo rally, unless the database already has an event."""
    mailer = MemoryMailer()
    app = create_app(settings, mailer)
    with app.app_context():
        engine = db.engine
        is_empty = db.session.scalar(select(EventRow.id).limit(1)) is None
    if is_empty:
        now = datetime.now(UTC)
        with time_machine.travel(now - REPLAY_DURATION) as traveller:
            RallyDay(DemoClient(app, mailer), traveller, now).replay_day()
    engine.dispose()


class RallyDay:
    def __init__(
        self, client: DemoClient, traveller: time_machine.Traveller, now: datetime
    ) -> None:
        self._client = client
        self._traveller = traveller
        self._now = now
        self._random = random.Random(0)

    def replay_day(self) -> None:
        client = self._client
        today = self._now.astimezone(ZoneInfo(TIMEZONE)).date()
        event = client.create_event("Rallye des Fagnes", today, day_count=2)
        wanne, la_gleize, rosier, ster, _ = client.create_stages(
            event, ["Wanne", "La Gleize", "Col du Rosier", "Ster", "Bellevaux"]
        )
        client.post(Role.HQ, f"/stages/{wanne['id']}/copy", number=6, name="Wanne 2")
        client.create_invite(event, Role.CC)
        self._replay_finished_stage(wanne)
        self._replay_running_stage(la_gleize)
        self._replay_blocked_stage(rosier)
        self._replay_stage_awaiting_approval(ster)

        sprint = client.create_event("Sprint de l'Amblève", today + timedelta(weeks=3), day_count=1)
        client.create_stages(sprint, ["Bellevaux", "Ster"])
        client.create_event("Boucles de la Salm", today + timedelta(weeks=9), day_count=2)

    def _replay_finished_stage(self, stage: JsonObject) -> None:
        self._client.set_stage_status(stage, "live")
        self._set_clock(minutes_ago=172)
        tape = self._file_seen_report(
            Role.TRIPLE_ZERO, stage, 3.4, severity=1, note="Tape down at the junction."
        )
        self._set_clock(minutes_ago=163)
        self._client.update_incident(Role.HQ, tape, "resolve")
        self._release_stage(stage, minutes_ago=155)
        self._set_clock(minutes_ago=128)
        crash = self._file_seen_report(
            Role.CC, stage, 7.9, type="crash", carNumber="14", note="In the ditch. Crew shows OK."
        )
        self._dispatch_crew(crash, Role.REC)
        self._set_clock(minutes_ago=84)
        self._client.update_incident(Role.HQ, crash, "resolve")
        self._client.set_stage_status(stage, "closed")

    def _replay_running_stage(self, stage: JsonObject) -> None:
        self._client.set_stage_status(stage, "live")
        self._release_stage(stage, minutes_ago=62)
        self._set_clock(minutes_ago=26)
        note = "Stopped on the outside of the bend, rear wheel off. Cars can pass."
        blockage = self._file_seen_report(
            Role.CC, stage, 8.3, type="blockage", carNumber="41", note=note
        )
        self._dispatch_crew(blockage, Role.REC)
        self._set_clock(minutes_ago=17)
        self._file_seen_report(
            Role.TC, stage, 2.6, type="debris", severity=1, note="Gravel pulled out of the cut."
        )

    def _replay_blocked_stage(self, stage: JsonObject) -> None:
        self._client.set_stage_status(stage, "live")
        self._set_clock(minutes_ago=21)
        self._file_seen_report(
            Role.TRIPLE_ZERO, stage, 3.1, type="debris", note="Bale on the line at the hairpin."
        )
        self._set_clock(minutes_ago=6)
        note = "Van off the road into the trees. Driver conscious, still inside."
        crash = self._file_seen_report(
            Role.DOUBLE_ZERO, stage, 6.8, type="crash", severity=3, note=note
        )
        self._client.assign_incident(crash, Role.MED)

    def _replay_stage_awaiting_approval(self, stage: JsonObject) -> None:
        self._client.set_stage_status(stage, "live")
        self._set_clock(minutes_ago=12)
        note = "About twenty people in the run-off area."
        self._file_seen_report(Role.CC, stage, 2.1, type="spectator", isHazard=True, note=note)
        self._set_clock(minutes_ago=2)
        note = "All posts staffed. Spectators at km 2.1 moved back."
        self._client.post(Role.RACB, "/clearance", stageId=stage["id"], note=note)

    def _release_stage(self, stage: JsonObject, *, minutes_ago: int) -> None:
        self._set_clock(minutes_ago=minutes_ago)
        request = self._client.post(Role.RACB, "/clearance", stageId=stage["id"])
        self._advance_clock()
        self._client.post(Role.HQ, f"/clearance/{request['id']}/decide", approved=True)
        self._advance_clock()
        self._client.post(Role.ZERO, f"/clearance/{request['id']}/ack")

    def _file_seen_report(
        self, role: Role, stage: JsonObject, km: float, **fields: object
    ) -> JsonObject:
        incident = self._client.file_report(role, stage, km, **fields)
        self._advance_clock()
        self._client.update_incident(Role.HQ, incident, "mark-seen")
        self._advance_clock()
        return incident

    def _dispatch_crew(self, incident: JsonObject, role: Role) -> None:
        self._client.assign_incident(incident, role)
        self._advance_clock()
        self._client.update_incident(role, incident, "ack")

    def _set_clock(self, *, minutes_ago: int) -> None:
        self._traveller.move_to(self._now - timedelta(minutes=minutes_ago))

    def _advance_clock(self) -> None:
        """Skip the time that a person takes to respond."""
        self._traveller.shift(timedelta(seconds=self._random.randint(12, 55)))
