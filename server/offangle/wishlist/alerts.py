"""Notifies a user of the wishlist items in an account's current offers."""

from datetime import datetime
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from offangle.game_accounts.models import GameAccount
from offangle.notifications.models import Notification, NotificationType
from offangle.notifications.service import create_notifications
from offangle.provider.storefront import CatalogItem, Offer
from offangle.store.history import list_rotations_expiring_after
from offangle.store.models import SectionKind
from offangle.store.schemas import StoreRotationRead
from offangle.wishlist.models import WishlistEntry
from offangle.wishlist.service import list_entries

SECTION_NAMES = {SectionKind.NIGHT_MARKET: "Night Market", SectionKind.BUNDLE: "in a bundle"}


def describe_offer(offer: Offer, kind: SectionKind, account_name: str | None) -> str:
    """Return the notification's text, such as "Cinderwake Knife · Night Market · 47% off"."""
    name, weapon_name = offer.item.name or "Unknown item", offer.item.weapon_name
    percent = offer.price.discount_percent if offer.price and kind is SectionKind.NIGHT_MARKET else None
    parts = [
        f"{name} {weapon_name}" if weapon_name and weapon_name not in name else name,
        SECTION_NAMES.get(kind),
        f"{percent}% off" if percent else None,
        account_name,
    ]
    return " · ".join(part for part in parts if part)


def fill_missing_name(offer: Offer, entry: WishlistEntry) -> Offer:
    """An offer that was fetched during a catalog outage has no name, but its wishlist entry can have one."""
    return offer if offer.item.name else offer.model_copy(update={"item": CatalogItem.model_validate(entry.item)})


async def find_wishlisted_offers(
    session: AsyncSession, *, user_id: UUID, account_id: UUID, now: datetime
) -> list[tuple[StoreRotationRead, Offer]]:
    """Return one offer per item: the newest, then the longest lasting, which no other offer can outlast.

    An offer that was already in the store when the user added its item is left out.
    """
    entries = {entry.item_id: entry for entry in await list_entries(session, user_id)}
    rotations = sorted(
        map(StoreRotationRead.model_validate, await list_rotations_expiring_after(session, account_id, now)),
        key=lambda rotation: (rotation.first_seen_at, rotation.expires_at, rotation.kind),
    )
    offers_by_item_id = {
        offer.item.id: (rotation, fill_missing_name(offer, entries[offer.item.id]))
        for rotation in rotations
        for offer in rotation.offers
        if offer.item.id in entries and entries[offer.item.id].created_at < rotation.first_seen_at
    }
    return list(offers_by_item_id.values())


async def create_alerts(
    session: AsyncSession, account: GameAccount, *, has_other_accounts: bool, now: datetime
) -> list[Notification]:
    """Return the new notifications. An offer that already has one gets no other."""
    account_name = f"{account.game_name}#{account.tag}" if has_other_accounts else None
    notifications: list[Notification] = []
    for rotation, offer in await find_wishlisted_offers(
        session, user_id=account.user_id, account_id=account.id, now=now
    ):
        notifications += await create_notifications(
            session,
            NotificationType.WISHLIST_ITEM,
            recipient_ids=[account.user_id],
            now=now,
            text=describe_offer(offer, rotation.kind, account_name),
            url_query=urlencode({"accountId": account.id, "section": rotation.kind}),
            occurrence_key=f"{rotation.id}:{offer.item.id}",
        )
    return notifications
