from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints

# The type of every user-supplied string. PostgreSQL cannot store NUL. Lengths count Unicode code points.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]


class Schema(BaseModel):
    """Base of request, response and event models."""

    model_config = ConfigDict(from_attributes=True, json_schema_serialization_defaults_required=True)


class ErrorRead(Schema):
    code: str
    detail: str
