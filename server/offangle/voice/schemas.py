from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from offangle.realtime.schemas import Event, Frame

# In characters. An audio offer takes about 1,500.
MAX_SDP_LENGTH = 8192


def clean_offer(sdp: str) -> str:
    """Return `sdp` without its ICE candidates, so that the relay sends packets only where packets came from."""
    lines = [line.strip() for line in sdp.splitlines()]
    media_kinds = [line.split()[0] for line in lines if line.startswith("m=")]
    if media_kinds != ["m=audio"]:
        raise ValueError("the offer must have exactly one media section, of kind audio")
    return "".join(f"{line}\r\n" for line in lines if line and "candidate" not in line.lower())


class AudioOfferFrame(Frame):
    """Connects a member of a voice room to its audio, and ends the member's previous audio connection."""

    type: Literal["audio_offer"] = "audio_offer"
    room_id: UUID
    sdp: Annotated[str, Field(max_length=MAX_SDP_LENGTH, pattern=r"^[ -~\r\n]*$"), AfterValidator(clean_offer)]


class AudioAnswerEvent(Event):
    type: Literal["audio_answer"] = "audio_answer"
    sdp: str


class AudioActivityEvent(Event):
    type: Literal["audio_activity"] = "audio_activity"
    room_id: UUID
    # A membership outlasts its audio connection after a dropped socket or a restart of the app.
    connected_ids: list[UUID]
    # A member who was muted while speaking stays listed until unmuted.
    speaker_ids: list[UUID]


class AudioHangupEvent(Event):
    """The audio connection ended. The app's peer connection may not notice this by itself."""

    type: Literal["audio_hangup"] = "audio_hangup"
    room_id: UUID
    # Another device of the same user took over, so reconnecting would disconnect that one.
    is_replaced: bool
