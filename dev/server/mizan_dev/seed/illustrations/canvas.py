"""Flat shapes on a 400 x 300 grid, drawn at a larger scale and then reduced to smooth their edges."""

import io
from typing import NamedTuple

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 400, 300
FLOOR_Y = 250
SCALE = 4

WHITE = "#FFFFFF"
LIGHT_GREY = "#DFE5EC"
STEEL = "#9AA8B8"
NAVY = "#2B3445"
WATER = "#4FB3E8"
SKY = "#CDEBFA"
WOOD = "#D29B62"
DARK_WOOD = "#A46F3E"
LEAF = "#4C9F70"
YELLOW = "#FFC94A"
STONE = "#EEDFC3"

Point = tuple[float, float]


class Palette(NamedTuple):
    wall: str
    floor: str
    accent: str
    dark_accent: str


PALETTES = [
    Palette("#DDF0EE", "#B5D8D4", "#2FA69A", "#1F7A72"),
    Palette("#FCE9D9", "#EBC7A8", "#E8794F", "#B9532F"),
    Palette("#E6E6FA", "#C6C6EC", "#6C74D8", "#474EA8"),
]


def scale_coordinates(*values: float) -> list[float]:
    return [value * SCALE for value in values]


class Canvas:
    def __init__(self, palette: Palette) -> None:
        self.wall, self.floor, self.accent, self.dark_accent = palette
        self.image = Image.new("RGB", (WIDTH * SCALE, HEIGHT * SCALE), self.wall)
        self.image_draw = ImageDraw.Draw(self.image)
        self.draw_box(0, FLOOR_Y, WIDTH, HEIGHT - FLOOR_Y, self.floor)

    def draw_box(self, x: float, y: float, width: float, height: float, colour: str, radius: int = 0) -> None:
        self.image_draw.rounded_rectangle(
            scale_coordinates(x, y, x + width, y + height), radius * SCALE, colour
        )

    def draw_circle(self, x: float, y: float, radius: float, colour: str) -> None:
        self.image_draw.ellipse(scale_coordinates(x - radius, y - radius, x + radius, y + radius), colour)

    def draw_polygon(self, colour: str, *points: Point) -> None:
        self.image_draw.polygon([value for point in points for value in scale_coordinates(*point)], colour)

    def draw_line(self, colour: str, width: int, *points: Point) -> None:
        self.image_draw.line(
            [value for point in points for value in scale_coordinates(*point)], colour, width * SCALE
        )
        for x, y in points:
            self.draw_circle(x, y, width / 2, colour)

    def draw_text(self, x: float, y: float, text: str, size: int, colour: str) -> None:
        self.image_draw.text((x * SCALE, y * SCALE), text, colour, font_size=size * SCALE, anchor="mm")

    def draw_tiles(self, top: int, bottom: int, size: int = 40) -> None:
        for x in range(0, WIDTH + 1, size):
            self.draw_line(WHITE, 1, (x, top), (x, bottom))
        for y in range(top, bottom + 1, size):
            self.draw_line(WHITE, 1, (0, y), (WIDTH, y))

    def draw_drop(self, x: float, y: float, radius: float) -> None:
        self.draw_circle(x, y, radius, WATER)
        shoulder_y = y - radius * 0.45
        self.draw_polygon(
            WATER, (x - radius * 0.9, shoulder_y), (x, y - radius * 2.2), (x + radius * 0.9, shoulder_y)
        )

    def draw_plant(self, x: float, y: float = FLOOR_Y + 8) -> None:
        for offset_x, height in ((-18, 58), (0, 76), (18, 62)):
            self.draw_line(LEAF, 2, (x, y - 24), (x + offset_x, y - height))
            self.draw_line(LEAF, 13, (x + offset_x * 0.7, y - height + 12), (x + offset_x, y - height))
        self.draw_polygon(self.dark_accent, (x - 17, y - 28), (x + 17, y - 28), (x + 12, y), (x - 12, y))

    def draw_window(self, x: float, y: float, width: float, height: float) -> None:
        self.draw_box(x, y, width, height, WHITE, 4)
        self.draw_box(x + 6, y + 6, width - 12, height - 12, SKY)
        self.draw_circle(x + width * 0.73, y + height * 0.3, width / 11, YELLOW)
        self.draw_box(x + width / 2 - 2, y, 4, height, WHITE)

    def draw_sofa(self, x: float) -> None:
        for leg_x in (x + 18, x + 164):
            self.draw_box(leg_x, 246, 8, 18, DARK_WOOD, 2)
        self.draw_box(x + 12, 168, 166, 70, self.accent, 16)
        self.draw_box(x + 30, 184, 38, 32, YELLOW, 8)
        self.draw_box(x, 216, 190, 34, self.dark_accent, 10)
        for arm_x in (x, x + 168):
            self.draw_box(arm_x, 194, 22, 50, self.dark_accent, 10)

    def encode_jpeg(self) -> bytes:
        output = io.BytesIO()
        self.image.reduce(2).save(output, "JPEG", quality=95)
        return output.getvalue()
