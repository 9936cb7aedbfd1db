"""The development server: `python -m dev`."""

import argparse
import logging
import signal
import sys
from contextlib import ExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType

import psycopg
from pydantic import SecretStr

from dev.browser import add_browser_support
from dev.database import (
    DEFAULT_DATABASE_URL,
    create_database,
    create_temporary_database,
    upgrade_database,
)
from dev.endpoints import create_blueprint
from dev.mailer import ConsoleMailer, MemoryMailer
from dev.seed import seed_empty_database
from stagewatch.app import create_app
from stagewatch.asgi import create_asgi_app
from stagewatch.config import Settings
from stagewatch.server import run_server

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


class DevelopmentSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    secret_key: SecretStr = SecretStr("the secret key of the development server")
    photo_directory: Path = Path(__file__).parent / "photos"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--no-seed", action="store_true", help="do not create the demo rally")
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database and photo directory, and delete both on exit",
    )
    parser.add_argument("--quiet", action="store_true", help="print warnings and errors only")
    return parser.parse_args()


def raise_interrupt(_signal_number: int, _frame: FrameType | None) -> None:
    """Unwind the stack once. A second signal must not interrupt the cleanup."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise KeyboardInterrupt


def prepare_storage(settings: Settings, cleanup: ExitStack, *, is_temporary: bool) -> None:
    if is_temporary:
        settings.photo_directory = Path(cleanup.enter_context(TemporaryDirectory()))
        settings.database_url = cleanup.enter_context(
            create_temporary_database(settings.database_url)
        )
    else:
        settings.photo_directory.mkdir(parents=True, exist_ok=True)
        create_database(settings.database_url)
        upgrade_database(settings.database_url)


def main() -> None:
    arguments = parse_arguments()
    if arguments.quiet:
        logging.disable(logging.INFO)
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, raise_interrupt)

    with suppress(KeyboardInterrupt), ExitStack() as cleanup:
        settings = DevelopmentSettings()
        try:
            prepare_storage(settings, cleanup, is_temporary=arguments.temporary_database)
        except psycopg.Error as error:
            reason = str(error).partition("\n")[0]
            sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL. ({reason})")
        if not arguments.no_seed:
            seed_empty_database(settings)

        mailer = MemoryMailer() if arguments.quiet else ConsoleMailer()
        app = create_app(settings, mailer)
        app.register_blueprint(create_blueprint(mailer))
        run_server(add_browser_support(create_asgi_app(app)), settings)


if __name__ == "__main__":
    main()
