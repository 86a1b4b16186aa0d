import { buildCandidateEntry, buildExtractedReceipt } from '@dev/testing/receipt-fixtures';
import { DEVICE_LINK, NOW, OWNER } from '@dev/testing/test-shop';

import { DAY_MS, HOUR_MS } from '../dates';
import type { Receipt, Settings } from '../records';
import { evaluateReceipt } from './evaluation';

const sale = buildCandidateEntry();

function runEvaluation(receipt: Receipt, entries = [sale], settings: Partial<Settings> = {}) {
  return evaluateReceipt({
    receipt,
    entries,
    otherReceipts: [],
    settings: { ...DEVICE_LINK.settings, ...settings },
  });
}

describe('statuses', () => {
  test('a receipt with the amount, time and payee of a bank sale is verified and linked', () => {
    expect(runEvaluation(buildExtractedReceipt())).toEqual({
      status: 'verified',
      reasons: [],
      matchedTransactionId: sale.id,
      duplicateOfId: null,
    });
  });

  test('a receipt without an extraction is processing', () => {
    expect(runEvaluation(buildExtractedReceipt({}, { extraction: null })).status).toBe('processing');
  });

  test.each([null, 0])('a receipt with amount %p is unreadable', (amount) => {
    expect(runEvaluation(buildExtractedReceipt({ amount })).status).toBe('unreadable');
  });

  test('a rejected receipt releases its entry', () => {
    const receipt = buildExtractedReceipt({}, { rejectionReason: 'Edited', matchedTransactionId: sale.id });

    expect(runEvaluation(receipt)).toMatchObject({ status: 'rejected', matchedTransactionId: null });
  });

  test('a receipt that shows no payment state or reference can be verified', () => {
    expect(runEvaluation(buildExtractedReceipt({ paymentState: null, reference: null })).status).toBe(
      'verified',
    );
  });
});

describe('mismatches', () => {
  test.each([
    ['no_matching_entry', { amount: 750_01 }],
    ['payment_failed', { paymentState: 'failed' }],
    ['payment_pending', { paymentState: 'pending' }],
    ['payee_differs', { payeeAccountEnding: '9035' }],
    ['payee_unchecked', { payeeAccountEnding: null }],
    ['date_missing', { date: null }],
    ['amount_uncertain', { confidences: { amount: 0.59 } }],
    ['date_uncertain', { confidences: { date: 0.59 } }],
    ['payee_uncertain', { confidences: { payeeAccountEnding: 0.59 } }],
    ['reference_uncertain', { confidences: { reference: 0.59 } }],
  ] as const)('%s prevents verification and links nothing', (reason, options) => {
    expect(runEvaluation(buildExtractedReceipt(options))).toMatchObject({
      status: 'mismatch',
      reasons: [reason],
      matchedTransactionId: null,
    });
  });

  test('a confidence of 0.6 is enough', () => {
    expect(runEvaluation(buildExtractedReceipt({ confidences: { amount: 0.6 } })).status).toBe('verified');
  });

  test('an uncertain sender or time does not decide', () => {
    const receipt = buildExtractedReceipt({ confidences: { sender: 0.2, time: 0.2 } });

    expect(runEvaluation(receipt).status).toBe('verified');
  });

  test('a confirmed uncertain field no longer prevents verification', () => {
    const receipt = buildExtractedReceipt(
      { confidences: { amount: 0.3 } },
      { corrections: [{ field: 'amount', value: '75000', correctedBy: OWNER.id, correctedAt: NOW }] },
    );

    expect(runEvaluation(receipt).status).toBe('verified');
  });

  test('reasons are ordered with the most serious first', () => {
    const receipt = buildExtractedReceipt({ paymentState: 'failed', payeeAccountEnding: '9035' });

    expect(runEvaluation(receipt, []).reasons).toEqual([
      'payment_failed',
      'payee_differs',
      'no_matching_entry',
    ]);
  });
});

describe('an entry chosen by hand', () => {
  const receipt = buildExtractedReceipt({}, { targetTransactionId: sale.id });

  test('stays a mismatch with a wrong amount, even though another entry fits', () => {
    expect(runEvaluation(receipt, [{ ...sale, amount: 570_00 }, buildCandidateEntry()])).toMatchObject({
      status: 'mismatch',
      reasons: ['amount_differs'],
      matchedTransactionId: sale.id,
    });
  });

  test('is verified at exactly 48 hours', () => {
    expect(runEvaluation(receipt, [{ ...sale, occurredAt: NOW - 48 * HOUR_MS }]).status).toBe('verified');
  });

  test('is out of range just after 48 hours', () => {
    const entry = { ...sale, occurredAt: NOW - 48 * HOUR_MS - 1 };

    expect(runEvaluation(receipt, [entry]).reasons).toEqual(['date_out_of_range']);
  });

  test('must be a bank entry for a screenshot', () => {
    expect(runEvaluation(receipt, [{ ...sale, method: 'cash' }]).reasons).toEqual(['method_differs']);
  });

  test('is not linked when it already has a verified receipt', () => {
    expect(
      runEvaluation(receipt, [{ ...sale, otherReceipts: [{ status: 'verified', reasons: [] }] }]),
    ).toMatchObject({
      reasons: ['entry_already_linked'],
      matchedTransactionId: null,
    });
  });

  test('is replaced by a matching entry once it is voided', () => {
    const replacement = buildCandidateEntry();

    expect(runEvaluation(receipt, [{ ...sale, voided: true }, replacement]).matchedTransactionId).toBe(
      replacement.id,
    );
  });
});

describe('dates', () => {
  const oldSale = buildCandidateEntry({ occurredAt: NOW - 5 * DAY_MS });

  test('an old screenshot is not matched to an old sale automatically', () => {
    const receipt = buildExtractedReceipt({ date: '2027-01-04', reference: null });

    expect(runEvaluation(receipt, [oldSale, sale]).reasons).toEqual([
      'date_out_of_range',
      'no_matching_entry',
    ]);
  });

  test('an old paper bill is matched to an entry of its date', () => {
    const receipt = buildExtractedReceipt({ kind: 'paper', date: '2027-01-04' });

    expect(runEvaluation(receipt, [oldSale, sale]).matchedTransactionId).toBe(oldSale.id);
  });

  test('a date without a time counts as the whole day', () => {
    expect(runEvaluation(buildExtractedReceipt({ date: '2027-01-07', time: null })).status).toBe('verified');
  });

  test.each(['700214482913', '600914482913'])(
    'the RRN %s of another day warns and does not block',
    (reference) => {
      expect(runEvaluation(buildExtractedReceipt({ reference }))).toMatchObject({
        status: 'verified',
        reasons: ['rrn_date_conflict'],
      });
    },
  );

  test.each(['788814482913', '200214482913'])('the number %s is not taken for an RRN', (reference) => {
    expect(runEvaluation(buildExtractedReceipt({ reference })).reasons).toEqual([]);
  });
});

describe('payee', () => {
  test.each([
    ['21', []],
    ['821', []],
    ['5821', ['payee_differs']],
    ['1', ['payee_unchecked']],
  ])('the visible digits %s give %j for the account 4821', (payeeAccountEnding, expectedReasons) => {
    expect(runEvaluation(buildExtractedReceipt({ payeeAccountEnding })).reasons).toEqual(expectedReasons);
  });

  test.each([
    ['TSHERING GENERAL SHOP', []],
    ['Tshering Gene', []],
    ['Tsherin...', []],
    ['Tshering', ['payee_differs']],
    ['Tshering Dorji', ['payee_differs']],
  ])('the name %s gives %j for the holder Tshering General Shop', (payeeName, expectedReasons) => {
    const receipt = buildExtractedReceipt({ payeeAccountEnding: null, payeeName });

    expect(runEvaluation(receipt, [sale], { payeeNames: ['Tshering General Shop'] }).reasons).toEqual(
      expectedReasons,
    );
  });

  test('a matching name does not override wrong digits', () => {
    const receipt = buildExtractedReceipt({ payeeAccountEnding: '9035', payeeName: 'Karma Dorji' });

    expect(runEvaluation(receipt, [sale], { payeeNames: ['Karma Dorji'] }).reasons).toEqual([
      'payee_differs',
    ]);
  });

  test('any payee passes while no account is configured', () => {
    const receipt = buildExtractedReceipt({ payeeAccountEnding: '9035' });

    expect(runEvaluation(receipt, [sale], { payeeAccountEndings: [] }).status).toBe('verified');
  });

  test('a paper bill needs no payee', () => {
    expect(runEvaluation(buildExtractedReceipt({ kind: 'paper', payeeAccountEnding: null })).status).toBe(
      'verified',
    );
  });

  test('a receipt stays verified when its account is removed days later', () => {
    const receipt = buildExtractedReceipt({}, { status: 'verified', matchedTransactionId: sale.id });
    const settings = { payeeAccountEndings: ['1111'], updatedAt: NOW + 3 * DAY_MS };

    expect(runEvaluation(receipt, [sale], settings).status).toBe('verified');
  });
});
