"""Routes for pairing a till and reading its status."""

from tsideb.auth import rate_limits
from tsideb.auth.access import Access, get_business_id
from tsideb.routing import FeatureBlueprint
from tsideb.till import pairing, status
from tsideb.till.schemas import PairingCode, PairTillRequest, TillPairing, TillStatus

blueprint = FeatureBlueprint("till", __name__)


@blueprint.add_operation("GET", "/till", Access.DEVICE, TillStatus)
def get_till_status() -> TillStatus:
    """Report whether a till is paired and connected."""
    return status.get_status(get_business_id())


@blueprint.add_operation("DELETE", "/till", Access.OWNER)
def unpair_till() -> None:
    """Revoke the paired till and any unused pairing code."""
    pairing.unpair_till(get_business_id())


@blueprint.add_operation("POST", "/till/pairing-code", Access.OWNER, PairingCode)
def create_pairing_code() -> PairingCode:
    """Create a single-use code, which replaces the previous one."""
    return pairing.create_code(get_business_id())


@blueprint.add_operation("POST", "/till/pair", Access.PUBLIC, TillPairing)
def pair_till(body: PairTillRequest) -> TillPairing:
    """Exchange a pairing code for a token that can only send sales. It replaces the previous till."""
    rate_limits.limit_by_ip()
    return TillPairing(till_token=pairing.pair_till(body.code, body.label))
