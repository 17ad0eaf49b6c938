"""Drawings for the sample photos and videos."""

import math
import unicodedata
from collections.abc import Mapping
from functools import cache

from PIL import Image, ImageDraw, ImageFilter, ImageFont

# Pillow's shapes are not antialiased, so they are drawn larger and reduced.
CANVAS_SIZE = (1600, 1200)


def draw_tart(size: tuple[int, int]) -> Image.Image:
    """A lemon tart on a plate, seen from above."""
    return draw_tart_canvas().resize(size, reducing_gap=2)


@cache
def draw_tart_canvas() -> Image.Image:
    image = Image.new("RGB", CANVAS_SIZE, "#9cc3c4")
    ImageDraw.Draw(image).circle((820, 630), 520, "#6f9799")
    image = image.filter(ImageFilter.BoxBlur(24))
    draw = ImageDraw.Draw(image)
    draw.circle((800, 600), 520, "#fbfaf6")
    draw.circle((800, 600), 455, "#efece4")
    for position in list_circle_points((800, 600), 375, 30):
        draw.circle(position, 44, "#cf9350")
    draw.circle((800, 600), 372, "#dfaa66")
    draw.circle((800, 600), 335, "#f7d548")
    for center in list_circle_points((800, 600), 205, 6):
        draw.circle(center, 82, "#fff6c9", outline="#eab308", width=9)
        draw.circle(center, 62, "#fbdf62")
        for position in list_circle_points(center, 64, 8):
            draw.line([center, position], "#fff6c9", width=6)
    for position in list_circle_points((800, 600), 34, 3):
        draw.circle(position, 32, "#c8324f")
    return image


def draw_receipt(amount: str, details: Mapping[str, str]) -> Image.Image:
    """A fictitious bank's confirmation of a transfer, with one row for each of `details`."""
    height = 510 + 64 * len(details)
    image = Image.new("RGB", (720, height), "#eef2f6")
    draw = ImageDraw.Draw(image)

    def draw_text(position: tuple[int, int], text: str, color: str, size: int, anchor: str) -> None:
        # The default font has no accented letters.
        ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
        draw.text(
            position,
            ascii_text,
            color,
            ImageFont.load_default(size),
            anchor,
            stroke_width=size / 70,
        )

    draw.rectangle((0, 0, 720, 210), "#14386b")
    draw_text((40, 58), "Harborline Bank", "white", 36, "lm")
    draw_text((680, 60), "Transfer receipt", "#c3d4ee", 24, "rm")
    draw.rounded_rectangle((32, 116, 688, height - 32), 28, "white")
    draw.circle((360, 200), 46, "#16a34a")
    draw.line([(338, 201), (354, 218), (384, 184)], "white", width=9, joint="curve")
    draw_text((360, 316), amount, "#0f172a", 84, "mm")
    draw_text((360, 390), "Transfer completed", "#15803d", 28, "mm")
    for index, (label, value) in enumerate(details.items()):
        top = 450 + 64 * index
        draw.line([(72, top), (648, top)], "#e2e8f0", width=2)
        draw_text((72, top + 34), label, "#64748b", 26, "lm")
        draw_text((648, top + 34), value, "#0f172a", 27, "rm")
    return image


def list_circle_points(
    center: tuple[float, float], radius: float, count: int
) -> list[tuple[float, float]]:
    angles = [math.tau * index / count for index in range(count)]
    x, y = center
    return [(x + radius * math.cos(angle), y + radius * math.sin(angle)) for angle in angles]
