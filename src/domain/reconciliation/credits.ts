import type { StatementCredit } from '@/api/generated';

/** With its date, amount and occurrence, a key stays within the 300 characters that the server stores. */
const MAX_KEY_TEXT_LENGTH = 260;

export interface BankCredit extends StatementCredit {
  /** The same in every statement that contains this row. */
  key: string;
  /** The reference and description, without the case and punctuation in which downloads differ. */
  normalizedText: string;
}

export function normalizeText(text: string): string {
  return text.toUpperCase().replace(/[^A-Z\d]/g, '');
}

/** Identical rows are numbered, so that two equal payments stay two. */
export function identifyCredits(credits: StatementCredit[]): BankCredit[] {
  const occurrenceCounts = new Map<string, number>();
  return credits.map((credit) => {
    const normalizedText = normalizeText(credit.reference + credit.description);
    const fingerprint = `${credit.date}|${credit.amount}|${normalizedText.slice(0, MAX_KEY_TEXT_LENGTH)}`;
    const occurrence = (occurrenceCounts.get(fingerprint) ?? 0) + 1;
    occurrenceCounts.set(fingerprint, occurrence);
    return { ...credit, normalizedText, key: `${fingerprint}|${occurrence}` };
  });
}

export function describeCredit({ description, reference }: StatementCredit): string {
  return [description, reference].filter(Boolean).join(' · ');
}
