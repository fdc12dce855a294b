"""Object storage for check photos."""

import asyncio
import logging
from collections.abc import Callable
from typing import Protocol, TypeVar

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from clearstart.errors import ServiceUnavailableError
from clearstart.settings import S3Settings

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")


class PhotoStoreUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__(
            "storage_unavailable", "Photo storage is unavailable right now. Try again shortly."
        )


class PhotoStore(Protocol):
    """Every method raises PhotoStoreUnavailableError when the storage fails."""

    async def write_photo(self, key: str, content: bytes) -> None: ...

    async def read_photo(self, key: str) -> bytes: ...

    async def check_health(self) -> None: ...


class S3PhotoStore:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            config=Config(
                connect_timeout=3,
                read_timeout=15,
                retries={"mode": "standard", "total_max_attempts": 2},
                max_pool_connections=32,
            ),
        )

    async def write_photo(self, key: str, content: bytes) -> None:
        await _call_in_thread(
            lambda: self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType="image/jpeg"
            )
        )

    async def read_photo(self, key: str) -> bytes:
        content: bytes = await _call_in_thread(
            lambda: self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
        )
        return content

    async def check_health(self) -> None:
        await _call_in_thread(lambda: self._client.head_bucket(Bucket=self._bucket))


async def _call_in_thread(operation: Callable[[], ResultT]) -> ResultT:
    try:
        return await asyncio.to_thread(operation)
    except (BotoCoreError, ClientError) as error:
        logger.error("The S3 request failed: %s", error)
        raise PhotoStoreUnavailableError from error
