"""The production entry, `python -m stagewatch`, as a child process on loopback."""

import os
import signal
import subprocess
import sys
from contextlib import ExitStack, suppress

import httpx
from websockets.sync.client import connect

from benchmarks.support.server import find_free_port
from tests.sockets import receive_message
from tests.waiting import TIMEOUT_S, wait_until

# The listener's own application name has this prefix too.
APPLICATION_NAME = "stagewatch"


def build_environment(settings, smtp_port):
    return {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PHOTO_DIRECTORY": str(settings.photo_directory),
        "MAIL_FROM": "Stagewatch <rally@example.com>",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "starttls",
        "SMTP_USERNAME": "",
        "HOST": "127.0.0.1",
        "WORKER_COUNT": "1",
        "PGAPPNAME": APPLICATION_NAME,
    }


class ServerProcess:
    def __init__(self, working_directory, log_path, environment):
        self.port = find_free_port()
        self._log_path = log_path
        with log_path.open("w") as log:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "stagewatch"],
                cwd=working_directory,
                env=os.environ | environment | {"PORT": str(self.port)},
                stdout=log,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        self._cleanup = ExitStack()
        self.client = self._cleanup.enter_context(
            httpx.Client(
                base_url=f"http://127.0.0.1:{self.port}", timeout=TIMEOUT_S, trust_env=False
            )
        )

    def __enter__(self):
        return self

    def __exit__(self, *_exception):
        # The process group contains the workers, if there are several.
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()
        self._cleanup.close()

    def is_healthy(self):
        assert self.process.poll() is None, self.read_log()
        try:
            return self.client.get("/health").is_success
        except httpx.TransportError:
            return False

    def wait_until_healthy(self):
        wait_until(self.is_healthy)
        return self

    def read_log(self):
        return self._log_path.read_text()

    def subscribe(self, user, event, **options):
        """Return a socket of `event` after its `ready` message."""
        url = f"ws://127.0.0.1:{self.port}/live?eventId={event.id}"
        options = {"max_queue": None, "close_timeout": 0} | options
        websocket = self._cleanup.enter_context(
            connect(url, additional_headers=user.headers, proxy=None, **options)
        )
        assert receive_message(websocket)["type"] == "ready"
        return websocket

    def post_report(self, user, report):
        return self.client.post("/incidents", json=report, headers=user.headers)

    def upload_photo(self, user, incident, content):
        path = f"/incidents/{incident['id']}/photo"
        return self.client.put(path, files={"photo": content}, headers=user.headers)

    def request_code(self, email, **options):
        return self.client.post("/auth/request", json={"email": email}, **options)

    def list_incidents(self, user, event):
        response = self.client.get(f"/events/{event.id}/incidents", headers=user.headers)
        return response.raise_for_status().json()
