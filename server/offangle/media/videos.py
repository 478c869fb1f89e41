"""Copies an uploaded video's picture and sound into a new mp4, without re-encoding and without metadata."""

import os
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer
from av.stream import Stream

from offangle.core.errors import InvalidInputError
from offangle.media.conversion import THUMBNAIL_PIXELS, MediaProperties, fit_size, save_webp
from offangle.media.files import MediaFile

MAX_DURATION_SECONDS = 60
# A clip that an editor shows as 1:00 usually lasts a few frames longer.
DURATION_TOLERANCE_SECONDS = 0.5
MAX_FRAME_PIXELS = 4096 * 2304
# The codecs that both iOS and Android play, with the sample entry that iOS requires.
VIDEO_CODEC_TAGS = {"h264": "avc1", "hevc": "hvc1"}
AUDIO_CODECS = {"aac", "mp3"}
DECODER_OPTIONS = {"threads": "1", "max_pixels": str(MAX_FRAME_PIXELS)}

# Some phones append data that is no box, so only these must be complete.
MEDIA_BOX_TYPES = {b"moov", b"moof", b"mdat"}
# Means that a 64-bit size follows the box type.
EXTENDED_BOX_SIZE = 1
MAX_CHECKED_BOX_COUNT = 20_000


def get_codec_name(stream: Stream) -> str:
    return stream.cctx.codec.canonical_name if stream.cctx else "unknown"


def select_streams(container: InputContainer) -> list[Stream]:
    """Return the video stream and at most one audio stream. Other streams can hold a GPS track."""
    if not container.streams.video or container.streams.video[0].frames == 1:
        raise InvalidInputError("video_format_unsupported", "the file has no stream of moving pictures")
    video = container.streams.video[0]
    audio_streams = [stream for stream in container.streams.audio if get_codec_name(stream) in AUDIO_CODECS]
    if get_codec_name(video) not in VIDEO_CODEC_TAGS or (container.streams.audio and not audio_streams):
        codecs = [get_codec_name(stream) for stream in (video, *container.streams.audio[:1])]
        raise InvalidInputError("video_codec_unsupported", f"codecs={codecs} must be H.264 or HEVC with AAC or MP3")
    if video.cctx.width * video.cctx.height > MAX_FRAME_PIXELS:
        raise InvalidInputError("video_too_many_pixels", f"size={video.cctx.width}x{video.cctx.height} exceeds 4K")
    return [video, *audio_streams[:1]]


def require_complete_mp4(source: BinaryIO) -> None:
    """Check the sizes of the top-level boxes, because FFmpeg reads a truncated file as a shorter or silent clip."""
    file_size = source.seek(0, os.SEEK_END)
    offset = 0
    for _ in range(MAX_CHECKED_BOX_COUNT):
        source.seek(offset)
        box_size, box_type = int.from_bytes(source.read(4)), source.read(4)
        if offset == 0 and box_type != b"ftyp":
            raise InvalidInputError("video_format_unsupported", "the file does not start with an mp4 header")
        if box_size == EXTENDED_BOX_SIZE:
            box_size = int.from_bytes(source.read(8))
        offset += box_size
        if offset > file_size and box_type in MEDIA_BOX_TYPES:
            raise InvalidInputError("video_damaged", f"box_type={box_type!r} ends past file_size={file_size}")
        if box_size == 0 or offset >= file_size:
            return


def remux_video(source: BinaryIO, output_path: Path) -> None:
    source.seek(0)
    with (
        av.open(source, "r", format="mp4", options=DECODER_OPTIONS) as container,
        # faststart writes the index first, so that playback starts before the download ends.
        av.open(output_path, "w", format="mp4", options={"movflags": "faststart"}) as output,
    ):
        streams = select_streams(container)
        output_streams = {stream.index: output.add_stream_from_template(stream, opaque=True) for stream in streams}
        output.streams.video[0].cctx.codec_tag = VIDEO_CODEC_TAGS[get_codec_name(streams[0])]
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


def decode_keyframe(container: InputContainer) -> av.VideoFrame:
    stream = container.streams.video[0]
    stream.cctx.thread_count = 1
    # Clips often fade in from black.
    container.seek((container.duration or 0) // 3)
    # The copy drops the discard flag of a trimmed clip's keyframe. Flushing at once buffers no further frames.
    packet = av.Packet(bytes(next(container.demux(stream))))
    return [*stream.decode(packet), *stream.decode(None)][0]


def inspect_video(path: Path) -> tuple[MediaProperties, av.VideoFrame, int]:
    """Return the properties as displayed, a poster frame at thumbnail size, and its rotation in degrees."""
    with av.open(path, "r", format="mp4", options=DECODER_OPTIONS) as container:
        duration_seconds = measure_duration_seconds(container)
        frame = decode_keyframe(container)
        pixel_aspect_ratio = float(container.streams.video[0].sample_aspect_ratio or 1)
    size = max(1, round(frame.width * pixel_aspect_ratio)), frame.height
    width, height = size[::-1] if frame.rotation % 180 else size
    poster = frame.reformat(*fit_size(size, THUMBNAIL_PIXELS), "rgb24", threads=1)
    return MediaProperties(width, height, duration_seconds), poster, frame.rotation


def convert_video(source: BinaryIO, output_directory: Path) -> MediaProperties:
    require_complete_mp4(source)
    output_path = output_directory / MediaFile.VIDEO
    try:
        remux_video(source, output_path)
        # The copy is measured, because its header was computed from the packets and the upload's can be wrong.
        properties, poster, rotation_degrees = inspect_video(output_path)
    except (av.FFmpegError, IndexError, StopIteration, ValueError) as error:
        raise InvalidInputError("video_damaged", "the video is truncated or corrupt") from error
    save_webp(poster.to_image().rotate(rotation_degrees, expand=True), output_directory / MediaFile.THUMBNAIL)
    return properties
