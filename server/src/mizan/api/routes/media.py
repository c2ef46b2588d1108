from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, Response, UploadFile

from mizan.api.dependencies import Context, CurrentUser, Now, OptionalUser
from mizan.core.errors import ErrorCode, ValidationError
from mizan.core.request_limits import MAX_UPLOAD_BYTES
from mizan.integrations.media_storage import MediaStorage, PhotoSize
from mizan.models import Media
from mizan.models.enums import MediaPurpose
from mizan.schemas.media import MediaResponse
from mizan.services.attachments import build_media_path
from mizan.services.media_reads import VisiblePhoto, read_visible_photo
from mizan.services.media_uploads import upload_photo

router = APIRouter(tags=["media"])


def get_cache_headers(photo: VisiblePhoto) -> dict[str, str]:
    """The content of a path never changes. A shared cache expires sooner, to follow a suspension."""
    if photo.purpose is MediaPurpose.IDENTITY:
        return {"Cache-Control": "no-store"}
    if photo.is_public:
        return {"Cache-Control": "public, max-age=2592000, s-maxage=3600, immutable"}
    return {"Cache-Control": "private, max-age=2592000, immutable", "Vary": "Authorization"}


@router.post("/media")
async def upload_media(
    file: UploadFile,
    purpose: Annotated[MediaPurpose, Form()],
    user: CurrentUser,
    context: Context,
    now: Now,
    id: Annotated[UUID | None, Form()] = None,
) -> MediaResponse:
    content = await file.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise ValidationError("file", f"expected at most {MAX_UPLOAD_BYTES} bytes", ErrorCode.IMAGE_TOO_LARGE)
    media = Media(id=id or uuid4(), owner_id=user.id, purpose=purpose, created_at=now)
    await upload_photo(context.database, MediaStorage(context.settings.media_directory), media, content)
    return MediaResponse(path=build_media_path(media.id))


@router.get("/media/{media_id}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}})
async def get_media(
    media_id: UUID, user: OptionalUser, context: Context, now: Now, size: PhotoSize = PhotoSize.FULL
) -> Response:
    """A portfolio photo of an approved provider needs no token."""
    storage = MediaStorage(context.settings.media_directory)
    photo = await read_visible_photo(
        context.database, storage, media_id, size, user.id if user else None, now
    )
    return Response(photo.content, media_type="image/jpeg", headers=get_cache_headers(photo))
