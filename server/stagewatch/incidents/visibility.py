"""Which incidents a member receives, stated for queries and for sockets.

Any member may open any stage of their event and then sees all of its incidents.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, or_, true

from stagewatch.clearance.models import ClearanceRequestRow, ClearanceState
from stagewatch.incidents.models import IncidentRow
from stagewatch.memberships.roles import CONTROL_ROLES, Role


@dataclass(frozen=True, slots=True)
class Viewer:
    user_id: UUID
    role: Role
    opened_stage_id: UUID | None = None


@dataclass(frozen=True, slots=True)
class IncidentScope:
    """The facts about an incident that its visibility depends on."""

    stage_id: UUID
    reporter_id: UUID
    assigned_role: Role | None
    is_release_approved: bool


def build_release_approved_clause(stage_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return exists().where(
        ClearanceRequestRow.stage_id == stage_id,
        ClearanceRequestRow.state == ClearanceState.APPROVED,
    )


def build_visibility_clause(
    role: Role, user_id: SQLColumnExpression[UUID], opened_stage_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Return the SQL equivalent of `is_incident_visible`."""
    if role in CONTROL_ROLES:
        return true()
    clauses = [
        IncidentRow.stage_id == opened_stage_id,
        IncidentRow.reporter_id == user_id,
        IncidentRow.assigned_role == role,
    ]
    if role is Role.ZERO:
        clauses.append(build_release_approved_clause(IncidentRow.stage_id))
    return or_(*clauses)


def is_incident_visible(viewer: Viewer, scope: IncidentScope) -> bool:
    return (
        viewer.role in CONTROL_ROLES
        or scope.stage_id == viewer.opened_stage_id
        or scope.reporter_id == viewer.user_id
        or scope.assigned_role is viewer.role
        or (viewer.role is Role.ZERO and scope.is_release_approved)
    )
