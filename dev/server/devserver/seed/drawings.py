"""Draws stand-ins for symptom photos."""

import random
from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter

IMAGE_SIZE_PIXELS = (720, 720)
BLANKET_COLOR = "#cfdfd6"
SKIN_COLOR = "#f3cfb4"
LINE_COLOR = "#8a5f4b"
RASH_COLOR = (214, 84, 84, 90)


def draw_photo(style: str) -> bytes:
    image = Image.new("RGB", IMAGE_SIZE_PIXELS, BLANKET_COLOR)
    DRAW_FUNCTION_BY_STYLE[style](ImageDraw.Draw(image, "RGBA"))
    output = BytesIO()
    image.filter(ImageFilter.GaussianBlur(1.5)).save(output, "JPEG", quality=85)
    return output.getvalue()


def _draw_spots(
    canvas: ImageDraw.ImageDraw, center: tuple[int, int], spread: int, color: tuple[int, ...]
) -> None:
    generator = random.Random(spread)
    for _ in range(2 * spread):
        spot_center = [generator.gauss(coordinate, spread) for coordinate in center]
        canvas.circle(spot_center, generator.uniform(3, 11), fill=color)


def _draw_cheek_rash(canvas: ImageDraw.ImageDraw) -> None:
    canvas.ellipse((10, 330, 130, 480), fill="#ebbf9f")
    canvas.ellipse((590, 330, 710, 480), fill="#ebbf9f")
    canvas.ellipse((60, 60, 660, 680), fill=SKIN_COLOR)
    canvas.arc((310, 70, 420, 170), 20, 250, fill=LINE_COLOR, width=9)
    canvas.arc((180, 290, 300, 380), 20, 160, fill=LINE_COLOR, width=9)
    canvas.arc((420, 290, 540, 380), 20, 160, fill=LINE_COLOR, width=9)
    canvas.arc((330, 410, 390, 460), 20, 160, fill="#d6a283", width=8)
    canvas.arc((305, 490, 415, 560), 30, 150, fill="#c9716a", width=10)
    _draw_spots(canvas, (200, 475), 30, RASH_COLOR)
    _draw_spots(canvas, (525, 470), 24, RASH_COLOR)


def _draw_torso_rash(canvas: ImageDraw.ImageDraw) -> None:
    canvas.ellipse((70, -160, 650, 860), fill=SKIN_COLOR)
    _draw_spots(canvas, (330, 310), 62, RASH_COLOR)
    canvas.arc((340, 460, 380, 500), 0, 220, fill="#c99574", width=8)
    canvas.rounded_rectangle((60, -60, 660, 120), 50, fill="#f6e3a8")
    canvas.rounded_rectangle((90, 590, 630, 800), 50, fill="#fbfaf6")


def _draw_diaper(canvas: ImageDraw.ImageDraw) -> None:
    canvas.rounded_rectangle((80, 60, 640, 220), 60, fill="#f1f0ea")
    canvas.rounded_rectangle((80, 500, 640, 660), 60, fill="#f1f0ea")
    canvas.rounded_rectangle((180, 60, 540, 660), 80, fill="#fdfcf8")
    _draw_spots(canvas, (360, 370), 44, (205, 165, 60, 110))
    canvas.arc((320, 330, 400, 390), 200, 320, fill="#b5413c", width=6)
    canvas.arc((340, 370, 410, 420), 30, 120, fill="#b5413c", width=5)


DRAW_FUNCTION_BY_STYLE = {
    "cheek_rash": _draw_cheek_rash,
    "torso_rash": _draw_torso_rash,
    "diaper": _draw_diaper,
}
