"""The production entry: `python -m stagewatch`."""

import sys

from pydantic import ValidationError

from stagewatch.config import ProductionSettings
from stagewatch.server import run_server


def main() -> None:
    try:
        settings = ProductionSettings()
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        sys.exit("\n".join(["Invalid settings:", *lines]))
    run_server("stagewatch.production:create_production_app", settings)


if __name__ == "__main__":
    main()
