from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from stagewatch.api.schemas import Name, Schema

Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]


class SignInCodeRequest(Schema):
    email: Email


class SignInCodeVerification(Schema):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class UserUpdate(Schema):
    display_name: Name


class User(Schema):
    id: UUID
    email: str
    display_name: str | None


class Session(Schema):
    token: str
    user: User
