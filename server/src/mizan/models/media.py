from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mizan.models.base import Base, PrimaryKey, UserId
from mizan.models.enums import MediaPurpose


class Media(Base):
    """An uploaded photo. Other tables refer to it by its path, /media/{id}."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "delete_at", postgresql_where=text("delete_at IS NOT NULL")),)

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserId] = mapped_column(index=True)
    purpose: Mapped[MediaPurpose]
    created_at: Mapped[datetime]
    # Set while the photo is unattached, and on an identity photo once its application is decided.
    delete_at: Mapped[datetime | None]
