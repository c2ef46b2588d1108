from uuid import UUID

from mizan.core.errors import ConflictError, ErrorCode


def require_same_owner(row_id: UUID, stored_owner_id: UUID, owner_id: UUID) -> None:
    """A client-generated id that is already stored is a replay only within the same owner."""
    if stored_owner_id != owner_id:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={row_id} is already in use")
