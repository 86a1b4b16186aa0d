import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/query-view';
import { findPayable } from '@/db/repositories/payable-lists';
import type { PayableSummary } from '@/domain/payables';
import { useLocalQuery } from '@/hooks/use-local-query';

interface PayableLoaderProps {
  id: string;
  Screen: ComponentType<{ payable: PayableSummary }>;
}

export function PayableLoader({ id, Screen }: PayableLoaderProps): ReactNode {
  const { t } = useTranslation('payables');
  const query = useLocalQuery(['payable', id], (context) => findPayable(context, id));
  if (query.data) return <Screen payable={query.data} />;
  return (
    <Page title={t('details.title')}>
      <QueryView query={query}>
        {() => <EmptyState icon="calendar" tone="neutral" title={t('details.notFound')} />}
      </QueryView>
    </Page>
  );
}
