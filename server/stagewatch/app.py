"""The Flask application factory."""

from flask import Flask

from stagewatch import health
from stagewatch.api.error_handlers import register_error_handlers
from stagewatch.api.parsing import MAX_JSON_BYTES
from stagewatch.api.responses import register_response_hooks
from stagewatch.api.routing import Operation
from stagewatch.auth import routes as auth_routes
from stagewatch.auth.mailer import Mailer
from stagewatch.clearance import routes as clearance_routes
from stagewatch.config import Settings
from stagewatch.database import ENGINE_OPTIONS, db, get_engine_url
from stagewatch.dependencies import Dependencies, set_dependencies
from stagewatch.events import routes as event_routes
from stagewatch.help import routes as help_routes
from stagewatch.incidents import routes as incident_routes
from stagewatch.memberships import routes as membership_routes
from stagewatch.snapshots import routes as snapshot_routes
from stagewatch.stages import routes as stage_routes

API_BLUEPRINTS = (
    auth_routes.blueprint,
    event_routes.blueprint,
    membership_routes.blueprint,
    stage_routes.blueprint,
    incident_routes.blueprint,
    clearance_routes.blueprint,
    snapshot_routes.blueprint,
    health.blueprint,
)


def list_operations() -> list[Operation]:
    return [operation for blueprint in API_BLUEPRINTS for operation in blueprint.operations]


def create_app(settings: Settings, mailer: Mailer) -> Flask:
    app = Flask(__name__, static_folder=None)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_JSON_BYTES,
        SQLALCHEMY_DATABASE_URI=get_engine_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
    )
    set_dependencies(app, Dependencies(settings=settings, mailer=mailer))
    db.init_app(app)
    register_error_handlers(app)
    register_response_hooks(app)
    for blueprint in API_BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.register_blueprint(help_routes.blueprint)
    return app
