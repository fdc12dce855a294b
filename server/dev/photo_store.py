"""Stores photos in a directory, so that development needs no S3 server."""

import asyncio
from pathlib import Path

from clearstart.photo_store import PhotoStoreUnavailableError


class DirectoryPhotoStore:
    def __init__(self, photo_directory: Path) -> None:
        self._photo_directory = photo_directory

    async def write_photo(self, key: str, content: bytes) -> None:
        path = self._photo_directory / key
        try:
            await asyncio.to_thread(path.parent.mkdir, parents=True, exist_ok=True)
            await asyncio.to_thread(path.write_bytes, content)
        except OSError as error:
            raise PhotoStoreUnavailableError from error

    async def read_photo(self, key: str) -> bytes:
        try:
            return await asyncio.to_thread((self._photo_directory / key).read_bytes)
        except OSError as error:
            raise PhotoStoreUnavailableError from error

    async def check_health(self) -> None:
        await self.write_photo("health-check", b"")
