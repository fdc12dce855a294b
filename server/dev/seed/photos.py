"""Illustrated JPEG photos for the sample checks."""

import io
import random
from functools import cache

from PIL import Image, ImageDraw

PHOTO_SIZE_PX = (480, 640)
SUPERSAMPLING_FACTOR = 2
CANVAS_SIZE_PX = (PHOTO_SIZE_PX[0] * SUPERSAMPLING_FACTOR, PHOTO_SIZE_PX[1] * SUPERSAMPLING_FACTOR)

BACKGROUND_COLORS = ("#CFE0E4", "#DCD9CE", "#D3DCCB", "#D5D6E4", "#E4D8D0")
SKIN_COLORS = ("#F2CDAE", "#E8BC98", "#DDAA84", "#F5D6BD")
HAIR_COLORS = ("#211C1B", "#33261F", "#4A342A", "#4B4D52")
JACKET_COLORS = ("#1F4E66", "#2F5D50", "#39465E", "#5A6470")
FEATURE_COLOR = "#2B2321"

# Segment rectangles within a 130 x 240 digit cell, in the usual a-g order.
SEGMENT_BOXES = {
    "a": (24, 0, 106, 24),
    "b": (106, 20, 130, 116),
    "c": (106, 124, 130, 220),
    "d": (24, 216, 106, 240),
    "e": (0, 124, 24, 220),
    "f": (0, 20, 24, 116),
    "g": (24, 108, 106, 132),
}
DIGIT_SEGMENTS = (
    "abcdef",
    "bc",
    "abdeg",
    "abcdg",
    "bcfg",
    "acdfg",
    "acdefg",
    "abc",
    "abcdefg",
    "abcdfg",
)
LIT_SEGMENT_COLOR = "#17211C"
UNLIT_SEGMENT_COLOR = "#B1C1AB"


@cache
def draw_face_photo(display_name: str, *, has_long_hair: bool) -> bytes:
    """Return a portrait whose colors are determined by display_name."""
    generator = random.Random(display_name)
    skin_color = generator.choice(SKIN_COLORS)
    hair_color = generator.choice(HAIR_COLORS)
    image = Image.new("RGB", CANVAS_SIZE_PX, generator.choice(BACKGROUND_COLORS))
    canvas = ImageDraw.Draw(image)

    canvas.rounded_rectangle((235, 220, 725, 900 if has_long_hair else 620), 240, fill=hair_color)
    canvas.rounded_rectangle((110, 900, 850, 1600), 260, fill=generator.choice(JACKET_COLORS))
    canvas.polygon([(350, 900), (610, 900), (480, 1130)], fill="#F4F6F7")
    canvas.rounded_rectangle((405, 740, 555, 980), 75, fill=skin_color)
    canvas.ellipse((235, 530, 725, 640), fill=skin_color)
    canvas.rounded_rectangle((275, 300, 685, 830), 205, fill=skin_color)
    parting_x = generator.randint(400, 560)
    canvas.chord((250, 240, parting_x + 90, 500), 130, 340, fill=hair_color)
    canvas.chord((parting_x - 110, 240, 710, 500), 200, 50, fill=hair_color)
    for eye_x in (395, 565):
        canvas.ellipse((eye_x - 17, 555, eye_x + 17, 597), fill=FEATURE_COLOR)
        canvas.arc((eye_x - 48, 503, eye_x + 48, 563), 215, 325, fill=hair_color, width=12)
    canvas.arc((452, 620, 508, 672), 20, 160, fill="#B9825F", width=9)
    canvas.arc((410, 660, 550, 748), 30, 150, fill="#9C4F45", width=12)
    return _encode_jpeg(image)


@cache
def draw_meter_photo(displayed_value: str) -> bytes:
    """Return a detector whose seven-segment display shows displayed_value, such as "0.00"."""
    image = Image.new("RGB", CANVAS_SIZE_PX, "#8B9497")
    canvas = ImageDraw.Draw(image)

    canvas.rounded_rectangle((400, 60, 560, 240), 30, fill="#EEF1F2")
    canvas.rounded_rectangle((110, 180, 850, 1400), 120, fill="#262D31")
    canvas.rounded_rectangle((170, 380, 790, 810), 36, fill="#BCCBB5", outline="#12171A", width=14)
    canvas.ellipse((380, 950, 580, 1150), fill="#3C474D", outline="#12171A", width=10)
    canvas.text((735, 770), "mg/L", fill=LIT_SEGMENT_COLOR, font_size=58, anchor="rs")
    canvas.text((480, 300), "ALCOHOL CHECKER", fill="#B6C0C4", font_size=44, anchor="mm")

    left = 235
    for character in displayed_value:
        if character == ".":
            canvas.ellipse((left - 12, 652, left + 16, 680), fill=LIT_SEGMENT_COLOR)
            left += 36
        else:
            _draw_digit(canvas, int(character), left, top=440)
            left += 162
    return _encode_jpeg(image)


def _draw_digit(canvas: ImageDraw.ImageDraw, digit: int, left: int, top: int) -> None:
    for segment, (x0, y0, x1, y1) in SEGMENT_BOXES.items():
        color = LIT_SEGMENT_COLOR if segment in DIGIT_SEGMENTS[digit] else UNLIT_SEGMENT_COLOR
        canvas.rounded_rectangle((left + x0, top + y0, left + x1, top + y1), 10, fill=color)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.reduce(SUPERSAMPLING_FACTOR).save(output, "JPEG", quality=80)
    return output.getvalue()
