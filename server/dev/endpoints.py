"""Endpoints through which the development panel and the end-to-end tests sign in."""

from ipaddress import ip_address

from flask import Blueprint, request

from dev.logins import LOGINS
from dev.mailer import MemoryMailer
from stagewatch.errors import ApiError, ErrorCode


def create_blueprint(mailer: MemoryMailer) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.before_request
    def require_loopback_client() -> None:
        if not request.remote_addr or not ip_address(request.remote_addr).is_loopback:
            raise ApiError(ErrorCode.FORBIDDEN, "/dev answers loopback clients only")

    @blueprint.get("/logins")
    def list_logins() -> list[dict[str, str]]:
        return [login.model_dump() for login in LOGINS]

    @blueprint.get("/sign-in-code")
    def get_sign_in_code() -> dict[str, str]:
        code = mailer.codes_by_email.get(request.args["email"].strip().lower())
        if code is None:
            raise ApiError(ErrorCode.NOT_FOUND, "No code was requested for this email")
        return {"code": code}

    return blueprint
