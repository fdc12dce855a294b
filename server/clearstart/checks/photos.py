"""Validates, stores and serves the photos of a check."""

import asyncio
import hashlib
import io
from uuid import UUID

from fastapi import Response
from PIL import Image
from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from clearstart.checks.enums import PhotoKind
from clearstart.checks.models import Check
from clearstart.errors import NotFoundError, PayloadTooLargeError, UnsupportedMediaTypeError
from clearstart.live.events import EventType, publish_event
from clearstart.photo_store import PhotoStore

MAX_PHOTO_BYTES = 8 * 1024 * 1024
PHOTO_TOO_LARGE_MESSAGE = "The photo is larger than the 8 MB limit."
MAX_PHOTO_PIXELS = 25_000_000

KEY_COLUMNS = {PhotoKind.METER: Check.meter_photo_key, PhotoKind.FACE: Check.face_photo_key}


class JpegResponse(Response):
    media_type = "image/jpeg"


def build_photo_key(org_id: UUID, check_id: UUID, kind: PhotoKind, content: bytes) -> str:
    """The key names the content, so concurrent uploads cannot overwrite each other."""
    return f"{org_id}/{check_id}/{kind}-{hashlib.sha256(content).hexdigest()[:16]}.jpg"


def _get_photo_key(check: Check, kind: PhotoKind) -> str | None:
    return check.meter_photo_key if kind is PhotoKind.METER else check.face_photo_key


def _validate_photo(content: bytes) -> None:
    if len(content) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError("payload_too_large", PHOTO_TOO_LARGE_MESSAGE)
    too_many_pixels = PayloadTooLargeError(
        "payload_too_large", "The photo is larger than the 25 megapixel limit."
    )
    try:
        with Image.open(io.BytesIO(content), formats=["JPEG"]) as image:
            if image.width * image.height > MAX_PHOTO_PIXELS:
                raise too_many_pixels
            # Decoding at the smallest scale is enough to find a truncated file.
            image.draft("L", (1, 1))
            image.load()
    except Image.DecompressionBombError:
        raise too_many_pixels from None
    except (OSError, ValueError):
        raise UnsupportedMediaTypeError(
            "unsupported_photo", "The photo must be a complete JPEG image."
        ) from None


async def attach_photo(
    session: AsyncSession, photo_store: PhotoStore, check: Check, kind: PhotoKind, content: bytes
) -> str:
    """Store content unless check already has this kind of photo, and return the stored key."""
    if stored_key := _get_photo_key(check, kind):
        return stored_key
    # Hold no database connection while the storage is being written.
    await session.close()
    await asyncio.to_thread(_validate_photo, content)
    key = build_photo_key(check.org_id, check.id, kind, content)
    await photo_store.write_photo(key, content)

    key_column = KEY_COLUMNS[kind]
    result = await session.execute(
        update(Check)
        .where(Check.id == check.id)
        .values({key_column: func.coalesce(key_column, key)})
        .returning(key_column)
    )
    await publish_event(
        session, EventType.CHECK_UPDATED, check.id, org_id=check.org_id, user_id=check.driver_id
    )
    return str(result.scalar_one())


async def serve_photo(
    session: AsyncSession, photo_store: PhotoStore, check: Check, kind: PhotoKind
) -> JpegResponse:
    key = _get_photo_key(check, kind)
    if key is None:
        raise NotFoundError("photo")
    # Hold no database connection while the storage is being read.
    await session.close()
    return JpegResponse(await photo_store.read_photo(key))
