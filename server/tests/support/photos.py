from io import BytesIO

from PIL import Image

from tests.support.factories import get_json


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


SMALL_JPEG = encode_image(Image.new("RGB", (40, 20), "teal"))


async def post_photo(user, purpose="request", content=SMALL_JPEG, **form):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return await user.post("/media", data={"purpose": purpose, **form}, files=files)


async def upload_photo(user, purpose="request", content=SMALL_JPEG, **form):
    return get_json(await post_photo(user, purpose, content, **form))["path"]


def list_media_files(app):
    return [path for path in app.state.context.settings.media_directory.rglob("*") if path.is_file()]


async def get_read_statuses(path, *users):
    return [(await user.get(path)).status_code for user in users]


def get_stored_paths(app):
    """Return the API path of each photo that has a file on disk."""
    return {f"/media/{path.name.partition('.')[0]}" for path in list_media_files(app)}
