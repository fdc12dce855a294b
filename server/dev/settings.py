"""Defaults for development and tests. The environment overrides each of them."""

from pathlib import Path

from pydantic import SecretStr

from clearstart.settings import PublicUrl, Settings, SmtpSecurity


class DevelopmentSettings(Settings):
    database_url: str = "postgresql://postgres@127.0.0.1:5432/clearstart_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    secret_key: SecretStr = SecretStr("development-only-secret-key-not-for-production")
    public_url: PublicUrl = "http://localhost:8000"
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 1025
    smtp_from: str = "Clearstart <clearstart@example.com>"
    smtp_security: SmtpSecurity = "none"
    photo_directory: Path = Path(__file__).parents[2] / ".data" / "photos"
