"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AnyUrl, Field, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]
Sha256Fingerprint = Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class DatabaseSettings(BaseSettings):
    """The settings of commands that need only the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @property
    def libpq_url(self) -> str:
        url = self.sqlalchemy_url.set(drivername="postgresql")
        return url.render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    database_timeout_s: float = Field(default=10, gt=0)
    smtp_url: SmtpUrl = Field(default=AnyUrl("smtp://localhost:25"), repr=False)
    mail_from: str = "Dustline <dustline@localhost>"
    media_directory: Path = Path("media")
    public_url: str = Field(default="http://localhost:8000", pattern=r"^https?://")
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    redis_url: str | None = Field(default=None, pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = Field(default="dustline", pattern=r"^[\w-]+$")
    tile_source_url: str | None = Field(
        default=None, pattern=r"^https?://.*(\{[zxy]\}.*){3}$", repr=False
    )
    tile_source_attribution: str = ""
    tile_source_max_zoom: int = Field(default=15, ge=1, le=22)
    tile_source_tile_size: int = Field(default=256, ge=256, le=512, multiple_of=256)

    ios_app_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}\.[\w.-]+$")
    android_package_name: str | None = Field(default=None, pattern=r"^\w+(\.\w+)+$")
    android_certificate_fingerprints: Annotated[list[Sha256Fingerprint], NoDecode] = []
    app_store_url: str | None = Field(default=None, pattern=r"^https://")
    play_store_url: str | None = Field(default=None, pattern=r"^https://")

    @field_validator("android_certificate_fingerprints", mode="before")
    @classmethod
    def split_fingerprints(cls, value: object) -> object:
        return value.upper().replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
