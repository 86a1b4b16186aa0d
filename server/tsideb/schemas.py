"""The base model and the field types that all request, response and record schemas share."""

from functools import cache
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StrictInt, StringConstraints
from pydantic.alias_generators import to_camel

MAX_AMOUNT = 9_999_999_999
MAX_SAFE_INTEGER = 2**53 - 1
# The range of a JavaScript Date, in epoch milliseconds.
MAX_INSTANT = 8_640_000_000_000_000
MAX_JSON_DEPTH = 16


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
        frozen=True,
    )


class ParameterModel(ApiModel):
    """A query string or a form. flask-openapi3 reads its JSON schema on every request, so that is cached."""

    @classmethod
    def model_json_schema(cls, *arguments: Any, **options: Any) -> dict[str, Any]:
        return cls._build_json_schema(*arguments, **options)

    @classmethod
    @cache
    def _build_json_schema(cls, *arguments: Any, **options: Any) -> dict[str, Any]:
        return super().model_json_schema(*arguments, **options)


def _validate_depth(value: object, remaining_depth: int = MAX_JSON_DEPTH) -> object:
    if remaining_depth == 0:
        raise ValueError(f"JSON must be nested at most {MAX_JSON_DEPTH} levels deep")
    if isinstance(value, dict | list):
        for child in value.values() if isinstance(value, dict) else value:
            _validate_depth(child, remaining_depth - 1)
    return value


Instant = Annotated[StrictInt, Field(ge=-MAX_INSTANT, le=MAX_INSTANT, description="Epoch milliseconds")]
Amount = Annotated[StrictInt, Field(ge=0, le=MAX_AMOUNT, description="Chhertum")]
PositiveAmount = Annotated[StrictInt, Field(ge=1, le=MAX_AMOUNT, description="Chhertum")]
SignedAmount = Annotated[StrictInt, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, description="Chhertum")]

Name = Annotated[str, StringConstraints(min_length=1, max_length=80, pattern=r"\S")]
ShortText = Annotated[str, StringConstraints(max_length=80)]
LongText = Annotated[str, StringConstraints(max_length=500)]
Unit = Annotated[str, StringConstraints(max_length=20)]
Reference = Annotated[str, StringConstraints(max_length=64)]
Fingerprint = Annotated[str, StringConstraints(max_length=300)]
NameList = Annotated[list[Name], Field(max_length=200)]
Pin = Annotated[str, StringConstraints(pattern=r"^[0-9]{4,6}$")]
JsonObject = Annotated[dict[str, Any], AfterValidator(_validate_depth)]


class Record(ApiModel):
    id: UUID
    updated_at: Instant
