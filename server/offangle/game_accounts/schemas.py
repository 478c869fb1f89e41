from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from offangle.core.schemas import Schema, Text
from offangle.game_accounts.models import TokenStatus

MAX_CONSENT_PARAMETER_LENGTH = 2048

ConsentParameter = Annotated[Text, Field(min_length=1, max_length=MAX_CONSENT_PARAMETER_LENGTH)]


class ConsentCreate(Schema):
    redirect_uri: ConsentParameter
    account_id: UUID | None = Field(default=None, description="The account to reconnect. Omit it for a new link.")


class ConsentRead(Schema):
    consent_url: str


class GameAccountCreate(Schema):
    code: ConsentParameter
    state: ConsentParameter


class PrimaryAccountWrite(Schema):
    account_id: UUID


class GameAccountRead(Schema):
    id: UUID
    game_name: str
    tag: str
    shard: str
    is_primary: bool
    is_read_only: bool
    token_status: TokenStatus
    rank_tier: int
    last_synced_at: datetime | None


class GameAccountListRead(Schema):
    items: list[GameAccountRead] = Field(description="In the order of linking.")
    link_limit: int
    is_linking_available: bool
    is_primary_choice_required: bool
