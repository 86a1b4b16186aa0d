import { orderBy, sumBy, uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayLabel } from '@/components/ui/date-labels';
import { EmptyState } from '@/components/ui/empty-state';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import type { BankEntry } from '@/db/repositories/bank-entries';
import { getReconciliation } from '@/db/repositories/reconciliation';
import { formatDate, type LocalDate } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import type { Reconciliation, UnrecordedCredit } from '@/domain/reconciliation/result';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { CreditRow } from './credit-row';
import { CreditSheet } from './credit-sheet';
import { LIST_NAMES, type ListName, ListSelector } from './list-selector';
import { ConfirmedPaymentRow, MissingPaymentRow } from './payment-rows';
import { UnreadableRowsPage } from './unreadable-rows-page';
import { useRecordCredit } from './use-record-credit';
import type { ImportedStatement } from './use-statement-import';

type ResultItem = Reconciliation<BankEntry>[ListName][number];

interface ResultRow {
  id: string;
  date: LocalDate;
  amount: number;
  item: ResultItem;
}

function buildRows(items: ResultItem[]): ResultRow[] {
  const rows = items.map((item) => {
    const { id, date, amount } = 'payment' in item ? item.payment : { ...item.credit, id: item.credit.key };
    return { id, date, amount, item };
  });
  return orderBy(rows, ['date'], ['desc']);
}

interface ResultPageProps {
  statement: ImportedStatement;
  onChangeColumns: () => void;
  onBack: () => void;
}

export function ResultPage({ statement, onChangeColumns, onBack }: ResultPageProps): ReactNode {
  const { t } = useTranslation('reconciliation');
  const { today } = useShop();
  const { importId, period, unreadableRows } = statement;
  const query = useLocalQuery(['reconciliation', importId], (context) =>
    getReconciliation(context, statement),
  );
  const saveCredit = useRecordCredit();
  const [selectedList, setSelectedList] = useState<ListName | null>(null);
  const [openCredit, setOpenCredit] = useState<UnrecordedCredit<BankEntry> | null>(null);
  const [showsUnreadableRows, setShowsUnreadableRows] = useState(false);

  const result = query.data;
  // Stored once, so that emptying a list does not switch to another.
  if (result && selectedList === null)
    setSelectedList(LIST_NAMES.find((name) => result[name].length > 0) ?? 'missing');
  const listName = selectedList ?? 'missing';
  const rows = result && buildRows(result[listName]);

  function renderRow({ item }: ResultRow): ReactNode {
    if ('reason' in item) return <MissingPaymentRow {...item} />;
    if ('payment' in item) return <ConfirmedPaymentRow {...item} />;
    return (
      <CreditRow
        {...item}
        onRecord={() => saveCredit({ credit: item.credit })}
        onOpen={() => setOpenCredit(item)}
      />
    );
  }

  if (showsUnreadableRows)
    return <UnreadableRowsPage rows={unreadableRows} onBack={() => setShowsUnreadableRows(false)} />;

  const header = result && rows && (
    <>
      {unreadableRows.length > 0 && (
        <RowGroup>
          <ItemRow
            icon="warning"
            tone="warning"
            title={t('unreadable.count', { count: unreadableRows.length })}
            onPress={() => setShowsUnreadableRows(true)}
          />
        </RowGroup>
      )}
      <ListSelector result={result} value={listName} onChange={setSelectedList} />
      {rows.length > 0 && (
        <Text variant="footnote" color="secondary">
          {t(`lists.${listName}.summary`, { amount: formatAmount(sumBy(rows, (row) => row.amount)) })}
        </Text>
      )}
    </>
  );

  return (
    <Page
      title={t('title')}
      caption={uniq([formatDate(period.startDate), formatDate(period.endDate)]).join(' – ')}
      actions={[{ icon: 'options-outline', label: t('columns.title'), onPress: onChangeColumns }]}
      onBack={onBack}
      isScrollable={false}
    >
      <PagedList
        query={{ data: rows, error: query.error, refetch: query.refetch }}
        hasTiles={false}
        header={header}
        getGroup={(row) => ({ title: formatDayLabel(row.date, today) })}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon={listName === 'confirmed' ? 'search' : 'checkmark-done'}
            tone={listName === 'confirmed' ? 'neutral' : 'positive'}
            title={t(`lists.${listName}.emptyTitle`)}
            message={t(`lists.${listName}.emptyMessage`)}
          />
        }
      />
      {openCredit && (
        <CreditSheet {...openCredit} onRecord={saveCredit} onClose={() => setOpenCredit(null)} />
      )}
    </Page>
  );
}
