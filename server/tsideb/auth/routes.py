"""Routes for accounts, sign-in and PINs."""

from tsideb.auth import account_deletion, accounts, pins, rate_limits, tasks
from tsideb.auth.access import Access, get_business_id, get_device_claims, get_user_id
from tsideb.auth.schemas import (
    Account,
    AccountSession,
    LogInRequest,
    PinVerification,
    SendCodeRequest,
    SetPasswordRequest,
    SetPinRequest,
    SignUpRequest,
    VerifyPinRequest,
)
from tsideb.businesses import devices, staff
from tsideb.businesses.records import StaffMemberRecord
from tsideb.routing import FeatureBlueprint

blueprint = FeatureBlueprint("auth", __name__)


@blueprint.add_operation("POST", "/auth/signup", Access.PUBLIC, AccountSession)
def sign_up(body: SignUpRequest) -> AccountSession:
    """Create an account."""
    rate_limits.limit_by_ip()
    return accounts.create_account(body.email, body.password)


@blueprint.add_operation("POST", "/auth/login", Access.PUBLIC, AccountSession)
def log_in(body: LogInRequest) -> AccountSession:
    """Sign in with a password or a one-time code."""
    rate_limits.limit_by_ip()
    if body.code is not None:
        return accounts.log_in_with_code(body.email, body.code)
    return accounts.log_in_with_password(body.email, body.password or "")


@blueprint.add_operation("POST", "/auth/code", Access.PUBLIC)
def send_code(body: SendCodeRequest) -> None:
    """E-mail a one-time code. An unknown address gets the same answer."""
    rate_limits.limit_by_ip()
    rate_limits.limit_code_requests(body.email)
    if user := accounts.find_user(body.email):
        tasks.send_login_code.delay(user.id)


@blueprint.add_operation("PUT", "/auth/password", Access.SESSION)
def set_password(body: SetPasswordRequest) -> None:
    """Replace the account's password."""
    accounts.set_password(get_user_id(), body.password)


@blueprint.add_operation("PUT", "/auth/owner-pin", Access.SESSION, StaffMemberRecord)
def reset_owner_pin(body: SetPinRequest) -> StaffMemberRecord:
    """Replace the PIN of the account owner's member and clear its lockout."""
    return staff.reset_owner_pin(get_user_id(), body.pin)


@blueprint.add_operation("POST", "/auth/pin", Access.DEVICE, PinVerification)
def verify_pin(body: VerifyPinRequest) -> PinVerification:
    """Check a member's PIN. An owner also receives an owner token."""
    return pins.unlock_member(get_device_claims(), body.member_id, body.pin)


@blueprint.add_operation("POST", "/auth/logout", Access.DEVICE)
def log_out() -> None:
    """Revoke this device."""
    claims = get_device_claims()
    devices.revoke_device(claims.business_id, claims.device_id)


@blueprint.add_operation("GET", "/account", Access.OWNER, Account)
def get_account() -> Account:
    """Return the account that owns the business."""
    return Account(email=accounts.get_business_owner(get_business_id()).email)


@blueprint.add_operation("DELETE", "/account", Access.OWNER)
def delete_account() -> None:
    """Delete the account with every record and image.

    Every later request of a linked device gets 410 account_deleted, on which the device wipes its data.
    """
    account_deletion.delete_account(get_business_id())
