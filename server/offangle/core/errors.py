"""Errors that reach the client as `{code, detail}`. The app translates `code`; `detail` is for developers."""

from math import ceil


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers: dict[str, str] = {}


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, code: str, detail: str, retry_after_seconds: float) -> None:
        super().__init__(code, detail)
        self.headers["Retry-After"] = str(max(1, ceil(retry_after_seconds)))


class UnavailableError(ApiError):
    status_code = 503
