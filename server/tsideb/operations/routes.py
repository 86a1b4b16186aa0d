"""The health check, which the app also uses to detect connectivity."""

from typing import Literal

from sqlalchemy import select

from tsideb.auth.access import Access
from tsideb.database import db
from tsideb.routing import FeatureBlueprint
from tsideb.schemas import ApiModel

blueprint = FeatureBlueprint("operations", __name__)


class Health(ApiModel):
    status: Literal["ok"]


@blueprint.add_operation("GET", "/health", Access.PUBLIC, Health)
def get_health() -> Health:
    """Answer 200 while PostgreSQL is reachable, which is all that sync needs."""
    db.session.execute(select(1))
    return Health(status="ok")
