from uuid import UUID

from stagewatch.api.routing import ApiBlueprint
from stagewatch.auth.sessions import Caller
from stagewatch.clearance.service import get_clearance
from stagewatch.events.service import list_member_events
from stagewatch.incidents.queries import list_visible_incidents
from stagewatch.memberships.access import require_membership
from stagewatch.snapshots.schemas import Snapshot, SnapshotQuery
from stagewatch.stages.service import list_stages

blueprint = ApiBlueprint("snapshots", __name__)


@blueprint.add_operation("GET", "/events/<uuid:event_id>/snapshot", response=Snapshot)
def get_snapshot(caller: Caller, event_id: UUID, query: SnapshotQuery) -> dict[str, object]:
    """Everything that a /live socket with the same `eventId` and `stageId` reports on."""
    membership = require_membership(caller, event_id)
    return {
        "events": list_member_events(user_id=caller.user_id),
        "stages": list_stages(event_id),
        "incidents": list_visible_incidents(
            event_id=event_id, membership=membership, opened_stage_id=query.stage_id
        ),
        "clearance": get_clearance(event_id),
    }
