import { yupResolver } from '@hookform/resolvers/yup';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { EntryDateField } from '@/components/forms/entry-date-field';
import { FormAmountField, FormTextField } from '@/components/forms/form-fields';
import { amountRule, createOptionalTextRule } from '@/components/forms/rules';
import { goBack } from '@/components/navigation/go-back';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { AmountLine } from '@/components/ui/detail-line';
import { Page } from '@/components/ui/page';
import { getCashOnHand } from '@/db/repositories/balances';
import { createCashTransfer, getTransferEffect, TRANSFER_KINDS } from '@/db/repositories/cash';
import { MAX_LENGTH } from '@/domain/limits';
import { formatAmount, parseAmount } from '@/domain/money';
import { requestConfirmation } from '@/feedback/prompts';
import { showToast } from '@/feedback/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useLocalQuery } from '@/hooks/use-local-query';

const schema = object({
  amount: amountRule,
  note: createOptionalTextRule(MAX_LENGTH.note),
  date: string().nullable().defined(),
});

export function CashTransferScreen(): ReactNode {
  const { t } = useTranslation(['cash', 'common']);
  const parameters = useLocalSearchParams<{ kind?: string }>();
  const kind = TRANSFER_KINDS.find((candidate) => candidate === parameters.kind) ?? 'cash_in';
  const { data: cashOnHand = 0 } = useLocalQuery(['cashOnHand'], ({ database }) => getCashOnHand(database));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { amount: '', note: '', date: null },
  });
  const amount = parseAmount(useWatch({ control, name: 'amount' })) ?? 0;
  const resultingCash = cashOnHand + getTransferEffect({ kind, amount });
  const markSaved = useDiscardGuard(formState.isDirty);
  const saveTransfer = useLocalMutation(createCashTransfer, () => {
    markSaved();
    goBack();
    showToast(t(`transfer.${kind}.saved`, { amount: formatAmount(amount) }));
  });

  const confirmNegativeCash = (): Promise<boolean> =>
    requestConfirmation({
      title: t('transfer.excess.title'),
      message: t('transfer.excess.message', { amount: formatAmount(resultingCash) }),
      confirmLabel: t('transfer.excess.confirm'),
    });
  const submitForm = handleSubmit(async ({ note, date }) => {
    const isCovered = kind === 'cash_in' || resultingCash >= 0;
    if (isCovered || (await confirmNegativeCash())) saveTransfer({ kind, amount, note: note || null, date });
  });

  return (
    <Page
      title={t(`transfer.${kind}.title`)}
      caption={t('transfer.caption')}
      footer={<Button size="large" label={t('common:actions.save')} onPress={submitForm} />}
    >
      <FormAmountField
        control={control}
        name="amount"
        label={t('common:fields.amount')}
        hint={t(`transfer.${kind}.hint`)}
        autoFocus
      />
      <FormTextField control={control} name="note" label={t('common:fields.note')} isOptional />
      <EntryDateField control={control} name="date" />
      <Card gap="sm">
        <AmountLine label={t('breakdown.total')} amount={cashOnHand} />
        <AmountLine
          isTotal
          label={t('transfer.result')}
          amount={resultingCash}
          color={resultingCash < 0 ? 'negative' : 'text'}
        />
      </Card>
    </Page>
  );
}
