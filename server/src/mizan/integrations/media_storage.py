from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from enum import StrEnum, auto
from pathlib import Path
from uuid import UUID

from mizan.core.errors import ErrorCode, NotFoundError, UnavailableError
from mizan.core.images import EncodedPhoto


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


@contextmanager
def translate_os_error() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise UnavailableError(
            ErrorCode.STORAGE_UNAVAILABLE, f"media_directory is not usable: {error.strerror}"
        ) from error


class MediaStorage:
    """The two JPEG files of each Media row, under `directory`. Every method blocks.

    To store an image: `storage.write_photo(media_id, encode_photo(content))`.
    """

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, media_id: UUID, size: PhotoSize) -> Path:
        return self.directory / media_id.hex[:2] / f"{media_id}.{size}.jpg"

    def has_photo(self, media_id: UUID) -> bool:
        with translate_os_error():
            return all(self.get_path(media_id, size).exists() for size in PhotoSize)

    def write_photo(self, media_id: UUID, photo: EncodedPhoto) -> None:
        full_path = self.get_path(media_id, PhotoSize.FULL)
        with translate_os_error():
            full_path.parent.mkdir(parents=True, exist_ok=True)
            full_path.write_bytes(photo.full)
            self.get_path(media_id, PhotoSize.THUMBNAIL).write_bytes(photo.thumbnail)

    def read_photo(self, media_id: UUID, size: PhotoSize) -> bytes:
        with translate_os_error():
            try:
                return self.get_path(media_id, size).read_bytes()
            except FileNotFoundError:
                raise NotFoundError("media_id", media_id) from None

    def delete_photos(self, media_ids: Sequence[UUID]) -> None:
        with translate_os_error():
            for media_id in media_ids:
                for size in PhotoSize:
                    self.get_path(media_id, size).unlink(missing_ok=True)
