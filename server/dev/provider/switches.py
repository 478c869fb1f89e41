"""The fake provider's switches. They live in Redis, so the API and the Celery worker share them."""

from datetime import datetime
from typing import Literal

from redis.asyncio import Redis

from dev.provider.accounts import FakeAccount
from offangle.core.clock import Clock

SwitchName = Literal["night_market", "token_rejected", "timeout", "store_unavailable"]

KEY_PREFIX = "dev:provider"
ALL_ACCOUNTS = "*"


class Switches:
    """Each method takes the `player_id` of one account, and applies to all accounts without it."""

    def __init__(self, redis: Redis, clock: Clock) -> None:
        self._redis = redis
        self._clock = clock

    async def set_enabled(self, name: SwitchName, is_enabled: bool, player_id: str = ALL_ACCOUNTS) -> None:
        await self._set_value(name, str(int(is_enabled)), player_id)

    async def is_enabled(self, name: SwitchName, player_id: str = ALL_ACCOUNTS) -> bool:
        return await self._get_value(name, player_id) == "1"

    async def reset_store(self, player_id: str = ALL_ACCOUNTS, *, item_id: str | None = None) -> None:
        """Start the next daily rotation, with `item_id` as its first offer."""
        await self._record_event("resets", player_id)
        await self._set_value("featured_item", item_id or "", player_id)

    async def count_resets(self, account: FakeAccount) -> int:
        return len(await self._list_events("resets", account))

    async def get_featured_item_id(self, account: FakeAccount) -> str | None:
        return await self._get_value("featured_item", account.player_id) or None

    async def play_match(self, player_id: str = ALL_ACCOUNTS) -> None:
        """Add a competitive match that starts now."""
        await self._record_event("played_matches", player_id)

    async def list_played_times(self, account: FakeAccount) -> list[datetime]:
        return await self._list_events("played_matches", account)

    async def _set_value(self, name: str, value: str, player_id: str) -> None:
        key = f"{KEY_PREFIX}:{name}"
        if player_id == ALL_ACCOUNTS:
            await self._redis.delete(key)
        await self._redis.hset(key, player_id, value)  # type: ignore[misc]

    async def _get_value(self, name: str, player_id: str) -> str | None:
        own_value, shared_value = await self._redis.hmget(f"{KEY_PREFIX}:{name}", [player_id, ALL_ACCOUNTS])  # type: ignore[misc]
        value: str | None = shared_value if own_value is None else own_value
        return value

    async def _record_event(self, name: str, player_id: str) -> None:
        await self._redis.rpush(f"{KEY_PREFIX}:{name}:{player_id}", self._clock.now.isoformat())  # type: ignore[misc]

    async def _list_events(self, name: str, account: FakeAccount) -> list[datetime]:
        """Return the times of the events since the account was created, oldest first."""
        times = [
            datetime.fromisoformat(value)
            for scope in (account.player_id, ALL_ACCOUNTS)
            for value in await self._redis.lrange(f"{KEY_PREFIX}:{name}:{scope}", 0, -1)  # type: ignore[misc]
        ]
        return sorted(time for time in times if time >= account.created_at)
