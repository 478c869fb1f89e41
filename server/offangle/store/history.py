"""The offers that an account's store has held."""

from collections.abc import Collection, Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from offangle.provider.storefront import Offer, Storefront
from offangle.store.models import ItemAppearance, SectionKind, StoreRotation, StoreSnapshot
from offangle.store.schemas import ItemAppearanceRead, StoreRotationRead
from offangle.store.sections import Section, list_sections

# An expiry is the receipt time plus a duration, so it drifts between fetches. This is half of the shortest rotation.
MAX_EXPIRY_DRIFT = timedelta(hours=12)
HISTORY_KINDS = (SectionKind.DAILY, SectionKind.NIGHT_MARKET)


def get_item_ids(offers: Iterable[Offer]) -> set[str]:
    return {offer.item.id for offer in offers}


def is_same_rotation(rotation: StoreRotation, kind: SectionKind, section: Section) -> bool:
    return (
        rotation.kind is kind
        and get_item_ids(map(Offer.model_validate, rotation.offers)) == get_item_ids(section.offers)
        and section.expires_at - rotation.expires_at < MAX_EXPIRY_DRIFT
    )


async def list_rotations_expiring_after(
    session: AsyncSession, account_id: UUID, time: datetime
) -> Sequence[StoreRotation]:
    query = select(StoreRotation).where(StoreRotation.game_account_id == account_id, StoreRotation.expires_at > time)
    return (await session.scalars(query)).all()


async def record_rotations(session: AsyncSession, account_id: UUID, storefront: Storefront, now: datetime) -> None:
    known_rotations = await list_rotations_expiring_after(session, account_id, now - MAX_EXPIRY_DRIFT)
    for kind, section in list_sections(storefront):
        offers = [offer.model_dump(mode="json") for offer in section.offers]
        rotation = next((known for known in known_rotations if is_same_rotation(known, kind, section)), None)
        if rotation is None and offers:
            session.add(
                StoreRotation(
                    game_account_id=account_id,
                    kind=kind,
                    offers=offers,
                    first_seen_at=now,
                    expires_at=section.expires_at,
                )
            )
        elif rotation and all(offer.item.name for offer in section.offers):
            # The catalog can lag a patch, so the first fetch may have had no name for an item.
            rotation.offers = offers


async def record_appearances(session: AsyncSession, account_id: UUID, storefront: Storefront, now: datetime) -> None:
    # Sorted, so that an item in two sections keeps the later expiry.
    sections = sorted((section for _, section in list_sections(storefront)), key=lambda section: section.expires_at)
    expiries = {offer.item.id: section.expires_at for section in sections for offer in section.offers}
    if not expiries:
        return
    statement = insert(ItemAppearance).values(
        [
            {"game_account_id": account_id, "item_id": item_id, "last_seen_at": now, "expires_at": expires_at}
            for item_id, expires_at in expiries.items()
        ]
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[ItemAppearance.game_account_id, ItemAppearance.item_id],
            set_={"last_seen_at": now, "expires_at": statement.excluded.expires_at},
        )
    )


async def list_history(
    session: AsyncSession, account_id: UUID, *, cursor: str | None, limit: int
) -> Page[StoreRotationRead]:
    query = (
        select(StoreRotation)
        .where(StoreRotation.game_account_id == account_id, StoreRotation.kind.in_(HISTORY_KINDS))
        .order_by(StoreRotation.first_seen_at.desc(), StoreRotation.id.desc())
        .limit(limit + 1)
    )
    if cursor:
        query = query.where(
            tuple_(StoreRotation.first_seen_at, StoreRotation.id) < decode_cursor(cursor, TIME_AND_ID_KEY)
        )
    rows, next_cursor = split_page((await session.scalars(query)).all(), limit, lambda row: (row.first_seen_at, row.id))
    return Page(items=[StoreRotationRead.model_validate(row) for row in rows], next_cursor=next_cursor)


async def get_appearances(
    session: AsyncSession, account_id: UUID, item_ids: Collection[str], now: datetime
) -> dict[str, ItemAppearanceRead]:
    """Return the latest appearance by item id. An item that the account's store has never offered has no entry."""
    is_offered_now = and_(ItemAppearance.last_seen_at == StoreSnapshot.fetched_at, ItemAppearance.expires_at > now)
    rows = await session.execute(
        select(ItemAppearance.item_id, ItemAppearance.last_seen_at, is_offered_now.label("is_offered_now"))
        .join(StoreSnapshot, StoreSnapshot.game_account_id == ItemAppearance.game_account_id)
        .where(ItemAppearance.game_account_id == account_id, ItemAppearance.item_id.in_(item_ids))
    )
    return {row.item_id: ItemAppearanceRead.model_validate(row) for row in rows}
