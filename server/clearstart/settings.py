"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

PublicUrl = Annotated[
    str, Field(pattern=r"^https?://[^/]+/?$"), AfterValidator(lambda url: url.rstrip("/"))
]
SmtpSecurity = Literal["starttls", "tls", "none"]


class EnvironmentSettings(BaseSettings):
    # A validation error must not print the other variables, which include secrets.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    """All that migrations and the command line need."""

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """What the API and the worker need."""

    redis_url: str
    redis_key_prefix: str = "clearstart:"
    secret_key: SecretStr = Field(min_length=32)
    public_url: PublicUrl
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from: str
    smtp_security: SmtpSecurity = "starttls"


class S3Settings(EnvironmentSettings):
    """Credentials and region come from boto3's own variables."""

    s3_bucket: str
    s3_endpoint_url: str | None = None
