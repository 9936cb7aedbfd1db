"""Reads of incidents. Lists return plain rows, which cost less than ORM objects."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select

from stagewatch.database import db, fetch_rows
from stagewatch.incidents.models import IncidentHistoryRow, IncidentRow
from stagewatch.incidents.schemas import Incident, IncidentDetail
from stagewatch.incidents.visibility import build_visibility_clause
from stagewatch.memberships.access import Membership
from stagewatch.memberships.roles import Role

SELECT_INCIDENTS = select(IncidentRow.__table__).order_by(IncidentRow.received_at, IncidentRow.id)
SELECT_STAGE_INCIDENTS = SELECT_INCIDENTS.where(IncidentRow.stage_id == bindparam("stage_id"))
SELECT_VISIBLE_INCIDENTS_BY_ROLE = {
    role: SELECT_INCIDENTS.where(
        IncidentRow.event_id == bindparam("event_id"),
        build_visibility_clause(role, bindparam("user_id"), bindparam("opened_stage_id")),
    )
    for role in Role
}


def list_visible_incidents(
    *, event_id: UUID, membership: Membership, opened_stage_id: UUID | None = None
) -> Sequence[Row[Any]]:
    statement = SELECT_VISIBLE_INCIDENTS_BY_ROLE[membership.role]
    return fetch_rows(
        statement, event_id=event_id, user_id=membership.user_id, opened_stage_id=opened_stage_id
    )


def list_stage_incidents(*, stage_id: UUID) -> Sequence[Row[Any]]:
    return fetch_rows(SELECT_STAGE_INCIDENTS, stage_id=stage_id)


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
