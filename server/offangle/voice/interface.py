from typing import Protocol


class VoiceRelay(Protocol): ...
