"""The uvicorn configuration that the production and development entries share."""

from typing import Any

import uvicorn
from starlette.types import ASGIApp

from stagewatch.config import Settings

LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"default": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["default"], "level": "INFO"},
}


def build_uvicorn_options(settings: Settings) -> dict[str, Any]:
    return {
        "host": settings.host,
        "port": settings.port,
        "workers": settings.worker_count,
        "forwarded_allow_ips": settings.trusted_proxies,
        "lifespan": "on",
        # Compression is per socket, which multiplies the cost of a broadcast.
        "ws_per_message_deflate": False,
        # Clients send no messages.
        "ws_max_size": 1024,
        # Longer than the app's 15 s polling interval and a proxy's usual 60 s idle timeout.
        "timeout_keep_alive": 75,
        "timeout_graceful_shutdown": 10,
        # uvicorn's access log prints paths, which can contain an invite code.
        "access_log": False,
        "server_header": False,
    }


def run_server(app: ASGIApp | str, settings: Settings) -> None:
    """Serve `app`: an application, or a factory's import string, which several workers need."""
    uvicorn.run(
        app, factory=isinstance(app, str), log_config=LOG_CONFIG, **build_uvicorn_options(settings)
    )
