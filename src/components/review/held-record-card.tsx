import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReceiptImage } from '@/components/receipts/receipt-image';
import { describePayload } from '@/components/settings/describe-payload';
import { ItemRow } from '@/components/ui/item-row';
import { SPACING } from '@/constants/theme';
import type { Database } from '@/db/database';
import { findRecord } from '@/db/record-store';
import { acceptHeldRecord, isSuperseded, resolveReviewItem } from '@/db/repositories/review-decisions';
import { type HeldRecord, listLatestHeldRecords, type ReviewGroup } from '@/domain/held-records';
import { requestConfirmation } from '@/feedback/prompts';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useMemberName, useShop } from '@/hooks/use-shop';

import { describeHeldRecord } from './describe-held-record';
import { type ItemCardProps, ReviewCard } from './review-card';
import { useDecision } from './use-decision';

interface HeldRow {
  held: HeldRecord;
  caption: string;
  deviceLabel: string | undefined;
  isSuperseded: boolean;
}

function listHeldRows(database: Database, item: ReviewGroup): HeldRow[] {
  return listLatestHeldRecords([item, ...item.relatedItems]).map((held) => ({
    held,
    caption: describeHeldRecord(database, held),
    deviceLabel: findRecord(database, 'device', held.deviceId)?.label,
    isSuperseded: isSuperseded(database, held),
  }));
}

function HeldRecordRow({ held, caption }: HeldRow): ReactNode {
  const { terms } = useShop();
  return (
    <>
      <ItemRow {...describePayload(held, terms)} tone="neutral" caption={caption} />
      {held.entity === 'receipt' && (
        <View style={styles.image}>
          <ReceiptImage receipt={held.data} />
        </View>
      )}
    </>
  );
}

export function HeldRecordCard({ item }: ItemCardProps): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const rows = useLocalQuery(['heldRows', item], ({ database }) => listHeldRows(database, item)).data ?? [];
  const member = useMemberName(rows[0]?.held.actorId ?? null) ?? t('unknownMember');
  const acceptRecord = useDecision((context) => acceptHeldRecord(context, item));
  const discardRecord = useDecision((context) => resolveReviewItem(context, item, 'declined'));
  const isOutdated = rows.length > 0 && rows.every((row) => row.isSuperseded);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('held.discardTitle'),
      message: t('held.discardMessage'),
      confirmLabel: t('held.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardRecord();
  }

  const device = rows[0]?.deviceLabel ?? t('common:unnamedDevice');
  const buttons = compact([
    { label: t('held.discard'), onPress: confirmDiscard },
    !isOutdated && { label: t('held.accept'), onPress: acceptRecord },
  ]);
  return (
    <ReviewCard
      item={item}
      message={t(isOutdated ? 'held.outdated' : 'held.message', { member, device })}
      buttons={buttons}
    >
      {rows.map((row) => (
        <HeldRecordRow key={`${row.held.entity}:${row.held.data.id}`} {...row} />
      ))}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({ image: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
