"""Calls the provider on behalf of a linked account and keeps that account's tokens current."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from cryptography.fernet import InvalidToken
from redis.exceptions import LockError
from sqlalchemy import update

from offangle.core.context import AppContext
from offangle.core.errors import ConflictError
from offangle.game_accounts.encryption import decrypt_secret, encrypt_tokens
from offangle.game_accounts.models import GameAccount, TokenStatus
from offangle.provider.accounts import PlayerCredentials
from offangle.provider.errors import ProviderTimeoutError, ProviderUnavailableError, TokenRejectedError
from offangle.provider.interface import GameProvider

# Longer than a refresh call can take, so that the lock expires only when its holder has died.
REFRESH_LOCK_SECONDS = 60
REFRESH_WAIT_SECONDS = 15

Result = TypeVar("Result")


class AccountExpiredError(ConflictError):
    def __init__(self) -> None:
        super().__init__("game_account_expired", "the provider rejects the account's tokens; reconnect the account")


async def call_provider(
    context: AppContext,
    account: GameAccount,
    operation: Callable[[GameProvider, PlayerCredentials], Awaitable[Result]],
) -> Result:
    """Run `operation` with the account's access token. After a rejection, refresh the token and run it once more.

    Raise `AccountExpiredError` when the account is or becomes expired, and any other `ProviderError` unchanged.
    The caller must hold no database connection.
    """
    provider = context.services.game_provider
    if provider is None:
        raise ProviderUnavailableError("no game data provider is configured")
    account = await reload_valid_account(context, account)
    try:
        try:
            return await operation(provider, build_credentials(context, account))
        except TokenRejectedError:
            # Shielded, because cancelling a refresh would lose the rotated refresh token.
            account = await asyncio.shield(refresh_tokens(context, provider, account))
        return await operation(provider, build_credentials(context, account))
    except (TokenRejectedError, InvalidToken) as error:
        await update_tokens(context, account, {"token_status": TokenStatus.EXPIRED})
        raise AccountExpiredError from error


def build_credentials(context: AppContext, account: GameAccount) -> PlayerCredentials:
    access_token = decrypt_secret(context.settings, account.encrypted_access_token)
    return PlayerCredentials(player_id=account.player_id, shard=account.shard, access_token=access_token)


async def reload_valid_account(context: AppContext, account: GameAccount) -> GameAccount:
    async with context.create_session() as session:
        stored_account = await session.get(GameAccount, account.id)
    if stored_account is None or stored_account.token_status is TokenStatus.EXPIRED:
        raise AccountExpiredError
    return stored_account


async def refresh_tokens(context: AppContext, provider: GameProvider, account: GameAccount) -> GameAccount:
    """Return the account with tokens newer than those in `account`. A caller that waited reuses the other's result."""
    try:
        async with context.redis.lock(
            f"token_refresh:{account.id}", timeout=REFRESH_LOCK_SECONDS, blocking_timeout=REFRESH_WAIT_SECONDS
        ):
            stored_account = await reload_valid_account(context, account)
            if stored_account.encrypted_refresh_token != account.encrypted_refresh_token:
                return stored_account
            refresh_token = decrypt_secret(context.settings, account.encrypted_refresh_token)
            try:
                values = encrypt_tokens(context.settings, await provider.refresh_access_token(refresh_token))
            except TokenRejectedError:
                values = {"token_status": TokenStatus.EXPIRED}
            await update_tokens(context, account, values)
            return await reload_valid_account(context, account)
    except LockError as error:
        raise ProviderTimeoutError(f"the token refresh of account_id={account.id} did not finish in time") from error


async def update_tokens(context: AppContext, account: GameAccount, values: dict[str, str]) -> None:
    """Write `values` unless a reconnect or another refresh has replaced the tokens in `account`."""
    async with context.create_session.begin() as session:
        await session.execute(
            update(GameAccount)
            .where(GameAccount.id == account.id, GameAccount.encrypted_refresh_token == account.encrypted_refresh_token)
            .values(values)
        )
