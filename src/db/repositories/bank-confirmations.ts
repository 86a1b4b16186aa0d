import { isIncomingBankPayment } from '@/domain/bank-payments';
import { assertOwner } from '@/domain/permissions';
import type { BankConfirmation, Transaction } from '@/domain/records';

import type { ReadContext, WriteContext } from '../context';
import { findRecord } from '../record-store';
import { saveRecord } from '../save-record';
import { addAuditEntry } from './audit-entries';
import { findEntry } from './entries';

export interface BankStatus {
  confirmation: BankConfirmation | null;
}

/** Returns null unless the entry is incoming bank money that the actor may see. */
export function findBankStatus(context: ReadContext, transactionId: string): BankStatus | null {
  const entry = findEntry(context, transactionId);
  if (entry === null || !isIncomingBankPayment(entry)) return null;
  return {
    confirmation: entry.isBankConfirmed ? findRecord(context.database, 'bankConfirmation', entry.id) : null,
  };
}

/** Records the owner's tick or its removal. A removal keeps `creditKey`, so no import repeats that match. */
export function setManualConfirmation(
  context: WriteContext,
  transactionId: string,
  confirmed: boolean,
): void {
  assertOwner(context.actor);
  saveRecord(context, 'bankConfirmation', {
    id: transactionId,
    confirmed,
    source: 'manual',
    creditKey: confirmed
      ? null
      : (findRecord(context.database, 'bankConfirmation', transactionId)?.creditKey ?? null),
    creditDate: null,
    confirmedBy: context.actor.id,
  });
  addAuditEntry(context, confirmed ? 'bank.confirmed' : 'bank.unconfirmed', transactionId);
}

/** A confirmation applies to one amount and method, so an edit of either removes it. */
export function invalidateConfirmation(
  context: WriteContext,
  previous: Transaction,
  edited: Transaction,
): void {
  const isOtherPayment = edited.amount !== previous.amount || edited.method !== previous.method;
  if (isOtherPayment && findRecord(context.database, 'bankConfirmation', edited.id)?.confirmed)
    setManualConfirmation(context, edited.id, false);
}
