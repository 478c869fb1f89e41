"""Fetches an account's rank and unknown matches. Each match is committed before the next is fetched."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import timedelta
from typing import Any

import structlog
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.context import AppContext
from offangle.game_accounts.models import GameAccount
from offangle.game_accounts.provider_calls import call_provider
from offangle.game_accounts.service import save_rank_tier
from offangle.provider.content import Content
from offangle.provider.errors import MalformedRecordError, ProviderError, ProviderUnavailableError
from offangle.stats import acts, matches
from offangle.stats.models import SyncRun
from offangle.stats.sync_runs import update_run

# One match that keeps failing must not hide the older ones, and an outage must not cost a timeout per match.
MAX_FAILED_MATCH_COUNT = 3
# A missing record or an error page can be temporary, while an observer never becomes a player of the match.
MALFORMED_MATCH_RETRY_DELAY = timedelta(minutes=15)
OBSERVED_MATCH_RETRY_DELAY = timedelta(days=30)

logger = structlog.get_logger()


class AccountSync:
    def __init__(self, context: AppContext, account: GameAccount, run: SyncRun) -> None:
        self._context = context
        self._account = account
        self._run = run
        self._content = Content()

    async def fetch_all(self) -> None:
        """Raise `AccountExpiredError`, `RunSupersededError` or a `ProviderError`. What was stored stays stored."""
        match_ids = await self._list_unknown_match_ids()
        await self._fetch_content()
        await self._fetch_ranks()
        try:
            await self._fetch_matches(match_ids)
        finally:
            await self._save_current_tier()
        async with self._begin_step() as session:
            await session.execute(
                update(GameAccount).where(GameAccount.id == self._account.id).values(last_synced_at=self._context.now)
            )

    @asynccontextmanager
    async def _begin_step(self, **run_values: Any) -> AsyncIterator[AsyncSession]:
        async with self._context.create_session.begin() as session:
            await update_run(session, self._run, self._context.now, **run_values)
            yield session

    async def _list_unknown_match_ids(self) -> list[str]:
        references = await call_provider(
            self._context, self._account, lambda provider, credentials: provider.list_matches(credentials)
        )
        async with self._begin_step(resume_at=None) as session:
            match_ids = await matches.list_unknown_match_ids(
                session,
                account_id=self._account.id,
                match_ids=[reference.match_id for reference in references],
                now=self._context.now,
            )
            await update_run(session, self._run, self._context.now, remaining_count=len(match_ids))
        return match_ids

    async def _fetch_content(self) -> None:
        # Content only names acts, so its failure does not stop the matches.
        with suppress(MalformedRecordError, ProviderUnavailableError):
            self._content = await call_provider(
                self._context, self._account, lambda provider, _credentials: provider.get_content()
            )
        async with self._begin_step() as session:
            await acts.fill_act_names(session, account_id=self._account.id, content=self._content)

    async def _fetch_ranks(self) -> None:
        try:
            ranks = await call_provider(
                self._context, self._account, lambda provider, credentials: provider.get_rank(credentials)
            )
        except ProviderError as error:
            # Ranks can come from a second supplier with its own key and rate limit, so the matches still sync.
            logger.warning("rank_skipped", account_id=str(self._account.id), error=repr(error))
            return
        async with self._begin_step() as session:
            await acts.save_reported_ranks(session, account_id=self._account.id, ranks=ranks)
        await self._save_current_tier()

    async def _fetch_matches(self, match_ids: list[str]) -> None:
        errors = []
        for match_id in match_ids:
            try:
                await self._fetch_match(match_id)
            except ProviderUnavailableError as error:
                errors.append(error)
                if len(errors) == MAX_FAILED_MATCH_COUNT:
                    break
        if errors:
            raise errors[0]

    async def _fetch_match(self, match_id: str) -> None:
        try:
            match = await call_provider(
                self._context,
                self._account,
                lambda provider, credentials: provider.get_match_detail(credentials, match_id),
            )
        except MalformedRecordError as error:
            logger.warning("match_skipped", account_id=str(self._account.id), match_id=match_id, error=repr(error))
            match = None
        player = match.get_player(self._account.player_id) if match else None
        async with self._begin_step(
            processed_count=SyncRun.processed_count + 1, remaining_count=SyncRun.remaining_count - 1
        ) as session:
            if match and player:
                await matches.save_match(
                    session, account_id=self._account.id, match=match, player=player, content=self._content
                )
            else:
                retry_at = self._context.now + (OBSERVED_MATCH_RETRY_DELAY if match else MALFORMED_MATCH_RETRY_DELAY)
                await matches.skip_match(session, account_id=self._account.id, match_id=match_id, retry_at=retry_at)

    async def _save_current_tier(self) -> None:
        async with self._context.create_session.begin() as session:
            tier = acts.get_current_tier(await acts.list_acts(session, self._account.id), self._content)
            await save_rank_tier(session, account=self._account, rank_tier=tier)
