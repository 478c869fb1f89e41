from collections.abc import Sequence
from datetime import datetime

from offangle.core.context import AppContext
from offangle.game_accounts.entitlements import get_link_limit, is_primary_choice_required, is_read_only
from offangle.game_accounts.models import GameAccount
from offangle.game_accounts.schemas import GameAccountListRead, GameAccountRead
from offangle.users.models import User

COLUMN_FIELDS = [name for name in GameAccountRead.model_fields if name != "is_read_only"]


def build_account(account: GameAccount, user: User, now: datetime) -> GameAccountRead:
    fields = {name: getattr(account, name) for name in COLUMN_FIELDS}
    return GameAccountRead(**fields, is_read_only=is_read_only(account, user, now))


def build_account_list(context: AppContext, accounts: Sequence[GameAccount], user: User) -> GameAccountListRead:
    return GameAccountListRead(
        items=[build_account(account, user, context.now) for account in accounts],
        link_limit=get_link_limit(user, context.now),
        is_linking_available=context.services.game_provider is not None,
        is_primary_choice_required=is_primary_choice_required(accounts, user, context.now),
    )
