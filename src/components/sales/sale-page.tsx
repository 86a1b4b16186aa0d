import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeDetails } from '@/components/transactions/describe-details';
import { Button, type IconButtonProps } from '@/components/ui/button';
import { formatShortDate } from '@/components/ui/date-labels';
import { Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { TileButton } from '@/components/ui/tile-button';
import { sumByMethod } from '@/domain/sale-draft';
import { useShop } from '@/hooks/use-shop';

import type { SaleFormProps } from './use-sale-form';

function SaleButtons({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation('sales');
  const { terms } = useShop();
  const { method } = form.draft;
  return (
    <Row gap="md">
      <TileButton
        icon="pie-chart-outline"
        label={method === 'credit' ? t('payment.paidNow', terms) : t('payment.split')}
        onPress={() => form.openSheet({ name: 'payment' })}
      />
      {(method === 'cash' || sumByMethod(form.payments, 'cash') > 0) && (
        <TileButton
          icon="calculator-outline"
          label={t('change.changeDue')}
          onPress={() => form.openSheet({ name: 'change' })}
        />
      )}
      <Button size="large" grow label={t('save', terms)} onPress={form.submitSale} />
    </Row>
  );
}

interface SalePageProps extends SaleFormProps {
  billNumber?: string;
  action?: IconButtonProps;
  /** Pinned above the buttons. */
  controls: ReactNode;
  children: ReactNode;
}

/** The header's caption repeats what was set in a sheet and is not visible elsewhere. */
export function SalePage({ form, billNumber, action, controls, children }: SalePageProps): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  const { terms, today } = useShop();
  const { dueDate, method } = form.draft;
  const captionParts = [
    billNumber,
    method === 'credit' && dueDate && t('payment.dueOn', { date: formatShortDate(dueDate, today) }),
    describeDetails(form.draft, today),
  ];
  const detailsAction: IconButtonProps = {
    icon: 'create-outline',
    label: t('details'),
    onPress: () => form.openSheet({ name: 'details' }),
  };
  return (
    <Page
      title={t('common:terms.addSale', terms)}
      caption={compact(captionParts).join(' · ')}
      actions={compact([action, detailsAction])}
      footer={
        <>
          {controls}
          <SaleButtons form={form} />
        </>
      }
    >
      {children}
    </Page>
  );
}
