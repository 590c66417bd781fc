"""The base class and shared field types of request and response bodies."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from storytrail.core.text import normalize_term, normalize_text

_EARLIEST_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
_LATEST_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)


def _check_timestamp_range(timestamp: datetime) -> datetime:
    if not _EARLIEST_TIMESTAMP <= timestamp < _LATEST_TIMESTAMP:
        raise ValueError(f"year must be in 1970..2999, got {timestamp.year}")
    return timestamp


NormalizedText = Annotated[str, AfterValidator(normalize_text)]
NormalizedTerm = Annotated[str, AfterValidator(normalize_term)]
DeviceTimestamp = Annotated[AwareDatetime, AfterValidator(_check_timestamp_range)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiModel):
    code: str
    detail: str
    retry_after_seconds: int | None = None
