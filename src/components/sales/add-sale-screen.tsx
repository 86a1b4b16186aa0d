import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useKeypadAmount } from '@/components/forms/use-keypad-amount';
import { goBack } from '@/components/navigation/go-back';
import { CategoryChips } from '@/components/transactions/category-chips';
import { MethodControl } from '@/components/transactions/method-control';
import { Button } from '@/components/ui/button';
import { Keypad } from '@/components/ui/keypad';
import { KeypadDisplay } from '@/components/ui/keypad-display';
import { Page } from '@/components/ui/page';
import { createTransaction } from '@/db/repositories/transactions';
import { formatAmount } from '@/domain/money';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/records';
import { showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';

export function AddSaleScreen(): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  const { settings, terms } = useShop();
  const parameters = useLocalSearchParams<{ customerId?: string; method?: PaymentMethod }>();
  const keypad = useKeypadAmount();
  const [method, setMethod] = useState(parameters.method ?? 'cash');
  const [category, setCategory] = useState(settings.saleCategories[0] ?? '');
  const saveSale = useLocalMutation(createTransaction, (sale) => {
    const onPress = (): void => router.push(`/receipts/scan?transactionId=${sale.id}`);
    goBack();
    showToast(
      t('saved', { amount: formatAmount(sale.amount) }),
      sale.method === 'bank' ? { label: t('verifyReceipt'), onPress } : undefined,
    );
  });

  function submitSale(): void {
    if (!keypad.validateAmount()) return;
    saveSale({ kind: 'sale', amount: keypad.amount, method, category, customerId: parameters.customerId });
  }

  const footer = (
    <>
      <Keypad expression={keypad.expression} onChange={keypad.setExpression} />
      <Button size="large" label={t('save')} onPress={submitSale} />
    </>
  );
  return (
    <Page title={t('common:terms.addSale', terms)} footer={footer}>
      <KeypadDisplay {...keypad} />
      <CategoryChips categories={settings.saleCategories} value={category} onChange={setCategory} />
      <MethodControl methods={PAYMENT_METHODS} value={method} onChange={setMethod} />
    </Page>
  );
}
