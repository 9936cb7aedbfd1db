import re
import shutil
from contextlib import ExitStack
from importlib.metadata import packages_distributions
from pathlib import Path

import pytest

import stagewatch
from tests.faults.server_process import ServerProcess, build_environment
from tests.faults.smtp_server import create_certificate, serve_smtp

PACKAGE_DIRECTORY = Path(stagewatch.__file__).parent


def hide_development_packages(directory):
    """Shadow every installed module outside requirements.txt with one that fails to import."""
    requirements = (PACKAGE_DIRECTORY.parent / "requirements.txt").read_text()
    production_names = set(re.findall(r"^([\w-]+)==", requirements, re.MULTILINE))
    for module, distributions in packages_distributions().items():
        names = {name.lower().replace("_", "-") for name in distributions}
        if module.isidentifier() and names.isdisjoint(production_names):
            (directory / f"{module}.py").write_text(f"raise ModuleNotFoundError({module!r})")


@pytest.fixture(scope="package")
def certificate_path(tmp_path_factory):
    return create_certificate(tmp_path_factory.mktemp("tls"))


@pytest.fixture(scope="package")
def smtp_server(certificate_path):
    with serve_smtp(certificate_path) as server:
        yield server


@pytest.fixture(scope="package")
def spawn_server(settings, smtp_server, certificate_path, tmp_path_factory):
    """A function that starts the production entry without dev/ or any development package."""
    directory = tmp_path_factory.mktemp("deployment")
    shutil.copytree(PACKAGE_DIRECTORY, directory / "stagewatch")
    hide_development_packages(directory)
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
