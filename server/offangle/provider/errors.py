"""Failures of a `GameProvider`. Only `TokenRejectedError` concerns the player's own link."""


class ProviderError(Exception):
    """Base class. Messages never contain a token, a key or a URL, so they are safe to log."""


class ConsentRejectedError(ProviderError):
    """The authorization code is unknown, used or expired, or its PKCE verifier does not match."""


class TokenRejectedError(ProviderError):
    """The player's access token or refresh token was refused."""


class OperatorKeyRejectedError(ProviderError):
    """The operator's API key or OAuth client credentials were refused. No player's link is at fault."""


class RateLimitedError(ProviderError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"provider rate limit reached: retry_after_seconds={retry_after_seconds}")
        self.retry_after_seconds = retry_after_seconds


class ProviderUnavailableError(ProviderError):
    """The provider could not be reached or answered with a server error."""


class ProviderTimeoutError(ProviderUnavailableError):
    """The provider did not answer within the timeout."""


class StoreUnsupportedError(ProviderError):
    """The provider supplies no store. Its other capabilities still work."""


class MalformedRecordError(ProviderError):
    """One record is missing or cannot be parsed. Skip it and continue with the others."""
