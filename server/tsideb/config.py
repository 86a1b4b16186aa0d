"""Settings from the environment. `.env.example` documents each one."""

from typing import Annotated

from flask import current_app
from pydantic import AnyUrl, BeforeValidator, Field, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def _split_commas(value: object) -> object:
    if isinstance(value, str):
        return [part.strip() for part in value.split(",") if part.strip()]
    return value


class Config(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: SecretStr
    redis_url: SecretStr
    media_url: str
    secret_key: SecretStr = Field(min_length=32)
    encryption_keys: SecretStr
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+tls", "smtps"], host_required=True)
    ]
    mail_sender: str = "Tsideb <no-reply@localhost>"

    cors_origins: Annotated[list[str], NoDecode, BeforeValidator(_split_commas)] = []
    trusted_proxy_count: int = Field(default=0, ge=0)

    rate_limit_per_ip: str = "30/minute;300/hour"
    rate_limit_login_per_email: str = "10/15minutes"
    rate_limit_code_per_email: str = "5/hour;10/day"

    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    extraction_timeout_seconds: float = Field(default=30, gt=0)
    database_pool_size: int = Field(default=10, ge=1)


def get_config() -> Config:
    config: Config = current_app.extensions["config"]
    return config
