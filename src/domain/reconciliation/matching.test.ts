import fc from 'fast-check';

import type { StatementCredit } from '@/api/generated';
import { buildBankPayment, buildStatement } from '@dev/testing/statement-factories';

import { matchCredits } from './matching';
import type { BankPayment } from './pairs';

const RRN = '634414482913';
const FIRST_CREDIT_KEY = '2026-12-10|75000|TRANSFER|1';

/** Returns the index of the matched credit by payment id. */
function findMatches(credits: Partial<StatementCredit>[], payments: Partial<BankPayment>[]) {
  const statement = buildStatement(credits);
  const pairs = matchCredits(statement, payments.map(buildBankPayment));
  return Object.fromEntries(
    pairs.map(({ credit, payment }) => [payment.id, statement.credits.indexOf(credit)]),
  );
}

describe('by reference', () => {
  test.each([
    [RRN, { description: `MBOB/${RRN}/Karma` }],
    [RRN, { description: `RRN${RRN}Karma` }],
    ['ft-2026/0042', { description: 'Transfer FT 2026-0042 Karma' }],
    ['0048291', { reference: '48291' }],
  ])('%s is found in %j, among equal amounts', (reference, credit) => {
    expect(findMatches([credit], [{ id: 'other' }, { references: [reference] }])).toEqual({ sale: 0 });
  });

  test.each(['14482', '2026', 'Karma'])(
    '%s is not the reference of a credit that contains it',
    (reference) => {
      const credits = [{ description: `${RRN} Karma 2026` }];

      expect(findMatches(credits, [{ id: 'other' }, { references: [reference] }])).toEqual({});
    },
  );

  test('a reference with another amount is not matched, even to a credit of its own amount', () => {
    expect(findMatches([{ reference: '48291', amount: 75_00 }, {}], [{ references: ['48291'] }])).toEqual({});
  });

  test('a repeated reference matches each payment to the nearest date', () => {
    const credits = [{ reference: '48291' }, { reference: '48291', date: '2026-12-20' }];
    const payments = [{ id: 'later', references: ['48291'], date: '2026-12-19' }, { references: ['48291'] }];

    expect(findMatches(credits, payments)).toEqual({ sale: 0, later: 1 });
  });

  test.each([
    ['2026-11-09', { sale: 0 }],
    ['2026-11-08', {}],
  ])('a reference holds for 31 days: a payment on %s gives %j', (date, expected) => {
    expect(findMatches([{ reference: RRN }], [{ date, references: [RRN] }])).toEqual(expected);
  });
});

describe('by amount and date', () => {
  test.each([
    ['2026-12-09', {}],
    ['2026-12-10', { sale: 0 }],
    ['2026-12-14', { sale: 0 }],
    ['2026-12-15', {}],
  ])('a credit may be four days late and never early: one on %s gives %j', (date, expected) => {
    expect(findMatches([{ date }], [{}])).toEqual(expected);
  });

  test('amounts must be equal to the chhertum', () => {
    expect(findMatches([{ amount: 750_01 }], [{}])).toEqual({});
  });

  test('two equal payments take two equal credits', () => {
    expect(findMatches([{}, {}], [{ id: 'first' }, { id: 'second' }])).toEqual({ first: 0, second: 1 });
  });

  test.each(['2026-12-10', '2026-12-08'])(
    'one credit that also fits a payment of %s confirms neither',
    (date) => {
      expect(findMatches([{}], [{}, { id: 'other', date }])).toEqual({});
    },
  );

  test('one payment that fits two different credits of one day is not matched', () => {
    expect(findMatches([{ description: 'Karma' }, { description: 'Sonam' }], [{}])).toEqual({});
  });

  test('one payment takes one of two identical credits', () => {
    expect(findMatches([{}, {}], [{}])).toEqual({ sale: 0 });
  });

  test('equal payments on consecutive days each take the credit of their day', () => {
    const date = '2026-12-11';

    expect(findMatches([{ date }, {}], [{}, { id: 'next', date }])).toEqual({ sale: 1, next: 0 });
  });

  test('a payment from before the statement does not compete with one inside it', () => {
    const date = '2026-12-01';

    expect(findMatches([{ date }], [{ id: 'earlier', date: '2026-11-30' }, { date }])).toEqual({ sale: 0 });
  });

  test('a credit with another RRN does not confirm a receipt', () => {
    expect(findMatches([{ description: 'IMPS/634499990000' }], [{ references: [RRN] }])).toEqual({});
  });

  test('a receipt is confirmed when the bank prints only its own journal number', () => {
    expect(findMatches([{ reference: '1203345' }], [{ references: [RRN] }])).toEqual({ sale: 0 });
  });
});

describe('after earlier confirmations', () => {
  test('a linked credit is not given to a second payment', () => {
    const confirmation = { confirmed: true, creditKey: FIRST_CREDIT_KEY };

    expect(findMatches([{}], [{ confirmation }, { id: 'other' }])).toEqual({});
  });

  test('a payment ticked by hand claims its credit', () => {
    expect(findMatches([{}], [{ confirmation: { confirmed: true, creditKey: null } }])).toEqual({ sale: 0 });
  });

  test('a match that the owner removed is not made again', () => {
    expect(findMatches([{}], [{ confirmation: { confirmed: false, creditKey: FIRST_CREDIT_KEY } }])).toEqual(
      {},
    );
  });

  test('matches are one to one, and a second import of the statement finds none', () => {
    const rows = fc.array(
      fc.record({
        date: fc.constantFrom('2026-11-30', '2026-12-01', '2026-12-03', '2026-12-06', '2026-12-09'),
        amount: fc.constantFrom(100_00, 200_00),
        reference: fc.constantFrom('', '', '48291', RRN, '634499990000'),
      }),
    );
    const property = fc.property(rows, rows, (credits, entries) => {
      const statement = buildStatement(credits);
      const payments = entries.map(({ reference, ...fields }, index) =>
        buildBankPayment({ ...fields, id: String(index), references: [reference] }),
      );

      const pairs = matchCredits(statement, payments);
      for (const { credit, payment } of pairs)
        payment.confirmation = { confirmed: true, creditKey: credit.key };

      expect(new Set(pairs.flatMap(({ credit, payment }) => [credit, payment])).size).toBe(2 * pairs.length);
      expect(matchCredits(statement, payments)).toEqual([]);
    });

    fc.assert(property, { seed: 7, numRuns: 3000 });
  });
});
