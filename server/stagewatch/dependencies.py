"""Per-application objects that services reach through the Flask application context."""

import threading
from dataclasses import dataclass, field

from flask import Flask, current_app

from stagewatch.auth.mailer import Mailer
from stagewatch.config import Settings

EXTENSION_NAME = "stagewatch"


@dataclass(frozen=True)
class Dependencies:
    settings: Settings
    mailer: Mailer
    # Set while this process receives PostgreSQL notifications.
    listener_connected: threading.Event = field(default_factory=threading.Event)


def set_dependencies(app: Flask, dependencies: Dependencies) -> None:
    app.extensions[EXTENSION_NAME] = dependencies


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions[EXTENSION_NAME]
    return dependencies
