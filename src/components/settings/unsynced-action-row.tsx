import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { formatDayTime } from '@/components/ui/date-labels';
import { ItemRow } from '@/components/ui/item-row';
import type { UnsyncedAction } from '@/db/repositories/unsynced-actions';
import { useMemberName, useShop } from '@/hooks/use-shop';

import { describePayload } from './describe-payload';

export function UnsyncedActionRow({ action: { payload, actorId } }: { action: UnsyncedAction }): ReactNode {
  const { terms, today } = useShop();
  const caption = compact([useMemberName(actorId), formatDayTime(payload.data.updatedAt, today)]).join(' · ');
  return <ItemRow {...describePayload(payload, terms)} tone="neutral" caption={caption} />;
}
