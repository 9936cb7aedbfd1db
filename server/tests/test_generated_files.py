import json
from pathlib import Path

from alembic import command
from openapi_pydantic import OpenAPI

from dev.database import create_alembic_config
from stagewatch.openapi import build_document


def test_migrations_match_models(settings):
    command.check(create_alembic_config(settings.database_url))


def test_committed_openapi_document_is_current():
    committed_path = Path(__file__).parent.parent / "openapi.json"

    assert json.loads(committed_path.read_text()) == build_document()


def test_openapi_document_is_valid():
    assert OpenAPI.model_validate(build_document()).paths
