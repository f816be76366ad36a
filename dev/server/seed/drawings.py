"""Sample report images and clinic photos, as JPEG files."""

from io import BytesIO
from math import exp

from PIL import Image, ImageDraw, ImageFilter, ImageFont

REPORT_SIZE = (900, 1100)
PHOTO_SIZE = (1200, 800)
TEAL, DARK_TEAL, WOOD, WALL = "#0b7477", "#075b5e", "#b9855a", "#f3ede2"


def create_canvas(size: tuple[int, int], color: str) -> tuple[Image.Image, ImageDraw.ImageDraw]:
    image = Image.new("RGB", size, color)
    return image, ImageDraw.Draw(image)


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()


def draw_text(
    draw: ImageDraw.ImageDraw, position: tuple[int, int], text: str, size: int, color: str
) -> None:
    draw.text(position, text, color, ImageFont.load_default(size))


def finish_radiograph(image: Image.Image) -> bytes:
    blurred = image.filter(ImageFilter.GaussianBlur(7))
    draw_text(ImageDraw.Draw(blurred), (40, 36), "R    SAMPLE", 36, "white")
    return encode_jpeg(blurred)


def draw_chest_xray() -> bytes:
    image, draw = create_canvas(REPORT_SIZE, "#05070a")
    draw.rounded_rectangle((90, 170, 810, 1250), 220, "#5d666e")
    draw.rectangle((360, 0, 540, 200), "#5d666e")
    for left in (150, 480):
        draw.ellipse((left, 220, left + 270, 960), "#14181d")
    draw.ellipse((380, 590, 650, 900), "#9aa3aa")
    for top in range(240, 860, 80):
        draw.arc((140, top, 560, top + 260), 180, 290, "#aab3ba", 20)
        draw.arc((340, top, 760, top + 260), 250, 360, "#aab3ba", 20)
    for top in range(20, 1100, 56):
        draw.rounded_rectangle((412, top, 488, top + 46), 12, "#ccd3d8")
    return finish_radiograph(image)


def draw_knee_xray() -> bytes:
    image, draw = create_canvas(REPORT_SIZE, "#05070a")
    draw.rounded_rectangle((220, -100, 690, 1200), 120, "#343b42")
    draw.polygon([(385, 0), (515, 0), (530, 330), (610, 470), (290, 470), (370, 330)], "#b9c1c7")
    for left in (280, 455):
        draw.ellipse((left, 400, left + 165, 545), "#d2d8dc")
    draw.rounded_rectangle((285, 570, 615, 650), 36, "#d2d8dc")
    draw.polygon(
        [(295, 630), (605, 630), (510, 800), (500, 1100), (390, 1100), (380, 800)], "#b9c1c7"
    )
    draw.line([(600, 690), (575, 1100)], "#9aa3aa", 44)
    return finish_radiograph(image)


def draw_ecg() -> bytes:
    image, draw = create_canvas(PHOTO_SIZE, "#fff6f4")
    for offset in range(0, 1200, 20):
        color = "#f2a9a0" if offset % 100 == 0 else "#fadbd6"
        draw.line([(offset, 0), (offset, 800)], color)
        draw.line([(0, offset), (1200, offset)], color)
    waves = (
        (40, 14, 9),
        (78, -14, 3),
        (86, 105, 4),
        (95, -28, 3),
        (150, 26, 14),
    )  # x, height, width
    for baseline in (220, 440, 660):
        points = [
            (x, baseline - sum(h * exp(-(((x % 240 - at) / w) ** 2)) for at, h, w in waves))
            for x in range(1200)
        ]
        draw.line(points, "#1c2226", 3)
    draw_text(draw, (30, 24), "SAMPLE    25 mm/s", 30, "#1c2226")
    return encode_jpeg(image)


def draw_plant(draw: ImageDraw.ImageDraw, x: int, y: int) -> None:
    for x_offset, height in ((-46, 190), (0, 250), (46, 200)):
        draw.ellipse((x + x_offset - 34, y - height, x + x_offset + 34, y - 60), "#3f8f5f")
    draw.polygon([(x - 50, y - 80), (x + 50, y - 80), (x + 36, y), (x - 36, y)], "#c4673f")


def create_room() -> tuple[Image.Image, ImageDraw.ImageDraw]:
    image, draw = create_canvas(PHOTO_SIZE, WALL)
    draw.rectangle((0, 620, 1200, 800), "#d8cbb6")
    draw_plant(draw, 1090, 680)
    return image, draw


def draw_entrance() -> bytes:
    image, draw = create_canvas(PHOTO_SIZE, "#cfe8f3")
    draw.rectangle((0, 690, 1200, 800), "#b9bdbd")
    draw.rectangle((170, 130, 1030, 700), WALL)
    draw.rectangle((140, 200, 1060, 320), TEAL)
    draw_text(draw, (250, 222), "Sahyadri Family Clinic", 68, "white")
    for left in (230, 760):
        draw.rectangle((left, 390, left + 210, 590), "#9fcbd8", DARK_TEAL, 8)
    for left in (500, 600):
        draw.rectangle((left, 390, left + 100, 700), "#9fcbd8", DARK_TEAL, 8)
    for x in (90, 1110):
        draw_plant(draw, x, 730)
    return encode_jpeg(image)


def draw_reception() -> bytes:
    image, draw = create_room()
    draw.rectangle((80, 110, 620, 620), TEAL)
    draw_text(draw, (190, 190), "Reception", 72, "white")
    draw.rectangle((60, 450, 640, 700), WOOD)
    draw.rectangle((40, 425, 660, 455), "white")
    draw.rounded_rectangle((720, 170, 1000, 330), 10, "#17262a")
    for left in (700, 810, 920):
        draw.rounded_rectangle((left, 480, left + 92, 610), 16, DARK_TEAL)
        draw.rectangle((left + 38, 610, left + 54, 690), "#555d60")
    return encode_jpeg(image)


def draw_consulting_room() -> bytes:
    image, draw = create_room()
    draw.rectangle((640, 130, 960, 390), "#cfe8f3", "white", 14)
    draw.rounded_rectangle((590, 500, 990, 560), 22, TEAL)
    draw.rectangle((80, 490, 500, 520), WOOD)
    for left in (100, 460, 620, 940):
        draw.rectangle((left, 520 if left < 500 else 560, left + 20, 700), "#555d60")
    draw.rounded_rectangle((200, 350, 380, 470), 8, "#17262a")
    draw.rectangle((280, 470, 300, 490), "#17262a")
    for left in (130, 300):
        draw.rectangle((left, 140, left + 130, 240), "white", WOOD, 8)
    return encode_jpeg(image)
