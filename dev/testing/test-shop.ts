import type { DeviceLink } from '@/api/generated';
import { toTimestamp } from '@/domain/dates';
import type { StaffMember } from '@/domain/records';

/** A Saturday. */
export const TODAY = '2027-01-09';
export const NOW = toTimestamp(TODAY, '14:00');

const BUSINESS_ID = '00000000-0000-4000-8000-000000000010';
const DEVICE_ID = '00000000-0000-4000-8000-000000000002';
const CREATED_AT = toTimestamp('2026-01-01');
const MEMBER_FIELDS = { active: true, pinVersion: 1, lockedUntil: null, updatedAt: CREATED_AT };

export const OWNER: StaffMember = {
  ...MEMBER_FIELDS,
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Karma Dorji',
  role: 'owner',
};
export const STAFF: StaffMember = {
  ...MEMBER_FIELDS,
  id: '00000000-0000-4000-8000-000000000003',
  name: 'Pema Lhamo',
  role: 'staff',
};

/** A retail shop with Nu 1,000 of opening cash and the payee account ending 4821. */
export const DEVICE_LINK: DeviceLink = {
  deviceToken: 'device-token',
  deviceId: DEVICE_ID,
  memberId: OWNER.id,
  business: {
    id: BUSINESS_ID,
    name: 'Karma General Shop',
    type: 'retail',
    currency: 'BTN',
    openingCash: 1_000_00,
    ownerUserId: BUSINESS_ID,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  },
  settings: {
    id: BUSINESS_ID,
    payeeAccountEndings: ['4821'],
    payeeNames: [],
    saleCategories: ['Groceries', 'Other'],
    expenseCategories: ['Stock', 'Other'],
    phone: null,
    address: null,
    paymentInstructions: null,
    paymentQrImage: null,
    updatedAt: CREATED_AT,
  },
  staffMembers: [OWNER, STAFF],
  devices: [
    {
      id: DEVICE_ID,
      label: 'Test phone',
      kind: 'phone',
      revoked: false,
      lastSeenAt: NOW,
      billSeries: 'A',
      updatedAt: CREATED_AT,
    },
  ],
};
