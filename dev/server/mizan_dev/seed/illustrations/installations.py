"""Scenes of plumbing, electrical, air conditioning and metal work."""

from mizan_dev.seed.illustrations.canvas import (
    DARK_WOOD,
    LEAF,
    LIGHT_GREY,
    NAVY,
    SKY,
    STEEL,
    STONE,
    WATER,
    WHITE,
    WOOD,
    YELLOW,
    Canvas,
)


def draw_sink_leak(canvas: Canvas) -> None:
    canvas.draw_tiles(0, 120)
    canvas.draw_line(STEEL, 9, (225, 110), (225, 60), (212, 48), (192, 48), (182, 60), (182, 68))
    canvas.draw_box(70, 120, 260, 138, canvas.dark_accent)
    canvas.draw_box(140, 110, 120, 52, LIGHT_GREY, 16)
    canvas.draw_box(58, 108, 284, 14, WHITE, 4)
    canvas.draw_line(
        WHITE, 13, (200, 162), (200, 196), (210, 206), (224, 206), (234, 196), (234, 182), (300, 182)
    )
    canvas.draw_box(190, 170, 20, 9, STEEL, 2)
    canvas.draw_polygon(canvas.accent, (70, 122), (28, 136), (28, 274), (70, 258))
    canvas.draw_polygon(canvas.accent, (330, 122), (372, 136), (372, 274), (330, 258))
    canvas.draw_drop(214, 228, 5)
    canvas.draw_drop(206, 248, 4)
    canvas.draw_box(145, 260, 130, 14, WATER, 7)
    canvas.draw_box(190, 270, 110, 12, WATER, 6)


def draw_washbasin(canvas: Canvas) -> None:
    canvas.draw_tiles(10, 250)
    canvas.draw_circle(190, 72, 52, WOOD)
    canvas.draw_circle(190, 72, 46, SKY)
    canvas.draw_line(WHITE, 5, (168, 72), (192, 48))
    canvas.draw_line(STEEL, 7, (204, 162), (204, 136), (184, 136), (184, 141))
    canvas.draw_box(140, 156, 100, 34, WHITE, 14)
    canvas.draw_box(110, 180, 160, 62, canvas.accent, 5)
    canvas.draw_box(104, 176, 172, 9, WOOD, 3)
    canvas.draw_line(WHITE, 4, (170, 202), (210, 202))
    canvas.draw_line(STEEL, 4, (26, 120), (82, 120))
    canvas.draw_box(36, 116, 36, 62, YELLOW, 4)
    canvas.draw_plant(335)


def draw_solar_heater(canvas: Canvas) -> None:
    canvas.draw_box(0, 0, 400, 250, SKY)
    canvas.draw_circle(62, 58, 28, YELLOW)
    canvas.draw_box(0, 214, 400, 36, STONE)
    for x in (262, 322):
        canvas.draw_line(NAVY, 4, (x, 150), (x, 266))
    canvas.draw_line(NAVY, 3, (262, 180), (322, 250))
    canvas.draw_box(254, 60, 76, 110, WHITE, 18)
    canvas.draw_box(254, 100, 76, 16, canvas.accent)
    canvas.draw_line(canvas.dark_accent, 5, (254, 145), (236, 145), (236, 160), (220, 160))
    for x in (40, 128):
        canvas.draw_polygon(WHITE, (x, 268), (x + 34, 148), (x + 114, 148), (x + 80, 268))
        canvas.draw_polygon(NAVY, (x + 8, 262), (x + 38, 154), (x + 106, 154), (x + 76, 262))
        canvas.draw_line(WATER, 3, (x + 40, 225), (x + 76, 178))


def draw_breaker_panel(canvas: Canvas) -> None:
    for index, colour in enumerate((canvas.accent, YELLOW, WATER)):
        canvas.draw_line(colour, 6, (150 + index * 20, 0), (150 + index * 20, 60))
    canvas.draw_line(canvas.dark_accent, 5, (260, 100), (330, 100), (330, 170))
    canvas.draw_box(70, 46, 200, 176, WHITE, 12)
    for y in (66, 142):
        canvas.draw_box(86, y, 168, 60, NAVY, 6)
        for index in range(6):
            canvas.draw_box(93 + index * 26, y + 7, 23, 46, LIGHT_GREY, 3)
            canvas.draw_box(98 + index * 26, y + 14, 13, 18, canvas.accent if index else YELLOW, 2)
    canvas.draw_box(305, 165, 50, 50, WHITE, 8)
    canvas.draw_circle(330, 190, 17, LIGHT_GREY)
    for x, y in ((323, 186), (337, 186), (330, 198)):
        canvas.draw_circle(x, y, 3, NAVY)


def draw_pendant_lights(canvas: Canvas) -> None:
    for x, y in ((120, 70), (200, 100), (280, 70)):
        canvas.draw_circle(x, y + 28, 40, "#FFF6D8")
        canvas.draw_line(NAVY, 2, (x, 0), (x, y))
        canvas.draw_circle(x, y + 30, 10, YELLOW)
        canvas.draw_polygon(canvas.dark_accent, (x - 8, y), (x + 8, y), (x + 28, y + 28), (x - 28, y + 28))
    for x, back_x in ((62, 62), (294, 338)):
        canvas.draw_line(canvas.accent, 7, (back_x, 172), (back_x, 226))
        canvas.draw_line(canvas.accent, 7, (x, 268), (x, 226), (x + 44, 226), (x + 44, 268))
    canvas.draw_line(DARK_WOOD, 7, (130, 268), (138, 204), (262, 204), (270, 268))
    canvas.draw_box(108, 196, 184, 12, WOOD, 5)


def draw_air_conditioner(canvas: Canvas) -> None:
    canvas.draw_box(110, 34, 190, 62, WHITE, 12)
    canvas.draw_box(124, 80, 162, 6, STEEL, 3)
    canvas.draw_circle(280, 50, 4, canvas.accent)
    for x in range(140, 281, 33):
        canvas.draw_line(WATER, 4, (x, 110), (x - 4, 122), (x - 12, 134), (x - 16, 146))
    canvas.draw_sofa(110)
    canvas.draw_plant(55)


def draw_refrigerator(canvas: Canvas) -> None:
    canvas.draw_window(230, 44, 120, 90)
    canvas.draw_box(70, 36, 116, 228, WHITE, 12)
    canvas.draw_box(70, 112, 116, 4, LIGHT_GREY)
    for top, bottom in ((72, 98), (130, 178)):
        canvas.draw_line(STEEL, 5, (170, top), (170, bottom))
    canvas.draw_box(92, 138, 28, 34, YELLOW, 2)
    canvas.draw_circle(106, 138, 4, canvas.dark_accent)
    for x in (200, 288):
        canvas.draw_box(x, 176, 86, 86, canvas.accent, 3)
        canvas.draw_line(WHITE, 4, (x + 30, 194), (x + 56, 194))
    canvas.draw_box(196, 166, 182, 11, WOOD, 3)


def draw_gate(canvas: Canvas) -> None:
    canvas.draw_box(0, 0, 400, 250, SKY)
    for x, y, radius in ((40, 110, 56), (350, 96, 62), (290, 140, 40)):
        canvas.draw_circle(x, y, radius, LEAF)
    for x in (0, 310):
        canvas.draw_box(x, 110, 90, 146, STONE)
        for y in range(134, 250, 24):
            canvas.draw_line(WOOD, 1, (x, y), (x + 90, y))
    for index in range(11):
        x, top = 100 + index * 20, 66 + (index - 5) ** 2 * 1.4
        canvas.draw_line(canvas.dark_accent, 5, (x, top), (x, 250))
        canvas.draw_circle(x, top, 6, YELLOW)
    for y in (122, 196):
        canvas.draw_line(canvas.dark_accent, 6, (92, y), (308, y))
    canvas.draw_box(97, 212, 206, 42, canvas.dark_accent)


def draw_roller_shutter(canvas: Canvas) -> None:
    canvas.draw_window(100, 50, 190, 160)
    for y in range(56, 126, 14):
        canvas.draw_box(104, y, 182, 12, canvas.accent, 3)
    canvas.draw_box(92, 30, 206, 26, canvas.dark_accent, 5)
    canvas.draw_line(STEEL, 3, (306, 50), (306, 170))
    canvas.draw_box(90, 208, 210, 10, WOOD, 3)
    canvas.draw_plant(48)
