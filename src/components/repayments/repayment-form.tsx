import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getBalanceState } from '@/components/customers/customer-labels';
import { CustomerPickerSheet } from '@/components/customers/customer-picker-sheet';
import { useCustomerAccount } from '@/components/customers/use-customer-account';
import { useKeypadAmount } from '@/components/forms/use-keypad-amount';
import { describeDetails } from '@/components/transactions/describe-details';
import { MethodControl } from '@/components/transactions/method-control';
import { Button } from '@/components/ui/button';
import { Keypad } from '@/components/ui/keypad';
import { KeypadDisplay } from '@/components/ui/keypad-display';
import { Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { Sheet } from '@/components/ui/sheet';
import { createTransaction } from '@/db/repositories/transactions';
import { formatAmount, formatAmountInput } from '@/domain/money';
import { MONEY_METHODS, type MoneyMethod, type Transaction } from '@/domain/records';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';
import { i18n } from '@/locales';

import { confirmOverpayment } from './confirm-overpayment';
import { PayerCard } from './payer-card';
import { RepaymentDetailFields, type RepaymentDetails, repaymentDetailsSchema } from './repayment-details';

function describeNewBalance(balance: number): string {
  const amount = formatAmount(Math.abs(balance));
  return i18n.t(`customers:repayment.newBalance.${getBalanceState(balance)}`, { amount });
}

interface RepaymentFormProps {
  initialCustomerId: string | null;
  /** Changes the wording, and an amount above the balance then needs no confirmation. */
  isAdvance: boolean;
  onSaved: (repayment: Transaction) => void;
}

export function RepaymentForm({ initialCustomerId, isAdvance, onSaved }: RepaymentFormProps): ReactNode {
  const { t } = useTranslation('customers');
  const [customerId, setCustomerId] = useState(initialCustomerId);
  const [openSheet, setOpenSheet] = useState<'payer' | 'details' | null>(
    customerId === null ? 'payer' : null,
  );
  const [method, setMethod] = useState<MoneyMethod>('cash');
  const account = useCustomerAccount(customerId).data ?? null;
  const keypad = useKeypadAmount();
  const { amount } = keypad;
  const { control, handleSubmit, formState } = useForm<RepaymentDetails>({
    resolver: yupResolver(repaymentDetailsSchema),
    defaultValues: { note: '', reference: '', date: null },
  });
  const caption = describeDetails(useWatch({ control }), useShop().today);
  useDiscardGuard(formState.isDirty || keypad.expression !== '');
  const saveTransaction = useLocalMutation(createTransaction, onSaved);

  async function saveRepayment({ note, reference, date }: RepaymentDetails): Promise<void> {
    setOpenSheet(account === null ? 'payer' : null);
    if (account === null || !keypad.validateAmount()) return;
    if (!isAdvance && amount > account.balance && !(await confirmOverpayment(account, amount))) return;
    const details = { note: note || null, reference: reference || null, date };
    saveTransaction({ kind: 'repayment', customerId: account.id, amount, method, ...details });
  }

  const submitForm = handleSubmit(saveRepayment, () => setOpenSheet('details'));
  const saveLabel = t(isAdvance ? 'repayment.saveAdvance' : 'repayment.save');
  const footer = (
    <>
      <Keypad expression={keypad.expression} onChange={keypad.setExpression} />
      <Row gap="sm">
        <Button
          size="large"
          variant="outline"
          label={t('repayment.details')}
          onPress={() => setOpenSheet('details')}
        />
        <Button size="large" grow label={saveLabel} onPress={submitForm} />
      </Row>
    </>
  );

  return (
    <Page
      title={t(isAdvance ? 'repayment.takeAdvance' : 'repayment.title')}
      caption={caption}
      footer={footer}
    >
      <PayerCard
        account={account}
        onChangePayer={() => setOpenSheet('payer')}
        onPayInFull={() => keypad.setExpression(formatAmountInput(account?.balance ?? 0))}
      />
      <KeypadDisplay
        {...keypad}
        hint={account && amount > 0 ? describeNewBalance(account.balance - amount) : undefined}
      />
      <MethodControl methods={MONEY_METHODS} value={method} onChange={setMethod} />
      {openSheet === 'payer' && (
        <CustomerPickerSheet onSelect={setCustomerId} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'details' && (
        <Sheet title={t('repayment.details')} onClose={() => setOpenSheet(null)}>
          <RepaymentDetailFields control={control} />
          <Button size="large" label={saveLabel} onPress={submitForm} />
        </Sheet>
      )}
    </Page>
  );
}
