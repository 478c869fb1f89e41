"""Limits request bodies. FastAPI's application-wide `max_body_size` would answer in plain text, without a code."""

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 64 * 1024


# FastAPI replaces any other class of error with a 400 while it reads a body.
class BodyTooLargeError(HTTPException):
    def __init__(self) -> None:
        super().__init__(413, f"the request body exceeds {MAX_BODY_BYTES} bytes")


class BodyLimitMiddleware:
    """Stops reading a body at `MAX_BODY_BYTES`, unless the route sets its own `max_body_size`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > MAX_BODY_BYTES and scope["route"].max_body_size is None:
                raise BodyTooLargeError
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
