import { CreditLimitError } from '@/domain/credit-limit';
import { DAY_MS } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import { buildCustomer } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW, OWNER, STAFF } from '@dev/testing/test-shop';

import { listRecords } from '../record-store';
import { countUnsyncedActions } from './outbox';
import { createTransaction, editTransaction, voidTransaction } from './transactions';

const customer = buildCustomer({ creditLimit: 1_000_00, openingBalance: 900_00 });
const cashSale = { kind: 'sale', method: 'cash', amount: 500_00 } as const;
const creditSale = { kind: 'sale', method: 'credit', customerId: customer.id } as const;

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('customer', [customer]);
});

describe('createTransaction', () => {
  test('saves a sale with method credit as a credit sale', () => {
    expect(device.staff.write(createTransaction, { ...creditSale, amount: 100_00 }).kind).toBe('credit_sale');
  });

  test('gives a sale without a category the default one, since the server requires one', () => {
    expect(device.staff.write(createTransaction, cashSale).category).toBe('Groceries');
  });

  test('refuses a credit sale without a customer', () => {
    expect(() => device.staff.write(createTransaction, { ...cashSale, method: 'credit' })).toThrow(
      'customerId is required',
    );
  });

  test('refuses a backdated entry from staff', () => {
    expect(() => device.staff.write(createTransaction, { ...cashSale, occurredAt: NOW - DAY_MS })).toThrow(
      PermissionError,
    );
  });

  test('saves no part of an action that fails', () => {
    const saveSplitPayment = () =>
      device.staff.write((context) => {
        createTransaction(context, cashSale);
        createTransaction(context, { ...cashSale, amount: 0 });
      });

    expect(saveSplitPayment).toThrow(RangeError);
    expect(listRecords(device.database, 'transaction')).toEqual([]);
    expect(countUnsyncedActions(device.database).pendingCount).toBe(0);
  });
});

describe('the credit limit', () => {
  test('blocks a credit sale that passes it by one chhertum', () => {
    expect(() => device.staff.write(createTransaction, { ...creditSale, amount: 100_01 })).toThrow(
      CreditLimitError,
    );
  });

  test('blocks an edit that raises a credit sale over it', () => {
    const { id } = device.staff.write(createTransaction, { ...creditSale, amount: 100_00 });

    expect(() => device.owner.write(editTransaction, id, { amount: 150_00 })).toThrow(CreditLimitError);
  });

  test('records an approved override in an audit entry', () => {
    device.runtime.performAction(
      STAFF,
      (context) => createTransaction(context, { ...creditSale, amount: 200_00 }),
      OWNER.id,
    );

    expect(listRecords(device.database, 'auditEntry')).toMatchObject([
      {
        action: 'transaction.limit_overridden',
        details: { limit: 1_000_00, balance: 900_00, excessAmount: 100_00, approvedBy: OWNER.id },
      },
    ]);
  });
});

describe('changing a transaction', () => {
  let saleId: string;

  beforeEach(() => {
    saleId = device.staff.write(createTransaction, cashSale).id;
  });

  test('an edit records the changed fields in an audit entry', () => {
    device.owner.write(editTransaction, saleId, { amount: 450_00, method: 'cash' });

    expect(listRecords(device.database, 'auditEntry')[0]?.details).toEqual({
      before: { amount: 500_00 },
      after: { amount: 450_00 },
    });
  });

  test('an edit outranks the stored version when the clock is behind', () => {
    device.clock.setWallTime(NOW - DAY_MS);

    expect(device.owner.write(editTransaction, saleId, { amount: 450_00 }).updatedAt).toBe(NOW + 1);
  });

  test('a void with its audit entry is one pending action', () => {
    device.owner.write(voidTransaction, saleId, 'Typed twice');

    expect(countUnsyncedActions(device.database).pendingCount).toBe(2);
  });

  test('a void needs a reason', () => {
    expect(() => device.owner.write(voidTransaction, saleId, ' ')).toThrow('reason must not be blank');
  });

  test('a voided transaction cannot be edited', () => {
    device.owner.write(voidTransaction, saleId, 'Typed twice');

    expect(() => device.owner.write(editTransaction, saleId, { amount: 1_00 })).toThrow('a void is final');
  });

  test('staff cannot edit', () => {
    expect(() => device.staff.write(editTransaction, saleId, { amount: 1_00 })).toThrow(PermissionError);
  });

  test('staff cannot void', () => {
    expect(() => device.staff.write(voidTransaction, saleId, 'Typed twice')).toThrow(PermissionError);
  });
});
