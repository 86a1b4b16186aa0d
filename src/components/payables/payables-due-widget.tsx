import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/item-row';
import { listOpenPayables } from '@/db/repositories/payable-lists';
import { getPayableStatus } from '@/domain/payables';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { PayableRow } from './payable-row';

const ROW_LIMIT = 3;

export function PayablesDueWidget(): ReactNode {
  const { t } = useTranslation(['payables', 'common']);
  const { today } = useShop();
  const { data: openPayables = [] } = useLocalQuery(['openPayables'], listOpenPayables);
  const duePayables = openPayables.filter((payable) => getPayableStatus(payable, today) !== 'later');
  if (duePayables.length === 0) return null;
  return (
    <Section
      title={t('widgets.payablesDue')}
      action={{ label: t('common:actions.seeAll'), onPress: () => router.push('/payables') }}
    >
      <RowGroup>
        {duePayables.slice(0, ROW_LIMIT).map((payable) => (
          <PayableRow key={payable.id} payable={payable} />
        ))}
      </RowGroup>
    </Section>
  );
}
