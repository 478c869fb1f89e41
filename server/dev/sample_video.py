"""Generates mp4 files for tests and benchmarks: `python -m dev.sample_video PATH DURATION_SECONDS`."""

import sys
from pathlib import Path

import av
from PIL import Image

AUDIO_SAMPLE_RATE = 48_000
AUDIO_FRAME_SAMPLES = 1024
BAR_COLOR = (144, 149, 255)
BACKGROUND_COLOR = (27, 30, 82)


def write_video(
    path: Path,
    *,
    duration_seconds: float,
    size: tuple[int, int] = (320, 180),
    frame_rate: int = 5,
    codec: str = "libx264",
    rotation_degrees: int = 0,
    metadata: dict[str, str] | None = None,
    container_options: dict[str, str] | None = None,
) -> Path:
    """Write a progress bar that fills over `duration_seconds`, with silent audio. The index is at the file's end."""
    frame_count = round(duration_seconds * frame_rate)
    with av.open(path, "w", format="mp4", options=container_options) as container:
        container.metadata.update(metadata or {})
        video = container.add_stream(codec, rate=frame_rate, width=size[0], height=size[1], pix_fmt="yuv420p")
        assert isinstance(video, av.VideoStream)
        video.cctx.gop_size = frame_rate
        video.metadata.update(metadata or {})
        if rotation_degrees:
            video.set_display_rotation(rotation_degrees)
        audio = container.add_stream("aac", rate=AUDIO_SAMPLE_RATE, layout="mono")

        for frame_index in range(frame_count):
            image = Image.new("RGB", size, BACKGROUND_COLOR)
            image.paste(BAR_COLOR, (0, 0, size[0] * (frame_index + 1) // frame_count, size[1]))
            container.mux(video.encode(av.VideoFrame.from_image(image)))
        container.mux(video.encode())

        for sample_index in range(
            0, round(duration_seconds * AUDIO_SAMPLE_RATE) - AUDIO_FRAME_SAMPLES, AUDIO_FRAME_SAMPLES
        ):
            frame = av.AudioFrame("fltp", "mono", AUDIO_FRAME_SAMPLES)
            frame.planes[0].update(bytes(frame.planes[0].buffer_size))
            frame.sample_rate, frame.pts = AUDIO_SAMPLE_RATE, sample_index
            container.mux(audio.encode(frame))
        container.mux(audio.encode())
    return path


if __name__ == "__main__":
    write_video(Path(sys.argv[1]), duration_seconds=float(sys.argv[2]))
