"""Routes for push and pull."""

from flask import Response

from tsideb.auth.access import Access, get_business_id, get_device_claims
from tsideb.clock import get_time_ms
from tsideb.routing import FeatureBlueprint
from tsideb.sync import pull, push
from tsideb.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

MAX_PUSH_BODY_BYTES = 32 * 1024 * 1024

blueprint = FeatureBlueprint("sync", __name__)


@blueprint.add_operation(
    "POST", "/sync/push", Access.DEVICE_OR_REVOKED, PushResponse, max_body_bytes=MAX_PUSH_BODY_BYTES
)
def push_records(body: PushRequest) -> PushResponse:
    """Apply records in order and answer for each one."""
    results = push.push_records(get_device_claims(), body.records)
    return PushResponse(results=results, server_time=get_time_ms())


@blueprint.add_operation("GET", "/sync/pull", Access.DEVICE, PullResponse)
def pull_changes(query: PullQuery) -> Response:
    """Return one page of the records that changed after the cursor."""
    page = pull.serialize_page(get_business_id(), query.since)
    return Response(page, mimetype="application/json")
