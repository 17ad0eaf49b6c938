from contextlib import suppress
from functools import cache
from io import BytesIO

import av
import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image

from dev import sample_media
from shopbell.core.media_urls import MediaVariant
from shopbell.services.media.audio import decode_audio
from shopbell.services.media.decoding import decode_media
from shopbell.services.media.documents import read_document, read_page_images
from shopbell.services.media.errors import MediaLimitError, UnreadableMediaError
from shopbell.services.media.file_types import identify_content
from shopbell.services.media.video import remux_to_mp4, sample_video
from tests.support.media import build_camera_exif, open_image


def decode_preview(content):
    return decode_media(identify_content(content.data, content.file_name)).preview


def open_thumbnail(preview):
    return open_image(preview.variants[MediaVariant.THUMBNAIL])


def create_portrait_mov(codec="h264"):
    """As a phone records it: landscape frames, white on the left, and a clockwise quarter turn."""
    picture = Image.new("RGB", (128, 64))
    picture.paste("white", (0, 0, 64, 64))
    output = BytesIO()
    with av.open(output, "w", format="mov") as container:
        stream = container.add_stream(codec, 10, width=128, height=64)
        stream.set_display_rotation(-90)
        for _ in range(10):
            container.mux(stream.encode(av.VideoFrame.from_image(picture)))
        container.mux(stream.encode(None))
    return output.getvalue()


@cache
def list_small_samples():
    extensions = ("jpg", "png", "gif", "webp", "heic", "tiff")
    return [
        *(sample_media.create_photo(extension, (64, 64)) for extension in extensions),
        *(sample_media.create_voice_note("Hi", extension) for extension in ("ogg", "m4a", "wav")),
        sample_media.create_video("Hi", (32, 32)),
        sample_media.create_pdf(),
        sample_media.create_spreadsheet(),
    ]


def test_large_photo_keeps_its_upright_size_and_gets_a_small_thumbnail():
    photo = sample_media.create_photo(size=(4000, 3000), exif=build_camera_exif(orientation=6))

    preview = decode_preview(photo)

    assert (preview.width, preview.height) == (3000, 4000)
    assert open_thumbnail(preview).size == (960, 1280)


@pytest.mark.parametrize(
    ("mode", "color", "file_name", "expected"),
    [
        ("RGBA", (0, 0, 0, 0), "transparent.png", (255, 255, 255)),
        ("I;16", 32768, "scan.png", (128, 128, 128)),
        ("CMYK", (0, 255, 255, 0), "print.jpg", (255, 0, 0)),
    ],
)
def test_thumbnail_keeps_the_appearance_of_each_color_mode(mode, color, file_name, expected):
    content = sample_media.encode_image(Image.new(mode, (16, 16), color), file_name)

    pixel = open_thumbnail(decode_preview(content)).getpixel((8, 8))

    assert pixel == pytest.approx(expected, abs=3)


@pytest.mark.parametrize("side", [8100, 14_000])
def test_image_over_the_pixel_limit_is_refused(side):
    content = sample_media.encode_image(Image.new("1", (side, side)), "large.png")

    with pytest.raises(MediaLimitError):
        decode_preview(content)


def test_audio_over_the_duration_limit_is_refused_before_decoding():
    with pytest.raises(MediaLimitError, match="declared duration"):
        decode_audio(sample_media.create_silence(3).data, max_seconds=2)


def test_invalid_packet_does_not_discard_the_audio():
    data = sample_media.create_noise(1, "mp3").data

    assert decode_audio(data + bytes(300) + data, max_seconds=10).duration_seconds > 1.9


def test_tag_that_is_not_utf8_does_not_discard_the_video():
    data = sample_media.create_video(size=(32, 32), metadata={"title": "limXn"}).data

    assert sample_video(data.replace(b"limXn", "limón".encode("cp1252"))).preview.width == 32


def test_portrait_video_has_an_upright_thumbnail():
    thumbnail = open_thumbnail(sample_video(create_portrait_mov()).preview).convert("L")

    assert thumbnail.size == (64, 128)
    assert thumbnail.getpixel((32, 10)) > thumbnail.getpixel((32, 118))


def test_remuxed_video_keeps_its_rotation():
    preview = sample_video(remux_to_mp4(create_portrait_mov())).preview

    assert (preview.width, preview.height) == (64, 128)


def test_remuxed_hevc_has_the_tag_that_apple_plays():
    container = av.open(BytesIO(remux_to_mp4(create_portrait_mov("hevc"))))

    assert container.streams.video[0].codec_context.codec_tag == "hvc1"


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@given(st.integers(0, 11), st.dictionaries(st.integers(-900, 900), st.integers(0, 255), min_size=1))
def test_damaged_file_is_decoded_or_reported_as_unreadable(sample_index, changed_bytes):
    sample = list_small_samples()[sample_index]
    data = bytearray(sample.data)
    for offset, value in changed_bytes.items():
        data[offset % len(data)] = value
    content = identify_content(bytes(data), sample.file_name)

    with suppress(UnreadableMediaError):
        assert decode_preview(content) or read_document(content, 1000) or read_page_images(content)
