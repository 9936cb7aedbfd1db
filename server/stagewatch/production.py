"""The production application, which each worker process builds from the environment."""

from starlette.types import ASGIApp

from stagewatch.app import create_app
from stagewatch.asgi import create_asgi_app
from stagewatch.auth.mailer import SmtpMailer
from stagewatch.config import ProductionSettings


def create_production_app() -> ASGIApp:
    settings = ProductionSettings()
    return create_asgi_app(create_app(settings, SmtpMailer(settings)))
