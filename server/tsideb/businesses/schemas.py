"""Requests and responses of business setup, staff and devices."""

from typing import Literal
from uuid import UUID

from pydantic import StrictBool

from tsideb.businesses.records import (
    BusinessRecord,
    BusinessType,
    DeviceRecord,
    Role,
    SettingsRecord,
    StaffMemberRecord,
)
from tsideb.schemas import Amount, ApiModel, Name, NameList, Pin


class NewDevice(ApiModel):
    label: Name
    kind: Literal["phone", "tablet"]


class CreateBusinessRequest(ApiModel):
    name: Name
    type: BusinessType
    opening_cash: Amount
    owner_name: Name
    owner_pin: Pin
    sale_categories: NameList
    expense_categories: NameList
    device: NewDevice


class LinkDeviceRequest(ApiModel):
    owner_pin: Pin
    device: NewDevice


class DeviceLink(ApiModel):
    device_token: str
    device_id: UUID
    member_id: UUID
    business: BusinessRecord
    settings: SettingsRecord
    staff_members: list[StaffMemberRecord]
    devices: list[DeviceRecord]


class DevicePath(ApiModel):
    device_id: UUID


class DeviceList(ApiModel):
    devices: list[DeviceRecord]


class RenameDeviceRequest(ApiModel):
    label: Name


class MemberPath(ApiModel):
    member_id: UUID


class CreateStaffMemberRequest(ApiModel):
    name: Name
    role: Role
    pin: Pin


class UpdateStaffMemberRequest(ApiModel):
    name: Name | None = None
    role: Role | None = None
    active: StrictBool | None = None
