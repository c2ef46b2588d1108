"""Validates an uploaded image and re-encodes it as JPEG without metadata. Every function blocks."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps

from mizan.core.errors import ErrorCode, ValidationError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
FULL_SIDE = 1600
FULL_QUALITY = 85
THUMBNAIL_SIDE = 400
THUMBNAIL_QUALITIES = (75, 60, 45, 30, 20)
MAX_THUMBNAIL_BYTES = 25_000


@dataclass(frozen=True)
class EncodedPhoto:
    full: bytes
    thumbnail: bytes


def decode_image(content: bytes) -> Image.Image:
    """Return the image upright, with no side over FULL_SIDE."""
    image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    # Lets the JPEG decoder scale down while it decodes.
    image.draft(None, (FULL_SIDE, FULL_SIDE))
    upright_image = scale_down(convert_to_srgb(ImageOps.exif_transpose(image)), FULL_SIDE)
    upright_image.info = {}
    return upright_image


def scale_down(image: Image.Image, max_side: int) -> Image.Image:
    """Unlike Image.thumbnail, this keeps at least one pixel of a very thin image."""
    scale = min(1, max_side / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=3)


def remove_transparency(image: Image.Image) -> Image.Image:
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256).convert("L")
    if image.has_transparency_data:
        image = remove_transparency(image)
    if icc_profile:
        # A malformed profile does not invalidate the pixels.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            image = (
                ImageCms.profileToProfile(image, BytesIO(icc_profile), srgb_profile, outputMode="RGB")
                or image
            )
    return image.convert("RGB")


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()


def encode_thumbnail(image: Image.Image) -> bytes:
    """Use the highest of THUMBNAIL_QUALITIES that fits MAX_THUMBNAIL_BYTES."""
    thumbnail = scale_down(image, THUMBNAIL_SIDE)
    for quality in THUMBNAIL_QUALITIES:
        content = encode_jpeg(thumbnail, quality)
        if len(content) <= MAX_THUMBNAIL_BYTES:
            break
    return content


def encode_photo(content: bytes) -> EncodedPhoto:
    try:
        image = decode_image(content)
    except Image.DecompressionBombError:
        raise ValidationError(
            "file", f"expected at most {MAX_PIXEL_COUNT} pixels", ErrorCode.IMAGE_TOO_LARGE
        ) from None
    # On corrupt input, Pillow's parsers also raise IndexError, KeyError, TypeError and struct.error.
    except (OSError, SyntaxError, ValueError, LookupError, TypeError, struct.error):
        raise ValidationError(
            "file", "expected a complete JPEG, PNG or WebP image", ErrorCode.INVALID_IMAGE
        ) from None
    return EncodedPhoto(encode_jpeg(image, FULL_QUALITY), encode_thumbnail(image))
