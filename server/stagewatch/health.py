"""The health check for load balancers and the app's reachability test."""

from typing import Literal

from sqlalchemy import select

from stagewatch.api.routing import ApiBlueprint
from stagewatch.api.schemas import Schema
from stagewatch.database import db
from stagewatch.dependencies import get_dependencies
from stagewatch.errors import ApiError, ErrorCode

blueprint = ApiBlueprint("health", __name__)


class Health(Schema):
    status: Literal["ok"] = "ok"


@blueprint.add_operation("GET", "/health", response=Health, is_public=True)
def get_health() -> Health:
    """Succeeds when the database answers and this process receives its notifications."""
    db.session.execute(select(1))
    if not get_dependencies().listener_connected.is_set():
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The notification listener is disconnected")
    return Health()
