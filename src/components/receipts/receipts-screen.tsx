import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayLabel } from '@/components/ui/date-labels';
import { EmptyState, NoResults } from '@/components/ui/empty-state';
import { FloatingButton } from '@/components/ui/floating-button';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { countEntriesWithoutReceipt } from '@/db/repositories/receipt-entries';
import { listReceipts, NO_RECEIPT_FILTER } from '@/db/repositories/receipt-list';
import { toLocalDate } from '@/domain/dates';
import type { Receipt } from '@/domain/records';
import { useLocalPages, useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { ReceiptFilters } from './receipt-filters';
import { ReceiptRecordRow } from './receipt-row';

function MissingReceiptsLink(): ReactNode {
  const { t } = useTranslation('receipts');
  const count = useLocalQuery(['missingReceiptCount'], countEntriesWithoutReceipt).data ?? 0;
  if (count === 0) return null;
  return (
    <RowGroup>
      <ItemRow
        icon="hourglass"
        tone="warning"
        title={t('missing.count', { count })}
        onPress={() => router.push('/receipts/missing')}
      />
    </RowGroup>
  );
}

export function ReceiptsScreen(): ReactNode {
  const { t } = useTranslation(['receipts', 'common']);
  const { member, isOwner, today } = useShop();
  const [filter, setFilter] = useState(NO_RECEIPT_FILTER);
  const appliedFilter = useDeferredValue(filter);
  const query = useLocalPages<Receipt>(['receipts', appliedFilter], (context, cursor) =>
    listReceipts(context, appliedFilter, cursor),
  );

  return (
    <Page
      title={t('common:tabs.receipts')}
      caption={isOwner ? null : t('common:dates.today')}
      isScrollable={false}
    >
      <ReceiptFilters filter={filter} onChange={setFilter} />
      <PagedList
        query={query}
        header={filter.searchText === '' && <MissingReceiptsLink />}
        getGroup={(receipt) => ({ title: formatDayLabel(toLocalDate(receipt.createdAt), today) })}
        renderItem={(receipt) => <ReceiptRecordRow receipt={receipt} />}
        empty={
          isEqual(filter, NO_RECEIPT_FILTER) ? (
            <EmptyState
              icon="receipt"
              title={t(`list.emptyTitles.${member.role}`)}
              message={t('list.emptyMessage')}
            />
          ) : (
            <NoResults onClear={() => setFilter(NO_RECEIPT_FILTER)} />
          )
        }
      />
      <FloatingButton icon="scan" label={t('scan.title')} onPress={() => router.push('/receipts/scan')} />
    </Page>
  );
}
