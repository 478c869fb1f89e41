"""Field types shared by the wire formats. Their bounds keep a bad record from failing later, in the database."""

from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, TypeVar

import structlog
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints, ValidationError
from pydantic.alias_generators import to_camel, to_pascal

from offangle.provider.errors import MalformedRecordError

logger = structlog.get_logger()

MAX_COUNT = 10_000_000
MAX_ID_LENGTH = 128
MAX_TEXT_LENGTH = 200
MAX_URL_LENGTH = 2000
# 2100-01-01 in milliseconds since the Unix epoch.
MAX_TIMESTAMP_MILLIS = 4_102_444_800_000
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

ItemT = TypeVar("ItemT")
ModelT = TypeVar("ModelT", bound=BaseModel)

Count = Annotated[int, Field(ge=0, le=MAX_COUNT)]
TimestampMillis = Annotated[int, Field(ge=0, le=MAX_TIMESTAMP_MILLIS)]
Id = Annotated[str, StringConstraints(min_length=1, max_length=MAX_ID_LENGTH, pattern=r"^[^\x00]*$")]
# Content ids are uppercase in some responses and lowercase in others. Player ids are case-sensitive.
ContentId = Annotated[Id, AfterValidator(str.lower)]
# Null reads as empty, and NUL characters are removed because PostgreSQL refuses them.
Text = Annotated[
    str,
    StringConstraints(max_length=MAX_TEXT_LENGTH),
    BeforeValidator(lambda value: "" if value is None else value),
    AfterValidator(lambda value: value.replace("\x00", "")),
]
ImageUrl = Annotated[str, StringConstraints(max_length=MAX_URL_LENGTH, pattern=r"^https?://[^\x00]+$")]
NullableList = Annotated[
    list[ItemT], BeforeValidator(lambda value: [] if value is None else value), Field(default_factory=list)
]


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class PascalCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_pascal)


def validate_record(model: type[ModelT], record: Any) -> ModelT:
    """Raise `MalformedRecordError`, naming the first invalid field but not its value, which can be a token."""
    try:
        return model.model_validate(record)
    except ValidationError as error:
        first_error = error.errors()[0]
        field_path = ".".join(str(part) for part in first_error["loc"]) or "(root)"
        raise MalformedRecordError(f"invalid {model.__name__}: {field_path}: {first_error['msg']}") from None


def parse_timestamp(milliseconds: int) -> datetime:
    return UNIX_EPOCH + timedelta(milliseconds=milliseconds)


def validate_entries(model: type[ModelT], entries: list[Any]) -> Iterator[ModelT]:
    """Yield the valid entries of a list. Malformed ones are logged and skipped."""
    for index, entry in enumerate(entries):
        try:
            yield validate_record(model, entry)
        except MalformedRecordError as error:
            logger.warning("provider_entry_skipped", index=index, reason=str(error))
