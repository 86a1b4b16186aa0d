"""Creates a business and links devices to it."""

from uuid import UUID, uuid4

from sqlalchemy.exc import IntegrityError

from tsideb.auth.accounts import get_owned_business
from tsideb.auth.hashing import hash_secret
from tsideb.auth.pins import check_pin
from tsideb.auth.tokens import DeviceClaims
from tsideb.businesses.devices import add_device, list_devices
from tsideb.businesses.models import Business, BusinessProfileRow, SettingsRow
from tsideb.businesses.records import BusinessRecord, SettingsRecord
from tsideb.businesses.schemas import CreateBusinessRequest, DeviceLink, LinkDeviceRequest
from tsideb.businesses.staff import add_member, list_members
from tsideb.database import db
from tsideb.errors import ApiError, ErrorCode
from tsideb.sync.changes import ChangeSet, change_business


def create_business(user_id: UUID, request: CreateBusinessRequest) -> DeviceLink:
    pin_hash = hash_secret(request.owner_pin)
    business_id, member_id = uuid4(), uuid4()
    db.session.add(Business(id=business_id, owner_user_id=user_id, owner_member_id=member_id))
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ApiError(ErrorCode.BUSINESS_EXISTS, "the account already has a business") from error
    with change_business(business_id, announce=False) as changes:
        changes.save_record(BusinessProfileRow(), _build_profile(changes, request))
        changes.save_record(SettingsRow(), _build_settings(changes, request))
        add_member(changes, member_id, request.owner_name, "owner", pin_hash)
        device = add_device(changes, request.device.label, request.device.kind)
    return _build_device_link(business_id, device.id, member_id)


def link_device(user_id: UUID, request: LinkDeviceRequest) -> DeviceLink:
    business = get_owned_business(user_id)
    member = check_pin(business.id, _get_linking_owner_id(business), request.owner_pin)
    with change_business(business.id) as changes:
        device = add_device(changes, request.device.label, request.device.kind)
    return _build_device_link(business.id, device.id, member.id)


def _get_linking_owner_id(business: Business) -> UUID:
    """Return the account holder's member or, if that one is no longer an owner, another owner."""
    owner_ids = [member.id for member in list_members(business.id) if member.is_active_owner]
    return business.owner_member_id if business.owner_member_id in owner_ids else owner_ids[0]


def _build_profile(changes: ChangeSet, request: CreateBusinessRequest) -> BusinessRecord:
    return BusinessRecord(
        id=changes.business_id,
        updated_at=changes.time,
        name=request.name,
        type=request.type,
        currency="BTN",
        opening_cash=request.opening_cash,
        created_at=changes.time,
        owner_user_id=changes.business.owner_user_id,
    )


def _build_settings(changes: ChangeSet, request: CreateBusinessRequest) -> SettingsRecord:
    return SettingsRecord(
        id=changes.business_id,
        updated_at=changes.time,
        payee_account_endings=[],
        payee_names=[],
        sale_categories=request.sale_categories,
        expense_categories=request.expense_categories,
        phone=None,
        address=None,
        payment_instructions=None,
        payment_qr_image=None,
    )


def _build_device_link(business_id: UUID, device_id: UUID, member_id: UUID) -> DeviceLink:
    return DeviceLink(
        device_token=DeviceClaims(business_id=business_id, device_id=device_id).encode_token(),
        device_id=device_id,
        member_id=member_id,
        business=BusinessProfileRow.get_row(business_id, business_id).record,
        settings=SettingsRow.get_row(business_id, business_id).record,
        staff_members=list_members(business_id),
        devices=list_devices(business_id),
    )
