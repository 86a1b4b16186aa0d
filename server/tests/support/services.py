"""A temporary database and gunicorn processes, for the tests and the benchmarks."""

import base64
import os
import secrets
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import requests
from flask_migrate import upgrade
from sqlalchemy import NullPool, create_engine, make_url, text

from tsideb.app import create_app
from tsideb.config import Config

SERVER_DIRECTORY = Path(__file__).parents[2]
ADMIN_DATABASE_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://127.0.0.1:5432/postgres")
REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/1")
PORT_RANGE = range(5100, 5200)
TIMEOUT_SECONDS = 60


def generate_key(version):
    return f"{version}:{base64.b64encode(secrets.token_bytes(32)).decode()}"


def build_environment(database_url, media_directory):
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "MEDIA_URL": str(media_directory),
        "SECRET_KEY": secrets.token_hex(32),
        "ENCRYPTION_KEYS": generate_key(1),
        "SMTP_URL": f"smtp://127.0.0.1:{PORT_RANGE[-1]}",
        "CORS_ORIGINS": "",
        "BCRYPT_ROUNDS": "4",
        "RATE_LIMIT_PER_IP": "100000/minute",
    }


def build_config(environment):
    return Config(**{name.lower(): value for name, value in environment.items()})


def create_migrated_app(environment):
    app = create_app(build_config(environment))
    with app.app_context():
        upgrade()
    return app


@contextmanager
def create_temporary_database():
    name = f"tsideb_test_{secrets.token_hex(4)}"
    url = make_url(ADMIN_DATABASE_URL).set(drivername="postgresql+psycopg2")
    engine = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
    try:
        yield url.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def open_listener():
    for port in PORT_RANGE:
        try:
            return socket.create_server(("127.0.0.1", port))
        except OSError:
            continue
    raise OSError(f"no free port in {PORT_RANGE}")


@contextmanager
def run_api_process(environment):
    """Yield the URL of one gunicorn worker. It inherits a listening socket, so requests wait for it."""
    with open_listener() as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = [f"--bind=fd://{listener.fileno()}", "--graceful-timeout=0", "--log-level=critical"]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, "tsideb.wsgi:app"],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            pass_fds=[listener.fileno()],
        )
    try:
        requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
        yield url
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)
