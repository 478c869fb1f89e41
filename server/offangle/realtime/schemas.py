"""The socket's own frames (app to server) and events (server to app). Features subclass `Frame` and `Event`."""

from enum import IntEnum
from typing import Annotated, Literal

from pydantic import Field, SerializeAsAny

from offangle.core.schemas import Schema

MAX_REQUEST_ID = 2**31 - 1
MAX_TOKEN_LENGTH = 200


class CloseCode(IntEnum):
    POLICY_VIOLATION = 1008
    FRAME_TOO_LARGE = 1009
    TRY_AGAIN_LATER = 1013
    # The app connects again, which repeats authentication.
    REAUTHENTICATE = 4000
    # The app returns to sign-in, as after an HTTP 401.
    INVALID_SESSION = 4401
    TIMEOUT = 4408


class Frame(Schema):
    """A subclass declares `type` as a `Literal` with a default. A frame with a `request_id` is always answered."""

    type: str
    request_id: Annotated[int, Field(ge=0, le=MAX_REQUEST_ID)] | None = None


class Event(Schema):
    """A subclass declares `type` as a `Literal` with a default."""

    type: str


class AuthenticateFrame(Frame):
    """The first frame. Browsers cannot set headers on a WebSocket, and a URL would put the token in logs."""

    type: Literal["authenticate"] = "authenticate"
    token: Annotated[str, Field(max_length=MAX_TOKEN_LENGTH, pattern=r"^[!-~]+$")]


class HeartbeatFrame(Frame):
    """The answer to `ping`. Only an app in the foreground counts as active."""

    type: Literal["heartbeat"] = "heartbeat"
    is_foreground: bool = True


class ReadyEvent(Event):
    """The socket is authenticated. Whatever happened before this event must be fetched over HTTP."""

    type: Literal["ready"] = "ready"


class PingEvent(Event):
    """The server starts each heartbeat, because Android suspends the app's timers during a background call."""

    type: Literal["ping"] = "ping"


class ResyncEvent(Event):
    """Events may have been lost, so the app fetches the current state over HTTP."""

    type: Literal["resync"] = "resync"


class ReplyEvent(Event):
    """The frame with `request_id` succeeded. `result` is the event that its handler returned."""

    type: Literal["reply"] = "reply"
    request_id: int
    result: SerializeAsAny[Event] | None


class ErrorEvent(Event):
    type: Literal["error"] = "error"
    request_id: int | None
    code: str
    detail: str
