import { CHHERTUM_PER_NGULTRUM } from '@/domain/money';

/** Each of these, and its half for the middle grid line, has at most two significant digits. */
const ROUND_MANTISSAS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8];
const MIN_AXIS_AMOUNT = 10 * CHHERTUM_PER_NGULTRUM;

/** Returns the smallest round amount that is not below `amount`. */
export function computeAxisMaximum(amount: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(amount, MIN_AXIS_AMOUNT)));
  return Math.round(magnitude * (ROUND_MANTISSAS.find((mantissa) => mantissa * magnitude >= amount) ?? 10));
}

/** Formats a round amount in ngultrum: "500", "1.5k" or "2M". */
export function formatAxisAmount(amount: number): string {
  const ngultrum = amount / CHHERTUM_PER_NGULTRUM;
  if (ngultrum >= 1_000_000) return `${ngultrum / 1_000_000}M`;
  return ngultrum >= 1000 ? `${ngultrum / 1000}k` : String(ngultrum);
}
