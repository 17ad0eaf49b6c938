"""Decoding and encoding of images."""

from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageOps
from pillow_heif import register_heif_opener

from shopbell.core.media_urls import MediaVariant
from shopbell.services.media.errors import convert_parser_errors
from shopbell.services.media.file_types import PILLOW_FORMATS
from shopbell.services.media.files import MediaPreview
from shopbell.services.media.limits import MAX_IMAGE_PIXELS, check_limit

# Large enough for the owner and the model to read a receipt.
THUMBNAIL_SIDE = 1280
JPEG_QUALITY = 85
QUARTER_TURN_ORIENTATIONS = {5, 6, 7, 8}

register_heif_opener()


@dataclass(frozen=True)
class DecodedImage:
    # Upright, reduced, and without metadata other than its colour profile.
    pixels: Image.Image
    original_size: tuple[int, int]


def decode_image(data: bytes, max_side: int) -> DecodedImage:
    with (
        convert_parser_errors(limit_error=Image.DecompressionBombError),
        Image.open(BytesIO(data), formats=list(PILLOW_FORMATS.values())) as image,
    ):
        width, height = image.size
        if image.getexif().get(ExifTags.Base.Orientation) in QUARTER_TURN_ORIENTATIONS:
            width, height = height, width
        # A JPEG can be decoded at a fraction of its size, and only those pixels count.
        scale = min(1, max_side / max(image.size))
        image.draft(None, (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
        check_limit("pixel count", image.width * image.height, MAX_IMAGE_PIXELS)
        pixels = convert_color_mode(image)
        pixels.thumbnail((max_side, max_side))
        pixels = ImageOps.exif_transpose(pixels)
        has_rgb_profile = image.mode in ("RGB", "RGBA") and "icc_profile" in image.info
        pixels.info = {"icc_profile": image.info["icc_profile"]} if has_rgb_profile else {}
    return DecodedImage(pixels, (width, height))


def convert_color_mode(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I;16"):
        # convert() clips 16-bit samples instead of scaling them.
        image = image.convert("I").point(lambda value: value / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    return image if image.mode == mode else image.convert(mode)


def encode_jpeg(image: Image.Image, max_side: int) -> bytes:
    """Encode on a white background, at most `max_side` pixels wide and high."""
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image if image.mode == "RGBA" else None)
    canvas.thumbnail((max_side, max_side))
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def build_image_preview(image: DecodedImage) -> MediaPreview:
    width, height = image.original_size
    thumbnail = encode_jpeg(image.pixels, THUMBNAIL_SIDE)
    return MediaPreview(width=width, height=height, variants={MediaVariant.THUMBNAIL: thumbnail})
