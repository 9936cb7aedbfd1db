"""The public crew guide that the app's Help row opens."""

from pathlib import Path

from flask import Blueprint, Response, send_file

GUIDE_PATH = Path(__file__).with_name("guide.html")
# The page is self-contained: it has no script and loads nothing.
CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:"

blueprint = Blueprint("help", __name__)


@blueprint.get("/help")
def get_crew_guide() -> Response:
    response = send_file(GUIDE_PATH)
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response
