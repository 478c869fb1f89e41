from pydantic import BaseModel, ConfigDict


class Record(BaseModel):
    """An immutable value that a provider returns."""

    model_config = ConfigDict(frozen=True)
