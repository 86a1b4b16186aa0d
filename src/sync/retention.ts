import type { RetentionBatchRecord } from '@/api/generated';
import type { Database } from '@/db/database';
import { deleteRecords, findRecord, storeRecords } from '@/db/record-store';

const EXPIRING_ENTITIES = [
  'transaction',
  'receipt',
  'payable',
  'cashMovement',
  'bankConfirmation',
  'reviewItem',
  'auditEntry',
] as const;

/** Replaces expired records by their carry-forwards, which changes no balance. Returns their image ids. */
export function applyRetentionBatch(
  database: Database,
  { carryForwards, deletedIds }: RetentionBatchRecord,
): string[] {
  const imageIds = deletedIds.receipt.flatMap((id) => findRecord(database, 'receipt', id)?.imageId ?? []);
  for (const entity of EXPIRING_ENTITIES) deleteRecords(database, entity, deletedIds[entity]);
  storeRecords(database, 'carryForward', carryForwards);
  return imageIds;
}
