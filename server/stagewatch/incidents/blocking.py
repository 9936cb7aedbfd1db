"""The Critical incidents that block a stage's clearance. Callers hold the stage lock."""

from uuid import UUID

from sqlalchemy import func, select

from stagewatch.database import db
from stagewatch.incidents.models import IncidentRow
from stagewatch.live.publisher import publish_incident_update, publish_stage
from stagewatch.stages.models import StageRow


def update_blocking_count(stage: StageRow) -> None:
    """Recount the stage's blocking incidents, and publish the stage if the count changed."""
    count = db.session.scalars(
        select(func.count()).where(
            IncidentRow.stage_id == stage.id, IncidentRow.is_clearance_blocking
        )
    ).one()
    if count != stage.blocking_incident_count:
        stage.blocking_incident_count = count
        stage.version += 1
        publish_stage(stage)


def override_blocking_incidents(stage: StageRow) -> list[UUID]:
    """Stop the currently blocking incidents from blocking, and return their identifiers."""
    incidents = db.session.scalars(
        select(IncidentRow)
        .where(IncidentRow.stage_id == stage.id, IncidentRow.is_clearance_blocking)
        .order_by(IncidentRow.received_at, IncidentRow.id)
    ).all()
    for incident in incidents:
        incident.is_clearance_blocking = False
        incident.version += 1
        publish_incident_update(incident)
    update_blocking_count(stage)
    return [incident.id for incident in incidents]
