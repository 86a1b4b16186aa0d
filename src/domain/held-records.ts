/** Records that the server holds, instead of applying them, because a revoked device sent them. */
import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import { type RecordByEntity, type ReviewItem, WRITABLE_ENTITIES, type WritableEntity } from './records';

export type HeldRecord = { actorId: string; deviceId: string } & {
  [E in WritableEntity]: { entity: E; data: RecordByEntity[E] };
}[WritableEntity];

/** A review item with the others that the same decision resolves. */
export interface ReviewGroup extends ReviewItem {
  relatedItems: ReviewItem[];
}

/** The server validates `data` against `entity` before it holds a record. */
function isHeldRecord(details: ReviewItem['details']): details is HeldRecord {
  return WRITABLE_ENTITIES.some((entity) => entity === details.entity);
}

export function parseHeldRecord({ kind, details }: ReviewItem): HeldRecord | null {
  return kind === 'revoked_device_record' && isHeldRecord(details) ? details : null;
}

/** Returns the latest held version of each record, in the order in which they can be pushed. */
export function listLatestHeldRecords(items: ReviewItem[]): HeldRecord[] {
  const heldRecords = sortBy(
    items.flatMap((item) => parseHeldRecord(item) ?? []),
    [({ entity }) => WRITABLE_ENTITIES.indexOf(entity), ({ data }) => -data.updatedAt],
  );
  return uniqBy(heldRecords, ({ entity, data }) => `${entity}:${data.id}`);
}

/** Returns the id of the record without which this one makes no sense. */
function getParentId({ entity, data }: HeldRecord): string | null {
  if (entity === 'auditEntry') return data.targetId;
  if (entity === 'payable') return data.expenseTransactionId;
  return entity === 'transaction' && data.groupId !== data.id ? data.groupId : null;
}

/** Returns the ids of the records that the server needs before it stores this one. */
export function listDependencyIds({ entity, data }: HeldRecord): string[] {
  if (entity === 'transaction') return [data.customerId, data.payableId].filter((id) => id !== null);
  return [];
}

/** Groups the held versions of a record with its audit entries, its payable and its other payment parts. */
export function groupReviewItems(items: ReviewItem[]): ReviewGroup[] {
  const parentIds = new Map(listLatestHeldRecords(items).map((held) => [held.data.id, getParentId(held)]));
  const getParentOrSelf = (id: string): string => parentIds.get(id) ?? id;
  // Two steps lead from an audit entry through a payment part or payable to the main record.
  const groups = groupBy(items, (item) =>
    parseHeldRecord(item) ? getParentOrSelf(getParentOrSelf(item.targetId)) : item.id,
  );
  return Object.values(groups).flatMap((group) => {
    const [mainItem, ...relatedItems] = sortBy(group, [
      (item) => (parentIds.get(item.targetId) ? 1 : 0),
      (item) => -(parseHeldRecord(item)?.data.updatedAt ?? 0),
    ]);
    return mainItem ? { ...mainItem, relatedItems } : [];
  });
}
