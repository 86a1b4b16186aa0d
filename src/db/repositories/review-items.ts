import { count, isNull } from 'drizzle-orm';

import { assertOwner } from '@/domain/permissions';
import type { ReviewItem } from '@/domain/records';

import type { ReadContext, WriteContext } from '../context';
import { saveRecord } from '../save-record';
import { reviewItems } from '../schema';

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

export function countUnresolvedReviewItems({ database, actor }: ReadContext): number {
  assertOwner(actor);
  return (
    database.select({ itemCount: count() }).from(reviewItems).where(isNull(reviewItems.resolvedAt)).get()
      ?.itemCount ?? 0
  );
}
