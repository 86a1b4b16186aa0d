import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from pydantic import ValidationError
from sqlalchemy import inspect, text

from tests.support.clients import get_error
from tests.support.factories import build_transaction
from tests.support.services import build_config
from tsideb.database import Base, db
from tsideb.openapi import DOCUMENT_PATH, render_document


def test_migration_matches_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_every_table(app):
    with app.app_context():
        downgrade(revision="base")
        table_names = inspect(db.engine).get_table_names()
        upgrade()

    assert table_names == ["alembic_version"]


def test_committed_openapi_document_matches_the_routes():
    assert DOCUMENT_PATH.read_text(encoding="utf-8") == render_document()


@pytest.mark.parametrize("name", ["SECRET_KEY", "ENCRYPTION_KEYS", "DATABASE_URL"])
def test_secret_has_no_default(environment, monkeypatch, name):
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(ValidationError, match=name.lower()):
        build_config({key: value for key, value in environment.items() if key != name})


def test_short_secret_key_is_refused(environment):
    with pytest.raises(ValidationError, match="secret_key"):
        build_config(environment | {"SECRET_KEY": "short"})


def test_reset_sync_invalidates_cursors(app, device):
    cursor = device.get_cursor()

    app.test_cli_runner().invoke(args=["reset-sync"], catch_exceptions=False)

    assert get_error(device.get(f"/sync/pull?since={cursor}")) == (409, "cursor_invalid")


def test_upload_after_a_restore_adds_only_the_missing_records(app, device):
    backed_up, missing = build_transaction(), build_transaction()
    device.push_records("transaction", backed_up)
    app.test_cli_runner().invoke(args=["reset-sync"], catch_exceptions=False)

    assert device.push_records("transaction", backed_up, missing) == ["superseded", "applied"]
    assert device.pull_records("transaction") == [backed_up, missing]


def test_device_missing_from_a_backup_is_not_told_to_wipe(app, device):
    with app.app_context():
        db.session.execute(text("DELETE FROM devices"))
        db.session.commit()

    assert get_error(device.get("/sync/pull")) == (401, "invalid_token")
