import type { StatementCredit } from '@/api/generated';
import { buildBankPayment, buildStatement } from '@dev/testing/statement-factories';

import type { BankPayment } from './pairs';
import { buildReconciliation } from './result';

function buildResult(credits: Partial<StatementCredit>[], payments: Partial<BankPayment>[]) {
  return buildReconciliation(buildStatement(credits), payments.map(buildBankPayment));
}

test('only payments on the dates that the statement covers can be missing', () => {
  const payments = ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'].map((date) => ({ date }));

  expect(buildResult([], payments).missing.map(({ payment }) => payment.date)).toEqual([
    '2026-12-01',
    '2026-12-31',
  ]);
});

test.each([
  ['2026-12-27', 'absent'],
  ['2026-12-28', 'recent'],
])('a payment of %s without a credit is %s', (date, reason) => {
  expect(buildResult([], [{ date }]).missing).toMatchObject([{ reason }]);
});

test('a reference that the bank has with another amount shows that amount', () => {
  const { missing } = buildResult([{ reference: '48291', amount: 75_00 }], [{ references: ['48291'] }]);

  expect(missing).toMatchObject([{ reason: 'differentAmount', bankAmount: 75_00 }]);
});

test('a credit points to the payment that has its reference with another amount', () => {
  const { unrecorded } = buildResult([{ reference: '48291', amount: 75_00 }], [{ references: ['48291'] }]);

  expect(unrecorded).toMatchObject([{ differingPaymentId: 'sale' }]);
});

test('an unlinked credit suggests the payments of its amount within four days', () => {
  const { missing, unrecorded } = buildResult(
    [{}],
    [{ date: '2026-12-14' }, { id: 'far', date: '2026-12-15' }],
  );

  expect(unrecorded).toMatchObject([{ candidates: [{ id: 'sale' }] }]);
  expect(missing).toMatchObject([{ reason: 'ambiguous' }, { reason: 'absent' }]);
});

test.each([null, 'key-of-another-account'])(
  'a payment confirmed with creditKey %j is not missing',
  (creditKey) => {
    const result = buildResult([], [{ confirmation: { confirmed: true, creditKey } }]);

    expect(result).toMatchObject({ confirmed: [{ credit: null }], missing: [] });
  },
);

test('credits with a repeated reference are all listed', () => {
  expect(buildResult([{ reference: '48291' }, { reference: '48291' }], []).unrecorded).toHaveLength(2);
});
