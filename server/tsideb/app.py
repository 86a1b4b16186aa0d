"""The application factory."""

from pathlib import Path
from urllib.parse import unquote

from flask import Flask
from flask_compress import Compress
from flask_cors import CORS
from flask_migrate import Migrate
from redis import Redis
from sqlalchemy import make_url

from tsideb.api import create_api
from tsideb.auth.rate_limits import create_rate_limiter
from tsideb.config import Config
from tsideb.database import db
from tsideb.encryption import KeyRing
from tsideb.extensions import mail
from tsideb.logs import configure_logging
from tsideb.operations.commands import reset_sync_command, rotate_keys_command
from tsideb.receipts.storage import ImageStorage
from tsideb.sockets import configure_sockets
from tsideb.task_queue import create_celery_app

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
REDIS_TIMEOUT_SECONDS = 2
# A smaller response fits in one packet.
MIN_COMPRESSED_BYTES = 1200


def create_app(config: Config | None = None) -> Flask:
    config = config or Config()
    configure_logging()
    app = create_api()
    app.extensions["config"] = config
    app.extensions["key_ring"] = KeyRing(config.encryption_keys.get_secret_value())
    app.extensions["image_storage"] = ImageStorage(config.media_url, app.extensions["key_ring"])
    app.extensions["celery"] = create_celery_app(app, config)
    _configure_database(app, config)
    _configure_redis(app, config)
    _configure_mail(app, config)
    _configure_http(app, config)
    configure_sockets(app, config)
    app.cli.add_command(rotate_keys_command)
    app.cli.add_command(reset_sync_command)
    return app


def _configure_database(app: Flask, config: Config) -> None:
    url = make_url(config.database_url.get_secret_value())
    app.config["SQLALCHEMY_DATABASE_URI"] = url.set(drivername="postgresql+psycopg2")
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": config.database_pool_size,
        "max_overflow": 0,
        "pool_pre_ping": True,
        "hide_parameters": True,
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def _configure_redis(app: Flask, config: Config) -> None:
    url = config.redis_url.get_secret_value()
    app.extensions["redis"] = Redis.from_url(
        url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        # A request blocks on this client for as long as an extraction may take.
        socket_timeout=config.extraction_timeout_seconds + REDIS_TIMEOUT_SECONDS,
    )
    app.extensions["rate_limiter"] = create_rate_limiter(url, REDIS_TIMEOUT_SECONDS)


def _configure_mail(app: Flask, config: Config) -> None:
    url = config.smtp_url
    app.config.update(
        MAIL_SERVER=url.host,
        MAIL_PORT=url.port or {"smtp": 25, "smtp+tls": 587, "smtps": 465}[url.scheme],
        MAIL_USE_TLS=url.scheme == "smtp+tls",
        MAIL_USE_SSL=url.scheme == "smtps",
        MAIL_USERNAME=unquote(url.username or ""),
        MAIL_PASSWORD=unquote(url.password or ""),
        MAIL_DEFAULT_SENDER=config.mail_sender,
    )
    mail.init_app(app)


def _configure_http(app: Flask, config: Config) -> None:
    # gzip is the one encoding that the HTTP stacks of both Android and iOS request.
    app.config.update(
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_MIMETYPES=["application/json"],
        COMPRESS_MIN_SIZE=MIN_COMPRESSED_BYTES,
    )
    Compress(app)
    if config.cors_origins:
        CORS(app, origins=config.cors_origins, max_age=3600)
