import shutil
from contextlib import ExitStack
from pathlib import Path

import pytest

import stagewatch
from tests.faults.server_process import ServerProcess, build_environment
from tests.faults.smtp_server import create_certificate, serve_smtp


@pytest.fixture(scope="package")
def certificate_path(tmp_path_factory):
    return create_certificate(tmp_path_factory.mktemp("tls"))


@pytest.fixture(scope="package")
def smtp_server(certificate_path):
    with serve_smtp(certificate_path) as server:
        yield server


@pytest.fixture(scope="package")
def spawn_server(settings, smtp_server, certificate_path, tmp_path_factory):
    """A function that starts the production entry from a copy of the package, without dev/."""
    directory = tmp_path_factory.mktemp("deployment")
    shutil.copytree(Path(stagewatch.__file__).parent, directory / "stagewatch")
    defaults = build_environment(settings, smtp_server.port)
    defaults["SSL_CERT_FILE"] = str(certificate_path)

    def spawn_server(**environment):
        log_path = tmp_path_factory.mktemp("log") / "server.log"
        return ServerProcess(directory, log_path, defaults | environment)

    return spawn_server


@pytest.fixture(scope="package")
def shared_server(spawn_server):
    with spawn_server() as server:
        yield server


@pytest.fixture
def server(shared_server, factory):
    """A running server that tests share, because starting one takes seconds."""
    return shared_server.wait_until_healthy()


@pytest.fixture
def start_server(spawn_server, factory):
    """A function that starts a server of this test's own, which the test may stop."""
    with ExitStack() as stack:
        yield lambda **environment: stack.enter_context(
            spawn_server(**environment)
        ).wait_until_healthy()
