import { uniq } from 'es-toolkit';

import { CHHERTUM_PER_NGULTRUM } from './money';

const BANKNOTE_AMOUNTS = [50_00, 100_00, 500_00, 1_000_00];

/** Returns the round amounts above `cashDue` that a customer is likely to hand over, smallest first. */
export function suggestTenderedAmounts(cashDue: number): number[] {
  return uniq(BANKNOTE_AMOUNTS.map((banknote) => (Math.floor(cashDue / banknote) + 1) * banknote));
}

/** Rounds to whole ngultrum, since chhertum coins are not in use. */
export function computePercentDiscount(subtotal: number, percent: number): number {
  return Math.round((subtotal * percent) / (100 * CHHERTUM_PER_NGULTRUM)) * CHHERTUM_PER_NGULTRUM;
}
