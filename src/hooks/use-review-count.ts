import { countUnresolvedReviewItems } from '@/db/repositories/review-items';
import { isOwner } from '@/domain/permissions';

import { useLocalQuery } from './use-local-query';

/** Returns the number of items that wait for the owner's decision, and 0 for staff. */
export function useReviewCount(): number {
  const query = useLocalQuery(['reviewCount'], (context) =>
    isOwner(context.actor) ? countUnresolvedReviewItems(context) : 0,
  );
  return query.data ?? 0;
}
