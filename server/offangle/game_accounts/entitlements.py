"""What a user's plan allows. Everything derives from `pro_until` at read time, so a lapse needs no job."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, and_, or_

from offangle.core.errors import ForbiddenError
from offangle.game_accounts.models import GameAccount, TokenStatus
from offangle.users.models import User, is_pro_active

FREE_LINK_LIMIT = 1
PRO_LINK_LIMIT = 5


def get_link_limit(user: User, now: datetime) -> int:
    return PRO_LINK_LIMIT if is_pro_active(user.pro_until, now) else FREE_LINK_LIMIT


def require_free_link_slot(user: User, account_count: int, now: datetime) -> None:
    link_limit = get_link_limit(user, now)
    if account_count >= link_limit:
        code = "link_limit_reached" if link_limit == PRO_LINK_LIMIT else "link_requires_pro"
        raise ForbiddenError(code, f"account_count={account_count} has reached link_limit={link_limit}")


def is_read_only(account: GameAccount, user: User, now: datetime) -> bool:
    """A read-only account shows its stored data and never calls the provider."""
    return not account.is_primary and not is_pro_active(user.pro_until, now)


def can_call_provider(now: datetime) -> ColumnElement[bool]:
    """True for an account that is neither expired nor read-only. The query must join `User`."""
    return and_(GameAccount.token_status == TokenStatus.VALID, or_(GameAccount.is_primary, User.pro_until > now))


def is_primary_choice_required(accounts: Sequence[GameAccount], user: User, now: datetime) -> bool:
    if len(accounts) <= get_link_limit(user, now):
        return False
    confirmed_at = next(account for account in accounts if account.is_primary).primary_confirmed_at
    return confirmed_at is None or is_pro_active(user.pro_until, confirmed_at)
