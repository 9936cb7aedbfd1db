"""Reads of incidents. Lists return plain rows, which cost less than ORM objects."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from stagewatch.database import db
from stagewatch.incidents.models import IncidentHistoryRow, IncidentRow
from stagewatch.incidents.schemas import Incident, IncidentDetail
from stagewatch.incidents.visibility import Viewer, build_visibility_clause

SELECT_INCIDENTS = select(IncidentRow.__table__).order_by(IncidentRow.received_at, IncidentRow.id)


def list_visible_incidents(*, event_id: UUID, viewer: Viewer) -> Sequence[Row[Any]]:
    statement = SELECT_INCIDENTS.where(
        IncidentRow.event_id == event_id, build_visibility_clause(viewer)
    )
    return db.session.execute(statement).all()


def list_stage_incidents(*, stage_id: UUID) -> Sequence[Row[Any]]:
    return db.session.execute(SELECT_INCIDENTS.where(IncidentRow.stage_id == stage_id)).all()


def load_incident_detail(incident: IncidentRow) -> IncidentDetail:
    history = db.session.scalars(
        select(IncidentHistoryRow)
        .where(
            IncidentHistoryRow.incident_id == incident.id,
            IncidentHistoryRow.incident_version <= incident.version,
        )
        .order_by(IncidentHistoryRow.incident_version)
    ).all()
    return IncidentDetail(**dict(Incident.model_validate(incident)), history=history)
