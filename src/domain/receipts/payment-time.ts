import { clamp } from 'es-toolkit';

import { countDaysBetween, DAY_MS, getPeriodRange, HOUR_MS, toTimestamp } from '../dates';
import type { Receipt } from '../records';
import { getField } from './fields';

export const MATCH_WINDOW_MS = 48 * HOUR_MS;

/** An RRN starts with the year's last digit and the day of the year. */
const RRN_PATTERN = /^(\d)(\d{3})\d{8}$/;
const MAX_DAY_OF_YEAR = 366;

/**
 * Returns the closed interval in which the payment was made: the printed time, the whole printed day when the
 * time is missing or uncertain, or the scan time when no date is printed.
 */
export function getPaymentInterval(receipt: Receipt): { start: number; end: number } {
  const date = getField(receipt, 'date').value;
  if (date === null) return { start: receipt.createdAt, end: receipt.createdAt };
  const time = getField(receipt, 'time');
  if (time.value === null || time.isUncertain)
    return { start: toTimestamp(date), end: toTimestamp(date) + DAY_MS - 1 };
  return { start: toTimestamp(date, time.value), end: toTimestamp(date, time.value) };
}

/** Returns the instant of the payment interval that is nearest to `referenceTime`. */
export function estimatePaymentTime(receipt: Receipt, referenceTime = receipt.createdAt): number {
  const { start, end } = getPaymentInterval(receipt);
  return clamp(referenceTime, start, end);
}

export function isWithinMatchWindow(receipt: Receipt, timestamp: number): boolean {
  return Math.abs(timestamp - estimatePaymentTime(receipt, timestamp)) <= MATCH_WINDOW_MS;
}

/** Other 12-digit numbers exist, so only one that encodes a valid day of this or the last year counts. */
export function hasRrnDateConflict(receipt: Receipt): boolean {
  const date = getField(receipt, 'date').value;
  const match = RRN_PATTERN.exec(getField(receipt, 'reference').value ?? '');
  if (receipt.kind === 'paper' || date === null || match === null) return false;

  const yearsBeforeDate = (Number(date.slice(0, 4)) - Number(match[1])) % 10;
  const dayOfYear = Number(match[2]);
  if (yearsBeforeDate > 1 || dayOfYear < 1 || dayOfYear > MAX_DAY_OF_YEAR) return false;
  const printedDayOfYear = countDaysBetween(getPeriodRange(date, 'year').startDate, date) + 1;
  return yearsBeforeDate !== 0 || dayOfYear !== printedDayOfYear;
}
