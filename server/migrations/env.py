"""Alembic's entry point, run by `flask --app tsideb.app db ...`."""

from alembic import context

from tsideb.database import Base, db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
