/** The review items whose target is a transaction. */
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerPickerSheet } from '@/components/customers/customer-picker-sheet';
import { EntryRow } from '@/components/transactions/entry-row';
import { type Entry, findEntry } from '@/db/repositories/entries';
import {
  applyRepeatedTillSale,
  assignTillCustomer,
  resolveReviewItem,
} from '@/db/repositories/review-decisions';
import { formatTime } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import type { ReviewItem } from '@/domain/records';
import { parseCreditLimitDetails, parseRepeatedTillSale } from '@/domain/review-details';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useMemberName, useShop } from '@/hooks/use-shop';

import { type ItemCardProps, MissingTargetRow, ReviewCard } from './review-card';
import { useDecision } from './use-decision';

function useTargetEntry({ targetId }: ReviewItem): Entry | null | undefined {
  return useLocalQuery(['reviewedEntry', targetId], (context) => findEntry(context, targetId)).data;
}

function TargetEntryRow({ entry }: { entry: Entry | null | undefined }): ReactNode {
  if (entry === null) return <MissingTargetRow />;
  return entry && <EntryRow entry={entry} showsDate />;
}

export function CreditLimitCard({ item }: ItemCardProps): ReactNode {
  const { t } = useTranslation('review');
  const entry = useTargetEntry(item);
  const details = parseCreditLimitDetails(item);
  const allowSale = useDecision((context) => resolveReviewItem(context, item, 'accepted'));
  const message = details
    ? t('creditLimit.message', { limit: formatAmount(details.limit), balance: formatAmount(details.balance) })
    : t('creditLimit.plainMessage');
  const buttons = compact([
    entry?.customerId && {
      label: t('creditLimit.openLedger'),
      onPress: () => router.push(`/customers/${entry.customerId}`),
    },
    { label: t(entry?.voided ? 'markDone' : 'creditLimit.allow'), onPress: allowSale },
  ]);
  return (
    <ReviewCard item={item} message={message} buttons={buttons}>
      <TargetEntryRow entry={entry} />
    </ReviewCard>
  );
}

export function MistakeReportCard({ item }: ItemCardProps): ReactNode {
  const { t } = useTranslation('review');
  const entry = useTargetEntry(item);
  const member = useMemberName(item.createdBy) ?? t('unknownMember');
  const markDone = useDecision((context) => resolveReviewItem(context, item, 'done'));
  const buttons = compact([
    entry && { label: t('mistake.openEntry'), onPress: () => router.push(`/transactions/${entry.id}`) },
    { label: t('markDone'), onPress: markDone },
  ]);
  return (
    <ReviewCard item={item} message={t('mistake.message', { member, note: item.note })} buttons={buttons}>
      <TargetEntryRow entry={entry} />
    </ReviewCard>
  );
}

export function TillConflictCard({ item }: ItemCardProps): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const entry = useTargetEntry(item);
  const repeatedSale = parseRepeatedTillSale(item);
  const keepFirst = useDecision((context) => resolveReviewItem(context, item, 'declined'));
  const applySecond = useDecision((context) => applyRepeatedTillSale(context, item));
  const message = repeatedSale
    ? t('tillConflict.message', {
        amount: formatAmount(repeatedSale.amount),
        method: t(`common:methods.${repeatedSale.method}`).toLowerCase(),
        time: formatTime(repeatedSale.occurredAt),
      })
    : t('tillConflict.plainMessage');
  const buttons = compact([
    repeatedSale && entry?.voided === false && { label: t('tillConflict.useSecond'), onPress: applySecond },
    { label: t('tillConflict.keepFirst'), onPress: keepFirst },
  ]);
  return (
    <ReviewCard item={item} message={message} buttons={buttons}>
      <TargetEntryRow entry={entry} />
    </ReviewCard>
  );
}

export function TillCreditSaleCard({ item }: ItemCardProps): ReactNode {
  const { t } = useTranslation('review');
  const { terms } = useShop();
  const entry = useTargetEntry(item);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const markDone = useDecision((context) => resolveReviewItem(context, item, 'done'));
  const assignCustomer = useDecision((context, customerId: string) =>
    assignTillCustomer(context, item, customerId),
  );
  const isSettled = entry === null || Boolean(entry?.voided) || Boolean(entry?.customerId);
  const button = isSettled
    ? { label: t('markDone'), onPress: markDone }
    : { label: t('tillCredit.choose', terms), onPress: () => setIsPickerOpen(true) };
  return (
    <ReviewCard
      item={item}
      message={t(isSettled ? 'tillCredit.settled' : 'tillCredit.message')}
      buttons={[button]}
    >
      <TargetEntryRow entry={entry} />
      {isPickerOpen && (
        <CustomerPickerSheet onSelect={assignCustomer} onClose={() => setIsPickerOpen(false)} />
      )}
    </ReviewCard>
  );
}
