import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type InferType, object, string } from 'yup';

import { FormAmountField } from '@/components/forms/form-fields';
import { amountRule } from '@/components/forms/rules';
import { CategoryChips } from '@/components/transactions/category-chips';
import { MethodControl } from '@/components/transactions/method-control';
import { Button } from '@/components/ui/button';
import { AmountLine } from '@/components/ui/detail-line';
import { FieldFrame } from '@/components/ui/field-frame';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { payPayable } from '@/db/repositories/payables';
import { formatAmount, formatAmountInput, parseAmount } from '@/domain/money';
import type { PayableSummary } from '@/domain/payables';
import { MONEY_METHODS } from '@/domain/records';
import { showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';

const schema = object({
  amount: amountRule,
  method: string().oneOf(MONEY_METHODS).defined(),
  category: string().defined(),
});

interface PaymentSheetProps {
  payable: PayableSummary;
  isPartPayment: boolean;
  onClose: () => void;
}

export function PaymentSheet({ payable, isPartPayment, onClose }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation(['payables', 'common']);
  const { expenseCategories } = useShop().settings;
  const { supplierName, remainingAmount } = payable;
  const remaining = { amount: formatAmount(remainingAmount) };
  const { control, handleSubmit, setError, formState } = useForm<InferType<typeof schema>>({
    resolver: yupResolver(schema),
    defaultValues: {
      amount: isPartPayment ? '' : formatAmountInput(remainingAmount),
      method: 'cash',
      category: payable.category ?? expenseCategories[0] ?? '',
    },
  });
  const { field: method } = useController({ control, name: 'method' });
  const { field: category } = useController({ control, name: 'category' });

  const savePayment = useLocalMutation(payPayable, (payment) => {
    onClose();
    showToast(t('payment.saved', { amount: formatAmount(payment.amount), name: supplierName }));
  });

  const submitForm = handleSubmit((values) => {
    const amount = isPartPayment ? (parseAmount(values.amount) ?? 0) : remainingAmount;
    if (amount > remainingAmount) setError('amount', { message: t('payment.aboveRemaining', remaining) });
    else savePayment({ ...values, amount, payableId: payable.id });
  });

  return (
    <Sheet
      title={t(isPartPayment ? 'payment.payPart' : 'payment.markPaid')}
      hasUnsavedInput={formState.dirtyFields.amount}
      onClose={onClose}
    >
      {isPartPayment ? (
        <FormAmountField
          control={control}
          name="amount"
          label={t('common:fields.amount')}
          hint={t('payment.remainingHint', remaining)}
        />
      ) : (
        <AmountLine isTotal label={supplierName} amount={remainingAmount} />
      )}
      <MethodControl methods={MONEY_METHODS} value={method.value} onChange={method.onChange} />
      {payable.expenseTransactionId === null ? (
        <FieldFrame label={t('common:fields.category')} hint={t('payment.postsExpense')}>
          <CategoryChips categories={expenseCategories} value={category.value} onChange={category.onChange} />
        </FieldFrame>
      ) : (
        <Notice message={t('payment.alreadyCounted')} />
      )}
      <Button size="large" label={t('payment.confirm')} onPress={submitForm} />
    </Sheet>
  );
}
