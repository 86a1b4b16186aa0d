"""The route behind the app's export offer."""

from tsideb.auth.access import Access, get_business_id
from tsideb.retention import notices
from tsideb.retention.schemas import RetentionStatus
from tsideb.routing import FeatureBlueprint

blueprint = FeatureBlueprint("retention", __name__)


@blueprint.add_operation("GET", "/retention", Access.DEVICE, RetentionStatus)
def get_retention_status() -> RetentionStatus:
    """Report the records that retention deletes next."""
    return notices.get_status(get_business_id())
