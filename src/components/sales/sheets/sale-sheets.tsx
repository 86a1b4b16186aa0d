import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerPickerSheet } from '@/components/customers/customer-picker-sheet';
import { Button } from '@/components/ui/button';
import { AmountLine } from '@/components/ui/detail-line';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { computeTotal } from '@/domain/sale-draft';
import { useShop } from '@/hooks/use-shop';

import { AccountCard } from '../account-card';
import { DueDateField } from '../due-date-field';
import { LineRows } from '../line-rows';
import type { SaleFormProps, SaleSheet } from '../use-sale-form';
import { DiscountSheet, PlainAmountSheet } from './amount-sheets';
import { CatalogSheet } from './catalog-sheet';
import { ChangeSheet } from './change-sheet';
import { DetailsSheet } from './details-sheet';
import { LineSheet } from './line-sheet';
import { PaymentSheet } from './payment-sheet';

function CustomerSheet({ form }: SaleFormProps): ReactNode {
  return (
    <CustomerPickerSheet
      onSelect={(customerId) => form.updateDraft({ customerId, usesAdvance: false })}
      onClose={form.closeSheet}
    />
  );
}

function AccountSheet({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('terms.customer', useShop().terms)} onClose={form.closeSheet}>
      <AccountCard form={form} />
      {form.draft.method === 'credit' && <DueDateField form={form} />}
      <Button size="large" label={t('actions.done')} onPress={form.closeSheet} />
    </Sheet>
  );
}

function LinesSheet({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  const { terms } = useShop();
  return (
    <Sheet title={t('items.title', terms)} onClose={form.closeSheet}>
      <LineRows form={form} />
      <AmountLine isTotal label={t('total')} amount={computeTotal(form.draft)} />
      <Row gap="sm">
        <Button
          size="large"
          grow
          variant="outline"
          label={t('items.add', terms)}
          onPress={() => form.openSheet({ name: 'catalog' })}
        />
        <Button size="large" grow label={t('common:actions.done')} onPress={form.closeSheet} />
      </Row>
    </Sheet>
  );
}

const SHEET_COMPONENTS: Record<Exclude<SaleSheet['name'], 'line'>, ComponentType<SaleFormProps>> = {
  account: AccountSheet,
  amount: PlainAmountSheet,
  catalog: CatalogSheet,
  change: ChangeSheet,
  customer: CustomerSheet,
  details: DetailsSheet,
  discount: DiscountSheet,
  lines: LinesSheet,
  payment: PaymentSheet,
};

export function SaleSheets({ form }: SaleFormProps): ReactNode {
  const { sheet } = form;
  if (sheet === null) return null;
  if (sheet.name === 'line') return <LineSheet form={form} line={sheet.line} />;
  const OpenSheet = SHEET_COMPONENTS[sheet.name];
  return <OpenSheet form={form} />;
}
