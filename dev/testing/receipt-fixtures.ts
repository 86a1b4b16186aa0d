import { pick } from 'es-toolkit';

import type { ExtractedFields, Extraction } from '@/api/generated';
import { createReceipt, saveExtraction, type StoredImage } from '@/db/repositories/receipts';
import { applyFieldValues } from '@/domain/receipts/fields';
import type { CandidateEntry } from '@/domain/receipts/matching';
import type { Receipt, Transaction } from '@/domain/records';

import { buildReceipt, buildTransaction } from '../factories';
import type { TestSession } from './test-device';
import { NOW, TODAY } from './test-shop';

type TextFieldName = Exclude<keyof ExtractedFields, 'amount'>;

export interface ExtractionOptions
  extends Partial<Record<TextFieldName, string | null>>, Partial<Pick<Extraction, 'kind' | 'paymentState'>> {
  amount?: number | null;
  /** A field that is not listed has 0.99. */
  confidences?: Partial<Record<keyof ExtractedFields, number>>;
}

/** Builds the reading of a successful payment of Nu 750 to the test shop's account at `NOW`. */
export function buildExtraction({
  kind = 'screenshot',
  paymentState = 'success',
  amount = 750_00,
  date = TODAY,
  time = '14:00',
  reference = '700914482913',
  secondaryReference = null,
  sender = 'Karma Wangmo',
  payeeAccountEnding = '4821',
  payeeName = null,
  confidences = {},
}: ExtractionOptions = {}): Extraction {
  const buildField = <Value>(name: keyof ExtractedFields, value: Value | null) =>
    value === null ? null : { value, confidence: confidences[name] ?? 0.99, box: null };
  return {
    kind,
    paymentState,
    fields: {
      amount: buildField('amount', amount),
      date: buildField('date', date),
      time: buildField('time', time),
      reference: buildField('reference', reference),
      secondaryReference: buildField('secondaryReference', secondaryReference),
      sender: buildField('sender', sender),
      payeeAccountEnding: buildField('payeeAccountEnding', payeeAccountEnding),
      payeeName: buildField('payeeName', payeeName),
    },
  };
}

/** Builds a receipt that was scanned at `NOW` and has been read but not evaluated. */
export function buildExtractedReceipt(
  options: ExtractionOptions = {},
  overrides: Partial<Receipt> = {},
): Receipt {
  return applyFieldValues(
    buildReceipt({ extraction: buildExtraction(options), createdAt: NOW, updatedAt: NOW, ...overrides }),
  );
}

/** Builds the sale that the default extraction pays for. */
export function buildBankSale(overrides: Partial<Transaction> = {}): Transaction {
  return buildTransaction({ amount: 750_00, method: 'bank', occurredAt: NOW, updatedAt: NOW, ...overrides });
}

export function buildCandidateEntry(overrides: Partial<CandidateEntry> = {}): CandidateEntry {
  return { ...buildBankSale(), otherReceipts: [], ...overrides };
}

export function buildStoredImage(): StoredImage {
  return pick(buildReceipt(), ['imageId', 'imageHash']);
}

/** Creates a receipt and saves its extraction, as a scan and the image task do. */
export function scanReceipt(
  session: TestSession,
  options: ExtractionOptions = {},
  transactionId?: string,
): Receipt {
  const { id } = session.write(createReceipt, buildStoredImage(), transactionId);
  return session.write(saveExtraction, id, buildExtraction(options));
}
