import { desc, eq, getTableColumns, sql } from 'drizzle-orm';

import { assertOwner } from '@/domain/permissions';
import type { AuditEntry } from '@/domain/records';

import type { ReadContext } from '../context';
import { isAfterCursor, PAGE_SIZE, type PageCursor, type ResultPage, toResultPage } from '../paging';
import {
  auditEntries,
  cashMovements,
  customers,
  devices,
  payables,
  receipts,
  staffMembers,
  transactions,
} from '../schema';

export type TargetEntity =
  'transaction' | 'receipt' | 'customer' | 'payable' | 'cashMovement' | 'staffMember' | 'device';

/** The `target` fields are null when the target is of another entity, or when retention has deleted it. */
export interface Activity extends AuditEntry {
  targetEntity: TargetEntity | null;
  targetName: string | null;
  targetAmount: number | null;
}

export function listActivities(
  { database, actor }: ReadContext,
  cursor: PageCursor | null,
): ResultPage<Activity> {
  assertOwner(actor);
  const { at, id, targetId } = auditEntries;
  const activities = database
    .select({
      ...getTableColumns(auditEntries),
      targetEntity: sql<TargetEntity | null>`case ${targetId}
        when ${transactions.id} then 'transaction' when ${receipts.id} then 'receipt'
        when ${customers.id} then 'customer' when ${payables.id} then 'payable'
        when ${cashMovements.id} then 'cashMovement' when ${staffMembers.id} then 'staffMember'
        when ${devices.id} then 'device'
      end`,
      targetName: sql<string | null>`coalesce(
        nullif(${transactions.category}, ''), ${receipts.extractedSender}, ${customers.name},
        ${payables.supplierName}, ${staffMembers.name}, ${devices.label}
      )`,
      targetAmount: sql<number | null>`coalesce(
        ${transactions.amount}, ${receipts.extractedAmount}, ${payables.amount},
        ${cashMovements.countedAmount}, ${cashMovements.amount}
      )`,
    })
    .from(auditEntries)
    .leftJoin(transactions, eq(transactions.id, targetId))
    .leftJoin(receipts, eq(receipts.id, targetId))
    .leftJoin(customers, eq(customers.id, targetId))
    .leftJoin(payables, eq(payables.id, targetId))
    .leftJoin(cashMovements, eq(cashMovements.id, targetId))
    .leftJoin(staffMembers, eq(staffMembers.id, targetId))
    .leftJoin(devices, eq(devices.id, targetId))
    .where(isAfterCursor([at, id], cursor))
    .orderBy(desc(at), desc(id))
    .limit(PAGE_SIZE)
    .all();
  return toResultPage(activities, (activity) => activity.at);
}
