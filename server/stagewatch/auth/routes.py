from stagewatch.api.routing import ApiBlueprint
from stagewatch.auth import schemas
from stagewatch.auth.sessions import Caller

blueprint = ApiBlueprint("auth", __name__)


@blueprint.add_operation("POST", "/auth/request", statuses=(204,), is_public=True)
def request_sign_in_code(body: schemas.SignInCodeRequest) -> None:
    raise NotImplementedError


@blueprint.add_operation("POST", "/auth/verify", response=schemas.Session, is_public=True)
def verify_sign_in_code(body: schemas.SignInCodeVerification) -> None:
    raise NotImplementedError


@blueprint.add_operation("POST", "/auth/sign-out", statuses=(204,))
def sign_out(caller: Caller) -> None:
    raise NotImplementedError


@blueprint.add_operation("GET", "/me", response=schemas.User)
def get_current_user(caller: Caller) -> None:
    raise NotImplementedError


@blueprint.add_operation("PATCH", "/me", response=schemas.User)
def update_current_user(caller: Caller, body: schemas.UserUpdate) -> None:
    raise NotImplementedError
