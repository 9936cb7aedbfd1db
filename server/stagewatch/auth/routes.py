from stagewatch.api.routing import ApiBlueprint
from stagewatch.auth import schemas, service
from stagewatch.auth.models import UserRow
from stagewatch.auth.sessions import Caller, create_session_token
from stagewatch.database import db
from stagewatch.dependencies import get_dependencies
from stagewatch.errors import ApiError
from stagewatch.rate_limits import get_client_address

blueprint = ApiBlueprint("auth", __name__)


@blueprint.add_operation("POST", "/auth/request", statuses=(204,), is_public=True)
def request_sign_in_code(body: schemas.SignInCodeRequest) -> None:
    code = service.create_sign_in_code(email=body.email, client_address=get_client_address())
    service.delete_expired_rows()
    # A slow SMTP server must not hold a lock or a database connection that reports need.
    db.session.commit()
    try:
        get_dependencies().mailer.send_sign_in_code(body.email, code)
    except ApiError:
        service.CODES_PER_EMAIL.decrement_counter(body.email)
        db.session.commit()
        raise


@blueprint.add_operation("POST", "/auth/verify", response=schemas.Session, is_public=True)
def verify_sign_in_code(body: schemas.SignInCodeVerification) -> schemas.Session:
    user = service.consume_sign_in_code(email=body.email, code=body.code)
    return schemas.Session(token=create_session_token(user.id), user=user)


@blueprint.add_operation("POST", "/auth/sign-out", statuses=(204,))
def sign_out(caller: Caller) -> None:
    service.delete_session(caller)


@blueprint.add_operation("GET", "/me", response=schemas.User)
def get_current_user(caller: Caller) -> UserRow:
    return db.session.get_one(UserRow, caller.user_id)


@blueprint.add_operation("PATCH", "/me", response=schemas.User)
def update_current_user(caller: Caller, body: schemas.UserUpdate) -> UserRow:
    user = db.session.get_one(UserRow, caller.user_id)
    user.display_name = body.display_name
    return user
