import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { formatDayLabel } from '@/components/ui/date-labels';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { listCashMovements } from '@/db/repositories/cash';
import { toLocalDate } from '@/domain/dates';
import { useLocalPages } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { CashSummary } from './cash-summary';
import { MovementRow } from './movement-row';
import { MovementSheet } from './movement-sheet';

export function CashScreen(): ReactNode {
  const { t } = useTranslation('cash');
  const { today } = useShop();
  const query = useLocalPages(['cashMovements'], listCashMovements);
  const [openId, setOpenId] = useState<string | null>(null);
  const openMovement = query.data?.find((movement) => movement.id === openId);
  const footer = <Button icon="moon" label={t('close.title')} onPress={() => router.push('/close-day')} />;
  return (
    <Page title={t('title')} isScrollable={false} footer={footer}>
      <PagedList
        query={query}
        header={<CashSummary />}
        getGroup={({ occurredAt }) => ({ title: formatDayLabel(toLocalDate(occurredAt), today) })}
        renderItem={(movement) => <MovementRow movement={movement} onPress={() => setOpenId(movement.id)} />}
        empty={<EmptyState icon="swap-vertical" title={t('empty.title')} message={t('empty.message')} />}
      />
      {openMovement && <MovementSheet movement={openMovement} onClose={() => setOpenId(null)} />}
    </Page>
  );
}
