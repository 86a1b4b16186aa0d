import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useKeypadAmount } from '@/components/forms/use-keypad-amount';
import { goBack } from '@/components/navigation/go-back';
import { CategoryChips } from '@/components/transactions/category-chips';
import { describeDetails } from '@/components/transactions/describe-details';
import { MethodControl } from '@/components/transactions/method-control';
import { Button } from '@/components/ui/button';
import { Keypad } from '@/components/ui/keypad';
import { KeypadDisplay } from '@/components/ui/keypad-display';
import { Column, Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { getDefaultCategory } from '@/db/repositories/categories';
import { createExpense } from '@/db/repositories/expenses';
import { addToDate } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import { DEFAULT_PAYMENT_TERM_DAYS } from '@/domain/open-debts';
import { PAYMENT_METHODS } from '@/domain/records';
import { showToast } from '@/feedback/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useReadContext } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { ExpenseDetailsSheet } from './expense-details-sheet';
import { expenseSchema, type ExpenseValues } from './expense-schema';

export function AddExpenseScreen(): ReactNode {
  const { t } = useTranslation('expenses');
  const { settings, today } = useShop();
  const getContext = useReadContext();
  const [defaultValues] = useState((): ExpenseValues => ({
    method: 'cash',
    category: getDefaultCategory(getContext(), ['expense'], settings.expenseCategories),
    supplierName: '',
    dueDate: addToDate(today, DEFAULT_PAYMENT_TERM_DAYS),
    note: '',
    reference: '',
    date: null,
  }));
  const { control, handleSubmit } = useForm({ resolver: yupResolver(expenseSchema), defaultValues });
  const { field: method } = useController({ control, name: 'method' });
  const { field: category } = useController({ control, name: 'category' });
  const keypad = useKeypadAmount();
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const { supplierName, ...details } = useWatch({ control });
  const caption = describeDetails(details, today);
  const markSaved = useDiscardGuard([keypad.expression, supplierName, caption].some(Boolean));

  const saveExpense = useLocalMutation(createExpense, (expense) => {
    markSaved();
    setIsDetailsOpen(false);
    goBack();
    showToast(t('saved', { amount: formatAmount(expense.amount) }));
  });

  function submitForm(): void {
    if (!keypad.validateAmount()) return setIsDetailsOpen(false);
    void handleSubmit(
      ({ note, reference, ...values }) =>
        saveExpense({ ...values, amount: keypad.amount, note: note || null, reference: reference || null }),
      () => setIsDetailsOpen(true),
    )();
  }

  const footer = (
    <>
      <Keypad expression={keypad.expression} onChange={keypad.setExpression} />
      <Row gap="sm">
        <Button size="large" variant="outline" label={t('details')} onPress={() => setIsDetailsOpen(true)} />
        <Button size="large" grow label={t('save')} onPress={submitForm} />
      </Row>
    </>
  );

  return (
    <Page title={t('title')} caption={caption} footer={footer}>
      <KeypadDisplay {...keypad} hint={method.value === 'credit' ? t('creditHint') : undefined} />
      <Column gap="xs">
        <CategoryChips
          categories={settings.expenseCategories}
          value={category.value}
          onChange={category.onChange}
        />
        <MethodControl methods={PAYMENT_METHODS} value={method.value} onChange={method.onChange} />
      </Column>
      {isDetailsOpen && (
        <ExpenseDetailsSheet control={control} onSave={submitForm} onClose={() => setIsDetailsOpen(false)} />
      )}
    </Page>
  );
}
