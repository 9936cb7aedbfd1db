"""The production application, which each worker process builds from the environment."""

import gc
import sys

from starlette.types import ASGIApp

from stagewatch.app import create_app
from stagewatch.asgi import create_asgi_app
from stagewatch.auth.mailer import SmtpMailer
from stagewatch.config import ProductionSettings

# With the defaults, broadcasts trigger full collections that each stall reports for 200 ms. The
# first value exceeds the objects that one broadcast to 1,000 sockets allocates; the others keep
# full collections frequent enough to free closed sockets.
GARBAGE_COLLECTION_THRESHOLDS = (10_000, 3, 3)
# A report's thread regains the interpreter after each query. Beside a busy thread, it waits one
# interval each time, which is 5 ms by default.
THREAD_SWITCH_INTERVAL_S = 0.0005


def create_production_app() -> ASGIApp:
    settings = ProductionSettings()
    app = create_asgi_app(create_app(settings, SmtpMailer(settings)))
    tune_interpreter()
    return app


def tune_interpreter() -> None:
    gc.freeze()
    gc.set_threshold(*GARBAGE_COLLECTION_THRESHOLDS)
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_S)
