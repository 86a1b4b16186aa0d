"""Routes for business setup, staff and devices."""

from tsideb.auth.access import Access, get_business_id, get_user_id
from tsideb.auth.schemas import SetPinRequest
from tsideb.businesses import devices, setup, staff
from tsideb.businesses.records import DeviceRecord, StaffMemberRecord
from tsideb.businesses.schemas import (
    CreateBusinessRequest,
    CreateStaffMemberRequest,
    DeviceLink,
    DeviceList,
    DevicePath,
    LinkDeviceRequest,
    MemberPath,
    RenameDeviceRequest,
    UpdateStaffMemberRequest,
)
from tsideb.routing import FeatureBlueprint

blueprint = FeatureBlueprint("businesses", __name__)


@blueprint.add_operation("POST", "/business", Access.SESSION, DeviceLink)
def create_business(body: CreateBusinessRequest) -> DeviceLink:
    """Create the account's business and link the first device."""
    return setup.create_business(get_user_id(), body)


@blueprint.add_operation("POST", "/devices", Access.SESSION, DeviceLink)
def link_device(body: LinkDeviceRequest) -> DeviceLink:
    """Link another device to the account's business."""
    return setup.link_device(get_user_id(), body)


@blueprint.add_operation("GET", "/devices", Access.OWNER, DeviceList)
def list_devices() -> DeviceList:
    """List the devices with their current lastSeenAt."""
    return DeviceList(devices=devices.list_devices(get_business_id()))


@blueprint.add_operation("PATCH", "/devices/<deviceId>", Access.OWNER, DeviceRecord)
def rename_device(path: DevicePath, body: RenameDeviceRequest) -> DeviceRecord:
    """Change a device's label."""
    return devices.rename_device(get_business_id(), path.device_id, body.label)


@blueprint.add_operation("POST", "/devices/<deviceId>/revoke", Access.OWNER, DeviceRecord)
def revoke_device(path: DevicePath) -> DeviceRecord:
    """Revoke a device. It can then only hand over its pending records and images for review."""
    return devices.revoke_device(get_business_id(), path.device_id)


@blueprint.add_operation("POST", "/staff", Access.OWNER, StaffMemberRecord)
def create_staff_member(body: CreateStaffMemberRequest) -> StaffMemberRecord:
    """Add a member."""
    return staff.create_member(get_business_id(), body)


@blueprint.add_operation("PATCH", "/staff/<memberId>", Access.OWNER, StaffMemberRecord)
def update_staff_member(path: MemberPath, body: UpdateStaffMemberRequest) -> StaffMemberRecord:
    """Change a member's name, role or active state."""
    return staff.update_member(get_business_id(), path.member_id, body)


@blueprint.add_operation("PUT", "/staff/<memberId>/pin", Access.OWNER, StaffMemberRecord)
def set_staff_pin(path: MemberPath, body: SetPinRequest) -> StaffMemberRecord:
    """Replace a member's PIN and clear its lockout."""
    return staff.set_member_pin(get_business_id(), path.member_id, body.pin)
