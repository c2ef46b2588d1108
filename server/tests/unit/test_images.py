from io import BytesIO

import pytest
from PIL import ExifTags, Image

from mizan.core.errors import ValidationError
from mizan.core.images import encode_photo
from tests.support.photos import encode_image


def get_outcome(content):
    try:
        return Image.open(BytesIO(encode_photo(content).full)).format
    except ValidationError as error:
        return error.status_code


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.filterwarnings("ignore")
def test_any_corrupt_byte_gives_a_photo_or_a_validation_error(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (32.0, 13.0, 0.0)
    content = encode_image(Image.new("RGB", (12, 8), "teal"), image_format, exif=exif)

    outcomes = {
        get_outcome(content[:index] + bytes([value]) + content[index + 1 :])
        for index in range(min(len(content), 250))
        for value in (2, 5)
    }

    assert outcomes == {"JPEG", 422}


def test_very_thin_image_keeps_one_pixel():
    photo = encode_photo(encode_image(Image.new("RGB", (1, 60_000)), "PNG"))

    assert [Image.open(BytesIO(content)).size for content in (photo.full, photo.thumbnail)] == [
        (1, 1600),
        (1, 400),
    ]
