"""The base class and field types shared by request and response schemas."""

from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Strict,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def reject_nul_character(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain U+0000")
    return text


def convert_blank_to_none(text: str | None) -> str | None:
    return text or None


# PostgreSQL cannot store U+0000. List it after the length constraints of every free-text field.
NoNulCharacter = AfterValidator(reject_nul_character)
BlankAsNone = AfterValidator(convert_blank_to_none)

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80), NoNulCharacter
]
NoteText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=280), NoNulCharacter]
Note = Annotated[NoteText | None, BlankAsNone]
UploadedFile = Annotated[bytes, Strict(), WithJsonSchema({"type": "string", "format": "binary"})]
