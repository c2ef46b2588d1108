"""Scenes of carpentry, painting, maintenance, cleaning and shops."""

from mizan_dev.seed.illustrations.canvas import (
    DARK_WOOD,
    LEAF,
    LIGHT_GREY,
    NAVY,
    SKY,
    STEEL,
    STONE,
    WHITE,
    WOOD,
    YELLOW,
    Canvas,
)


def draw_kitchen(canvas: Canvas) -> None:
    canvas.draw_tiles(110, 170, size=20)
    for x in range(40, 360, 80):
        canvas.draw_box(x + 1, 30, 78, 78, WOOD, 4)
        canvas.draw_line(DARK_WOOD, 4, (x + 28, 96), (x + 52, 96))
        canvas.draw_box(x + 1, 180, 78, 82, canvas.accent, 4)
        canvas.draw_line(WHITE, 4, (x + 28, 196), (x + 52, 196))
    canvas.draw_box(84, 144, 46, 28, canvas.dark_accent, 6)
    canvas.draw_line(NAVY, 4, (80, 144), (134, 144))
    canvas.draw_line(STEEL, 5, (290, 170), (290, 134), (270, 134), (270, 142))
    canvas.draw_box(32, 168, 336, 12, WHITE, 3)


def draw_wardrobe(canvas: Canvas) -> None:
    canvas.draw_box(70, 28, 206, 234, DARK_WOOD, 6)
    for x in (76, 142, 208):
        canvas.draw_box(x, 34, 62, 172, WOOD, 3)
        canvas.draw_box(x, 211, 62, 44, WOOD, 3)
        canvas.draw_circle(x + 31, 232, 4, NAVY)
    canvas.draw_box(150, 44, 46, 152, SKY, 20)
    for x in (128, 218):
        canvas.draw_line(NAVY, 4, (x, 110), (x, 138))
    canvas.draw_plant(335)


def draw_paint_roller(canvas: Canvas) -> None:
    canvas.draw_box(0, 0, 190, 250, canvas.accent)
    canvas.draw_box(180, 96, 76, 154, canvas.accent)
    canvas.draw_line(NAVY, 4, (258, 92), (272, 92), (272, 120), (226, 132), (226, 156))
    canvas.draw_line(YELLOW, 11, (226, 156), (226, 208))
    canvas.draw_box(182, 78, 80, 28, canvas.dark_accent, 9)
    canvas.draw_polygon(WHITE, (30, 256), (360, 256), (385, 288), (10, 288))
    canvas.draw_box(296, 214, 54, 58, STEEL, 5)
    canvas.draw_box(296, 230, 54, 26, canvas.accent)
    for x in (60, 116):
        canvas.draw_line(WHITE, 6, (x, 90), (x, 262))
    for y in range(112, 250, 32):
        canvas.draw_line(WHITE, 5, (60, y), (116, y))


def draw_painted_room(canvas: Canvas) -> None:
    canvas.draw_circle(200, 130, 104, canvas.floor)
    canvas.draw_box(96, 130, 208, 120, canvas.floor)
    canvas.draw_box(0, 242, 400, 8, WHITE)
    canvas.draw_box(164, 66, 72, 80, WHITE, 3)
    canvas.draw_circle(212, 92, 10, YELLOW)
    canvas.draw_polygon(canvas.dark_accent, (172, 138), (194, 100), (228, 138))
    canvas.draw_sofa(105)
    canvas.draw_plant(350)


def draw_floor_tiles(canvas: Canvas) -> None:
    canvas.draw_box(0, 0, 400, 300, canvas.floor)
    for x, y in [(x, y) for x in range(0, 400, 80) for y in range(0, 300, 80) if x + y < 400]:
        canvas.draw_box(x + 2, y + 2, 76, 76, WHITE, 3)
        canvas.draw_polygon(
            canvas.accent, (x + 40, y + 8), (x + 72, y + 40), (x + 40, y + 72), (x + 8, y + 40)
        )
        canvas.draw_circle(x + 40, y + 40, 14, WHITE)
        canvas.draw_circle(x + 40, y + 40, 7, YELLOW)
    canvas.draw_polygon(STEEL, (262, 186), (334, 206), (296, 250))
    canvas.draw_line(NAVY, 5, (304, 218), (330, 240))
    canvas.draw_line(DARK_WOOD, 13, (330, 240), (366, 270))


def draw_shelves(canvas: Canvas) -> None:
    canvas.draw_box(44, 66, 180, 108, NAVY, 6)
    canvas.draw_box(50, 72, 168, 96, SKY, 2)
    canvas.draw_polygon(LEAF, (50, 168), (104, 108), (142, 146), (170, 124), (218, 168))
    canvas.draw_box(34, 208, 200, 50, WOOD, 5)
    canvas.draw_box(132, 208, 3, 50, DARK_WOOD)
    for y in (84, 144, 204):
        for index, colour in enumerate((canvas.accent, YELLOW, canvas.dark_accent, WHITE)):
            height = 26 + (index * 7 + y) % 14
            canvas.draw_box(272 + y % 40 + index * 13, y - height, 11, height, colour, 2)
        canvas.draw_box(262, y, 110, 7, DARK_WOOD, 3)


def draw_bubbles(canvas: Canvas, *bubbles: tuple[int, int, int]) -> None:
    for x, y, radius in bubbles:
        canvas.draw_circle(x, y, radius, WHITE)
        canvas.draw_circle(x + 1, y + 1, radius - 3, SKY)


def draw_sofa_cleaning(canvas: Canvas) -> None:
    canvas.draw_sofa(46)
    draw_bubbles(canvas, (90, 128, 16), (130, 88, 11), (176, 120, 20), (222, 72, 13), (60, 70, 9))
    canvas.draw_line(NAVY, 6, (316, 206), (312, 160), (292, 138), (262, 138), (204, 186))
    canvas.draw_line(NAVY, 10, (190, 182), (212, 196))
    canvas.draw_box(284, 200, 72, 60, YELLOW, 16)
    for x in (300, 342):
        canvas.draw_circle(x, 260, 10, NAVY)


def draw_window_cleaning(canvas: Canvas) -> None:
    canvas.draw_window(60, 30, 190, 150)
    canvas.draw_line(WHITE, 6, (86, 110), (126, 62))
    canvas.draw_line(DARK_WOOD, 6, (340, 80), (316, 250))
    canvas.draw_polygon(YELLOW, (300, 238), (336, 242), (348, 276), (280, 272))
    draw_bubbles(canvas, (168, 212, 15), (192, 206, 18), (214, 214, 13), (276, 150, 10), (290, 110, 7))
    canvas.draw_polygon(canvas.accent, (152, 216), (230, 216), (220, 276), (162, 276))
    canvas.draw_line(canvas.dark_accent, 7, (152, 216), (230, 216))


def draw_shop_front(canvas: Canvas) -> None:
    canvas.draw_box(40, 30, 320, 226, STONE, 4)
    canvas.draw_box(62, 110, 176, 120, SKY, 3)
    canvas.draw_box(258, 110, 80, 146, canvas.dark_accent, 3)
    canvas.draw_box(268, 122, 60, 70, SKY, 2)
    for y in (170, 222):
        for index, colour in enumerate((canvas.accent, YELLOW, WHITE, canvas.dark_accent)):
            canvas.draw_box(76 + index * 40, y - 30, 28, 30, colour, 3)
        canvas.draw_box(62, y, 176, 6, DARK_WOOD)
    for index in range(9):
        colour = WHITE if index % 2 else canvas.accent
        canvas.draw_box(29 + index * 38, 56, 38, 44, colour)
        canvas.draw_circle(48 + index * 38, 100, 19, colour)


def draw_tool_board(canvas: Canvas) -> None:
    canvas.draw_box(44, 26, 312, 160, WOOD, 8)
    for x in range(60, 350, 20):
        for y in range(42, 180, 21):
            canvas.draw_circle(x, y, 1.5, DARK_WOOD)
    canvas.draw_line(canvas.dark_accent, 11, (96, 70), (96, 156))
    canvas.draw_box(70, 52, 54, 24, NAVY, 4)
    canvas.draw_line(LIGHT_GREY, 12, (166, 76), (166, 156))
    canvas.draw_circle(166, 68, 19, LIGHT_GREY)
    canvas.draw_box(159, 46, 14, 24, WOOD)
    canvas.draw_line(LIGHT_GREY, 5, (226, 52), (226, 116))
    canvas.draw_line(YELLOW, 15, (226, 118), (226, 154))
    canvas.draw_polygon(LIGHT_GREY, (276, 80), (318, 80), (296, 168), (276, 168))
    canvas.draw_box(272, 48, 50, 36, canvas.accent, 9)
    for index, colour in enumerate((canvas.accent, YELLOW, canvas.dark_accent, LEAF)):
        canvas.draw_box(70 + index * 68, 208, 56, 58, WHITE, 5)
        canvas.draw_box(70 + index * 68, 224, 56, 26, colour)
