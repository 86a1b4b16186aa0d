import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/go-back';
import { EntryRow } from '@/components/transactions/entry-row';
import { formatDayLabel } from '@/components/ui/date-labels';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import type { Entry } from '@/db/repositories/entries';
import { listEntriesWithoutReceipt, MISSING_RECEIPT_DAY_COUNT } from '@/db/repositories/receipt-entries';
import { toLocalDate } from '@/domain/dates';
import { useLocalPages } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

/** An entry that already has an unverified receipt opens that one, which a second scan would duplicate. */
function openVerification({ id, receiptId }: Entry): void {
  router.push(receiptId === null ? `/receipts/scan?transactionId=${id}` : `/receipts/${receiptId}`);
}

export function MissingReceiptsScreen(): ReactNode {
  const { t } = useTranslation(['receipts', 'common']);
  const { isOwner, today } = useShop();
  const query = useLocalPages(['entriesWithoutReceipt'], listEntriesWithoutReceipt);
  return (
    <Page
      title={t('missing.title')}
      caption={
        isOwner ? t('missing.period', { dayCount: MISSING_RECEIPT_DAY_COUNT }) : t('common:dates.today')
      }
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={Boolean(query.data?.length) && <Notice icon="scan" message={t('missing.hint')} />}
        getGroup={(entry) => ({ title: formatDayLabel(toLocalDate(entry.occurredAt), today) })}
        renderItem={(entry) => <EntryRow entry={entry} onPress={() => openVerification(entry)} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="positive"
            title={t('missing.emptyTitle')}
            message={t('missing.emptyMessage')}
            action={{ label: t('common:actions.done'), variant: 'outline', onPress: goBack }}
          />
        }
      />
    </Page>
  );
}
