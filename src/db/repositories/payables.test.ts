import { toTimestamp } from '@/domain/dates';
import { OverpaymentError } from '@/domain/entry-correction';
import { deriveSettlementId } from '@/domain/payables';
import { PermissionError } from '@/domain/permissions';
import { buildPayable } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW, TODAY } from '@dev/testing/test-shop';

import { listRecords } from '../record-store';
import { editEntry } from './entry-corrections';
import { createExpense } from './expenses';
import { findPayable, listOpenPayables } from './payable-lists';
import { cancelPayable, editPayable, payPayable } from './payables';
import { getTodayFigures } from './totals';
import { editTransaction, voidTransaction } from './transactions';

const FIELDS = { supplierName: 'Norbu Wholesale', dueDate: TODAY, amount: 600_00, note: null };

let device: TestDevice;
let payableId: string;

const payInCash = (amount: number, { owner } = device) =>
  owner.write(payPayable, { payableId, amount, method: 'cash', category: 'Stock' });
const getRemainingAmount = () => device.owner.read(findPayable, payableId)?.remainingAmount;
const getFigures = () => device.owner.read(getTodayFigures);

beforeEach(async () => {
  device = await createTestDevice();
});

describe('a payable that the owner added', () => {
  const payable = buildPayable(FIELDS);

  beforeEach(() => {
    device.seed('payable', [payable]);
    payableId = payable.id;
  });

  test('posts an expense when it is paid', () => {
    payInCash(600_00);

    expect(getFigures()).toMatchObject({ expenses: 600_00, cashOnHand: 400_00 });
  });

  test('stays open for the rest after a part payment', () => {
    payInCash(250_00);

    expect(device.owner.read(listOpenPayables)).toMatchObject([{ remainingAmount: 350_00 }]);
  });

  test('refuses a payment above its remainder', () => {
    expect(() => payInCash(600_01)).toThrow('must not exceed the remaining 60000');
  });

  test('reopens when its payment is voided', () => {
    device.owner.write(voidTransaction, payInCash(600_00).id, 'Wrong bill');

    expect(getRemainingAmount()).toBe(600_00);
  });

  test('is settled by a new transaction after it was reopened', () => {
    const voidedPayment = device.owner.write(voidTransaction, payInCash(600_00).id, 'Wrong bill');

    expect(payInCash(600_00).id).not.toBe(voidedPayment.id);
  });

  test('is settled by the same transaction id on two offline devices', async () => {
    const secondDevice = await createTestDevice();
    secondDevice.seed('payable', [payable]);

    expect(payInCash(600_00).id).toBe(payInCash(600_00, secondDevice).id);
  });

  test('is not settled by a derived id once retention may have deleted that id', () => {
    device.seed('payable', [{ ...payable, createdAt: toTimestamp('2025-01-08') }]);

    expect(payInCash(600_00).id).not.toBe(deriveSettlementId(payableId, 0));
  });

  test('counts payments that retention has carried forward', () => {
    device.seed('carryForward', [
      { id: 'carry-forward', subject: 'payable', subjectId: payableId, amount: 100_00, cutoffAt: NOW },
    ]);

    expect(getRemainingAmount()).toBe(500_00);
  });

  test('cannot be edited to less than what was paid', () => {
    payInCash(250_00);

    expect(() => device.owner.write(editPayable, payableId, { ...FIELDS, amount: 200_00 })).toThrow(
      RangeError,
    );
  });

  test('leaves the open list when it is cancelled', () => {
    device.owner.write(cancelPayable, payableId, 'Goods returned');

    expect(device.owner.read(listOpenPayables)).toEqual([]);
  });

  test('cannot be read by staff', () => {
    expect(() => device.staff.read(findPayable, payableId)).toThrow(PermissionError);
  });
});

describe('the payable of an expense on credit', () => {
  let expenseId: string;

  beforeEach(() => {
    expenseId = device.staff.write(createExpense, { ...FIELDS, method: 'credit', category: 'Stock' }).id;
    payableId = listRecords(device.database, 'payable')[0]?.id ?? '';
  });

  test('moves cash when it is paid, and does not count the expense twice', () => {
    payInCash(600_00);

    expect(getFigures()).toMatchObject({ expenses: 600_00, cashOnHand: 400_00 });
  });

  test('follows an edit of the expense amount', () => {
    device.owner.write(editTransaction, expenseId, { amount: 650_00 });

    expect(getRemainingAmount()).toBe(650_00);
  });

  test('passes an edit of its amount on to the expense', () => {
    device.owner.write(editPayable, payableId, { ...FIELDS, amount: 650_00 });

    expect(getFigures().expenses).toBe(650_00);
  });

  test('is cancelled when the expense is voided', () => {
    device.owner.write(voidTransaction, expenseId, 'Typed twice');

    expect(device.owner.read(findPayable, payableId)).toMatchObject({
      cancelled: true,
      cancelReason: 'Typed twice',
    });
  });

  test('keeps what was paid as a cost when the expense is voided', () => {
    payInCash(250_00);

    device.owner.write(voidTransaction, expenseId, 'Goods returned');

    expect(getFigures()).toMatchObject({ expenses: 250_00, cashOnHand: 750_00 });
  });

  test('prevents the expense from falling below what was paid', () => {
    payInCash(250_00);
    const correction = { id: expenseId, amountsByPartId: { [expenseId]: 249_99 } };

    expect(() => device.owner.write(editEntry, correction)).toThrow(OverpaymentError);
  });

  test('prevents a payment from rising above the expense', () => {
    const { id } = payInCash(250_00);

    expect(() => device.owner.write(editEntry, { id, amountsByPartId: { [id]: 600_01 } })).toThrow(
      OverpaymentError,
    );
  });

  test('voids the expense when it is cancelled unpaid', () => {
    device.owner.write(cancelPayable, payableId, 'Goods returned');

    expect(getFigures().expenses).toBe(0);
  });

  test('leaves only the paid part in expenses when it is cancelled', () => {
    payInCash(250_00);
    device.owner.write(cancelPayable, payableId, 'Goods returned');

    expect(getFigures()).toMatchObject({ expenses: 250_00, cashOnHand: 750_00 });
  });

  test('leaves no expense when it is cancelled and its payment is then voided', () => {
    const payment = payInCash(250_00);
    device.owner.write(cancelPayable, payableId, 'Goods returned');

    device.owner.write(voidTransaction, payment.id, 'Refunded');

    expect(getFigures()).toMatchObject({ expenses: 0, cashOnHand: 1_000_00 });
  });

  test('prevents the expense from changing to another method', () => {
    expect(() => device.owner.write(editTransaction, expenseId, { method: 'cash' })).toThrow(
      'to or from "credit"',
    );
  });
});
