import { and, desc, eq, gte, inArray, isNull } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { type LocalDate, moveToDate, toTimestamp } from '@/domain/dates';
import { getCashEffect } from '@/domain/effects';
import { assertValidAmount } from '@/domain/money';
import { assertOwner } from '@/domain/permissions';
import { type CashMovement, TRANSACTION_KINDS } from '@/domain/records';
import { assertNotBlank } from '@/domain/validation';

import { sumOrZero } from '../aggregates';
import type { ReadContext, WriteContext } from '../context';
import type { Database } from '../database';
import { isAfterCursor, PAGE_SIZE, type PageCursor, type ResultPage, toResultPage } from '../paging';
import { getRecord } from '../record-store';
import { saveRecord } from '../save-record';
import { carryForwards, cashMovements, dailyTotals } from '../schema';
import { addAuditEntry } from './audit-entries';
import { getCashOnHand } from './balances';
import { getShop } from './shop';

export const TRANSFER_KINDS = ['cash_in', 'cash_out', 'bank_deposit'] as const;
export type TransferKind = (typeof TRANSFER_KINDS)[number];

const FLOW_NAMES = [
  'sale',
  'repayment',
  'cash_in',
  'expense',
  'supplier_payment',
  'cash_out',
  'bank_deposit',
  'count_difference',
] as const;

export interface CashLine {
  name: (typeof FLOW_NAMES)[number] | 'carryForward';
  /** The signed effect on cash. */
  amount: number;
}

/** `startingCash` plus the `lines` equals `cashOnHand`. */
export interface CashBreakdown {
  startDate: LocalDate | null;
  startingCash: number;
  lines: CashLine[];
  cashOnHand: number;
}

export interface NewCashTransfer {
  kind: TransferKind;
  /** Positive for every kind. */
  amount: number;
  note: string | null;
  /** Null stands for now. */
  date: LocalDate | null;
}

function listCashFlows(database: Database, startDate: LocalDate | null): CashLine[] {
  // Without the list of kinds, SQLite would scan all dates of `daily_totals_by_kind`.
  const isCashTotal = and(inArray(dailyTotals.kind, TRANSACTION_KINDS), eq(dailyTotals.method, 'cash'));
  const entryTotals = database
    .select({ kind: dailyTotals.kind, amount: sumOrZero(dailyTotals.amount) })
    .from(dailyTotals)
    .where(and(isCashTotal, startDate ? gte(dailyTotals.date, startDate) : undefined))
    .groupBy(dailyTotals.kind)
    .all()
    .map((total) => ({ ...total, amount: getCashEffect({ ...total, method: 'cash' }) }));
  const { kind, amount, voided, occurredAt } = cashMovements;
  const movementTotals = database
    .select({ kind, amount: sumOrZero(amount) })
    .from(cashMovements)
    .where(and(eq(voided, false), startDate ? gte(occurredAt, toTimestamp(startDate)) : undefined))
    .groupBy(kind)
    .all();
  const totals = [...entryTotals, ...movementTotals];
  return FLOW_NAMES.map((name) => ({
    name,
    amount: totals.find((total) => total.kind === name)?.amount ?? 0,
  }));
}

function getCarryForwardLine(database: Database): CashLine {
  const total = database
    .select({ amount: sumOrZero(carryForwards.amount) })
    .from(carryForwards)
    .where(and(isNull(carryForwards.subjectId), eq(carryForwards.subject, 'cash')))
    .get();
  return { name: 'carryForward', amount: total?.amount ?? 0 };
}

/** Explains cash on hand from the start of `startDate`, or from the opening cash when that is null. */
export function getCashBreakdown(
  { database, actor }: ReadContext,
  startDate: LocalDate | null,
): CashBreakdown {
  assertOwner(actor);
  const cashOnHand = getCashOnHand(database);
  const flows = listCashFlows(database, startDate);
  const lines = (startDate ? flows : [getCarryForwardLine(database), ...flows]).filter(
    (line) => line.amount !== 0,
  );
  const startingCash = startDate
    ? cashOnHand - sumBy(lines, (line) => line.amount)
    : getShop(database).business.openingCash;
  return { startDate, startingCash, lines, cashOnHand };
}

export function listCashMovements(
  { database, actor }: ReadContext,
  cursor: PageCursor | null,
): ResultPage<CashMovement> {
  assertOwner(actor);
  const { occurredAt, id } = cashMovements;
  const movements = database
    .select()
    .from(cashMovements)
    .where(isAfterCursor([occurredAt, id], cursor))
    .orderBy(desc(occurredAt), desc(id))
    .limit(PAGE_SIZE)
    .all();
  return toResultPage(movements, (movement) => movement.occurredAt);
}

export function getTransferEffect({ kind, amount }: Pick<NewCashTransfer, 'kind' | 'amount'>): number {
  return kind === 'cash_in' ? amount : -amount;
}

export function createCashTransfer(context: WriteContext, transfer: NewCashTransfer): CashMovement {
  assertOwner(context.actor);
  assertValidAmount(transfer.amount);
  const { kind, note, date } = transfer;
  const fields = {
    kind,
    amount: getTransferEffect(transfer),
    occurredAt: date ? moveToDate(context.now, date) : context.now,
  };
  const movement = saveNewMovement(context, { ...fields, id: context.createId(), note, countedAmount: null });
  addAuditEntry(context, 'cash.moved', movement.id, fields);
  return movement;
}

export function saveNewMovement(
  context: WriteContext,
  fields: Pick<CashMovement, 'id' | 'kind' | 'amount' | 'countedAmount' | 'note' | 'occurredAt'>,
): CashMovement {
  const { actor, deviceId } = context;
  return saveRecord(context, 'cashMovement', {
    ...fields,
    createdBy: actor.id,
    deviceId,
    voided: false,
    voidReason: null,
  });
}

export function voidCashMovement(
  context: WriteContext,
  { id, reason }: { id: string; reason: string },
): void {
  assertOwner(context.actor);
  const movement = getRecord(context.database, 'cashMovement', id);
  if (movement.voided) throw new Error(`cash movement ${id} is already voided`);
  assertNotBlank('reason', reason);
  saveRecord(context, 'cashMovement', { ...movement, voided: true, voidReason: reason });
  addAuditEntry(context, 'cash.voided', id, { reason });
}
