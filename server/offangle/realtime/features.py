"""How a feature adds frames, events and handlers to the socket. `offangle/socket_features.py` lists the features."""

import operator
from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass, field
from functools import reduce
from typing import Annotated, Any

from fastapi import FastAPI
from pydantic import Field, TypeAdapter

from offangle.realtime.connection import Connection
from offangle.realtime.schemas import (
    AuthenticateFrame,
    ErrorEvent,
    Event,
    Frame,
    HeartbeatFrame,
    PingEvent,
    ReadyEvent,
    ReplyEvent,
    ResyncEvent,
)

# A returned event goes to the sending socket alone, and a raised `ApiError` becomes an `error` event.
FrameHandler = Callable[[Connection, Any], Awaitable[Event | None]]
ConnectionHandler = Callable[[Connection], Awaitable[None]]

CORE_EVENTS = (ReadyEvent, PingEvent, ResyncEvent, ReplyEvent, ErrorEvent)


@dataclass(frozen=True)
class SocketFeature:
    """The handlers of one socket run one at a time, in order, and are never cancelled by its closing."""

    frame_handlers: Mapping[type[Frame], FrameHandler] = field(default_factory=dict)
    events: Sequence[type[Event]] = ()
    on_connect: ConnectionHandler | None = None
    on_heartbeat: ConnectionHandler | None = None
    # Does not run when the worker crashes, so state that outlives a socket needs an expiry as well.
    on_disconnect: ConnectionHandler | None = None


def build_union(models: Sequence[type[Frame | Event]]) -> Any:
    return Annotated[reduce(operator.or_, models), Field(discriminator="type")]


class SocketProtocol:
    """The frames, events and handlers of all features."""

    def __init__(self, features: Sequence[SocketFeature]) -> None:
        self.frame_handlers = {
            frame_class: handler for feature in features for frame_class, handler in feature.frame_handlers.items()
        }
        self.frame_union = build_union([AuthenticateFrame, HeartbeatFrame, *self.frame_handlers])
        self.event_union = build_union([*CORE_EVENTS, *(event for feature in features for event in feature.events)])
        self.frame_adapter: TypeAdapter[Frame] = TypeAdapter(self.frame_union)
        self.connect_handlers = [feature.on_connect for feature in features if feature.on_connect]
        self.heartbeat_handlers = [feature.on_heartbeat for feature in features if feature.on_heartbeat]
        self.disconnect_handlers = [feature.on_disconnect for feature in features if feature.on_disconnect]


def register_socket_features(app: FastAPI, features: Sequence[SocketFeature]) -> None:
    protocol = SocketProtocol(features)
    app.state.socket_protocol = protocol

    # OpenAPI cannot describe a WebSocket. A webhook entry publishes the models without adding an HTTP route.
    def exchange_socket_frames(frame: protocol.frame_union) -> None:  # type: ignore[name-defined]
        """The WebSocket at `/socket`. The request body lists the app's frames, and the response the server's events."""

    app.webhooks.add_api_route("socket", exchange_socket_frames, methods=["POST"], response_model=protocol.event_union)
