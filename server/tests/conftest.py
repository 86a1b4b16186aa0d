from contextlib import ExitStack, closing
from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import text

from tests.support.clients import SocketClient, TokenClient, create_shop
from tests.support.services import (
    build_environment,
    create_migrated_app,
    create_temporary_database,
    run_api_process,
)
from tsideb.database import db
from tsideb.extensions import mail

PREVIEW_ORIGIN = "http://preview.test:8081"


@pytest.fixture(scope="session")
def environment(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield build_environment(database_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def migrated_app(environment):
    app = create_migrated_app(environment)
    app.extensions["mail"].suppress = True
    app.extensions["celery"].conf.task_always_eager = True
    return app


@pytest.fixture
def app(migrated_app):
    """The application on an empty database. Tasks run in the calling thread."""
    with migrated_app.app_context():
        db.session.execute(text("DELETE FROM users; DELETE FROM deleted_businesses"))
        db.session.commit()
    return migrated_app


@pytest.fixture
def client(app):
    return TokenClient(app)


@pytest.fixture
def shop(app):
    return create_shop(app)


@pytest.fixture
def other_shop(app):
    return create_shop(app)


@pytest.fixture
def device(shop):
    return shop.device


@pytest.fixture
def staff_id(shop):
    return shop.add_member()


@pytest.fixture
def clock():
    with time_machine.travel(datetime(2027, 1, 9, 8, 0, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def sent_mail(app):
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture(scope="session")
def api_url(migrated_app, environment):
    """A gunicorn process on the same database and Redis as `app`, so events cross processes."""
    with run_api_process(environment | {"CORS_ORIGINS": PREVIEW_ORIGIN}) as url:
        yield url


@pytest.fixture
def connect_socket(api_url):
    with ExitStack() as stack:
        yield lambda *arguments, **options: stack.enter_context(
            closing(SocketClient(api_url, *arguments, **options))
        )
