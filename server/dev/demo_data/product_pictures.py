"""The demo products on a plate, seen from above."""

import math

from PIL import Image
from PIL.ImageDraw import ImageDraw

from dev.sample_pictures import draw_tart, list_circle_points

CENTER = (600, 600)


def draw_product(name: str) -> Image.Image:
    if name == "Lemon tart":
        return draw_tart((800, 600)).crop((100, 0, 700, 600))
    background, draw_food = PICTURES[name]
    image = Image.new("RGB", (1200, 1200), background)
    draw = ImageDraw(image)
    draw.circle(CENTER, 520, "#fbfaf6")
    draw.circle(CENTER, 455, "#efece4")
    draw_food(draw)
    return image.reduce(2)


def draw_carrot_cake(draw: ImageDraw) -> None:
    draw.circle(CENTER, 400, "#b9793f")
    draw.circle(CENTER, 365, "#fff4dc")
    for x, y in list_circle_points(CENTER, 225, 6):
        draw.polygon([(x - 36, y - 45), (x + 36, y - 45), (x, y + 85)], "#f08a24")
        for offset in (-20, 20):
            draw.circle((x + offset, y - 62), 23, "#4f9d4a")


def draw_birthday_cake(draw: ImageDraw) -> None:
    draw.circle(CENTER, 400, "#f6a9c0")
    for position in list_circle_points(CENTER, 325, 14):
        draw.circle(position, 60, "#fff8f0")
        draw.circle(position, 24, "#c8324f")
    for index, position in enumerate(list_circle_points(CENTER, 145, 9)):
        draw.circle(position, 26, ("#ffd84d", "#5bc0eb", "#ffffff")[index % 3])


def draw_loaf(draw: ImageDraw) -> None:
    draw.ellipse((180, 300, 1020, 900), "#9c5a24")
    draw.ellipse((205, 315, 995, 860), "#c07f3c")
    for x in (400, 600, 800):
        draw.polygon([(x + 60, 410), (x + 38, 610), (x - 60, 770), (x - 38, 570)], "#f3dcae")


def draw_cinnamon_roll(draw: ImageDraw) -> None:
    draw.circle(CENTER, 380, "#dca35d")
    angles = [step / 50 for step in range(1000)]
    for angle in angles:
        radius = 17 * angle
        draw.circle((600 + radius * math.cos(angle), 600 + radius * math.sin(angle)), 19, "#7d4320")


def draw_brownie(draw: ImageDraw) -> None:
    draw.rounded_rectangle((310, 310, 890, 900), 40, "#3a2015")
    draw.rounded_rectangle((310, 300, 890, 850), 40, "#573221")
    for position in list_circle_points((600, 575), 195, 7) + list_circle_points(CENTER, 80, 3):
        draw.regular_polygon((position, 15), 4, position[0], "#f5efe6")


def draw_croissant(draw: ImageDraw) -> None:
    for x_offset, y, radius in ((310, 740, 70), (250, 640, 125), (140, 560, 165), (0, 530, 185)):
        for x in (600 - x_offset, 600 + x_offset):
            draw.circle((x, y), radius, "#dfa050", outline="#b3722e", width=10)
    for x, y in list_circle_points((600, 530), 95, 5):
        draw.ellipse((x - 32, y - 17, x + 32, y + 17), "#fff1d2")


def draw_coffee(draw: ImageDraw) -> None:
    draw.rounded_rectangle((880, 545, 1060, 655), 55, "#2f7f86")
    draw.circle(CENTER, 345, "#2f7f86")
    draw.circle(CENTER, 300, "#9a5f33")
    for x in (535, 665):
        draw.circle((x, 550), 88, "#f8ead2")
    draw.polygon([(466, 605), (734, 605), (600, 765)], "#f8ead2")


PICTURES = {
    "Carrot cake, small": ("#f2c48d", draw_carrot_cake),
    "Carrot cake, large": ("#a9c79a", draw_carrot_cake),
    "Birthday cake": ("#b9b1e3", draw_birthday_cake),
    "Sourdough loaf": ("#8fb0d1", draw_loaf),
    "Cinnamon roll": ("#e7a79b", draw_cinnamon_roll),
    "Brownie": ("#e9cf8b", draw_brownie),
    "Almond croissant": ("#a5cdb9", draw_croissant),
    "Coffee": ("#dcb9a0", draw_coffee),
}
