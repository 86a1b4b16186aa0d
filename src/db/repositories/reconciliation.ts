import { and, eq, max } from 'drizzle-orm';
import { v5 as createNameBasedId } from 'uuid';

import { moveToDate } from '@/domain/dates';
import { MAX_LENGTH } from '@/domain/limits';
import { assertOwner } from '@/domain/permissions';
import type { BankCredit } from '@/domain/reconciliation/credits';
import { matchCredits } from '@/domain/reconciliation/matching';
import type { Statement } from '@/domain/reconciliation/pairs';
import { buildReconciliation, type Reconciliation } from '@/domain/reconciliation/result';
import type { Transaction } from '@/domain/records';

import type { ReadContext, WriteContext } from '../context';
import { findRecord } from '../record-store';
import { saveRecords } from '../save-record';
import { auditEntries } from '../schema';
import { addAuditEntry } from './audit-entries';
import { type BankEntry, listBankEntries } from './bank-entries';
import { getShop } from './shop';
import { createTransaction } from './transactions';

interface CreditLink {
  credit: BankCredit;
  payment: Pick<Transaction, 'id'>;
}

export interface CreditRecording {
  credit: BankCredit;
  /** Makes the entry this customer's repayment instead of a sale. */
  customerId?: string;
}

export function linkCredits(context: WriteContext, links: CreditLink[]): void {
  assertOwner(context.actor);
  saveRecords(
    context,
    'bankConfirmation',
    links.map(({ credit, payment }) => ({
      id: payment.id,
      confirmed: true,
      source: 'statement',
      creditKey: credit.key,
      creditDate: credit.date,
      confirmedBy: context.actor.id,
    })),
  );
}

/** Confirms each entry that `statement` newly matches. */
export function importStatement(context: WriteContext, statement: Statement): void {
  const matches = matchCredits(statement, listBankEntries(context, statement.period));
  linkCredits(context, matches);
  addAuditEntry(context, 'bank.statement_checked', getShop(context.database).business.id, {
    ...statement.period,
    creditCount: statement.credits.length,
    newMatchCount: matches.length,
  });
}

export function getReconciliation(context: ReadContext, statement: Statement): Reconciliation<BankEntry> {
  return buildReconciliation(statement, listBankEntries(context, statement.period));
}

export function findLastImportTime({ database, actor }: ReadContext): number | null {
  assertOwner(actor);
  const { targetId, action, at } = auditEntries;
  const isImport = and(eq(targetId, getShop(database).business.id), eq(action, 'bank.statement_checked'));
  return (
    database
      .select({ at: max(at) })
      .from(auditEntries)
      .where(isImport)
      .get()?.at ?? null
  );
}

/** Two devices that record the same credit derive one id. The id of a voided or changed entry is skipped. */
function deriveEntryId({ database }: WriteContext, credit: BankCredit, namespace: string): string {
  let id = createNameBasedId(credit.key, namespace);
  while (findRecord(database, 'transaction', id)) id = createNameBasedId(credit.key, id);
  return id;
}

/** Adds a confirmed entry for `credit`, on the day that the bank received it. */
export function recordCredit(context: WriteContext, { credit, customerId }: CreditRecording): Transaction {
  assertOwner(context.actor);
  const { business } = getShop(context.database);
  const payment = createTransaction(context, {
    id: deriveEntryId(context, credit, business.id),
    kind: customerId ? 'repayment' : 'sale',
    method: 'bank',
    amount: credit.amount,
    customerId,
    reference: credit.reference.slice(0, MAX_LENGTH.reference) || null,
    note: credit.description || null,
    occurredAt: Math.min(context.now, moveToDate(context.now, credit.date)),
  });
  linkCredits(context, [{ credit, payment }]);
  return payment;
}
