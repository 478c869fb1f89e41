"""Copies an uploaded video's picture and sound into a new mp4, without re-encoding and without metadata."""

import os
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer
from av.stream import Stream

from offangle.core.errors import InvalidInputError
from offangle.media.conversion import THUMBNAIL_PIXELS, MediaProperties, fit_size, save_thumbnail
from offangle.media.files import MediaFile

MAX_DURATION_SECONDS = 60
# A clip that an editor shows as 1:00 usually lasts a few frames longer.
DURATION_TOLERANCE_SECONDS = 0.5
MAX_FRAME_PIXELS = 4096 * 2304
# The codecs that both iOS and Android play, with the sample entry that iOS requires.
VIDEO_CODEC_TAGS = {"h264": "avc1", "hevc": "hvc1"}
AUDIO_CODECS = {"aac", "mp3"}
DECODER_OPTIONS = {"threads": "1", "max_pixels": str(MAX_FRAME_PIXELS)}


def get_codec_name(stream: Stream) -> str:
    return stream.codec_context.codec.canonical_name if stream.codec_context else "unknown"


def select_streams(container: InputContainer) -> list[Stream]:
    """Return the video stream and at most one audio stream. Other streams can hold a GPS track."""
    if not container.streams.video or container.streams.video[0].frames == 1:
        raise InvalidInputError("video_format_unsupported", "the file has no stream of moving pictures")
    video = container.streams.video[0]
    audio_streams = [stream for stream in container.streams.audio if get_codec_name(stream) in AUDIO_CODECS]
    if get_codec_name(video) not in VIDEO_CODEC_TAGS or (container.streams.audio and not audio_streams):
        codecs = [get_codec_name(stream) for stream in (video, *container.streams.audio[:1])]
        raise InvalidInputError("video_codec_unsupported", f"codecs={codecs} must be H.264 or HEVC with AAC or MP3")
    if video.width * video.height > MAX_FRAME_PIXELS:
        raise InvalidInputError("video_too_many_pixels", f"size={video.width}x{video.height} exceeds 4K")
    return [video, *audio_streams[:1]]


def remux_video(source: BinaryIO, output_path: Path) -> None:
    file_size = source.seek(0, os.SEEK_END)
    source.seek(4)
    if source.read(4) != b"ftyp":
        raise InvalidInputError("video_format_unsupported", "the file does not start with an mp4 header")
    source.seek(0)
    with (
        av.open(source, "r", format="mp4", options=DECODER_OPTIONS) as container,
        # faststart writes the index first, so that playback starts before the download ends.
        av.open(output_path, "w", format="mp4", options={"movflags": "faststart"}) as output,
    ):
        streams = select_streams(container)
        if any(entry.pos + entry.size > file_size for stream in streams for entry in stream.index_entries):
            raise InvalidInputError("video_damaged", f"the video's index points past file_size={file_size}")
        output_streams = {stream.index: output.add_stream_from_template(stream, opaque=True) for stream in streams}
        output.streams.video[0].codec_tag = VIDEO_CODEC_TAGS[get_codec_name(streams[0])]
        output.start_encoding()
        for packet in container.demux(tuple(streams)):
            # Each stream ends with an empty packet.
            if packet.size:
                packet.stream = output_streams[packet.stream_index]
                output.mux(packet)


def measure_duration_seconds(container: InputContainer) -> float:
    duration_seconds = round((container.duration or 0) / av.time_base, 2)
    if duration_seconds > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS:
        detail = f"duration_seconds={duration_seconds} exceeds {MAX_DURATION_SECONDS}"
        raise InvalidInputError("video_too_long", detail)
    return duration_seconds


def save_poster(container: InputContainer, output_directory: Path) -> tuple[int, int]:
    """Save a keyframe as the thumbnail, and return the size at which the video is displayed."""
    stream = container.streams.video[0]
    stream.thread_count = 1
    # Clips often fade in from black.
    container.seek((container.duration or 0) // 3)
    frame = next(container.decode(stream), None)
    if frame is None:
        raise InvalidInputError("video_damaged", "the video has no decodable frame")
    width, height = max(1, round(frame.width * float(stream.sample_aspect_ratio or 1))), frame.height
    poster_width, poster_height = fit_size((width, height), THUMBNAIL_PIXELS)
    poster = frame.to_image(width=poster_width, height=poster_height)
    save_thumbnail(poster.rotate(frame.rotation, expand=True), output_directory)
    return (height, width) if frame.rotation % 180 else (width, height)


def convert_video(source: BinaryIO, output_directory: Path) -> MediaProperties:
    output_path = output_directory / MediaFile.VIDEO
    try:
        remux_video(source, output_path)
        # The copy is measured, because its header was computed from the packets and the upload's can be wrong.
        with av.open(output_path, "r", format="mp4", options=DECODER_OPTIONS) as container:
            duration_seconds = measure_duration_seconds(container)
            return MediaProperties(*save_poster(container, output_directory), duration_seconds)
    except (av.FFmpegError, IndexError, ValueError) as error:
        raise InvalidInputError("video_damaged", "the video is truncated or corrupt") from error
