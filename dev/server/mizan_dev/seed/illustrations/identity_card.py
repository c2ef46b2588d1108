from mizan_dev.seed.illustrations.canvas import LIGHT_GREY, NAVY, WHITE, Canvas


def draw_identity_card(canvas: Canvas) -> None:
    """A card that resembles no real document."""
    canvas.draw_box(0, 0, 400, 300, canvas.floor)
    canvas.draw_box(36, 46, 328, 208, WHITE, 14)
    canvas.draw_box(48, 58, 304, 36, canvas.dark_accent, 8)
    canvas.draw_text(200, 76, "SAMPLE IDENTITY CARD", 18, WHITE)
    canvas.draw_box(56, 108, 92, 104, canvas.wall, 8)
    canvas.draw_circle(102, 144, 21, canvas.accent)
    canvas.draw_box(70, 172, 64, 34, canvas.accent, 16)
    canvas.draw_text(254, 124, "No. 000 000 000", 18, NAVY)
    for index, width in enumerate((150, 110, 134)):
        canvas.draw_line(LIGHT_GREY, 9, (184, 154 + index * 23), (184 + width, 154 + index * 23))
    canvas.draw_text(200, 232, "FICTITIOUS - NOT A REAL DOCUMENT", 14, canvas.dark_accent)
