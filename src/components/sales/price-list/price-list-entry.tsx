import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';

import { CheckoutControls } from '../checkout-controls';
import { CustomerCard } from '../customer-card';
import { SalePage } from '../sale-page';
import type { SaleFormProps } from '../use-sale-form';
import { ServiceGrid } from './service-grid';
import { WorkerChips } from './worker-chips';

export function PriceListEntry({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation(['sales', 'catalog']);
  const itemCount = form.draft.lines.length + (form.draft.plainAmount > 0 ? 1 : 0);
  const linesButton = (
    <Chip
      icon="list"
      isSelected
      label={t('items.count', { count: itemCount })}
      onPress={() => form.openSheet({ name: 'lines' })}
    />
  );
  return (
    <SalePage
      form={form}
      action={{
        icon: 'search',
        label: t('catalog:search'),
        onPress: () => form.openSheet({ name: 'catalog' }),
      }}
      controls={<CheckoutControls form={form} leading={itemCount > 0 ? linesButton : undefined} />}
    >
      <CustomerCard form={form} />
      <WorkerChips form={form} />
      <ServiceGrid form={form} />
    </SalePage>
  );
}
