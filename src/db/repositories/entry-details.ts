import { and, asc, eq, isNull } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { isOwner } from '@/domain/permissions';
import type { AuditEntry, Payable, ReviewItem } from '@/domain/records';

import type { ReadContext } from '../context';
import { findRecord } from '../record-store';
import { auditEntries, reviewItems, transactions } from '../schema';
import { type Entry, findEntry, listEntries } from './entries';
import { findLinkedPayable } from './expense-payable';

export interface EntryDetails {
  entry: Entry;
  /** The parts of a split payment, or `entry` alone. */
  parts: Entry[];
  /** The part that holds the items and the discount. */
  firstPart: Entry;
  deviceLabel: string | null;
  /** The payable that `entry` opened or pays. Null for staff. */
  payable: Payable | null;
  /** Oldest first. Empty for staff. */
  auditTrail: AuditEntry[];
  /** Staff get only their own. */
  openReports: ReviewItem[];
}

function listParts(context: ReadContext, entry: Entry): Entry[] {
  if (entry.groupId === null) return [entry];
  const parts = listEntries(context, eq(transactions.groupId, entry.groupId));
  return sortBy(parts, [(part) => Number(part.id !== entry.groupId), 'method']);
}

function listAuditTrail({ database }: ReadContext, id: string): AuditEntry[] {
  return database
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.targetId, id))
    .orderBy(asc(auditEntries.at))
    .all();
}

function listOpenReports({ database, actor }: ReadContext, id: string): ReviewItem[] {
  const { resolvedAt, kind, targetId, createdBy } = reviewItems;
  const isVisible = isOwner(actor) ? undefined : eq(createdBy, actor.id);
  return database
    .select()
    .from(reviewItems)
    .where(and(isNull(resolvedAt), eq(kind, 'mistake_report'), eq(targetId, id), isVisible))
    .orderBy(asc(reviewItems.createdAt))
    .all();
}

/** Returns null for an unknown `id`, and for an entry that the actor may not see. */
export function findEntryDetails(context: ReadContext, id: string): EntryDetails | null {
  const entry = findEntry(context, id);
  if (entry === null) return null;
  const parts = listParts(context, entry);
  return {
    entry,
    parts,
    firstPart: parts[0] ?? entry,
    deviceLabel: findRecord(context.database, 'device', entry.deviceId)?.label ?? null,
    payable: isOwner(context.actor) ? findLinkedPayable(context.database, entry) : null,
    auditTrail: isOwner(context.actor) ? listAuditTrail(context, id) : [],
    openReports: listOpenReports(context, id),
  };
}
