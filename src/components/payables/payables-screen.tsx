import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeadlineFigure } from '@/components/charts/headline-figure';
import { GradientCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FigureTile } from '@/components/ui/figure-tile';
import { FloatingButton } from '@/components/ui/floating-button';
import { Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { type ListGroup, PagedList } from '@/components/ui/paged-list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { listOpenPayables, listPayablePage } from '@/db/repositories/payable-lists';
import { formatAmount } from '@/domain/money';
import { getPayableStatus, isPayableOpen, type PayableSummary } from '@/domain/payables';
import { useLocalPages, useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { PayableRow } from './payable-row';

const VIEWS = ['dueDate', 'supplier'] as const;

const getSupplierKey = (payable: PayableSummary): string => payable.supplierName.toLowerCase();
const sumRemaining = (payables: PayableSummary[] = []): number =>
  sumBy(payables, (payable) => payable.remainingAmount);

export function PayablesScreen(): ReactNode {
  const { t } = useTranslation('payables');
  const { today } = useShop();
  const [view, setView] = useState<(typeof VIEWS)[number]>('dueDate');
  const { data: openPayables = [] } = useLocalQuery(['openPayables'], listOpenPayables);
  const query = useLocalPages(['payables', view], (context, cursor) =>
    view === 'dueDate'
      ? listPayablePage(context, cursor)
      : { items: sortBy(listOpenPayables(context), [getSupplierKey]), nextCursor: null },
  );
  const payablesByStatus = groupBy(openPayables, (payable) => getPayableStatus(payable, today));
  const payablesBySupplier = groupBy(openPayables, getSupplierKey);

  function getSupplierGroup(payable: PayableSummary): ListGroup {
    const supplierPayables = payablesBySupplier[getSupplierKey(payable)];
    return {
      title: (supplierPayables?.[0] ?? payable).supplierName,
      summary: formatAmount(sumRemaining(supplierPayables)),
    };
  }

  function getStatusGroup(payable: PayableSummary): ListGroup {
    const status = getPayableStatus(payable, today);
    return {
      title: t(`groups.${status}`),
      summary: isPayableOpen(payable) ? formatAmount(sumRemaining(payablesByStatus[status])) : undefined,
    };
  }

  const header = (
    <>
      <GradientCard>
        <HeadlineFigure label={t('totalOwed')} amount={sumRemaining(openPayables)} />
        <Row gap="sm">
          <FigureTile
            isOnAccent
            label={t('groups.overdue')}
            amount={sumRemaining(payablesByStatus.overdue)}
          />
          <FigureTile
            isOnAccent
            label={t('groups.dueThisWeek')}
            amount={sumRemaining(payablesByStatus.dueThisWeek)}
          />
        </Row>
      </GradientCard>
      {(openPayables.length > 0 || view === 'supplier') && (
        <SegmentedControl
          label={t('view')}
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
    </>
  );

  return (
    <Page title={t('title')} isScrollable={false}>
      <PagedList
        query={query}
        header={header}
        getGroup={view === 'supplier' ? getSupplierGroup : getStatusGroup}
        renderItem={(payable) => <PayableRow payable={payable} isUnderSupplier={view === 'supplier'} />}
        hasTiles={view === 'dueDate'}
        empty={<EmptyState icon="calendar" title={t('empty.title')} message={t('empty.message')} />}
      />
      <FloatingButton icon="add" label={t('add')} onPress={() => router.push('/payables/new')} />
    </Page>
  );
}
