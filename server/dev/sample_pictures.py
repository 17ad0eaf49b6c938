"""Drawings for the sample photos and videos."""

import math

from PIL import Image, ImageDraw, ImageFilter, ImageFont

# Pillow's shapes are not antialiased, so they are drawn larger and reduced.
CANVAS_SIZE = (1600, 1200)


def draw_tart(size: tuple[int, int]) -> Image.Image:
    """A lemon tart on a plate, seen from above."""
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
    return image.resize(size)


def draw_receipt(amount: str, payee: str, reference: str) -> Image.Image:
    """A banking app's confirmation of a transfer."""
    image = Image.new("RGB", (1440, 1920), "#eef2f6")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((90, 110, 1350, 1810), 64, "white")
    draw.circle((720, 400), 130, "#16a34a")
    draw.line([(655, 402), (704, 452), (790, 352)], "white", width=26, joint="curve")
    draw.text((720, 660), "Transfer sent", "#475569", ImageFont.load_default(76), anchor="mm")
    draw.text((720, 840), amount, "#0f172a", ImageFont.load_default(180), anchor="mm")
    rows = {"To": payee, "Reference": reference, "Status": "Completed"}
    font = ImageFont.load_default(60)
    for index, (label, value) in enumerate(rows.items()):
        top = 1080 + 220 * index
        draw.line([(190, top), (1250, top)], "#e2e8f0", width=4)
        draw.text((190, top + 110), label, "#64748b", font, anchor="lm")
        draw.text((1250, top + 110), value, "#0f172a", font, anchor="rm")
    return image.reduce(2)


def list_circle_points(
    center: tuple[float, float], radius: float, count: int
) -> list[tuple[float, float]]:
    angles = [math.tau * index / count for index in range(count)]
    x, y = center
    return [(x + radius * math.cos(angle), y + radius * math.sin(angle)) for angle in angles]
