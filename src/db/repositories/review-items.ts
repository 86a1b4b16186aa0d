import { desc, isNull } from 'drizzle-orm';

import { groupReviewItems, type ReviewGroup } from '@/domain/held-records';
import { assertOwner } from '@/domain/permissions';
import type { ReviewItem } from '@/domain/records';

import type { ReadContext, WriteContext } from '../context';
import { definePreparedQuery } from '../prepared-query';
import { saveRecord } from '../save-record';
import { reviewItems } from '../schema';

const getUnresolvedItemsQuery = definePreparedQuery((database) => {
  const { resolvedAt, createdAt, id } = reviewItems;
  return database.select().from(reviewItems).where(isNull(resolvedAt)).orderBy(desc(createdAt), desc(id));
});

export function createReviewItem(
  context: WriteContext,
  fields: Pick<ReviewItem, 'kind' | 'targetId' | 'note' | 'details'>,
): ReviewItem {
  return saveRecord(context, 'reviewItem', {
    ...fields,
    id: context.createId(),
    createdBy: context.actor.id,
    createdAt: context.now,
    resolvedAt: null,
    resolvedBy: null,
  });
}

/** Returns one item for each decision that waits for the owner, newest first. */
export function listUnresolvedReviewItems({ database, actor }: ReadContext): ReviewGroup[] {
  assertOwner(actor);
  return groupReviewItems(getUnresolvedItemsQuery(database).all());
}

export function countUnresolvedReviewItems(context: ReadContext): number {
  return listUnresolvedReviewItems(context).length;
}
