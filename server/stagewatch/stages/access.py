"""Loading and locking of a stage.

The stage lock serialises every change to a stage, its clearance and its incidents. A transaction
takes it before any other row lock, and reads the rows that it changes after taking it.
"""

from collections.abc import Set
from uuid import UUID

from sqlalchemy import select

from stagewatch.auth.sessions import Caller
from stagewatch.database import db
from stagewatch.errors import ApiError, ErrorCode
from stagewatch.memberships.access import Membership, load_authorized_row
from stagewatch.memberships.roles import ALL_ROLES, Role
from stagewatch.stages.models import StageRow


def load_stage(
    caller: Caller, stage_id: UUID, roles: Set[Role] = ALL_ROLES, *, lock: bool = False
) -> tuple[StageRow, Membership]:
    """Return a stage that is not deleted, and the caller's membership of its event."""
    stage, membership = load_authorized_row(caller, StageRow, stage_id, roles)
    if lock:
        stage = lock_stage(stage_id)
    if stage.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Stage {stage_id} was deleted")
    return stage, membership


def lock_stage(stage_id: UUID) -> StageRow:
    """Take the stage lock and return the stage's current state."""
    # The subqueries of a locking statement see the snapshot from before the wait, so
    # `has_history` is read by a second statement.
    db.session.execute(select(StageRow.id).where(StageRow.id == stage_id).with_for_update())
    return db.session.get_one(StageRow, stage_id, populate_existing=True)
