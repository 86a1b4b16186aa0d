import { CreditLimitError } from '@/domain/credit-limit';
import { toTimestamp } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import type { SaleDraft } from '@/domain/sale-draft';
import { buildCustomer } from '@dev/factories';
import { buildSaleDraft, buildSaleLine } from '@dev/testing/sale-factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { DEVICE_LINK, NOW } from '@dev/testing/test-shop';

import { listRecords } from '../record-store';
import { getCustomerBalance } from './balances';
import { findCustomerAccount } from './customer-accounts';
import { createSale, getNextBillNumber } from './sales';
import { getTodayFigures } from './totals';

const customer = buildCustomer();
const ON_CREDIT = { method: 'credit', customerId: customer.id } as const;

let device: TestDevice;

function saveSale(overrides: Partial<SaleDraft> = {}, session = device.staff) {
  return session.write(createSale, buildSaleDraft(overrides));
}

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('customer', [customer]);
});

test('a plain amount is saved as one cash sale', () => {
  expect(saveSale({ note: '  ', reference: ' 7009 ' })).toMatchObject([
    {
      kind: 'sale',
      method: 'cash',
      amount: 500_00,
      occurredAt: NOW,
      note: null,
      reference: '7009',
      groupId: null,
      billNumber: null,
    },
  ]);
});

test('a plain amount beside lines raises the amount and adds no item', () => {
  expect(saveSale({ lines: [buildSaleLine({ unitPrice: 90_00 })], plainAmount: 35_00 })).toMatchObject([
    { amount: 125_00, items: [{ name: 'Red rice' }] },
  ]);
});

test('a split payment is one group with the items and discount on its credit part', () => {
  const parts = saveSale({
    ...ON_CREDIT,
    lines: [buildSaleLine({ quantity: 10_000, unitPrice: 90_00 })],
    discount: 50_00,
    partPayments: { cash: 100_00, bank: 250_00 },
    dueDate: '2027-01-20',
  });

  const groupId = parts[0]?.id;
  expect(parts).toMatchObject([
    {
      groupId,
      kind: 'credit_sale',
      amount: 500_00,
      items: [{ amount: 900_00 }],
      discount: 50_00,
      dueDate: '2027-01-20',
    },
    { groupId, method: 'cash', amount: 100_00, items: [], discount: 0, dueDate: null },
    { groupId, method: 'bank', amount: 250_00, items: [], discount: 0, dueDate: null },
  ]);
});

test('only the unpaid part counts against the credit limit', () => {
  device.seed('customer', [{ ...customer, creditLimit: 300_00 }]);

  saveSale({ ...ON_CREDIT, partPayments: { cash: 200_00 } });

  expect(getCustomerBalance(device.database, customer.id)).toBe(300_00);
});

test('a part that fails rolls back the parts before it', () => {
  expect(() => saveSale({ ...ON_CREDIT, partPayments: { cash: 0.5, bank: 0.5 } })).toThrow('got 0.5');

  expect(listRecords(device.database, 'transaction')).toEqual([]);
});

test('a used advance is revenue and moves no cash', () => {
  device.seed('customer', [{ ...customer, openingBalance: -200_00 }]);

  saveSale({ customerId: customer.id, usesAdvance: true });

  expect(device.staff.read(getTodayFigures)).toMatchObject({ revenue: 500_00, cashOnHand: 1_300_00 });
  expect(getCustomerBalance(device.database, customer.id)).toBe(0);
});

test('a cash sale is the last activity of its customer and of no other', () => {
  const [buyer, otherCustomer] = [buildCustomer({ createdAt: 1 }), buildCustomer({ createdAt: 1 })];
  device.seed('customer', [buyer, otherCustomer]);
  saveSale({ customerId: customer.id });

  saveSale({ customerId: buyer.id, date: '2027-01-05' }, device.owner);

  expect(device.owner.read(findCustomerAccount, buyer.id)?.lastActivityAt).toBe(
    toTimestamp('2027-01-05', '14:00'),
  );
  expect(device.owner.read(findCustomerAccount, otherCustomer.id)?.lastActivityAt).toBe(1);
});

test('part payments above the total are refused', () => {
  expect(() => saveSale({ partPayments: { bank: 600_00 } })).toThrow('paymentsExceedTotal');
});

test('staff cannot backdate a sale', () => {
  expect(() => saveSale({ date: '2027-01-08' })).toThrow(PermissionError);
});

test('a credit sale has no due date in a shop without payment terms', () => {
  expect(saveSale(ON_CREDIT)).toMatchObject([{ dueDate: null }]);
});

describe('in a shop with numbered bills and payment terms', () => {
  beforeEach(() => device.seed('business', [{ ...DEVICE_LINK.business, type: 'wholesale' }]));

  test('bills are numbered in sequence, and the parts of one bill share its number', () => {
    const parts = [...saveSale({ partPayments: { bank: 100_00 } }), ...saveSale()];

    expect(parts.map((part) => part.billNumber)).toEqual(['A-0001', 'A-0001', 'A-0002']);
  });

  test('a bill number has the series of this device', () => {
    device.seed(
      'device',
      DEVICE_LINK.devices.map((record) => ({ ...record, billSeries: 'C' })),
    );

    expect(saveSale()).toMatchObject([{ billNumber: 'C-0001' }]);
  });

  test('a bill refused for the credit limit leaves no gap in the sequence', () => {
    device.seed('customer', [{ ...customer, creditLimit: 100_00 }]);

    expect(() => saveSale(ON_CREDIT)).toThrow(CreditLimitError);

    expect(device.staff.read(getNextBillNumber)).toBe('A-0001');
  });

  test('a credit bill is due in 30 days by default', () => {
    expect(saveSale(ON_CREDIT)).toMatchObject([{ dueDate: '2027-02-08' }]);
  });

  test("a backdated bill is due by the buyer's terms from its own date", () => {
    device.seed('customer', [{ ...customer, paymentTermDays: 7 }]);

    expect(saveSale({ ...ON_CREDIT, date: '2027-01-05' }, device.owner)).toMatchObject([
      { occurredAt: toTimestamp('2027-01-05', '14:00'), dueDate: '2027-01-12' },
    ]);
  });
});
