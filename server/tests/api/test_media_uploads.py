import asyncio
import random
from io import BytesIO
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, ImageCms
from sqlalchemy.ext.asyncio import AsyncSession

from mizan.models import Media
from mizan.services import media_uploads
from tests.support.factories import build_request_body
from tests.support.photos import (
    SMALL_JPEG,
    encode_image,
    list_media_files,
    post_photo,
    upload_photo,
)
from tests.support.responses import get_error, get_invalid_fields
from tests.support.rows import count_rows

HEIC_BYTES = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(200)


def create_noise_image(size):
    return Image.frombytes("RGB", size, random.Random(1).randbytes(size[0] * size[1] * 3))


def encode_rotated_photo_with_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (32.0, 13.0, 0.0)
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return encode_image(
        Image.new("RGB", (40, 20)), exif=exif, comment="home", xmp=b"<x/>", icc_profile=icc_profile
    )


async def get_stored_image(user, content, size="full"):
    path = await upload_photo(user, content=content)
    return Image.open(BytesIO((await user.get(path, params={"size": size})).content))


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_photo_is_rotated_upright(customer, size):
    image = await get_stored_image(customer, encode_rotated_photo_with_metadata(), size)

    assert image.size == (20, 40)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_photo_loses_its_metadata(customer, size):
    image = await get_stored_image(customer, encode_rotated_photo_with_metadata(), size)

    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(("size", "expected_size"), [("full", (1600, 1200)), ("thumbnail", (400, 300))])
async def test_large_photo_is_scaled_down(customer, size, expected_size):
    image = await get_stored_image(customer, encode_image(Image.new("RGB", (4000, 3000))), size)

    assert image.size == expected_size


async def test_thumbnail_of_a_detailed_photo_is_at_most_25_kb(customer):
    image = create_noise_image((200, 150)).resize((1600, 1200), Image.Resampling.BICUBIC)
    path = await upload_photo(customer, content=encode_image(image, quality=85))

    assert len((await customer.get(path, params={"size": "thumbnail"})).content) <= 25_000


@pytest.mark.parametrize(
    ("mode", "colour", "image_format", "options", "expected_colour"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", {}, (255, 255, 255)),
        ("RGBA", (255, 0, 0, 128), "WEBP", {"lossless": True}, (255, 127, 127)),
        ("LA", (0, 0), "PNG", {}, (255, 255, 255)),
        ("P", 0, "PNG", {"transparency": 0}, (255, 255, 255)),
        ("CMYK", (0, 255, 255, 0), "JPEG", {}, (255, 0, 0)),
        ("I;16", 32768, "PNG", {}, (128, 128, 128)),
        ("RGB", (0, 0, 255), "JPEG", {"icc_profile": b"malformed"}, (0, 0, 255)),
        (
            "RGB",
            (0, 0, 255),
            "MPO",
            {"save_all": True, "append_images": [Image.new("RGB", (8, 8))]},
            (0, 0, 255),
        ),
    ],
)
async def test_colours_survive_re_encoding(customer, mode, colour, image_format, options, expected_colour):
    content = encode_image(Image.new(mode, (16, 16), colour), image_format, **options)

    image = await get_stored_image(customer, content)

    assert image.getpixel((8, 8)) == pytest.approx(expected_colour, abs=4)


@pytest.mark.parametrize(
    ("build_content", "code"),
    [
        pytest.param(lambda: HEIC_BYTES, "invalid_image", id="heic"),
        pytest.param(lambda: b"", "invalid_image", id="empty"),
        pytest.param(lambda: encode_image(Image.new("P", (8, 8)), "GIF"), "invalid_image", id="gif"),
        pytest.param(
            lambda: encode_image(create_noise_image((99, 99)))[:2000], "invalid_image", id="truncated"
        ),
        pytest.param(
            lambda: encode_image(Image.new("1", (12000, 12000)), "PNG"), "image_too_large", id="144mp"
        ),
        pytest.param(lambda: SMALL_JPEG.ljust(10 * 1024 * 1024 + 1), "image_too_large", id="over_10_mb"),
    ],
)
@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
async def test_bad_upload_gets_a_code_and_leaves_nothing(app, database, customer, build_content, code):
    response = await post_photo(customer, content=build_content())

    assert get_error(response) == (422, code)
    assert (list_media_files(app), await count_rows(database, Media)) == ([], 0)


async def test_concurrent_replays_store_one_photo(app, customer):
    media_id = str(uuid4())

    paths = await asyncio.gather(*(upload_photo(customer, id=media_id) for _ in range(20)))

    assert set(paths) == {f"/media/{media_id}"}
    assert len(list_media_files(app)) == 2


async def test_id_of_another_users_upload_is_a_conflict(customer, provider):
    media_id = str(uuid4())
    await upload_photo(customer, id=media_id)

    assert get_error(await post_photo(provider, id=media_id)) == (409, "id_conflict")


async def test_another_users_upload_cannot_be_attached(factory, customer):
    path = await upload_photo(await factory.create_customer())

    response = await customer.post("/requests", json=build_request_body(photos=[path]))

    assert get_invalid_fields(response) == ["photos"]


async def test_unwritable_directory_gives_storage_unavailable(app, database, customer):
    app.state.context.settings.media_directory.write_text("a file where the directory belongs")

    assert get_error(await post_photo(customer)) == (503, "storage_unavailable")
    assert await count_rows(database, Media) == 0


async def test_failed_commit_leaves_no_file(app, database, customer, monkeypatch):
    monkeypatch.setattr(AsyncSession, "commit", AsyncMock(side_effect=ConnectionResetError))

    response = await post_photo(customer)

    assert response.status_code == 503
    assert (list_media_files(app), await count_rows(database, Media)) == ([], 0)


async def test_replay_restores_the_files_after_a_lost_commit_acknowledgement(customer, monkeypatch):
    media_id = str(uuid4())
    commit = AsyncSession.commit

    async def commit_and_disconnect(session):
        await commit(session)
        raise ConnectionResetError

    with monkeypatch.context() as patch:
        patch.setattr(AsyncSession, "commit", commit_and_disconnect)
        assert (await post_photo(customer, id=media_id)).status_code == 503

    assert (await customer.get(await upload_photo(customer, id=media_id))).status_code == 200


async def test_decoding_holds_no_database_connection(database, customer, monkeypatch):
    connection_counts = []
    encode_photo = media_uploads.encode_photo

    def record_and_encode(content):
        connection_counts.append(
            database.read_engine.pool.checkedout() + database.write_engine.pool.checkedout()
        )
        return encode_photo(content)

    monkeypatch.setattr(media_uploads, "encode_photo", record_and_encode)
    await upload_photo(customer)

    assert connection_counts == [0]
