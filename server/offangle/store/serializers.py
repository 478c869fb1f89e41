from datetime import datetime

from offangle.game_accounts.models import GameAccount, TokenStatus
from offangle.provider.storefront import Storefront
from offangle.store.models import StoreSnapshot
from offangle.store.schemas import StoreRead
from offangle.store.sections import remove_ended_sections
from offangle.store.snapshots import is_fetching


def build_store(account: GameAccount, snapshot: StoreSnapshot | None, now: datetime) -> StoreRead:
    snapshot = snapshot or StoreSnapshot()
    storefront = Storefront.model_validate(snapshot.storefront) if snapshot.storefront else None
    return StoreRead(
        storefront=remove_ended_sections(storefront, now) if storefront else None,
        fetched_at=snapshot.fetched_at,
        failure=snapshot.failure,
        is_fetching=is_fetching(snapshot, now),
        is_link_expired=account.token_status is TokenStatus.EXPIRED,
        next_manual_refresh_at=snapshot.next_manual_refresh_at,
    )
