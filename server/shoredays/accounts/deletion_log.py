"""The ids of deleted accounts, kept outside the database so that a restore cannot undo them."""

import os
from pathlib import Path
from uuid import UUID

from shoredays.schemas.fields import UUID_PATTERN


class DeletionLog:
    """A directory with one empty file for each deleted account, named by its user id."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def create_directory(self) -> None:
        self._directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        if not os.access(self._directory, os.W_OK):
            raise PermissionError(f"DELETION_LOG_DIRECTORY is not writable: {self._directory}")

    def __contains__(self, user_id: UUID) -> bool:
        return (self._directory / str(user_id)).exists()

    def add_user(self, user_id: UUID) -> None:
        (self._directory / str(user_id)).touch()
        descriptor = os.open(self._directory, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)

    def discard_user(self, user_id: UUID) -> None:
        (self._directory / str(user_id)).unlink(missing_ok=True)

    def list_user_ids(self) -> list[UUID]:
        return [UUID(name) for name in os.listdir(self._directory) if UUID_PATTERN.fullmatch(name)]
