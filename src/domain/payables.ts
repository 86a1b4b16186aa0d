import { v5 as createNameBasedId } from 'uuid';

import { addToDate, type DateRange, type LocalDate } from './dates';
import type { Payable } from './records';

export interface PayableSummary extends Payable {
  /** `amount` less its non-voided payments. Negative when two offline devices together paid too much. */
  remainingAmount: number;
}

export type PayableStatus = 'overdue' | 'dueThisWeek' | 'later' | 'paid' | 'cancelled';

/** "This week" is today and the six days after it, whatever the weekday. */
export function getComingWeek(today: LocalDate): DateRange {
  return { startDate: today, endDate: addToDate(today, 6) };
}

export function isPayableOpen({ cancelled, remainingAmount }: PayableSummary): boolean {
  return !cancelled && remainingAmount > 0;
}

export function getPayableStatus(payable: PayableSummary, today: LocalDate): PayableStatus {
  if (!isPayableOpen(payable)) return payable.cancelled ? 'cancelled' : 'paid';
  if (payable.dueDate < today) return 'overdue';
  return payable.dueDate <= getComingWeek(today).endDate ? 'dueThisWeek' : 'later';
}

/** Every device derives the same id, so marking a payable paid on two offline devices posts one transaction. */
export function deriveSettlementId(payableId: string, reopenCount: number): string {
  return createNameBasedId(`settlement:${reopenCount}`, payableId);
}
