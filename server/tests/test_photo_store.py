import boto3
import pytest
from moto.server import ThreadedMotoServer

from clearstart.photo_store import PhotoStoreUnavailableError, S3PhotoStore
from clearstart.settings import S3Settings
from tests.support.photos import build_image


@pytest.fixture(autouse=True)
def aws_environment(monkeypatch):
    """Keep boto3 from looking for credentials anywhere else."""
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")


@pytest.fixture
def s3_port(aws_environment):
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    _host, port = server.get_host_and_port()
    boto3.client("s3", endpoint_url=f"http://127.0.0.1:{port}").create_bucket(Bucket="photos")
    yield port
    server.stop()


def build_store(port, bucket="photos"):
    return S3PhotoStore(S3Settings(s3_bucket=bucket, s3_endpoint_url=f"http://127.0.0.1:{port}"))


async def test_written_photo_is_read_back(s3_port):
    await build_store(s3_port).write_photo("org/check/face.jpg", build_image())

    assert await build_store(s3_port).read_photo("org/check/face.jpg") == build_image()


async def test_health_check_fails_only_without_bucket(s3_port):
    await build_store(s3_port).check_health()

    with pytest.raises(PhotoStoreUnavailableError):
        await build_store(s3_port, bucket="missing").check_health()


async def test_unreachable_server_is_reported_as_unavailable(closed_port):
    with pytest.raises(PhotoStoreUnavailableError):
        await build_store(closed_port).write_photo("face.jpg", build_image())
