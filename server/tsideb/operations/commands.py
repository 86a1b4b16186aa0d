"""Flask commands for operators."""

from uuid import uuid4

import click
from flask.cli import with_appcontext
from sqlalchemy import update

from tsideb.businesses.models import Business
from tsideb.database import db
from tsideb.encryption import get_key_ring
from tsideb.operations.key_rotation import rotate_images, rotate_rows


@click.command("rotate-keys")
@with_appcontext
def rotate_keys_command() -> None:
    """Re-encrypt every row and image under the first key of ENCRYPTION_KEYS."""
    row_count, image_count = rotate_rows(), rotate_images()
    version = get_key_ring().current_version
    click.echo(f"Re-encrypted {row_count} rows and {image_count} images under key version {version}.")


@click.command("reset-sync")
@with_appcontext
def reset_sync_command() -> None:
    """Invalidate every sync cursor. Run it after a restore, before the API starts."""
    db.session.execute(update(Business).values(sync_epoch=uuid4()))
    db.session.commit()
    click.echo("Every device will upload its records again and pull from the start.")
