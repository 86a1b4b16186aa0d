import { groupBy, sortBy, uniq } from 'es-toolkit';

import { type BankCredit, describeCredit, normalizeText } from './credits';
import { type BankPayment, type CreditPair, getDelayDays } from './pairs';

/** Banks reuse journal numbers, so a reference identifies a payment only this near to it. */
export const MAX_REFERENCE_DISTANCE_DAYS = 31;
/** A shorter number could be a year or an account ending. */
const MIN_REFERENCE_LENGTH = 5;
/** A reference such as "FT-2027/001" is several words of a narration. */
const MAX_REFERENCE_WORD_COUNT = 3;
/** The retrieval reference number, which both banks of a transfer print. */
const RRN_PATTERN = /(?:^|\D)\d{12}(?!\d)/;

/** A spreadsheet drops them from the bank's side. */
function trimLeadingZeros(text: string): string {
  return text.startsWith('0') ? text.replace(/^0+/, '') : text;
}

/** Returns every normalized part of `text` that could be a reference. */
function extractReferences(text: string): string[] {
  const words = text.toUpperCase().match(/[A-Z\d]+/g) ?? [];
  const parts: string[] = text.match(/\d+/g) ?? [];
  for (let start = 0; start < words.length; start += 1) {
    let part = '';
    for (const word of words.slice(start, start + MAX_REFERENCE_WORD_COUNT)) {
      part += word;
      parts.push(part);
    }
  }
  return parts.map(trimLeadingZeros);
}

/** Pairs each credit with the payments whose reference it quotes, whatever their amount, nearest date first. */
export function listReferencePairs(credits: BankCredit[], payments: BankPayment[]): CreditPair[] {
  const references = payments
    .flatMap((payment) =>
      payment.references.map((text) => ({ payment, text: trimLeadingZeros(normalizeText(text)) })),
    )
    .filter(({ text }) => text.length >= MIN_REFERENCE_LENGTH && /\d/.test(text));
  if (references.length === 0) return [];
  const referencesByText = new Map(Object.entries(groupBy(references, ({ text }) => text)));
  const pairs = credits.flatMap((credit) =>
    uniq(extractReferences(describeCredit(credit)).filter((text) => referencesByText.has(text)))
      .flatMap((text) => referencesByText.get(text) ?? [])
      .map(({ payment }) => ({ credit, payment, distanceDays: Math.abs(getDelayDays({ credit, payment })) }))
      .filter((pair) => pair.distanceDays <= MAX_REFERENCE_DISTANCE_DAYS),
  );
  return sortBy(pairs, ['distanceDays']);
}

/** For a pair that did not match by reference, this means that they are two different transfers. */
export function hasRrnOnBothSides({ credit, payment }: CreditPair): boolean {
  return (
    payment.references.some((text) => RRN_PATTERN.test(text)) && RRN_PATTERN.test(describeCredit(credit))
  );
}
