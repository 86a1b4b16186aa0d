import { groupBy, range } from 'es-toolkit';

import type { BankCredit } from './credits';
import {
  type BankPayment,
  type CreditPair,
  indexByAmountAndDate,
  listUnlinkedCredits,
  listUnlinkedPayments,
  MAX_CREDIT_DELAY_DAYS,
  type Statement,
} from './pairs';
import { hasRrnOnBothSides, listReferencePairs } from './references';

const ALLOWED_DELAYS = range(MAX_CREDIT_DELAY_DAYS + 1);

/** Keeps each pair whose credit and payment no earlier kept pair has. */
function selectOneToOne(pairs: CreditPair[]): CreditPair[] {
  const selected = new Set<BankCredit | BankPayment>();
  return pairs.filter(({ credit, payment }) => {
    if (selected.has(credit) || selected.has(payment)) return false;
    selected.add(credit).add(payment);
    return true;
  });
}

function excludePaired<Item extends BankCredit | BankPayment>(items: Item[], pairs: CreditPair[]): Item[] {
  const paired = new Set(pairs.flatMap(({ credit, payment }) => [credit, payment]));
  return items.filter((item) => !paired.has(item));
}

/** An unlinked payment keeps the key of a credit only when the owner removed that confirmation. */
function isRejectedByOwner({ credit, payment }: CreditPair): boolean {
  return payment.confirmation?.creditKey === credit.key;
}

/** Pairs by the shortest delay, then drops each pair that a credit or payment left over fits as well. */
function matchByAmountAndDate({ period, credits }: Statement, payments: BankPayment[]): CreditPair[] {
  const findPayments = indexByAmountAndDate(payments);
  const listCandidates = (credit: BankCredit, delayDays: number): CreditPair[] =>
    findPayments(credit, delayDays)
      .map((payment) => ({ credit, payment }))
      .filter((pair) => !hasRrnOnBothSides(pair) && !isRejectedByOwner(pair));
  const candidates = ALLOWED_DELAYS.flatMap((delayDays) =>
    credits.flatMap((credit) => listCandidates(credit, delayDays)),
  );
  const pairs = selectOneToOne(candidates);

  const unpaired = new Set(excludePaired([...credits, ...payments], pairs));
  const alternatives = candidates.filter(
    ({ credit, payment }) => unpaired.has(credit) || unpaired.has(payment),
  );
  const alternativesByCredit = groupBy(alternatives, ({ credit }) => credit.key);
  const alternativesByPayment = groupBy(alternatives, ({ payment }) => payment.id);

  // A payment from before the period most likely has its credit on the previous statement.
  const isInPeriod = (payment: BankPayment): boolean => payment.date >= period.startDate;
  const hasOtherPayment = ({ credit, payment }: CreditPair): boolean =>
    (alternativesByCredit[credit.key] ?? []).some(
      (other) => isInPeriod(other.payment) || !isInPeriod(payment),
    );
  const hasOtherCredit = ({ credit, payment }: CreditPair): boolean =>
    (alternativesByPayment[payment.id] ?? []).some(
      (other) => other.credit.date === credit.date && other.credit.normalizedText !== credit.normalizedText,
    );
  return pairs.filter((pair) => !hasOtherPayment(pair) && !hasOtherCredit(pair));
}

/** Returns the new one-to-one matches. A credit or payment that an earlier import linked is not matched again. */
export function matchCredits(statement: Statement, payments: BankPayment[]): CreditPair[] {
  const unlinkedCredits = new Set(listUnlinkedCredits(statement.credits, payments));
  const unlinkedPayments = listUnlinkedPayments(payments);
  const referencePairs = listReferencePairs(statement.credits, unlinkedPayments);
  const referenceMatches = selectOneToOne(
    referencePairs
      .filter(({ credit, payment }) => unlinkedCredits.has(credit) && credit.amount === payment.amount)
      .filter((pair) => !isRejectedByOwner(pair)),
  );

  // A reference that the bank has with another amount, or for another entry, marks an edited or reused receipt.
  // Neither side of such a pair may be matched by its amount alone.
  const unmatchedPayments = new Set(excludePaired(unlinkedPayments, referenceMatches));
  const conflictingPairs = referencePairs.filter(({ payment }) => unmatchedPayments.has(payment));
  const excludedPairs = [...referenceMatches, ...conflictingPairs];
  const amountMatches = matchByAmountAndDate(
    { ...statement, credits: excludePaired([...unlinkedCredits], excludedPairs) },
    excludePaired(unlinkedPayments, excludedPairs),
  );
  return [...referenceMatches, ...amountMatches];
}
