import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { getNextBillNumber } from '@/db/repositories/sales';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { AccountCard } from '../account-card';
import { CheckoutControls } from '../checkout-controls';
import { DueDateField } from '../due-date-field';
import { LineRows } from '../line-rows';
import { SalePage } from '../sale-page';
import type { SaleFormProps } from '../use-sale-form';
import { FrequentGoods } from './frequent-goods';

export function BillEntry({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation('sales');
  const { terms } = useShop();
  const { data: billNumber } = useLocalQuery(['nextBillNumber'], getNextBillNumber);
  const { draft, openSheet } = form;
  const isEmpty = draft.lines.length === 0 && draft.plainAmount === 0;
  const openCatalog = (): void => openSheet({ name: 'catalog' });
  return (
    <SalePage form={form} billNumber={billNumber} controls={<CheckoutControls form={form} />}>
      <AccountCard form={form} />
      <Section
        title={t('items.title', terms)}
        action={isEmpty ? undefined : { label: t('items.addMore'), onPress: openCatalog }}
      >
        {!isEmpty && <LineRows form={form} />}
        <Row gap="sm">
          <Button grow variant="secondary" icon="add" label={t('items.add', terms)} onPress={openCatalog} />
          <Button
            grow
            variant="outline"
            icon="keypad-outline"
            label={t('items.enterAmount')}
            onPress={() => openSheet({ name: 'amount' })}
          />
        </Row>
        <FrequentGoods form={form} />
      </Section>
      {draft.method === 'credit' && <DueDateField form={form} />}
    </SalePage>
  );
}
